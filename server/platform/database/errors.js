import pg from 'pg';

// NUL characters and unpaired surrogates.
const UNSTORABLE_TEXT_CODES = new Set(['22021', '22P02', '22P05']);
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
// Then the codes of lock_timeout and idle_in_transaction_session_timeout.
const TRANSIENT_CODE_PATTERN = /^(08|40|53|57|55P03|25P03)/;
// pg gives its own connection errors no class or code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUnstorableTextError(error) {
  return error instanceof pg.DatabaseError && UNSTORABLE_TEXT_CODES.has(error.code);
}

/** Returns whether a later retry of the failed operation may succeed. */
export function isTransientError(error) {
  if (error instanceof pg.DatabaseError) return TRANSIENT_CODE_PATTERN.test(error.code);
  return (
    /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH)/.test(error.code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
