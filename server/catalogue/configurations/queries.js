import { queryRow, queryRows } from '../../platform/database/query.js';

// The owner is deliberately absent: anyone with the share code can read a configuration.
const COLUMNS = 'id, product_id AS "productId", selections, share_code AS "shareCode"';

/** Inserts the configuration unless one has its `identityHash`, and returns the stored one. */
export async function insertConfiguration(
  database,
  { userId, productId, selections, identityHash, shareCode, createdAt },
) {
  const inserted = await queryRow(
    database,
    `INSERT INTO configurations (user_id, product_id, selections, identity_hash, share_code, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (identity_hash) DO NOTHING RETURNING ${COLUMNS}`,
    [userId, productId, JSON.stringify(selections), identityHash, shareCode, createdAt],
  );
  return (
    inserted ??
    queryRow(database, `SELECT ${COLUMNS} FROM configurations WHERE identity_hash = $1`, [identityHash])
  );
}

export function findConfiguration(database, shareCode) {
  return queryRow(database, `SELECT ${COLUMNS} FROM configurations WHERE share_code = $1`, [shareCode]);
}

export function deleteUserConfigurations(database, userId) {
  return queryRows(database, 'DELETE FROM configurations WHERE user_id = $1', [userId]);
}
