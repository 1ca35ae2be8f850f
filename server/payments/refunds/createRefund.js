import { randomUUID } from 'node:crypto';
import { ApiError } from '../../platform/http/ApiError.js';
import { enqueueLateCaptureEmail } from '../attempts/emails.js';
import { findActiveAttempt } from '../attempts/queries.js';
import { enqueueSweep } from '../../platform/jobs/sweeps.js';
import { insertRefund, listAttemptRefunds } from './queries.js';
import { sendRefundsJob } from './sendRefund.js';

export function calculateRefundablePence(attempt, refunds) {
  return refunds.reduce((pence, refund) => pence - refund.amountPence, attempt.amountPence);
}

async function enqueueRefund(context, transaction, { id = randomUUID(), ...fields }) {
  const refund = await insertRefund(transaction, { ...fields, id, createdAt: context.clock.now() });
  await enqueueSweep(context, transaction, sendRefundsJob);
  return refund;
}

/**
 * Records a refund of the order's payment, which a job sends once `transaction` commits. `order` comes from
 * `lockOrder`. Without `amountPence` it refunds all that remains. Returns the refund, which for a repeated `id` is
 * the first one, or null when nothing was captured or nothing is left.
 */
export async function createRefund(context, transaction, { id, order, amountPence, reason, staffId }) {
  const attempt = await findActiveAttempt(transaction, order.id);
  if (attempt?.status !== 'succeeded') return null;
  const refunds = await listAttemptRefunds(transaction, attempt.id);
  const firstRefund = refunds.find((refund) => refund.id === id);
  if (firstRefund) return firstRefund;

  const refundablePence = calculateRefundablePence(attempt, refunds);
  if (refundablePence === 0 || amountPence === 0) return null;
  if (amountPence > refundablePence) {
    throw new ApiError('refund_exceeds_capture', { amountPence, refundablePence });
  }
  return enqueueRefund(context, transaction, {
    id,
    attempt,
    amountPence: amountPence ?? refundablePence,
    reason,
    staffId,
  });
}

/** Refunds the whole of a capture that cannot pay its order, and tells the customer. */
export async function refundLateCapture(context, transaction, { order, attempt }) {
  const reason = 'The payment arrived after it had been cancelled.';
  await enqueueRefund(context, transaction, { attempt, amountPence: attempt.amountPence, reason });
  await enqueueLateCaptureEmail(context, transaction, { order, attempt });
}
