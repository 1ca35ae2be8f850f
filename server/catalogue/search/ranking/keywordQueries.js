/** The part of the ranking's statement that reads search_words. */
import {
  buildAllKeywordsQuery,
  buildAnyKeywordQuery,
  buildExactQuery,
  buildKindQuery,
  buildLooseQuery,
} from './termQueries.js';

const MAX_COMPLETION_COUNT = 10;
const COMPLETED_ENTRY_TARGET = 100;
const MAX_SHORT_PREFIX_LENGTH = 3;
const LAST_CHARACTER = '\u{10FFFF}';

/** Defines `frequencies`: for each keyword, its `count_N` of entries and its `rarity_N`. */
export function buildFrequencyExpression(keywords, { bind }) {
  const ranges = keywords.flatMap(({ exactTerms, prefix, isCounted }, index) => {
    const termRanges = exactTerms
      .filter((term) => !term.startsWith(prefix ?? ' '))
      .map((term) => [index, term, term]);
    return isCounted ? [...termRanges, ...(prefix ? [[index, prefix, prefix + LAST_CHARACTER]] : [])] : [];
  });
  ranges.push([-1, '*', '*']);
  const arrays = ['integer[]', 'text[]', 'text[]'].map((type, column) =>
    bind(
      ranges.map((range) => range[column]),
      type,
    ),
  );
  const buildCount = (index) => `coalesce(max(entry_count) FILTER (WHERE keyword_index = ${index}), 0)`;
  // The constants keep the words of a small catalogue about equally rare.
  const columns = keywords.map(
    (_, index) => `${buildCount(index)} AS count_${index},
      ln(1 + (${buildCount(-1)} + 1000)::float8 / (${buildCount(index)} + 20)) AS rarity_${index}`,
  );
  return `frequencies AS MATERIALIZED (
    SELECT ${['count(*)', ...columns]} FROM unnest(${arrays}) AS range (keyword_index, first_word, last_word)
    CROSS JOIN LATERAL (SELECT entry_count FROM search_words WHERE word BETWEEN first_word AND last_word OFFSET 0) AS word
  )`;
}

/** Two or three letters start too many words to score them all, so the commonest kinds stand for them. */
function buildCompletionExpression({ prefix }, exactQuery, { bindHidden }) {
  return `completions AS MATERIALIZED (
    SELECT concat_ws('|', ${exactQuery}, string_agg(quote_literal(word), '|'))::tsquery FROM (
      SELECT word, sum(entry_count) OVER (ORDER BY kind_count DESC, entry_count DESC, word) - entry_count AS earlier_count
      FROM search_words WHERE word BETWEEN ${bindHidden(prefix)} AND ${bindHidden(prefix + LAST_CHARACTER)}
      ORDER BY kind_count DESC, entry_count DESC, word LIMIT ${MAX_COMPLETION_COUNT}
    ) AS completion WHERE earlier_count < ${COMPLETED_ENTRY_TARGET}
  )`;
}

function isShortPrefix({ keywords: [keyword, ...otherKeywords], headTerm }) {
  return (
    otherKeywords.length === 0 &&
    !headTerm &&
    keyword?.isCounted &&
    keyword.prefix?.length <= MAX_SHORT_PREFIX_LENGTH
  );
}

/** Returns the SQL of each tsquery, and the optional `expression` that it reads. */
export function bindTermQueries(search, parameters) {
  const { bind, bindHidden } = parameters;
  const exact = search.keywords.map((keyword) => bind(buildExactQuery(keyword), 'tsquery'));
  if (isShortPrefix(search)) {
    const query = '(TABLE completions)';
    const expression = buildCompletionExpression(search.keywords[0], exact[0], parameters);
    return { expression, exact, loose: [query], all: query, any: query, kind: query };
  }
  return {
    exact,
    loose: search.keywords.map((keyword) => bind(buildLooseQuery(keyword), 'tsquery')),
    all: bindHidden(buildAllKeywordsQuery(search), 'tsquery'),
    any: bind(buildAnyKeywordQuery(search), 'tsquery'),
    kind: bind(buildKindQuery(search), 'tsquery'),
  };
}
