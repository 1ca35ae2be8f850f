import { jest } from '@jest/globals';
import { readSuccessBody } from '../../support/apiClient.js';
import { TEST_CARDS } from '../../support/factories.js';
import { createPurchase } from '../../support/payments.js';
import { setUpShop } from '../../support/setUpShop.js';

/** Returns a shop whose fake sends no webhooks and has no mocks at the start of each test. */
export function setUpPaymentShop(environment) {
  // These tests cause provider failures on purpose, which the server would log.
  const shop = setUpShop({ environment: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent', ...environment } });
  beforeEach(() => shop.paymentFake.setWebhooksEnabled(false));
  afterEach(() => jest.restoreAllMocks());
  return shop;
}

export function spyOnProvider(shop, method, operationName) {
  return jest.spyOn(shop.paymentFake.providers[method], operationName);
}

/** Calls `intercept(callOriginal)` in place of the next call of the operation. */
export function interceptProviderCall(shop, method, operationName, intercept) {
  const original = shop.paymentFake.providers[method][operationName];
  return spyOnProvider(shop, method, operationName).mockImplementationOnce((request) =>
    intercept(() => original(request)),
  );
}

/** The provider carries out the next call of the operation, and the server sees a timeout. */
export function loseProviderResponse(shop, method, operationName) {
  return interceptProviderCall(shop, method, operationName, async (callOriginal) => {
    await callOriginal();
    throw new Error(`${operationName} timed out`);
  });
}

/** Returns a purchase whose attempt with `method` waits for the customer at `actionUrl`. */
export async function startAction(shop, method, { product, returnUrl } = {}) {
  const isCard = method === 'card';
  const purchase = await createPurchase(shop, {
    product,
    cardNumber: isCard ? TEST_CARDS.challenge : TEST_CARDS.visa,
  });
  const { body } = await purchase
    .payOrder({ method, returnUrl, cardId: isCard ? purchase.card.id : null })
    .expect(202);
  return { ...purchase, actionUrl: body.actionUrl };
}

export async function createPaidPurchase(shop, paymentRequest) {
  const purchase = await createPurchase(shop);
  await purchase.payOrder(paymentRequest).expect(200);
  return purchase;
}

export function expectRefusal(response, status, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code });
}

export async function expectPaidOnce({ getOrder, listCharges }) {
  const order = await getOrder();
  expect(order.events.map((event) => event.status)).toEqual(['pending', 'paid']);
  expect(await listCharges()).toEqual([{ amountPence: order.totals.total, refundedPence: 0 }]);
}

export async function expectUnpaid({ getOrder, listCharges }, status = 'pending') {
  expect((await getOrder()).status).toBe(status);
  expect(await listCharges()).toEqual([]);
}

export async function expectRefunded({ order, listCharges }) {
  expect(await listCharges()).toEqual([
    { amountPence: order.totals.total, refundedPence: order.totals.total },
  ]);
}

export async function listCards(customer) {
  return (await readSuccessBody(customer.get('/cards'))).items;
}

export async function listReviews(shop, order) {
  const { rows } = await shop.context.pool.query(
    `SELECT review.id, kind, review.status, outcome FROM payment_reviews review
     JOIN payment_attempts ON payment_attempts.id = attempt_id WHERE order_id = $1 ORDER BY review.created_at, kind DESC`,
    [order.id],
  );
  return rows;
}

export function listEmails(shop, customer, subjectPattern) {
  return shop.outbox.emails.filter(
    ({ to, subject }) => to === customer.email && subjectPattern.test(subject),
  );
}
