import { queryRow } from '../database/query.js';

/** Returns the stored row. The no-op update makes RETURNING yield the existing row on a conflict. */
export function upsertIdempotencyKey(database, { userId, route, key, requestHash }, resourceId) {
  return queryRow(
    database,
    `INSERT INTO idempotency_keys (user_id, route, key, request_hash, resource_id) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, route, key) DO UPDATE SET request_hash = idempotency_keys.request_hash
     RETURNING resource_id AS "resourceId", request_hash AS "requestHash"`,
    [userId, route, key, requestHash, resourceId],
  );
}

export async function deleteIdempotencyKeys(database, createdBefore) {
  await queryRow(database, 'DELETE FROM idempotency_keys WHERE created_at < $1', [createdBefore]);
}
