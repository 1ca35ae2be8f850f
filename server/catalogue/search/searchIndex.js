import { BATCH_SIZE, processInBatches } from '../../platform/database/batches.js';
import {
  deleteEntries,
  listOutdatedEntryIds,
  optimizeSearchIndexes,
  updateWordCounts,
} from './indexing/entryQueries.js';
import {
  applyAvailabilityChanges,
  deleteListings,
  insertCategorySets,
  listAffectedProducts,
  listCategorySetIds,
  lockListings,
  updateCategorySets,
  upsertListings,
} from './indexing/listingQueries.js';
import { createWordCounter } from './indexing/wordCounts.js';
import { writeEntries } from './indexing/writeEntries.js';

/**
 * Updates the listings and search entries of `skus`, their families and their spares. A change of synonyms or
 * categories omits `skus`, to update all. It takes no lock that an order waits for.
 */
export async function refreshSearchIndex(transaction, skus) {
  await lockListings(transaction);
  const { listedIds, variantIds } = await listAffectedProducts(transaction, skus);
  const formerSetIds = await listCategorySetIds(transaction, [...listedIds, ...variantIds]);
  await deleteListings(transaction, variantIds);
  await insertCategorySets(transaction, listedIds);

  const outdatedIds = skus ? await listOutdatedEntryIds(transaction, listedIds) : listedIds;
  const wordCounter = createWordCounter();
  await processInBatches([...outdatedIds, ...variantIds], async (ids) => {
    for (const entry of await deleteEntries(transaction, ids)) wordCounter.addEntry(entry, -1);
  });
  await writeEntries(transaction, outdatedIds, wordCounter);
  const writtenIds = new Set(outdatedIds);
  await upsertListings(
    transaction,
    listedIds.filter((id) => !writtenIds.has(id)),
  );
  await updateCategorySets(transaction, [
    ...formerSetIds,
    ...(await listCategorySetIds(transaction, listedIds)),
  ]);
  await updateWordCounts(transaction, wordCounter.listChanges());
  await optimizeSearchIndexes(transaction, { shouldAnalyze: outdatedIds.length >= BATCH_SIZE });
}

/** Stores the availability of the products that sold out or returned. Until then, lists compute it as they read. */
export async function refreshAvailability(transaction) {
  await lockListings(transaction);
  await applyAvailabilityChanges(transaction);
}
