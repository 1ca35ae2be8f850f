import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { createRequest } from '../customerRequests/requestLifecycle.js';
import { insertCustomerReview, listReviewStates } from './queries.js';
import { reviewType } from './reviewType.js';

/** Stores a review for staff to approve. `createRequest` locks the account, which keeps it to one for the family. */
export function createReview(context, { user, idempotencyKey, params: { productId }, body: fields }) {
  return createRequest(context, reviewType, { user, idempotencyKey }, async (transaction, request) => {
    const [state] = await listReviewStates(transaction, user.id, [productId]);
    const { receipt, review } = requireFound(state, { productId });
    if (review) throw new ApiError('already_reviewed', { productId, reviewId: review.id });
    if (!receipt) throw new ApiError('product_not_received', { productId });
    await insertCustomerReview(transaction, { ...fields, ...receipt, ...request });
  });
}
