import { queryRows } from '../database/query.js';

export const BATCH_SIZE = 50;

/**
 * Postpones the due rows of `table` that match the SQL `condition`, and returns their ids. Postponing them
 * keeps other server processes off them. A row is checked at every sweep for 4 hours, and then hourly.
 */
export async function claimDueIds(database, { table, condition = 'true' }, now) {
  const rows = await queryRows(
    database,
    `UPDATE ${table} SET next_check_at = $1::timestamptz +
       CASE WHEN created_at > $1::timestamptz - interval '4 hours' THEN interval '30 seconds' ELSE '1 hour' END
     WHERE id = ANY (ARRAY(
       SELECT id FROM ${table} WHERE next_check_at <= $1 AND ${condition}
       ORDER BY next_check_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
     )) RETURNING id`,
    [now],
  );
  return rows.map((row) => row.id);
}
