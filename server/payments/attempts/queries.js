import { queryRow, queryRows } from '../../platform/database/query.js';
import { claimDueIds } from '../../platform/jobs/sweepQueries.js';
import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';

export const IS_UNRESOLVED = `payment_attempts.status IN ('processing', 'requiresAction')`;
export const WALLET_TOKEN_CONSTRAINT = 'payment_attempts_one_per_wallet_token';

const IS_ACTIVE = `status IN ('processing', 'requiresAction', 'succeeded')`;

const ATTEMPT_COLUMNS = `id, order_id AS "orderId", (SELECT number FROM orders WHERE id = order_id) AS "orderNumber",
  method, status, amount_pence AS "amountPence", card_brand AS "cardBrand", card_last4 AS "cardLast4",
  card_token AS "cardToken", single_use_card_id AS "singleUseCardId", wallet_token AS "walletToken",
  return_url AS "returnUrl", provider_ref AS "providerRef", action_url AS "actionUrl",
  is_application_open AS "isApplicationOpen", decline_reason AS "declineReason", created_at AS "createdAt",
  status_changed_at AS "statusChangedAt"`;

const SELECT_ATTEMPTS = `SELECT ${ATTEMPT_COLUMNS} FROM payment_attempts`;

export function findAttempt(database, attemptId) {
  return queryRow(database, `${SELECT_ATTEMPTS} WHERE id = $1`, [attemptId]);
}

/** Returns the order's unresolved or succeeded attempt; the database allows at most one. */
export function findActiveAttempt(database, orderId) {
  return queryRow(database, `${SELECT_ATTEMPTS} WHERE order_id = $1 AND ${IS_ACTIVE}`, [orderId]);
}

export function findLatestAttempt(database, orderId) {
  return queryRow(database, `${SELECT_ATTEMPTS} WHERE order_id = $1 ORDER BY sequence_number DESC LIMIT 1`, [
    orderId,
  ]);
}

export function findAttemptByProviderRef(database, providerRef) {
  return queryRow(database, `${SELECT_ATTEMPTS} WHERE provider_ref = $1`, [providerRef]);
}

/** Also sets the order's payment method. Returns undefined when the order already has an active attempt. */
export function insertAttempt(transaction, { id, order, method, card, wallet, returnUrl, createdAt }) {
  return queryRow(
    transaction,
    `INSERT INTO payment_attempts (id, order_id, method, status, amount_pence, card_brand, card_last4, card_token,
         single_use_card_id, wallet_token, wallet_token_hash, return_url, created_at, status_changed_at, next_check_at)
       VALUES ($1, $2, $3, 'processing', $4, $5, $6, $7, $8, $9, $10, $11, $12, $12,
         $12::timestamptz + interval '5 seconds')
       ON CONFLICT (order_id) WHERE ${IS_ACTIVE} DO NOTHING RETURNING ${ATTEMPT_COLUMNS}`,
    [
      id,
      order.id,
      method,
      order.totals.total,
      card?.brand,
      card?.last4,
      card?.processorRef,
      card?.isSaved ? null : card?.id,
      JSON.stringify(wallet?.token),
      wallet?.tokenHash,
      returnUrl,
      createdAt,
    ],
  );
}

/**
 * Stores `payment` on the attempt if its status is one of `expectedStatuses` and, with `expectsNoProviderRef`,
 * no response was stored before. Returns the updated attempt, or undefined. A final status also closes the
 * review of an unknown outcome.
 */
export function updateAttempt(database, attemptId, { payment, expectedStatuses, expectsNoProviderRef, now }) {
  return queryRow(
    database,
    `WITH attempt AS (
       UPDATE payment_attempts SET status = $2, provider_ref = coalesce(provider_ref, $3), decline_reason = $4,
         action_url = CASE WHEN $2 IN ('processing', 'requiresAction') THEN coalesce($5, action_url) END,
         is_application_open = $6, wallet_token = NULL,
         status_changed_at = CASE WHEN status = $2 THEN status_changed_at ELSE $7 END
       WHERE id = $1 AND status = ANY ($8) AND (provider_ref IS NULL OR NOT $9) RETURNING ${ATTEMPT_COLUMNS}
     ), closed_review AS (
       UPDATE payment_reviews SET status = 'resolved', resolved_at = $7,
         outcome = CASE WHEN $2 = 'succeeded' THEN 'paid' ELSE 'notPaid' END
       WHERE attempt_id = $1 AND kind = 'unknownOutcome' AND status = 'open'
         AND EXISTS (SELECT FROM attempt WHERE status NOT IN ('processing', 'requiresAction'))
     )
     SELECT * FROM attempt`,
    [
      attemptId,
      payment.status,
      payment.providerRef,
      payment.status === 'declined' ? (payment.declineReason ?? 'declined') : null,
      payment.actionUrl,
      payment.status === 'requiresAction' && Boolean(payment.isApplicationOpen),
      now,
      expectedStatuses,
      Boolean(expectsNoProviderRef),
    ],
  );
}

export async function setMissingProviderRef(database, attemptId, providerRef) {
  await queryRows(
    database,
    'UPDATE payment_attempts SET provider_ref = $2 WHERE id = $1 AND provider_ref IS NULL',
    [attemptId, providerRef],
  );
}

/** Returns the new count, or undefined when the count has already reached 0 or the attempt has a response. */
export async function addToRequestCount(database, attemptId, difference) {
  const row = await queryRow(
    database,
    `UPDATE payment_attempts SET request_count = request_count + $2
     WHERE id = $1 AND status = 'processing' AND provider_ref IS NULL AND request_count > 0
     RETURNING request_count AS "requestCount"`,
    [attemptId, difference],
  );
  return row?.requestCount;
}

/** Returns whether this call recorded the capture; a repeat returns false. */
export async function insertLateCapture(transaction, attemptId, createdAt) {
  const rows = await queryRows(
    transaction,
    'INSERT INTO late_captures (attempt_id, created_at) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING attempt_id',
    [attemptId, createdAt],
  );
  return rows.length > 0;
}

export function claimDueAttemptIds(database, now) {
  return claimDueIds(database, { table: 'payment_attempts', condition: IS_UNRESOLVED }, now);
}

export async function listExpiredOrderIds(database, now, limit) {
  const rows = await queryRows(
    database,
    `SELECT id FROM orders WHERE ${IS_AWAITING_ONLINE_PAYMENT} AND payment_deadline <= $1
       AND NOT EXISTS (SELECT FROM payment_attempts WHERE order_id = orders.id AND ${IS_ACTIVE})
     ORDER BY payment_deadline LIMIT $2`,
    [now, limit],
  );
  return rows.map((row) => row.id);
}
