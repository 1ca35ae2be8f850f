import { queryRow, queryRows } from '../../platform/database/query.js';
import { claimDueIds } from '../../platform/jobs/sweepQueries.js';

const REFUND_COLUMNS = `id, order_id AS "orderId", status, amount_pence AS "amountPence", reason,
  EXISTS (SELECT FROM late_captures WHERE late_captures.attempt_id = refunds.attempt_id) AS "isLateCapture",
  created_at AS "createdAt", completed_at AS "completedAt"`;

const SELECT_REFUNDS = `SELECT ${REFUND_COLUMNS}, attempt_id AS "attemptId", provider_ref AS "providerRefundRef",
  is_requested AS "isRequested" FROM refunds`;

export function listOrderRefunds(database, orderId) {
  return queryRows(
    database,
    `SELECT ${REFUND_COLUMNS}, (SELECT name FROM staff_accounts WHERE id = staff_id) AS "staffName"
     FROM refunds WHERE order_id = $1 ORDER BY sequence_number`,
    [orderId],
  );
}

export function findRefund(database, refundId) {
  return queryRow(database, `${SELECT_REFUNDS} WHERE id = $1`, [refundId]);
}

export function listAttemptRefunds(database, attemptId) {
  return queryRows(database, `${SELECT_REFUNDS} WHERE attempt_id = $1 ORDER BY sequence_number`, [attemptId]);
}

/** Returns the pence refunded from an attempt, including refunds that are not complete. */
export async function sumAttemptRefunds(database, attemptId) {
  const { refundedPence } = await queryRow(
    database,
    'SELECT coalesce(sum(amount_pence), 0)::bigint AS "refundedPence" FROM refunds WHERE attempt_id = $1',
    [attemptId],
  );
  return refundedPence;
}

export function insertRefund(transaction, { attempt, amountPence, reason, staffId, createdAt }) {
  return queryRow(
    transaction,
    `INSERT INTO refunds (id, order_id, attempt_id, status, amount_pence, reason, staff_id, created_at, next_check_at)
     VALUES (gen_random_uuid(), $1, $2, 'processing', $3, $4, $5, $6, $6) RETURNING ${REFUND_COLUMNS}`,
    [attempt.orderId, attempt.id, amountPence, reason, staffId, createdAt],
  );
}

export async function markRefundRequested(transaction, refundId, amountPence) {
  await queryRows(transaction, 'UPDATE refunds SET is_requested = true, amount_pence = $2 WHERE id = $1', [
    refundId,
    amountPence,
  ]);
}

export async function deleteRefund(transaction, refundId) {
  await queryRows(transaction, 'DELETE FROM refunds WHERE id = $1', [refundId]);
}

export async function setProviderRefundRef(database, refundId, providerRefundRef) {
  await queryRows(database, 'UPDATE refunds SET provider_ref = $2 WHERE id = $1 AND provider_ref IS NULL', [
    refundId,
    providerRefundRef,
  ]);
}

/** Returns whether the refund was still `processing`. */
export async function markRefundUnderReview(database, refundId) {
  const rows = await queryRows(
    database,
    `UPDATE refunds SET status = 'underReview' WHERE id = $1 AND status = 'processing' RETURNING id`,
    [refundId],
  );
  return rows.length > 0;
}

/** Also closes the refund's review. Returns false when the refund had already succeeded. */
export async function markRefundSucceeded(database, refundId, { providerRefundRef, completedAt }) {
  const rows = await queryRows(
    database,
    `WITH refund AS (
       UPDATE refunds SET status = 'succeeded', provider_ref = $2, completed_at = $3
       WHERE id = $1 AND status <> 'succeeded' RETURNING id
     ), closed_review AS (
       UPDATE payment_reviews SET status = 'resolved', outcome = 'refunded', resolved_at = $3
       WHERE refund_id = (SELECT id FROM refund) AND status = 'open'
     )
     SELECT id FROM refund`,
    [refundId, providerRefundRef, completedAt],
  );
  return rows.length > 0;
}

export function claimDueRefundIds(database, now) {
  return claimDueIds(database, { table: 'refunds', condition: `status = 'processing'` }, now);
}
