import { z } from 'zod';
import { findAttempt } from '../../payments/attempts/queries.js';
import { countOpenReviews, findReview, listReviews } from '../../payments/reviews/queries.js';
import { resolveReview } from '../../payments/settlement/resolveReview.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { createRequiredNoteSchema } from '../http/schemas.js';
import { OUTCOME_LABELS, renderReview, renderReviewList, STATUS_LABELS } from './views.js';

const resolutionSchema = z.object({
  outcome: z.string().refine((outcome) => Object.hasOwn(OUTCOME_LABELS, outcome), 'Choose an outcome.'),
  note: createRequiredNoteSchema('Say what you found or did.'),
});

const listPage = {
  method: 'get',
  path: '/payment-reviews',
  query: pageQuerySchema.extend({ status: z.enum(Object.keys(STATUS_LABELS)).default('open') }),
  handle: async ({ pool }, { query }) =>
    renderReviewList(buildPage(await listReviews(pool, query), query.limit), query.status),
};

const reviewPage = {
  method: 'get',
  path: '/payment-reviews/:id',
  async handle({ pool }, { params }) {
    const review = requireFound(await findReview(pool, params.id), params);
    return renderReview(review, await findAttempt(pool, review.attemptId));
  },
};

const resolveRoute = {
  method: 'post',
  path: '/payment-reviews/:id/resolve',
  page: reviewPage,
  body: resolutionSchema,
  async handle(context, { staff, params, body, expectedVersion }) {
    await resolveReview(context, { ...body, reviewId: params.id, staffId: staff.id, expectedVersion });
    return { redirectTo: `/staff/payment-reviews/${params.id}`, notice: 'Review resolved.' };
  },
};

export const paymentReviewSection = {
  label: 'Payment reviews',
  path: '/payment-reviews',
  routes: [listPage, reviewPage, resolveRoute],
  countWaitingItems: ({ pool }) => countOpenReviews(pool),
};
