import { MAX_SAVED_CARD_COUNT } from '@hobandhatch/domain/payments/cards.js';
import { getAmountLimitMessage, getDeclineMessage } from '@hobandhatch/domain/payments/payments.js';

const SETUP_DECLINE_MESSAGES = {
  authentication_failed: "Your bank couldn't confirm that it was you, so the card wasn't added.",
  provider_unavailable: "We couldn't add this card. Try again, or use another card.",
};

export const paymentErrors = {
  invalid_webhook_signature: { status: 400, message: 'The webhook signature is not valid.' },
  payment_declined: { status: 402, message: ({ reason, method }) => getDeclineMessage(reason, method) },
  card_setup_declined: {
    status: 402,
    message: ({ reason }) =>
      SETUP_DECLINE_MESSAGES[reason] ?? "Your bank declined this card, so it wasn't added.",
  },
  order_not_payable: {
    status: 409,
    message: ({ hasExpired }) =>
      hasExpired
        ? 'The time to pay for this order has run out.'
        : 'This order is no longer awaiting payment.',
  },
  payment_in_progress: { status: 409, message: 'A payment for this order is already under way.' },
  payment_not_started: { status: 409, message: 'No payment has been started for this order.' },
  card_setup_incomplete: { status: 409, message: "The card details weren't finished, so no card was added." },
  too_many_cards: {
    status: 409,
    message: `You can save up to ${MAX_SAVED_CARD_COUNT} cards. Remove one to add another.`,
  },
  payment_method_unavailable: { status: 422, message: "That way to pay isn't available. Choose another." },
  card_expired: { status: 422, message: 'This card has expired. Choose another card.' },
  card_unusable: {
    status: 422,
    message: 'This card can no longer be used. Replace it, or choose another card.',
  },
  amount_out_of_range: {
    status: 422,
    message: ({ amountPence, ...limits }) => getAmountLimitMessage(limits, amountPence),
  },
  provider_unavailable: {
    status: 503,
    message: "We couldn't reach our payment provider. Please try again in a moment.",
  },
};
