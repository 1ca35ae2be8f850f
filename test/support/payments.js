/** Steps for tests of payments, on the fake's pages and ledger. */
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { findPaymentByAttemptId } from '../fakes/queries.js';
import { sendWebhook } from '../fakes/webhooks.js';
import { readSuccessBody } from './apiClient.js';
import { buildRequestLine, createCustomer, createOrder, createProduct, TEST_CARDS } from './factories.js';

export const LIFECYCLE_CARDS = {
  stolen: '4000000000009979',
  softDecline: '4000000000003184',
  renewed: '4000000000005126',
};

export function submitCardForm(actionUrl, fields) {
  const defaults = { cardNumber: TEST_CARDS.visa, expiry: '12/39', securityCode: '123' };
  return supertest(actionUrl)
    .post('')
    .type('form')
    .send({ ...defaults, ...fields });
}

/** Presses a button of the fake's page, and does not follow the redirect back to the shop. */
export function submitDecision(actionUrl, decision) {
  return supertest(actionUrl).post('').type('form').send({ decision });
}

/** Adds a card, and passes its challenge if it has one. `setupFields` go to POST /cards/setup. */
export async function addCard(
  customer,
  { cardNumber = TEST_CARDS.visa, expiry = '12/39', ...setupFields } = {},
) {
  const { setupId, actionUrl } = await readSuccessBody(
    customer.post('/cards/setup', { shouldSaveCard: true, ...setupFields }),
  );
  await submitCardForm(actionUrl, { cardNumber, expiry });
  if (cardNumber === TEST_CARDS.challenge) await submitDecision(actionUrl, 'approve');
  return readSuccessBody(customer.post(`/cards/setup/${setupId}/confirm`));
}

export function buildApplePayRequest(testCardNumber = TEST_CARDS.visa) {
  return { method: 'applePay', token: { transactionIdentifier: randomUUID(), testCardNumber } };
}

export async function listOrderCharges(shop, order) {
  const request = supertest(shop.paymentFake.url).get('/charges').query({ orderNumber: order.number });
  return (await readSuccessBody(request)).items;
}

/** Creates a customer with a card and a pending order, and returns them with the requests that act on the order. */
export async function createPurchase(shop, { product: productFields, ...cardFields } = {}) {
  const [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop, productFields)]);
  const card = await addCard(customer, cardFields);
  const order = await createOrder(customer, [buildRequestLine(product)]);
  const path = `/orders/${order.id}`;
  const getOrder = () => readSuccessBody(customer.get(path));
  const getFakePayment = async () =>
    findPaymentByAttemptId(shop.paymentFake.database, (await getOrder()).latestPaymentAttempt.id);
  return {
    customer,
    product,
    card,
    order,
    getOrder,
    getFakePayment,
    payOrder: (body = { cardId: card.id }, idempotencyKey) =>
      customer.post(`${path}/pay`, body, idempotencyKey),
    confirmPayment: () => customer.post(`${path}/pay/confirm`),
    cancelPayment: () => customer.post(`${path}/pay/cancel`),
    listCharges: () => listOrderCharges(shop, order),
  };
}

/** Sends `server` a signed webhook about a payment of the fake, and returns the HTTP status. */
export function sendPaymentWebhook(server, { id, method, attemptId }, type = 'payment') {
  return sendWebhook(`${server.url}/webhooks/${method}`, { type, providerRef: id, attemptId });
}

/** Like `sendPaymentWebhook`, about `refund`, a `{ providerRefundRef, amountPence, refundId? }` of the payment. */
export function sendRefundWebhook(server, { id, method }, refund) {
  return sendWebhook(`${server.url}/webhooks/${method}`, { ...refund, type: 'refund', providerRef: id });
}

function postFakeForm(shop, path, fields) {
  return supertest(shop.paymentFake.url).post(path).type('form').send(fields).expect(200);
}

/** Has the fake take back `amountPence` of the order's payment, or all of it. */
export function reversePayment(shop, order, amountPence) {
  return postFakeForm(shop, '/reversals', { orderNumber: order.number, amountPence });
}

/** Has the fake report the order's dispute. `fields` are `status` (open, won or lost) and `amountPence`. */
export function disputePayment(shop, order, fields) {
  return postFakeForm(shop, '/disputes', { orderNumber: order.number, ...fields });
}

/** Advances the shop's clock by `duration`, and runs the scheduled payment jobs and then the queued jobs. */
export async function runPaymentJobsAfter(shop, duration) {
  shop.clock.advanceTime(duration);
  for (const name of ['reconcile-payments', 'expire-unpaid-orders', 'send-refunds', 'delete-card-tokens']) {
    await shop.runJob(name);
  }
  await shop.drainJobs();
}
