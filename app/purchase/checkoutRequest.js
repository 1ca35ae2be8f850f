/** A checkout is `{ body, basket, billingAddress }`: an order request, and what the customer saw when making it. */
import { hasSameDeliveryDetails } from '@hobandhatch/domain/accounts/addresses.js';
import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { hasSameTerms } from '@hobandhatch/domain/sales/checkout.js';

/** Returns the body of POST /basket/price for the results of `useCheckoutSource` and `useFulfilment`. */
export function buildPriceRequest({ quoteId, lines, replacesOrderId }, { depotId, deliveryAddress }) {
  return {
    ...(quoteId ? { quoteId } : { lines }),
    fulfilment: depotId ? 'collect' : 'delivery',
    addressId: deliveryAddress?.id,
    expectedAddressVersion: deliveryAddress?.version,
    depotId,
    replacesOrderId,
  };
}

/** Returns the fields that POST /orders and POST /lease-requests share. `basket` is the price that is shown. */
export function buildOrderRequest(source, fulfilment, basket) {
  const { billingAddress } = fulfilment;
  return {
    ...buildPriceRequest(source, fulfilment),
    ...source.knownState,
    isBuyNow: source.isBuyNow,
    billingAddressId: billingAddress.id,
    expectedBillingAddressVersion: billingAddress.version,
    expectedTotalPence: basket.totals.total,
    acknowledgedSiteWarnings: basket.siteWarnings,
    customerReference: source.choice.customerReference?.trim() || null,
  };
}

/** Identifies the order that `checkout` asks for. The online payment method is left out, because an attempt sets it. */
export function getOrderFingerprint({
  body: { lines, paymentMethod, basketVersion, knownOrderIds, ...fields },
}) {
  return JSON.stringify([lines?.map((line) => [getLineKey(line), line.qty, line.unitExVatPence]), fields]);
}

/** True when paying the unpaid `order` gives the customer exactly `checkout`. */
export function isOrderForCheckout(order, { body, basket, billingAddress }) {
  return (
    Boolean(PAYMENT_METHODS[body.paymentMethod].isOnline) &&
    hasSameTerms(basket, order) &&
    hasSameDeliveryDetails(basket.deliveryAddress, order.deliveryAddress) &&
    basket.deliveryAddress?.version === body.expectedAddressVersion &&
    hasSameDeliveryDetails(billingAddress, order.billingAddress) &&
    ['depotId', 'customerReference', 'requestedDeliveryDate'].every(
      (field) => (body[field] ?? null) === order[field],
    ) &&
    (body.requestedDeliveryDate ?? body.expectedArrivalDate ?? null) === order.estimatedArrivalDate
  );
}
