import { calculateCreditedPence } from '@hobandhatch/domain/orders/invoices.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { enqueueSweep } from '../../platform/jobs/sweeps.js';
import { enqueueLateCaptureEmail } from '../attempts/emails.js';
import { findActiveAttempt } from '../attempts/queries.js';
import { insertRefund, sumAttemptRefunds } from './queries.js';
import { sendRefundsJob } from './sendRefund.js';

/** Records a refund, which a job sends once `transaction` commits. */
async function enqueueRefund(context, transaction, refund) {
  await insertRefund(transaction, { ...refund, createdAt: context.clock.now() });
  await enqueueSweep(context, transaction, sendRefundsJob);
}

/**
 * Refunds the amount by which the credit notes of the locked `order` exceed what has gone back from its payment,
 * by refund or reversal. Credit notes never exceed the payment, so the shop holds that amount. Returns it.
 */
export async function refundOutstandingCredit(context, transaction, order, staffId) {
  const attempt = await findActiveAttempt(transaction, order.id);
  if (attempt?.status !== 'succeeded') return 0;
  const invoices = await listOrderInvoices(transaction, order.id);
  const returnedPence = attempt.reversedPence + (await sumAttemptRefunds(transaction, attempt.id));
  const amountPence = calculateCreditedPence(invoices) - returnedPence;
  if (amountPence <= 0) return 0;
  await enqueueRefund(context, transaction, {
    attempt,
    amountPence,
    reason: invoices.at(-1).reason,
    staffId,
  });
  return amountPence;
}

/** Refunds the whole of a capture that cannot pay its order, and tells the customer. */
export async function refundLateCapture(context, transaction, { order, attempt }) {
  const reason = 'The payment arrived after it had been cancelled.';
  await enqueueRefund(context, transaction, { attempt, amountPence: attempt.amountPence, reason });
  await enqueueLateCaptureEmail(context, transaction, { order, attempt });
}
