import { jest } from '@jest/globals';
import { startDevServer } from '../../../dev/server/startDevServer.js';
import { findOrder } from '../../../server/orders/queries.js';
import { listCustomerTokens } from '../../fakes/queries.js';
import { createApiClient } from '../../support/apiClient.js';
import { TEST_CARDS } from '../../support/factories.js';
import {
  buildApplePayRequest,
  createPurchase,
  runPaymentJobsAfter,
  submitDecision,
} from '../../support/payments.js';
import { startServerProcess } from '../../support/serverProcess.js';
import {
  expectPaidOnce,
  expectRefusal,
  expectUnpaid,
  interceptProviderCall,
  loseProviderResponse,
  setUpPaymentShop,
  spyOnProvider,
  startAction,
} from './support.js';

const shop = setUpPaymentShop({ DATABASE_POOL_SIZE: '2' });

/** Calls `operation(server)` on another server with the shop's database, and then stops that server. */
async function runOnNewServer(operation) {
  const server = await startDevServer({
    config: { ...shop.context.config, publicUrl: undefined },
    shouldRunJobs: false,
  });
  try {
    return await operation(server);
  } finally {
    await server.stop();
  }
}

describe('a lost response', () => {
  test('to a charge of £1,200.00 leaves one charge and one order after retries and an app restart', async () => {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.timeout });
    const { customer, order } = purchase;
    await purchase.payOrder(undefined, 'stored-key').expect(202, { status: 'processing' });
    await purchase.payOrder(undefined, 'stored-key').expect(202, { status: 'processing' });
    expectRefusal(await purchase.payOrder(), 409, 'payment_in_progress');
    await purchase.cancelPayment().expect(202, { status: 'processing' });
    expectRefusal(await customer.post(`/orders/${order.id}/cancel`), 409, 'payment_in_progress');

    await purchase.confirmPayment().expect(200);
    await purchase.payOrder(undefined, 'stored-key').expect(200);
    expect(await purchase.listCharges()).toEqual([{ amountPence: 120_000, refundedPence: 0 }]);
    expect((await customer.get('/orders')).body.items).toMatchObject([
      { number: order.number, status: 'paid' },
    ]);
  });

  test('to an Apple Pay charge is replayed by the job with the identical request', async () => {
    const purchase = await createPurchase(shop);
    const createPayment = spyOnProvider(shop, 'applePay', 'createPayment');
    await purchase.payOrder(buildApplePayRequest(TEST_CARDS.timeout)).expect(202);
    await runPaymentJobsAfter(shop, { minutes: 1 });
    await expectPaidOnce(purchase);
    expect(createPayment.mock.calls).toEqual(Array(2).fill(createPayment.mock.calls[0]));
  });

  test('to a capture is settled by reading the payment', async () => {
    const purchase = await startAction(shop, 'paypal');
    await submitDecision(purchase.actionUrl, 'approve');
    const capturePayment = loseProviderResponse(shop, 'paypal', 'capturePayment');
    await purchase.confirmPayment().expect(202, { status: 'processing' });
    await runPaymentJobsAfter(shop, { hours: 4 });
    await expectPaidOnce(purchase);
    expect(capturePayment).toHaveBeenCalledTimes(1);
  });

  test('to a decline frees the order only once the decline is known', async () => {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.declined });
    loseProviderResponse(shop, 'card', 'createPayment');
    await purchase.payOrder().expect(202);
    await purchase.payOrder(buildApplePayRequest()).expect(409);
    await purchase.confirmPayment().expect(402);
    await purchase.payOrder(buildApplePayRequest()).expect(200);
  });
});

test('an unprocessed request does not free the order when a concurrent replay may have charged', async () => {
  const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.timeout });
  interceptProviderCall(shop, 'card', 'createPayment', async () => {
    await purchase.confirmPayment();
    throw Object.assign(new Error('HTTP 401'), { isUnprocessed: true });
  });
  await purchase.payOrder().expect(202, { status: 'processing' });
  await purchase.confirmPayment().expect(200);
  await expectPaidOnce(purchase);
});

test('a charge whose settlement loses the database is settled by the job', async () => {
  const purchase = await createPurchase(shop);
  interceptProviderCall(shop, 'card', 'createPayment', (callOriginal) => {
    jest.spyOn(shop.context.pool, 'connect').mockImplementationOnce(() => {
      throw new Error('Connection terminated');
    });
    return callOriginal();
  });
  await purchase.payOrder().expect(202, { status: 'processing' });
  await runPaymentJobsAfter(shop, { minutes: 1 });
  await expectPaidOnce(purchase);
});

test('an account that is deleted during its payment is charged once for a paid order, and keeps no token', async () => {
  const { customer, order, card, payOrder, listCharges } = await createPurchase(shop, {
    cardNumber: TEST_CARDS.timeout,
  });
  await payOrder().expect(202);
  await customer.delete('/me', { password: customer.password }).expect(204);
  await runPaymentJobsAfter(shop, { minutes: 1 });
  expect((await findOrder(shop.context.pool, customer.user.id, order.id)).status).toBe('paid');
  expect(await listCharges()).toHaveLength(1);
  expect(await listCustomerTokens(shop.paymentFake.database, card.processorRef)).toEqual([]);
});

test('a stalled provider gets clear responses, holds no database connection, and is reconciled later', async () => {
  const purchases = [await createPurchase(shop), await createPurchase(shop), await createPurchase(shop)];
  const [{ customer }] = purchases;
  const stalledOperations = ['createPayment', 'createCardSetup'].map((name) =>
    spyOnProvider(shop, 'card', name).mockReturnValue(new Promise(() => {})),
  );
  const [setupResponse] = await Promise.all([
    customer.post('/cards/setup', { shouldSaveCard: true }),
    ...purchases.map((purchase) => purchase.payOrder().expect(202, { status: 'processing' })),
  ]);
  expectRefusal(setupResponse, 503, 'provider_unavailable');
  for (const purchase of purchases) await expectUnpaid(purchase);

  for (const operation of stalledOperations) operation.mockRestore();
  await runPaymentJobsAfter(shop, { minutes: 1 });
  for (const purchase of purchases) await expectPaidOnce(purchase);
});

describe('a server that is stopped during a checkout', () => {
  async function payOnStoppingServer({ customer, order, card }, environment) {
    const server = await startServerProcess(new URL('stoppingServer.js', import.meta.url), shop, environment);
    const request = createApiClient(server.url, customer.token).post(`/orders/${order.id}/pay`, {
      cardId: card.id,
    });
    return Promise.resolve(request).finally(server.killProcess);
  }

  test.each([
    ['beforeCharge', 0],
    ['afterCharge', 1],
  ])('by SIGKILL %s leaves an attempt that another server settles', async (stopPoint, chargeCount) => {
    const purchase = await createPurchase(shop);
    const request = payOnStoppingServer(purchase, { STOP_SIGNAL: 'SIGKILL', STOP_POINT: stopPoint });
    await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(await purchase.listCharges()).toHaveLength(chargeCount);
    expectRefusal(await purchase.payOrder(), 409, 'payment_in_progress');

    await runPaymentJobsAfter(shop, { minutes: 1 });
    await expectPaidOnce(purchase);
  });

  test('by SIGTERM finishes the payment first', async () => {
    const purchase = await createPurchase(shop);
    const response = await payOnStoppingServer(purchase, {
      STOP_SIGNAL: 'SIGTERM',
      STOP_POINT: 'beforeCharge',
    });
    expect(response.body.status).toBe('succeeded');
    await expectPaidOnce(purchase);
  });

  test("leaves the challenge's actionUrl working after the restart", async () => {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.challenge });
    const { customer, order, card } = purchase;
    const { body } = await runOnNewServer(({ url }) =>
      createApiClient(url, customer.token).post(`/orders/${order.id}/pay`, { cardId: card.id }),
    );
    await runOnNewServer(async ({ url, paymentFake }) => {
      paymentFake.setWebhooksEnabled(false);
      await submitDecision(body.actionUrl, 'approve').expect(303);
      await createApiClient(url, customer.token).post(`/orders/${order.id}/pay/confirm`).expect(200);
    });
    await expectPaidOnce(purchase);
  });
});
