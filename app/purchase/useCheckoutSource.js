import { hasCommonProduct } from '@hobandhatch/domain/sales/basketEdits.js';
import { useMemo } from 'react';
import { useCheckoutOrdersQuery } from './checkoutQueries.js';
import { hasUnresolvedPayment } from './draftOrder.js';
import { useQuoteQuery } from '../api/quotes.js';
import { useBasketLines, useBasketStore } from '../stores/basketStore.js';
import { getSource, useCheckoutStore } from '../stores/checkoutStore.js';

const EMPTY_LIST = [];

/** Finds this device's own order, or else the unpaid one that another device left for the same goods. */
function findReplacedOrder({ order: draftOrder, unpaidOrders }, { quoteId = null, lines }) {
  if (draftOrder && draftOrder.status !== 'cancelled') return draftOrder;
  return unpaidOrders.find(
    (order) =>
      order.quoteId === quoteId && !hasUnresolvedPayment(order) && hasCommonProduct(order.lines, lines),
  );
}

/**
 * Describes what is being bought: the quote `quoteId`, or without one the basket.
 * `replacesOrderId` is its earlier unpaid order. `unresolvedOrders` are the account's payments under way.
 * `knownState` holds the fields of an order request that stop it from repeating another device's purchase.
 */
export function useCheckoutSource(quoteId) {
  const source = getSource({ quoteId });
  const basketLines = useBasketLines();
  const basketVersion = useBasketStore((state) => state.version);
  const quoteQuery = useQuoteQuery(quoteId);
  const draftOrderId = useCheckoutStore((state) => state.drafts[source.sourceId]?.orderId);
  const orders = useCheckoutOrdersQuery(source).data;
  const unpaidOrders = orders?.unpaidOrders ?? EMPTY_LIST;
  const unresolvedOrders = useMemo(() => unpaidOrders.filter(hasUnresolvedPayment), [unpaidOrders]);
  const lines = quoteId ? (quoteQuery.data?.lines ?? EMPTY_LIST) : basketLines;
  return {
    quoteId,
    quoteQuery,
    lines,
    replacesOrderId: orders ? findReplacedOrder(orders, { quoteId, lines })?.id : draftOrderId,
    knownState: { basketVersion, knownOrderIds: unpaidOrders.map((order) => order.id) },
    unresolvedOrders,
  };
}
