import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { describePayment } from '@hobandhatch/domain/payments/payments.js';
import { findUser } from '../../accounts/users/queries.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { findOrderUserId } from '../../orders/queries.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';

function describeDestination({ method, cardBrand, cardLast4 }) {
  if (method === 'card') return `your ${formatCardName({ brand: cardBrand, last4: cardLast4 })}`;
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
      `We have refunded ${amount} to ${describeDestination(attempt)} for order ${attempt.orderNumber}.`,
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
      `We are refunding it in full to ${describeDestination(attempt)}, and will email you when that is done.`,
    ],
  });
}

export function enqueueExpiryEmail(context, transaction, { method, orderId, orderNumber }) {
  return enqueueCustomerEmail(context, transaction, {
    orderId,
    subject: `Order ${orderNumber} has been cancelled`,
    paragraphs: [
      `Your ${describePayment(method)} didn't go through, so we have cancelled order ${orderNumber}. You haven't been charged.`,
      'If you still need these items, please order them again in the app.',
    ],
  });
}
