import DataLoader from 'dataloader';
import pg from 'pg';
import { isTransientError } from './errors.js';
import { queryRows } from './query.js';

// As a LIMIT it also tells the planner how few rows there are.
const MAX_BATCH_SIZE = 4;

/**
 * Returns `readRow(database, request)`, which resolves to the first row of the read-only `query`, or to a row of nulls.
 * `query` names its parameters as columns of `request`, and `typesByName` gives their SQL types.
 * The calls on a pool in one turn of the event loop share a statement, because starting one costs more than
 * reading a row by its key. Nothing is cached.
 */
export function createBatchedQuery(typesByName, query) {
  const columns = Object.entries(typesByName).map(([name, type]) => `"${name}" ${type}`);
  const text = `SELECT result.*
    FROM (SELECT * FROM json_to_recordset($1) AS request (${columns}) LIMIT ${MAX_BATCH_SIZE}) AS request
    LEFT JOIN LATERAL (${query} LIMIT 1) AS result ON true`;
  const readRows = (database, requests) => queryRows(database, text, [JSON.stringify(requests)]);
  const readSingleRow = async (database, request) => (await readRows(database, [request]))[0];

  /** A value that PostgreSQL refuses fails only its own request. */
  function readBatch(pool, requests) {
    return readRows(pool, requests).catch((error) => {
      if (requests.length === 1 || isTransientError(error)) throw error;
      return Promise.all(requests.map((request) => readSingleRow(pool, request).catch((failure) => failure)));
    });
  }

  const loadersByPool = new WeakMap();
  return (database, request) => {
    if (!(database instanceof pg.Pool)) return readSingleRow(database, request);
    if (!loadersByPool.has(database)) {
      const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
      loadersByPool.set(database, new DataLoader((requests) => readBatch(database, requests), options));
    }
    return loadersByPool.get(database).load(request);
  };
}
