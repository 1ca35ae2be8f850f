import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { deductLines, hasCommonProduct } from '@hobandhatch/domain/sales/basketEdits.js';
import { useMemo } from 'react';
import { useQuoteQuery } from '../api/quotes.js';
import { replaceBasketLine, useBasketLines, useBasketStore } from '../stores/basketStore.js';
import {
  BASKET_SOURCE_ID,
  getOrderSourceId,
  getSource,
  updateCheckoutChoice,
  useCheckoutChoice,
  useCheckoutStore,
} from '../stores/checkoutStore.js';
import { useCheckoutOrdersQuery } from './checkoutQueries.js';
import { hasUnresolvedPayment } from './draftOrder.js';
import { buildOrderChoice } from './orderChoice.js';

const EMPTY_LIST = [];

/** Finds this device's own order, or else the unpaid one that another checkout left for the same goods. */
function findReplacedOrder({ order: draftOrder, unpaidOrders }, { quoteId = null, isBuyNow, lines }) {
  if (draftOrder && draftOrder.status !== 'cancelled' && !hasUnresolvedPayment(draftOrder)) return draftOrder;
  return unpaidOrders.find(
    (order) =>
      order.quoteId === quoteId &&
      (order.isBuyNow || !isBuyNow) &&
      !hasUnresolvedPayment(order) &&
      hasCommonProduct(order.lines, lines),
  );
}

/** Returns the basket's lines without the quantities that `unresolvedOrders` are already buying. */
function useUnorderedBasketLines(unresolvedOrders) {
  const basketLines = useBasketLines();
  return useMemo(() => {
    const basketOrders = unresolvedOrders.filter((order) => getOrderSourceId(order) === BASKET_SOURCE_ID);
    return basketOrders.reduce((lines, order) => deductLines(lines, order.lines), basketLines);
  }, [basketLines, unresolvedOrders]);
}

function createLineReplacer({ sourceId, quoteId, lines }) {
  if (quoteId) return undefined;
  if (sourceId === BASKET_SOURCE_ID) return (line, newLine) => replaceBasketLine(getLineKey(line), newLine);
  return (line, newLine) =>
    updateCheckoutChoice(sourceId, { lines: lines.map((other) => (other === line ? newLine : other)) });
}

/**
 * Describes what the route parameters `params` buy: the unpaid order `orderId`, the quote `quoteId`, the Buy now
 * line of `productId`, or without any of them the basket.
 * - `choice` is what the customer has chosen for it, and `updateChoice(changes)` changes that.
 * - `linesQuery` loads the `lines` of a quote or an order.
 * - `replaceLine(line, newLine)` is absent for a quote, whose lines are fixed.
 * - `replacesOrderId` is its earlier unpaid order, and `unresolvedOrders` are the account's payments under way.
 * - `knownState` holds the fields of an order request that stop it from repeating another device's purchase.
 */
export function useCheckoutSource(params = {}) {
  const source = getSource(params);
  const { sourceId, orderId } = source;
  const ordersQuery = useCheckoutOrdersQuery(source);
  const orders = ordersQuery.data;
  const unpaidOrders = orders?.unpaidOrders ?? EMPTY_LIST;
  const unresolvedOrders = useMemo(() => unpaidOrders.filter(hasUnresolvedPayment), [unpaidOrders]);
  const order = orderId && orders?.order?.status === 'pending' ? orders.order : undefined;
  const choice = { ...(order && buildOrderChoice(order)), ...useCheckoutChoice(sourceId) };
  const quoteId = params.quoteId ?? order?.quoteId ?? undefined;
  const quoteQuery = useQuoteQuery(quoteId);
  const basketLines = useUnorderedBasketLines(unresolvedOrders);
  const basketVersion = useBasketStore((state) => state.version);
  const draftOrderId = useCheckoutStore((state) => state.drafts[sourceId]?.orderId);

  const isBasket = sourceId === BASKET_SOURCE_ID;
  const chosenLines = orderId && !order ? undefined : choice.lines;
  const ownLines = quoteId ? quoteQuery.data?.lines : chosenLines;
  const goods = {
    sourceId,
    quoteId,
    isBuyNow: Boolean(params.productId || order?.isBuyNow),
    lines: isBasket ? basketLines : (ownLines ?? EMPTY_LIST),
  };
  return {
    ...goods,
    params,
    isBasket,
    quoteQuery,
    choice,
    updateChoice: (changes) => updateCheckoutChoice(sourceId, changes),
    replaceLine: createLineReplacer(goods),
    ordersQuery,
    linesQuery: (quoteId && quoteQuery) || (orderId && ordersQuery),
    replacesOrderId: orders ? findReplacedOrder(orders, goods)?.id : draftOrderId,
    knownState: { basketVersion, knownOrderIds: unpaidOrders.map(({ id }) => id) },
    unresolvedOrders,
  };
}
