import { queryRow, queryRows } from '../../platform/database/query.js';

export async function markUserDeleted(transaction, userId, now) {
  await queryRows(transaction, `UPDATE users SET deleted_at = $2, password_hash = '' WHERE id = $1`, [
    userId,
    now,
  ]);
}

/** Returns a deleted account's `email`, and `reusedAt`: when a live account registered with it, if one has. */
export function findEmailOwnership(database, userId) {
  return queryRow(
    database,
    `SELECT deleted.email, live.created_at AS "reusedAt" FROM users AS deleted
     LEFT JOIN users AS live ON live.email = deleted.email AND live.deleted_at IS NULL WHERE deleted.id = $1`,
    [userId],
  );
}

export async function anonymizeUser(transaction, userId, now) {
  await queryRows(
    transaction,
    `UPDATE users SET erased_at = $2, email = id || '@erased.invalid', name = 'Deleted account', company = NULL,
       kwh_price_pence = NULL, voice_id = NULL, is_public_sector = false, push_opt_in = false
     WHERE id = $1`,
    [userId, now],
  );
}

/** Returns the deleted accounts for which none of `openRecordQueries` finds a row. */
export function listErasableUsers(database, openRecordQueries) {
  return queryRows(
    database,
    `SELECT id FROM users WHERE deleted_at IS NOT NULL AND erased_at IS NULL
     ${openRecordQueries.map((query) => `AND NOT EXISTS (${query})`).join(' ')}`,
  );
}
