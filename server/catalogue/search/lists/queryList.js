/** Builds the one statement that returns a page of products with its counts. */
import { buildSummaryColumns, PRODUCTS_WITH_STOCK } from '../../products/queries.js';
import { buildFacetGroupsColumn, FACET_COLUMNS } from './facets.js';
import {
  buildCategoryCondition,
  buildFilterConditions,
  buildPossibleSizeCondition,
  joinConditions,
} from './filters.js';
import { runListStatement } from './runListStatement.js';
import { buildLeadingGroups, buildScopeExpressions } from './scopeQueries.js';

// Every key ascends, so one cursor comparison serves all. Quote-only products come last in both price orders.
const SORT_KEYS = {
  relevance: 'relevance_key',
  priceAsc: 'coalesce(min_price_pence, 999999999999999)',
  priceDesc: 'coalesce(-min_price_pence, 1)',
  rating: 'rating_rank',
};

export const SORT_ORDERS = Object.keys(SORT_KEYS);

const ROW_COUNTER = { table: 'filtered', aggregate: 'count(*)' };
const GROUP_COUNTER = { table: 'result_groups', aggregate: 'sum(product_count)' };

/** Defines `filtered`, the products that pass every filter but `type`. Facets share one reading of them. */
function buildFilteredExpression({ sort, facets }, conditions) {
  return `filtered AS ${facets ? '' : 'NOT'} MATERIALIZED (
    SELECT ${SORT_KEYS[sort]} AS sort_key, ${['product_id', 'type', 'sku', 'is_close', ...(facets ? FACET_COLUMNS : [])]}
    FROM scope WHERE ${joinConditions({ ...conditions, type: null })}
  )`;
}

function buildItemsColumn({ categoryId, cursor, limit }, conditions, { bindHidden, today }) {
  const afterCursor =
    cursor && `(sort_key, sku) > (${bindHidden(cursor.sortKey, 'bigint')}, ${bindHidden(cursor.sku)})`;
  // OFFSET 0 stops the planner from walking a catalogue-wide sort index in search of one category's products.
  // LIMIT 101 is never exceeded. It bounds the estimated cost, which would otherwise switch on JIT compilation.
  return `to_json(ARRAY(
    SELECT (
      SELECT to_json(summary) FROM (
        SELECT ${buildSummaryColumns(today)}, sort_key AS "sortKey" FROM ${PRODUCTS_WITH_STOCK} WHERE products.id = page.id
      ) AS summary
    ) FROM (
      SELECT * FROM (
        SELECT sort_key, product_id AS id, sku FROM filtered
        WHERE ${joinConditions([conditions.type, afterCursor])} ${categoryId ? 'OFFSET 0' : ''}
      ) AS remaining ORDER BY sort_key, sku LIMIT ${bindHidden(limit + 1, 'bigint')}
    ) AS page ORDER BY sort_key, sku LIMIT 101
  )) AS items`;
}

function buildCountsColumn(conditions, { table, aggregate }) {
  const buildCount = (condition) => `coalesce(${aggregate} FILTER (WHERE ${condition}), 0)`;
  return `(SELECT json_build_object('totalCount', ${buildCount(conditions.type)}, 'typeCounts',
    json_build_object('product', ${buildCount("type = 'product'")}, 'spare', ${buildCount("type = 'spare'")})
  ) FROM ${table}) AS counts`;
}

function buildUnknownSizeColumn(request, conditions, parameters) {
  const size = `NOT ${conditions.size} AND ${buildPossibleSizeCondition(request, parameters)}`;
  return `(SELECT count(*) FROM scope WHERE ${joinConditions({ ...conditions, size })}) AS "unknownSizeCount"`;
}

function createParameters({ categoryId, productIds, today }, values) {
  const bind = (value, type = 'text') => `$${values.push(value)}::${type}`;
  // The subquery hides the value from the planner, so it keeps one generic plan. Planning each request for its
  // own values takes longer than running it.
  const bindHidden = (value, type = 'text') => `(SELECT ${bind(value, type)})::${type}`;
  const scopeConditions = [
    categoryId && buildCategoryCondition(categoryId, { bindHidden }),
    productIds && `product_id = ANY(${bindHidden(productIds, 'uuid[]')})`,
  ].filter(Boolean);
  const scopeCondition = scopeConditions.length > 0 ? joinConditions(scopeConditions) : undefined;
  return { bind, bindHidden, scopeCondition, today: bind(today, 'date') };
}

/** The typeahead's request, which needs only the counts of a ranking's groups and the listings of its first few. */
function isPlainFirstPage({ sort, cursor, facets }, conditions) {
  return (
    sort === 'relevance' && !cursor && !facets && !Object.values({ ...conditions, type: null }).some(Boolean)
  );
}

function buildListStatement(request, source, parameters) {
  const conditions = buildFilterConditions(request, parameters);
  conditions.type ??= 'is_close';
  const isGroupPage = source.hasResultGroups && isPlainFirstPage(request, conditions);
  const groups = isGroupPage
    ? buildLeadingGroups(conditions.type, parameters.bind(request.limit + 1, 'integer'))
    : source.hasResultGroups && 'result_groups';
  const expressions = [
    ...(source.expressions ?? []),
    ...buildScopeExpressions({ groups, condition: source.condition }, parameters),
    buildFilteredExpression(request, conditions),
  ];
  const columns = [
    buildItemsColumn(request, conditions, parameters),
    request.counts && buildCountsColumn(conditions, isGroupPage ? GROUP_COUNTER : ROW_COUNTER),
    request.counts && conditions.size && buildUnknownSizeColumn(request, conditions, parameters),
    request.facets && buildFacetGroupsColumn(conditions),
    ...(source.columns ?? []),
  ];
  return `WITH ${expressions.filter(Boolean)} SELECT ${columns.filter(Boolean)}`;
}

/**
 * Returns `{ items, counts?, unknownSizeCount?, facetGroups? }` for `request`: a parsed product list query, `today`
 * and optional `productIds`. `items` holds up to `limit + 1` summaries, each with its `sortKey`.
 * `buildSource(parameters)` narrows the list. It returns a `condition` on product_listings, or else
 * `hasResultGroups`, the `expressions` that define result_groups, and more `columns` to return.
 */
export function queryList(database, request, buildSource = () => ({})) {
  const values = [];
  const parameters = createParameters(request, values);
  const text = buildListStatement(request, buildSource(parameters), parameters);
  return runListStatement(database, text, values);
}
