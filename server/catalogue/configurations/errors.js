export const configurationErrors = {
  item_unavailable: { status: 404, message: 'Item no longer available' },
  invalid_selections: {
    status: 422,
    message: ({ problems }) => problems.map((problem) => problem.message).join(' '),
  },
};
