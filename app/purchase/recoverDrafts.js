import { getDeclineMessage } from '@hobandhatch/domain/payments/payments.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { queryClient } from '../api/queryClient.js';
import { navigationRef } from '../services/rootNavigation.js';
import {
  deleteCheckoutDraft,
  getCheckoutDraft,
  isOrderUnreported,
  markOrderReported,
  useCheckoutStore,
} from '../stores/checkoutStore.js';
import { showPrompt } from '../stores/feedbackStore.js';
import { useSessionStore } from '../stores/sessionStore.js';
import { isAwaitingProvider, isOrderPlaced, readCheckoutOrders } from './draftOrder.js';
import { finishPurchase } from './finishPurchase.js';

export const PURCHASE_MUTATION_KEY = ['purchase'];
export const INTERRUPTED_PAYMENT_MESSAGE = "The payment didn't finish, and you haven't been charged.";

function describePlacedOrder({ number, totals }) {
  return {
    icon: 'checkmark',
    tone: 'success',
    title: 'Your order went through',
    message: `We have your order ${number} for ${formatPence(totals.total)}.`,
    confirmLabel: 'View receipt',
    screenName: 'Confirmation',
  };
}

function describeUnpaidOrder({ number, latestPaymentAttempt: attempt }) {
  const cause =
    attempt?.status === 'declined'
      ? getDeclineMessage(attempt.declineReason, attempt.method)
      : INTERRUPTED_PAYMENT_MESSAGE;
  return {
    icon: 'card-outline',
    tone: 'warning',
    title: `Order ${number} isn't paid yet`,
    message: cause,
    confirmLabel: 'Go to payment',
    screenName: 'Checkout',
  };
}

function describeCancelledOrder({ number, events }) {
  return {
    icon: 'close',
    tone: 'warning',
    title: `Order ${number} was cancelled`,
    message: events.at(-1).note,
    confirmLabel: 'View order',
    screenName: 'Order',
  };
}

async function announceOrder(order, describeOrder) {
  const { screenName, ...prompt } = describeOrder(order);
  markOrderReported(order.id);
  if (await showPrompt({ ...prompt, cancelLabel: 'Close' })) {
    navigationRef.navigate(screenName, { orderId: order.id });
  }
}

/** The checkout screen and a running purchase report their own result. */
function canRecoverDrafts() {
  return (
    Boolean(useSessionStore.getState().user) &&
    navigationRef.isReady() &&
    !navigationRef.getRootState().routes.some(({ name }) => name === 'Checkout') &&
    queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) === 0
  );
}

async function recoverDraft(sourceId) {
  const { order } = await readCheckoutOrders({ sourceId });
  if (!canRecoverDrafts()) return;
  if (!order) return deleteCheckoutDraft(sourceId);
  // A concurrent call has handled the order, or a newer purchase has replaced it.
  if (getCheckoutDraft(sourceId).orderId !== order.id) return;

  if (isOrderPlaced(order)) {
    finishPurchase(order);
    return announceOrder(order, describePlacedOrder);
  }
  const isCancelled = order.status === 'cancelled';
  if (isCancelled) deleteCheckoutDraft(sourceId);
  if (isOrderUnreported(order.id) && !isAwaitingProvider(order)) {
    return announceOrder(order, isCancelled ? describeCancelledOrder : describeUnpaidOrder);
  }
}

/** Reports the result of each purchase that the customer left, or was cut off from. A failure waits for the next call. */
export function recoverDrafts() {
  if (!canRecoverDrafts()) return;
  Promise.allSettled(Object.keys(useCheckoutStore.getState().drafts).map(recoverDraft));
}
