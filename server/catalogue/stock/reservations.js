/** The stock of orders. `quantities` is a Map from the id of a stocked item, as `getStockDemand` returns it. */
import { queryRows } from '../../platform/database/query.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { lockStock } from './lockStock.js';

const toColumns = (quantities) => [[...quantities.keys()], [...quantities.values()]];

/** The caller has locked the stock, and has checked that each item is available or can be back-ordered. */
export async function reserveStock(transaction, { orderId, locationId, quantities }) {
  await queryRows(
    transaction,
    `WITH level AS (
       UPDATE stock_levels SET reserved_quantity = reserved_quantity + quantity
       FROM unnest((SELECT $3::uuid[]), (SELECT $4::integer[])) AS demand (id, quantity)
       WHERE product_id = id AND location_id = $2
       RETURNING product_id, quantity, reserved_quantity > on_hand_quantity
     )
     INSERT INTO stock_reservations (order_id, location_id, product_id, quantity, is_backordered)
     SELECT $1, $2, * FROM level`,
    [orderId, locationId, ...toColumns(quantities)],
  );
}

/** With `departedAt`, the units also leave the stock on hand. */
async function reduceReservations(transaction, { orderId, quantities, departedAt }) {
  await queryRows(
    transaction,
    `WITH reduction AS (
       SELECT product_id AS id, location_id AS reserved_location_id, quantity AS previous_quantity,
         least(quantity, requested_quantity) AS unit_count
       FROM stock_reservations
       LEFT JOIN unnest($3::uuid[], $4::integer[]) AS request (product_id, requested_quantity) USING (product_id)
       WHERE order_id = $1 AND ($3 IS NULL OR requested_quantity > 0)
     ), deleted AS (
       DELETE FROM stock_reservations USING reduction
       WHERE order_id = $1 AND product_id = id AND unit_count = previous_quantity
     ), reduced AS (
       UPDATE stock_reservations SET quantity = quantity - unit_count FROM reduction
       WHERE order_id = $1 AND product_id = id AND unit_count < previous_quantity
     ), recorded AS (
       INSERT INTO stock_movements (order_id, product_id, location_id, quantity_delta, created_at)
       SELECT $1, id, reserved_location_id, -unit_count, $2::timestamptz FROM reduction WHERE $2 IS NOT NULL
     )
     UPDATE stock_levels SET reserved_quantity = reserved_quantity - unit_count,
       on_hand_quantity = on_hand_quantity - CASE WHEN $2 IS NULL THEN 0 ELSE unit_count END
     FROM reduction WHERE product_id = id AND location_id = reserved_location_id`,
    [orderId, departedAt, ...(quantities ? toColumns(quantities) : [null, null])],
  );
}

/** Returns `{ productId, sku, requiredQty, availableQty }` for each reserved item of an order that is not on hand. */
export function listOrderShortfalls(database, orderId) {
  return queryRows(
    database,
    `SELECT id AS "productId", sku, required_quantity AS "requiredQty", available_quantity AS "availableQty"
     FROM stock_shortfalls JOIN products ON id = product_id WHERE order_id = $1 ORDER BY sku`,
    [orderId],
  );
}

/** Locks the order's stock, and throws unless all of it is on hand. */
export async function assertGoodsOnHand(transaction, orderId) {
  await lockStock(transaction, { orderId });
  const shortages = await listOrderShortfalls(transaction, orderId);
  if (shortages.length > 0) throw new ApiError('goods_not_on_hand', { shortages });
}

/** Puts `quantities` of the order's reservation, or all of it, back on sale. */
export async function releaseStock(transaction, { orderId, quantities }) {
  await lockStock(transaction, { orderId });
  await reduceReservations(transaction, { orderId, quantities });
}

/** Records that `quantities` of the order's reservation, or all of it, left at `now`. */
export async function deductStock(transaction, { orderId, quantities, now }) {
  await assertGoodsOnHand(transaction, orderId);
  await reduceReservations(transaction, { orderId, quantities, departedAt: now });
}

/** Adds units that came back from an order to the stock on hand at `locationId`. */
export async function restockUnits(transaction, { orderId, locationId, quantities, now }) {
  await lockStock(transaction, { productIds: [...quantities.keys()] });
  await queryRows(
    transaction,
    `WITH movement AS (
       INSERT INTO stock_movements (order_id, location_id, created_at, product_id, quantity_delta)
       SELECT $1, $2, $3, * FROM unnest($4::uuid[], $5::integer[]) RETURNING product_id, location_id, quantity_delta
     )
     INSERT INTO stock_levels (product_id, location_id, on_hand_quantity) TABLE movement
     ON CONFLICT (product_id, location_id)
     DO UPDATE SET on_hand_quantity = stock_levels.on_hand_quantity + excluded.on_hand_quantity`,
    [orderId, locationId, now, ...toColumns(quantities)],
  );
}
