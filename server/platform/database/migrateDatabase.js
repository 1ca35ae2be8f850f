import { runner } from 'node-pg-migrate';
import { checkConnection, MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './checkDatabase.js';

/** Applies pending migrations, installs the job queues, and returns the names of the applied migrations. */
export async function migrateDatabase(context) {
  await checkConnection(context);
  const migrations = await runner({
    databaseUrl: context.config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => context.logger.debug(message),
  });
  await context.jobQueue.installQueues();
  return migrations.map((migration) => migration.name);
}
