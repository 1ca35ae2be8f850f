/** The ranking, as a source for `queryList`. docs/api/catalogue.md explains it. */
import { CODE_RANKS, listLookupKeys } from '../text/codes.js';
import { buildCodeMatchQuery } from './codeQueries.js';
import { bindTermQueries, buildFrequencyExpression } from './keywordQueries.js';
import { buildPartialCodePattern, buildWordingQuery, isTypedAsCode } from './termQueries.js';

/** What a keyword earns in each column. */
const FIELD_WEIGHTS = { kind_terms: 1, title_terms: 0.75, terms: 0.55 };
const DESCRIPTION_WEIGHT = 0.3;

/** What remains of the score of a product that is not of the kind asked for. */
const OTHER_KIND_FACTORS = { equipment: 0.85, accessory: 0.72, accessoryForEquipment: 0.5 };

const CATEGORY_MEAN_WEIGHT = 0.6;
const SAME_WORDING_BONUS = 0.03;
const DISCONTINUED_PENALTY = 0.25;

const LEADER_COUNT = 10;
const MIN_SHARE_OF_LAST_LEADER = 0.8;
const MIN_SHARE_OF_BEST = { overall: 0.35, spare: 0.25 };

const MAX_DESCRIPTION_MATCHES = 1000;
const MAX_CATEGORY_COUNT = 4;
const MIN_CATEGORY_SHARE_OF_BEST = 0.45;

/** Defines `coverage`: whether enough products of the right kind have every keyword for no other to come close. */
function buildCoverageExpression({ headTerm }, queries, { bind, scopeCondition }) {
  return `coverage AS MATERIALIZED (
    SELECT count(*) = ${LEADER_COUNT} AS is_complete FROM (
      SELECT FROM (SELECT * FROM search_entries WHERE terms @@ ${queries.all} OFFSET 0) AS entry
      WHERE title_terms @@ ${queries.all} AND ${scopeCondition}
        AND (kind_terms @@ ${queries.kind} OR NOT (is_accessory OR ${bind(Boolean(headTerm), 'boolean')}))
      LIMIT ${LEADER_COUNT}
    ) AS leader
  )`;
}

function buildTextScore({ keywords, isForEquipment }, queries, { bind }) {
  const keywordScores = keywords.map(({ importance, looseFactor }, index) => {
    const factor = bind(looseFactor, 'float8');
    const cases = Object.entries(FIELD_WEIGHTS).map(
      ([column, weight]) => `WHEN ${column} @@ ${queries.exact[index]} THEN ${weight}
        WHEN ${column} @@ ${queries.loose[index]} THEN ${weight} * ${factor}`,
    );
    return `(SELECT rarity_${index} * ${bind(importance, 'float8')} FROM frequencies)
      * CASE ${cases.join(' ')} WHEN is_described THEN ${DESCRIPTION_WEIGHT} ELSE 0 END`;
  });
  const accessoryFactor = OTHER_KIND_FACTORS[isForEquipment ? 'accessoryForEquipment' : 'accessory'];
  return `(${keywordScores.join(' + ') || 0}) * CASE WHEN kind_terms @@ ${queries.kind} THEN 1
    WHEN is_accessory THEN ${bind(accessoryFactor, 'float8')} ELSE ${OTHER_KIND_FACTORS.equipment} END`;
}

/** Decides the order of results, but not which products are results. */
function buildPreference(search, { bind }) {
  const hasWording = `title_terms @@ ${bind(buildWordingQuery(search), 'tsquery')}`;
  const isWholeTitle = `title_word_count = ${bind(search.wordCount, 'integer')}`;
  return `1 + ${SAME_WORDING_BONUS}::float8 * ((${hasWording} IS TRUE)::integer + (${isWholeTitle})::integer)
    - ${DISCONTINUED_PENALTY}::float8 * is_discontinued::integer`;
}

/** Defines `candidates`: the entries that can be results, each with its `code_rank` and `text_score`. */
function buildCandidateExpression({ text, search, configuredIds }, queries, parameters) {
  const { bind, scopeCondition } = parameters;
  const codeRanks = `(SELECT jsonb_object_agg(product_id, code_rank ORDER BY code_rank DESC) FROM exact_codes)`;
  const codePattern = `(SELECT ${bind(buildPartialCodePattern(text))} FROM coverage
    WHERE ${bind(isTypedAsCode(text, search), 'boolean')} OR NOT is_complete)`;
  return `exact_codes AS MATERIALIZED (
    SELECT * FROM code_matches WHERE code_rank < ${CODE_RANKS.skuPrefix}
    ${configuredIds.length > 0 ? `UNION ALL SELECT unnest(${bind(configuredIds, 'uuid[]')}), ${CODE_RANKS.configuredSku}` : ''}
  ), described AS MATERIALIZED (
    SELECT * FROM (
      SELECT product_id FROM search_descriptions WHERE terms @@ ${queries.all} AND NOT (TABLE coverage) OFFSET 0
    ) AS description LIMIT ${MAX_DESCRIPTION_MATCHES}
  ), candidates AS MATERIALIZED (
    SELECT product_id, type, sku, category_id, default_rank,
      coalesce((${codeRanks} -> product_id::text)::integer, CASE
        WHEN ${bind(isTypedAsCode(text, search), 'boolean')} AND partial_codes LIKE ${bind(buildPartialCodePattern(text))}
        THEN ${CODE_RANKS.partialCode} ELSE ${CODE_RANKS.none} END) AS code_rank,
      ${buildTextScore(search, queries, parameters)} AS text_score, ${buildPreference(search, parameters)} AS preference
    FROM (
      SELECT *, product_id IN (TABLE described) AS is_described FROM search_entries
      WHERE terms @@ (SELECT CASE WHEN is_complete THEN ${queries.all} ELSE ${queries.any} END FROM coverage)
        OR partial_codes LIKE ${codePattern}
        OR product_id = ANY(ARRAY(SELECT product_id FROM exact_codes UNION ALL TABLE described))
      OFFSET 0
    ) AS entry WHERE ${scopeCondition}
  )`;
}

// A category's mean lifts the ovens above the oven accessories. The 1 keeps a category of one from matching in full.
const SCORE_EXPRESSIONS = `category_scores AS MATERIALIZED (
    SELECT category_id, sum(text_score)
      / (SELECT sum(product_count) + 1 FROM category_sets WHERE category_ids[1] = category_id) AS mean_score
    FROM candidates GROUP BY category_id
  ), scored AS MATERIALIZED (
    SELECT candidates.*, (text_score + ${CATEGORY_MEAN_WEIGHT} * mean_score) * preference AS score
    FROM candidates JOIN category_scores USING (category_id)
  ), leaders AS MATERIALIZED (
    SELECT max(text_score) AS best_score,
      greatest(${MIN_SHARE_OF_LAST_LEADER} * min(text_score), ${MIN_SHARE_OF_BEST.overall} * max(text_score)) AS min_score
    FROM (SELECT text_score FROM scored ORDER BY score DESC LIMIT ${LEADER_COUNT}) AS leader
  )`;

const IS_CLOSE = `(code_rank < ${CODE_RANKS.none} OR text_score >= min_score)`;

// Spares score far below the appliance that a text names, but someone who asks for spares expects them.
const RESULTS = `(
  SELECT product_id, type, sku, ${IS_CLOSE} AS is_close,
    ((code_rank + 1) * 1000000 - (score * 1000)::bigint) * 100000 + default_rank AS relevance_key
  FROM leaders, scored WHERE ${IS_CLOSE} OR type = 'spare' AND text_score >= ${MIN_SHARE_OF_BEST.spare} * best_score
)`;

const CATEGORIES_COLUMN = `to_json(ARRAY(
  SELECT (SELECT json_build_object('id', id, 'name', name) FROM categories WHERE id = category_id) FROM category_scores
  WHERE mean_score > ${MIN_CATEGORY_SHARE_OF_BEST} * (SELECT best_score FROM leaders)
  ORDER BY mean_score DESC, category_id LIMIT ${MAX_CATEGORY_COUNT}
)) AS categories`;

/**
 * Ranks by `text` as a code and by `search`, a result of `parseSearchText`. `configuredIds` are the products of which
 * `text` is a configured SKU. Adds the columns `categories`, `codeMatches`, and `entryCounts` by keyword.
 */
export function createRankingSource({ text, search, configuredIds = [] }) {
  return (parameters) => {
    const queries = bindTermQueries(search, parameters);
    const countColumns = search.keywords.map((_, index) => `count_${index}`);
    return {
      expressions: [
        buildFrequencyExpression(search.keywords, parameters),
        queries.expression,
        `code_matches AS MATERIALIZED (${buildCodeMatchQuery(parameters.bindHidden(listLookupKeys(text), 'text[]'))})`,
        buildCoverageExpression(search, queries, parameters),
        buildCandidateExpression({ text, search, configuredIds }, queries, parameters),
        SCORE_EXPRESSIONS,
      ],
      results: RESULTS,
      columns: [
        CATEGORIES_COLUMN,
        `to_json(ARRAY(SELECT json_build_object('productId', product_id, 'codeRank', code_rank) FROM code_matches)) AS "codeMatches"`,
        `(SELECT json_build_array(${countColumns}) FROM frequencies) AS "entryCounts"`,
      ],
    };
  };
}
