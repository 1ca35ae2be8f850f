import { BATCH_SIZE, processInBatches, writeInBatches } from '../../platform/database/batches.js';
import { getSettings } from '../../shop/settings/queries.js';
import {
  deleteEntries,
  insertEntries,
  listCategoryNames,
  listOutdatedEntryIds,
  listProductTexts,
  optimizeSearchIndexes,
  serializeEntries,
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
import { createSearchEntryBuilder } from './indexing/searchEntries.js';
import { createWordCounter } from './indexing/wordCounts.js';

// Bounds the descriptions that are in memory at once.
const TEXT_CHUNK_SIZE = 10 * BATCH_SIZE;

async function refreshListings(transaction, { listedIds, variantIds }) {
  const formerSetIds = await listCategorySetIds(transaction, [...listedIds, ...variantIds]);
  await deleteListings(transaction, variantIds);
  await insertCategorySets(transaction, listedIds);
  await upsertListings(transaction, listedIds);
  await updateCategorySets(transaction, [
    ...formerSetIds,
    ...(await listCategorySetIds(transaction, listedIds)),
  ]);
}

async function writeEntries(transaction, productIds, wordCounter) {
  const { searchSynonyms } = await getSettings(transaction, ['searchSynonyms']);
  const buildSearchEntry = createSearchEntryBuilder({
    categories: await listCategoryNames(transaction),
    synonymGroups: searchSynonyms,
  });
  function buildBatch(products) {
    const entries = products.map(buildSearchEntry);
    for (const entry of entries) wordCounter.addEntry(entry, 1);
    return serializeEntries(entries);
  }
  for (let startIndex = 0; startIndex < productIds.length; startIndex += TEXT_CHUNK_SIZE) {
    await writeInBatches(
      await listProductTexts(transaction, productIds.slice(startIndex, startIndex + TEXT_CHUNK_SIZE)),
      buildBatch,
      (entriesJson) => insertEntries(transaction, entriesJson),
    );
  }
}

/**
 * Updates the listings and search entries of `skus`, their families and their spares. A change of synonyms or
 * categories omits `skus`, to update all. It takes no lock that an order waits for.
 */
export async function refreshSearchIndex(transaction, skus) {
  await lockListings(transaction);
  const { listedIds, variantIds } = await listAffectedProducts(transaction, skus);
  await refreshListings(transaction, { listedIds, variantIds });

  const outdatedIds = skus ? await listOutdatedEntryIds(transaction, listedIds) : listedIds;
  const wordCounter = createWordCounter();
  await processInBatches([...outdatedIds, ...variantIds], async (ids) => {
    for (const entry of await deleteEntries(transaction, ids)) wordCounter.addEntry(entry, -1);
  });
  await writeEntries(transaction, outdatedIds, wordCounter);
  await updateWordCounts(transaction, wordCounter.listChanges());
  await optimizeSearchIndexes(transaction, { shouldAnalyze: outdatedIds.length >= BATCH_SIZE });
}

/** Stores the availability of the products that sold out or returned. Until then, lists compute it as they read. */
export async function refreshAvailability(transaction) {
  await lockListings(transaction);
  await applyAvailabilityChanges(transaction);
}
