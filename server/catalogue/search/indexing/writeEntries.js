import { awaitPipeline } from '../../../platform/database/awaitPipeline.js';
import { pipelineBatches } from '../../../platform/database/pipelineBatches.js';
import { getSettings } from '../../../shop/settings/queries.js';
import { insertEntries, listCategoryNames, listProductTexts, serializeEntries } from './entryQueries.js';
import { upsertListings } from './listingQueries.js';
import { createSearchEntryBuilder } from './searchEntries.js';

/** Upserts the listings of `productIds` and inserts their entries, which are built while PostgreSQL writes. */
export async function writeEntries(transaction, productIds, wordCounter) {
  if (productIds.length === 0) return;
  const { searchSynonyms } = await getSettings(transaction, ['searchSynonyms']);
  const buildSearchEntry = createSearchEntryBuilder({
    categories: await listCategoryNames(transaction),
    synonymGroups: searchSynonyms,
  });
  await pipelineBatches(productIds, {
    readBatch: (ids) => listProductTexts(transaction, ids),
    writeBatch(products) {
      const entries = products.map(buildSearchEntry);
      for (const entry of entries) wordCounter.addEntry(entry, 1);
      const ids = entries.map(({ id }) => id);
      return awaitPipeline([
        upsertListings(transaction, ids),
        insertEntries(transaction, serializeEntries(entries)),
      ]);
    },
  });
}
