export const offerErrors = {
  offer_not_live: { status: 409, message: 'An offer can be sent only while it is live.' },
};
