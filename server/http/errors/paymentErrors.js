export const paymentErrors = {
  payment_declined: {
    status: 402,
    message: 'Your card was declined. Try another card or another way to pay.',
  },
  order_not_payable: { status: 409, message: 'This order is no longer awaiting payment.' },
  payment_in_progress: { status: 409, message: 'A payment for this order is already under way.' },
  card_setup_incomplete: { status: 409, message: "The card details weren't finished, so no card was added." },
  payment_method_unavailable: { status: 422, message: "That way to pay isn't available. Choose another." },
};
