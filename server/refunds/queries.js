import { queryRow, queryRows } from '../database/query.js';
import { claimDueIds } from '../payments/sweepQueries.js';

const REFUND_COLUMNS = `id, order_id AS "orderId", status, amount_pence AS "amountPence", reason,
  EXISTS (SELECT FROM late_captures WHERE late_captures.attempt_id = refunds.attempt_id) AS "isLateCapture",
  created_at AS "createdAt", completed_at AS "completedAt"`;

export function listOrderRefunds(database, orderId) {
  return queryRows(
    database,
    `SELECT ${REFUND_COLUMNS}, (SELECT name FROM staff_accounts WHERE id = staff_id) AS "staffName"
     FROM refunds WHERE order_id = $1 ORDER BY sequence_number`,
    [orderId],
  );
}

export function findRefund(database, refundId) {
  return queryRow(
    database,
    `SELECT ${REFUND_COLUMNS}, attempt_id AS "attemptId", provider_ref AS "providerRefundRef"
     FROM refunds WHERE id = $1`,
    [refundId],
  );
}

export function insertRefund(transaction, { id, attempt, amountPence, reason, staffId, createdAt }) {
  return queryRow(
    transaction,
    `INSERT INTO refunds (id, order_id, attempt_id, status, amount_pence, reason, staff_id, created_at, next_check_at)
     VALUES ($1, $2, $3, 'processing', $4, $5, $6, $7, $7) RETURNING ${REFUND_COLUMNS}`,
    [id, attempt.orderId, attempt.id, amountPence, reason, staffId, createdAt],
  );
}

/** Updates `refund` unless its status has changed since it was read. Returns whether it did. */
export async function updateRefund(database, refund, { status, providerRefundRef, completedAt }) {
  const rows = await queryRows(
    database,
    `UPDATE refunds SET status = $3, provider_ref = coalesce(provider_ref, $4), completed_at = $5
     WHERE id = $1 AND status = $2 RETURNING id`,
    [refund.id, refund.status, status, providerRefundRef, completedAt],
  );
  return rows.length > 0;
}

export function claimDueRefundIds(database, now) {
  return claimDueIds(database, { table: 'refunds', condition: `status = 'processing'` }, now);
}
