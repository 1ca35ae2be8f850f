import { PERIOD_INDEX } from './scopeQueries.js';

const WAREHOUSE_STOCK = `coalesce(sum(available_quantity) FILTER (WHERE location_id = 'warehouse'), 0)`;
const DEPOT_STOCK = `coalesce(max(available_quantity) FILTER (WHERE location_id <> 'warehouse'), 0)`;

/**
 * The summary of the product `page.id` as JSON text: its stored fields, and its stock as it is now.
 * It has `collectionStock`, the most at one depot, where that can decide the stock status.
 */
export const SUMMARY_QUERY = `SELECT (
    SELECT '{"stock":' || ${WAREHOUSE_STOCK} || ',"collectionStock":'
      || CASE WHEN has_variants OR ${WAREHOUSE_STOCK} = 0 THEN ${DEPOT_STOCK}::text ELSE 'null' END || ','
    FROM stock_levels WHERE product_id = ANY(stock_item_ids)
  ) || json_members[${PERIOD_INDEX}] || '}'
  FROM product_summaries WHERE product_id = page.id`;
