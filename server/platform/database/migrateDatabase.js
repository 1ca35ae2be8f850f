import { runner } from 'node-pg-migrate';
import { checkConnection, MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './checkDatabase.js';

/** Applies pending migrations, installs the job queues and runs the upgrade steps. Returns the migrations' names. */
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
  for (const runUpgradeStep of context.upgradeSteps) await runUpgradeStep(context);
  return migrations.map((migration) => migration.name);
}
