import { listReviewOutcomes } from '@hobandhatch/domain/payments/reviews.js';
import { CURRENCY } from '@hobandhatch/domain/platform/money.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { assertVersion } from '../../platform/http/versions.js';
import { findAttempt } from '../attempts/queries.js';
import { deleteRefund, findRefund } from '../refunds/queries.js';
import { completeRefund } from '../refunds/sendRefund.js';
import { closeReview, detachReviewRefund, findReview } from '../reviews/queries.js';
import { updateReversedAmount } from './reversals.js';
import { settleAttempt } from './settleAttempt.js';

const ATTEMPT_STATUS_BY_OUTCOME = { paid: 'succeeded', notPaid: 'cancelled' };

/** Returns what a decision on the review depends on, for its form's version. */
export function getReviewState({ outcome, disputeStatus, amountPence }) {
  return { outcome, disputeStatus, amountPence };
}

async function settleManualRefund(context, transaction, { review, attempt, outcome }) {
  if (outcome === 'refunded') {
    return completeRefund(context, transaction, {
      refund: await findRefund(transaction, review.refundId),
      attempt,
    });
  }
  await detachReviewRefund(transaction, review);
  return deleteRefund(transaction, review.refundId);
}

/** Records what staff found in the provider's own records, and settles the attempt or refund accordingly. */
export async function resolveReview(context, { reviewId, outcome, note, staffId, expectedVersion }) {
  const { pool, clock } = context;
  const { attemptId } = requireFound(await findReview(pool, reviewId), { reviewId });
  const attempt = await findAttempt(pool, attemptId);
  await updateReversedAmount(context, attempt, async (transaction) => {
    const review = await findReview(transaction, reviewId);
    assertVersion(expectedVersion, getReviewState(review));
    const isClosed =
      listReviewOutcomes(review).includes(outcome) &&
      (await closeReview(transaction, review, { outcome, note, staffId, resolvedAt: clock.now() }));
    if (!isClosed) throw new ApiError('invalid_status_change', { reviewId, outcome });
    if (review.kind === 'manualRefund')
      await settleManualRefund(context, transaction, { review, attempt, outcome });
  });

  // If the server stops here, the attempt is still unresolved and reconciliation opens a new review.
  const status = ATTEMPT_STATUS_BY_OUTCOME[outcome];
  if (status)
    await settleAttempt(context, attempt, { status, amountPence: attempt.amountPence, currency: CURRENCY });
}
