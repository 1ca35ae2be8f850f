import { formatCardName } from './cards.js';
import { PAYMENT_METHOD_LABELS } from '../orders/orderStatus.js';

/** Names how an order is paid: its card once one has been used, otherwise its method. */
export function describeOrderPayment({ paymentMethod, latestPaymentAttempt }) {
  const { cardBrand: brand, cardLast4: last4 } = latestPaymentAttempt ?? {};
  return last4 ? formatCardName({ brand, last4 }) : PAYMENT_METHOD_LABELS[paymentMethod];
}
