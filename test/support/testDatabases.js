import { randomUUID } from 'node:crypto';
import { loadDevConfig } from '../../dev/server/config.js';
import { buildDatabaseUrl } from '../../dev/server/databases.js';
import { setUpDatabase } from '../../dev/server/setUpDatabase.js';

export function generateDatabaseUrl() {
  return buildDatabaseUrl(`hob_and_hatch_test_${randomUUID().replaceAll('-', '')}`);
}

/** Creates a migrated database, calls `seed(context)` on it, and returns its URL. The caller drops it. */
export async function createTestDatabase(seed, databaseUrl = generateDatabaseUrl()) {
  await setUpDatabase(loadDevConfig({ DATABASE_URL: databaseUrl }), seed);
  return databaseUrl;
}
