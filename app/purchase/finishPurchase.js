import { getAccountQueryKey } from '../api/accountQueries.js';
import { queryClient } from '../api/queryClient.js';
import { removePurchasedLines } from '../stores/basketStore.js';
import {
  BASKET_SOURCE_ID,
  clearOrderSources,
  getOrderSourceId,
  markOrderReported,
  resetCheckoutChoice,
} from '../stores/checkoutStore.js';

function omitOrder({ order, unpaidOrders }, orderId) {
  return {
    order: order?.id === orderId ? null : order,
    unpaidOrders: unpaidOrders.filter(({ id }) => id !== orderId),
  };
}

/** Resets the source that `order`, a `{ lines, quoteId, isBuyNow }`, was placed from. */
export function consumeOrderSource(order) {
  const sourceId = getOrderSourceId(order);
  resetCheckoutChoice(sourceId);
  if (sourceId === BASKET_SOURCE_ID) removePurchasedLines(order);
}

/** Clears what checkout holds for a placed `order`, and caches it for the confirmation screen. */
export function finishPurchase(order) {
  queryClient.setQueryData(getAccountQueryKey(['orders', order.id]), order);
  clearOrderSources(order.id);
  markOrderReported(order.id);
  queryClient.setQueriesData(
    { queryKey: getAccountQueryKey(['checkout']) },
    (orders) => orders && omitOrder(orders, order.id),
  );
  consumeOrderSource(order);
}
