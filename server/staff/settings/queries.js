import { queryRows } from '../../platform/database/query.js';

/** Returns `{ id, stockedSkus, openOrderNumbers }` for each of `depotIds`. Only its variants hold a family's stock. */
export function listDepotUsage(database, depotIds) {
  return queryRows(
    database,
    `SELECT depot_id AS id,
       ARRAY(
         SELECT sku FROM stock_levels JOIN products ON products.id = product_id
         WHERE location_id = listed.depot_id AND on_hand_quantity > 0 AND NOT has_variants ORDER BY sku
       ) AS "stockedSkus",
       ARRAY(
         SELECT number FROM orders
         WHERE depot ->> 'id' = listed.depot_id AND status NOT IN ('completed', 'cancelled') ORDER BY number
       ) AS "openOrderNumbers"
     FROM unnest($1::text[]) AS listed (depot_id)`,
    [depotIds],
  );
}
