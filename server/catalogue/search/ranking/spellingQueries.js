import { queryRows } from '../../../platform/database/query.js';

// A shorter word is one edit away from too many others.
export const MIN_CORRECTED_LENGTH = 4;
const MIN_PART_LENGTH = 3;
const MAX_SPELLING_COUNT = 5;
const MAX_DESCRIPTION_COUNT = 3;
const MIN_SIMILARITY = 0.35;
// Of two similar words, the one that titles use is likelier than its synonym.
const SYNONYM_DISTANCE = 0.15;
// Concepts, markers and counters start with a symbol.
const IS_TYPABLE = `word !~ '^[=#*@]'`;

/**
 * Returns `{ descriptionCount, spellings }` for each of `words`, the singulars of `typedWords`.
 * `spellings` are `{ text, entryCount }`: the indexed words one edit away (kinds first, then the longest, since an
 * omitted letter is the commonest typo). Failing that, a word of `unknownWords` gets the two indexed words that it
 * joins, or else the most similar one.
 */
export function listSpellings(database, { words, typedWords, unknownWords }) {
  const spelling = `json_build_object('text', word, 'entryCount', entry_count)`;
  return queryRows(
    database,
    `SELECT (
       SELECT count(*) FROM (
         SELECT FROM (SELECT FROM search_descriptions WHERE terms @@ quote_literal(singular)::tsquery OFFSET 0) AS description
         LIMIT ${MAX_DESCRIPTION_COUNT}
       ) AS sample
     ) AS "descriptionCount", CASE WHEN length(typed) < ${MIN_CORRECTED_LENGTH} THEN '[]' ELSE coalesce(
       (SELECT json_agg(${spelling}) FROM (
          SELECT * FROM search_words WHERE variants && (list_spelling_variants(singular) || list_spelling_variants(typed))
            AND word <> singular AND ${IS_TYPABLE}
          ORDER BY left(word, 1) <> left(typed, 1), kind_count = 0, length(word) DESC, title_count DESC, word
          LIMIT ${MAX_SPELLING_COUNT}
        ) AS neighbour),
       CASE WHEN singular <> ALL((SELECT $2::text[])::text[]) THEN '[]'::json END,
       (SELECT json_build_array(${spelling}) FROM (
          SELECT overlay(typed PLACING ' ' FROM split_index + 1 FOR 0) AS word,
            (SELECT entry_count FROM search_words WHERE word = left(typed, split_index))
              + (SELECT entry_count FROM search_words WHERE word = substr(singular, split_index + 1)) AS entry_count
          FROM generate_series(${MIN_PART_LENGTH}, length(typed) - ${MIN_PART_LENGTH}) AS split_index LIMIT 30
        ) AS pair WHERE entry_count > 0 ORDER BY entry_count DESC LIMIT 1),
       (SELECT json_build_array(${spelling}) FROM search_words
        WHERE word % typed AND similarity(word, typed) >= ${MIN_SIMILARITY} AND ${IS_TYPABLE}
        ORDER BY (word <-> typed) + ${SYNONYM_DISTANCE} * (title_count = 0)::integer, word LIMIT 1),
       '[]'
     ) END AS spellings
     FROM unnest((SELECT $1::text[]), (SELECT $3::text[])) WITH ORDINALITY AS query (singular, typed, word_index) ORDER BY word_index`,
    [words, unknownWords, typedWords],
  );
}
