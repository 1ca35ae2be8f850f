import { CURRENCY } from '@hobandhatch/domain/platform/money.js';
import { addToRequestCount } from '../attempts/queries.js';

const UNAVAILABLE_DECLINE = { status: 'declined', declineReason: 'provider_unavailable' };

/** Returns the fields that identify the attempt in every call to its provider. */
export function buildPaymentReference({ publicUrl }, { id, providerRef }) {
  return { attemptId: id, providerRef, returnUrl: `${publicUrl}/payments/${id}/return` };
}

function buildPaymentRequest(config, attempt) {
  const { method, orderId, orderNumber, amountPence, destination, isFirstCardUse, requiresAuthentication } =
    attempt;
  return {
    method,
    ...buildPaymentReference(config, attempt),
    orderId,
    orderNumber,
    amountPence,
    currency: CURRENCY,
    destination,
    webhookUrl: `${config.publicUrl}/webhooks/${method}`,
    requestedAt: attempt.createdAt,
    cardToken: attempt.cardToken ?? undefined,
    isFirstCardUse,
    requiresAuthentication,
    [method === 'applePay' ? 'applePayToken' : 'approvalToken']: attempt.walletToken ?? undefined,
  };
}

async function isChargePossible({ pool }, attempt, error) {
  // Without a token, money moves only after approval at the `actionUrl`, which the customer has not received.
  if (!attempt.cardToken && !attempt.walletToken) return false;
  // An unprocessed request proves nothing about the earlier and concurrent requests of its attempt.
  return !error.isUnprocessed || (await addToRequestCount(pool, attempt.id, -1)) !== 0;
}

/**
 * Sends or replays the request that creates the attempt's payment, and returns the payment. A failure is
 * returned as a decline when no request can have charged the customer, and is thrown otherwise.
 */
export async function sendPaymentRequest(context, provider, attempt) {
  // The first request is counted by the insert. The decline cannot change an attempt that already has a response.
  if (!attempt.isNew && !(await addToRequestCount(context.pool, attempt.id, 1))) return UNAVAILABLE_DECLINE;
  try {
    return await provider.createPayment(buildPaymentRequest(context.config, attempt));
  } catch (error) {
    if (await isChargePossible(context, attempt, error)) throw error;
    context.logger.error({ err: error, attemptId: attempt.id }, 'payment provider unavailable');
    return UNAVAILABLE_DECLINE;
  }
}
