import { jest } from '@jest/globals';
import supertest from 'supertest';
import { buildWebhook } from '../../fakes/webhooks.js';
import { TEST_CARDS } from '../../support/factories.js';
import {
  buildApplePayRequest,
  createPurchase,
  runPaymentJobsAfter,
  sendPaymentWebhook,
  submitDecision,
} from '../../support/payments.js';
import {
  expectPaidOnce,
  expectRefusal,
  expectUnpaid,
  listEmails,
  listReviews,
  setUpPaymentShop,
  spyOnProvider,
  startAction,
} from './support.js';

const shop = setUpPaymentShop();

test('only configured methods are offered and accepted', async () => {
  const purchase = await createPurchase(shop);
  const { card, payLater } = shop.paymentFake.providers;
  jest.replaceProperty(shop.context.providers, 'payments', { card, payLater });
  await shop.guest.get('/payment-methods').expect(200, {
    items: [{ method: 'card' }, { method: 'payLater', minAmountPence: 1000, maxAmountPence: 3_000_000 }],
  });
  expectRefusal(await purchase.payOrder({ method: 'paypal' }), 422, 'payment_method_unavailable');
  await shop.guest.post('/webhooks/paypal').expect(404);
});

describe.each([
  ['paypal', 'declined'],
  ['payLater', 'application_declined'],
])('%s', (method, declineReason) => {
  test('an approval is paid by the webhook although the app never returns', async () => {
    shop.paymentFake.setWebhooksEnabled(true);
    const purchase = await startAction(shop, method);
    await supertest(purchase.actionUrl).get('').expect(200, new RegExp(purchase.order.number));
    await submitDecision(purchase.actionUrl, 'approve');
    await expectPaidOnce(purchase);
    expect((await purchase.getOrder()).paymentMethod).toBe(method);
  });

  test('without the app and the webhook, the job pays an approval instead of expiring it', async () => {
    const purchase = await startAction(shop, method);
    await submitDecision(purchase.actionUrl, 'approve');
    await runPaymentJobsAfter(shop, { minutes: 31 });
    await expectPaidOnce(purchase);
  });

  test('after a refusal a saved card pays the same order once', async () => {
    const purchase = await startAction(shop, method);
    await submitDecision(purchase.actionUrl, 'reject');
    const { body } = await purchase.confirmPayment().expect(402);
    expect(body.error.details).toEqual({ reason: declineReason, method });
    expect((await purchase.payOrder().expect(200)).body.order.paymentMethod).toBe('card');
    await expectPaidOnce(purchase);
  });

  test('an abandoned page cannot pay once a card has', async () => {
    shop.paymentFake.setWebhooksEnabled(true);
    const purchase = await startAction(shop, method);
    await purchase.cancelPayment().expect(200, { status: 'cancelled' });
    await purchase.payOrder().expect(200);
    await submitDecision(purchase.actionUrl, 'approve');
    await expectPaidOnce(purchase);
  });
});

test.each(['applePay', 'payLater'])(
  '%s declines the declined card as a token, and accepts another',
  async (method) => {
    const purchase = await createPurchase(shop);
    expectRefusal(await purchase.payOrder({ method, token: TEST_CARDS.declined }), 402, 'payment_declined');
    await purchase.payOrder({ method, token: 'any-token' }).expect(200);
    await expectPaidOnce(purchase);
  },
);

test('an Apple Pay token pays one order, even when two accounts send it at once', async () => {
  const purchases = [await createPurchase(shop), await createPurchase(shop)];
  const request = buildApplePayRequest();
  const responses = await Promise.all(purchases.map((purchase) => purchase.payOrder(request)));
  expect(responses.map(({ body }) => body.status ?? body.error.details.reason).sort()).toEqual([
    'invalid_token',
    'succeeded',
  ]);
  expect((await Promise.all(purchases.map((purchase) => purchase.listCharges()))).flat()).toHaveLength(1);
});

describe('iwocaPay', () => {
  const IWOCAPAY_DECLINE_CAUSE = "iwocaPay couldn't complete this payment.";

  test('an order above its limit is refused before an attempt starts', async () => {
    const purchase = await createPurchase(shop, { product: { priceExVatPence: 2_600_000 } });
    const response = await purchase.payOrder({ method: 'payLater' });
    expectRefusal(response, 422, 'amount_out_of_range');
    expect(response.body.error.message).toContain('£30,000.00');
    expect(await purchase.getOrder()).toMatchObject({ paymentMethod: 'card', latestPaymentAttempt: null });
  });

  test('an open application holds the order for days, and then pays it', async () => {
    const purchase = await startAction(shop, 'payLater');
    await submitDecision(purchase.actionUrl, 'hold');
    await runPaymentJobsAfter(shop, { hours: 71 });
    expect(await purchase.getOrder()).toMatchObject({
      status: 'pending',
      latestPaymentAttempt: {
        status: 'requiresAction',
        isApplicationOpen: true,
        actionUrl: purchase.actionUrl,
      },
    });
    expect((await purchase.confirmPayment().expect(202)).body.isApplicationOpen).toBe(true);

    await submitDecision(purchase.actionUrl, 'approve');
    await sendPaymentWebhook(shop, await purchase.getFakePayment());
    await expectPaidOnce(purchase);
  });

  test('the customer is emailed the link to an open application, once', async () => {
    const purchase = await startAction(shop, 'payLater');
    await runPaymentJobsAfter(shop, { minutes: 1 });
    expect(listEmails(shop, purchase.customer, /^Finish your payment/)).toEqual([]);
    await submitDecision(purchase.actionUrl, 'hold');
    await Promise.all([purchase.confirmPayment(), purchase.confirmPayment()]);
    await runPaymentJobsAfter(shop, { hours: 1 });
    expect(listEmails(shop, purchase.customer, /^Finish your payment/)).toMatchObject([
      { text: expect.stringContaining(purchase.actionUrl) },
    ]);
  });

  test('an open application is cancelled after 72 hours', async () => {
    const purchase = await startAction(shop, 'payLater');
    await submitDecision(purchase.actionUrl, 'hold');
    await runPaymentJobsAfter(shop, { hours: 72 });
    await submitDecision(purchase.actionUrl, 'approve');
    await expectUnpaid(purchase, 'cancelled');
    expect(listEmails(shop, purchase.customer, /cancelled/)).toHaveLength(1);
  });

  test('the customer is emailed when an application is declined after they have left', async () => {
    const purchase = await startAction(shop, 'payLater');
    await submitDecision(purchase.actionUrl, 'hold');
    await runPaymentJobsAfter(shop, { days: 1 });
    await submitDecision(purchase.actionUrl, 'reject');
    await runPaymentJobsAfter(shop, { hours: 1 });
    await expectUnpaid(purchase, 'cancelled');
    expect(listEmails(shop, purchase.customer, /cancelled/)).toMatchObject([
      { text: expect.stringContaining(IWOCAPAY_DECLINE_CAUSE) },
    ]);
    expect(listEmails(shop, purchase.customer, /didn't go through/)).toEqual([]);
  });

  test('a decline before the deadline is emailed once, and is the cause of the cancellation', async () => {
    const purchase = await startAction(shop, 'payLater');
    await submitDecision(purchase.actionUrl, 'reject');
    await sendPaymentWebhook(shop, await purchase.getFakePayment());
    await runPaymentJobsAfter(shop, { minutes: 31 });
    expect(listEmails(shop, purchase.customer, /order/i)).toMatchObject([
      { text: expect.stringContaining(IWOCAPAY_DECLINE_CAUSE) },
    ]);
    expect((await purchase.getOrder()).events.at(-1)).toMatchObject({
      status: 'cancelled',
      note: IWOCAPAY_DECLINE_CAUSE,
    });
  });

  test('is cancelled only when iwocaPay confirms it, and is paid when it is too late', async () => {
    const purchase = await startAction(shop, 'payLater');
    spyOnProvider(shop, 'payLater', 'cancelPayment').mockRejectedValueOnce(new Error('HTTP 503'));
    expect((await purchase.cancelPayment().expect(202)).body.status).toBe('requiresAction');
    expectRefusal(await purchase.payOrder(), 409, 'payment_in_progress');

    await submitDecision(purchase.actionUrl, 'approve');
    expect((await purchase.cancelPayment().expect(200)).body.status).toBe('succeeded');
    await expectPaidOnce(purchase);
  });

  test('an attempt whose state cannot be read does not time out, and ends in the review queue', async () => {
    const purchase = await startAction(shop, 'payLater');
    spyOnProvider(shop, 'payLater', 'getPayment').mockRejectedValue(new Error('HTTP 503'));
    await runPaymentJobsAfter(shop, { hours: 74 });
    expect(await listReviews(shop, purchase.order)).toEqual([]);
    await runPaymentJobsAfter(shop, { hours: 2 });
    expect(await listReviews(shop, purchase.order)).toMatchObject([{ kind: 'unknownOutcome' }]);
    await expectUnpaid(purchase);
  });
});

describe('webhooks', () => {
  test('an unsigned or altered webhook is refused and changes nothing', async () => {
    const purchase = await startAction(shop, 'paypal');
    await submitDecision(purchase.actionUrl, 'approve');
    const event = { type: 'payment', providerRef: (await purchase.getFakePayment()).id };
    for (const headers of [{}, buildWebhook({ type: 'ignored' }).headers]) {
      expectRefusal(
        await shop.guest.post('/webhooks/paypal', event).set(headers),
        400,
        'invalid_webhook_signature',
      );
    }
    await shop.guest.post('/webhooks/paypal').expect(400);
    await shop.guest.post('/webhooks/constructor', event).expect(404);
    await expectUnpaid(purchase);
  });

  test('a signed webhook pays nothing that the provider does not report as paid', async () => {
    const purchase = await startAction(shop, 'payLater');
    expect(await sendPaymentWebhook(shop, await purchase.getFakePayment())).toBe(200);
    expect(await sendPaymentWebhook(shop, { id: 'unknown', method: 'card', attemptId: 'unknown' })).toBe(200);
    await expectUnpaid(purchase);
  });

  test('a webhook that cannot be applied gets a 503, and its redelivery settles the payment', async () => {
    const purchase = await startAction(shop, 'paypal');
    await submitDecision(purchase.actionUrl, 'approve');
    spyOnProvider(shop, 'paypal', 'getPayment').mockRejectedValueOnce(new Error('HTTP 503'));
    expect(await sendPaymentWebhook(shop, await purchase.getFakePayment())).toBe(503);
    expect(await sendPaymentWebhook(shop, await purchase.getFakePayment())).toBe(200);
    await expectPaidOnce(purchase);
  });
});
