/** These statements are not prepared, because their best plan depends on the size of the import. */
import { CATEGORY_IDS } from './listingQueries.js';

/** The choices of each select without a default, such as the gas type. */
const CHOICE_LABELS_PATH =
  '$[*] ? (@.kind == "select" && !exists(@.choices[*] ? (@.isDefault == true))).choices[*].label';

// Few appliances cost less, so the price decides what an ambiguous title names.
const MIN_APPLIANCE_PRICE_PENCE = 15_000;

export const TERM_INDEXES = ['search_entries_terms', 'search_descriptions_terms'];
export const SPELLING_INDEXES = ['search_entries_codes', 'search_words_variants', 'search_words_trigrams'];

const TERM_FIELDS = ['kindTerms', 'titleTerms', 'terms', 'descriptionTerms'];

/** One row: all that the entry of the product `listed_id` is derived from, apart from synonyms and category names. */
const PRODUCT_TEXT = `
  SELECT type, title, description, brand, rating_avg, rating_count, ${CATEGORY_IDS} AS "categoryIds",
    overview -> 'isDiscontinued' AS "isDiscontinued",
    (price_periods -> 0 ->> 'priceExVatPence')::integer < ${MIN_APPLIANCE_PRICE_PENCE} AS "isLowPriced",
    jsonb_build_array(power_type) || (overview -> 'gasTypes') || (overview -> 'electricalSupplies') AS supplies,
    CASE WHEN configurable THEN '[]' ELSE jsonb_path_query_array(all_options, '${CHOICE_LABELS_PATH}') END AS "choiceLabels",
    all_options @? '$[*].choices[*].skuSuffix' AS "hasSkuSuffixes",
    ARRAY(
      SELECT json_build_object('sku', sku, 'partNumber', part_number, 'barcodes', barcodes, 'widthMm', dimensions_mm -> 'w')
      FROM (
        SELECT product.sku, product.part_number, product.barcodes, product.dimensions_mm UNION ALL
        SELECT sku, part_number, barcodes, dimensions_mm FROM products WHERE product.has_variants AND family_id = listed_id
      ) AS item ORDER BY sku
    ) AS "stockItems",
    ARRAY(
      SELECT json_build_object('title', coalesce(model.title, family.title), 'codes', ARRAY[model.sku, model.part_number, family.sku])
      FROM unnest(product.compatible_with) AS model_sku
      CROSS JOIN LATERAL (SELECT * FROM products WHERE sku = model_sku LIMIT 1) AS model
      LEFT JOIN LATERAL (SELECT * FROM products WHERE id = model.family_id LIMIT 1) AS family ON true
    ) AS models
  FROM (
    SELECT *, options || jsonb_path_query_array(
      to_jsonb(ARRAY(SELECT options FROM option_sets WHERE id = ANY(option_set_ids) ORDER BY id)), '$[*][*]'
    ) AS all_options FROM products WHERE id = listed_id LIMIT 1
  ) AS product`;

/** The "isLowPriced" of PRODUCT_TEXT, which is all that an entry takes from a price. It is null without a price. */
export function isLowPriced({ pricePeriods }) {
  const pricePence = pricePeriods?.[0].priceExVatPence;
  return pricePence == null ? null : pricePence < MIN_APPLIANCE_PRICE_PENCE;
}

export async function listCategoryNames(transaction) {
  return (await transaction.query('SELECT id, name, parent_id AS "parentId" FROM categories')).rows;
}

/** Returns those of `productIds` that have no entry, or one that was derived from other texts. */
export async function listOutdatedEntryIds(transaction, productIds) {
  const { rows } = await transaction.query(
    `SELECT to_json(ARRAY(SELECT listed_id FROM unnest($1::uuid[]) AS listed_id WHERE (
       SELECT text_hash = (SELECT md5(to_json(source)::text)::uuid FROM (${PRODUCT_TEXT}) AS source)
       FROM search_entries WHERE product_id = listed_id
     ) IS NOT true)) AS ids`,
    [productIds],
  );
  return rows[0].ids;
}

export async function listProductTexts(transaction, productIds) {
  const { rows } = await transaction.query(
    `SELECT listed_id AS id, md5(texts::text) AS "textHash", texts FROM unnest($1::uuid[]) AS listed_id
     CROSS JOIN LATERAL (SELECT to_json(source) AS texts FROM (${PRODUCT_TEXT}) AS source LIMIT 1) AS product`,
    [productIds],
  );
  return rows.map(({ texts, ...keys }) => Object.assign(texts, keys));
}

/** Returns the JSON of `entries`, whose term lists it joins in place: PostgreSQL splits text faster than it parses an array. */
export function serializeEntries(entries) {
  for (const entry of entries) for (const field of TERM_FIELDS) entry[field] = entry[field].join(' ');
  return JSON.stringify(entries);
}

/** Inserts the serialized results of `buildSearchEntry`. */
export async function insertEntries(transaction, entriesJson) {
  await transaction.query(
    `WITH entries AS (
       SELECT id, "textHash", "titleWordCount", "isAccessory", "isDiscontinued", "categoryId", "partialCodes", "codeKeys",
         ${TERM_FIELDS.map((field) => `array_to_tsvector(string_to_array("${field}", ' ')) AS "${field}"`)}, listing.*
       FROM json_to_recordset($1) AS entry (id uuid, "textHash" uuid, "titleWordCount" smallint, "isAccessory" boolean,
         "isDiscontinued" boolean, "categoryId" text, "partialCodes" text, "codeKeys" text[], ${TERM_FIELDS.map((field) => `"${field}" text`)})
       CROSS JOIN LATERAL (SELECT category_set_id, default_rank, sku, type FROM product_listings WHERE product_id = id LIMIT 1) AS listing
     ), descriptions AS (INSERT INTO search_descriptions SELECT id, category_set_id, "descriptionTerms" FROM entries),
     codes AS (INSERT INTO search_codes SELECT id, unnest("codeKeys") FROM entries)
     INSERT INTO search_entries (product_id, text_hash, category_set_id, default_rank, title_word_count, is_accessory,
       is_discontinued, is_spare, sku, category_id, kind_terms, title_terms, terms, partial_codes)
     SELECT id, "textHash", category_set_id, default_rank, "titleWordCount", "isAccessory",
       "isDiscontinued", type = 'spare', sku, "categoryId", "kindTerms", "titleTerms", "terms", "partialCodes" FROM entries`,
    [entriesJson],
  );
}

/** Returns the `categoryId`, `terms`, `titleTerms` and `kindTerms` of each deleted entry. */
export async function deleteEntries(transaction, productIds) {
  const { rows } = await transaction.query(
    `WITH descriptions AS (DELETE FROM search_descriptions WHERE product_id = ANY($1)),
     codes AS (DELETE FROM search_codes WHERE product_id = ANY($1))
     DELETE FROM search_entries WHERE product_id = ANY($1)
     RETURNING category_id AS "categoryId", to_json(tsvector_to_array(terms)) AS terms,
       to_json(tsvector_to_array(title_terms)) AS "titleTerms", to_json(tsvector_to_array(kind_terms)) AS "kindTerms"`,
    [productIds],
  );
  return rows;
}

/** Applies the `changes` of a word counter, and deletes the words that no entry has any more. */
export async function updateWordCounts(transaction, changes) {
  const columns = ['entry_count', 'title_count', 'kind_count'];
  await transaction.query(
    `INSERT INTO search_words AS stored (word, ${columns})
     SELECT word, counts[1], counts[2], counts[3] FROM json_to_recordset($1) AS change (word text, counts integer[])
     ORDER BY word COLLATE "C"
     ON CONFLICT (word) DO UPDATE SET ${columns.map((column) => `${column} = stored.${column} + excluded.${column}`)}`,
    [JSON.stringify(changes)],
  );
  await transaction.query('DELETE FROM search_words WHERE entry_count = 0');
}

/** A GIN index takes bulk writes fastest through its pending list, which every search would then have to scan. */
export async function cleanPendingLists(database, indexNames) {
  await database.query('SELECT gin_clean_pending_list(unnest($1::regclass[]))', [indexNames]);
}

export async function analyzeSearchTables(transaction) {
  await transaction.query(
    `ANALYZE category_sets, product_listings (product_id, category_set_id, type, brand, default_rank, rating_rank),
       search_entries (product_id, category_set_id, category_id), search_descriptions (product_id), search_codes,
       search_words (word, entry_count)`,
  );
}
