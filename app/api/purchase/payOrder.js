/** Each export resolves to the API's `{ status, order? }` for the attempt, and rejects on a decline. */
import { addCard } from '../cards.js';
import { api } from '../client.js';
import { postWithStoredKey } from './draftOrder.js';
import { getReturnUrl, openPaymentPage } from './paymentPage.js';

const CANCELLED_RESULT = { status: 'cancelled' };

export function cancelAttempt(order) {
  return api.post(`/orders/${order.id}/pay/cancel`);
}

/** Shows the attempt's page. Closing it unfinished abandons the attempt, unless an application is open. */
export async function completeAttempt(order, actionUrl, onStep) {
  await openPaymentPage(actionUrl, onStep);
  const result = await api.post(`/orders/${order.id}/pay/confirm`);
  return result.status === 'requiresAction' && !result.isApplicationOpen ? cancelAttempt(order) : result;
}

function postAttempt({ sourceId, order }, body) {
  // The previous attempt is part of the fingerprint: a retry keeps its key, and a try after a result gets a new one.
  const instrumentId = body.cardId ?? body.token?.transactionIdentifier ?? body.method;
  return postWithStoredKey(sourceId, 'payRequest', {
    path: `/orders/${order.id}/pay`,
    body: { ...body, returnUrl: getReturnUrl() },
    fingerprint: JSON.stringify([order.id, order.latestPaymentAttempt?.id, instrumentId]),
  });
}

async function startCardAttempt(payment) {
  const { cardId, shouldSaveCard, onStep, onCardSaved } = payment;
  if (cardId) return postAttempt(payment, { cardId });
  const card = await addCard({ shouldSaveCard }, onStep);
  if (!card) return CANCELLED_RESULT;
  if (card.isSaved) onCardSaved(card);
  return postAttempt(payment, { cardId: card.id });
}

async function startApplePayAttempt(payment) {
  const { applePay, merchantIdentifier, order } = payment;
  const sheet = await applePay.requestPayment({
    merchantIdentifier,
    amountPence: order.totals.total,
    orderId: order.id,
  });
  if (!sheet) return CANCELLED_RESULT;
  const attempt = postAttempt(payment, { method: 'applePay', token: sheet.token });
  const [{ status }] = await Promise.allSettled([attempt]);
  await sheet.completePayment(status === 'fulfilled');
  return attempt;
}

function startAttempt(payment) {
  if (payment.method === 'card') return startCardAttempt(payment);
  if (payment.method === 'applePay') return startApplePayAttempt(payment);
  return postAttempt(payment, { method: payment.method });
}

/**
 * `payment` is `{ sourceId, order, method, onStep }` plus, for a saved card, `cardId`; for a new card,
 * `shouldSaveCard` and `onCardSaved`; for Apple Pay, the `applePay` service and `merchantIdentifier`.
 */
export async function payOrder(payment) {
  const result = await startAttempt(payment);
  if (result.status !== 'requiresAction') return result;
  return completeAttempt(payment.order, result.actionUrl, payment.onStep);
}
