/** Each function resolves to the API's `{ status, order? }` for the attempt, and rejects on a decline. */
import { api } from '../api/client.js';
import { getPaymentScope, markOrderUnreported } from '../stores/checkoutStore.js';
import { obtainIdempotencyKey } from '../stores/idempotencyKeyStore.js';
import { getReturnUrl, runPaymentPage } from './paymentPage.js';

export const CANCELLED_RESULT = { status: 'cancelled' };

export function cancelAttempt(order) {
  return api.post(`/orders/${order.id}/pay/cancel`);
}

async function confirmAttempt(order) {
  const result = await api.post(`/orders/${order.id}/pay/confirm`);
  return result.status === 'requiresAction' && !result.isApplicationOpen ? null : result;
}

/** Shows the page of `attempt`, an `{ actionUrl, method }`. Leaving it unfinished abandons the attempt. */
export async function completeAttempt(order, attempt, onStep) {
  await markOrderUnreported(order.id);
  return (await runPaymentPage(attempt, () => confirmAttempt(order), onStep)) ?? cancelAttempt(order);
}

async function postAttempt({ sourceId, order, isAuthenticationRetry, sendAuthenticated }, body) {
  // The previous attempt is part of the fingerprint: a retry keeps its key, and a try after a result gets a new one.
  const instrumentId = body.cardId ?? body.token?.transactionIdentifier ?? body.method;
  const fingerprint = JSON.stringify([
    order.id,
    order.latestPaymentAttempt?.id,
    instrumentId,
    isAuthenticationRetry,
  ]);
  const idempotencyKey = await obtainIdempotencyKey(getPaymentScope(sourceId), fingerprint);
  return sendAuthenticated(() =>
    api.post(`/orders/${order.id}/pay`, { ...body, returnUrl: getReturnUrl() }, { idempotencyKey }),
  );
}

/** When the bank asks for authentication, the server requests 3-D Secure on the card's next attempt. */
async function startCardAttempt(payment) {
  const body = { cardId: payment.cardId };
  try {
    return await postAttempt(payment, body);
  } catch (error) {
    if (error.details?.reason !== 'authentication_required') throw error;
    return postAttempt({ ...payment, isAuthenticationRetry: true }, body);
  }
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
  // The result must not depend on the sheet, which iOS may have closed already.
  sheet.completePayment(status === 'fulfilled').catch(() => {});
  return attempt;
}

function startAttempt(payment) {
  if (payment.method === 'card') return startCardAttempt(payment);
  if (payment.method === 'applePay') return startApplePayAttempt(payment);
  return postAttempt(payment, { method: payment.method });
}

/**
 * `payment` is `{ sourceId, order, method, onStep, sendAuthenticated }` plus, for a card, `cardId`, and for
 * Apple Pay, the `applePay` service and `merchantIdentifier`.
 */
export async function payOrder(payment) {
  const { order, method, onStep } = payment;
  await markOrderUnreported(order.id);
  const result = await startAttempt(payment);
  if (result.status !== 'requiresAction') return result;
  return completeAttempt(order, { actionUrl: result.actionUrl, method }, onStep);
}
