import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { findActiveAttempt, findAttempt } from '../attempts/queries.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { applyProviderTimeout } from '../gateway/providerTimeout.js';
import { buildPaymentReference } from './sendPaymentRequest.js';
import { settleAttempt } from './settleAttempt.js';

/** Returns undefined when the provider does not respond. */
async function requestCancellation(context, attempt) {
  try {
    const provider = getPaymentProvider(context, attempt.method);
    return await applyProviderTimeout(provider.cancelPayment(buildPaymentReference(context.config, attempt)));
  } catch (error) {
    context.logger.warn({ err: error, attemptId: attempt.id }, 'payment cancellation not confirmed');
    return undefined;
  }
}

/** Abandons a `requiresAction` attempt unless a capture starts first. Returns the attempt in its current state. */
export async function cancelAttempt(context, attempt) {
  if (attempt.status !== 'requiresAction') return attempt;
  const payment = await requestCancellation(context, attempt);
  const isStillOpen = !payment || ['requiresAction', 'approved'].includes(payment.status);
  if (isStillOpen && !PAYMENT_METHODS[attempt.method].isCapturedByProvider) {
    return settleAttempt(context, attempt, { status: 'cancelled' });
  }
  return payment ? settleAttempt(context, attempt, payment) : findAttempt(context.pool, attempt.id);
}

/** Abandons the order's `requiresAction` attempt, if any. It calls the provider, so hold no lock. */
export async function cancelOrderAttempt(context, orderId) {
  const attempt = await findActiveAttempt(context.pool, orderId);
  if (attempt) await cancelAttempt(context, attempt);
}
