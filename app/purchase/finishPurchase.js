import { removePurchasedLines } from '../stores/basketStore.js';
import { deleteOrderDrafts, markOrderReported, resetCheckoutChoice } from '../stores/checkoutStore.js';
import { getAccountQueryKey } from '../api/accountQueries.js';
import { queryClient } from '../api/queryClient.js';

function omitOrder({ order, unpaidOrders }, orderId) {
  return {
    order: order?.id === orderId ? null : order,
    unpaidOrders: unpaidOrders.filter(({ id }) => id !== orderId),
  };
}

/** Clears what checkout holds for a placed `order`, and caches it for the confirmation screen. */
export function finishPurchase(order) {
  queryClient.setQueryData(getAccountQueryKey(['orders', order.id]), order);
  deleteOrderDrafts(order.id);
  markOrderReported(order.id);
  queryClient.setQueriesData(
    { queryKey: getAccountQueryKey(['checkout']) },
    (orders) => orders && omitOrder(orders, order.id),
  );
  resetCheckoutChoice();
  removePurchasedLines(order);
}
