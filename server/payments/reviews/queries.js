import { queryRow, queryRows } from '../../platform/database/query.js';
import { IS_UNRESOLVED } from '../attempts/queries.js';
import { buildPageClause } from '../../platform/database/keysetPage.js';

const SELECT_REVIEWS = `SELECT review.id, kind, review.status, review.attempt_id AS "attemptId", refund_id AS "refundId",
    description, outcome, review.note, staff_accounts.name AS "staffName", review.created_at AS "createdAt",
    resolved_at AS "resolvedAt", orders.id AS "orderId", orders.number AS "orderNumber", method,
    coalesce(refunds.amount_pence, payment_attempts.amount_pence) AS "amountPence", refunds.reason AS "refundReason",
    ${IS_UNRESOLVED} AS "hasUnresolvedAttempt", users.name AS "customerName", users.email AS "customerEmail"
  FROM payment_reviews review
  JOIN payment_attempts ON payment_attempts.id = review.attempt_id
  JOIN orders ON orders.id = payment_attempts.order_id
  JOIN users ON users.id = orders.user_id
  LEFT JOIN refunds ON refunds.id = refund_id
  LEFT JOIN staff_accounts ON staff_accounts.id = review.staff_id`;

/** Adds a case to the manual review queue. A repeat of the same cause adds nothing. */
export async function insertReview(database, { kind, attemptId, refundId, description, createdAt }) {
  await queryRows(
    database,
    `INSERT INTO payment_reviews (kind, attempt_id, refund_id, description, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [kind, attemptId, refundId, description, createdAt],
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

/** Returns whether the review was still open. */
export async function closeReview(database, reviewId, { outcome, note, staffId, resolvedAt }) {
  const rows = await queryRows(
    database,
    `UPDATE payment_reviews SET status = 'resolved', outcome = $2, note = $3, staff_id = $4, resolved_at = $5
     WHERE id = $1 AND status = 'open' RETURNING id`,
    [reviewId, outcome, note, staffId, resolvedAt],
  );
  return rows.length > 0;
}
