import { calculateWarrantyEnd, findCompletionTime } from '@hobandhatch/domain/orders/orderLines.js';
import { buildPageClause } from '../platform/database/keysetPage.js';
import { queryRow, queryRows } from '../platform/database/query.js';
import { buildEventsExpression, INSERT_STATUS_EVENT } from '../platform/statusEvents/queries.js';
import { HOLDING_REVIEWS_SOURCE } from './conditions.js';
import { ORDER_INVOICES_EXPRESSION } from './invoices/queries.js';
import { LATEST_ATTEMPT_EXPRESSION } from './latestAttemptExpression.js';
import { ORDER_LINES_EXPRESSION } from './lines/queries.js';

const ORDER_COLUMNS = `orders.id, orders.number, orders.user_id AS "userId", orders.status, is_lost AS "isLost",
  ${ORDER_LINES_EXPRESSION} AS lines, fulfilment, delivery_address ->> 'id' AS "addressId",
  depot ->> 'id' AS "depotId", delivery_address AS "deliveryAddress", depot, billing_address AS "billingAddress",
  buyer, payment_method AS "paymentMethod", po_number AS "poNumber", paid_on AS "paidOn", quote_id AS "quoteId",
  json_build_object('subtotal', subtotal_pence, 'delivery', delivery_pence, 'vat', vat_pence, 'total', total_pence) AS totals,
  estimated_arrival_date AS "estimatedArrivalDate", requested_delivery_date AS "requestedDeliveryDate", tracking,
  customer_reference AS "customerReference", site_warnings AS "siteWarnings", picking_notes AS "pickingNotes",
  is_buy_now AS "isBuyNow", payment_deadline AS "paymentDeadline", orders.created_at AS "createdAt"`;

const REVERSED_PENCE_EXPRESSION = `coalesce((
  SELECT reversed_pence FROM payment_attempts WHERE order_id = orders.id AND status = 'succeeded'
), 0)`;

// Most orders have no back-order, and skip the view.
const AWAITED_ITEM_IDS_EXPRESSION = `to_json(ARRAY(
  SELECT product_id FROM stock_reservations AS reserved WHERE order_id = orders.id AND CASE WHEN is_backordered THEN (
    SELECT true FROM stock_shortfalls WHERE (order_id, product_id) = (reserved.order_id, reserved.product_id)
  ) END
))`;

const ORDER_RESPONSE_COLUMNS = `${ORDER_COLUMNS}, ${buildEventsExpression('orders.id')} AS events,
  (SELECT coalesce(json_agg(json_build_object('kind', kind, 'description', description, 'createdAt', created_at)
     ORDER BY id), '[]') FROM order_amendments WHERE order_id = orders.id) AS amendments,
  ${LATEST_ATTEMPT_EXPRESSION} AS "latestPaymentAttempt",
  (SELECT coalesce(json_agg(json_build_object('id', id, 'status', status, 'amountPence', amount_pence,
     'reason', reason, 'createdAt', created_at, 'completedAt', completed_at) ORDER BY sequence_number), '[]')
   FROM refunds WHERE order_id = orders.id) AS refunds,
  (SELECT id FROM lease_requests WHERE order_id = orders.id) AS "leaseId",
  ${AWAITED_ITEM_IDS_EXPRESSION} AS "awaitedItemIds",
  ${REVERSED_PENCE_EXPRESSION} AS "reversedPence", ${ORDER_INVOICES_EXPRESSION} AS invoices`;

const CUSTOMER_SEARCH_TEXT = `concat_ws(' ', number, po_number, customer_reference, depot ->> 'name',
  delivery_address ->> 'name', delivery_address ->> 'line1', delivery_address ->> 'postcode',
  (SELECT string_agg(concat_ws(' ', title, sku, jsonb_path_query_array(components, '$[*].sku'),
     jsonb_path_query_array(components, '$[*].title')), ' ') FROM order_lines WHERE order_id = orders.id),
  (SELECT concat_ws(' ', card_nickname, card_last4) FROM payment_attempts
   WHERE order_id = orders.id ORDER BY sequence_number DESC LIMIT 1))`;

function addWarrantyEnds(order) {
  const completedAt = findCompletionTime(order);
  for (const line of order.lines) line.warrantyEndsOn = calculateWarrantyEnd(line, completedAt);
  return order;
}

/** Returns the order as the API presents it, when it belongs to `userId`. */
export async function findOrder(database, userId, orderId) {
  const order = await queryRow(
    database,
    `SELECT ${ORDER_RESPONSE_COLUMNS} FROM orders WHERE user_id = $1 AND id = $2`,
    [userId, orderId],
  );
  return order && addWarrantyEnds(order);
}

/** Locks the order and returns its own columns and its lines, whoever owns it. */
export async function lockOrder(transaction, orderId) {
  const row = await queryRow(
    transaction,
    `SELECT ${ORDER_COLUMNS}, version <> (SELECT version FROM orders WHERE id = $1) AS "hasStaleLines"
     FROM orders WHERE id = $1 FOR NO KEY UPDATE`,
    [orderId],
  );
  if (!row) return undefined;
  // After waiting for the lock, PostgreSQL returns the latest row, but subqueries keep the earlier snapshot.
  const { hasStaleLines, ...order } = row;
  return hasStaleLines ? lockOrder(transaction, orderId) : order;
}

/** Returns the id of the account that owns the order, or undefined. */
export async function findOrderUserId(database, orderId) {
  const order = await queryRow(database, 'SELECT user_id AS "userId" FROM orders WHERE id = $1', [orderId]);
  return order?.userId;
}

/**
 * Returns `{ version, reversedPence }`, the state on which the staff forms of an order depend.
 * A page reads it before anything that it shows.
 */
export function findOrderState(database, orderId) {
  return queryRow(
    database,
    `SELECT version, ${REVERSED_PENCE_EXPRESSION} AS "reversedPence" FROM orders WHERE id = $1`,
    [orderId],
  );
}

/** Newest first. `q` matches part of CUSTOMER_SEARCH_TEXT, whatever its case and apostrophes. */
export async function listOrders(database, userId, { statuses, q, cursor, limit }) {
  const orders = await queryRows(
    database,
    `SELECT ${ORDER_RESPONSE_COLUMNS} FROM orders
     WHERE user_id = $1
       AND ($4::text[] IS NULL OR status = ANY($4))
       AND ($5::text IS NULL OR strpos(normalize_order_text(${CUSTOMER_SEARCH_TEXT}), normalize_order_text($5)) > 0)
       AND ${buildPageClause({ table: 'orders', cursor: '$2', limit: '$3', scope: 'user_id = $1' })}`,
    [userId, cursor, limit + 1, statuses, q],
  );
  return orders.map(addWarrantyEnds);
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
 * Returns the resulting `estimatedArrivalDate`, the `latestPaymentAttempt`, and the customer's `email` and `name`.
 */
export function recordOrderStatus(
  transaction,
  orderId,
  { status, note, staffId, createdAt, isLost = false },
) {
  return queryRow(
    transaction,
    `WITH event AS (${INSERT_STATUS_EVENT}),
     updated AS (
       UPDATE orders SET status = $2, is_lost = $6, version = version + 1, estimated_arrival_date = CASE
         WHEN estimated_arrival_date > ($5 AT TIME ZONE 'Europe/London')::date THEN estimated_arrival_date END
       WHERE id = $1 RETURNING user_id, estimated_arrival_date, ${LATEST_ATTEMPT_EXPRESSION} AS attempt
     )
     SELECT email, name, estimated_arrival_date AS "estimatedArrivalDate", attempt AS "latestPaymentAttempt"
     FROM users JOIN updated ON id = user_id`,
    [orderId, status, note, staffId, createdAt, isLost],
  );
}

/** Returns the `{ id, kind, dueAt }` of an open payment review that holds the order, or undefined. */
export function findHoldingReview(database, orderId) {
  return queryRow(
    database,
    `SELECT payment_reviews.id, kind, due_at AS "dueAt" FROM ${HOLDING_REVIEWS_SOURCE} AND order_id = $1
     ORDER BY due_at LIMIT 1`,
    [orderId],
  );
}

export async function updatePaymentMethod(transaction, orderId, paymentMethod) {
  await queryRow(transaction, 'UPDATE orders SET payment_method = $2 WHERE id = $1', [
    orderId,
    paymentMethod,
  ]);
}
