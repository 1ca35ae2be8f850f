import { calculateTotals } from '../platform/money.js';
import { isOutsideVatArea } from '../platform/postcodes.js';
import { calculateDelivery } from '../shop/delivery.js';

function priceDelivery(deliverySettings, lines, { postcode, quote }) {
  const delivery = calculateDelivery(deliverySettings, lines, postcode);
  const isQuoted = Boolean(quote) && quote.postcode === postcode;
  return Object.assign(delivery, { isQuoted }, isQuoted && { chargePence: quote.totals.delivery });
}

/** Returns `lines` at the VAT rate for delivery to `postcode`: an export is zero-rated. */
export function applyDestinationVat(lines, postcode) {
  return isOutsideVatArea(postcode) ? lines.map((line) => ({ ...line, vatRate: 0 })) : lines;
}

/**
 * Returns `{ lines, totals, delivery }` for a fulfilment. Unpriced lines are not in the totals.
 * `delivery` is null for collection. `postcode` is formatted, or absent for the default zone.
 * The delivery price of `quote` holds only for that quote's postcode.
 */
export function calculateBasketTotals(deliverySettings, basketLines, { fulfilment, postcode, quote }) {
  const isDelivery = fulfilment === 'delivery';
  const lines = isDelivery && postcode ? applyDestinationVat(basketLines, postcode) : basketLines;
  const pricedLines = lines.filter((line) => line.unitExVatPence !== null);
  const delivery = isDelivery ? priceDelivery(deliverySettings, pricedLines, { postcode, quote }) : null;
  return { lines, totals: calculateTotals(pricedLines, delivery?.chargePence ?? 0), delivery };
}
