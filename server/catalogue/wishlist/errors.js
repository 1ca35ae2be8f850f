export const wishlistErrors = {
  wishlist_full: {
    status: 422,
    message: ({ limit }) => `Your wishlist holds up to ${limit} items. Remove one to save this.`,
  },
};
