import { priceLines } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { calculateBasketTotals } from '@hobandhatch/domain/sales/basketTotals.js';
import { estimateArrivalDate } from '@hobandhatch/domain/shop/delivery.js';
import { findAddress } from '../../accounts/addresses/queries.js';
import { getRequest } from '../customerRequests/requestLifecycle.js';
import { findDepot } from '../../shop/depots/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { assertQuoteIsOpen } from '../quotes/decideQuote.js';
import { quoteType } from '../quotes/quoteType.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';

async function getOrderableQuote({ clock }, database, userId, { quoteId, replacesOrderId }) {
  const quote = await getRequest(database, quoteType, { id: quoteId, userId });
  if (quote.order && quote.order.id !== replacesOrderId) {
    throw new ApiError('quote_already_ordered', { orderId: quote.order.id, orderNumber: quote.order.number });
  }
  assertQuoteIsOpen(quote, clock.now());
  return quote;
}

async function findDestination(database, userId, { fulfilment, addressId, depotId }) {
  if (fulfilment === 'collect' && depotId) {
    return { depot: requireFound(await findDepot(database, depotId), { depotId }) };
  }
  if (fulfilment === 'delivery' && addressId) {
    return { deliveryAddress: requireFound(await findAddress(database, userId, addressId), { addressId }) };
  }
  return {};
}

/**
 * Prices the `lines` or the quote of `basket` at current stock for `userId`, which is undefined for a guest.
 * Returns `{ lines, changes, totals, delivery, deliveryAddress?, depot? }`. Unpriced lines are not in the totals.
 */
export async function priceBasket(context, database, userId, basket) {
  const { fulfilment, replacesOrderId } = basket;
  const quote = basket.quoteId ? await getOrderableQuote(context, database, userId, basket) : undefined;
  const requestedLines =
    quote?.lines.map((line) => ({ ...line, quotedUnitExVatPence: line.unitExVatPence })) ?? basket.lines;
  const destination = await findDestination(database, userId, basket);
  const { products, deliverySettings } = await getPricingData(database, {
    lines: requestedLines,
    depotId: destination.depot?.id,
    replacesOrderId,
    userId,
  });

  const { lines: currentLines, changes } = priceLines(requestedLines, products, fulfilment);
  const postcode = destination.deliveryAddress?.postcode ?? quote?.postcode;
  const { lines, totals, delivery } = calculateBasketTotals(deliverySettings, currentLines, {
    fulfilment,
    postcode,
    quote,
  });
  if (postcode && delivery?.chargePence === null)
    throw new ApiError('delivery_by_quote', { postcode, ...delivery });

  const arrival = { lines, transitDays: delivery?.transitDays, now: context.clock.now() };
  return {
    lines,
    changes,
    totals,
    delivery: delivery && {
      ...delivery,
      estimatedArrivalDate: estimateArrivalDate(deliverySettings, arrival),
    },
    ...destination,
  };
}
