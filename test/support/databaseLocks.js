import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const POLL_INTERVAL_MS = 10;

/** Calls `operation(transaction)` on a connection outside the shop's pool, which has no timeouts, and commits. */
export async function runInOtherTransaction(shop, operation) {
  const client = new pg.Client(shop.context.config.databaseUrl);
  await client.connect();
  try {
    await client.query('BEGIN');
    await operation(client);
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}

/** Resolves when `expectedCount` connections to the shop's database are waiting for a lock. */
export async function waitForLockWaiters({ context: { pool } }, expectedCount = 1) {
  const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await pool.query(query)).rowCount < expectedCount) await sleep(POLL_INTERVAL_MS);
}
