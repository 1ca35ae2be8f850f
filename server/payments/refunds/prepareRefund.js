import { lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { findAttempt } from '../attempts/queries.js';
import { deleteRefund, findRefund, listAttemptRefunds, markRefundRequested } from './queries.js';

/** Other refunds that are still queued do not count, because each is checked in its turn. */
function calculateExcessPence(refund, attempt, refunds) {
  const returnedPence = refunds
    .filter(({ id, status, isRequested }) => id === refund.id || isRequested || status === 'succeeded')
    .reduce((pence, { amountPence }) => pence + amountPence, attempt.reversedPence);
  return Math.max(returnedPence - attempt.amountPence, 0);
}

/**
 * Checks a queued refund against what the shop holds now, since a reversal may have arrived meanwhile.
 * One that was never requested shrinks to that, or is deleted. Any other has a fixed amount, and may be `isExcessive`.
 * Returns `{ refund, attempt, isExcessive }`, or undefined when there is nothing to send.
 */
export async function prepareRefund(pool, refundId) {
  const { orderId } = (await findRefund(pool, refundId)) ?? {};
  if (!orderId) return undefined;
  return runInTransaction(pool, async (transaction) => {
    await lockOrder(transaction, orderId);
    const refund = await findRefund(transaction, refundId);
    if (refund?.status !== 'processing') return undefined;
    const attempt = await findAttempt(transaction, refund.attemptId);
    const excessPence = calculateExcessPence(
      refund,
      attempt,
      await listAttemptRefunds(transaction, attempt.id),
    );
    if (refund.isRequested) return { refund, attempt, isExcessive: excessPence > 0 };

    const amountPence = refund.amountPence - excessPence;
    if (amountPence <= 0) return deleteRefund(transaction, refundId);
    await markRefundRequested(transaction, refundId, amountPence);
    return { refund: { ...refund, amountPence }, attempt, isExcessive: false };
  });
}
