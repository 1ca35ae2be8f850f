import { queryRow } from '../../platform/database/query.js';

/** Returns `{ number }`. */
export function insertOrder(transaction, order) {
  const { totals } = order;
  return queryRow(
    transaction,
    `INSERT INTO orders (id, user_id, status, lines, fulfilment, delivery_address, depot, billing_address,
       payment_method, po_number, quote_id, subtotal_pence, delivery_pence, vat_pence, total_pence,
       estimated_arrival_date, payment_deadline, created_at)
     VALUES ($1, $2, 'pending', $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     RETURNING number`,
    [
      order.id,
      order.userId,
      JSON.stringify(order.lines),
      order.fulfilment,
      order.deliveryAddress,
      order.depot,
      order.billingAddress,
      order.paymentMethod,
      order.poNumber,
      order.quoteId,
      totals.subtotal,
      totals.delivery,
      totals.vat,
      totals.total,
      order.estimatedArrivalDate,
      order.paymentDeadline,
      order.createdAt,
    ],
  );
}

export async function countUnpaidOrders(database, userId) {
  const { orderCount } = await queryRow(
    database,
    `SELECT count(*) AS "orderCount" FROM orders
     WHERE user_id = $1 AND status = 'pending' AND payment_deadline IS NOT NULL`,
    [userId],
  );
  return orderCount;
}

export async function updateEstimatedArrivalDate(transaction, orderId, arrivalDate) {
  await queryRow(transaction, 'UPDATE orders SET estimated_arrival_date = $2 WHERE id = $1', [
    orderId,
    arrivalDate,
  ]);
}

/** Returns `{ createdOrderId, unpaidOrderIds }`. The first is null unless POST /orders committed `idempotencyKey`. */
export function findCheckoutOrderIds(database, userId, idempotencyKey) {
  return queryRow(
    database,
    `SELECT
       (SELECT resource_id FROM idempotency_keys WHERE user_id = $1 AND route = '/orders' AND key = $2)
         AS "createdOrderId",
       array(SELECT id FROM orders WHERE user_id = $1 AND status = 'pending' AND payment_deadline IS NOT NULL
         ORDER BY created_at DESC) AS "unpaidOrderIds"`,
    [userId, idempotencyKey],
  );
}
