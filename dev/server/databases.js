import { userInfo } from 'node:os';
import pg from 'pg';
import { createConnectionError } from '../../server/platform/database/checkDatabase.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/hob_and_hatch_dev`;

/** Returns the URL of the database `name` on the server of DEV_DATABASE_URL. */
export function buildDatabaseUrl(name) {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runAsAdministrator(operation) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect().catch((error) => {
    throw createConnectionError(DEV_DATABASE_URL, error);
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database when it is missing and calls `prepare`, one process at a time. */
export function prepareDatabase(databaseUrl, prepare) {
  const name = getDatabaseName(databaseUrl);
  return runAsAdministrator(async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    await prepare();
  });
}

export function copyDatabase(templateUrl, databaseUrl) {
  return runAsAdministrator((client) =>
    client.query(
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
    ),
  );
}

export function dropDatabase(databaseUrl) {
  return runAsAdministrator((client) =>
    client.query(`DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}
