import { PAYMENT_METHODS } from '../orders/paymentMethods.js';
import { formatCardLabel } from './cards.js';

/** Returns the `{ id, brand, last4, nickname }` that the optional payment `attempt` recorded, or null. */
export function getAttemptCard(attempt) {
  if (!attempt?.cardLast4) return null;
  const { cardId: id, cardBrand: brand, cardLast4: last4, cardNickname: nickname } = attempt;
  return { id, brand, last4, nickname };
}

/** Names how an order is paid: its card once one has been used, otherwise its method. */
export function describeOrderPayment({ paymentMethod, latestPaymentAttempt }) {
  const card = getAttemptCard(latestPaymentAttempt);
  return card ? formatCardLabel(card) : PAYMENT_METHODS[paymentMethod].label;
}
