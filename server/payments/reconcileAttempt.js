import { canReplayRequest, hasActionTimedOut } from '@hobandhatch/domain/payments.js';
import { cancelAttempt } from './cancelAttempt.js';
import { PROVIDER_TIMEOUT_SECONDS } from './providerTimeout.js';
import { claimDueAttemptIds, findAttempt } from './queries.js';
import { insertUnknownOutcomeReview } from './reviews/queries.js';
import { createSweepJob, enqueueSweep } from './sweeps.js';
import { refreshAttempt, syncAttempt } from './syncAttempt.js';

async function reconcileAttempt(context, attemptId) {
  const storedAttempt = await findAttempt(context.pool, attemptId);
  // Only iwocaPay knows whether an application is open, so without its answer the attempt does not time out.
  const requiresAnswer = storedAttempt.method === 'payLater' && storedAttempt.status === 'requiresAction';
  const attempt = await (requiresAnswer ? syncAttempt : refreshAttempt)(context, storedAttempt);

  const now = context.clock.now();
  if (hasActionTimedOut(attempt, now)) await cancelAttempt(context, attempt);
  if (attempt.status === 'processing' && !canReplayRequest(attempt.statusChangedAt, now)) {
    await insertUnknownOutcomeReview(context.pool, {
      attemptId,
      description: 'After 3 hours the provider has not said whether it took this payment.',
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
