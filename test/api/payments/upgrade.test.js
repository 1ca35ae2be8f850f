/** Cards, attempts and reviews that release 1.0.0 stored. */
import pg from 'pg';
import { createApiClient, readSuccessBody } from '../../support/apiClient.js';
import { runPaymentJobsAfter } from '../../support/payments.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createTestDatabase } from '../../support/testDatabases.js';
import { startTestShop } from '../../support/testShop.js';
import { records, restoreReleaseDatabase } from '../../upgrade/releaseFixture.js';
import { listCards } from './support.js';

/** Before the migration, gives the fixture's declined order the reason that a stolen card had. */
async function startShopWithStolenCard(options) {
  const databaseUrl = await restoreReleaseDatabase();
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool
    .query(`UPDATE payment_attempts SET decline_reason = 'card_unusable' WHERE order_id = $1`, [
      records.orders.declined,
    ])
    .finally(() => pool.end());
  await createTestDatabase(() => {}, databaseUrl);
  return startTestShop({ ...options, databaseUrl, startTime: records.capturedAt });
}

const shop = setUpShop({}, startShopWithStolenCard);

async function openOrder(name) {
  const path = `/orders/${records.orders[name]}`;
  for (const login of Object.values(records.customers)) {
    const customer = createApiClient(shop.url, login.token);
    const { ok, body: order } = await customer.get(path);
    if (ok) return { customer, order, path };
  }
  throw new Error(`no customer of the fixture owns the order ${name}`);
}

test('an attempt is linked to its card, which is unusable if its issuer had said so', async () => {
  const { customer, order } = await openOrder('declined');
  const unusableCards = (await listCards(customer)).filter((card) => card.isUnusable);
  expect(unusableCards).toMatchObject([{ id: order.latestPaymentAttempt.cardId, last4: '0002' }]);
});

test('a reversed payment is not refunded again', async () => {
  const { customer, path } = await openOrder('reversed');
  expect(await readSuccessBody(customer.post(`${path}/cancel`))).toMatchObject({
    status: 'cancelled',
    refunds: [],
  });
});

test('the customer is emailed the link to an application that was already open', async () => {
  const { order } = await openOrder('applicationOpen');
  await runPaymentJobsAfter(shop, { minutes: 1 });
  expect(shop.outbox.emails.map(({ subject }) => subject)).toContain(
    `Finish your payment for order ${order.number}`,
  );
});
