import { markOrderUnreported } from '../stores/checkoutStore.js';
import { addCard } from './addCard.js';
import { createOrder, isOrderPlaced, obtainOrder } from './draftOrder.js';
import { unlockSavedCards } from './paymentLock.js';
import { CANCELLED_RESULT, payOrder } from './payOrder.js';

/** Resolves to `payment` with the card that the customer enters, if it needs one, or to null when they give up. */
async function enterNewCard(payment) {
  const { method, cardId, shouldSaveCard, onStep, onCardSaved } = payment;
  if (method !== 'card' || cardId) return payment;
  const card = await addCard({ shouldSaveCard }, onStep);
  if (card?.isSaved) onCardSaved(card);
  return card && { ...payment, cardId: card.id };
}

/** Replaces an order that has lapsed. The server refuses that if the order or its basket has been paid instead. */
async function payOrReplaceOrder(payment, checkout, order) {
  try {
    return await payOrder({ ...payment, order });
  } catch (error) {
    // A checkout opened for one `orderId` has no basket to confirm it, so only expiry allows a replacement.
    const isReplaceable =
      error.code === 'order_not_payable' && (error.details.hasExpired || !payment.orderId);
    if (!isReplaceable) throw error;
    const body = { ...checkout.body, replacesOrderId: order.id };
    return payOrder({ ...payment, order: await createOrder(payment.sourceId, { ...checkout, body }) });
  }
}

/** Orders `checkout`, unless `draftOrder` already is that order, and pays. The other fields are those of `payOrder`. */
export async function submitPurchase({ checkout, draftOrder, deviceAuthentication, ...request }) {
  if (request.cardId && !(await unlockSavedCards(deviceAuthentication))) return CANCELLED_RESULT;
  const order = await request.sendAuthenticated(() => obtainOrder(request.sourceId, checkout, draftOrder));
  if (isOrderPlaced(order)) return { order };
  await markOrderUnreported(order.id);
  const payment = await enterNewCard(request);
  return payment ? payOrReplaceOrder(payment, checkout, order) : CANCELLED_RESULT;
}
