import { createWorkQueue } from '../runtime/createWorkQueue.js';
import { awaitPipeline } from './awaitPipeline.js';

// The other connections keep serving single statements while transactions wait for a lock.
const TRANSACTION_POOL_SHARE = 0.7;
const MAX_TRANSACTION_COUNT = 1000;

const queuesByPool = new WeakMap();

function getTransactionQueue(pool) {
  if (!queuesByPool.has(pool)) {
    const concurrency = Math.floor(pool.options.max * TRANSACTION_POOL_SHARE);
    queuesByPool.set(
      pool,
      createWorkQueue({ work: 'changes', concurrency, maxTaskCount: MAX_TRANSACTION_COUNT }),
    );
  }
  return queuesByPool.get(pool);
}

async function executeTransaction(pool, operation) {
  const transaction = await pool.connect();
  let rollbackError;
  try {
    const runOperation = async () => operation(transaction);
    const [, result] = await awaitPipeline([transaction.query('BEGIN'), runOperation()]);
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

/**
 * Calls `operation(transaction)` and commits, or rolls back when it throws. PostgreSQL ends a transaction that is
 * idle for a few seconds, so `operation` must not wait for a provider, a work queue or another transaction.
 */
export function runInTransaction(pool, operation) {
  return getTransactionQueue(pool)(() => executeTransaction(pool, operation));
}
