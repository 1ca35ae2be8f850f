import { awaitPipeline } from './awaitPipeline.js';

/**
 * A GIN index takes bulk writes fastest through its pending list, which every search would then have to scan.
 * A pool cleans the indexes in parallel: any connection can merge the index entries of an open transaction.
 */
export async function cleanPendingLists(database, indexNames) {
  await awaitPipeline(indexNames.map((name) => database.query('SELECT gin_clean_pending_list($1)', [name])));
}
