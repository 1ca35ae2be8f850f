export const orderErrors = {
  invalid_status_change: {
    status: 409,
    message: 'This has moved on since you opened it. Refresh to see where it is now.',
  },
};
