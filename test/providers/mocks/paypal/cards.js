import { TEST_CARDS } from '../../../support/factories.js';
import { LIFECYCLE_CARDS } from '../../../support/payments.js';

const DECLINE_CODE_BY_CARD = {
  [TEST_CARDS.declined]: '5100',
  [TEST_CARDS.insufficientFunds]: '5120',
  [LIFECYCLE_CARDS.stolen]: '9520',
};

export function buildCard(cardNumber) {
  return { brand: 'VISA', last_digits: cardNumber.slice(-4), expiry: '2039-12' };
}

/** When PayPal's account updater finds a renewal, the order shows the card that was charged. */
export function buildChargedCard(cardNumber) {
  const renewal = cardNumber === LIFECYCLE_CARDS.renewed && { last_digits: '8210', expiry: '2043-06' };
  return { ...buildCard(cardNumber), ...renewal };
}

/** Returns the processor's `response_code` when the issuer declines `order`. */
export function getDeclineCode(cardNumber, order) {
  const isAuthenticated = Boolean(order.payment_source.card?.authentication_result);
  return cardNumber === LIFECYCLE_CARDS.softDecline && !isAuthenticated
    ? '5650'
    : DECLINE_CODE_BY_CARD[cardNumber];
}
