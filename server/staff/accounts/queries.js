import { queryRow } from '../../platform/database/query.js';
import { runInTransaction } from '../../platform/database/transaction.js';

/** Returns undefined when `email` already has a login. */
export function insertStaffAccount(database, { email, name, passwordHash }) {
  return queryRow(
    database,
    'INSERT INTO staff_accounts (email, name, password_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING id',
    [email, name, passwordHash],
  );
}

/** Also ends the account's sessions. Returns undefined when `email` has no login. */
export function updateStaffLogin(pool, { email, passwordHash, isDisabled }) {
  return runInTransaction(pool, async (transaction) => {
    const account = await queryRow(
      transaction,
      'UPDATE staff_accounts SET password_hash = $2, is_disabled = $3 WHERE email = $1 RETURNING id',
      [email, passwordHash, isDisabled],
    );
    // A second statement sees a session that was committed while the update waited for its lock.
    await queryRow(transaction, 'DELETE FROM staff_sessions WHERE staff_id = $1', [account?.id]);
    return account;
  });
}

export function findEnabledStaffAccount(database, email) {
  return queryRow(
    database,
    'SELECT id, password_hash AS "passwordHash" FROM staff_accounts WHERE email = $1 AND NOT is_disabled',
    [email],
  );
}

/**
 * Returns false when the account no longer has `passwordHash`, as `insertSession` does for customers.
 * Also deletes the account's expired sessions.
 */
export async function insertStaffSession(database, { tokenHash, staffId, passwordHash, now, expiresAt }) {
  const row = await queryRow(
    database,
    `WITH account AS (SELECT id FROM staff_accounts WHERE id = $2 AND password_hash = $3 FOR SHARE),
     expired AS (DELETE FROM staff_sessions USING account WHERE staff_id = account.id AND expires_at <= $4)
     INSERT INTO staff_sessions (token_hash, staff_id, expires_at) SELECT $1, id, $5 FROM account RETURNING staff_id`,
    [tokenHash, staffId, passwordHash, now, expiresAt],
  );
  return Boolean(row);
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
