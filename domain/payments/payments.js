import { PAYMENT_METHODS } from '../orders/paymentMethods.js';
import { formatPence } from '../platform/money.js';
import { addDuration } from '../platform/ukTime.js';

const ACTION_TIMEOUT = { minutes: 30 };
const OPEN_APPLICATION_TIMEOUT = { hours: 72 };
const ATTENDED_WAIT = { minutes: 1 };
const PENDING_REFUND_TIMEOUT = { days: 14 };
const IDEMPOTENCY_KEY_LIFETIME = { hours: 3 };

const DECLINE_CAUSES = {
  insufficient_funds: 'Your card was declined because of insufficient funds.',
  expired_card: 'Your card has expired.',
  incorrect_security_code: "The security code didn't match your card.",
  authentication_failed: "Your bank couldn't confirm that it was you.",
  authentication_required: "Your bank asked to confirm that it's you.",
  card_unusable: 'This card can no longer be used.',
  invalid_token: "We couldn't verify that payment.",
  // iwocaPay reports a refusal and an error alike.
  application_declined: "iwocaPay couldn't complete this payment.",
};

/** An open application waits for the customer, both before and after iwocaPay's decision. */
export const OPEN_APPLICATION_WORDING = {
  title: 'Finish your payment',
  message: "Your iwocaPay payment isn't finished yet. We're holding your items while you complete it.",
  actionLabel: 'Finish payment',
};

/** Returns "card payment", "PayPal payment" and so on, for use inside a sentence. */
export function describePayment(method) {
  return `${method === 'card' ? 'card' : PAYMENT_METHODS[method].label} payment`;
}

/** Returns the cause of a failed payment as one sentence. */
export function getDeclineCause(reason, method = 'card') {
  if (reason === 'provider_unavailable') return `We couldn't take your ${describePayment(method)}.`;
  return (
    DECLINE_CAUSES[reason] ?? `Your ${method === 'card' ? 'card' : describePayment(method)} was declined.`
  );
}

/** Returns the cause of a failed payment, and what to do next. */
export function getDeclineMessage(reason, method = 'card') {
  if (reason === 'provider_unavailable') {
    return `We can't take ${describePayment(method)}s right now. You haven't been charged. Try again, or pay another way.`;
  }
  const isCard = method === 'card';
  const cause = getDeclineCause(reason, method);
  if (isCard && reason === 'authentication_required') return `${cause} Pay again to complete its check.`;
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

/** Returns when an attempt that waits for the customer is abandoned. */
export function getActionDeadline({ isApplicationOpen, createdAt }) {
  return addDuration(createdAt, isApplicationOpen ? OPEN_APPLICATION_TIMEOUT : ACTION_TIMEOUT);
}

export function hasActionTimedOut(attempt, now) {
  return attempt.status === 'requiresAction' && getActionDeadline(attempt) <= now;
}

/** Whether the customer may have left the app before the unresolved `attempt` gets its result. */
export function isResultUnattended({ method, status, statusChangedAt }, now) {
  return (
    PAYMENT_METHODS[method].isCapturedByProvider ||
    (status === 'processing' && addDuration(statusChangedAt, ATTENDED_WAIT) <= now)
  );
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
