import { queryRow, queryRows } from '../../platform/database/query.js';

// The owner is deliberately absent: anyone with the share code can read a configuration.
const COLUMNS = 'id, product_id AS "productId", selections, share_code AS "shareCode"';

/** Inserts the configuration unless one has its `identityHash`, and returns the stored one. Sharing is permanent. */
export function upsertConfiguration(
  database,
  { userId, productId, selections, identityHash, shareCode, isShared, createdAt },
) {
  return queryRow(
    database,
    `INSERT INTO configurations (user_id, product_id, selections, identity_hash, share_code, is_shared, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (identity_hash) DO UPDATE SET is_shared = configurations.is_shared OR excluded.is_shared
     RETURNING ${COLUMNS}`,
    [userId, productId, JSON.stringify(selections), identityHash, shareCode, isShared, createdAt],
  );
}

export function findConfiguration(database, shareCode) {
  return queryRow(database, `SELECT ${COLUMNS} FROM configurations WHERE share_code = $1`, [shareCode]);
}

/** Deletes the configurations of `userId` that neither a link nor a wishlist item needs. */
export function deleteUnusedConfigurations(database, userId) {
  return queryRows(
    database,
    `DELETE FROM configurations WHERE user_id = $1 AND NOT is_shared
       AND NOT EXISTS (SELECT FROM wishlist_items WHERE configuration_id = configurations.id)`,
    [userId],
  );
}

export function deleteUserConfigurations(database, userId) {
  return queryRows(database, 'DELETE FROM configurations WHERE user_id = $1', [userId]);
}
