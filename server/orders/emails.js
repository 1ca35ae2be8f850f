import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { groupSelectionLabels } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import {
  isAwaitingLeaseDecision,
  isAwaitingOnlinePayment,
  isInvoicingTransition,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';
import { buildEmail } from '../platform/mail/buildEmail.js';

const CLOSING = 'The order and its documents are in the Hob & Hatch app, under Account, then Orders.';

function describeLine({ qty, title, sku, selections, unitExVatPence }) {
  return [
    `${qty} × ${title} (${sku}): ${formatPence(calculateLineNet({ unitExVatPence, qty }))} ex VAT`,
    ...groupSelectionLabels(selections).map(({ optionName, labels }) => `    ${optionName}: ${labels}`),
  ].join('\n');
}

function describeTotals({ subtotal, delivery, vat, total }) {
  return Object.entries({ 'Subtotal ex VAT': subtotal, Delivery: delivery, VAT: vat, Total: total })
    .map(([label, pence]) => `${label}: ${formatPence(pence)}`)
    .join('\n');
}

function describeArrival({ estimatedArrivalDate }) {
  return estimatedArrivalDate && `We expect it to arrive on ${formatWeekdayDate(estimatedArrivalDate)}.`;
}

function describeCancellationRefund({ status, paymentMethod }) {
  return status === 'pending' ? "We haven't charged you." : PAYMENT_METHODS[paymentMethod].cancellationText;
}

function describePurchase(order) {
  const { lines, totals, depot, deliveryAddress } = order;
  return [
    lines.map(describeLine).join('\n'),
    describeTotals(totals),
    depot
      ? `We'll email you when it is ready to collect from our ${depot.name} depot.`
      : `We'll deliver it to ${formatAddress(deliveryAddress)}.`,
    describeArrival(order),
  ];
}

/** Each builder returns the end of the subject line, followed by the paragraphs. */
const STATUS_MESSAGE_BUILDERS = {
  paid: (order) => [
    'is confirmed',
    `Thank you. We have received your payment of ${formatPence(order.totals.total)}.`,
    ...describePurchase(order),
  ],
  processing: (order) => [
    'has been invoiced',
    `We have accepted purchase order ${order.poNumber} and issued your VAT invoice.`,
    ...describePurchase(order),
  ],
  dispatched: (order) => [
    'is on its way',
    `We have dispatched your order to ${formatAddress(order.deliveryAddress)}.`,
    describeArrival(order),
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
  cancelled: (order) => [
    'has been cancelled',
    `Your order has been cancelled. ${describeCancellationRefund(order)}`,
  ],
};

function buildOrderEmail(order, customer, [subjectEnding, ...paragraphs]) {
  return buildEmail(customer, `Order ${order.number} ${subjectEnding}`, [...paragraphs, CLOSING]);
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
  return buildOrderEmail(order, customer, [...STATUS_MESSAGE_BUILDERS[change.status](order), change.note]);
}

export function buildCreditEmail(order, customer, { amountPence, reason }) {
  return buildOrderEmail(order, customer, [
    'has a credit note',
    `We have credited ${formatPence(amountPence)} against your invoice.`,
    reason,
  ]);
}

export function buildPurchaseOrderEmail(order, customer) {
  return buildOrderEmail(order, customer, [
    'has been received',
    `Thank you. We have your purchase order ${order.poNumber}, and will issue your VAT invoice once we have checked it.`,
    ...describePurchase(order),
  ]);
}
