import { formatPence } from '@hobandhatch/domain/money.js';
import { navigationRef } from '../../navigation/rootNavigation.js';
import { removePurchasedLines } from '../../stores/basketStore.js';
import {
  deleteDraft,
  deleteOrderDrafts,
  getDraft,
  resetCheckoutChoice,
  useCheckoutStore,
} from '../../stores/checkoutStore.js';
import { showPrompt } from '../../stores/feedbackStore.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { getAccountQueryKey } from '../accountQueries.js';
import { queryClient } from '../queryClient.js';
import { isOrderPlaced, readCheckoutOrders } from './draftOrder.js';

export const PURCHASE_MUTATION_KEY = ['purchase'];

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
  queryClient.setQueriesData(
    { queryKey: getAccountQueryKey(['checkout']) },
    (orders) => orders && omitOrder(orders, order.id),
  );
  resetCheckoutChoice();
  removePurchasedLines(order);
}

async function announcePurchase(order) {
  const shouldShowReceipt = await showPrompt({
    icon: 'checkmark',
    tone: 'success',
    title: 'Your order went through',
    message: `We have your order ${order.number} for ${formatPence(order.totals.total)}.`,
    confirmLabel: 'View receipt',
    cancelLabel: 'Close',
  });
  if (shouldShowReceipt) navigationRef.navigate('Confirmation', { orderId: order.id });
}

/** The checkout screen and a payment under way look after their own draft. */
function canRecoverDrafts() {
  return (
    Boolean(useSessionStore.getState().user) &&
    navigationRef.isReady() &&
    navigationRef.getCurrentRoute().name !== 'Checkout' &&
    queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) === 0
  );
}

async function recoverDraft(sourceId) {
  const { order } = await readCheckoutOrders({ sourceId });
  if (!canRecoverDrafts() || getDraft(sourceId).orderId !== order?.id) return;
  if (isOrderPlaced(order)) {
    finishPurchase(order);
    await announcePurchase(order);
  } else if (order?.status !== 'pending') {
    deleteDraft(sourceId);
  }
}

/** Learns the result of each purchase that the customer left, or was cut off from. A failure waits for the next call. */
export function recoverDrafts() {
  if (canRecoverDrafts())
    Promise.allSettled(Object.keys(useCheckoutStore.getState().drafts).map(recoverDraft));
}
