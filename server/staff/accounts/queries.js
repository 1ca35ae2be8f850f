import { queryRow } from '../../platform/database/query.js';

/** Returns undefined when `email` already has a login. */
export function insertStaffAccount(database, { email, name, passwordHash }) {
  return queryRow(
    database,
    'INSERT INTO staff_accounts (email, name, password_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING id',
    [email, name, passwordHash],
  );
}

/** Also ends the account's sessions. Returns undefined when `email` has no login. */
export function updateStaffLogin(database, { email, passwordHash, isDisabled }) {
  return queryRow(
    database,
    `WITH account AS (UPDATE staff_accounts SET password_hash = $2, is_disabled = $3 WHERE email = $1 RETURNING id),
     ended AS (DELETE FROM staff_sessions USING account WHERE staff_id = account.id)
     SELECT id FROM account`,
    [email, passwordHash, isDisabled],
  );
}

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
