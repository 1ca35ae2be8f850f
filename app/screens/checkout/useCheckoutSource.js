import { useCheckoutOrdersQuery } from '../../api/checkout.js';
import { hasUnresolvedPayment } from '../../api/purchase/draftOrder.js';
import { useQuoteQuery } from '../../api/quotes.js';
import { useBasketLines } from '../../stores/basketStore.js';
import { getSource, useCheckoutStore } from '../../stores/checkoutStore.js';

const NO_LINES = [];

/** Finds the unpaid order that another device left for the same goods, whose reservation would block them. */
function findReplaceableOrder(unpaidOrders, { quoteId = null, lines }) {
  const productIds = new Set(lines.map((line) => line.productId));
  return unpaidOrders.find(
    (order) =>
      order.quoteId === quoteId &&
      !hasUnresolvedPayment(order) &&
      order.lines.every((line) => productIds.has(line.productId)),
  );
}

/**
 * Describes what is being bought: the quote `quoteId`, or without one the basket.
 * `replacesOrderId` is its earlier unpaid order. `unresolvedOrders` are the account's payments under way.
 */
export function useCheckoutSource(quoteId) {
  const source = getSource({ quoteId });
  const basketLines = useBasketLines();
  const quoteQuery = useQuoteQuery(quoteId);
  const draftOrderId = useCheckoutStore((state) => state.drafts[source.sourceId]?.orderId);
  const unpaidOrders = useCheckoutOrdersQuery(source).data?.unpaidOrders ?? [];
  const lines = quoteId ? (quoteQuery.data?.lines ?? NO_LINES) : basketLines;
  return {
    quoteId,
    quoteQuery,
    lines,
    replacesOrderId: draftOrderId ?? findReplaceableOrder(unpaidOrders, { quoteId, lines })?.id,
    unresolvedOrders: unpaidOrders.filter(hasUnresolvedPayment),
  };
}
