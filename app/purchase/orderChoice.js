/** Turns an order back into the fields of a checkout choice. */
import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { getAttemptCard } from '@hobandhatch/domain/payments/orderPayment.js';

/** Identifies the `siteWarnings` of a priced basket or an order, so that an acknowledgement covers no others. */
export function getSiteWarningsKey({ siteWarnings, lines, deliveryAddress }) {
  const warnings = siteWarnings.map(({ lineIndex, message }) => [getLineKey(lines[lineIndex]), message]);
  return JSON.stringify([deliveryAddress?.id, warnings]);
}

/** The destination, invoice address and way to pay of `order`, for buying its items again. */
export function buildReorderChoice({
  addressId,
  depotId,
  billingAddress,
  paymentMethod,
  latestPaymentAttempt,
}) {
  return {
    addressId,
    depotId,
    billingAddressId: billingAddress.id,
    previousPayment: { method: paymentMethod, card: getAttemptCard(latestPaymentAttempt) },
  };
}

/** Everything that the customer chose for the unpaid `order`. */
export function buildOrderChoice(order) {
  const { lines, customerReference, requestedDeliveryDate } = order;
  return {
    ...buildReorderChoice(order),
    lines,
    customerReference,
    requestedDeliveryDate,
    acknowledgedWarningsKey: getSiteWarningsKey(order),
  };
}
