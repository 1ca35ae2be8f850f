/** Builds the one statement that returns a page of products with its counts. */
import { buildFacetGroupsColumn, FACET_COLUMNS } from './facets.js';
import {
  buildSizePaths,
  buildUnknownSizeCondition,
  FILTER_CONDITIONS,
  joinConditions,
  listCategorySetExpressions,
  SCOPE_CONDITIONS,
} from './filters.js';
import { hideParameter, runListStatement } from './runListStatement.js';
import { buildListingScope, LEADING_SCOPE, RANKED_SCOPE } from './scopeQueries.js';
import { SUMMARY_QUERY } from './summaryQueries.js';

// Every key ascends, so one cursor comparison serves all. Quote-only products come last in both price orders.
const SORT_KEYS = {
  relevance: 'relevance_key',
  priceAsc: 'coalesce(min_price_pence, 9999999999999)',
  priceDesc: 'coalesce(-min_price_pence, 1)',
  rating: 'rating_rank',
};
// Exceeds the range of every sort key.
const NEAR_MATCH_OFFSET = 1e14;

export const SORT_ORDERS = Object.keys(SORT_KEYS);

const CONDITION_NAMES = Object.keys({ ...SCOPE_CONDITIONS, ...FILTER_CONDITIONS });

const ROW_COUNTER = { table: 'filtered', aggregate: 'count(*)' };
const GROUP_COUNTER = { table: 'result_groups', aggregate: 'sum(product_count)' };

const selectConditions = (conditions, names) =>
  Object.fromEntries(Object.entries(conditions).filter(([name]) => names.includes(name)));

/** Defines `filtered`, the products that pass every filter but `type`. Facets share one reading of them. */
function buildFilteredExpression({ sort, facets, ranking }, conditions) {
  const offset = ranking && sort !== 'relevance' ? `+ ${NEAR_MATCH_OFFSET} * (NOT is_full)::integer` : '';
  return `filtered AS ${facets ? '' : 'NOT'} MATERIALIZED (
    SELECT ${SORT_KEYS[sort]} ${offset} AS sort_key, ${['product_id', 'type', 'sku', 'is_close', ...(facets ? FACET_COLUMNS : [])]}
    FROM scope WHERE ${joinConditions({ ...conditions, type: null })}
  )`;
}

/** Selects `itemsJson`, and the `cursor` of the last item if more follow. */
function buildPageQuery({ conditionNames, hasCursor }, conditions) {
  const afterCursor =
    hasCursor && `(sort_key, sku) > (${hideParameter('sortKey', 'bigint')}, ${hideParameter('sku')})`;
  // OFFSET 0 stops the planner from walking a catalogue-wide sort index in search of one category's products.
  // LIMIT 101 is never exceeded. It tells the planner how short a page is.
  return `SELECT concat('[', array_to_string((array_agg((${SUMMARY_QUERY})))[:$limit::integer], ','), ']') AS "itemsJson",
      CASE WHEN count(*) > $limit::integer THEN (array_agg(sort_key || ':' || sku))[$limit::integer] END AS cursor
    FROM (
      SELECT * FROM (
        SELECT * FROM (
          SELECT sort_key, product_id AS id, sku FROM filtered WHERE ${joinConditions([conditions.type, afterCursor])}
          ${conditionNames.includes('categoryId') ? 'OFFSET 0' : ''}
        ) AS remaining ORDER BY sort_key, sku LIMIT ${hideParameter('limit', 'integer')} + 1
      ) AS sorted LIMIT 101
    ) AS page`;
}

function buildCountsColumn(conditions, { table, aggregate }) {
  const buildCount = (condition) => `coalesce(${aggregate} FILTER (WHERE ${condition}), 0)`;
  return `(SELECT json_build_object('totalCount', ${buildCount(conditions.type)}, 'typeCounts',
    json_build_object('product', ${buildCount("type = 'product'")}, 'spare', ${buildCount("type = 'spare'")})
  ) FROM ${table}) AS counts`;
}

function buildUnknownSizeColumn(conditions) {
  return `(SELECT count(*) FROM scope WHERE ${buildUnknownSizeCondition(conditions)}) AS "unknownSizeCount"`;
}

/** The typeahead's request, which needs only the counts of a ranking's groups and the products of its first few. */
function isPlainFirstPage({ sort, hasCursor, facets }, conditions) {
  return sort === 'relevance' && !hasCursor && !facets && Object.keys(conditions).length === 1;
}

function buildListSql(shape, buildRankingSql) {
  const scopeCondition =
    Object.values(selectConditions(SCOPE_CONDITIONS, shape.conditionNames)).join(' AND ') || undefined;
  const conditions = { type: 'is_close', ...selectConditions(FILTER_CONDITIONS, shape.conditionNames) };
  const ranking = buildRankingSql?.(shape.ranking, scopeCondition);
  const isGroupPage = ranking && isPlainFirstPage(shape, conditions);
  const scopeExpressions = ranking
    ? [ranking.expressions, isGroupPage ? LEADING_SCOPE : RANKED_SCOPE]
    : buildListingScope(scopeCondition);
  const columns = [
    'page.*',
    shape.counts && buildCountsColumn(conditions, isGroupPage ? GROUP_COUNTER : ROW_COUNTER),
    shape.counts && conditions.size && buildUnknownSizeColumn(conditions),
    shape.facets && buildFacetGroupsColumn(conditions),
    ranking?.columns,
  ];
  const expressions = [
    ...listCategorySetExpressions(shape.conditionNames),
    scopeExpressions,
    buildFilteredExpression(shape, conditions),
  ];
  return `WITH ${expressions}
    SELECT ${columns.filter(Boolean)} FROM (${buildPageQuery(shape, conditions)}) AS page`;
}

/**
 * Returns `{ itemsJson, cursor, counts?, unknownSizeCount?, facetGroups? }` for the `request` of `findProductList`.
 * An optional `ranking` has parameter `values`, a `shape`, and `buildSql(shape, scopeCondition)`, which returns the
 * `expressions` that define result_groups and more `columns` to return.
 */
export function queryList(database, request, ranking) {
  const valuesByName = Object.assign({}, request, request.cursor, buildSizePaths(request), ranking?.values);
  const shape = {
    conditionNames: CONDITION_NAMES.filter((name) => valuesByName[name] || valuesByName[name] === 0),
    sort: request.sort,
    hasCursor: Boolean(request.cursor),
    counts: Boolean(request.counts || ranking),
    facets: Boolean(request.facets),
    ranking: ranking?.shape,
  };
  return runListStatement(database, {
    buildSql: () => buildListSql(shape, ranking?.buildSql),
    shape,
    valuesByName,
  });
}
