import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import {
  hasActionTimedOut,
  isAttemptUnresolved,
  requiresManualReview,
} from '@hobandhatch/domain/payments/payments.js';
import { createSweepJob, enqueueSweep } from '../../platform/jobs/sweeps.js';
import { claimDueAttemptIds, findAttempt } from '../attempts/queries.js';
import { PROVIDER_TIMEOUT_SECONDS } from '../gateway/providerTimeout.js';
import { insertUnknownOutcomeReview } from '../reviews/queries.js';
import { cancelAttempt } from './cancelAttempt.js';
import { syncAttempt } from './syncAttempt.js';

async function reconcileAttempt(context, attemptId) {
  const storedAttempt = await findAttempt(context.pool, attemptId);
  if (!isAttemptUnresolved(storedAttempt)) return;
  const syncedAttempt = await syncAttempt(context, storedAttempt);
  const attempt = syncedAttempt ?? storedAttempt;

  const now = context.clock.now();
  // Without the provider's response, an application may be open that the attempt does not show yet.
  const isTimeoutKnown = Boolean(syncedAttempt) || !PAYMENT_METHODS[attempt.method].isCapturedByProvider;
  if (isTimeoutKnown && hasActionTimedOut(attempt, now)) await cancelAttempt(context, attempt);
  if (requiresManualReview(attempt, now)) {
    await insertUnknownOutcomeReview(context.pool, {
      attemptId,
      description: 'The provider has not said whether it took this payment.',
      createdAt: now,
    });
  }
}

export const reconcilePaymentsJob = createSweepJob({
  name: 'reconcile-payments',
  claimIds: claimDueAttemptIds,
  processId: reconcileAttempt,
});

export function enqueueReconciliation(context) {
  return enqueueSweep(context, context.pool, reconcilePaymentsJob, PROVIDER_TIMEOUT_SECONDS);
}
