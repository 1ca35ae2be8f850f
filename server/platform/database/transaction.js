/** Calls `operation(transaction)` and commits, or rolls back when it throws. */
export async function runInTransaction(pool, operation) {
  const transaction = await pool.connect();
  let rollbackError;
  try {
    await transaction.query('BEGIN');
    const result = await operation(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK').catch((failure) => (rollbackError = failure));
    throw error;
  } finally {
    // Releasing with an error destroys the connection.
    transaction.release(rollbackError);
  }
}
