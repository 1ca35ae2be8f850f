/** Builds the one statement that returns a page of products with its counts. */
import { queryRow } from '../../../platform/database/query.js';
import { buildSummaryColumns, PRODUCTS_WITH_STOCK } from '../../products/queries.js';
import { buildFacetGroupsColumn, FACET_COLUMNS } from './facets.js';
import {
  buildCategoryCondition,
  buildFilterConditions,
  buildPossibleSizeCondition,
  joinConditions,
} from './filters.js';

// Filters, sorts and facets combine into thousands of statements, and each prepared one holds database memory.
const MAX_PREPARED_STATEMENTS = 100;
const preparedTexts = new Set();

// Every key ascends, so one cursor comparison serves all. Quote-only products come last in both price orders.
const SORT_KEYS = {
  relevance: 'relevance_key',
  priceAsc: 'coalesce(min_price_pence, 999999999999999)',
  priceDesc: 'coalesce(-min_price_pence, 1)',
  rating: 'rating_rank',
};

export const SORT_ORDERS = Object.keys(SORT_KEYS);

const LOCATION_IDS = `CASE
  WHEN product_id IN (TABLE changed_listings) THEN list_stocked_locations(product_id) ELSE location_ids END`;

const CHANGED_LISTINGS_EXPRESSION = `changed_listings AS MATERIALIZED (
  SELECT (SELECT coalesce(family_id, id) FROM products WHERE id = product_id)
  FROM unnest(ARRAY(TABLE availability_changes)) AS product_id
)`;

/** Defines `scope`, the products that the filters narrow and that the counts range over. Unused columns cost nothing. */
function buildScopeExpression({ results, condition }, { scopeCondition, today }) {
  const periodIndex = `width_bucket(${today}, price_change_dates) + 1`;
  const columns = `product_id, rating_rank, category_set_id, brand, power_type, electrical_supplies, smallest_sizes,
    min_prices_pence[${periodIndex}] AS min_price_pence, sale_flags[${periodIndex}] AS is_on_sale,
    'warehouse' = ANY(${LOCATION_IDS}) AS is_in_stock, array_remove(${LOCATION_IDS}, 'warehouse') AS depot_ids`;
  const query = results
    ? `SELECT ${columns}, result.type, result.sku, relevance_key, is_close
       FROM ${results} AS result LEFT JOIN product_listings USING (product_id)`
    : `SELECT ${columns}, type, sku, default_rank AS relevance_key, true AS is_close
       FROM product_listings WHERE ${joinConditions([scopeCondition, condition])}`;
  return `scope AS NOT MATERIALIZED (${query})`;
}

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

function buildCountsColumn(conditions) {
  const buildCount = (condition) => `count(*) FILTER (WHERE ${condition})`;
  return `(SELECT json_build_object('totalCount', ${buildCount(conditions.type)}, 'typeCounts',
    json_build_object('product', ${buildCount("type = 'product'")}, 'spare', ${buildCount("type = 'spare'")})
  ) FROM filtered) AS counts`;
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
  const scopeCondition = joinConditions([
    categoryId && buildCategoryCondition(categoryId, { bindHidden }),
    productIds && `product_id = ANY(${bindHidden(productIds, 'uuid[]')})`,
  ]);
  return { bind, bindHidden, scopeCondition, today: bind(today, 'date') };
}

function buildListStatement(request, source, parameters) {
  const conditions = buildFilterConditions(request, parameters);
  conditions.type ??= 'is_close';
  const expressions = [
    ...(source.expressions ?? []),
    CHANGED_LISTINGS_EXPRESSION,
    buildScopeExpression(source, parameters),
    buildFilteredExpression(request, conditions),
  ];
  const columns = [
    buildItemsColumn(request, conditions, parameters),
    request.counts && buildCountsColumn(conditions),
    request.counts && conditions.size && buildUnknownSizeColumn(request, conditions, parameters),
    request.facets && buildFacetGroupsColumn(conditions),
    ...(source.columns ?? []),
  ];
  return `WITH ${expressions.filter(Boolean)} SELECT ${columns.filter(Boolean)}`;
}

/**
 * Returns `{ items, counts?, unknownSizeCount?, facetGroups? }` for `request`: a parsed product list query, `today`
 * and optional `productIds`. `items` holds up to `limit + 1` summaries, each with its `sortKey`.
 * `buildSource(parameters)` narrows the list. It returns a `condition` on product_listings, or else `results`, a
 * subquery of ranked products, with the `expressions` that it reads and more `columns` to return.
 */
export async function queryList(database, request, buildSource = () => ({})) {
  const values = [];
  const parameters = createParameters(request, values);
  const text = buildListStatement(request, buildSource(parameters), parameters);
  if (preparedTexts.size < MAX_PREPARED_STATEMENTS) preparedTexts.add(text);
  if (preparedTexts.has(text)) return queryRow(database, text, values);
  return (await database.query(text, values)).rows[0];
}
