import { canReplayRequest } from '@hobandhatch/domain/payments/payments.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { createSweepJob } from '../../platform/jobs/sweeps.js';
import { syncCardSetup } from './confirmCardSetup.js';
import { deleteCardTokensJob, enqueueTokenDeletions } from './deleteTokens.js';
import { deleteSingleUseCards } from './queries.js';
import { claimExpiredSetupIds, deleteCardSetup, findCardSetup, updateCardSetup } from './setupQueries.js';

const SINGLE_USE_LIFETIME_HOURS = 1;

const expireCardSetupsJob = createSweepJob({
  name: 'expire-card-setups',
  claimIds: claimExpiredSetupIds,
  async processId(context, setupId) {
    const setup = await findCardSetup(context.pool, setupId);
    // An interrupted confirmation is replayed only to learn its token and delete it. Saving the card this late
    // could bring back one that the customer has since removed.
    const mayHaveToken = ['processing', 'cancelled'].includes(setup?.status);
    if (mayHaveToken && canReplayRequest(setup.createdAt, context.clock.now())) {
      await updateCardSetup(context.pool, setupId, { status: 'cancelled' });
      await syncCardSetup(context, setup);
    }
    await deleteCardSetup(context.pool, setupId);
  },
});

/** Removes the cards that were added for one purchase and did not complete it. */
const expireSingleUseCardsJob = {
  name: 'expire-single-use-cards',
  cron: '*/10 * * * *',
  run: (context) =>
    runInTransaction(context.pool, async (transaction) => {
      const createdBefore = addDuration(context.clock.now(), { hours: -SINGLE_USE_LIFETIME_HOURS });
      await enqueueTokenDeletions(
        context,
        transaction,
        await deleteSingleUseCards(transaction, createdBefore),
      );
    }),
};

export const cardJobs = [deleteCardTokensJob, expireCardSetupsJob, expireSingleUseCardsJob];
