import { PAYMENT_METHODS } from '../orders/paymentMethods.js';
import { formatPence } from '../platform/money.js';
import { addDuration } from '../platform/ukTime.js';

const ACTION_TIMEOUT = { minutes: 30 };
const OPEN_APPLICATION_TIMEOUT = { hours: 72 };
const PENDING_REFUND_TIMEOUT = { days: 14 };
const IDEMPOTENCY_KEY_LIFETIME = { hours: 3 };

const DECLINE_CAUSES = {
  insufficient_funds: 'Your card was declined because of insufficient funds.',
  expired_card: 'Your card has expired.',
  incorrect_security_code: "The security code didn't match your card.",
  authentication_failed: "Your bank couldn't confirm that it was you.",
  card_unusable: 'This card can no longer be used.',
  invalid_token: "We couldn't verify that payment.",
  application_declined: 'iwocaPay declined your application.',
};

/** Returns "card payment", "PayPal payment" and so on, for use inside a sentence. */
export function describePayment(method) {
  return `${method === 'card' ? 'card' : PAYMENT_METHODS[method].label} payment`;
}

export function getDeclineMessage(reason, method = 'card') {
  if (reason === 'provider_unavailable') {
    return `We can't take ${describePayment(method)}s right now. You haven't been charged. Try again, or pay another way.`;
  }
  const isCard = method === 'card';
  const subject = isCard ? 'card' : describePayment(method);
  const cause = DECLINE_CAUSES[reason] ?? `Your ${subject} was declined.`;
  return `${cause} ${isCard ? 'Try another card or another way to pay.' : 'Try another way to pay.'}`;
}

/** Returns why `method` cannot pay `amountPence`, or undefined when the amount is within its limits. */
export function getAmountLimitMessage(
  { method, minAmountPence = 0, maxAmountPence = Infinity },
  amountPence,
) {
  const label = PAYMENT_METHODS[method].label;
  if (amountPence < minAmountPence)
    return `${label} is for orders of ${formatPence(minAmountPence)} or more.`;
  if (amountPence > maxAmountPence) return `${label} is for orders of up to ${formatPence(maxAmountPence)}.`;
}

/** `attempt` may be absent. */
export function isAttemptUnresolved(attempt) {
  return attempt?.status === 'processing' || attempt?.status === 'requiresAction';
}

export function hasActionTimedOut({ status, isApplicationOpen, createdAt }, now) {
  const timeout = isApplicationOpen ? OPEN_APPLICATION_TIMEOUT : ACTION_TIMEOUT;
  return status === 'requiresAction' && addDuration(createdAt, timeout) <= now;
}

/** A request first sent at `sentAt` is safe to repeat only while the provider keeps its idempotency key. */
export function canReplayRequest(sentAt, now) {
  return now < addDuration(sentAt, IDEMPOTENCY_KEY_LIFETIME);
}

/** Whether the provider has had all the time that it gets to resolve `attempt`, which staff must now settle. */
export function requiresManualReview({ status, createdAt, statusChangedAt }, now) {
  if (status === 'processing') return !canReplayRequest(statusChangedAt, now);
  return (
    status === 'requiresAction' && !canReplayRequest(addDuration(createdAt, OPEN_APPLICATION_TIMEOUT), now)
  );
}

/** A refund that the provider has not acknowledged times out with its idempotency key, and a pending one later. */
export function hasRefundTimedOut({ providerRefundRef, createdAt }, now) {
  return addDuration(createdAt, providerRefundRef ? PENDING_REFUND_TIMEOUT : IDEMPOTENCY_KEY_LIFETIME) <= now;
}
