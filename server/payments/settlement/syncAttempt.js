import { canReplayRequest, isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { findAttempt } from '../attempts/queries.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { applyProviderTimeout } from '../gateway/providerTimeout.js';
import { buildPaymentReference, sendPaymentRequest } from './sendPaymentRequest.js';
import { hasExpectedAmount, settleAttempt, updateUnresolvedAttempt } from './settleAttempt.js';

/** A `processing` attempt may already have been sent, and without its idempotency key would be charged again. */
function canSendCharge({ clock }, attempt) {
  if (attempt.status === 'processing') return canReplayRequest(attempt.statusChangedAt, clock.now());
  return attempt.status === 'requiresAction';
}

async function captureApprovedPayment(context, provider, attempt, payment) {
  if (!hasExpectedAmount(attempt, payment)) {
    context.logger.warn({ attemptId: attempt.id }, 'approved amount differs from the order total');
    return settleAttempt(context, attempt, { ...payment, status: 'declined' });
  }
  if (!canSendCharge(context, attempt)) return attempt;

  // Cancellation competes for this update. Concurrent captures all pass it, and share one idempotency key.
  const claim = { ...payment, status: 'processing' };
  const claimedAttempt = await updateUnresolvedAttempt(context, context.pool, attempt, claim);
  if (!claimedAttempt) return findAttempt(context.pool, attempt.id);
  const reference = buildPaymentReference(context.config, claimedAttempt);
  return settleAttempt(context, claimedAttempt, await provider.capturePayment(reference));
}

async function requestAndSettlePayment(context, attempt) {
  const provider = getPaymentProvider(context, attempt.method);
  const { providerRef } = attempt;
  if (!providerRef && !canSendCharge(context, attempt)) return attempt;
  const payment = providerRef
    ? await provider.getPayment(buildPaymentReference(context.config, attempt))
    : await sendPaymentRequest(context, provider, attempt);
  return payment.status === 'approved'
    ? captureApprovedPayment(context, provider, attempt, payment)
    : settleAttempt(context, attempt, payment);
}

/**
 * Brings the attempt up to date with its provider: creates or reads the payment, captures it if approved, and
 * settles the result. Returns the current attempt, or undefined when the outcome is unknown.
 */
export async function syncAttempt(context, attempt) {
  try {
    return await applyProviderTimeout(requestAndSettlePayment(context, attempt));
  } catch (error) {
    context.logger.warn({ err: error, attemptId: attempt.id }, 'payment outcome unknown');
    return undefined;
  }
}

/** Returns the attempt in its current state, after asking the provider if it is unresolved. */
export async function refreshAttempt(context, attempt) {
  if (!isAttemptUnresolved(attempt)) return attempt;
  return (await syncAttempt(context, attempt)) ?? findAttempt(context.pool, attempt.id);
}
