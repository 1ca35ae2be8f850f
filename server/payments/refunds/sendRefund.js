import { CURRENCY } from '@hobandhatch/domain/platform/money.js';
import { hasRefundTimedOut } from '@hobandhatch/domain/payments/payments.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { enqueueRefundEmail } from '../attempts/emails.js';
import { applyProviderTimeout } from '../gateway/providerTimeout.js';
import { findAttempt } from '../attempts/queries.js';
import { insertReview } from '../reviews/queries.js';
import { createSweepJob } from '../../platform/jobs/sweeps.js';
import {
  claimDueRefundIds,
  findRefund,
  markRefundSucceeded,
  markRefundUnderReview,
  setProviderRefundRef,
} from './queries.js';

/** Marks `refund` as paid back and emails the customer, once. */
export async function completeRefund(context, transaction, { refund, attempt, providerRefundRef }) {
  const completion = { providerRefundRef, completedAt: context.clock.now() };
  if (await markRefundSucceeded(transaction, refund.id, completion)) {
    await enqueueRefundEmail(context, transaction, { refund, attempt });
  }
}

function referRefundToStaff({ pool, clock }, refund, description) {
  return runInTransaction(pool, async (transaction) => {
    if (!(await markRefundUnderReview(transaction, refund.id))) return;
    await insertReview(transaction, {
      kind: 'manualRefund',
      attemptId: refund.attemptId,
      refundId: refund.id,
      description,
      createdAt: clock.now(),
    });
  });
}

async function sendRefund(context, refundId) {
  const { pool, providers, clock } = context;
  const refund = await findRefund(pool, refundId);
  if (refund.status !== 'processing') return undefined;
  const attempt = await findAttempt(pool, refund.attemptId);
  const provider = providers.payments[attempt.method];
  if (!provider?.refundPayment || !attempt.providerRef) {
    return referRefundToStaff(context, refund, 'This payment cannot be refunded automatically.');
  }
  if (hasRefundTimedOut(refund, clock.now())) {
    return referRefundToStaff(context, refund, 'The provider has not confirmed this refund in time.');
  }

  const { status, providerRefundRef } = await applyProviderTimeout(
    provider.refundPayment({
      refundId,
      providerRef: attempt.providerRef,
      providerRefundRef: refund.providerRefundRef ?? undefined,
      amountPence: refund.amountPence,
      currency: CURRENCY,
    }),
  );
  if (status === 'failed') return referRefundToStaff(context, refund, 'The provider refused this refund.');
  if (status === 'processing') return setProviderRefundRef(pool, refundId, providerRefundRef);
  return runInTransaction(pool, (transaction) =>
    completeRefund(context, transaction, { refund, attempt, providerRefundRef }),
  );
}

export const sendRefundsJob = createSweepJob({
  name: 'send-refunds',
  claimIds: claimDueRefundIds,
  processId: sendRefund,
});
