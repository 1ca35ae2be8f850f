/** These statements are not prepared, because their best plan depends on the size of the import. */

/** Makes the availability trigger wait, so that a sell-out is neither overwritten nor deadlocked. Reads go on. */
export async function lockListings(transaction) {
  await transaction.query('LOCK TABLE product_listings IN SHARE ROW EXCLUSIVE MODE');
}

/** The choices of each select without a default, such as the gas type. */
const VARIANT_LABELS_PATH =
  '$[*] ? (@.kind == "select" && !exists(@.choices[*] ? (@.isDefault == true))).choices[*].label';

/** Lists the products of `skus` and the spares that fit them, or every product without `skus`. */
export async function listProductTexts(transaction, skus) {
  const { rows } = await transaction.query(
    `SELECT id, sku, part_number AS "partNumber", title, brand, category_id AS "categoryId",
       power_type AS "powerType", to_json(barcodes) AS barcodes, to_json(compatible_with) AS "modelSkus",
       CASE WHEN configurable THEN '[]' ELSE jsonb_path_query_array(options, $2) END AS "variantLabels",
       to_json(ARRAY(
         SELECT title FROM products AS model WHERE product.compatible_with <> '{}' AND sku = ANY(product.compatible_with)
       )) AS "modelTitles"
     FROM products AS product
     WHERE family_id IS NULL AND ($1::text[] IS NULL OR sku = ANY($1)
       OR EXISTS (SELECT FROM unnest(compatible_with) AS model_sku WHERE model_sku = ANY($1)))
     ORDER BY category_id, brand`,
    [skus, VARIANT_LABELS_PATH],
  );
  return rows;
}

/**
 * default_rank puts equipment before spares and discontinued products last. Within those it orders by the mean
 * rating after adding five ratings of 3.5, so that one good review does not outrank many.
 */
export async function upsertListings(transaction, entries) {
  await transaction.query(
    `INSERT INTO product_listings AS listing (product_id, rating_rank, default_rank, title_word_count, is_in_stock,
       type, sku, codes, terms, category_id, brand, power_type, price_ex_vat_pence)
     SELECT entry.id, -(round(rating_avg * 1e6) * 1e6 + rating_count),
       is_discontinued::integer * 20000 + (type = 'spare')::integer * 10000
         + 5000 - round(1000 * (rating_avg * rating_count + 17.5) / (rating_count + 5)),
       "titleWordCount", (SELECT is_in_stock FROM product_availability WHERE product_id = entry.id),
       type, sku, codes, terms, category_id, brand, power_type, price_ex_vat_pence
     FROM json_to_recordset($1) AS entry (id uuid, "titleWordCount" integer, codes text, terms tsvector)
     CROSS JOIN LATERAL (SELECT * FROM products WHERE id = entry.id LIMIT 1) AS product
     ON CONFLICT (product_id) DO UPDATE SET (product_id, rating_rank, default_rank, title_word_count, is_in_stock,
       type, sku, codes, terms, category_id, brand, power_type, price_ex_vat_pence) = ROW(excluded.*)
     WHERE listing IS DISTINCT FROM excluded`,
    [JSON.stringify(entries)],
  );
}

export async function refreshVocabulary(transaction) {
  await transaction.query(
    `WITH current_words AS (
       SELECT DISTINCT word FROM (SELECT unnest(tsvector_to_array(terms)) COLLATE "C" AS word FROM product_listings) AS term
       WHERE word >= 'a'
     ), removed AS (DELETE FROM search_words WHERE word IN (SELECT word FROM search_words EXCEPT TABLE current_words))
     INSERT INTO search_words (word) TABLE current_words EXCEPT SELECT word FROM search_words`,
  );
}

/** A GIN index takes bulk writes fastest through its pending list, which every search would then have to scan. */
export async function optimizeSearchIndexes(transaction, { shouldAnalyze }) {
  await transaction.query(
    `SELECT gin_clean_pending_list(unnest(ARRAY['product_listings_terms', 'product_listings_codes',
       'products_compatible_with', 'products_full_text', 'search_words_variants', 'search_words_trigrams']::regclass[]))`,
  );
  if (shouldAnalyze) await transaction.query('ANALYZE product_listings, search_words');
}
