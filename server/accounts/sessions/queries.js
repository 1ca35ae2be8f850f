import { createBatchedQuery } from '../../platform/database/createBatchedQuery.js';
import { queryRow } from '../../platform/database/query.js';
import { USER_COLUMNS } from '../users/queries.js';

/**
 * Returns false when the account no longer has `passwordHash`. FOR SHARE orders the insertion against a password
 * change: either the change sees this session and deletes it, or this statement sees the new hash.
 */
export async function insertSession(
  database,
  { tokenHash, userId, passwordHash, authenticatedAt, expiresAt },
) {
  const row = await queryRow(
    database,
    `INSERT INTO sessions (token_hash, user_id, authenticated_at, expires_at)
     SELECT $1, id, $4, $5 FROM users WHERE id = $2 AND password_hash = $3 FOR SHARE RETURNING user_id`,
    [tokenHash, userId, passwordHash, authenticatedAt, expiresAt],
  );
  return Boolean(row);
}

/** Reads the user, `expiresAt` and `authenticatedAt` of the session `tokenHash`. `id` is null unless it is valid at `now`. */
export const readSessionUser = createBatchedQuery(
  { tokenHash: 'text', now: 'timestamptz' },
  `SELECT ${USER_COLUMNS}, expires_at AS "expiresAt", authenticated_at AS "authenticatedAt"
   FROM sessions JOIN users ON users.id = user_id
   WHERE token_hash = request."tokenHash" AND expires_at > request.now AND deleted_at IS NULL`,
);

export async function extendSession(database, tokenHash, expiresAt) {
  await queryRow(database, 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

export async function updateSessionAuthentication(database, tokenHash, authenticatedAt) {
  await queryRow(database, 'UPDATE sessions SET authenticated_at = $2 WHERE token_hash = $1', [
    tokenHash,
    authenticatedAt,
  ]);
}

export async function deleteSession(database, tokenHash) {
  await queryRow(database, 'DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

/** Ends every session of the account except `keptTokenHash`. */
export async function deleteUserSessions(database, userId, keptTokenHash = '') {
  await queryRow(database, 'DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    keptTokenHash,
  ]);
}

export async function deleteExpiredSessions(database, now) {
  await queryRow(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
