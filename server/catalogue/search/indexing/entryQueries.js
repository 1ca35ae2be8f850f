/** These statements are not prepared, because their best plan depends on the size of the import. */

const TERM_FIELDS = ['kindTerms', 'titleTerms', 'terms', 'descriptionTerms'];

export async function listCategoryNames(transaction) {
  return (await transaction.query('SELECT id, name, parent_id AS "parentId" FROM categories')).rows;
}

export async function mapDescriptions(transaction, productIds) {
  if (productIds.length === 0) return new Map();
  const { rows } = await transaction.query('SELECT id, description FROM products WHERE id = ANY($1)', [
    productIds,
  ]);
  return new Map(rows.map(({ id, description }) => [id, description]));
}

/** Joins the term lists of `entry` in place: PostgreSQL splits text faster than it parses an array. */
export function serializeEntry(entry) {
  for (const field of TERM_FIELDS) entry[field] = entry[field].join(' ');
  return JSON.stringify(entry);
}

/** Inserts the serialized results of `buildSearchEntry` through a stage. */
export async function insertEntries(database, entriesJson, stageId = 0) {
  await database.query(
    `WITH entries AS (
       SELECT id, $2::integer AS stage_id, "textHash", "categorySetId", "defaultRank", "titleWordCount", "isAccessory",
         "isDiscontinued", "isSpare", sku, "categoryId", "partialCodes", "codeKeys",
         ${TERM_FIELDS.map((field) => `array_to_tsvector(string_to_array("${field}", ' ')) AS "${field}"`)}
       FROM json_to_recordset($1) AS entry (id uuid, "textHash" uuid, "categorySetId" integer, "defaultRank" integer,
         "titleWordCount" smallint, "isAccessory" boolean, "isDiscontinued" boolean, "isSpare" boolean, sku text,
         "categoryId" text, "partialCodes" text, "codeKeys" text[], ${TERM_FIELDS.map((field) => `"${field}" text`)})
     ), descriptions AS (
       INSERT INTO search_descriptions SELECT id, "categorySetId", "descriptionTerms", stage_id FROM entries
     ), codes AS (INSERT INTO search_codes SELECT id, unnest("codeKeys"), stage_id FROM entries)
     INSERT INTO search_entries (product_id, text_hash, category_set_id, default_rank, title_word_count, is_accessory,
       is_discontinued, is_spare, sku, category_id, kind_terms, title_terms, terms, partial_codes, stage_id)
     SELECT id, "textHash", "categorySetId", "defaultRank", "titleWordCount", "isAccessory", "isDiscontinued",
       "isSpare", sku, "categoryId", "kindTerms", "titleTerms", "terms", "partialCodes", stage_id FROM entries`,
    [entriesJson, stageId],
  );
}

/** Returns the `categorySetId`, `categoryId`, `terms`, `titleTerms` and `kindTerms` of each deleted entry. */
export async function deleteEntries(transaction, productIds) {
  const { rows } = await transaction.query(
    `WITH descriptions AS (DELETE FROM search_descriptions WHERE product_id = ANY($1)),
     codes AS (DELETE FROM search_codes WHERE product_id = ANY($1))
     DELETE FROM search_entries WHERE product_id = ANY($1)
     RETURNING category_set_id AS "categorySetId", category_id AS "categoryId", to_json(tsvector_to_array(terms)) AS terms,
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
