import { createPool } from '../../../../server/platform/database/pool.js';
import { runInOtherTransaction, waitForLockWaiters } from '../../../support/databaseLocks.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createProduct,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const LOCK_STOCK = 'SELECT FROM stock_levels FOR UPDATE';

async function prepareOrder(shop) {
  const [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop)]);
  const checkout = await buildCheckout(customer, [buildRequestLine(product)]);
  return {
    product,
    placeOrder: (idempotencyKey) => customer.post('/orders', checkout, idempotencyKey),
  };
}

describe('with the default lock timeout', () => {
  const shop = setUpShop();

  test('PostgreSQL ends the transaction of a process that has gone silent, and a waiting order succeeds', async () => {
    const { placeOrder } = await prepareOrder(shop);
    const { config, logger } = shop.context;
    const otherPool = createPool({ ...config, databaseIdleTransactionTimeoutMs: 1000 }, logger);
    const client = await otherPool.connect();
    await client.query(`BEGIN; ${LOCK_STOCK}`);
    const { status } = await placeOrder();
    client.release(true);
    await otherPool.end();
    expect(status).toBe(201);
  });

  test('orders that wait for a lock leave connections for reads and sign-ins', async () => {
    const { product, placeOrder } = await prepareOrder(shop);
    const { email, password } = await createCustomer(shop);
    let responses;
    await runInOtherTransaction(shop, async (transaction) => {
      await transaction.query(LOCK_STOCK);
      responses = Promise.all(Array.from({ length: 20 }, () => placeOrder('repeated key').expect(201)));
      await waitForLockWaiters(shop, 7);
      await shop.guest.get(`/products/${product.id}`).expect(200);
      await shop.guest.post('/auth/login', { email, password }).expect(200);
    });
    await responses;
  });
});

describe('with a short lock timeout', () => {
  const shop = setUpShop({ environment: { DATABASE_LOCK_TIMEOUT_MS: '200', LOG_LEVEL: 'silent' } });

  test('an order that cannot get its lock is a 503, and its retry succeeds', async () => {
    const { placeOrder } = await prepareOrder(shop);
    await runInOtherTransaction(shop, async (transaction) => {
      await transaction.query(LOCK_STOCK);
      await placeOrder('key').expect(503, /service_unavailable/);
    });
    await placeOrder('key').expect(201);
  });
});
