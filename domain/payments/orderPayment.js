import { PAYMENT_METHODS } from '../orders/paymentMethods.js';
import { formatCardName } from './cards.js';

/** Names how an order is paid: its card once one has been used, otherwise its method. */
export function describeOrderPayment({ paymentMethod, latestPaymentAttempt }) {
  const { cardBrand: brand, cardLast4: last4 } = latestPaymentAttempt ?? {};
  return last4 ? formatCardName({ brand, last4 }) : PAYMENT_METHODS[paymentMethod].label;
}
