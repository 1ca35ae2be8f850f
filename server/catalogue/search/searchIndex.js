import { BATCH_SIZE, writeInBatches } from '../../platform/database/batches.js';
import { getSettings } from '../../shop/settings/queries.js';
import { listCategories } from '../products/queries.js';
import { createSearchEntryBuilder } from './searchEntries.js';
import {
  listProductTexts,
  lockListings,
  optimizeSearchIndexes,
  refreshVocabulary,
  upsertListings,
} from './searchIndexQueries.js';
import { TRADE_SYNONYMS } from './tradeVocabulary.js';

/**
 * Updates the listings of `skus` and their spares. A change of synonyms or categories omits `skus`, to update all.
 * Call it after the last stock write of `transaction`: an order that sells out locks stock and then the listing.
 */
export async function refreshSearchIndex(transaction, skus) {
  const { searchSynonyms } = await getSettings(transaction, ['searchSynonyms']);
  const buildSearchEntry = createSearchEntryBuilder({
    categories: await listCategories(transaction),
    synonymGroups: [...TRADE_SYNONYMS, ...searchSynonyms],
  });
  const products = await listProductTexts(transaction, skus);
  await lockListings(transaction);
  await writeInBatches(
    products,
    (batch) => batch.map(buildSearchEntry),
    (entries) => upsertListings(transaction, entries),
  );
  await refreshVocabulary(transaction);
  await optimizeSearchIndexes(transaction, { shouldAnalyze: products.length >= BATCH_SIZE });
}
