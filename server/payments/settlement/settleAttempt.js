import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { CURRENCY, formatDecimalPounds, formatPence } from '@hobandhatch/domain/platform/money.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { findAttempt, insertLateCapture, setMissingProviderRef, updateAttempt } from '../attempts/queries.js';
import { recordCardUse } from '../cards/recordCardUse.js';
import { discardCard } from '../cards/removeCard.js';
import { refundLateCapture } from '../refunds/createRefund.js';
import { insertReview } from '../reviews/queries.js';
import { recordUnpaidState } from './recordUnpaidState.js';
import { recordReversal } from './reversals.js';

export function hasExpectedAmount(attempt, payment) {
  return payment.amountPence === attempt.amountPence && payment.currency === CURRENCY;
}

/** Stores `payment` on the attempt unless it has been resolved. Returns the updated attempt, or undefined. */
export function updateUnresolvedAttempt({ clock }, database, attempt, payment) {
  const expectedStatuses = ['processing', 'requiresAction'];
  return updateAttempt(database, attempt.id, { payment, expectedStatuses, now: clock.now() });
}

async function recordLateCapture(context, transaction, { order, attempt, payment }) {
  const endedAttempt =
    (await updateUnresolvedAttempt(context, transaction, attempt, { ...payment, status: 'cancelled' })) ??
    (await findAttempt(transaction, attempt.id));
  await setMissingProviderRef(transaction, attempt.id, payment.providerRef);
  if (endedAttempt.status === 'succeeded') return endedAttempt;

  if (await insertLateCapture(transaction, attempt.id, context.clock.now())) {
    await refundLateCapture(context, transaction, { order, attempt });
  }
  return endedAttempt;
}

async function recordCapture(context, transaction, attempt, payment) {
  const order = await lockOrder(transaction, attempt.orderId);
  const succeededAttempt =
    isAwaitingOnlinePayment(order) && (await updateUnresolvedAttempt(context, transaction, attempt, payment));
  if (!succeededAttempt) return recordLateCapture(context, transaction, { order, attempt, payment });

  const { card } = succeededAttempt;
  if (card && !card.isSaved) await discardCard(context, transaction, order.userId, card.id);
  await changeOrderStatus(context, transaction, order, { status: 'paid' });
  return succeededAttempt;
}

/** Keeps the attempt `processing`, so that the order is neither fulfilled nor paid again until staff decide. */
async function recordAmountMismatch(context, transaction, attempt, payment) {
  const heldPayment = { ...payment, status: 'processing' };
  const heldAttempt = await updateUnresolvedAttempt(context, transaction, attempt, heldPayment);
  await insertReview(transaction, {
    kind: 'amountMismatch',
    attemptId: attempt.id,
    description: `The provider took ${formatDecimalPounds(payment.amountPence)} ${payment.currency}, but the order total is ${formatPence(attempt.amountPence)}.`,
    createdAt: context.clock.now(),
  });
  return heldAttempt;
}

function recordPayment(context, attempt, payment) {
  if (payment.status === 'succeeded') {
    const record = hasExpectedAmount(attempt, payment) ? recordCapture : recordAmountMismatch;
    return runInTransaction(context.pool, (transaction) => record(context, transaction, attempt, payment));
  }
  if (attempt.status === 'succeeded' && ['declined', 'cancelled'].includes(payment.status)) {
    return recordReversal(context, attempt);
  }
  if (payment.status === 'approved' || !isAttemptUnresolved(attempt)) return undefined;
  return recordUnpaidState(context, attempt, payment);
}

/**
 * The only function that resolves an attempt. `attempt` is the row as it was read before the provider was asked,
 * and `payment` is the provider's response. Repeated, concurrent and reordered calls are safe.
 * Returns the attempt in its current state.
 */
export async function settleAttempt(context, attempt, payment) {
  const settledAttempt = await recordPayment(context, attempt, payment);
  if (settledAttempt?.card?.isSaved) await recordCardUse(context, settledAttempt, payment.card);
  return settledAttempt ?? findAttempt(context.pool, attempt.id);
}
