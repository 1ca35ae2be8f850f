/** A draft order is the one that an unfinished checkout has created. app/stores/checkoutStore.js records it. */
import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { flushBasketEdits } from '../api/basketSync.js';
import { api } from '../api/client.js';
import { getCheckoutDraft, getOrderScope, updateCheckoutDraft } from '../stores/checkoutStore.js';
import {
  findIdempotencyRecord,
  obtainIdempotencyKey,
  releaseIdempotencyKey,
} from '../stores/idempotencyKeyStore.js';
import { getOrderFingerprint, isOrderForCheckout } from './checkoutRequest.js';

export function hasUnresolvedPayment(order) {
  return Boolean(order) && isAwaitingOnlinePayment(order) && isAttemptUnresolved(order.latestPaymentAttempt);
}

/** True while the result of the order's payment depends on its provider, and not on the customer. */
export function isAwaitingProvider(order) {
  if (!hasUnresolvedPayment(order)) return false;
  const { status, isApplicationOpen } = order.latestPaymentAttempt;
  return status === 'processing' || isApplicationOpen;
}

/** True once the order needs nothing more from checkout: it is paid, or on purchase order or lease. */
export function isOrderPlaced(order) {
  return Boolean(order) && order.status !== 'cancelled' && !isAwaitingOnlinePayment(order);
}

async function recordCreatedOrder(sourceId, order) {
  await updateCheckoutDraft(sourceId, { orderId: order.id });
  releaseIdempotencyKey(getOrderScope(sourceId));
}

async function fetchCheckoutOrders(source) {
  const { sourceId } = source;
  const { orderId = source.orderId } = getCheckoutDraft(sourceId);
  const findOrderRequest = () => findIdempotencyRecord(getOrderScope(sourceId));
  const orderRequest = findOrderRequest();
  const orders = await api.get('/checkout', { params: { orderId, idempotencyKey: orderRequest?.key } });
  const isResponseLost = orders.order && orders.order.id !== orderId;
  if (isResponseLost && orderRequest && findOrderRequest() === orderRequest) {
    await recordCreatedOrder(sourceId, orders.order);
  }
  return orders;
}

/** Returns `{ order, unpaidOrders }` for `source`, after asking the provider about an unresolved attempt. */
export async function readCheckoutOrders(source) {
  const orders = await fetchCheckoutOrders(source);
  if (!hasUnresolvedPayment(orders.order)) return orders;
  // The order reports every outcome, a decline included.
  await api.post(`/orders/${orders.order.id}/pay/confirm`).catch(() => {});
  return fetchCheckoutOrders(source);
}

export async function createOrder(sourceId, checkout) {
  // An edit that reached the server after the purchase would put the purchased goods back in the basket.
  await flushBasketEdits().catch((error) => {
    if (!error.isRefusal) throw error;
  });
  const idempotencyKey = await obtainIdempotencyKey(getOrderScope(sourceId), getOrderFingerprint(checkout));
  // After a restart, `recoverDrafts` looks for the order of each stored draft.
  await updateCheckoutDraft(sourceId, {});
  const order = await api.post('/orders', checkout.body, { idempotencyKey });
  await recordCreatedOrder(sourceId, order);
  return order;
}

/** Returns `draftOrder` when it is still the order for `checkout`, and otherwise creates an order. */
export async function obtainOrder(sourceId, checkout, draftOrder) {
  if (!draftOrder || !isAwaitingOnlinePayment(draftOrder) || !isOrderForCheckout(draftOrder, checkout)) {
    return createOrder(sourceId, checkout);
  }
  await updateCheckoutDraft(sourceId, { orderId: draftOrder.id });
  return draftOrder;
}
