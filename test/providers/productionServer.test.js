/** The production entry, with its job workers, on the real adapters and the mocks. */
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { TEST_CARDS } from '../support/factories.js';
import { startSmtpMock } from './mocks/startSmtpMock.js';
import { createLoopbackCertificate } from './support/certificates.js';
import { createAdapterPurchase } from './support/createAdapterPurchase.js';
import { setUpAdapters } from './support/setUpAdapters.js';
import { startProductionShop } from './support/startProductionShop.js';

const mocks = setUpAdapters();
let shop, smtp, purchase;

async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(40_000);
  while (!(await checkCondition())) await setTimeout(50, undefined, { signal });
}

beforeAll(async () => {
  const { certificatePath, tlsOptions } = createLoopbackCertificate(mocks.keyStore);
  smtp = await startSmtpMock(tlsOptions);
  shop = await startProductionShop({
    ...mocks.environment,
    ...smtp.environment,
    SMTP_URL: smtp.environment.SMTP_URL.replace('//', '//shop:secret-p%40ss@'),
    NODE_EXTRA_CA_CERTS: certificatePath,
    IWOCAPAY_MAX_AMOUNT_PENCE: '1500000',
  });
});
beforeEach(async () => void (purchase = await createAdapterPurchase(shop, mocks)));
afterEach(() => expect(shop.logLines.join('\n')).not.toMatch(new RegExp(`secret-|${TEST_CARDS.visa}`)));
afterAll(async () => {
  await shop.stop();
  await smtp.stop();
});

test('offers each configured method with its options', async () => {
  expect((await shop.guest.get('/payment-methods')).body.items).toEqual(
    expect.arrayContaining([
      { method: 'card' },
      { method: 'paypal' },
      { method: 'applePay', merchantIdentifier: 'merchant.test.hobandhatch' },
      { method: 'payLater', minAmountPence: 1000, maxAmountPence: 1_500_000 },
    ]),
  );
});

test('saves a card, pays after a challenge, refunds, emails the customer and deletes the token', async () => {
  const card = await purchase.saveCard(TEST_CARDS.challenge);
  expect(card).toMatchObject({ brand: 'visa', last4: '3220', isDefault: true });
  await purchase.payOrder({ cardId: card.id, returnUrl: 'hobandhatch://payment-return' }).expect(202);
  mocks.paypal.completePayerAction(await purchase.getProviderRef(), {
    authenticationResult: { liability_shift: 'POSSIBLE' },
  });
  const [{ body }] = mocks.paypal.listRequests(/orders$/);
  const returnPath = body.payment_source.card.experience_context.return_url.replace(shop.url, '');
  await shop.guest.get(returnPath).expect('Location', 'hobandhatch://payment-return');
  expect((await purchase.getOrder()).status).toBe('paid');

  await purchase.cancelOrder().expect(200);
  await purchase.customer.delete(`/cards/${card.id}`).expect(204);
  const hasEmail = (subjectPattern) =>
    smtp.messages.some(
      (message) => message.includes(purchase.customer.email) && subjectPattern.test(message),
    );
  await waitUntil(() => hasEmail(/^Subject:.*refund/im) && hasEmail(/^Subject:.*confirmed/im));
  await waitUntil(() => mocks.paypal.listRequests(/^DELETE/).length > 0);
  expect(smtp.commands).toContain(`AUTH PLAIN ${btoa('\0shop\0secret-p@ss')}`);
  const { total } = purchase.order.totals;
  expect(purchase.listCharges()).toEqual([{ amountPence: total, refundedPence: total }]);
});

test('a webhook completes a PayPal payment whose customer never returns, once', async () => {
  await purchase.payOrder({ method: 'paypal' }).expect(202);
  const providerRef = await purchase.getProviderRef();
  mocks.paypal.completePayerAction(providerRef);
  const webhook = mocks.paypal.buildWebhook('CHECKOUT.ORDER.APPROVED', mocks.paypal.getOrder(providerRef));
  const forgedHeaders = { ...webhook.headers, 'paypal-transmission-sig': 'forged' };
  const refusal = await purchase.sendWebhook('paypal', { ...webhook, headers: forgedHeaders });
  expect(refusal.body.error.code).toBe('invalid_webhook_signature');
  expect((await purchase.getOrder()).status).toBe('pending');

  await Promise.all([
    purchase.sendWebhook('paypal', webhook).expect(200),
    purchase.sendWebhook('paypal', webhook).expect(200),
  ]);
  expect((await purchase.getOrder()).status).toBe('paid');
  expect(purchase.listCharges()).toHaveLength(1);
});

test('after a declined capture and then a lost response, the order is charged once', async () => {
  const decline = await purchase
    .payOrder({ cardId: (await purchase.saveCard(TEST_CARDS.insufficientFunds)).id })
    .expect(402);
  expect(decline.body.error.details.reason).toBe('insufficient_funds');

  mocks.paypal.addFault({ pathPattern: /orders$/, response: [504], isProcessed: true, count: 1 });
  expect((await purchase.payOrder({ cardId: (await purchase.saveCard(TEST_CARDS.visa)).id })).body).toEqual({
    status: 'processing',
  });
  expect((await purchase.confirmPayment()).body.status).toBe('succeeded');
  expect(purchase.listCharges()).toHaveLength(1);
});

test('an Apple Pay token is refused when it is replayed, and a new one survives a lost response', async () => {
  const { order } = purchase;
  const createToken = (cardNumber) =>
    mocks.applePay.createToken({ orderId: order.id, amountPence: order.totals.total, cardNumber });
  const token = createToken(TEST_CARDS.declined);
  expect((await purchase.payOrder({ method: 'applePay', token })).body.error.details.reason).toBe('declined');
  const replay = await purchase.payOrder({
    method: 'applePay',
    token: { ...token, transactionIdentifier: randomUUID() },
  });
  expect(replay.body.error.details.reason).toBe('invalid_token');
  expect(mocks.paypal.listRequests(/orders$/)).toHaveLength(1);

  mocks.paypal.addFault({ pathPattern: /orders$/, response: [500], isProcessed: true, count: 1 });
  await purchase.payOrder({ method: 'applePay', token: createToken(TEST_CARDS.visa) }).expect(202);
  expect((await purchase.confirmPayment()).body.status).toBe('succeeded');
  expect(purchase.listCharges()).toHaveLength(1);
});

test('an iwocaPay application stays open until a webhook finds it SUCCESSFUL', async () => {
  const { actionUrl } = (await purchase.payOrder({ method: 'payLater' })).body;
  const providerRef = await purchase.getProviderRef();
  mocks.iwocaPay.setOrderStatus(providerRef, 'APPROVED');
  await purchase.sendWebhook('payLater', mocks.iwocaPay.buildWebhook(providerRef)).expect(200);
  const { body } = await purchase.confirmPayment();
  expect(body).toEqual({ status: 'requiresAction', isApplicationOpen: true, actionUrl });

  mocks.iwocaPay.setOrderStatus(providerRef, 'SUCCESSFUL');
  await purchase.sendWebhook('payLater', mocks.iwocaPay.buildWebhook(providerRef)).expect(200);
  expect((await purchase.getOrder()).status).toBe('paid');
});
