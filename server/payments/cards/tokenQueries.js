import { queryRow, queryRows } from '../../platform/database/query.js';
import { claimDueIds } from '../../platform/jobs/sweepQueries.js';
import { IS_UNRESOLVED } from '../attempts/queries.js';

export async function insertTokenDeletions(transaction, processorRefs, createdAt) {
  await queryRows(
    transaction,
    `INSERT INTO card_token_deletions (processor_ref, created_at, next_check_at) SELECT unnest($1::text[]), $2, $2`,
    [processorRefs, createdAt],
  );
}

/** Skips a token while an attempt that may still have to replay it is unresolved. */
export function claimDueTokenDeletionIds(database, now) {
  const condition = `NOT EXISTS (SELECT FROM payment_attempts WHERE card_token = processor_ref AND ${IS_UNRESOLVED})`;
  return claimDueIds(database, { table: 'card_token_deletions', condition }, now);
}

export function findTokenDeletion(database, deletionId) {
  return queryRow(
    database,
    'SELECT processor_ref AS "processorRef" FROM card_token_deletions WHERE id = $1',
    [deletionId],
  );
}

export async function deleteTokenDeletion(database, deletionId) {
  await queryRows(database, 'DELETE FROM card_token_deletions WHERE id = $1', [deletionId]);
}
