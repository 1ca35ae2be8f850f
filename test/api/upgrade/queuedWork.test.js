import supertest from 'supertest';
import { readSuccessBody } from '../../support/apiClient.js';
import { findTablesContaining } from '../../support/databaseScan.js';
import { listOrderCharges, runPaymentJobsAfter } from '../../support/payments.js';
import { setUpShop } from '../../support/setUpShop.js';
import { records, releaseResponses, startUpgradedShop } from '../../upgrade/releaseFixture.js';

const shop = setUpShop({}, startUpgradedShop);
beforeAll(() => runPaymentJobsAfter(shop, { minutes: 5 }));

const getOrder = (name) => readSuccessBody(shop.customers.bistro.get(`/orders/${records.orders[name]}`));
const listEmails = (name) => shop.outbox.emails.filter(({ to }) => to === `${name}@upgrade.example`);

test('a payment in flight is settled with one charge', async () => {
  const order = await getOrder('inFlight');
  expect(order.status).toBe('paid');
  expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: order.totals.total }]);
});

test('a queued refund is sent', async () => {
  const order = await getOrder('refundQueued');
  expect(order.refunds).toMatchObject([{ status: 'succeeded' }]);
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: order.totals.total }]);
});

test('a queued email, and one that the queue had given up on, are each sent once', () => {
  const { number } = releaseResponses.school[`/orders/${records.orders.purchaseOrder}`];
  expect(listEmails('school')).toMatchObject([{ subject: expect.stringContaining(number) }]);
  expect(listEmails('former')).toMatchObject([{ subject: expect.stringContaining('deleted') }]);
  expect(listEmails('erased')).toEqual([]);
});

test('a queued password reset sends a link that works', async () => {
  const { text } = listEmails('hotel').find(({ subject }) => subject.startsWith('Reset'));
  await supertest(text.match(/http\S+/)[0])
    .get('')
    .expect(200, /New password/);
});

test('a queued push is sent', () => {
  expect(shop.outbox.pushes).toMatchObject([{ title: 'LPG hobs for summer' }]);
});

test('no catalogue upload stays in progress', async () => {
  const { checking, applying } = records.catalogueUploads;
  const { rows } = await shop.context.pool.query(
    'SELECT status FROM catalogue_uploads WHERE id = ANY ($1) ORDER BY created_at',
    [[applying, checking]],
  );
  expect(rows).toEqual([{ status: expect.stringMatching(/^(applied|ready)$/) }, { status: 'ready' }]);
});

test('the address of an account that release 1.0.0 erased is gone from every schema', async () => {
  expect(await findTablesContaining(shop, 'erased@upgrade.example')).toEqual([]);
});
