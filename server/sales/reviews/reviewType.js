import { canTransitionReview, REVIEW_STATUSES } from '@hobandhatch/domain/sales/reviews.js';
import { refreshRating } from '../../catalogue/reviews/refreshRating.js';
import { reviewQueries } from './queries.js';

function describeDecision({ status, title }) {
  if (status === 'published') {
    return {
      subject: 'Your review is published',
      text: `Thank you for reviewing ${title}. Other customers can now read what you think of it.`,
    };
  }
  return {
    subject: 'Your review is not published',
    text: `We’re sorry, we can’t show your review of ${title} in the shop.`,
  };
}

export const reviewType = {
  queries: reviewQueries,
  pluralName: 'reviews',
  statuses: REVIEW_STATUSES,
  initialStatus: 'submitted',
  canTransition: canTransitionReview,
  describeDecision,
  applyStatus: (context, transaction, { sku }) => refreshRating(transaction, sku),
};
