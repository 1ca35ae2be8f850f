import { runInTransaction } from '../database/transaction.js';
import { upsertDepots } from '../depots/queries.js';
import { updateSettings } from './queries.js';

export function importSettings({ pool }, { depots, ...settings }) {
  return runInTransaction(pool, async (transaction) => {
    await updateSettings(transaction, settings);
    await upsertDepots(transaction, depots);
  });
}
