import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { awaitPipeline } from '../../../platform/database/awaitPipeline.js';
import { BATCH_SIZE } from '../../../platform/database/batches.js';
import { getSettings } from '../../../shop/settings/queries.js';
import { insertEntries, listCategoryNames, listProductTexts, serializeEntries } from './entryQueries.js';
import { upsertListings } from './listingQueries.js';
import { createSearchEntryBuilder } from './searchEntries.js';

// Bounds the descriptions that are in memory at once.
const TEXT_CHUNK_SIZE = 5 * BATCH_SIZE;

function splitItems(items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Returns `writeBatch(products)`. It yields before each batch, so that the socket sends the previous one. */
async function createBatchWriter(transaction, wordCounter) {
  const { searchSynonyms } = await getSettings(transaction, ['searchSynonyms']);
  const buildSearchEntry = createSearchEntryBuilder({
    categories: await listCategoryNames(transaction),
    synonymGroups: searchSynonyms,
  });
  const runInTurn = pLimit(1);
  async function buildBatch(products) {
    await setImmediate();
    const entries = products.map(buildSearchEntry);
    for (const entry of entries) wordCounter.addEntry(entry, 1);
    return serializeEntries(entries);
  }
  return async (products) => insertEntries(transaction, await runInTurn(buildBatch, products));
}

/** Upserts the listings of `productIds` and inserts their entries, which are built while PostgreSQL writes. */
export async function writeEntries(transaction, productIds, wordCounter) {
  if (productIds.length === 0) return;
  const writeBatch = await createBatchWriter(transaction, wordCounter);
  for (const ids of splitItems(productIds, TEXT_CHUNK_SIZE)) {
    const products = await listProductTexts(transaction, ids);
    await awaitPipeline([
      upsertListings(transaction, ids),
      ...splitItems(products, BATCH_SIZE).map(writeBatch),
    ]);
  }
}
