import { formatPence } from '../platform/money.js';
import { PAYMENT_METHODS } from './paymentMethods.js';

/** True when a reversal of the payment has already returned some of `credit`, a `{ totalPence, refundPence }`. */
export function isCreditOffset({ paymentMethod }, { totalPence, refundPence }) {
  return PAYMENT_METHODS[paymentMethod].creditAction === 'refund' && refundPence < totalPence;
}

/** Tells the customer what happens to the money of `credit`. */
export function describeCredit(order, credit) {
  if (credit.totalPence === 0) return 'Our earlier credit note already covers this.';
  if (PAYMENT_METHODS[order.paymentMethod].creditAction === 'credit') {
    return `We have credited ${formatPence(credit.totalPence)} against your invoice.`;
  }
  const refundText = `We are refunding ${formatPence(credit.refundPence)} to the way you paid.`;
  if (!isCreditOffset(order, credit)) return refundText;
  return credit.refundPence > 0
    ? `${refundText} Your payment provider has already taken the rest back from us.`
    : 'Your payment provider has already taken this money back from us, so we are not refunding it again.';
}
