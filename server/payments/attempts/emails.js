import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardLabel } from '@hobandhatch/domain/payments/cards.js';
import {
  describePayment,
  getActionDeadline,
  getDeclineCause,
  OPEN_APPLICATION_WORDING,
} from '@hobandhatch/domain/payments/payments.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { findUser } from '../../accounts/users/queries.js';
import { findOrderUserId } from '../../orders/queries.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';

function describeRefundDestination({ method, cardBrand: brand, cardLast4: last4, cardNickname: nickname }) {
  if (method === 'card') return `your ${formatCardLabel({ brand, last4, nickname })}`;
  if (method === 'applePay') return 'the card that you used with Apple Pay';
  return `your ${PAYMENT_METHODS[method].label} account`;
}

async function enqueueCustomerEmail(context, transaction, { orderId, subject, paragraphs }) {
  const customer = await findUser(transaction, await findOrderUserId(transaction, orderId));
  await enqueueEmail(context, transaction, buildEmail(customer, subject, paragraphs));
}

export function enqueueRefundEmail(context, transaction, { refund, attempt }) {
  const amount = formatPence(refund.amountPence);
  return enqueueCustomerEmail(context, transaction, {
    orderId: attempt.orderId,
    subject: `Your refund of ${amount} for order ${attempt.orderNumber}`,
    paragraphs: [
      `We have refunded ${amount} to ${describeRefundDestination(attempt)} for order ${attempt.orderNumber}.`,
      'It can take a few working days to show on your statement.',
    ],
  });
}

export function enqueueLateCaptureEmail(context, transaction, { order, attempt }) {
  const endedSubject = order.status === 'cancelled' ? 'the order' : 'that payment';
  return enqueueCustomerEmail(context, transaction, {
    orderId: order.id,
    subject: `We are refunding a payment for order ${order.number}`,
    paragraphs: [
      `A payment of ${formatPence(attempt.amountPence)} for order ${order.number} reached us after ${endedSubject} had been cancelled, so we have not put it towards the order.`,
      `We are refunding it in full to ${describeRefundDestination(attempt)}, and will email you when that is done.`,
    ],
  });
}

export function enqueueActionEmail(context, transaction, attempt) {
  return enqueueCustomerEmail(context, transaction, {
    orderId: attempt.orderId,
    subject: `${OPEN_APPLICATION_WORDING.title} for order ${attempt.orderNumber}`,
    paragraphs: [
      OPEN_APPLICATION_WORDING.message,
      `To pay ${formatPence(attempt.amountPence)}, open this link on any device by ${formatDateTime(getActionDeadline(attempt))}:\n${attempt.actionUrl}`,
      'If you have already finished, there is nothing more to do.',
    ],
  });
}

export function enqueueDeclineEmail(context, transaction, { order, attempt }) {
  return enqueueCustomerEmail(context, transaction, {
    orderId: order.id,
    subject: `Your payment for order ${order.number} didn't go through`,
    paragraphs: [
      `${getDeclineCause(attempt.declineReason, attempt.method)} You haven't been charged.`,
      `We're holding your items until ${formatDateTime(order.paymentDeadline)}. To keep the order, pay another way in the app by then. Otherwise we'll cancel it.`,
    ],
  });
}

export function enqueueExpiryEmail(
  context,
  transaction,
  { attempt: { method, orderId, orderNumber }, cause },
) {
  return enqueueCustomerEmail(context, transaction, {
    orderId,
    subject: `Order ${orderNumber} has been cancelled`,
    paragraphs: [
      `Your ${describePayment(method)} didn't go through, so we have cancelled order ${orderNumber}.`,
      `${cause} You haven't been charged.`,
      'If you still need these items, please order them again in the app.',
    ],
  });
}
