import { CURRENCY } from '@hobandhatch/domain/platform/money.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { findRefund } from '../refunds/queries.js';
import { completeRefund } from '../refunds/sendRefund.js';
import { findAttempt } from '../attempts/queries.js';
import { settleAttempt } from './settleAttempt.js';
import { closeReview, findReview } from '../reviews/queries.js';

const ATTEMPT_STATUS_BY_OUTCOME = { paid: 'succeeded', notPaid: 'cancelled' };

/** Returns the outcomes with which staff can resolve `review`. */
export function listReviewOutcomes({ kind, hasUnresolvedAttempt }) {
  if (kind === 'manualRefund') return ['refunded'];
  const isAttemptInDoubt = hasUnresolvedAttempt && ['unknownOutcome', 'amountMismatch'].includes(kind);
  return isAttemptInDoubt ? ['paid', 'notPaid'] : ['acknowledged'];
}

/** Records what staff found in the provider's own records, and settles the attempt or refund accordingly. */
export async function resolveReview(context, { reviewId, outcome, note, staffId }) {
  const { pool, clock } = context;
  const review = requireFound(await findReview(pool, reviewId), { reviewId });
  const attempt = await findAttempt(pool, review.attemptId);
  await runInTransaction(pool, async (transaction) => {
    const isClosed =
      listReviewOutcomes(review).includes(outcome) &&
      (await closeReview(transaction, reviewId, { outcome, note, staffId, resolvedAt: clock.now() }));
    if (!isClosed) throw new ApiError('invalid_status_change', { reviewId, outcome });
    if (outcome === 'refunded') {
      await completeRefund(context, transaction, {
        refund: await findRefund(transaction, review.refundId),
        attempt,
      });
    }
  });

  // If the server stops here, the attempt is still unresolved and reconciliation opens a new review.
  const status = ATTEMPT_STATUS_BY_OUTCOME[outcome];
  if (status)
    await settleAttempt(context, attempt, { status, amountPence: attempt.amountPence, currency: CURRENCY });
}
