export const catalogueErrors = {
  item_unavailable: { status: 404, message: 'Item no longer available' },
  invalid_selections: {
    status: 422,
    message: ({ problems }) => problems.map((problem) => problem.message).join(' '),
  },
  wishlist_full: {
    status: 422,
    message: ({ limit }) => `Your wishlist holds up to ${limit} items. Remove one to save this.`,
  },
};
