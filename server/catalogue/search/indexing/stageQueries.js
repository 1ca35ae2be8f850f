const STAGED_TABLES = ['staged_search_entries', 'staged_search_descriptions', 'staged_search_codes'];

/** The caller holds the lock of `lockListings`, so every hidden row is from a transaction that failed. */
export async function deleteHiddenRows(pool) {
  for (const table of STAGED_TABLES) {
    await pool.query(`DELETE FROM ${table}
      WHERE EXISTS (TABLE hidden_search_stages) AND stage_id = ANY(ARRAY(TABLE hidden_search_stages))`);
  }
}

/** Returns a new stage id. Rows with it are visible to `transaction` at once, and to others only if it commits. */
export async function insertStage(transaction, pool) {
  const { rows } = await pool.query('INSERT INTO hidden_search_stages DEFAULT VALUES RETURNING id');
  await transaction.query('DELETE FROM hidden_search_stages WHERE id = $1', [rows[0].id]);
  return rows[0].id;
}
