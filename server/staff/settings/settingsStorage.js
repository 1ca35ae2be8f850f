/** The read and write path that the settings file and the settings page share. */
import { isDeepStrictEqual } from 'node:util';
import { lockImports } from '../../catalogue/import/storage/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { deleteUnlistedDepots, listDepots, upsertDepots } from '../../shop/depots/queries.js';
import { checkSettings } from '../../shop/settings/checkSettings.js';
import { getSettings, updateSettings } from '../../shop/settings/queries.js';
import { settingsSchema } from '../../shop/settings/settingsSchema.js';
import { listDepotUsage } from './queries.js';

/** Returns every section in the format of the settings file. A section that has never been set is null. */
export async function readAllSettings(database) {
  const settings = await getSettings(database, Object.keys(settingsSchema.shape));
  return { ...settings, depots: await listDepots(database) };
}

export function isSectionEqual(section, firstValue, secondValue) {
  // The order of depots is not stored.
  if (section === 'depots') return isDeepStrictEqual(new Set(firstValue), new Set(secondValue));
  return isDeepStrictEqual(firstValue, secondValue);
}

/** Runs `action(transaction, storedSettings)` while nothing else can change the settings. */
export function runSettingsTransaction(pool, action) {
  return runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    return action(transaction, await readAllSettings(transaction));
  });
}

/** Replaces the sections that the parsed `settings` has, or throws `problems`. Returns the removed depots' ids. */
export async function writeSettings(transaction, settings, { storedSettings, problems }) {
  const { depots, searchSynonyms } = settings;
  const removedDepotIds = depots ? await deleteUnlistedDepots(transaction, depots) : [];
  checkSettings(settings, await listDepotUsage(transaction, removedDepotIds), problems);

  await upsertDepots(transaction, depots ?? []);
  await updateSettings(transaction, settings);
  if (searchSynonyms && !isDeepStrictEqual(searchSynonyms, storedSettings.searchSynonyms)) {
    // The import's modules would slow the server's start.
    const { refreshAllProducts } = await import('../../catalogue/import/refreshProducts.js');
    await refreshAllProducts(transaction);
  }
  return removedDepotIds;
}
