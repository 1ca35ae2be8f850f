import { queryRow, queryRows } from '../database/query.js';
import { buildEventsExpression } from '../statusEvents/queries.js';

const ORDER_COLUMNS = `orders.id, orders.number, orders.user_id AS "userId", orders.status, lines, fulfilment,
  delivery_address ->> 'id' AS "addressId", depot ->> 'id' AS "depotId", delivery_address AS "deliveryAddress", depot,
  billing_address AS "billingAddress", payment_method AS "paymentMethod", po_number AS "poNumber", quote_id AS "quoteId",
  json_build_object('subtotal', subtotal_pence, 'delivery', delivery_pence, 'vat', vat_pence, 'total', total_pence) AS totals,
  estimated_arrival_date AS "estimatedArrivalDate", payment_deadline AS "paymentDeadline", orders.created_at AS "createdAt"`;

const ORDER_RESPONSE_COLUMNS = `${ORDER_COLUMNS}, ${buildEventsExpression('orders.id')} AS events,
  (SELECT json_build_object('id', id, 'method', method, 'status', status, 'cardBrand', card_brand,
     'cardLast4', card_last4, 'actionUrl', action_url, 'declineReason', decline_reason, 'createdAt', created_at)
   FROM payment_attempts WHERE order_id = orders.id ORDER BY sequence_number DESC LIMIT 1) AS "latestPaymentAttempt"`;

/** Returns the order as the API presents it, when it belongs to `userId`. */
export function findOrder(database, userId, orderId) {
  return queryRow(database, `SELECT ${ORDER_RESPONSE_COLUMNS} FROM orders WHERE user_id = $1 AND id = $2`, [
    userId,
    orderId,
  ]);
}

/** Locks the order and returns its own columns, whoever owns it. */
export function lockOrder(transaction, orderId) {
  return queryRow(transaction, `SELECT ${ORDER_COLUMNS} FROM orders WHERE id = $1 FOR NO KEY UPDATE`, [
    orderId,
  ]);
}

export function listOrders(database, userId, { cursor, limit }) {
  return queryRows(
    database,
    `SELECT ${ORDER_RESPONSE_COLUMNS} FROM orders
     WHERE user_id = $1 AND ($2::uuid IS NULL OR (created_at, id) < (SELECT created_at, id FROM orders WHERE id = $2))
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    [userId, cursor, limit + 1],
  );
}

export async function updateOrderStatus(transaction, orderId, status) {
  await queryRow(transaction, 'UPDATE orders SET status = $2 WHERE id = $1', [orderId, status]);
}
