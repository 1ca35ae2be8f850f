import { queryRow, queryRows } from '../../platform/database/query.js';
import { OPTED_IN_DEVICES } from './deviceQueries.js';

/** Queues a push for each opted-in device, and returns their count. */
export async function insertPendingPushes(transaction, offerId, now) {
  const { pushCount } = await queryRow(
    transaction,
    `WITH offer AS (
       UPDATE offers SET is_push_requested = true, sent_push_count = 0, failed_push_count = 0, expired_push_count = 0
       WHERE id = $2
     ), pending AS (
       INSERT INTO pending_pushes (offer_id, device_token)
       SELECT $2, token FROM ${OPTED_IN_DEVICES} FOR KEY SHARE OF push_devices RETURNING offer_id
     )
     SELECT count(*) AS "pushCount" FROM pending`,
    [now, offerId],
  );
  return pushCount;
}

export async function listPendingOfferIds(database) {
  const rows = await queryRows(
    database,
    'SELECT id FROM offers WHERE EXISTS (SELECT FROM pending_pushes WHERE offer_id = offers.id)',
  );
  return rows.map(({ id }) => id);
}

/** Returns up to `limit` due pushes, and postpones them to `leaseEnd`, which keeps other runs off them. */
export function claimDuePushes(database, { offerId, platform, now, leaseEnd, limit }) {
  return queryRows(
    database,
    `UPDATE pending_pushes SET next_attempt_at = $4
     WHERE offer_id = $2 AND device_token = ANY (ARRAY(
       SELECT device_token FROM pending_pushes JOIN push_devices ON token = device_token
       WHERE offer_id = $2 AND platform = $3 AND next_attempt_at <= $1
       ORDER BY next_attempt_at LIMIT $5 FOR UPDATE OF pending_pushes SKIP LOCKED
     ))
     RETURNING device_token AS token, failure_count AS "failureCount",
       EXISTS (SELECT FROM ${OPTED_IN_DEVICES} WHERE token = device_token) AS "isOptedIn"`,
    [now, offerId, platform, leaseEnd, limit],
  );
}

/** Deletes a pending push, and counts its `status` on the offer. */
export async function completePush(database, { offerId, token, status }) {
  await queryRow(
    database,
    `WITH completed AS (DELETE FROM pending_pushes WHERE offer_id = $1 AND device_token = $2 RETURNING offer_id)
     UPDATE offers SET sent_push_count = sent_push_count + ($3 = 'sent')::int,
       failed_push_count = failed_push_count + ($3 IN ('unregistered', 'rejected'))::int
     FROM completed WHERE id = offer_id`,
    [offerId, token, status],
  );
}

export async function recordPushFailure(database, { offerId, token, message, nextAttemptAt }) {
  await queryRow(
    database,
    `UPDATE pending_pushes SET failure_count = failure_count + 1, last_error = $3, next_attempt_at = $4
     WHERE offer_id = $1 AND device_token = $2`,
    [offerId, token, message, nextAttemptAt],
  );
}

/** If the offer ended before `now`, deletes its pending pushes and counts them on it. */
export async function expirePendingPushes(database, offerId, now) {
  await queryRow(
    database,
    `WITH expired AS (
       DELETE FROM pending_pushes USING offers WHERE offer_id = $1 AND id = $1 AND ends_at < $2 RETURNING offer_id
     )
     UPDATE offers SET expired_push_count = expired_push_count + (SELECT count(*) FROM expired)
     WHERE id IN (SELECT offer_id FROM expired)`,
    [offerId, now],
  );
}

/** Returns the offer's push counts, and `waiting`: a `{ platform, count, lastError }` for each platform with any. */
export function getPushProgress(database, offerId) {
  return queryRow(
    database,
    `SELECT sent_push_count AS "sentCount", failed_push_count AS "failedCount", expired_push_count AS "expiredCount",
       to_json(ARRAY(
         SELECT json_build_object('platform', platform, 'count', count(*), 'lastError',
           (array_agg(last_error ORDER BY next_attempt_at DESC) FILTER (WHERE last_error IS NOT NULL))[1])
         FROM pending_pushes JOIN push_devices ON token = device_token WHERE offer_id = $1
         GROUP BY platform ORDER BY platform
       )) AS waiting
     FROM offers WHERE id = $1`,
    [offerId],
  );
}
