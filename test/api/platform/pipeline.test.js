import { setImmediate } from 'node:timers/promises';
import { awaitPipeline } from '../../../server/platform/database/awaitPipeline.js';
import { queryRows } from '../../../server/platform/database/query.js';
import { runInTransaction } from '../../../server/platform/database/transaction.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

beforeAll(() => shop.context.pool.query('CREATE TABLE numbers (value integer PRIMARY KEY)'));
beforeEach(() => shop.context.pool.query('DELETE FROM numbers'));

const insertNumber = (database, value) => queryRows(database, 'INSERT INTO numbers VALUES ($1)', [value]);
const listNumbers = (database) => queryRows(database, 'SELECT value FROM numbers ORDER BY value');

function runPipeline(startOperations) {
  return runInTransaction(shop.context.pool, (transaction) => awaitPipeline(startOperations(transaction)));
}

test('a failed statement reports its own error, and the statements behind it work in the next transaction', async () => {
  const insertAndList = (values) =>
    runPipeline((transaction) => [
      ...values.map((value) => insertNumber(transaction, value)),
      listNumbers(transaction),
    ]);
  await expect(insertAndList([1, 1])).rejects.toMatchObject({ constraint: 'numbers_pkey' });
  expect((await insertAndList([2, 3])).at(-1)).toEqual([{ value: 2 }, { value: 3 }]);
});

test('a refusal also rolls back the later statements of the other operations', async () => {
  let lateInsertion;
  const result = runPipeline((transaction) => {
    lateInsertion = insertNumber(transaction, 1)
      .then(() => setImmediate())
      .then(() => insertNumber(transaction, 2));
    return [Promise.reject(new Error('refused')), lateInsertion];
  });
  await expect(result).rejects.toThrow('refused');
  await lateInsertion;
  expect(await listNumbers(shop.context.pool)).toEqual([]);
});
