import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { getOrderStatusLabel, ORDER_STATUS_TONES } from '@hobandhatch/domain/orders/orderStatus.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { isAttemptUnresolved, OPEN_APPLICATION_WORDING } from '@hobandhatch/domain/payments/payments.js';
import { formatDate, formatWeekdayDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { describeCancelledOrder } from './cancellationWording.js';
import { hasDatePassed, isAwaitingStock } from './lineWording.js';

export const STATUS_ICONS = {
  pending: 'time-outline',
  paid: 'card-outline',
  processing: 'cube-outline',
  dispatched: 'paper-plane-outline',
  readyToCollect: 'storefront-outline',
  completed: 'checkmark-done-outline',
  cancelled: 'close-circle-outline',
};

export function getStatusAppearance(order) {
  return {
    label: getOrderStatusLabel(order),
    icon: STATUS_ICONS[order.status],
    tone: ORDER_STATUS_TONES[order.status],
  };
}

function describePending({ paymentMethod, paymentDeadline, latestPaymentAttempt: attempt }) {
  const { isOnline, pendingText } = PAYMENT_METHODS[paymentMethod];
  if (!isOnline) return pendingText;
  if (!isAttemptUnresolved(attempt))
    return `We're holding your items until ${toUkTime(paymentDeadline).toFormat('HH:mm')}.`;
  if (attempt.status === 'processing') return "We're confirming your payment. There's no need to pay again.";
  return attempt.isApplicationOpen
    ? OPEN_APPLICATION_WORDING.message
    : "Your payment still needs your approval. You haven't been charged.";
}

function describeArrival({ status, estimatedArrivalDate, amendments = [] }) {
  if (!estimatedArrivalDate || hasDatePassed(estimatedArrivalDate)) {
    return status === 'dispatched' ? "It's on its way to you." : "We'll email you when it's on its way.";
  }
  const isRescheduled = amendments.some(({ kind }) => kind === 'deliveryDate');
  return `${isRescheduled ? 'Delivery day changed to' : 'Expected on'} ${formatWeekdayDate(estimatedArrivalDate)}.`;
}

function describeNextStep(order) {
  if (order.depot) return "We'll email you when it's ready to collect.";
  const hasBackorder = listRemainingLines(order.lines).some((line) => isAwaitingStock(order, line));
  return (
    describeArrival(order) +
    (hasBackorder ? " It includes a back-order, and we'll send it all together." : '')
  );
}

const STATUS_DESCRIBERS = {
  pending: describePending,
  paid: describeNextStep,
  processing: describeNextStep,
  dispatched: describeArrival,
  readyToCollect: ({ number, depot }) => `Ask for ${number} at our ${depot.name} depot.`,
  completed: ({ events }) => `On ${formatDate(events.at(-1).createdAt)}.`,
  cancelled: describeCancelledOrder,
};

export function describeOrderStatus(order) {
  return STATUS_DESCRIBERS[order.status](order);
}
