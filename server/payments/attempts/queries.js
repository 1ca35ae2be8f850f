import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';
import { queryRow, queryRows } from '../../platform/database/query.js';
import { claimDueIds } from '../../platform/jobs/sweepQueries.js';

export const IS_UNRESOLVED = `payment_attempts.status IN ('processing', 'requiresAction')`;
export const WALLET_TOKEN_CONSTRAINT = 'payment_attempts_one_per_wallet_token';

const IS_ACTIVE = `status IN ('processing', 'requiresAction', 'succeeded')`;

/** On a row of `cards`: its account's default card was never chosen as that, and has only ever been declined. */
export const HAS_DECLINED_DEFAULT = `EXISTS (
  SELECT FROM cards other WHERE other.user_id = cards.user_id AND other.id <> cards.id AND other.is_implicit_default
    AND NOT EXISTS (SELECT FROM payment_attempts WHERE card_id = other.id AND status = 'succeeded')
    AND EXISTS (SELECT FROM payment_attempts WHERE card_id = other.id AND decline_reason <> 'provider_unavailable'))`;

const ATTEMPT_COLUMNS = `id, order_id AS "orderId", (SELECT number FROM orders WHERE id = order_id) AS "orderNumber",
  (SELECT json_build_object('deliveryAddress', delivery_address, 'depot', depot) FROM orders WHERE id = order_id)
    AS destination,
  method, status, amount_pence AS "amountPence", reversed_pence AS "reversedPence", card_id AS "cardId",
  card_brand AS "cardBrand", card_last4 AS "cardLast4", card_nickname AS "cardNickname", card_token AS "cardToken",
  is_first_card_use AS "isFirstCardUse", requires_authentication AS "requiresAuthentication",
  wallet_token AS "walletToken", return_url AS "returnUrl", provider_ref AS "providerRef",
  capture_ref AS "captureRef", action_url AS "actionUrl", is_application_open AS "isApplicationOpen",
  decline_reason AS "declineReason", pending_reason AS "pendingReason", created_at AS "createdAt",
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

/**
 * Returns undefined when the order already has an active attempt. A card whose issuer has asked for 3-D Secure
 * requires it until the card next pays.
 */
export function insertAttempt(transaction, { id, order, method, card, wallet, returnUrl, createdAt }) {
  return queryRow(
    transaction,
    `INSERT INTO payment_attempts (id, order_id, method, status, amount_pence, card_brand, card_last4, card_token,
         card_id, card_nickname, wallet_token, wallet_token_hash, return_url, created_at, status_changed_at,
         next_check_at, is_first_card_use, requires_authentication)
       VALUES ($1, $2, $3, 'processing', $4, $5, $6, $7, $8::uuid, $9, $10, $11, $12, $13, $13,
         $13::timestamptz + interval '5 seconds',
         $3 = 'card' AND (SELECT id FROM payment_attempts WHERE card_id = (SELECT $8) AND status = 'succeeded'
          ORDER BY sequence_number DESC LIMIT 1) IS NULL,
         (SELECT decline_reason FROM payment_attempts
          WHERE card_id = (SELECT $8) AND (status = 'succeeded' OR decline_reason = 'authentication_required')
          ORDER BY sequence_number DESC LIMIT 1) IS NOT NULL)
       ON CONFLICT (order_id) WHERE ${IS_ACTIVE} DO NOTHING RETURNING ${ATTEMPT_COLUMNS}`,
    [
      id,
      order.id,
      method,
      order.totals.total,
      card?.brand,
      card?.last4,
      card?.processorRef,
      card?.id,
      card?.nickname,
      JSON.stringify(wallet?.token),
      wallet?.tokenHash,
      returnUrl,
      createdAt,
    ],
  );
}

/**
 * Stores `payment` on the attempt if its status is one of `expectedStatuses` and, with `expectsNoProviderRef`,
 * no response was stored before. Returns the updated attempt with its stored `card`, or undefined. A final status
 * also closes the review of an unknown outcome.
 */
export function updateAttempt(database, attemptId, { payment, expectedStatuses, expectsNoProviderRef, now }) {
  return queryRow(
    database,
    `WITH attempt AS (
       UPDATE payment_attempts SET status = $2, provider_ref = coalesce(provider_ref, $3), decline_reason = $4,
         action_url = CASE WHEN $2 IN ('processing', 'requiresAction') THEN coalesce($5, action_url) END,
         is_application_open = $6, wallet_token = NULL, capture_ref = coalesce($10, capture_ref),
         pending_reason = coalesce($11, pending_reason), card_last4 = coalesce($12, card_last4),
         status_changed_at = CASE WHEN status = $2 THEN status_changed_at ELSE $7 END
       WHERE id = $1 AND status = ANY ($8) AND (provider_ref IS NULL OR NOT $9) RETURNING ${ATTEMPT_COLUMNS}
     ), closed_review AS (
       UPDATE payment_reviews SET status = 'resolved', resolved_at = $7,
         outcome = CASE WHEN $2 = 'succeeded' THEN 'paid' ELSE 'notPaid' END
       WHERE attempt_id = $1 AND kind = 'unknownOutcome' AND status = 'open'
         AND EXISTS (SELECT FROM attempt WHERE status NOT IN ('processing', 'requiresAction'))
     )
     SELECT *, (
       SELECT json_build_object('id', id, 'userId', user_id, 'isSaved', is_saved, 'last4', last4,
         'expMonth', exp_month, 'expYear', exp_year, 'hasDeclinedDefault', ${HAS_DECLINED_DEFAULT})
       FROM cards WHERE id = attempt."cardId"
     ) AS card FROM attempt`,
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
      payment.captureRef,
      payment.pendingReason,
      payment.card?.last4,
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

export async function setReversedPence(transaction, attemptId, reversedPence) {
  await queryRows(transaction, 'UPDATE payment_attempts SET reversed_pence = $2 WHERE id = $1', [
    attemptId,
    reversedPence,
  ]);
}

/** Returns whether this call claimed the attempt's one email with its `actionUrl`. */
export async function claimActionEmail(transaction, attemptId) {
  const rows = await queryRows(
    transaction,
    'UPDATE payment_attempts SET is_action_emailed = true WHERE id = $1 AND NOT is_action_emailed RETURNING id',
    [attemptId],
  );
  return rows.length > 0;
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
