import { getStockDemand, prepareLines } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { listSiteWarnings } from '@hobandhatch/domain/catalogue/siteCheck/listSiteMismatches.js';
import { calculateBasketTotals } from '@hobandhatch/domain/sales/basketTotals.js';
import { countBackorderDays } from '@hobandhatch/domain/sales/quotes.js';
import { estimateArrivalDate, listDeliveryDates } from '@hobandhatch/domain/shop/delivery.js';
import { lockStock } from '../../catalogue/stock/lockStock.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { getRequest } from '../customerRequests/requestLifecycle.js';
import { assertQuoteIsOpen } from '../quotes/decideQuote.js';
import { quoteType } from '../quotes/quoteType.js';
import { getBasketData } from './queries.js';

async function getOrderableQuote({ clock }, database, userId, { quoteId, replacesOrderId }) {
  const quote = await getRequest(database, quoteType, { id: quoteId, userId });
  if (quote.order && quote.order.id !== replacesOrderId) {
    throw new ApiError('quote_already_ordered', { orderId: quote.order.id, orderNumber: quote.order.number });
  }
  assertQuoteIsOpen(quote, clock.now());
  return quote;
}

/** Reads all that decides the price of `basket`. Apart from a quote, it comes from one snapshot. */
async function readBasketData(context, database, userId, basket) {
  const { fulfilment, replacesOrderId, isOrderKept = false } = basket;
  const quote = basket.quoteId ? await getOrderableQuote(context, database, userId, basket) : undefined;
  const lines =
    quote?.lines.map((line) => ({ ...line, quotedUnitExVatPence: line.unitExVatPence })) ?? basket.lines;
  const addressId = fulfilment === 'delivery' ? basket.addressId : null;
  const depotId = fulfilment === 'collect' ? basket.depotId : null;
  const now = context.clock.now();
  const parameters = { userId, replacesOrderId, isOrderKept, addressId, depotId };
  const data = await getBasketData(database, { lines, now }, parameters);
  if (addressId) requireFound(data.deliveryAddress, { addressId });
  if (depotId) requireFound(data.depot, { depotId });
  return { preparedLines: prepareLines(lines, data.products), quote, now, ...data };
}

function checkLineStock({ fulfilment }, data) {
  const { preparedLines, depot, stockLevels, deliverySettings, quote, now } = data;
  const backorderDays = countBackorderDays(deliverySettings, quote?.stockExpectedOn, now);
  return preparedLines.checkStock({ fulfilment, depotId: depot?.id, stockLevels, backorderDays });
}

function addArrivalDates(delivery, { lines, requestedDeliveryDate }, { deliverySettings, now }) {
  const earliestArrivalDate = estimateArrivalDate(deliverySettings, {
    lines,
    transitDays: delivery.transitDays,
    now,
  });
  if (
    requestedDeliveryDate &&
    !listDeliveryDates(deliverySettings, earliestArrivalDate).includes(requestedDeliveryDate)
  ) {
    throw new ApiError('delivery_date_unavailable', { requestedDeliveryDate, earliestArrivalDate });
  }
  return {
    earliestArrivalDate,
    estimatedArrivalDate: requestedDeliveryDate ?? earliestArrivalDate,
    ...delivery,
  };
}

function buildPricedBasket(basket, data) {
  const { deliverySettings, deliveryAddress, depot, quote } = data;
  const { lines: currentLines, changes } = checkLineStock(basket, data);
  const postcode = deliveryAddress?.postcode ?? quote?.postcode;
  const destination = { fulfilment: basket.fulfilment, postcode, quote };
  const { lines, totals, delivery } = calculateBasketTotals(deliverySettings, currentLines, destination);
  if (postcode && delivery?.chargePence === null)
    throw new ApiError('delivery_by_quote', { postcode, ...delivery });

  const requestedDeliveryDate = (delivery && basket.requestedDeliveryDate) ?? null;
  return {
    lines,
    changes,
    siteWarnings: listSiteWarnings(lines, deliveryAddress),
    totals,
    requestedDeliveryDate,
    delivery: delivery && addArrivalDates(delivery, { lines, requestedDeliveryDate }, data),
    ...(deliveryAddress && { deliveryAddress }),
    ...(depot && { depot }),
  };
}

/**
 * Prices the `lines` or the quote of `basket` at current stock for `userId`, which is undefined for a guest.
 * Returns the response of POST /basket/price. Unpriced lines are not in the totals.
 * `basket.isOrderKept` prices the order `replacesOrderId` itself, rather than a replacement for it.
 */
export async function priceBasket(context, database, userId, basket) {
  return buildPricedBasket(basket, await readBasketData(context, database, userId, basket));
}

/**
 * Like `priceBasket`, with the stock of its variants and components locked for the rest of `transaction`.
 * The caller has locked the order `basket.replacesOrderId` and checked that it can be replaced, and cancels it next.
 */
export async function lockAndPriceBasket(context, transaction, userId, basket) {
  const data = await readBasketData(context, transaction, userId, basket);
  const productIds = [...getStockDemand(data.preparedLines.lines).keys()];
  const stockLevels = await lockStock(transaction, { productIds, orderId: basket.replacesOrderId });
  return buildPricedBasket(basket, { ...data, stockLevels });
}
