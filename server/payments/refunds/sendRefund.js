import { hasRefundTimedOut } from '@hobandhatch/domain/payments/payments.js';
import { CURRENCY } from '@hobandhatch/domain/platform/money.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { createSweepJob } from '../../platform/jobs/sweeps.js';
import { enqueueRefundEmail } from '../attempts/emails.js';
import { applyProviderTimeout } from '../gateway/providerTimeout.js';
import { insertReview } from '../reviews/queries.js';
import { prepareRefund } from './prepareRefund.js';
import {
  claimDueRefundIds,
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

/** Returns the sentence that tells staff why the refund is not sent automatically, if it is not. */
function findReferralReason({ refund, attempt, isExcessive }, provider, now) {
  if (!provider?.refundPayment || !attempt.providerRef)
    return 'This payment cannot be refunded automatically.';
  if (isExcessive && !refund.providerRefundRef) {
    return 'The provider reversed this payment before it confirmed this refund. Check what the customer has received, and send nothing twice.';
  }
  if (hasRefundTimedOut(refund, now)) return 'The provider has not confirmed this refund in time.';
}

async function sendRefund(context, refundId) {
  const { pool, providers, clock } = context;
  const preparedRefund = await prepareRefund(pool, refundId);
  if (!preparedRefund) return undefined;
  const { refund, attempt } = preparedRefund;
  const provider = providers.payments[attempt.method];
  const referralReason = findReferralReason(preparedRefund, provider, clock.now());
  if (referralReason) return referRefundToStaff(context, refund, referralReason);

  const { status, providerRefundRef, failureReason } = await applyProviderTimeout(
    provider.refundPayment({
      refundId,
      providerRef: attempt.providerRef,
      captureRef: attempt.captureRef,
      providerRefundRef: refund.providerRefundRef ?? undefined,
      amountPence: refund.amountPence,
      currency: CURRENCY,
    }),
  );
  if (status === 'failed') {
    return referRefundToStaff(
      context,
      refund,
      `The provider refused this refund. ${failureReason ?? ''}`.trim(),
    );
  }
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
