/** Every statement here locks stock rows in (product_id, location_id) order, which prevents deadlocks. */
import { queryRows } from '../../platform/database/query.js';

/** Locks the stock of `productIds` at every location for the rest of `transaction`. */
export async function lockStock(transaction, productIds) {
  await queryRows(
    transaction,
    'SELECT FROM stock_levels WHERE product_id = ANY($1) ORDER BY product_id, location_id FOR NO KEY UPDATE',
    [productIds],
  );
}

/** Reserves `quantities`, a Map from product id. The caller has locked the stock and checked availability. */
export async function reserveStock(transaction, { orderId, locationId, quantities }) {
  await queryRows(
    transaction,
    `WITH reservation AS (
       INSERT INTO stock_reservations (order_id, location_id, product_id, quantity)
       SELECT $1, $2, * FROM unnest($3::uuid[], $4::integer[]) RETURNING product_id, quantity
     )
     UPDATE stock_levels SET reserved_quantity = reserved_quantity + reservation.quantity FROM reservation
     WHERE stock_levels.product_id = reservation.product_id AND location_id = $2`,
    [orderId, locationId, [...quantities.keys()], [...quantities.values()]],
  );
}
