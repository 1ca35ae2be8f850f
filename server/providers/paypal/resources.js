import { formatDecimalPounds } from '@hobandhatch/domain/platform/money.js';

export function formatAmount({ amountPence, currency }) {
  return { currency_code: currency, value: formatDecimalPounds(amountPence) };
}

/** Both outcomes lead to the same route, which asks PayPal for the result. */
export function buildReturnUrls(returnUrl) {
  return { return_url: returnUrl, cancel_url: returnUrl };
}

/** Returns `{ last4, expMonth, expYear }`, or undefined unless PayPal's `card` has both its digits and expiry. */
export function parseCardDetails({ last_digits: last4, expiry } = {}) {
  if (!last4 || !expiry) return undefined;
  const [expYear, expMonth] = expiry.split('-').map(Number);
  return { last4, expMonth, expYear };
}

export function findLinkUrl({ links }, relation) {
  return links?.find((link) => link.rel === relation)?.href;
}

export function findCapture(order) {
  return order.purchase_units?.[0].payments?.captures?.[0];
}

export function fetchOrder(client, orderId) {
  return client.sendRequest('get order', { path: `/v2/checkout/orders/${encodeURIComponent(orderId)}` });
}
