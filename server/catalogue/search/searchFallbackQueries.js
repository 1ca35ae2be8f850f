/** Queries for a search text that matched nothing. */
import { queryRow } from '../../platform/database/query.js';
import { buildDescriptionQuery, buildWholeWordQuery } from './searchQueries.js';

// A shorter word is one edit away from too many others.
const MIN_CORRECTED_LENGTH = 4;

/**
 * Returns `{ isInDescriptions, corrections }`, where `corrections[index]` lists the replacements for `words[index]`.
 * A word that starts no known word is replaced by the known words one edit away (longest first, since an omitted
 * letter is the commonest typo), or failing that by the most similar one. Numbers are never corrected.
 */
export function findSearchFallbacks(database, text, words) {
  return queryRow(
    database,
    `SELECT ARRAY(${buildDescriptionQuery('(SELECT $1::text)')}) <> '{}' AS "isInDescriptions",
       json_agg(CASE
         WHEN length(typed) < ${MIN_CORRECTED_LENGTH} OR typed ~ '^[0-9]'
           OR (SELECT min(word) FROM search_words WHERE word >= typed) ^@ typed THEN '{}'
         ELSE coalesce(
           (SELECT array_agg(word ORDER BY length(word) DESC, word <-> typed, word) FROM search_words
            WHERE variants && (SELECT list_spelling_variants(typed))),
           ARRAY(SELECT word FROM search_words WHERE word % typed ORDER BY word <-> typed, word LIMIT 1))
       END ORDER BY word_index) AS corrections
     FROM unnest((SELECT $2::text[])) WITH ORDINALITY AS query (typed, word_index)`,
    [text, words],
  );
}

/** Returns the first of `wordLists` whose words all belong to one product, or undefined. */
export async function findMatchingWordList(database, wordLists) {
  // EXISTS would invite a sequential scan, and most lists match nothing. A count uses the index.
  const row = await queryRow(
    database,
    `SELECT list_number AS "listNumber" FROM unnest((SELECT $1::tsquery[])) WITH ORDINALITY AS list (query, list_number)
     WHERE (SELECT count(*) FROM product_listings WHERE terms @@ query) > 0 ORDER BY list_number LIMIT 1`,
    [wordLists.map(buildWholeWordQuery)],
  );
  return row && wordLists[row.listNumber - 1];
}
