import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { describeCredit, isCreditOffset } from '@hobandhatch/domain/orders/creditWording.js';
import {
  isAwaitingLeaseDecision,
  isAwaitingOnlinePayment,
  isInvoicingTransition,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { buildEmail } from '../platform/mail/buildEmail.js';
import { describeArrival, describePurchase, describeSite, describeTracking } from './emailParagraphs.js';

const CLOSING = 'The order and its documents are in the Hob & Hatch app, under Account, then Orders.';

function describeCancellationCredit(order, credit) {
  const { cancellationText, creditAction } = PAYMENT_METHODS[order.paymentMethod];
  if (order.status === 'pending') return "We haven't charged you.";
  if (!creditAction) return cancellationText;
  if (!credit) return 'It has already been credited in full.';
  return isCreditOffset(order, credit) ? describeCredit(order, credit) : cancellationText;
}

/** Each builder returns the end of the subject line, followed by the paragraphs. */
const STATUS_MESSAGE_BUILDERS = {
  paid: (order) => [
    'is confirmed',
    `Thank you. We have received your payment of ${formatPence(order.totals.total)}. Your VAT invoice is attached.`,
    `Paid with: ${describeOrderPayment(order)}`,
    ...describePurchase(order),
  ],
  processing: (order) => [
    'has been invoiced',
    `We have accepted purchase order ${order.poNumber}. Your VAT invoice is attached.`,
    ...describePurchase(order),
  ],
  dispatched: (order) => [
    'is on its way',
    `We have dispatched your order to ${describeSite(order.deliveryAddress)}.`,
    describeArrival(order),
    describeTracking(order.tracking),
    'Please check it for damage as soon as it arrives.',
  ],
  readyToCollect: ({ depot, number }) => [
    'is ready to collect',
    `Your order is waiting at our ${depot.name} depot: ${formatAddress(depot)}. Give the number ${number} at the counter.`,
    depot.openingHours.join('\n'),
  ],
  completed: ({ depot }) => [
    depot ? 'has been collected' : 'has been delivered',
    'Thank you for your order. If anything is damaged, please report it from the order in the app straight away.',
  ],
  cancelled: (order, { isLost, credit }) => [
    isLost ? 'was lost in transit' : 'has been cancelled',
    isLost
      ? "We're sorry: your order was lost on its way to you, so we have closed it."
      : 'Your order has been cancelled.',
    describeCancellationCredit(order, credit),
  ],
};

/** Attaches the invoice or credit note `invoiceId`, if given. */
export function buildOrderEmail(order, customer, [subjectEnding, ...paragraphs], invoiceId) {
  const reference = order.customerReference && `Your reference: ${order.customerReference}`;
  return {
    ...buildEmail(customer, `Order ${order.number} ${subjectEnding}`, [...paragraphs, reference, CLOSING]),
    deferredContent: invoiceId && { kind: 'invoice', id: invoiceId },
  };
}

function requiresEmail(order, { status, staffId }) {
  // A lease decision has its own email.
  if (isAwaitingLeaseDecision(order)) return false;
  // An abandoned or replaced checkout was never confirmed to the customer.
  if (status === 'cancelled') return Boolean(staffId) || !isAwaitingOnlinePayment(order);
  return status !== 'processing' || isInvoicingTransition(order, status);
}

/** Returns the email for `change` to `order`, which still has its previous status, or null when none is due. */
export function buildStatusEmail(order, customer, change) {
  if (!requiresEmail(order, change)) return null;
  const message = [...STATUS_MESSAGE_BUILDERS[change.status](order, change), change.note];
  return buildOrderEmail(order, customer, message, change.invoiceId);
}

export function buildPurchaseOrderEmail(order, customer) {
  return buildOrderEmail(order, customer, [
    'has been received',
    `Thank you. We have your purchase order ${order.poNumber}, and will issue your VAT invoice once we have checked it.`,
    ...describePurchase(order),
  ]);
}
