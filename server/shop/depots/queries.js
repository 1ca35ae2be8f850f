import { queryRow, queryRows } from '../../platform/database/query.js';

const DEPOT_COLUMNS = 'id, name, line1, town, postcode, lat, lng, opening_hours AS "openingHours"';

export function listDepots(database) {
  return queryRows(database, `SELECT ${DEPOT_COLUMNS} FROM depots ORDER BY name`);
}

export function findDepot(database, depotId) {
  return queryRow(database, `SELECT ${DEPOT_COLUMNS} FROM depots WHERE id = $1`, [depotId]);
}

export async function upsertDepots(database, depots) {
  await queryRow(
    database,
    `INSERT INTO depots (id, name, line1, town, postcode, lat, lng, opening_hours)
     SELECT * FROM jsonb_to_recordset($1) AS depot
       (id text, name text, line1 text, town text, postcode text, lat float8, lng float8, "openingHours" text[])
     ON CONFLICT (id) DO UPDATE SET (name, line1, town, postcode, lat, lng, opening_hours) = (
       excluded.name, excluded.line1, excluded.town, excluded.postcode, excluded.lat, excluded.lng,
       excluded.opening_hours)`,
    [JSON.stringify(depots)],
  );
}

/** Deletes each depot that is not in `depots`, and returns their ids. */
export async function deleteUnlistedDepots(transaction, depots) {
  const rows = await queryRows(transaction, 'DELETE FROM depots WHERE id <> ALL($1) RETURNING id', [
    depots.map(({ id }) => id),
  ]);
  return rows.map(({ id }) => id);
}

/**
 * Returns `[{ depotId, stockByProductId }]` for every depot, with the available quantities of `productIds`.
 * The reservation of `replacesOrderId` counts as available when that order belongs to `userId` and awaits payment.
 */
export function listDepotStock(database, { productIds, replacesOrderId, userId }) {
  return queryRows(
    database,
    `WITH released AS (
       SELECT product_id, location_id, quantity FROM stock_reservations JOIN orders ON orders.id = order_id
       WHERE order_id = $2 AND user_id = $3 AND status = 'pending' AND payment_deadline IS NOT NULL
     ), available AS (
       SELECT location_id, json_object_agg(
         product_id, greatest(on_hand_quantity - reserved_quantity + coalesce(quantity, 0), 0)) AS quantities
       FROM stock_levels LEFT JOIN released USING (product_id, location_id)
       WHERE product_id = ANY($1) GROUP BY location_id
     )
     SELECT id AS "depotId", coalesce(quantities, '{}') AS "stockByProductId"
     FROM depots LEFT JOIN available ON location_id = id ORDER BY name`,
    [productIds, replacesOrderId, userId],
  );
}
