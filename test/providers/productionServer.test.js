/** The production entry, with its job workers, on the real adapters and the mocks. */
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { findCardSetup } from '../../server/cards/setups/queries.js';
import { findActiveAttempt } from '../../server/payments/queries.js';
import { readSuccessBody } from '../support/apiClient.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  TEST_CARDS,
} from '../support/factories.js';
import { startSmtpMock } from './mocks/startSmtpMock.js';
import { createLoopbackCertificate } from './support/certificates.js';
import { setUpAdapters } from './support/setUpAdapters.js';
import { startProductionShop } from './support/startProductionShop.js';

const mocks = setUpAdapters();
let shop, smtp, customer, order;

const payOrder = (body) => customer.post(`/orders/${order.id}/pay`, body);
const getOrder = () => readSuccessBody(customer.get(`/orders/${order.id}`));
const getProviderRef = async () => (await findActiveAttempt(shop.context.pool, order.id)).providerRef;

function sendWebhook(method, { headers, rawBody }) {
  return shop.guest.post(`/webhooks/${method}`).set(headers).send(rawBody.toString());
}

async function saveCard(cardNumber) {
  const { setupId } = await readSuccessBody(customer.post('/cards/setup', { shouldSaveCard: true }));
  mocks.paypal.submitCard((await findCardSetup(shop.context.pool, setupId)).providerRef, cardNumber);
  return readSuccessBody(customer.post(`/cards/setup/${setupId}/confirm`));
}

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
beforeEach(async () => {
  customer = await createCustomer(shop);
  order = await createOrder(customer, [buildRequestLine(await createProduct(shop))]);
});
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
  const card = await saveCard(TEST_CARDS.challenge);
  expect(card).toMatchObject({ brand: 'visa', last4: '3220', isDefault: true });
  await payOrder({ cardId: card.id, returnUrl: 'hobandhatch://payment-return' }).expect(202);
  mocks.paypal.completePayerAction(await getProviderRef(), {
    authenticationResult: { liability_shift: 'POSSIBLE' },
  });
  const [{ body }] = mocks.paypal.listRequests(/orders$/);
  const returnPath = body.payment_source.card.experience_context.return_url.replace(shop.url, '');
  await shop.guest.get(returnPath).expect('Location', 'hobandhatch://payment-return');
  expect((await getOrder()).status).toBe('paid');

  await readSuccessBody(customer.post(`/orders/${order.id}/cancel`));
  await readSuccessBody(customer.delete(`/cards/${card.id}`));
  const hasEmail = (subjectPattern) =>
    smtp.messages.some((message) => message.includes(customer.email) && subjectPattern.test(message));
  await waitUntil(() => hasEmail(/^Subject:.*refund/im) && hasEmail(/^Subject:.*confirmed/im));
  await waitUntil(() => mocks.paypal.listRequests(/^DELETE/).length > 0);
  expect(smtp.commands).toContain(`AUTH PLAIN ${btoa('\0shop\0secret-p@ss')}`);
  const { total } = order.totals;
  expect(mocks.paypal.listCharges(order.number)).toEqual([{ amountPence: total, refundedPence: total }]);
});

test('a webhook completes a PayPal payment whose customer never returns, once', async () => {
  await payOrder({ method: 'paypal' }).expect(202);
  const providerRef = await getProviderRef();
  mocks.paypal.completePayerAction(providerRef);
  const webhook = mocks.paypal.buildWebhook('CHECKOUT.ORDER.APPROVED', mocks.paypal.getOrder(providerRef));
  const forgedHeaders = { ...webhook.headers, 'paypal-transmission-sig': 'forged' };
  const refusal = await sendWebhook('paypal', { ...webhook, headers: forgedHeaders });
  expect(refusal.body.error.code).toBe('invalid_webhook_signature');
  expect((await getOrder()).status).toBe('pending');

  await Promise.all([sendWebhook('paypal', webhook).expect(200), sendWebhook('paypal', webhook).expect(200)]);
  expect((await getOrder()).status).toBe('paid');
  expect(mocks.paypal.listCharges(order.number)).toHaveLength(1);
});

test('after a declined capture and then a lost response, the order is charged once', async () => {
  const decline = await payOrder({ cardId: (await saveCard(TEST_CARDS.insufficientFunds)).id }).expect(402);
  expect(decline.body.error.details.reason).toBe('insufficient_funds');

  mocks.paypal.addFault({ pathPattern: /orders$/, response: [504], isProcessed: true, count: 1 });
  expect((await payOrder({ cardId: (await saveCard(TEST_CARDS.visa)).id })).body).toEqual({
    status: 'processing',
  });
  expect((await customer.post(`/orders/${order.id}/pay/confirm`)).body.status).toBe('succeeded');
  expect(mocks.paypal.listCharges(order.number)).toHaveLength(1);
});

test('an Apple Pay token is refused when it is replayed, and a new one survives a lost response', async () => {
  const createToken = (cardNumber) =>
    mocks.applePay.createToken({ orderId: order.id, amountPence: order.totals.total, cardNumber });
  const token = createToken(TEST_CARDS.declined);
  expect((await payOrder({ method: 'applePay', token })).body.error.details.reason).toBe('declined');
  const replay = await payOrder({
    method: 'applePay',
    token: { ...token, transactionIdentifier: randomUUID() },
  });
  expect(replay.body.error.details.reason).toBe('invalid_token');
  expect(mocks.paypal.listRequests(/orders$/)).toHaveLength(1);

  mocks.paypal.addFault({ pathPattern: /orders$/, response: [500], isProcessed: true, count: 1 });
  await payOrder({ method: 'applePay', token: createToken(TEST_CARDS.visa) }).expect(202);
  expect((await customer.post(`/orders/${order.id}/pay/confirm`)).body.status).toBe('succeeded');
  expect(mocks.paypal.listCharges(order.number)).toHaveLength(1);
});

test('an iwocaPay application stays open until a webhook finds it SUCCESSFUL', async () => {
  const { actionUrl } = (await payOrder({ method: 'payLater' })).body;
  const providerRef = await getProviderRef();
  mocks.iwocaPay.setOrderStatus(providerRef, 'APPROVED');
  await sendWebhook('payLater', mocks.iwocaPay.buildWebhook(providerRef)).expect(200);
  const { body } = await customer.post(`/orders/${order.id}/pay/confirm`);
  expect(body).toEqual({ status: 'requiresAction', isApplicationOpen: true, actionUrl });

  mocks.iwocaPay.setOrderStatus(providerRef, 'SUCCESSFUL');
  await sendWebhook('payLater', mocks.iwocaPay.buildWebhook(providerRef)).expect(200);
  expect((await getOrder()).status).toBe('paid');
});
