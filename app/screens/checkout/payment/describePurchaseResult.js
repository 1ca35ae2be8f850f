import { getDeclineMessage } from '@hobandhatch/domain/payments/payments.js';
import { deductLines } from '@hobandhatch/domain/sales/basketEdits.js';
import { INTERRUPTED_PAYMENT_MESSAGE } from '../../../purchase/recoverDrafts.js';

/** Declines whose cause is not the card or account, so that paying the same way again is the next step. */
const REPEATABLE_REASONS = ['authentication_failed', 'authentication_required', 'provider_unavailable'];

function hasSameGoods(lines, otherLines) {
  return deductLines(lines, otherLines).length === 0 && deductLines(otherLines, lines).length === 0;
}

/** A decline is shown only while the checkout is still for the same goods, and has no other way to pay selected. */
function describeDecline({ lines, latestPaymentAttempt: attempt }, source, { selectedOption }) {
  const { method, cardId, declineReason } = attempt;
  const isSameOption = selectedOption?.id === (method === 'card' ? cardId : method);
  const isOtherOption = selectedOption && !isSameOption && selectedOption.id !== method;
  if (isOtherOption || !hasSameGoods(lines, source.lines)) return undefined;
  return {
    tone: 'danger',
    message: getDeclineMessage(declineReason, method),
    isSelectionDeclined: isSameOption && !REPEATABLE_REASONS.includes(declineReason),
  };
}

/**
 * Returns why the last payment of `purchase`, from `usePurchase`, did not succeed: `{ error }`, or
 * `{ tone?, message, isSelectionDeclined? }`. Returns undefined when there is no result for `choice`.
 */
export function describePurchaseResult({ mutation, order, wasInterrupted }, source, choice) {
  if (choice.isResultDismissed) return undefined;
  const attempt = order?.status === 'pending' ? order.latestPaymentAttempt : null;
  const newAttempt = attempt?.id === mutation.variables?.previousAttemptId ? null : attempt;
  const decline = newAttempt?.status === 'declined' && describeDecline(order, source, choice);
  if (decline) return decline;
  if (
    (newAttempt ?? mutation.data)?.status === 'cancelled' &&
    (mutation.data || hasSameGoods(order.lines, source.lines))
  ) {
    return { message: "Payment cancelled. You haven't been charged." };
  }
  if (mutation.error) return { error: mutation.error };
  if (wasInterrupted) return { tone: 'warning', message: INTERRUPTED_PAYMENT_MESSAGE };
}
