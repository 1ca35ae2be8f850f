import { queryRows } from '../../platform/database/query.js';

/**
 * Locks the stock of `productIds`, and of what the order `orderId` has reserved, for the rest of `transaction`.
 * A transaction takes all of its stock locks in its first call, in one order, which prevents deadlocks.
 * A variant's family is locked with it, so one transaction at a time changes the availability of a family.
 * Returns `{ productId, locationId, availableQty }` rows, in which the order's reservation counts as available.
 */
export function lockStock(transaction, { productIds = [], orderId }) {
  // Subqueries hide the values from the planner, which would otherwise plan every call.
  return queryRows(
    transaction,
    `WITH reservation AS (SELECT * FROM stock_reservations WHERE order_id = (SELECT $2::uuid))
     SELECT product_id AS "productId", location_id AS "locationId",
       calculate_available_quantity(on_hand_quantity, reserved_quantity - coalesce(quantity, 0)) AS "availableQty"
     FROM stock_levels LEFT JOIN reservation USING (product_id, location_id)
     WHERE product_id = ANY(ARRAY(
       SELECT unnest(ARRAY[id, family_id]) FROM products
       WHERE id = ANY($1::uuid[] || ARRAY(SELECT product_id FROM reservation))
     ))
     ORDER BY product_id, location_id FOR NO KEY UPDATE OF stock_levels`,
    [productIds, orderId],
  );
}
