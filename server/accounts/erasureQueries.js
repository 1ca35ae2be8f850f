import { queryRows } from '../platform/database/query.js';

// Each takes the user id as $1. Orders keep their lines and totals, which invoices and refunds refer to.
const ERASURE_STATEMENTS = [
  'DELETE FROM addresses WHERE user_id = $1',
  'DELETE FROM baskets WHERE user_id = $1',
  'DELETE FROM payment_customers WHERE user_id = $1',
  'DELETE FROM password_resets WHERE user_id = $1',
  'DELETE FROM idempotency_keys WHERE user_id = $1',
  `WITH request AS (DELETE FROM public_sector_requests WHERE user_id = $1 RETURNING id)
   DELETE FROM status_events USING request WHERE resource_id = request.id`,
  `UPDATE orders SET billing_address = erased.address,
     delivery_address = CASE WHEN delivery_address IS NOT NULL THEN erased.address END
   FROM (SELECT '{"contactName": "Deleted account"}'::jsonb AS address) erased WHERE user_id = $1`,
];

export async function markUserDeleted(transaction, userId, now) {
  await queryRows(transaction, `UPDATE users SET deleted_at = $2, password_hash = '' WHERE id = $1`, [
    userId,
    now,
  ]);
}

/** Returns the deleted accounts that have no order, refund, payment review, return or claim still open. */
export function listErasableUsers(database) {
  return queryRows(
    database,
    `SELECT id FROM users WHERE deleted_at IS NOT NULL AND erased_at IS NULL
       AND NOT EXISTS (SELECT FROM service_forms WHERE user_id = users.id AND status NOT IN ('rejected', 'closed'))
       AND NOT EXISTS (
         SELECT FROM orders WHERE user_id = users.id AND (
           status NOT IN ('completed', 'cancelled')
           OR EXISTS (SELECT FROM refunds WHERE order_id = orders.id AND status <> 'succeeded')
           OR EXISTS (
             SELECT FROM payment_attempts JOIN payment_reviews ON attempt_id = payment_attempts.id
             WHERE order_id = orders.id AND payment_reviews.status = 'open')))`,
  );
}

export async function eraseUserRows(transaction, userId, now) {
  for (const statement of ERASURE_STATEMENTS) await queryRows(transaction, statement, [userId]);
  await queryRows(
    transaction,
    `UPDATE users SET erased_at = $2, email = id || '@erased.invalid', name = 'Deleted account', company = NULL,
       kwh_price_pence = NULL, voice_id = NULL, is_public_sector = false, push_opt_in = false
     WHERE id = $1`,
    [userId, now],
  );
}
