import { buildPageClause } from '../../platform/database/keysetPage.js';
import { queryRow, queryRows } from '../../platform/database/query.js';
import { IS_UNRESOLVED } from '../attempts/queries.js';

const SELECT_REVIEWS = `SELECT review.id, kind, review.status, review.attempt_id AS "attemptId", refund_id AS "refundId",
    description, outcome, review.note, staff_accounts.name AS "staffName", review.created_at AS "createdAt",
    resolved_at AS "resolvedAt", orders.id AS "orderId", orders.number AS "orderNumber", method,
    coalesce(review.amount_pence, refunds.amount_pence, payment_attempts.amount_pence) AS "amountPence",
    review.provider_ref AS "providerRef", review.due_at AS "dueAt", dispute_status AS "disputeStatus",
    reported_at AS "reportedAt", reversed_pence AS "reversedPence", refunds.reason AS "refundReason",
    ${IS_UNRESOLVED} AS "hasUnresolvedAttempt", users.name AS "customerName", users.email AS "customerEmail"
  FROM payment_reviews review
  JOIN payment_attempts ON payment_attempts.id = review.attempt_id
  JOIN orders ON orders.id = payment_attempts.order_id
  JOIN users ON users.id = orders.user_id
  LEFT JOIN refunds ON refunds.id = refund_id
  LEFT JOIN staff_accounts ON staff_accounts.id = review.staff_id`;

/** Adds a case to the manual review queue. A repeat of the same cause adds nothing. */
export async function insertReview(database, review) {
  const {
    kind,
    attemptId,
    refundId,
    description,
    createdAt,
    providerRef = '',
    amountPence,
    reportedAt,
  } = review;
  await queryRows(
    database,
    `INSERT INTO payment_reviews
       (kind, attempt_id, refund_id, description, created_at, provider_ref, amount_pence, reported_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
    [kind, attemptId, refundId, description, createdAt, providerRef, amountPence, reportedAt],
  );
}

/**
 * Stores the provider's report of a dispute, unless a later one is stored. A review whose outcome contradicts the
 * report opens again.
 */
export async function upsertDisputeReview(transaction, attemptId, dispute) {
  const { disputeRef, status, description, amountPence, dueAt, openedAt, reportedAt } = dispute;
  await queryRows(
    transaction,
    `INSERT INTO payment_reviews AS review
       (kind, attempt_id, provider_ref, dispute_status, description, amount_pence, due_at, created_at, reported_at)
     VALUES ('dispute', $1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (attempt_id, kind, provider_ref)
       WHERE refund_id IS NULL AND (kind <> 'unknownOutcome' OR status = 'open')
     DO UPDATE SET dispute_status = $3, description = $4, amount_pence = $5, due_at = $6, reported_at = $8,
       status = CASE WHEN review.outcome = $3 THEN review.status ELSE 'open' END,
       outcome = CASE WHEN review.outcome = $3 THEN review.outcome END
     WHERE (review.reported_at, review.dispute_status <> 'open') < ($8, $3 <> 'open')`,
    [attemptId, disputeRef, status, description, amountPence, dueAt, openedAt, reportedAt],
  );
}

/** Adds the case only while the attempt is unresolved and is not in the queue for another cause. */
export async function insertUnknownOutcomeReview(database, { attemptId, description, createdAt }) {
  await queryRows(
    database,
    `INSERT INTO payment_reviews (kind, attempt_id, description, created_at)
     SELECT 'unknownOutcome', id, $2, $3 FROM payment_attempts
     WHERE id = $1 AND ${IS_UNRESOLVED}
       AND NOT EXISTS (SELECT FROM payment_reviews WHERE attempt_id = $1 AND status = 'open')
     FOR SHARE ON CONFLICT DO NOTHING`,
    [attemptId, description, createdAt],
  );
}

export function findReview(database, reviewId) {
  return queryRow(database, `${SELECT_REVIEWS} WHERE review.id = $1`, [reviewId]);
}

export function listAttemptReviews(database, attemptId) {
  return queryRows(database, `${SELECT_REVIEWS} WHERE review.attempt_id = $1`, [attemptId]);
}

/** Lists open reviews oldest first, and resolved ones newest first. */
export function listReviews(database, { status, cursor, limit }) {
  const page = { table: 'payment_reviews', alias: 'review', cursor: '$2', limit: '$3' };
  return queryRows(
    database,
    `${SELECT_REVIEWS} WHERE review.status = $1 AND ${buildPageClause({ ...page, isOldestFirst: status === 'open' })}`,
    [status, cursor, limit + 1],
  );
}

export async function countOpenReviews(database) {
  const { count } = await queryRow(database, `SELECT count(*) FROM payment_reviews WHERE status = 'open'`);
  return count;
}

/** Lets the review outlive its refund, whose amount and id it keeps. */
export async function detachReviewRefund(transaction, { id, amountPence }) {
  await queryRows(
    transaction,
    'UPDATE payment_reviews SET refund_id = NULL, provider_ref = refund_id, amount_pence = $2 WHERE id = $1',
    [id, amountPence],
  );
}

/** Returns false when `review` has changed since it was read. An earlier note is kept. */
export async function closeReview(database, review, { outcome, note, staffId, resolvedAt }) {
  const rows = await queryRows(
    database,
    `UPDATE payment_reviews SET status = 'resolved', outcome = $2, staff_id = $4, resolved_at = $5,
       note = nullif(concat_ws(E'\\n\\n', note, $3::text), '')
     WHERE id = $1 AND (outcome, dispute_status) IS NOT DISTINCT FROM ($6::text, $7::text) RETURNING id`,
    [review.id, outcome, note, staffId, resolvedAt, review.outcome, review.disputeStatus],
  );
  return rows.length > 0;
}
