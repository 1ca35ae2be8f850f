import { queryRow, queryRows } from '../../platform/database/query.js';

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

/** Returns the user's placed orders from the basket that were not deducted yet, and marks them with `version`. */
export function claimUndeductedOrders(transaction, userId, version) {
  return queryRows(
    transaction,
    `UPDATE orders SET deducted_basket_version = $2
     WHERE user_id = $1 AND quote_id IS NULL AND status <> 'cancelled' AND deducted_basket_version IS NULL
       AND (status <> 'pending' OR payment_deadline IS NULL)
     RETURNING lines`,
    [userId, version],
  );
}

/** Returns the user's orders from the basket, placed or unpaid, that had not been deducted at `version`. */
export function listUndeductedOrders(database, userId, version) {
  return queryRows(
    database,
    `SELECT id, number, status, payment_method AS "paymentMethod", lines FROM orders
     WHERE user_id = $1 AND quote_id IS NULL AND status <> 'cancelled'
       AND (deducted_basket_version IS NULL OR deducted_basket_version > $2)`,
    [userId, version],
  );
}
