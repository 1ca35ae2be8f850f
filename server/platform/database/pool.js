import { Socket } from 'node:net';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 10_000;
const COMMAND_IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

const types = new pg.TypeOverrides();
// Pence and row counts stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it stays ISO text.
types.setTypeParser(pg.types.builtins.DATE, String);

/** pg corks its socket around each statement. This one sends the statements of a pipeline in one system call. */
class BatchingSocket extends Socket {
  uncork() {
    queueMicrotask(() => super.uncork());
  }
}

/**
 * Returns a socket that fails its queries after `timeoutMs` of silence. pg's own `query_timeout` keeps every result
 * alive until a full garbage collection, which costs 60 MB under load.
 */
function createSocket(timeoutMs = 0) {
  const socket = new BatchingSocket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent no data for ${timeoutMs} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/** Returns `config` for a migration or an import, whose statements may run and wait for any time. */
export function disableQueryTimeout(config) {
  return {
    ...config,
    databaseQueryTimeoutMs: 0,
    databaseLockTimeoutMs: 0,
    databaseIdleTransactionTimeoutMs: COMMAND_IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

export function createPool(config, logger) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An idle connection closes before its socket times out.
    idleTimeoutMillis: Math.min(IDLE_TIMEOUT_MS, config.databaseQueryTimeoutMs / 2 || Infinity),
    // PostgreSQL enforces these three, so they hold when this process has lost its network.
    statement_timeout: config.databaseQueryTimeoutMs,
    lock_timeout: config.databaseLockTimeoutMs,
    idle_in_transaction_session_timeout: config.databaseIdleTransactionTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types,
    pipeline: true,
    stream: () => createSocket(config.databaseQueryTimeoutMs),
  });
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  // The pool listens to idle clients only; an unhandled error on a checked-out client would end the process.
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (error, client) => client.off('error', logConnectionError));
  // Compiling any of the shop's statements takes longer than running it, whatever its estimated cost.
  pool.on('connect', (client) => client.query('SET jit = off').catch(logConnectionError));
  return pool;
}

/** Returns whether more than half of the connections of `pool` are in use. */
export function isPoolBusy({ totalCount, idleCount, options }) {
  return totalCount - idleCount > options.max / 2;
}
