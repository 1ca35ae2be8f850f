import { TEST_CARDS } from '../../support/factories.js';
import {
  createPurchase,
  runPaymentJobsAfter,
  sendPaymentWebhook,
  submitDecision,
} from '../../support/payments.js';
import { createStaffClient } from '../../support/staffClient.js';
import {
  createPaidPurchase,
  expectPaidOnce,
  expectRefunded,
  expectRefusal,
  expectUnpaid,
  interceptProviderCall,
  listEmails,
  listReviews,
  setUpPaymentShop,
  spyOnProvider,
  startAction,
} from './support.js';

const shop = setUpPaymentShop();
let staff;
beforeAll(async () => {
  staff = await createStaffClient(shop);
});

function resolveReview(review, outcome, note = 'Checked in the dashboard.') {
  return staff.post(`/staff/payment-reviews/${review.id}/resolve`, { outcome, note });
}

async function getOpenReview({ order }, kind) {
  const reviews = await listReviews(shop, order);
  expect(reviews).toMatchObject([{ kind, status: 'open' }]);
  return reviews[0];
}

describe('an outcome that is unknown after 3 hours', () => {
  async function createUnknownPayment() {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.timeout });
    await purchase.payOrder().expect(202);
    await runPaymentJobsAfter(shop, { hours: 3 });
    return { ...purchase, review: await getOpenReview(purchase, 'unknownOutcome') };
  }

  test('is no longer replayed, holds its order, and is settled by staff as paid', async () => {
    const createPayment = spyOnProvider(shop, 'card', 'createPayment');
    const purchase = await createUnknownPayment();
    const { review, order } = purchase;
    await purchase.confirmPayment().expect(202, { status: 'processing' });
    await runPaymentJobsAfter(shop, { days: 1 });
    expect(createPayment).toHaveBeenCalledTimes(1);
    await getOpenReview(purchase, 'unknownOutcome');
    expect((await staff.get('/staff/payment-reviews')).text).toContain(order.number);

    await resolveReview(review, 'paid', ' ').expect(400, /Say what you found/);
    await resolveReview(review, 'refunded').expect(409);
    await resolveReview(review, 'paid', '<b>Seen</b>').expect(303);
    await resolveReview(review, 'notPaid').expect(409);
    await expectPaidOnce(purchase);
    expect((await staff.get('/staff/payment-reviews')).text).not.toContain(order.number);
    expect((await staff.get('/staff/payment-reviews', { status: 'resolved' })).text).toContain(order.number);
    await staff.get(`/staff/payment-reviews/${review.id}`).expect(200, /Demo Staff<\/div>.*&lt;b>Seen/);
  });

  test('that staff settle as paid is refunded automatically once a webhook has named its payment', async () => {
    const purchase = await createUnknownPayment();
    await resolveReview(purchase.review, 'paid').expect(303);
    await sendPaymentWebhook(shop, await purchase.getFakePayment());
    await purchase.customer.post(`/orders/${purchase.order.id}/cancel`).expect(200);
    await shop.drainJobs();
    await expectRefunded(purchase);
  });

  test('that staff wrongly settle as not paid is refunded when its webhook arrives', async () => {
    const purchase = await createUnknownPayment();
    await resolveReview(purchase.review, 'notPaid').expect(303);
    await runPaymentJobsAfter(shop, { minutes: 1 });
    expect((await purchase.getOrder()).status).toBe('cancelled');

    await sendPaymentWebhook(shop, await purchase.getFakePayment());
    await shop.drainJobs();
    await expectRefunded(purchase);
  });

  test('leaves the queue when a webhook resolves it', async () => {
    const purchase = await createUnknownPayment();
    await sendPaymentWebhook(shop, await purchase.getFakePayment());
    await expectPaidOnce(purchase);
    expect(await listReviews(shop, purchase.order)).toMatchObject([{ status: 'resolved', outcome: 'paid' }]);
  });

  test('is not captured again', async () => {
    const purchase = await startAction(shop, 'paypal');
    await submitDecision(purchase.actionUrl, 'approve');
    spyOnProvider(shop, 'paypal', 'capturePayment').mockRejectedValueOnce(new Error('timeout'));
    await purchase.confirmPayment().expect(202);
    await runPaymentJobsAfter(shop, { hours: 3 });
    await getOpenReview(purchase, 'unknownOutcome');
    await expectUnpaid(purchase);
  });
});

describe.each([{ amountPence: 119_999 }, { currency: 'USD' }])(
  'a provider response with %j',
  (difference) => {
    const alterResponse = async (callOriginal) => ({ ...(await callOriginal()), ...difference });

    test('does not pay the order, and goes to the queue', async () => {
      const purchase = await createPurchase(shop);
      interceptProviderCall(shop, 'card', 'createPayment', alterResponse);
      await purchase.payOrder().expect(202, { status: 'processing' });
      expectRefusal(await purchase.payOrder(), 409, 'payment_in_progress');

      await resolveReview(await getOpenReview(purchase, 'amountMismatch'), 'notPaid').expect(303);
      expect(await purchase.getOrder()).toMatchObject({
        status: 'pending',
        latestPaymentAttempt: { status: 'cancelled' },
      });
    });

    test('is not captured', async () => {
      const purchase = await startAction(shop, 'paypal');
      await submitDecision(purchase.actionUrl, 'approve');
      interceptProviderCall(shop, 'paypal', 'getPayment', alterResponse);
      await purchase.confirmPayment().expect(402);
      await expectUnpaid(purchase);
    });
  },
);

test.each([
  ['the provider refuses', undefined, (spy) => spy.mockResolvedValue({ status: 'failed' })],
  ['the provider never responds', undefined, (spy) => spy.mockRejectedValue(new Error('timeout'))],
  ['has no refund call', { method: 'payLater', token: 'approval' }, () => {}],
])(
  'a refund that %s is sent by staff, and the customer is emailed then',
  async (cause, paymentRequest, mockRefund) => {
    const purchase = await createPaidPurchase(shop, paymentRequest);
    mockRefund(spyOnProvider(shop, 'card', 'refundPayment'));
    await purchase.customer.post(`/orders/${purchase.order.id}/cancel`).expect(200);
    await shop.drainJobs();
    await runPaymentJobsAfter(shop, { hours: 3 });
    expect(listEmails(shop, purchase.customer, /^Your refund/)).toEqual([]);

    const review = await getOpenReview(purchase, 'manualRefund');
    const responses = await Promise.all([
      resolveReview(review, 'refunded'),
      resolveReview(review, 'refunded'),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([303, 409]);
    await shop.drainJobs();
    expect(listEmails(shop, purchase.customer, /^Your refund/)).toHaveLength(1);
  },
);

test('a refund that is still pending after 14 days goes to the queue', async () => {
  const purchase = await createPaidPurchase(shop);
  const pendingRefund = { status: 'processing', providerRefundRef: 'refund-1' };
  spyOnProvider(shop, 'card', 'refundPayment').mockResolvedValue(pendingRefund);
  await purchase.customer.post(`/orders/${purchase.order.id}/cancel`).expect(200);
  await shop.drainJobs();
  await runPaymentJobsAfter(shop, { days: 14 });
  await getOpenReview(purchase, 'manualRefund');
});

test('a reversal is reviewed once, however often its webhook arrives', async () => {
  const purchase = await createPaidPurchase(shop);
  const sendReversal = async () => sendPaymentWebhook(shop, await purchase.getFakePayment(), 'reversal');
  await Promise.all([sendReversal(), sendReversal()]);
  await resolveReview(await getOpenReview(purchase, 'reversal'), 'acknowledged').expect(303);
  await sendReversal();
  expect(await listReviews(shop, purchase.order)).toMatchObject([{ status: 'resolved' }]);
});
