import { queryRow } from '../database/query.js';
import { buildSliceColumns } from '../http/sendStoredFile.js';

/** The only variant of a document. */
export const ORIGINAL_VARIANT = 'original';

export async function hasMedia(database, { contentHash, contentType }) {
  const row = await queryRow(
    database,
    'SELECT FROM media_files WHERE content_hash = $1 AND content_type = $2 LIMIT 1',
    [contentHash, contentType],
  );
  return Boolean(row);
}

/** Inserts all `variants` in one statement, so that a file is never partly stored. */
export async function insertMediaVariants(database, { contentHash, contentType, variants }) {
  await queryRow(
    database,
    `INSERT INTO media_files (content_hash, content_type, variant, content)
     SELECT $1, $2, * FROM unnest($3::text[], $4::bytea[]) ON CONFLICT DO NOTHING`,
    [
      contentHash,
      contentType,
      variants.map(({ variant }) => variant),
      variants.map(({ content }) => content),
    ],
  );
}

export function findMediaSlice(database, { contentHash, size, offset, length }) {
  return queryRow(
    database,
    `SELECT content_type AS "contentType", ${buildSliceColumns('content', { offset: '$4', length: '$5' })}
     FROM media_files WHERE content_hash = $1 AND variant IN ($2, $3)`,
    [contentHash, size, ORIGINAL_VARIANT, offset, length],
  );
}
