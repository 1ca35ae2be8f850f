import { cleanPendingLists } from '../../../platform/database/cleanPendingLists.js';

export const cleanEntryIndexes = (database) =>
  cleanPendingLists(database, ['search_entries_terms', 'search_descriptions_terms', 'search_entries_codes']);

export const cleanWordIndexes = (database) =>
  cleanPendingLists(database, ['search_words_variants', 'search_words_trigrams']);

export async function analyzeSearchTables(transaction) {
  await transaction.query(
    `ANALYZE category_sets, product_listings (product_id, category_set_id, type, brand, default_rank, rating_rank),
       staged_search_entries (product_id, category_set_id, category_id), staged_search_descriptions (product_id),
       staged_search_codes, search_words (word, entry_count)`,
  );
}
