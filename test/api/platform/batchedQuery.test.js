import { jest } from '@jest/globals';
import { createBatchedQuery } from '../../../server/platform/database/createBatchedQuery.js';
import { createCustomer } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

const readQuotient = createBatchedQuery(
  { divisor: 'integer' },
  'SELECT 60 / request.divisor AS quotient WHERE request.divisor >= 0',
);
const startReads = (divisors) => divisors.map((divisor) => readQuotient(shop.context.pool, { divisor }));

test('simultaneous reads share one statement, and each gets its own row or nulls', async () => {
  const query = jest.spyOn(shop.context.pool, 'query');
  const rows = await Promise.all(startReads([3, -1, 2, 3]));
  expect(rows.map(({ quotient }) => quotient)).toEqual([20, null, 30, 20]);
  expect(query.mock.calls.filter(([{ text }]) => text?.includes('quotient'))).toHaveLength(1);
});

test('more reads than one statement takes all get their rows', async () => {
  const divisors = Array.from({ length: 30 }, (_, index) => index + 1);
  expect(await Promise.all(startReads(divisors))).toEqual(
    divisors.map((divisor) => ({ quotient: Math.floor(60 / divisor) })),
  );
});

test('a value that PostgreSQL refuses fails only its own read', async () => {
  expect(await Promise.allSettled(startReads([2, 0, 3]))).toMatchObject([
    { value: { quotient: 30 } },
    { reason: { code: '22012' } },
    { value: { quotient: 20 } },
  ]);
});

test('simultaneous requests each get their own account', async () => {
  const customers = [await createCustomer(shop), await createCustomer(shop)];
  const senders = Array.from({ length: 20 }, (_, index) => customers[index % customers.length]);
  const responses = await Promise.all(senders.map((customer) => customer.get('/me')));
  expect(responses.map(({ body }) => body.email)).toEqual(senders.map(({ email }) => email));
});
