/** The ranking, for `queryList`. docs/search.md explains it. */
import { CODE_RANKS } from '../text/codes.js';
import { buildLookupExpression, IS_KIND_ASKED_FOR } from './lookupQueries.js';
import { buildRankingParameters, isShortPrefix } from './rankingParameters.js';
import {
  DESCRIPTION_WEIGHT,
  DISCONTINUED_PENALTY,
  FIELD_WEIGHTS,
  LEADER_COUNT,
  MIN_SHARE_OF_BEST,
  MIN_SHARE_OF_LAST_LEADER,
  OWN_KIND_BONUS,
  SAME_LENGTH_BONUS,
  SAME_WORDING_BONUS,
} from './weights.js';

const MAX_CATEGORY_COUNT = 4;

function buildKeywordScore(index) {
  const cases = Object.entries(FIELD_WEIGHTS).map(
    ([column, weight]) => `WHEN ${column} @@ $exact${index}::tsquery THEN ${weight}
      WHEN ${column} @@ loose_${index} THEN ${weight} * $looseFactor${index}::float8`,
  );
  return `weight_${index} * CASE ${cases.join(' ')}
    WHEN product_id IN (SELECT unnest(described_ids) FROM lookup) THEN ${DESCRIPTION_WEIGHT} ELSE 0 END`;
}

const KIND_FACTOR = `CASE WHEN kind_terms @@ kind_query THEN 1
  WHEN is_accessory THEN $accessoryFactor::float8 ELSE $equipmentFactor::float8 END`;

/** Decides the order of results, but not which products are results. */
const PREFERENCE = `1 + CASE WHEN title_terms @@ $wordingQuery::tsquery THEN ${OWN_KIND_BONUS + SAME_WORDING_BONUS}::float8
    WHEN title_terms @@ $headTermQuery::tsquery THEN ${OWN_KIND_BONUS} ELSE 0 END
  + ${SAME_LENGTH_BONUS}::float8 * (title_word_count = $wordCount::integer)::integer
  - ${DISCONTINUED_PENALTY}::float8 * is_discontinued::integer`;

/** Defines `candidates`. Products that score alike form one row, so each later step reads tens of rows, not thousands. */
function buildCandidateExpression(keywordIndexes, scopeCondition = 'true') {
  return `candidates AS MATERIALIZED (
    SELECT candidate.* FROM lookup CROSS JOIN LATERAL (
      SELECT category_set_id, is_spare, least(
          code_ranks[array_position(coded_ids, product_id)],
          CASE WHEN is_code AND partial_codes LIKE code_pattern THEN ${CODE_RANKS.partialCode} ELSE ${CODE_RANKS.none} END
        ) AS code_rank,
        (${IS_KIND_ASKED_FOR} AND (is_covered AND $hasOnlyWords::boolean OR terms @@ full_query)) IS TRUE AS is_full,
        (${keywordIndexes.map(buildKeywordScore).join(' + ') || 0}) * ${KIND_FACTOR} AS text_score, ${PREFERENCE} AS preference,
        category_id, count(*)::integer AS product_count,
        array_agg(product_id) AS product_ids, array_agg(default_rank) AS default_ranks, array_agg(sku) AS skus
      FROM search_entries WHERE ${scopeCondition} AND (
        terms @@ candidate_query
        OR partial_codes LIKE CASE WHEN is_code OR NOT is_covered THEN code_pattern END
        OR product_id = ANY(coded_ids[:cardinality(array_remove(code_ranks, ${CODE_RANKS.skuPrefix}))] || described_ids)
      ) GROUP BY 1, 2, 3, 4, 5, 6, 7
    ) AS candidate
  )`;
}

const IS_CLOSE = `(code_rank < ${CODE_RANKS.none} OR text_score >= min_score)`;

// full_score lifts the near matches that are filed beside a full one.
// The 1 keeps a category of one product from matching in full. Spares score far below the appliance that a text
// names, but someone who asks for spares expects them.
const SCORE_EXPRESSIONS = `category_scores AS MATERIALIZED (
    SELECT category_id, coalesce(max(text_score) FILTER (WHERE is_full), 0) AS full_score, sum(text_score * product_count)
      / (SELECT entry_count + 1 FROM search_words WHERE word = '#' || category_id) AS mean_score
    FROM candidates GROUP BY category_id
  ), scored AS MATERIALIZED (
    SELECT candidates.*, ((text_score + mean_score + full_score) * preference * 1000)::bigint AS score
    FROM candidates JOIN category_scores USING (category_id)
  ), leaders AS MATERIALIZED (
    SELECT max(text_score) AS best_score,
      greatest(${MIN_SHARE_OF_LAST_LEADER} * min(text_score), ${MIN_SHARE_OF_BEST.result} * max(text_score)) AS min_score
    FROM (
      SELECT text_score, generate_series(1, product_count) FROM scored ORDER BY is_full DESC, score DESC, text_score LIMIT ${LEADER_COUNT}
    ) AS leader
  ), result_groups AS MATERIALIZED (
    SELECT CASE WHEN is_spare THEN 'spare' ELSE 'product' END AS type, ${IS_CLOSE} AS is_close,
      is_full OR code_rank < ${CODE_RANKS.none} AS is_full, product_count, product_ids, default_ranks, skus,
      ((2 * code_rank + 2 - is_full::integer) * 1000000 - score) * 100000 AS group_key
    FROM leaders, scored WHERE ${IS_CLOSE} OR is_spare AND text_score >= ${MIN_SHARE_OF_BEST.spare} * best_score
  )`;

const CATEGORIES_COLUMN = `to_json(ARRAY(
  SELECT (SELECT json_build_object('id', id, 'name', name) FROM categories WHERE id = category_id COLLATE "default" LIMIT 1)
  FROM category_scores WHERE mean_score > ${MIN_SHARE_OF_BEST.category} * (SELECT best_score FROM leaders)
  ORDER BY mean_score DESC, category_id LIMIT ${MAX_CATEGORY_COUNT}
)) AS categories`;

function buildRankingSql(shape, scopeCondition) {
  const counts = shape.keywordIndexes.map((index) => `count_${index}`);
  return {
    expressions: [
      buildLookupExpression(shape, scopeCondition),
      buildCandidateExpression(shape.keywordIndexes, scopeCondition),
      SCORE_EXPRESSIONS,
    ],
    columns: [
      CATEGORIES_COLUMN,
      `(SELECT json_build_object('codedIds', coded_ids, 'codeRanks', code_ranks, 'entryCounts', json_build_array(${counts}))
        FROM lookup) AS lookup`,
    ],
  };
}

/**
 * Ranks by `reading`: a `text`, its `search` from `parseSearchText`, and the `configuredIds` of the products of which
 * it is a configured SKU. Adds the columns `categories` and `lookup`: `{ codedIds, codeRanks, entryCounts }`.
 */
export function createRanking(reading) {
  const { search } = reading;
  return {
    shape: { keywordIndexes: [...search.keywords.keys()], isShortPrefix: isShortPrefix(search) },
    values: buildRankingParameters(reading),
    buildSql: buildRankingSql,
  };
}
