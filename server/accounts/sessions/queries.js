import { queryRow } from '../../platform/database/query.js';
import { USER_COLUMNS } from '../users/queries.js';

export async function insertSession(database, tokenHash, userId, expiresAt) {
  await queryRow(database, 'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    expiresAt,
  ]);
}

export function findSessionUser(database, tokenHash, now) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS}, expires_at AS "expiresAt"
     FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1 AND expires_at > $2 AND deleted_at IS NULL`,
    [tokenHash, now],
  );
}

export async function extendSession(database, tokenHash, expiresAt) {
  await queryRow(database, 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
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
