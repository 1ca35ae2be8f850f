/** The wording of a cancellation's refund. An order that release 1.0.0 cached has no `reversedPence`. */
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';

const describeReversal = (reversedPence) =>
  `Your payment provider has already returned ${formatPence(reversedPence)} to you`;

export function describeCancellationEffect({ status, totals, refunds, reversedPence }) {
  if (status !== 'paid') return "This can't be undone, but you can reorder the items.";
  if (!reversedPence)
    return `We'll refund ${refunds.length > 0 ? 'the rest' : 'you in full'}, the way you paid.`;
  const returnedPence = refunds.reduce((pence, refund) => pence + refund.amountPence, reversedPence);
  return returnedPence < totals.total
    ? `${describeReversal(reversedPence)}. We'll refund the rest, the way you paid.`
    : `${describeReversal(reversedPence)}, so there's nothing more to refund.`;
}

function describeSettlement({ paymentMethod, events, refunds, invoices, reversedPence, paidOn }) {
  const { isFinanced, cancellationText } = PAYMENT_METHODS[paymentMethod];
  if (isFinanced && events.some(({ status }) => status === 'processing')) return cancellationText;
  if (reversedPence) {
    return `${describeReversal(reversedPence)}.${refunds.length > 0 ? ' The rest goes back the way you paid.' : ''}`;
  }
  if (refunds.length > 0) return 'Your payment goes back the way you paid.';
  if (paidOn) return "Your invoice has been credited in full, and we'll repay what you paid.";
  return invoices.length > 0 ? 'Your invoice has been credited in full.' : "We haven't charged you.";
}

export function describeCancelledOrder(order) {
  return `${order.isLost ? "We're sorry that it didn't reach you. " : ''}${describeSettlement(order)}`;
}
