import { refreshAllProducts } from '../../server/catalogue/import/refreshProducts.js';
import { runInTransaction } from '../../server/platform/database/transaction.js';

const INDEX_RELATIONS = [
  'product_listings',
  'product_summaries',
  'search_entries',
  'search_descriptions',
  'search_codes',
  'search_words',
  '(SELECT * FROM category_sets WHERE product_count > 0)',
];

/** Returns a hash of the rows of each relation that lists and searches read. */
export async function hashSearchIndex({ pool }) {
  const hashesByRelation = {};
  for (const relation of INDEX_RELATIONS) {
    const { rows } = await pool.query(
      `SELECT md5(ARRAY(SELECT to_jsonb(item) - 'stage_id' FROM ${relation} AS item ORDER BY 1)::text)`,
    );
    hashesByRelation[relation] = rows[0].md5;
  }
  return hashesByRelation;
}

/** Empties the index and builds it from the products alone. */
export function rebuildSearchIndex({ pool }) {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query(`TRUNCATE product_listings, product_summaries, staged_search_entries,
      staged_search_descriptions, staged_search_codes, search_words`);
    await transaction.query('UPDATE category_sets SET product_count = 0, path_ids = DEFAULT');
    await refreshAllProducts(transaction);
  });
}
