/** Builds the one statement that returns a page of products with its counts. */
import { queryRow } from '../../platform/database/query.js';
import { buildSummaryColumns, PRODUCTS_WITH_STOCK } from '../products/queries.js';
import { buildBarcodeCondition } from './searchQueries.js';

// Filters, sorts and facets combine into thousands of statements, and each prepared one holds database memory.
const MAX_PREPARED_STATEMENTS = 100;
const preparedTexts = new Set();

// Every key ascends, so one cursor comparison serves all. Quote-only products come last in both price orders.
const SORT_KEYS = {
  relevance: (buildTier) => (buildTier ? `${buildTier()} * 100000 + default_rank` : 'default_rank'),
  priceAsc: () => 'coalesce(price_ex_vat_pence, 2147483648)',
  priceDesc: () => 'coalesce(-price_ex_vat_pence, 1)',
  rating: () => 'rating_rank',
};

export const SORT_ORDERS = Object.keys(SORT_KEYS);

/** Maps each facet, which is named after its filter, to its column. */
const FACET_COLUMNS = {
  categoryId: 'category_id',
  brand: 'brand',
  powerType: 'power_type',
  inStock: 'is_in_stock',
};

const COUNTED_COLUMNS = ['type', ...Object.values(FACET_COLUMNS)];
const ROW_COUNTER = { table: 'scope', aggregate: 'count(*)' };
const GROUP_COUNTER = {
  table: 'scope_groups',
  aggregate: 'sum(product_count)',
  expression: `scope_groups AS MATERIALIZED (
    SELECT ${COUNTED_COLUMNS}, count(*)::integer AS product_count FROM scope GROUP BY ${COUNTED_COLUMNS}
  )`,
};

const joinConditions = (conditions) => Object.values(conditions).filter(Boolean).join(' AND ') || 'true';

/** Defines `name`, the ids of `categoryId` and its descendants. */
function buildSubtreeExpression(name, categoryId, bind) {
  return `${name} (id) AS (
    SELECT ${bind(categoryId)} UNION ALL SELECT unnest(ARRAY(SELECT id FROM categories WHERE parent_id = ${name}.id)) FROM ${name}
  )`;
}

/** Defines `scope`, the products that the filters narrow and that the counts range over. */
function buildScopeExpression({ categoryId, barcode, sort, facets }, match, conditions, bind) {
  const { condition, buildTier } = match?.(bind) ?? {};
  const scopeConditions = [
    condition,
    categoryId && 'category_id = ANY(ARRAY(TABLE category_tree))',
    barcode && buildBarcodeCondition(barcode, bind),
  ];
  const isFiltered = facets || Object.values({ ...conditions, type: null }).some(Boolean);
  // A match is evaluated once. A category is cheaper to read again from its covering index.
  return `scope AS ${match || barcode ? '' : 'NOT'} MATERIALIZED (
    SELECT ${SORT_KEYS[sort](buildTier)} AS sort_key, product_id, type, sku
      ${isFiltered ? `, price_ex_vat_pence, ${Object.values(FACET_COLUMNS)}` : ''}
    FROM product_listings WHERE ${joinConditions(scopeConditions)}
  )`;
}

function buildFilterConditions(filters, bind) {
  const { type, subcategoryId, brand, powerType, inStock, minPricePence, maxPricePence } = filters;
  return {
    type: type && `type = ${bind(type)}`,
    categoryId: subcategoryId && 'category_id = ANY(ARRAY(TABLE subcategory_tree))',
    brand: brand && `brand = ANY(${bind(brand, 'text[]')})`,
    powerType: powerType && `power_type = ANY(${bind(powerType, 'text[]')})`,
    inStock: inStock && 'is_in_stock',
    minPrice: minPricePence !== undefined && `price_ex_vat_pence >= ${bind(minPricePence, 'bigint')}`,
    maxPrice: maxPricePence !== undefined && `price_ex_vat_pence <= ${bind(maxPricePence, 'bigint')}`,
  };
}

function buildItemsColumn({ categoryId, cursor, limit, today }, conditions, bind) {
  const afterCursor = cursor && `(sort_key, sku) > (${bind(cursor.sortKey, 'bigint')}, ${bind(cursor.sku)})`;
  // OFFSET 0 stops the planner from walking a catalogue-wide sort index in search of one category's products.
  // LIMIT 1000 is never reached. It bounds the estimated cost, which would otherwise switch on JIT compilation.
  return `to_json(ARRAY(
    SELECT (
      SELECT to_json(summary) FROM (
        SELECT ${buildSummaryColumns(bind(today, 'date'))}, sort_key AS "sortKey" FROM ${PRODUCTS_WITH_STOCK} WHERE products.id = page.id
      ) AS summary
    ) FROM (
      SELECT * FROM (
        SELECT sort_key, product_id AS id, sku FROM scope
        WHERE ${joinConditions({ ...conditions, afterCursor })} ${categoryId ? 'OFFSET 0' : ''}
      ) AS filtered ORDER BY sort_key, sku LIMIT ${bind(limit + 1, 'bigint')}
    ) AS page ORDER BY sort_key, sku LIMIT 1000
  )) AS items`;
}

/** Grouping reads the scope once for all counts. A brand's index entries are faster still, and groups have no price. */
function selectCounter({ facets }, { brand, minPrice, maxPrice }) {
  return facets && !brand && !minPrice && !maxPrice ? GROUP_COUNTER : ROW_COUNTER;
}

function buildTypeCountsColumn(conditions, { table, aggregate }) {
  const buildEntry = (type) => `'${type}', coalesce(${aggregate} FILTER (WHERE type = '${type}'), 0)`;
  return `(SELECT json_build_object(${['product', 'spare'].map(buildEntry)})
    FROM ${table} WHERE ${joinConditions({ ...conditions, type: null })}) AS "typeCounts"`;
}

/** A facet ignores its own filter, so each count says what choosing that value would give. */
function buildFacetColumn(name, conditions, { table, aggregate }) {
  return `(SELECT coalesce(json_agg(facet ORDER BY value) FILTER (WHERE value IS NOT NULL), '[]') FROM (
    SELECT ${FACET_COLUMNS[name]} AS value, ${aggregate} AS count FROM ${table}
    WHERE ${joinConditions({ ...conditions, [name]: null })} GROUP BY 1
  ) AS facet) AS "${name}"`;
}

function buildListingStatement(request, match, bind) {
  const { categoryId, subcategoryId, counts, facets } = request;
  const conditions = buildFilterConditions(request, bind);
  const counter = selectCounter(request, conditions);
  const expressions = [
    categoryId && buildSubtreeExpression('category_tree', categoryId, bind),
    subcategoryId && buildSubtreeExpression('subcategory_tree', subcategoryId, bind),
    buildScopeExpression(request, match, conditions, bind),
    counter.expression,
  ];
  const columns = [
    buildItemsColumn(request, conditions, bind),
    counts && buildTypeCountsColumn(conditions, counter),
    ...(facets ? Object.keys(FACET_COLUMNS) : []).map((name) => buildFacetColumn(name, conditions, counter)),
  ];
  return `WITH RECURSIVE ${expressions.filter(Boolean)} SELECT ${columns.filter(Boolean)}`;
}

/**
 * Returns `{ items, typeCounts?, …facets }` for `request`, a parsed product list query, and an optional `match`
 * from searchQueries.js. `items` holds up to `limit + 1` summaries, each with its `sortKey`.
 */
export async function queryListing(database, request, match) {
  const values = [];
  // The subquery hides the value from the planner, so it keeps one generic plan. Planning each request for its
  // own values takes longer than running it.
  const bind = (value, type = 'text') => `(SELECT $${values.push(value)}::${type})::${type}`;
  const text = buildListingStatement(request, match, bind);
  if (preparedTexts.size < MAX_PREPARED_STATEMENTS) preparedTexts.add(text);
  if (preparedTexts.has(text)) return queryRow(database, text, values);
  return (await database.query(text, values)).rows[0];
}
