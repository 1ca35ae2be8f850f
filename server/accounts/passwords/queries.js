import { queryRow } from '../../platform/database/query.js';

/** Also invalidates any reset link that is outstanding. */
export async function updatePasswordHash(database, userId, passwordHash) {
  await queryRow(
    database,
    `WITH reset AS (DELETE FROM password_resets WHERE user_id = $1)
     UPDATE users SET password_hash = $2 WHERE id = $1`,
    [userId, passwordHash],
  );
}

export async function upsertPasswordReset(database, { userId, tokenHash, expiresAt }) {
  await queryRow(
    database,
    `INSERT INTO password_resets (user_id, token_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, expires_at = $3`,
    [userId, tokenHash, expiresAt],
  );
}

/** Returns `{ id, email, name }` of the user whose unexpired reset token this is, and locks the token. */
export function lockPasswordResetUser(database, tokenHash, now) {
  return queryRow(
    database,
    `SELECT id, email, name FROM password_resets JOIN users ON id = user_id
     WHERE token_hash = $1 AND expires_at > $2 AND deleted_at IS NULL FOR UPDATE OF password_resets`,
    [tokenHash, now],
  );
}
