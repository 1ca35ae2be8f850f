export const reviewErrors = {
  product_not_received: {
    status: 403,
    message: 'You can review this product once it has been delivered to you or you have collected it.',
  },
  already_reviewed: { status: 409, message: 'You have already reviewed this product.' },
};
