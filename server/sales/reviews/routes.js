import { getLineItemId } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { reviewRules } from '@hobandhatch/domain/sales/reviews.js';
import { z } from 'zod';
import { findOrder } from '../../orders/queries.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { createReview } from './createReview.js';
import { listReviewStates } from './queries.js';

const reviewSchema = z.object({
  rating: createRuleSchema(reviewRules.rating, z.number()),
  authorDisplay: createRuleSchema(reviewRules.authorDisplay).trim(),
  body: createRuleSchema(reviewRules.body).trim().default(''),
});

function presentState({ receipt, ...state }) {
  return { ...state, isReceived: Boolean(receipt) };
}

export const reviewRoutes = [
  {
    method: 'post',
    path: '/products/:productId/reviews',
    access: 'customer',
    status: 201,
    acceptsIdempotencyKey: true,
    body: reviewSchema,
    rateLimits: [{ action: 'review', limit: 60, windowSeconds: 3600 }],
    handle: createReview,
  },
  {
    method: 'get',
    path: '/products/:productId/review-state',
    access: 'customer',
    async handle({ pool }, { user, params }) {
      const [state] = await listReviewStates(pool, user.id, [params.productId]);
      return presentState(requireFound(state, params));
    },
  },
  {
    method: 'get',
    path: '/orders/:id/review-states',
    access: 'customer',
    async handle({ pool }, { user, params }) {
      const { lines } = requireFound(await findOrder(pool, user.id, params.id), params);
      const states = await listReviewStates(pool, user.id, lines.map(getLineItemId));
      return { items: states.map(presentState) };
    },
  },
];
