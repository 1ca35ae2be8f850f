import { buildPageClause } from '../database/keysetPage.js';
import { queryRow, queryRows } from '../database/query.js';

export async function insertEmail(database, { to, subject, text, deferredContent }, now) {
  await queryRows(
    database,
    `INSERT INTO outgoing_emails (recipient, subject, body, deferred_content, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [to, subject, text, deferredContent, now],
  );
}

/** Returns the next due email, and postpones it to `leaseEnd`, which keeps other server processes off it. */
export function claimDueEmail(database, { now, leaseEnd }) {
  return queryRow(
    database,
    `UPDATE outgoing_emails SET next_attempt_at = $2, last_error = NULL
     WHERE id = (
       SELECT id FROM outgoing_emails WHERE next_attempt_at <= $1
       ORDER BY next_attempt_at, sequence_number LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, recipient AS "to", subject, body AS text, deferred_content AS "deferredContent",
       failure_count AS "failureCount"`,
    [now, leaseEnd],
  );
}

export async function recordEmailFailure(database, id, { message, nextAttemptAt }) {
  await queryRows(
    database,
    `UPDATE outgoing_emails SET failure_count = failure_count + 1, last_error = $2, next_attempt_at = $3
     WHERE id = $1`,
    [id, message, nextAttemptAt],
  );
}

/** Returns how many were made due. An email that is being sent has no `last_error`, and keeps its lease. */
export async function makeFailedEmailsDue(database) {
  const rows = await queryRows(
    database,
    `UPDATE outgoing_emails SET next_attempt_at = DEFAULT WHERE last_error IS NOT NULL RETURNING id`,
  );
  return rows.length;
}

export async function deleteEmail(database, id) {
  await queryRows(database, 'DELETE FROM outgoing_emails WHERE id = $1', [id]);
}

/** Returns false for an email that has gone, or that is being sent at `now`. */
export async function deleteWaitingEmail(database, id, now) {
  const row = await queryRow(
    database,
    'DELETE FROM outgoing_emails WHERE id = $1 AND (last_error IS NOT NULL OR next_attempt_at <= $2) RETURNING id',
    [id, now],
  );
  return Boolean(row);
}

export async function deleteRecipientEmails(database, { recipient, createdBefore }) {
  await queryRows(
    database,
    `DELETE FROM outgoing_emails WHERE recipient = $1 AND created_at < coalesce($2::timestamptz, 'infinity')`,
    [recipient, createdBefore],
  );
}

/** Returns up to `limit + 1` emails, oldest first, for `buildPage`. */
export function listWaitingEmails(database, { cursor, limit }) {
  return queryRows(
    database,
    `SELECT id, recipient AS "to", subject, failure_count AS "failureCount", last_error AS "lastError",
       created_at AS "createdAt"
     FROM outgoing_emails
     WHERE ${buildPageClause({ table: 'outgoing_emails', cursor: '$1', limit: '$2', isOldestFirst: true })}`,
    [cursor, limit + 1],
  );
}

/** Counts the emails that have failed, or that were queued before `createdBefore`. */
export async function countDelayedEmails(database, createdBefore) {
  const { count } = await queryRow(
    database,
    'SELECT count(*) FROM outgoing_emails WHERE failure_count > 0 OR created_at < $1',
    [createdBefore],
  );
  return count;
}
