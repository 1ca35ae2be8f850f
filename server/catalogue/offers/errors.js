export const offerErrors = {
  offer_not_live: { status: 409, message: 'An offer can be sent only while it is live.' },
  offer_already_ended: { status: 409, message: 'This offer had already ended.' },
  offer_push_already_requested: {
    status: 409,
    message: 'The push for this offer had already been started, so it was not sent again.',
  },
};
