import { buildRequestLine, createCustomer, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

const countRows = async (table) => (await shop.context.pool.query(`SELECT FROM ${table}`)).rowCount;

test('an idempotency key is kept for 30 days', async () => {
  const customer = await createCustomer(shop);
  await customer.post('/quotes', { lines: [buildRequestLine(await createProduct(shop))] }).expect(201);
  shop.clock.advanceTime({ days: 29 });
  await shop.runJob('delete-expired-idempotency-keys');
  expect(await countRows('idempotency_keys')).toBeGreaterThan(0);
  shop.clock.advanceTime({ days: 2 });
  await shop.runJob('delete-expired-idempotency-keys');
  expect(await countRows('idempotency_keys')).toBe(0);
});

test('only expired rate limit counters are deleted', async () => {
  await createCustomer(shop);
  const expectedCount = await countRows('rate_limits');
  await shop.context.pool.query(`INSERT INTO rate_limits VALUES ('expired', 1, $1)`, [Date.now() - 1]);
  await shop.runJob('delete-expired-rate-limits');
  expect(await countRows('rate_limits')).toBe(expectedCount);
});
