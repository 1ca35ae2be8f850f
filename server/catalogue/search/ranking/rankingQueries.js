/** The ranking, as a source for `queryList`. docs/search.md explains it. */
import { CODE_RANKS } from '../text/codes.js';
import { quoteTerm } from '../text/words.js';
import { buildLookupExpression } from './lookupQueries.js';
import { buildExactQuery, buildWordingQuery } from './termQueries.js';
import {
  ACCESSORY_FACTORS,
  CATEGORY_MEAN_WEIGHT,
  DESCRIPTION_WEIGHT,
  DISCONTINUED_PENALTY,
  FIELD_WEIGHTS,
  LEADER_COUNT,
  MIN_SHARE_OF_BEST,
  MIN_SHARE_OF_LAST_LEADER,
  OTHER_KIND_FACTOR,
  OWN_KIND_BONUS,
  SAME_WORDING_BONUS,
} from './weights.js';

const MAX_CATEGORY_COUNT = 4;

function buildKeywordScore(keyword, index, { bind }) {
  const [exactQuery, looseFactor] = [
    bind(buildExactQuery(keyword), 'tsquery'),
    bind(keyword.looseFactor, 'float8'),
  ];
  const cases = Object.entries(FIELD_WEIGHTS).map(
    ([column, weight]) => `WHEN ${column} @@ ${exactQuery} THEN ${weight}
      WHEN ${column} @@ loose_${index} THEN ${weight} * ${looseFactor}`,
  );
  return `weight_${index} * CASE ${cases.join(' ')}
    WHEN product_id IN (SELECT unnest(described_ids) FROM lookup) THEN ${DESCRIPTION_WEIGHT} ELSE 0 END`;
}

function buildTextScore({ keywords, intent }, parameters) {
  const keywordScores = keywords.map((keyword, index) => buildKeywordScore(keyword, index, parameters));
  const accessoryFactor = ACCESSORY_FACTORS[intent];
  return `(${keywordScores.join(' + ') || 0}) * CASE WHEN kind_terms @@ kind_query THEN 1
    WHEN is_accessory THEN ${parameters.bind(accessoryFactor, 'float8')} ELSE ${OTHER_KIND_FACTOR} END`;
}

/** Decides the order of results, but not which products are results. */
function buildPreference(search, { bind }) {
  const hasWording = `title_terms @@ ${bind(buildWordingQuery(search), 'tsquery')}`;
  const hasSynonym = `title_terms @@ ${bind(search.headTerm && quoteTerm(search.headTerm), 'tsquery')}`;
  return `1 + CASE WHEN ${hasWording} THEN ${OWN_KIND_BONUS + SAME_WORDING_BONUS}::float8 WHEN ${hasSynonym} THEN ${OWN_KIND_BONUS} ELSE 0 END
    + ${SAME_WORDING_BONUS}::float8 * (title_word_count = ${bind(search.wordCount, 'integer')})::integer
    - ${DISCONTINUED_PENALTY}::float8 * is_discontinued::integer`;
}

/** Defines `candidates`. Products that score alike form one row, so each later step reads tens of rows, not thousands. */
function buildCandidateExpression(search, parameters) {
  return `candidates AS MATERIALIZED (
    SELECT candidate.* FROM lookup CROSS JOIN LATERAL (
      SELECT category_set_id, is_spare, least(
          code_ranks[array_position(coded_ids, product_id)],
          CASE WHEN is_code AND partial_codes LIKE code_pattern THEN ${CODE_RANKS.partialCode} ELSE ${CODE_RANKS.none} END
        ) AS code_rank,
        ${buildTextScore(search, parameters)} AS text_score, ${buildPreference(search, parameters)} AS preference,
        min(category_id COLLATE "C") AS category_id, count(*)::integer AS product_count, array_agg(product_id) AS product_ids
      FROM search_entries WHERE ${parameters.scopeCondition ?? 'true'} AND (
        terms @@ candidate_query
        OR partial_codes LIKE CASE WHEN is_code OR NOT is_covered THEN code_pattern END
        OR product_id = ANY(coded_ids[:cardinality(array_remove(code_ranks, ${CODE_RANKS.skuPrefix}))] || described_ids)
      ) GROUP BY 1, 2, 3, 4, 5
    ) AS candidate
  )`;
}

const IS_CLOSE = `(code_rank < ${CODE_RANKS.none} OR text_score >= min_score)`;

// The 1 keeps a category of one product from matching in full. Spares score far below the appliance that a text
// names, but someone who asks for spares expects them.
const SCORE_EXPRESSIONS = `category_scores AS MATERIALIZED (
    SELECT category_id, sum(text_score * product_count)
      / (SELECT entry_count + 1 FROM search_words WHERE word = '#' || category_id) AS mean_score
    FROM candidates GROUP BY category_id
  ), scored AS MATERIALIZED (
    SELECT candidates.*, ((text_score + ${CATEGORY_MEAN_WEIGHT} * mean_score) * preference * 1000)::bigint AS score
    FROM candidates JOIN category_scores USING (category_id)
  ), leaders AS MATERIALIZED (
    SELECT max(text_score) AS best_score,
      greatest(${MIN_SHARE_OF_LAST_LEADER} * min(text_score), ${MIN_SHARE_OF_BEST.result} * max(text_score)) AS min_score
    FROM (
      SELECT text_score, generate_series(1, product_count) FROM scored ORDER BY score DESC, text_score LIMIT ${LEADER_COUNT}
    ) AS leader
  ), result_groups AS MATERIALIZED (
    SELECT CASE WHEN is_spare THEN 'spare' ELSE 'product' END AS type, ${IS_CLOSE} AS is_close,
      ((code_rank + 1) * 1000000 - score) * 100000 AS group_key, product_count, product_ids
    FROM leaders, scored WHERE ${IS_CLOSE} OR is_spare AND text_score >= ${MIN_SHARE_OF_BEST.spare} * best_score
  )`;

const CATEGORIES_COLUMN = `to_json(ARRAY(
  SELECT (SELECT json_build_object('id', id, 'name', name) FROM categories WHERE id = category_id COLLATE "default" LIMIT 1)
  FROM category_scores WHERE mean_score > ${MIN_SHARE_OF_BEST.category} * (SELECT best_score FROM leaders)
  ORDER BY mean_score DESC, category_id LIMIT ${MAX_CATEGORY_COUNT}
)) AS categories`;

/**
 * Ranks by `reading`: a `text`, its `search` from `parseSearchText`, and the `configuredIds` of the products of which
 * it is a configured SKU. Adds the columns `categories` and `lookup`: `{ codedIds, codeRanks, entryCounts }`.
 */
export function createRankingSource(reading) {
  const countColumns = reading.search.keywords.map((_, index) => `count_${index}`);
  return (parameters) => ({
    hasResultGroups: true,
    expressions: [
      buildLookupExpression(reading, parameters),
      buildCandidateExpression(reading.search, parameters),
      SCORE_EXPRESSIONS,
    ],
    columns: [
      CATEGORIES_COLUMN,
      `(SELECT json_build_object('codedIds', coded_ids, 'codeRanks', code_ranks, 'entryCounts', json_build_array(${countColumns}))
        FROM lookup) AS lookup`,
    ],
  });
}
