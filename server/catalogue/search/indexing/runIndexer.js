import { awaitPipeline } from '../../../platform/database/awaitPipeline.js';
import { BATCH_SIZE } from '../../../platform/database/batches.js';
import { getSettings } from '../../../shop/settings/queries.js';
import { createIndexer } from './createIndexer.js';
import { listCategoryNames, updateWordCounts } from './entryQueries.js';
import { openParallelSink, openTransactionSink } from './entrySinks.js';
import { createEntryTally } from './entryTally.js';
import { updateCategorySets } from './listings/categorySetQueries.js';
import { lockListings } from './listings/listingQueries.js';
import { analyzeSearchTables, cleanEntryIndexes, cleanWordIndexes } from './maintenanceQueries.js';

async function readVocabulary(transaction) {
  const { searchSynonyms } = await getSettings(transaction, ['searchSynonyms']);
  return { categories: await listCategoryNames(transaction), synonymGroups: searchSynonyms };
}

/** Updates the tables that count entries, and prepares the indexes and statistics for searches. */
async function applyTally(transaction, database, { entryCount, wordChanges, categorySetIds }) {
  if (entryCount === 0) return;
  await awaitPipeline([
    cleanEntryIndexes(database),
    updateWordCounts(transaction, wordChanges).then(() => cleanWordIndexes(database)),
    updateCategorySets(transaction, categorySetIds),
    entryCount >= BATCH_SIZE && analyzeSearchTables(transaction),
  ]);
}

/**
 * Calls `operation(indexer)` under the lock of `lockListings`, which no order waits for, and returns its result. It
 * may give the indexer each product once, and the changes commit with `transaction`. The options are:
 * - `pool`, for a bulk write, which then uses another thread and other connections.
 * - `isRebuild`, which also replaces the entries whose product's texts have not changed.
 */
export async function runIndexer(transaction, { pool, isRebuild = false }, operation) {
  await lockListings(transaction);
  const tally = createEntryTally();
  const sinkOptions = { pool, vocabulary: await readVocabulary(transaction), onBuilt: tally.addTotals };
  const sink = await (pool ? openParallelSink : openTransactionSink)(transaction, sinkOptions);
  try {
    const result = await operation(createIndexer(transaction, { sink, tally, isRebuild }));
    await sink.flush?.();
    await applyTally(transaction, sink.database, tally.getTotals());
    return result;
  } finally {
    await sink.close?.();
  }
}
