/** Returns the names of the tables, of any schema, in which a row contains `text`. */
export async function findTablesContaining({ context: { pool } }, text) {
  const { rows } = await pool.query(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY 1',
  );
  const tableNames = [];
  for (const { name } of rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${name} AS item WHERE item::text ILIKE $1`, [
      `%${text}%`,
    ]);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
