import { readSuccessBody } from './apiClient.js';

export const REVIEW_FIELDS = {
  rating: 5,
  authorDisplay: 'Sam, café owner',
  body: 'Heats up fast.\nEasy to clean.',
};

export function postReview(customer, product, fields) {
  return customer.post(`/products/${product.id}/reviews`, { ...REVIEW_FIELDS, ...fields });
}

export function postReviewDecision(staff, review, status, note = '') {
  return staff.post(`/staff/reviews/${review.id}/decision`, { status, note });
}

export async function publishReview({ staff, customer }, product, fields) {
  const review = await readSuccessBody(postReview(customer, product, fields));
  await postReviewDecision(staff, review, 'published').expect(303);
  return review;
}
