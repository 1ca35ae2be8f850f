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

/** Ends the order's reservations; a repeat does nothing. With `shouldDeductOnHand`, on-hand stock falls too. */
export async function releaseStock(transaction, { orderId, shouldDeductOnHand }) {
  await queryRows(
    transaction,
    `WITH reservation AS (DELETE FROM stock_reservations WHERE order_id = $1 RETURNING *),
     locked AS (
       SELECT product_id, location_id, quantity FROM stock_levels JOIN reservation USING (product_id, location_id)
       ORDER BY product_id, location_id FOR NO KEY UPDATE OF stock_levels
     )
     UPDATE stock_levels SET
       reserved_quantity = reserved_quantity - quantity,
       on_hand_quantity = CASE WHEN $2 THEN greatest(on_hand_quantity - quantity, 0) ELSE on_hand_quantity END
     FROM locked WHERE (stock_levels.product_id, stock_levels.location_id) = (locked.product_id, locked.location_id)`,
    [orderId, shouldDeductOnHand],
  );
}

const INSERT_STOCK_LEVELS = `INSERT INTO stock_levels (product_id, location_id, on_hand_quantity)
  SELECT * FROM json_to_recordset($1) AS level ("productId" uuid, "locationId" text, quantity integer)
  ORDER BY 1, 2`;

/** Creates the stock of new products from `levels`, a list of `{ productId, locationId, quantity }`. */
export async function insertStockLevels(transaction, levels) {
  await queryRows(transaction, INSERT_STOCK_LEVELS, [JSON.stringify(levels)]);
}

/** Like `insertStockLevels` for products that the caller has locked. Reserved quantities are kept. */
export async function setOnHandStock(transaction, levels) {
  await queryRows(
    transaction,
    `${INSERT_STOCK_LEVELS}
     ON CONFLICT (product_id, location_id) DO UPDATE SET on_hand_quantity = excluded.on_hand_quantity`,
    [JSON.stringify(levels)],
  );
}
