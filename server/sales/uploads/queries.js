import { queryRow, queryRows } from '../../platform/database/query.js';
import { buildSliceColumns } from '../../platform/http/sendStoredFile.js';

export function insertUpload(database, { userId, content, createdAt }) {
  return queryRow(
    database,
    'INSERT INTO uploads (user_id, content, created_at) VALUES ($1, $2, $3) RETURNING key',
    [userId, content, createdAt],
  );
}

export function findPhotoSlice(database, { userId, key, offset, length }) {
  return queryRow(
    database,
    `SELECT 'image/jpeg' AS "contentType", ${buildSliceColumns('content', { offset: '$3', length: '$4' })}
     FROM uploads WHERE user_id = $1 AND key = $2`,
    [userId, key, offset, length],
  );
}

/** Keeps the account's uploads `keys` from being deleted as abandoned. Returns the keys that exist. */
export async function attachUploads(transaction, userId, keys) {
  const rows = await queryRows(
    transaction,
    'UPDATE uploads SET is_attached = true WHERE user_id = $1 AND key = ANY($2) RETURNING key',
    [userId, keys],
  );
  return rows.map((row) => row.key);
}

export async function deleteUnattachedUploads(database, createdBefore) {
  await queryRow(database, 'DELETE FROM uploads WHERE NOT is_attached AND created_at < $1', [createdBefore]);
}

export async function deleteUserUploads(database, userId) {
  await queryRow(database, 'DELETE FROM uploads WHERE user_id = $1', [userId]);
}

export async function countUnattachedUploads(database, userId) {
  const { uploadCount } = await queryRow(
    database,
    'SELECT count(*) AS "uploadCount" FROM uploads WHERE user_id = $1 AND NOT is_attached',
    [userId],
  );
  return uploadCount;
}
