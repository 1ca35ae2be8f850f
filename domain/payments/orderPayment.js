import { PAYMENT_METHODS } from '../orders/paymentMethods.js';
import { formatCardLabel } from './cards.js';

/** Names how an order is paid: its card once one has been used, otherwise its method. */
export function describeOrderPayment({ paymentMethod, latestPaymentAttempt }) {
  const { cardBrand: brand, cardLast4: last4, cardNickname: nickname } = latestPaymentAttempt ?? {};
  return last4 ? formatCardLabel({ brand, last4, nickname }) : PAYMENT_METHODS[paymentMethod].label;
}
