import { processInBatches } from '../../../platform/database/batches.js';
import { queryRows } from '../../../platform/database/query.js';

export function recordReplacedValues(transaction, valueHashes, replacedAt) {
  return processInBatches([...new Set(valueHashes)], (batch) =>
    queryRows(
      transaction,
      `INSERT INTO replaced_catalogue_values SELECT unnest($1::uuid[]), $2
       ON CONFLICT (value_hash) DO UPDATE SET replaced_at = excluded.replaced_at`,
      [batch, replacedAt],
    ),
  );
}

/** Returns a Map from each of `valueHashes` that has been replaced to the last time that it was. */
export async function mapReplacementTimes(database, valueHashes) {
  const timesByHash = new Map();
  await processInBatches(valueHashes, async (batch) => {
    const rows = await queryRows(
      database,
      `SELECT replace(value_hash::text, '-', '') AS "valueHash", replaced_at AS "replacedAt"
       FROM replaced_catalogue_values WHERE value_hash = ANY($1)`,
      [batch],
    );
    for (const { valueHash, replacedAt } of rows) timesByHash.set(valueHash, replacedAt);
  });
  return timesByHash;
}
