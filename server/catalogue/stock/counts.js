import { queryRow, queryRows } from '../../platform/database/query.js';
import { lockStockInBulk } from './lockStock.js';

const toColumns = (levels, quantityField) =>
  ['productId', 'locationId', quantityField].map((field) => levels.map((level) => level[field]));

/** Creates the stock of new products. A level is `{ productId, locationId, quantity }`. */
export async function insertStockLevels(transaction, levels) {
  await queryRows(
    transaction,
    `INSERT INTO stock_levels (product_id, location_id, on_hand_quantity)
     SELECT * FROM unnest($1::uuid[], $2::text[], $3::integer[])`,
    toColumns(levels, 'quantity'),
  );
}

/**
 * Locks the stock of existing products, and adds each `{ productId, locationId, quantityDelta }` to what is on hand.
 * A difference, unlike a count, stays right when an order leaves after it was calculated. Reservations are kept.
 */
export async function adjustStockLevels(transaction, adjustments) {
  const columns = toColumns(adjustments, 'quantityDelta');
  await lockStockInBulk(transaction, columns[0]);
  await queryRows(
    transaction,
    `INSERT INTO stock_levels (product_id, location_id, on_hand_quantity)
     SELECT id, location, greatest(0, quantity_delta + coalesce(
       (SELECT on_hand_quantity FROM stock_levels WHERE product_id = id AND location_id = location), 0
     )) FROM unnest($1::uuid[], $2::text[], $3::integer[]) AS adjustment (id, location, quantity_delta)
     ON CONFLICT (product_id, location_id) DO UPDATE SET on_hand_quantity = excluded.on_hand_quantity`,
    columns,
  );
}

export async function getLastMovementId(database) {
  const { id } = await queryRow(database, 'SELECT coalesce(max(id), 0) AS id FROM stock_movements');
  return id;
}

/**
 * Returns `{ productId, locationId, onHand, countedQuantity }` for each level with a movement after `lastMovementId`.
 * `countedQuantity` is what would be on hand without those movements.
 */
export function listMovedLevels(database, lastMovementId) {
  return queryRows(
    database,
    `SELECT product_id AS "productId", location_id AS "locationId", on_hand_quantity AS "onHand",
       on_hand_quantity - sum(quantity_delta) AS "countedQuantity"
     FROM stock_movements JOIN stock_levels USING (product_id, location_id)
     WHERE stock_movements.id > $1 GROUP BY product_id, location_id, on_hand_quantity`,
    [lastMovementId],
  );
}
