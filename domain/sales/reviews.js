import { createTextRule } from '../platform/fieldRules.js';

/** The word for each rating, from one star to five. */
export const RATING_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

// Taking a published review down rejects it.
const REVIEW_TRANSITIONS = {
  submitted: ['published', 'rejected'],
  published: ['rejected'],
  rejected: ['published'],
};

export const REVIEW_STATUSES = {
  submitted: { label: 'Waiting', tone: 'info' },
  published: { label: 'Published', tone: 'success' },
  rejected: { label: 'Not published', tone: 'secondary' },
};

const validateNameText = createTextRule({
  requiredMessage: 'Enter a name to show with your review.',
  maxLength: 50,
});

export const reviewRules = {
  rating: (rating) => {
    if (!RATING_LABELS[rating - 1]) return 'Choose from 1 to 5 stars.';
  },
  body: createTextRule({ maxLength: 2000, isMultiline: true }),
  authorDisplay: (text) =>
    validateNameText(text) ??
    (/\S@\S+\.\S/.test(text) ? 'Everyone can see this name, so don’t use an email address.' : undefined),
};

export function canTransitionReview(review, nextStatus) {
  return REVIEW_TRANSITIONS[review.status].includes(nextStatus);
}
