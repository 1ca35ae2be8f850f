import { changePublishedReviews } from '../../catalogue/reviews/changePublishedReviews.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { assertVersion } from '../../platform/http/versions.js';
import { claimIdempotencyKey } from '../../platform/idempotency/idempotencyKeys.js';
import { changeRequestStatus, getLockedRequest, getRequest } from '../customerRequests/requestLifecycle.js';
import { reviewType } from './reviewType.js';

export function getReviewState({ status, events }) {
  return { status, events };
}

/** Publishes or rejects the review `id`, and updates its product's rating in the same transaction. */
export async function decideReview(context, { id, staffId, status, note, idempotencyKey, expectedVersion }) {
  await runInTransaction(context.pool, async (transaction) => {
    const { isRepeat } = await claimIdempotencyKey(transaction, idempotencyKey);
    if (isRepeat) return;
    const { sku } = await getRequest(transaction, reviewType, { id, staffId });
    await changePublishedReviews(transaction, sku, async () => {
      const review = await getLockedRequest(transaction, reviewType, { id, staffId });
      assertVersion(expectedVersion, getReviewState(review));
      await changeRequestStatus(context, transaction, reviewType, review, { status, note, staffId });
    });
  });
}
