import { runInTransaction } from '../../platform/database/transaction.js';
import { applyAvailabilityChanges, tryLockListings } from './indexing/listings/listingQueries.js';

const refreshAvailabilityJob = {
  name: 'refresh-availability',
  cron: '* * * * *',
  run: ({ pool }) =>
    runInTransaction(pool, async (transaction) => {
      if (await tryLockListings(transaction)) await applyAvailabilityChanges(transaction);
    }),
};

export const searchJobs = [refreshAvailabilityJob];
