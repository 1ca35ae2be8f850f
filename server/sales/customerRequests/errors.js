export const customerRequestErrors = {
  too_many_waiting_requests: {
    status: 409,
    message: ({ limit, pluralName }) =>
      `You can have up to ${limit} ${pluralName} waiting for us. Send this one when we have replied, or contact us.`,
  },
  request_account_deleted: {
    status: 409,
    message: 'This customer has deleted their account, so nothing was saved or sent.',
  },
};
