import { queryRows } from '../../database/query.js';

/** Adds a case to the manual review queue. A repeat of the same cause adds nothing. */
export async function insertReview(database, { kind, attemptId, refundId, description, createdAt }) {
  await queryRows(
    database,
    `INSERT INTO payment_reviews (kind, attempt_id, refund_id, description, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [kind, attemptId, refundId, description, createdAt],
  );
}

/** Adds the case only while the attempt is `processing` and is not in the queue for another cause. */
export async function insertUnknownOutcomeReview(database, { attemptId, description, createdAt }) {
  await queryRows(
    database,
    `INSERT INTO payment_reviews (kind, attempt_id, description, created_at)
     SELECT 'unknownOutcome', id, $2, $3 FROM payment_attempts
     WHERE id = $1 AND status = 'processing'
       AND NOT EXISTS (SELECT FROM payment_reviews WHERE attempt_id = $1 AND status = 'open')
     FOR SHARE ON CONFLICT DO NOTHING`,
    [attemptId, description, createdAt],
  );
}
