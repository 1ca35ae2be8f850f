import { queryRow } from '../database/query.js';

const ATTEMPT_COLUMNS = `id, order_id AS "orderId", method, status, amount_pence AS "amountPence",
  decline_reason AS "declineReason"`;

/** Returns the order's unresolved or succeeded attempt; the database allows at most one. */
export function findActiveAttempt(database, orderId) {
  return queryRow(
    database,
    `SELECT ${ATTEMPT_COLUMNS} FROM payment_attempts
     WHERE order_id = $1 AND status IN ('processing', 'requiresAction', 'succeeded')`,
    [orderId],
  );
}

export function findAttempt(database, attemptId) {
  return queryRow(database, `SELECT ${ATTEMPT_COLUMNS} FROM payment_attempts WHERE id = $1`, [attemptId]);
}

export async function insertAttempt(transaction, { id, order, card, createdAt }) {
  await queryRow(
    transaction,
    `INSERT INTO payment_attempts (id, order_id, method, status, amount_pence, card_brand, card_last4, created_at)
     VALUES ($1, $2, 'card', 'processing', $3, $4, $5, $6)`,
    [id, order.id, order.totals.total, card.brand, card.last4, createdAt],
  );
}

export async function updateAttemptResult(transaction, attemptId, { status, providerRef, declineReason }) {
  await queryRow(
    transaction,
    'UPDATE payment_attempts SET status = $2, provider_ref = $3, decline_reason = $4 WHERE id = $1',
    [attemptId, status, providerRef, declineReason],
  );
}
