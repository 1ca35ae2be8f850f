import { createSweepJob, enqueueSweep } from '../../platform/jobs/sweeps.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { applyProviderTimeout } from '../gateway/providerTimeout.js';
import { listCardsWithToken } from './queries.js';
import {
  claimDueTokenDeletionIds,
  deleteTokenDeletion,
  findTokenDeletion,
  insertTokenDeletions,
} from './tokenQueries.js';

async function deleteToken(context, deletionId) {
  const { processorRef } = await findTokenDeletion(context.pool, deletionId);
  // A provider may issue the same token when a card is added again.
  if ((await listCardsWithToken(context.pool, processorRef)).length === 0) {
    await applyProviderTimeout(getPaymentProvider(context, 'card').deleteCardToken({ processorRef }));
  }
  await deleteTokenDeletion(context.pool, deletionId);
}

export const deleteCardTokensJob = createSweepJob({
  name: 'delete-card-tokens',
  claimIds: claimDueTokenDeletionIds,
  processId: deleteToken,
});

/** Has the provider delete the tokens of `cards` once `transaction` commits and their attempts resolve. */
export async function enqueueTokenDeletions(context, transaction, cards) {
  if (cards.length === 0) return;
  const processorRefs = cards.map((card) => card.processorRef);
  await insertTokenDeletions(transaction, processorRefs, context.clock.now());
  await enqueueSweep(context, transaction, deleteCardTokensJob);
}
