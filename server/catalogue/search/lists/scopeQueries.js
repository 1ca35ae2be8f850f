/** Defines the products that a list's filters narrow and that its counts range over. */
import { joinConditions } from './filters.js';

const LOCATION_IDS = `CASE
  WHEN product_id IN (TABLE changed_listings) THEN list_stocked_locations(product_id) ELSE location_ids END`;

// The array hides the size of availability_changes, which is nearly always empty, from the planner.
const CHANGED_LISTINGS_EXPRESSION = `changed_listings AS MATERIALIZED (
  SELECT (SELECT coalesce(family_id, id) FROM products WHERE id = product_id)
  FROM unnest(ARRAY(TABLE availability_changes)) AS product_id
)`;

/** The groups of a ranking that hold its first `rowCountSql` products of `typeCondition`. */
export function buildLeadingGroups(typeCondition, rowCountSql) {
  return `(SELECT * FROM (
    SELECT *, sum(product_count) OVER (ORDER BY group_key GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS earlier_count
    FROM result_groups WHERE ${typeCondition}
  ) AS counted WHERE coalesce(earlier_count, 0) < ${rowCountSql})`;
}

/** Defines `scope` from `groups`, a relation like result_groups, or else by `condition`. Unused columns cost nothing. */
export function buildScopeExpressions({ groups, condition }, { scopeCondition, today }) {
  const periodIndex = `width_bucket(${today}, price_change_dates) + 1`;
  const columns = `listing.*, min_prices_pence[${periodIndex}] AS min_price_pence, sale_flags[${periodIndex}] AS is_on_sale,
    'warehouse' = ANY(${LOCATION_IDS}) AS is_in_stock, array_remove(${LOCATION_IDS}, 'warehouse') AS depot_ids`;
  const query = groups
    ? `SELECT ${columns}, group_key + default_rank AS relevance_key, is_close FROM ${groups} AS result_group
       CROSS JOIN LATERAL (SELECT * FROM product_listings WHERE product_id = ANY(product_ids) OFFSET 0) AS listing`
    : `SELECT ${columns}, default_rank AS relevance_key, true AS is_close
       FROM product_listings AS listing WHERE ${joinConditions([scopeCondition, condition])}`;
  return [CHANGED_LISTINGS_EXPRESSION, `scope AS NOT MATERIALIZED (${query})`];
}
