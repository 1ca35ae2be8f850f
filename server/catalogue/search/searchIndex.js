import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { BATCH_SIZE, processInBatches } from '../../platform/database/batches.js';
import {
  analyzeSearchTables,
  cleanPendingLists,
  deleteEntries,
  listOutdatedEntryIds,
  SPELLING_INDEXES,
  TERM_INDEXES,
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
 * categories omits `skus`, to update all. It takes no lock that an order waits for. Given `pool`, a bulk write cleans
 * its largest indexes on other connections, which can merge the index entries of an open transaction.
 */
export async function refreshSearchIndex(transaction, skus, pool) {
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
  const isBulkWrite = outdatedIds.length >= BATCH_SIZE;
  async function updateOtherTables() {
    await upsertListings(
      transaction,
      listedIds.filter((id) => !writtenIds.has(id)),
    );
    await updateCategorySets(transaction, [
      ...formerSetIds,
      ...(await listCategorySetIds(transaction, listedIds)),
    ]);
    await updateWordCounts(transaction, wordCounter.listChanges());
    await cleanPendingLists(transaction, SPELLING_INDEXES);
    if (isBulkWrite) await analyzeSearchTables(transaction);
  }
  await awaitPipeline([
    ...TERM_INDEXES.map((name) => cleanPendingLists((isBulkWrite && pool) || transaction, [name])),
    updateOtherTables(),
  ]);
}

/** Updates the listings of `productIds` after a change of price that no search entry depends on. */
export async function refreshListedPrices(transaction, productIds) {
  await lockListings(transaction);
  await upsertListings(transaction, productIds);
}

/** Stores the availability of the products that sold out or returned. Until then, lists compute it as they read. */
export async function refreshAvailability(transaction) {
  await lockListings(transaction);
  await applyAvailabilityChanges(transaction);
}
