import { queryRow, queryRows } from '../database/query.js';

/** Locks and returns the user's basket, creating it when absent. The no-op update takes the row lock. */
export function lockBasket(transaction, userId) {
  return queryRow(
    transaction,
    `INSERT INTO baskets (user_id) VALUES ($1) ON CONFLICT (user_id) DO UPDATE SET version = baskets.version
     RETURNING version, lines, applied_edit_ids AS "appliedEditIds"`,
    [userId],
  );
}

export async function updateBasket(transaction, userId, { version, lines, appliedEditIds }) {
  await queryRow(
    transaction,
    'UPDATE baskets SET version = $2, lines = $3, applied_edit_ids = $4 WHERE user_id = $1',
    [userId, version, JSON.stringify(lines), appliedEditIds],
  );
}

/** Marks as deducted, and returns, the user's orders from the basket that are placed and were not deducted yet. */
export function claimUndeductedOrders(transaction, userId, onlinePaymentMethods) {
  return queryRows(
    transaction,
    `WITH placed_order AS (
       SELECT id, lines FROM orders
       WHERE user_id = $1 AND quote_id IS NULL AND status <> 'cancelled'
         AND NOT (status = 'pending' AND payment_method = ANY($2))
         AND NOT EXISTS (SELECT FROM basket_deductions WHERE order_id = orders.id)
     ), deduction AS (INSERT INTO basket_deductions SELECT id FROM placed_order)
     SELECT id, lines FROM placed_order`,
    [userId, onlinePaymentMethods],
  );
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
