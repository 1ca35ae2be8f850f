import { queryRow } from '../../database/query.js';

export function findEnabledStaffAccount(database, email) {
  return queryRow(
    database,
    'SELECT id, password_hash AS "passwordHash" FROM staff_accounts WHERE email = $1 AND NOT is_disabled',
    [email],
  );
}

/** Also deletes the account's expired sessions. */
export async function insertStaffSession(database, { tokenHash, staffId, now, expiresAt }) {
  await queryRow(
    database,
    `WITH expired AS (DELETE FROM staff_sessions WHERE staff_id = $2 AND expires_at <= $3)
     INSERT INTO staff_sessions (token_hash, staff_id, expires_at) VALUES ($1, $2, $4)`,
    [tokenHash, staffId, now, expiresAt],
  );
}

export function findSessionStaff(database, tokenHash, now) {
  return queryRow(
    database,
    `SELECT id, name, email FROM staff_sessions JOIN staff_accounts ON id = staff_id
     WHERE token_hash = $1 AND expires_at > $2 AND NOT is_disabled`,
    [tokenHash, now],
  );
}

export async function deleteStaffSession(database, tokenHash) {
  await queryRow(database, 'DELETE FROM staff_sessions WHERE token_hash = $1', [tokenHash]);
}
