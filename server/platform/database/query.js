const statementNames = new Map();

/**
 * Runs `text` as a prepared statement on `database`, a pool or a transaction, and returns the rows.
 * Each distinct `text` is prepared once per connection, so values belong in `values` and never in `text`.
 */
export async function queryRows(database, text, values = []) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  const result = await database.query({ name: statementNames.get(text), text, values });
  return result.rows;
}

/** Returns the first row, or undefined. */
export async function queryRow(database, text, values) {
  const [row] = await queryRows(database, text, values);
  return row;
}
