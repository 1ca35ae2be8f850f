/** The first part of the ranking's statement: what the index knows about the text, before any product is scored. */
import { CODE_RANKS, listLookupKeys } from '../text/codes.js';
import { SPARE_TERM } from '../text/markerTerms.js';
import { quoteTerm } from '../text/words.js';
import { buildCodeMatchQuery } from './codeQueries.js';
import {
  buildAllKeywordsQuery,
  buildExactQuery,
  buildKeywordQuery,
  buildKindQuery,
  buildLooseQuery,
  buildPartialCodePattern,
  isTypedAsCode,
} from './termQueries.js';
import { LEADER_COUNT } from './weights.js';

const MAX_DESCRIPTION_MATCHES = 1000;
const MAX_SHORT_PREFIX_LENGTH = 3;
const MAX_COMPLETION_COUNT = 10;
// A word that more entries have is common.
const COMMON_ENTRY_COUNT = 100;
const [TOTAL_INDEX, HEAD_INDEX] = [-1, -2];
const LAST_CHARACTER = '\u{10FFFF}';

/** Lists `[index, firstWord, lastWord]` for each range of search_words that counts `keyword`. */
function listWordRanges({ exactTerms, prefix, isCounted }, index) {
  if (!isCounted) return [];
  const terms = exactTerms.filter((term) => !prefix || !term.startsWith(prefix));
  return [
    ...terms.map((term) => [index, term, term]),
    ...(prefix ? [[index, prefix, prefix + LAST_CHARACTER]] : []),
  ];
}

/** Selects `count_N` and `weight_N` for each keyword, their greatest `kind_count`, and the `head_count` of `kindTerm`. */
function buildFrequencyQuery({ keywords, kindTerm }, { bind }) {
  const ranges = [
    ...keywords.flatMap(listWordRanges),
    [TOTAL_INDEX, '*', '*'],
    [HEAD_INDEX, kindTerm, kindTerm],
  ];
  const listColumn = (columnIndex) => ranges.map((range) => range[columnIndex]);
  const arrays = ['integer[]', 'text[]', 'text[]'].map((type, index) => bind(listColumn(index), type));
  const buildCount = (index) => `coalesce(max(entry_count) FILTER (WHERE keyword_index = ${index}), 0)`;
  // The constants keep the words of a small catalogue about equally rare.
  const columns = keywords.map(
    ({ importance }, index) => `${buildCount(index)} AS count_${index}, ${bind(importance, 'float8')}
      * ln(1 + (${buildCount(TOTAL_INDEX)} + 1000)::float8 / (${buildCount(index)} + 20)) AS weight_${index}`,
  );
  return `SELECT ${['max(kind_count) AS kind_count', `${buildCount(HEAD_INDEX)} AS head_count`, ...columns]}
    FROM unnest(${arrays}) AS range (keyword_index, first_word, last_word)
    CROSS JOIN LATERAL (SELECT * FROM search_words WHERE word BETWEEN first_word AND last_word OFFSET 0) AS word`;
}

function isShortPrefix({ keywords, headTerm }) {
  const [{ isCounted, prefix } = {}] = keywords;
  return keywords.length === 1 && !headTerm && isCounted && prefix?.length <= MAX_SHORT_PREFIX_LENGTH;
}

/** Two or three letters start too many words to score them all, so the commonest kinds stand for them. */
function buildCompletionQuery(keyword, { bind, bindHidden }) {
  const order = 'ORDER BY kind_count DESC, title_count DESC, word';
  return `SELECT query AS loose_0, query AS all_query, query AS kind_query FROM (
    SELECT concat_ws('|', ${bind(buildExactQuery(keyword))}, string_agg(quote_literal(word), '|'))::tsquery AS query FROM (
      SELECT word, sum(entry_count) OVER (${order}) AS running_count, entry_count FROM (
        SELECT word, entry_count, title_count, kind_count FROM search_words
        WHERE word BETWEEN ${bindHidden(keyword.prefix)} AND ${bindHidden(keyword.prefix + LAST_CHARACTER)}
        ${order} LIMIT ${MAX_COMPLETION_COUNT}
      ) AS word
    ) AS completion WHERE running_count <= greatest(entry_count, ${COMMON_ENTRY_COUNT})
  ) AS completed`;
}

/** Selects the tsqueries `all_query`, `kind_query`, and `loose_N` for each keyword. */
function buildTermQuery(search, parameters) {
  if (isShortPrefix(search)) return buildCompletionQuery(search.keywords[0], parameters);
  const bindQuery = (query, name) => `${parameters.bind(query, 'tsquery')} AS ${name}`;
  return `SELECT ${[
    bindQuery(buildAllKeywordsQuery(search), 'all_query'),
    bindQuery(buildKindQuery(search), 'kind_query'),
    ...search.keywords.map((keyword, index) => bindQuery(buildLooseQuery(keyword), `loose_${index}`)),
  ]} OFFSET 0`;
}

/** Selects `is_covered`: whether enough products of the right kind have every keyword for no other to come close. */
function buildCoverageQuery({ keywords, headTerm }, { bind, scopeCondition }) {
  const isKnownFromCounts = keywords.length === 1 && !scopeCondition;
  return `SELECT ${isKnownFromCounts ? `(kind_count >= ${LEADER_COUNT}) IS TRUE OR` : ''} EXISTS (
    SELECT FROM (SELECT * FROM search_entries WHERE terms @@ all_query OFFSET 0) AS entry
    WHERE ${scopeCondition ?? 'true'}
      AND (kind_terms @@ kind_query OR NOT (is_accessory OR ${bind(Boolean(headTerm), 'boolean')}))
      AND (title_terms || kind_terms) @@ all_query
    OFFSET ${LEADER_COUNT - 1}
  ) AS is_covered OFFSET 0`;
}

/** Lists, as tsquery text or NULL, the keywords that find a product alone: the head, the uncommon ones, or the rarest. */
function listSufficientQueries({ keywords, headTerm }, kindQuery, { bind }) {
  const queries = keywords.map((keyword) => bind(keyword.isDescriptive ? buildKeywordQuery(keyword) : null));
  const counts = queries.map((query, index) => `CASE WHEN ${query} IS NOT NULL THEN count_${index} END`);
  const maxCount = `greatest(${COMMON_ENTRY_COUNT}, CASE WHEN ${bind(!headTerm, 'boolean')} THEN least(${counts}) END)`;
  return keywords.map(
    (
      { isHead },
      index,
    ) => `CASE WHEN ${bind(isHead, 'boolean')} THEN coalesce(${kindQuery}, ${queries[index]})
      WHEN count_${index} <= ${maxCount} THEN ${queries[index]} END`,
  );
}

/** Leaves out what cannot score close to the best. Where the head names a common kind, that is all but it and spares. */
function buildCandidateQuery(search, parameters) {
  if (search.keywords.length === 0) return 'all_query';
  const kindTerm = parameters.bind(search.kindTerm && quoteTerm(search.kindTerm));
  const kindQuery = `CASE WHEN head_count >= ${LEADER_COUNT} THEN ${kindTerm} END`;
  return `CASE WHEN is_covered THEN coalesce(all_query && (${kindQuery} || '|${SPARE_TERM}')::tsquery, all_query)
    ELSE concat_ws('|', all_query, ${listSufficientQueries(search, kindQuery, parameters)})::tsquery END`;
}

/** Selects the products of which `text` is a code, best first: `coded_ids` and their `code_ranks`. Also `is_code` and `code_pattern`. */
function buildCodeQuery({ text, search, configuredIds }, { bind, bindHidden }) {
  const buildArray = (column) => `array_agg(${column} ORDER BY code_rank, product_id)`;
  const configuredMatches =
    configuredIds.length > 0
      ? `UNION ALL SELECT unnest(${bind(configuredIds, 'uuid[]')}), ${CODE_RANKS.configuredSku}`
      : '';
  return `SELECT ${buildArray('product_id')} AS coded_ids, ${buildArray('code_rank')} AS code_ranks,
      ${bind(isTypedAsCode(text, search), 'boolean')} AS is_code, ${bind(buildPartialCodePattern(text))} AS code_pattern
    FROM ((${buildCodeMatchQuery(bindHidden(listLookupKeys(text), 'text[]'))}) ${configuredMatches}) AS code_match`;
}

/**
 * Defines `lookup`, one row with the columns of the queries above, `described_ids` (the products whose title and
 * description have every keyword) and `candidate_query`.
 */
export function buildLookupExpression(reading, parameters) {
  const { search } = reading;
  return `lookup AS MATERIALIZED (
    SELECT *, ${buildCandidateQuery(search, parameters)} AS candidate_query,
      CASE WHEN NOT is_covered THEN ARRAY(
        SELECT * FROM (SELECT product_id FROM search_descriptions WHERE terms @@ all_query OFFSET 0) AS description
        LIMIT ${MAX_DESCRIPTION_MATCHES}
      ) END AS described_ids
    FROM (${buildFrequencyQuery(search, parameters)}) AS frequency,
      (${buildTermQuery(search, parameters)}) AS term,
      (${buildCodeQuery(reading, parameters)}) AS code,
      LATERAL (${buildCoverageQuery(search, parameters)}) AS coverage
  )`;
}
