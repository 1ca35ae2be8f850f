import { queryRow } from '../../platform/database/query.js';
import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';

export async function countUnpaidOrders(database, userId) {
  const { orderCount } = await queryRow(
    database,
    `SELECT count(*) AS "orderCount" FROM orders
     WHERE user_id = $1 AND ${IS_AWAITING_ONLINE_PAYMENT}`,
    [userId],
  );
  return orderCount;
}

/** Returns `{ createdOrderId, unpaidOrderIds }`. The first is null unless POST /orders committed `idempotencyKey`. */
export function findCheckoutOrderIds(database, userId, idempotencyKey) {
  return queryRow(
    database,
    `SELECT
       (SELECT resource_id FROM idempotency_keys WHERE user_id = $1 AND route = '/orders' AND key = $2)
         AS "createdOrderId",
       array(SELECT id FROM orders WHERE user_id = $1 AND ${IS_AWAITING_ONLINE_PAYMENT}
         ORDER BY created_at DESC) AS "unpaidOrderIds"`,
    [userId, idempotencyKey],
  );
}
