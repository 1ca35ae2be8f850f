/** Builds the one statement that returns a page of products with its counts. */
import { queryRow } from '../database/query.js';
import { PRODUCTS_WITH_STOCK, SUMMARY_COLUMNS } from './queries.js';
import { buildBarcodeCondition } from './searchQueries.js';

// Filters, sorts and facets combine into thousands of statements, and each prepared one holds database memory.
const MAX_PREPARED_STATEMENTS = 100;
const preparedTexts = new Set();

// Every key ascends, so one cursor comparison serves all. Quote-only products come last in both price orders.
const SORT_KEYS = {
  relevance: (tier) => (tier ? `${tier} * 100000 + default_rank` : 'default_rank'),
  priceAsc: () => 'coalesce(price_ex_vat_pence, 2147483648)',
  priceDesc: () => 'coalesce(-price_ex_vat_pence, 1)',
  rating: () => 'rating_rank',
};

export const SORT_ORDERS = Object.keys(SORT_KEYS);

/** Maps each facet, which is named after its filter, to its column. */
const FACET_COLUMNS = {
  type: 'type',
  categoryId: 'category_id',
  brand: 'brand',
  powerType: 'power_type',
  inStock: 'is_in_stock',
};

const joinConditions = (conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

function buildCategoryCondition(categoryId, bind) {
  return `category_id = ANY(ARRAY(
    WITH RECURSIVE subtree (id) AS (
      SELECT ${bind(categoryId)}::text UNION SELECT child.id FROM categories AS child JOIN subtree ON parent_id = subtree.id
    ) TABLE subtree))`;
}

/** The filters that narrow a list without changing what its facets range over. */
function buildFilterConditions(filters, bind) {
  const { type, subcategoryId, brand, powerType, inStock, minPricePence, maxPricePence } = filters;
  return {
    type: type && `type = ${bind(type)}`,
    categoryId: subcategoryId && buildCategoryCondition(subcategoryId, bind),
    brand: brand && `brand = ANY(${bind(brand)})`,
    powerType: powerType && `power_type = ANY(${bind(powerType)})`,
    inStock: inStock && 'is_in_stock',
    minPrice: minPricePence !== undefined && `price_ex_vat_pence >= ${bind(minPricePence)}::bigint`,
    maxPrice: maxPricePence !== undefined && `price_ex_vat_pence <= ${bind(maxPricePence)}::bigint`,
  };
}

/** A facet ignores its own filter, so each count says what choosing that value would give. */
function buildFacetColumn(name, conditions) {
  return `(SELECT coalesce(json_agg(facet ORDER BY value) FILTER (WHERE value IS NOT NULL), '[]') FROM (
    SELECT ${FACET_COLUMNS[name]} AS value, count(*) FROM scope
    WHERE ${joinConditions(Object.values({ ...conditions, [name]: null }))} GROUP BY 1
  ) AS facet) AS "${name}"`;
}

function buildItemsColumn({ categoryId, cursor, limit }, conditions, bind) {
  const afterCursor = cursor && `(sort_key, sku) > (${bind(cursor.sortKey)}::bigint, ${bind(cursor.sku)})`;
  // OFFSET 0 stops the planner from walking a catalogue-wide sort index in search of one category's products.
  const fence = categoryId ? 'OFFSET 0' : '';
  return `(SELECT coalesce(json_agg(summary ORDER BY page.sort_key, page.sku), '[]') FROM (
    SELECT * FROM (
      SELECT product_id AS id, sort_key, sku FROM scope
      WHERE ${joinConditions([...Object.values(conditions), afterCursor])} ${fence}
    ) AS filtered ORDER BY sort_key, sku LIMIT ${bind(limit + 1)}
  ) AS page CROSS JOIN LATERAL (
    SELECT ${SUMMARY_COLUMNS}, sort_key AS "sortKey" FROM ${PRODUCTS_WITH_STOCK} WHERE products.id = page.id LIMIT 1
  ) AS summary) AS items`;
}

function buildListingStatement(request, match, bind) {
  const { categoryId, barcode, sort, cursor, facets } = request;
  const { condition, tier } = match?.(bind) ?? {};
  const conditions = buildFilterConditions(request, bind);
  const countedNames = cursor && !match ? [] : ['type'];
  const facetNames = facets ? Object.keys(FACET_COLUMNS) : countedNames;
  const scopeConditions = [
    condition,
    categoryId && buildCategoryCondition(categoryId, bind),
    barcode && buildBarcodeCondition(barcode, bind),
  ];
  const isFiltered = facets || Object.values({ ...conditions, type: null }).some(Boolean);
  // A text match is evaluated once. A category is cheaper to read again from its covering index.
  return `WITH scope AS ${match || barcode ? '' : 'NOT'} MATERIALIZED (
      SELECT product_id, sku, ${SORT_KEYS[sort](tier && 'tier')} AS sort_key,
        ${isFiltered ? `${Object.values(FACET_COLUMNS)}, price_ex_vat_pence` : 'type'}
      FROM product_listings, LATERAL (SELECT ${tier ?? 0} AS tier) AS ranking WHERE ${joinConditions(scopeConditions)}
    )
    SELECT ${[buildItemsColumn(request, conditions, bind), ...facetNames.map((name) => buildFacetColumn(name, conditions))]}`;
}

/**
 * Returns `{ items, …facets }` for `request`, a parsed product list query, and an optional `match` from
 * searchQueries.js. `items` holds up to `limit + 1` summaries, each with its `sortKey`.
 */
export async function queryListing(database, request, match) {
  const values = [];
  const text = buildListingStatement(request, match, (value) => `$${values.push(value)}`);
  if (preparedTexts.size < MAX_PREPARED_STATEMENTS) preparedTexts.add(text);
  if (preparedTexts.has(text)) return queryRow(database, text, values);
  return (await database.query(text, values)).rows[0];
}
