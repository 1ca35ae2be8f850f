/** The first part of the ranking's statement: the index lookups for the text, before any product is scored. */
import { hideParameter } from '../lists/runListStatement.js';
import { CODE_RANKS } from '../text/codes.js';
import { SPARE_TERM } from '../text/markerTerms.js';
import { buildCodeMatchQuery } from './codeQueries.js';
import { LEADER_COUNT } from './weights.js';

const MAX_DESCRIPTION_MATCHES = 200;
const MAX_COMPLETION_COUNT = 10;
// A word that more entries have is common.
const COMMON_ENTRY_COUNT = 100;

export const [TOTAL_INDEX, HEAD_INDEX] = [-1, -2];

/** Selects `count_N` and `weight_N` for each keyword, the `head_count` of the kind asked for, and the first keyword's `name_count`. */
function buildFrequencyQuery(indexes) {
  const buildCount = (index, column = 'entry_count') =>
    `coalesce(max(${column}) FILTER (WHERE keyword_index = ${index}), 0)`;
  // The constants keep the words of a small catalogue about equally rare.
  const columns = indexes.map(
    (index) => `${buildCount(index)} AS count_${index}, $importance${index}::float8
      * ln(1 + (${buildCount(TOTAL_INDEX)} + 1000)::float8 / (${buildCount(index)} + 20)) AS weight_${index},`,
  );
  return `SELECT ${columns.join('')} ${buildCount(HEAD_INDEX)} AS head_count, ${buildCount(0, 'greatest(kind_count, title_count)')} AS name_count
    FROM (
      SELECT unnest($rangeIndexes::integer[]) AS keyword_index, unnest($firstWords::text[]) AS first_word, unnest($lastWords::text[]) AS last_word
    ) AS range CROSS JOIN LATERAL (SELECT * FROM search_words WHERE word BETWEEN first_word AND last_word OFFSET 0) AS word`;
}

const COMPLETION_ORDER = 'ORDER BY kind_count DESC, title_count DESC, word';

/** Two or three letters start too many words to score them all, so the commonest kinds stand for them. */
const COMPLETED_TERM_QUERY = `SELECT query AS loose_0, query AS all_query, query AS full_query, query AS kind_query FROM (
  SELECT concat_ws('|', $exact0::tsquery, string_agg(quote_literal(word), '|'))::tsquery AS query FROM (
    SELECT word, sum(entry_count) OVER (${COMPLETION_ORDER}) AS running_count, entry_count FROM (
      SELECT word, entry_count, title_count, kind_count FROM search_words
      WHERE word BETWEEN ${hideParameter('firstCompletion')} AND ${hideParameter('lastCompletion')}
      ${COMPLETION_ORDER} LIMIT ${MAX_COMPLETION_COUNT}
    ) AS word
  ) AS completion WHERE running_count <= greatest(entry_count, ${COMMON_ENTRY_COUNT})
) AS completed`;

function buildTermQuery(indexes) {
  return `SELECT ${indexes.map((index) => `$loose${index}::tsquery AS loose_${index},`).join('')}
    $allQuery::tsquery AS all_query, $fullQuery::tsquery AS full_query, $kindQuery::tsquery AS kind_query OFFSET 0`;
}

/** A text without a head asks for any equipment. A full match is of the kind asked for and has every keyword. */
export const IS_KIND_ASKED_FOR = '(NOT (is_accessory OR $hasHead::boolean) OR kind_terms @@ kind_query)';

/** Selects `is_covered`: whether there are enough full matches for no product that lacks a keyword to come close. */
function buildCoverageQuery(indexes, scopeCondition) {
  if (indexes.length === 1 && !scopeCondition) return `SELECT name_count >= ${LEADER_COUNT} AS is_covered`;
  return `SELECT EXISTS (
    SELECT FROM (SELECT * FROM search_entries WHERE terms @@ full_query OFFSET 0) AS entry
    WHERE ${scopeCondition ?? 'true'} AND ${IS_KIND_ASKED_FOR} OFFSET ${LEADER_COUNT - 1}
  ) AS is_covered OFFSET 0`;
}

/** Lists, as tsquery text or NULL, the keywords that find a product alone: the head, the uncommon ones, or the rarest. */
function listSufficientQueries(indexes, kindQuery) {
  const counts = indexes.map(
    (index) => `CASE WHEN $descriptive${index}::text IS NOT NULL THEN count_${index} END`,
  );
  const maxCount = `greatest(${COMMON_ENTRY_COUNT}, CASE WHEN NOT $hasHead::boolean THEN least(${counts}) END)`;
  return [
    `coalesce(${kindQuery}, $headQuery::text)`,
    ...indexes.map((index) => `CASE WHEN count_${index} <= ${maxCount} THEN $descriptive${index}::text END`),
  ];
}

/** Leaves out what cannot score close to the best. Where the text names a common kind, that is all but it and spares. */
function buildCandidateQuery(indexes, scopeCondition) {
  // Without a head, the full matches of a scope may include none of the kind that head_count counts.
  const kindQuery = `CASE WHEN head_count >= ${LEADER_COUNT} ${scopeCondition ? 'AND $hasHead::boolean' : ''} THEN $kindMarkerQuery::text END`;
  return `CASE WHEN is_covered THEN coalesce(all_query && (${kindQuery} || '|${SPARE_TERM}')::tsquery, all_query)
    ELSE nullif(concat_ws('|', all_query, ${listSufficientQueries(indexes, kindQuery)}), '')::tsquery END`;
}

/** Selects the products of which the text is a code, best first: `coded_ids` and their `code_ranks`. */
const CODE_QUERY = `SELECT array_agg(product_id) AS coded_ids, array_agg(code_rank) AS code_ranks,
    $isCode::boolean AS is_code, $codePattern::text AS code_pattern
  FROM (
    (${buildCodeMatchQuery(hideParameter('codeKeys', 'text[]'))})
    UNION ALL SELECT unnest($configuredIds::uuid[]), ${CODE_RANKS.configuredSku} ORDER BY code_rank
  ) AS code_match`;

/**
 * Defines `lookup`, one row with the columns of the queries above, `described_ids` (the products whose title and
 * description have every keyword) and `candidate_query`.
 */
export function buildLookupExpression({ keywordIndexes, isShortPrefix }, scopeCondition) {
  return `lookup AS MATERIALIZED (
    SELECT *, ${buildCandidateQuery(keywordIndexes, scopeCondition)} AS candidate_query,
      CASE WHEN NOT is_covered THEN ARRAY(
        SELECT product_id FROM (
          SELECT * FROM search_descriptions WHERE terms @@ ${hideParameter('descriptionQuery', 'tsquery')} OFFSET 0
        ) AS description WHERE ${scopeCondition ?? 'true'} LIMIT ${MAX_DESCRIPTION_MATCHES}
      ) END AS described_ids
    FROM (${buildFrequencyQuery(keywordIndexes)}) AS frequency,
      (${isShortPrefix ? COMPLETED_TERM_QUERY : buildTermQuery(keywordIndexes)}) AS term,
      (${CODE_QUERY}) AS code,
      LATERAL (${buildCoverageQuery(keywordIndexes, scopeCondition)}) AS coverage
  )`;
}
