import { queryRows } from '../database/query.js';

export const MAX_STORED_APP_ERRORS = 200;
export const APP_ERROR_RETENTION_DAYS = 30;

/** Stores `report`, or counts another occurrence of it. */
export async function upsertAppError(database, report, now) {
  await queryRows(
    database,
    `INSERT INTO app_errors (fingerprint, report, first_seen_at, last_seen_at)
     VALUES (sha256(convert_to($1::jsonb::text, 'UTF8')), $1, $2, $2)
     ON CONFLICT (fingerprint) DO UPDATE SET occurrence_count = app_errors.occurrence_count + 1, last_seen_at = $2`,
    [report, now],
  );
}

/** Keeps the MAX_STORED_APP_ERRORS errors that were seen last, within APP_ERROR_RETENTION_DAYS. */
export async function deleteOldAppErrors(database, now) {
  await queryRows(
    database,
    `DELETE FROM app_errors
     WHERE last_seen_at < $1::timestamptz - make_interval(days => $2)
       OR fingerprint IN (SELECT fingerprint FROM app_errors ORDER BY last_seen_at DESC OFFSET $3)`,
    [now, APP_ERROR_RETENTION_DAYS, MAX_STORED_APP_ERRORS],
  );
}

export function listAppErrors(database) {
  return queryRows(
    database,
    `SELECT report, occurrence_count AS "occurrenceCount", first_seen_at AS "firstSeenAt", last_seen_at AS "lastSeenAt"
     FROM app_errors ORDER BY last_seen_at DESC`,
  );
}
