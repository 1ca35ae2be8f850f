import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CommandError } from '../runtime/runCommand.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'schema_migrations';

const UNDEFINED_TABLE = '42P01';

export function createConnectionError(databaseUrl, cause) {
  const { host, pathname } = new URL(databaseUrl);
  return new CommandError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${cause.message || cause.code}). Start the server, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
  );
}

export async function checkConnection({ pool, config }) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw createConnectionError(config.databaseUrl, error);
  }
}

async function listAppliedMigrations(pool) {
  try {
    const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) return [];
    throw error;
  }
}

/** Throws a CommandError unless the database is reachable and has every migration applied. */
export async function checkDatabase(context) {
  await checkConnection(context);
  const appliedNames = await listAppliedMigrations(context.pool);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingCount = fileNames.filter((name) => !appliedNames.includes(basename(name, '.sql'))).length;
  if (pendingCount > 0) {
    throw new CommandError(`The database has ${pendingCount} pending migrations. Run "npm run migrate".`);
  }
}
