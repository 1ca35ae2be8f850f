import { afterEach, expect, jest } from '@jest/globals';
import { setUpShop } from '../../support/setUpShop.js';

/** Returns a shop whose fake sends no webhooks and has no mocks at the start of each test. */
export function setUpPaymentShop(options) {
  const shop = setUpShop(options);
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
  spyOnProvider(shop, method, operationName).mockImplementationOnce((request) =>
    intercept(() => original(request)),
  );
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
