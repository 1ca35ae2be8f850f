import { createReadStream } from 'node:fs';
import { buildPageClause } from '../../platform/database/keysetPage.js';
import { queryRow, queryRows } from '../../platform/database/query.js';

const CHUNK_BYTES = 2 ** 20;

export async function insertUpload(transaction, { id, fileName, filePath, lastMovementId, createdAt }) {
  await queryRow(
    transaction,
    `INSERT INTO catalogue_uploads (id, file_name, status, last_movement_id, created_at)
     VALUES ($1, $2, 'checking', $3, $4)`,
    [id, fileName, lastMovementId, createdAt],
  );
  let chunkIndex = 0;
  for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    await queryRow(
      transaction,
      'INSERT INTO catalogue_upload_chunks (upload_id, chunk_index, content) VALUES ($1, $2, $3)',
      [id, chunkIndex++, chunk],
    );
  }
}

export async function* readUploadChunks(database, uploadId) {
  for (let chunkIndex = 0; ; chunkIndex += 1) {
    const chunk = await queryRow(
      database,
      'SELECT content FROM catalogue_upload_chunks WHERE upload_id = $1 AND chunk_index = $2',
      [uploadId, chunkIndex],
    );
    if (!chunk) return;
    yield chunk.content;
  }
}

export async function deleteUploadBytes(database, uploadId) {
  await queryRow(database, 'DELETE FROM catalogue_upload_chunks WHERE upload_id = $1', [uploadId]);
}

export function findCatalogueUpload(database, uploadId) {
  return queryRow(
    database,
    `SELECT id, file_name AS "fileName", status, progress, summary, problems, last_movement_id AS "lastMovementId"
     FROM catalogue_uploads WHERE id = $1`,
    [uploadId],
  );
}

export function lockUpload(transaction, uploadId) {
  return queryRow(
    transaction,
    'SELECT status, summary FROM catalogue_uploads WHERE id = $1 FOR NO KEY UPDATE',
    [uploadId],
  );
}

export function listUploads(database, { cursor, limit }) {
  return queryRows(
    database,
    `SELECT id, file_name AS "fileName", status, created_at AS "createdAt",
       summary -> 'newCount' AS "newCount", summary -> 'changedCount' AS "changedCount"
     FROM catalogue_uploads
     WHERE ${buildPageClause({ table: 'catalogue_uploads', cursor: '$1', limit: '$2' })}`,
    [cursor, limit + 1],
  );
}

export function listReadyUploads(database, createdBefore) {
  return queryRows(database, `SELECT id FROM catalogue_uploads WHERE status = 'ready' AND created_at < $1`, [
    createdBefore,
  ]);
}

/** Returns false, and changes nothing, unless the status is `expectedStatus`. An approved preview is kept. */
export async function updateUploadStatus(database, { id, expectedStatus, status, summary, problems }) {
  const row = await queryRow(
    database,
    `UPDATE catalogue_uploads
     SET status = $3, summary = CASE $3 WHEN 'applying' THEN summary ELSE $4 END, problems = $5, progress = NULL
     WHERE id = $1 AND status = $2 RETURNING id`,
    [id, expectedStatus, status, JSON.stringify(summary), JSON.stringify(problems)],
  );
  return Boolean(row);
}

export async function updateUploadProgress(database, uploadId, progress) {
  await queryRow(database, 'UPDATE catalogue_uploads SET progress = $2 WHERE id = $1', [uploadId, progress]);
}
