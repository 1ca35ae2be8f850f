export const paymentReviewSection = { label: 'Payment reviews', path: '/payment-reviews', routes: [] };
