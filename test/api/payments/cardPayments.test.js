import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createCustomer, TEST_CARDS } from '../../support/factories.js';
import {
  addCard,
  createPurchase,
  runPaymentJobsAfter,
  sendPaymentWebhook,
  submitDecision,
} from '../../support/payments.js';
import {
  expectPaidOnce,
  expectRefusal,
  expectUnpaid,
  interceptProviderCall,
  listEmails,
  loseProviderResponse,
  setUpPaymentShop,
  spyOnProvider,
  startAction,
} from './support.js';

const shop = setUpPaymentShop();

describe('paying with a saved card', () => {
  test('charges the order total and returns the paid order', async () => {
    const purchase = await createPurchase(shop);
    const { body } = await purchase.payOrder().expect(200);
    expect(body).toMatchObject({
      status: 'succeeded',
      order: { status: 'paid', latestPaymentAttempt: { cardBrand: 'visa', cardLast4: '4242' } },
    });
    await expectPaidOnce(purchase);
    expectRefusal(await purchase.payOrder(), 409, 'order_not_payable');
  });

  test.each([
    [TEST_CARDS.declined, 'declined', /^Your card was declined\./],
    [TEST_CARDS.insufficientFunds, 'insufficient_funds', /insufficient funds/],
  ])('%s is refused as %s, and another card pays the same order', async (cardNumber, reason, message) => {
    const purchase = await createPurchase(shop, { cardNumber });
    for (const response of [await purchase.payOrder(), await purchase.confirmPayment()]) {
      expectRefusal(response, 402, 'payment_declined');
      expect(response.body.error).toMatchObject({
        details: { reason },
        message: expect.stringMatching(message),
      });
    }
    await expectUnpaid(purchase);

    await purchase.payOrder({ cardId: (await addCard(purchase.customer)).id }).expect(200);
    await expectPaidOnce(purchase);
  });

  test.each([
    ['one idempotency key', () => 'shared-key', [200, 202]],
    ['different idempotency keys', randomUUID, [200, 409]],
  ])('10 concurrent requests with %s charge once', async (description, generateKey, allowedStatuses) => {
    const purchase = await createPurchase(shop);
    const createPayment = spyOnProvider(shop, 'card', 'createPayment');
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => purchase.payOrder(undefined, generateKey())),
    );
    expect(allowedStatuses).toEqual(expect.arrayContaining(responses.map((response) => response.status)));
    expect(createPayment).toHaveBeenCalledTimes(1);
    await expectPaidOnce(purchase);
  });

  test('a repeated key is replayed after the card is removed, and is refused with another body', async () => {
    const purchase = await createPurchase(shop);
    await purchase.payOrder(undefined, 'key').expect(200);
    await purchase.customer.delete(`/cards/${purchase.card.id}`).expect(204);
    await purchase.payOrder(undefined, 'key').expect(200);
    expectRefusal(await purchase.payOrder({ method: 'paypal' }, 'key'), 409, 'idempotency_key_reused');
  });

  test('the attempt is committed, and no lock is held, during the provider call', async () => {
    const purchase = await createPurchase(shop);
    let lockedRows;
    interceptProviderCall(shop, 'card', 'createPayment', async (callOriginal) => {
      ({ rows: lockedRows } = await shop.context.pool.query(
        `SELECT attempt.status FROM orders JOIN payment_attempts attempt ON order_id = orders.id
         JOIN cards USING (user_id) WHERE orders.id = $1 FOR UPDATE NOWAIT`,
        [purchase.order.id],
      ));
      return callOriginal();
    });
    await purchase.payOrder().expect(200);
    expect(lockedRows).toEqual([{ status: 'processing' }]);
  });

  test("another account cannot pay, confirm or cancel the order's payment", async () => {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.challenge });
    await purchase.payOrder().expect(202);
    const otherCustomer = await createCustomer(shop);
    for (const suffix of ['pay', 'pay/confirm', 'pay/cancel']) {
      const path = `/orders/${purchase.order.id}/${suffix}`;
      await otherCustomer.post(path, { method: 'paypal' }).expect(404);
      await shop.guest.post(path, { method: 'paypal' }).expect(401);
    }
    expect((await purchase.getOrder()).latestPaymentAttempt.status).toBe('requiresAction');
  });

  test('invalid requests start no attempt', async () => {
    const purchase = await createPurchase(shop);
    const cardId = purchase.card.id;
    const deepToken = Array.from({ length: 50 }).reduce((token) => ({ token }), 'value');
    for (const body of [
      {},
      { method: 'purchaseOrder' },
      { method: 'paypal', cardId },
      { method: 'applePay' },
      { method: 'applePay', token: deepToken },
      { cardId, token: 'token' },
      { cardId: TEST_CARDS.visa },
      { cardId, returnUrl: 'not a URL' },
      { cardId, returnUrl: 'https://shop.example/return' },
    ]) {
      expectRefusal(await purchase.payOrder(body), 400, 'invalid_input');
    }
    expectRefusal(await purchase.confirmPayment(), 409, 'payment_not_started');
  });
});

describe('3-D Secure', () => {
  test('nothing is captured until the challenge is passed', async () => {
    const purchase = await startAction(shop, 'card');
    const { body } = await purchase.confirmPayment().expect(202);
    expect(body).toMatchObject({ status: 'requiresAction', actionUrl: purchase.actionUrl });
    expectRefusal(await purchase.payOrder(), 409, 'payment_in_progress');
    await expectUnpaid(purchase);

    await submitDecision(purchase.actionUrl, 'approve');
    await purchase.confirmPayment().expect(200);
    await purchase.confirmPayment().expect(200);
    await expectPaidOnce(purchase);
  });

  test('the browser return settles the attempt and redirects to the app', async () => {
    const returnUrl = 'hobandhatch://payment-return';
    const purchase = await startAction(shop, 'card', { returnUrl });
    const { headers } = await submitDecision(purchase.actionUrl, 'approve');
    await supertest(headers.location).get('').expect(303).expect('Location', returnUrl);
    await expectPaidOnce(purchase);
  });

  test('a retry after a failed challenge has a new attempt, key and challenge', async () => {
    const createPayment = spyOnProvider(shop, 'card', 'createPayment');
    const purchase = await startAction(shop, 'card');
    await submitDecision(purchase.actionUrl, 'reject');
    expect((await purchase.confirmPayment().expect(402)).body.error.details.reason).toBe(
      'authentication_failed',
    );

    const { body } = await purchase.payOrder().expect(202);
    expect(body.actionUrl).not.toBe(purchase.actionUrl);
    expect(new Set(createPayment.mock.calls.map(([request]) => request.attemptId)).size).toBe(2);
    await submitDecision(purchase.actionUrl, 'approve');
    await purchase.confirmPayment().expect(202);
    await expectUnpaid(purchase);

    await submitDecision(body.actionUrl, 'approve');
    await purchase.confirmPayment().expect(200);
    await expectPaidOnce(purchase);
  });

  test('an abandoned challenge cannot be completed later', async () => {
    const purchase = await startAction(shop, 'card');
    spyOnProvider(shop, 'card', 'cancelPayment').mockRejectedValue(new Error('HTTP 503'));
    await purchase.cancelPayment().expect(200, { status: 'cancelled' });
    await submitDecision(purchase.actionUrl, 'approve');
    expect(await sendPaymentWebhook(shop, await purchase.getFakePayment())).toBe(200);
    await purchase.confirmPayment().expect(200, { status: 'cancelled' });
    await expectUnpaid(purchase);
  });

  test('a cancellation that arrives during the capture loses', async () => {
    const purchase = await startAction(shop, 'card');
    await submitDecision(purchase.actionUrl, 'approve');
    let cancelResponse;
    interceptProviderCall(shop, 'card', 'capturePayment', async (callOriginal) => {
      cancelResponse = await purchase.cancelPayment();
      return callOriginal();
    });
    await purchase.confirmPayment().expect(200);
    expect(cancelResponse).toMatchObject({ status: 202, body: { status: 'processing' } });
    await expectPaidOnce(purchase);
  });

  test('a cancellation that the provider confirms after a capture has started loses', async () => {
    const purchase = await startAction(shop, 'card');
    await submitDecision(purchase.actionUrl, 'approve');
    spyOnProvider(shop, 'card', 'capturePayment').mockRejectedValueOnce(new Error('timeout'));
    interceptProviderCall(shop, 'card', 'cancelPayment', async () => {
      await purchase.confirmPayment();
      return { status: 'cancelled' };
    });
    await purchase.cancelPayment().expect(202, { status: 'processing' });
    await purchase.confirmPayment().expect(200);
    await expectPaidOnce(purchase);
  });

  test('a capture that starts after the cancellation is not sent', async () => {
    const purchase = await startAction(shop, 'card');
    await submitDecision(purchase.actionUrl, 'approve');
    const capturePayment = spyOnProvider(shop, 'card', 'capturePayment');
    interceptProviderCall(shop, 'card', 'getPayment', async (callOriginal) => {
      const approvedPayment = await callOriginal();
      await purchase.cancelPayment();
      return approvedPayment;
    });
    await purchase.confirmPayment().expect(200, { status: 'cancelled' });
    expect(capturePayment).not.toHaveBeenCalled();
  });
});

test('a decline is emailed only when it arrives after the customer has stopped waiting', async () => {
  const { customer, payOrder } = await createPurchase(shop, { cardNumber: TEST_CARDS.insufficientFunds });
  await payOrder().expect(402);
  loseProviderResponse(shop, 'card', 'createPayment');
  await payOrder().expect(202);
  await runPaymentJobsAfter(shop, { minutes: 2 });
  expect(listEmails(shop, customer, /didn't go through/)).toMatchObject([
    { text: expect.stringContaining('insufficient funds') },
  ]);
});
