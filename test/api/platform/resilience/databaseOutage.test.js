import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { createContext } from '../../../../server/createContext.js';
import { runInTransaction } from '../../../../server/platform/database/transaction.js';
import { startServer } from '../../../../server/startServer.js';
import { createApiClient } from '../../../support/apiClient.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createProduct,
  saveCard,
} from '../../../support/factories.js';
import { listOrderCharges, runPaymentJobsAfter } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { startTcpProxy } from '../../../support/tcpProxy.js';

const CUSTOMER_COUNT = 6;
const ORDERS_PER_CUSTOMER = 8;
const REQUESTS_BETWEEN_OUTAGES = 15;
const OUTAGE_MS = 60;
const QUERY_TIMEOUT_MS = 3000;
const MAX_RETRIES = 200;

const shop = setUpShop();
let proxy;
let server;

// A second server on the shop's database, which reaches it through the proxy.
beforeAll(async () => {
  const { config, providers } = shop.context;
  const databaseUrl = new URL(config.databaseUrl);
  proxy = await startTcpProxy({ host: databaseUrl.hostname, port: Number(databaseUrl.port || 5432) });
  databaseUrl.host = `127.0.0.1:${proxy.port}`;
  server = await startServer(
    createContext({ config: { ...config, databaseUrl: databaseUrl.href, logLevel: 'silent' }, providers }),
  );
});

afterAll(async () => {
  await server.stop();
  await proxy.stop();
});

test('requests fail with 503 during an outage and succeed after it', async () => {
  const guest = createApiClient(server.url);
  const credentials = { email: 'nobody@example.test', password: 'wrong' };
  proxy.cutConnections();
  await guest.get('/health').expect(503);
  await guest.post('/auth/login', credentials).expect(503);
  const { body } = await guest.get('/categories').expect(503);
  expect(body.error.code).toBe('service_unavailable');

  proxy.restoreConnections();
  await guest.get('/health').expect(200);
  await guest.post('/auth/login', credentials).expect(401);
});

test('an outage while a job runs leaves the server running', async () => {
  const guest = createApiClient(server.url);
  const outageStart = new Promise((resolve) => {
    jest.spyOn(shop.context.providers.mailSender, 'sendMail').mockImplementationOnce(async () => {
      proxy.cutConnections();
      resolve();
    });
  });
  await shop.guest.post('/auth/password-reset', { email: (await createCustomer(shop)).email }).expect(204);
  await outageStart;

  // Jest fails the test on an unhandled rejection, which would end a production process.
  await guest.get('/health').expect(503);
  await sleep(OUTAGE_MS).then(proxy.restoreConnections);
  await guest.get('/health').expect(200);
});

test('a query that gets no response fails with 503, and the next one succeeds', async () => {
  const { config, pool } = shop.context;
  const shortTimeoutServer = await startServer(
    createContext({ config: { ...config, databaseQueryTimeoutMs: QUERY_TIMEOUT_MS, logLevel: 'silent' } }),
    { shouldRunJobs: false },
  );
  const guest = createApiClient(shortTimeoutServer.url);
  try {
    await runInTransaction(pool, async (transaction) => {
      await transaction.query('LOCK TABLE categories');
      await guest.get('/categories').expect(503);
    });
    await guest.get('/categories').expect(200);
  } finally {
    await shortTimeoutServer.stop();
  }
});

test('a query on a connection that has lost its network fails with 503', async () => {
  const { config } = shop.context;
  const databaseUrl = new URL(config.databaseUrl);
  const stalledProxy = await startTcpProxy({ host: '127.0.0.1', port: proxy.port });
  databaseUrl.host = `127.0.0.1:${stalledProxy.port}`;
  const overrides = {
    databaseUrl: databaseUrl.href,
    databaseQueryTimeoutMs: QUERY_TIMEOUT_MS,
    logLevel: 'silent',
  };
  const stalledServer = await startServer(createContext({ config: { ...config, ...overrides } }), {
    shouldRunJobs: false,
  });
  try {
    stalledProxy.stallAfter(/FROM depots/);
    await createApiClient(stalledServer.url).get('/depots').expect(503);
  } finally {
    await stalledServer.stop();
    await stalledProxy.stop();
  }
});

test('outages during checkouts lose no acknowledged order and repeat no charge', async () => {
  const product = await createProduct(shop, { stock: 100 });
  let successCount = 0;
  let failureCount = 0;

  async function postUntilAcknowledged(client, path, body) {
    const idempotencyKey = randomUUID();
    for (let retryCount = 0; retryCount < MAX_RETRIES; retryCount += 1) {
      const response = await client.post(path, body, idempotencyKey);
      if (response.ok) {
        if (++successCount % REQUESTS_BETWEEN_OUTAGES === 0) {
          proxy.cutConnections();
          await sleep(OUTAGE_MS).then(proxy.restoreConnections);
        }
        return response.body;
      }
      expect(response.body.error.code).toBe('service_unavailable');
      failureCount += 1;
      await sleep(OUTAGE_MS / 3);
    }
    throw new Error(`POST ${path} failed ${MAX_RETRIES} times`);
  }

  async function placeOrders({ client, checkout, cardId }) {
    const orders = [];
    while (orders.length < ORDERS_PER_CUSTOMER) {
      orders.push(await postUntilAcknowledged(client, '/orders', checkout));
      await postUntilAcknowledged(client, `/orders/${orders.at(-1).id}/pay`, { cardId });
    }
    return orders;
  }

  const buyers = [];
  while (buyers.length < CUSTOMER_COUNT) {
    const customer = await createCustomer(shop);
    const checkout = await buildCheckout(customer, [buildRequestLine(product)]);
    buyers.push({
      client: createApiClient(server.url, customer.token),
      checkout,
      cardId: (await saveCard(customer)).id,
    });
  }
  const orders = (await Promise.all(buyers.map(placeOrders))).flat();
  await runPaymentJobsAfter(shop, { minutes: 5 });

  expect(failureCount).toBeGreaterThan(0);
  const { rows } = await shop.context.pool.query('SELECT id, status FROM orders ORDER BY id');
  expect(rows).toEqual(
    orders
      .map(({ id }) => id)
      .sort()
      .map((id) => ({ id, status: 'paid' })),
  );
  for (const order of orders)
    expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: order.totals.total }]);
  expect((await shop.guest.get(`/products/${product.id}`)).body.stock).toBe(100 - orders.length);
});
