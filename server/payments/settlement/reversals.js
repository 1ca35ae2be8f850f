/** Reversals and disputes leave the order's status as it is, because the goods may already have left. */
import { calculateReversedPence, isReversalReturned } from '@hobandhatch/domain/payments/reviews.js';
import { lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { findAttempt, setReversedPence } from '../attempts/queries.js';
import { refundOutstandingCredit } from '../refunds/createRefund.js';
import { listAttemptRefunds } from '../refunds/queries.js';
import { closeReview, insertReview, listAttemptReviews, upsertDisputeReview } from '../reviews/queries.js';

/** Returns the outcome of an open review that a won dispute has settled. */
function getAutomaticOutcome(review, reviews) {
  if (review.disputeStatus === 'won') return 'won';
  return review.kind === 'reversal' && isReversalReturned(review, reviews) ? 'returned' : undefined;
}

async function closeSettledReviews({ clock }, transaction, reviews) {
  for (const review of reviews.filter(({ status }) => status === 'open')) {
    const outcome = getAutomaticOutcome(review, reviews);
    if (outcome) await closeReview(transaction, review, { outcome, resolvedAt: clock.now() });
  }
}

/**
 * Runs the optional `changeReviews(transaction)` under the order's lock, recalculates the reversed amount, and
 * refunds any credit that it no longer covers.
 */
export function updateReversedAmount(context, { id: attemptId, orderId }, changeReviews) {
  return runInTransaction(context.pool, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    await changeReviews?.(transaction);
    const attempt = await findAttempt(transaction, attemptId);
    const reviews = await listAttemptReviews(transaction, attemptId);
    const refunds = await listAttemptRefunds(transaction, attemptId);
    await closeSettledReviews(context, transaction, reviews);

    const reversedPence = calculateReversedPence({ amountPence: attempt.amountPence, reviews, refunds });
    if (reversedPence !== attempt.reversedPence)
      await setReversedPence(transaction, attemptId, reversedPence);
    await refundOutstandingCredit(context, transaction, order);
  });
}

/** A reversal without an amount is of the whole payment. */
export function recordReversal(context, attempt, { reversalRef, amountPence, reportedAt } = {}) {
  const createdAt = context.clock.now();
  return updateReversedAmount(context, attempt, (transaction) =>
    insertReview(transaction, {
      kind: 'reversal',
      attemptId: attempt.id,
      providerRef: reversalRef,
      amountPence: amountPence ?? attempt.amountPence,
      description: 'The provider has taken this money back, for example after a chargeback.',
      reportedAt: reportedAt ?? createdAt,
      createdAt,
    }),
  );
}

export function recordDispute(context, attempt, dispute) {
  return updateReversedAmount(context, attempt, (transaction) =>
    upsertDisputeReview(transaction, attempt.id, dispute),
  );
}
