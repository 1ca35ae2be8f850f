/** Refunds that the provider reports by webhook. */
import { randomUUID } from 'node:crypto';
import { addRefund } from '../../fakes/queries.js';
import { runPaymentJobsAfter, sendRefundWebhook } from '../../support/payments.js';
import { createStaffClient } from '../../support/staffClient.js';
import {
  createPaidPurchase,
  expectRefunded,
  listEmails,
  listReviews,
  setUpPaymentShop,
  spyOnProvider,
} from './support.js';

const shop = setUpPaymentShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

async function reportRefund(purchase, refund) {
  expect(await sendRefundWebhook(shop, await purchase.getFakePayment(), refund)).toBe(200);
}

/** Returns the fields of the refund's webhook. */
async function refundInDashboard(purchase, amountPence) {
  const providerRefundRef = randomUUID();
  const { id } = await purchase.getFakePayment();
  await addRefund(shop.paymentFake.database, id, { refundId: providerRefundRef, amountPence });
  return { providerRefundRef, amountPence };
}

function refundInBackOffice({ order }, amount) {
  return staff.post(`/staff/orders/${order.id}/refunds`, { lineId: 'order', amount, reason: 'Dented door.' });
}

/** Returns a purchase whose refund of £50.00 is in the review queue. */
async function createManualRefund() {
  const purchase = await createPaidPurchase(shop);
  spyOnProvider(shop, 'card', 'refundPayment').mockRejectedValue(new Error('timeout'));
  await refundInBackOffice(purchase, '50.00').expect(303);
  await runPaymentJobsAfter(shop, { hours: 3 });
  const [review] = await listReviews(shop, purchase.order);
  return { ...purchase, review };
}

test('a dashboard refund is credited and reviewed once, and cannot be refunded again', async () => {
  const purchase = await createPaidPurchase(shop);
  const event = await refundInDashboard(purchase, 20_000);
  await Promise.all([reportRefund(purchase, event), reportRefund(purchase, event)]);
  expect(await purchase.getOrder()).toMatchObject({
    refunds: [{ amountPence: 20_000, status: 'succeeded' }],
    invoices: [{ totalPence: 120_000 }, { totalPence: 20_000 }],
  });
  const reviews = await listReviews(shop, purchase.order);
  expect(reviews).toMatchObject([{ kind: 'externalRefund', status: 'open' }]);
  await staff.get(`/staff/payment-reviews/${reviews[0].id}`).expect(200, /£200\.00/);

  await refundInBackOffice(purchase, '1200.00').expect(422);
  await purchase.customer.post(`/orders/${purchase.order.id}/cancel`).expect(200);
  await shop.drainJobs();
  await expectRefunded(purchase);
});

test("a dashboard refund beside the shop's own full refund is reviewed, and not added to it", async () => {
  const purchase = await createPaidPurchase(shop);
  const event = await refundInDashboard(purchase, 20_000);
  await purchase.customer.post(`/orders/${purchase.order.id}/cancel`).expect(200);
  await reportRefund(purchase, event);
  await reportRefund(purchase, event);
  expect((await purchase.getOrder()).refunds).toMatchObject([{ amountPence: 120_000 }]);
  expect(await listReviews(shop, purchase.order)).toMatchObject([{ kind: 'externalRefund' }]);
});

test('an order that was refunded in full in the dashboard cannot be dispatched after its review', async () => {
  const purchase = await createPaidPurchase(shop);
  await reportRefund(purchase, await refundInDashboard(purchase, 120_000));
  const [review] = await listReviews(shop, purchase.order);
  await staff
    .post(`/staff/payment-reviews/${review.id}/resolve`, { outcome: 'acknowledged', note: 'Seen.' })
    .expect(303);
  await staff
    .post(`/staff/orders/${purchase.order.id}/status`, { status: 'dispatched' })
    .expect(409, /refunded in full/);
});

describe('a manual refund', () => {
  test.each([
    ['before', false],
    ['after', true],
  ])('whose webhook arrives %s staff record it is counted once', async (description, isRecordedFirst) => {
    const purchase = await createManualRefund();
    const event = await refundInDashboard(purchase, 5000);
    if (isRecordedFirst) {
      const resolution = { outcome: 'refunded', note: 'Sent.' };
      await staff.post(`/staff/payment-reviews/${purchase.review.id}/resolve`, resolution).expect(303);
    }
    await reportRefund(purchase, event);
    await reportRefund(purchase, event);

    await shop.drainJobs();
    expect((await purchase.getOrder()).refunds).toMatchObject([{ amountPence: 5000, status: 'succeeded' }]);
    expect(await listReviews(shop, purchase.order)).toMatchObject([{ outcome: 'refunded' }]);
    expect(listEmails(shop, purchase.customer, /^Your refund/)).toHaveLength(1);
  });

  test('that staff send although the automatic one went through shows as a second refund', async () => {
    const purchase = await createManualRefund();
    const [{ id: refundId }] = (await purchase.getOrder()).refunds;
    await reportRefund(purchase, await refundInDashboard(purchase, 5000));
    await reportRefund(purchase, { refundId, providerRefundRef: randomUUID(), amountPence: 5000 });
    expect((await purchase.getOrder()).refunds).toHaveLength(2);
    expect(await listReviews(shop, purchase.order)).toMatchObject([
      { kind: 'manualRefund', status: 'resolved' },
      { kind: 'externalRefund', status: 'open' },
    ]);
  });
});
