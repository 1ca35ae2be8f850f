/** Defines `scope`: the products that a list's filters narrow and that its counts range over. Unused columns cost nothing. */

const LOCATION_IDS = `CASE
  WHEN product_id IN (TABLE changed_listings) THEN list_stocked_locations(product_id) ELSE location_ids END`;

// The array hides the size of availability_changes, which is nearly always empty, from the planner.
const CHANGED_LISTINGS_EXPRESSION = `changed_listings AS MATERIALIZED (
  SELECT (SELECT coalesce(family_id, id) FROM products WHERE id = product_id)
  FROM unnest(ARRAY(TABLE availability_changes)) AS product_id
)`;

export const PERIOD_INDEX = 'width_bucket($today::date, price_change_dates) + 1';

export const buildStockColumns = (locationIdsSql) =>
  `'warehouse' = ANY(${locationIdsSql}) AS is_in_stock, array_remove(${locationIdsSql}, 'warehouse') AS depot_ids`;

const LISTING_COLUMNS = `listing.*, min_prices_pence[${PERIOD_INDEX}] AS min_price_pence, sale_flags[${PERIOD_INDEX}] AS is_on_sale,
  ${buildStockColumns(LOCATION_IDS)}`;

const defineScope = (query) => `${CHANGED_LISTINGS_EXPRESSION}, scope AS NOT MATERIALIZED (${query})`;

export function buildListingScope(scopeCondition = 'true') {
  return defineScope(`SELECT ${LISTING_COLUMNS}, default_rank AS relevance_key, true AS is_close
    FROM product_listings AS listing WHERE ${scopeCondition}`);
}

export const RANKED_SCOPE = defineScope(`
  SELECT ${LISTING_COLUMNS}, group_key + default_rank AS relevance_key, is_close, is_full FROM result_groups
  CROSS JOIN LATERAL (SELECT * FROM product_listings WHERE product_id = ANY(product_ids) OFFSET 0) AS listing`);

/** Only the groups of a ranking that reach its first page, without their listings. */
export const LEADING_SCOPE = `scope AS NOT MATERIALIZED (
  SELECT *, group_key + default_rank AS relevance_key FROM (
    SELECT type, is_close, group_key, unnest(product_ids) AS product_id, unnest(default_ranks) AS default_rank, unnest(skus) AS sku
    FROM (
      SELECT *, sum(product_count) OVER (ORDER BY group_key GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS earlier_count
      FROM result_groups WHERE coalesce(type = $type::text, is_close)
    ) AS counted WHERE coalesce(earlier_count, 0) <= $limit::integer
  ) AS product
)`;
