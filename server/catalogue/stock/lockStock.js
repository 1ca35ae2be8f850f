import { queryRows } from '../../platform/database/query.js';

/** A stock level `{ productId, locationId, availableQty }`, in which the joined reservation counts as available. */
export const RELEASED_LEVEL_COLUMNS = `product_id AS "productId", location_id AS "locationId",
  calculate_available_quantity(on_hand_quantity, reserved_quantity - coalesce(quantity, 0)) AS "availableQty"`;

// Subqueries hide the values from the planner, which would otherwise plan every call.
const LOCK_STOCK = `WITH reservation AS (SELECT * FROM stock_reservations WHERE order_id = (SELECT $2::uuid))
  SELECT ${RELEASED_LEVEL_COLUMNS} FROM stock_levels LEFT JOIN reservation USING (product_id, location_id)
  WHERE product_id = ANY((SELECT $1::uuid[] || ARRAY(SELECT product_id FROM reservation))::uuid[])
  ORDER BY product_id, location_id FOR NO KEY UPDATE OF stock_levels`;

/**
 * Locks the stock of `productIds`, and of what the order `orderId` has reserved, for the rest of `transaction`.
 * A transaction takes all of its stock locks in its first call, in one order, which prevents deadlocks.
 * Returns the levels, as RELEASED_LEVEL_COLUMNS describes them.
 */
export function lockStock(transaction, { productIds = [], orderId }) {
  return queryRows(transaction, LOCK_STOCK, [productIds, orderId]);
}

/** Like `lockStock`, but does not hold the locks while it transfers a row for each. */
export async function lockStockInBulk(transaction, productIds) {
  await queryRows(transaction, `SELECT count(*) FROM (${LOCK_STOCK}) AS locked`, [productIds, null]);
}
