import { queryRow, queryRows } from '../platform/database/query.js';
import { ORDER_INVOICES_EXPRESSION } from './invoices/queries.js';
import { buildEventsExpression, INSERT_STATUS_EVENT } from '../platform/statusEvents/queries.js';
import { buildPageClause } from '../platform/database/keysetPage.js';
import { LATEST_ATTEMPT_EXPRESSION } from './latestAttemptExpression.js';
import { ORDER_LINES_EXPRESSION } from './lines/queries.js';

const ORDER_COLUMNS = `orders.id, orders.number, orders.user_id AS "userId", orders.status, fulfilment,
  ${ORDER_LINES_EXPRESSION} AS lines,
  delivery_address ->> 'id' AS "addressId", depot ->> 'id' AS "depotId", delivery_address AS "deliveryAddress", depot,
  billing_address AS "billingAddress", payment_method AS "paymentMethod", po_number AS "poNumber", quote_id AS "quoteId",
  json_build_object('subtotal', subtotal_pence, 'delivery', delivery_pence, 'vat', vat_pence, 'total', total_pence) AS totals,
  estimated_arrival_date AS "estimatedArrivalDate", payment_deadline AS "paymentDeadline", orders.created_at AS "createdAt",
  buyer, customer_reference AS "customerReference", requested_delivery_date AS "requestedDeliveryDate",
  site_warnings AS "siteWarnings", picking_notes AS "pickingNotes", is_buy_now AS "isBuyNow"`;

const ORDER_RESPONSE_COLUMNS = `${ORDER_COLUMNS}, ${buildEventsExpression('orders.id')} AS events,
  ${LATEST_ATTEMPT_EXPRESSION} AS "latestPaymentAttempt",
  (SELECT coalesce(json_agg(json_build_object('id', id, 'status', status, 'amountPence', amount_pence,
     'reason', reason, 'createdAt', created_at, 'completedAt', completed_at) ORDER BY sequence_number), '[]')
   FROM refunds WHERE order_id = orders.id) AS refunds,
  (SELECT id FROM lease_requests WHERE order_id = orders.id) AS "leaseId",
  ${ORDER_INVOICES_EXPRESSION} AS invoices`;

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

/** Returns the id of the account that owns the order, or undefined. */
export async function findOrderUserId(database, orderId) {
  const order = await queryRow(database, 'SELECT user_id AS "userId" FROM orders WHERE id = $1', [orderId]);
  return order?.userId;
}

/** Newest first. `q` matches part of the order number, the PO number, or a line's title or SKU. */
export function listOrders(database, userId, { statuses, q, cursor, limit }) {
  return queryRows(
    database,
    `SELECT ${ORDER_RESPONSE_COLUMNS} FROM orders
     WHERE user_id = $1
       AND ($4::text[] IS NULL OR status = ANY($4))
       AND ($5::text IS NULL OR EXISTS (
         SELECT FROM order_lines WHERE order_id = orders.id
           AND strpos(lower(concat_ws(' ', number, po_number, title, sku)), lower($5)) > 0
       ))
       AND ${buildPageClause({ table: 'orders', cursor: '$2', limit: '$3', scope: 'user_id = $1' })}`,
    [userId, cursor, limit + 1, statuses, q],
  );
}

/** Returns `[{ status, orderCount }]` for the statuses that the account's orders have. */
export function countOrdersByStatus(database, userId) {
  return queryRows(
    database,
    'SELECT status, count(*) AS "orderCount" FROM orders WHERE user_id = $1 GROUP BY status',
    [userId],
  );
}

/**
 * Sets the status, records its event and clears an arrival estimate that can no longer be met, in one round trip.
 * Returns the resulting `estimatedArrivalDate`, and the customer's `email`, `name` and `company`.
 */
export function recordOrderStatus(transaction, orderId, { status, note, staffId, createdAt }) {
  return queryRow(
    transaction,
    `WITH event AS (${INSERT_STATUS_EVENT}),
     updated AS (
       UPDATE orders SET status = $2, estimated_arrival_date = CASE
         WHEN estimated_arrival_date > ($5 AT TIME ZONE 'Europe/London')::date THEN estimated_arrival_date END
       WHERE id = $1 RETURNING user_id, estimated_arrival_date
     )
     SELECT email, name, company, estimated_arrival_date AS "estimatedArrivalDate"
     FROM users JOIN updated ON id = user_id`,
    [orderId, status, note, staffId, createdAt],
  );
}

/** Finds an open payment review that says money has gone back to the customer outside the shop. */
export function findHoldingReview(database, orderId) {
  return queryRow(
    database,
    `SELECT payment_reviews.id FROM payment_reviews JOIN payment_attempts ON payment_attempts.id = attempt_id
     WHERE order_id = $1 AND kind IN ('reversal', 'externalRefund') AND payment_reviews.status = 'open'`,
    [orderId],
  );
}

export async function updateEstimatedArrivalDate(transaction, orderId, arrivalDate) {
  await queryRow(transaction, 'UPDATE orders SET estimated_arrival_date = $2 WHERE id = $1', [
    orderId,
    arrivalDate,
  ]);
}

export async function updatePaymentMethod(transaction, orderId, paymentMethod) {
  await queryRow(transaction, 'UPDATE orders SET payment_method = $2 WHERE id = $1', [
    orderId,
    paymentMethod,
  ]);
}
