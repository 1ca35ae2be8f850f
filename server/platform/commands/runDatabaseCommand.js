import { checkDatabase } from '../database/checkDatabase.js';
import { loadConfig } from '../runtime/config.js';
import { runCommand } from '../runtime/runCommand.js';
import { createCommandContext } from './createCommandContext.js';

/** Runs `command(context)` against the migrated DATABASE_URL database, then closes the pool. */
export function runDatabaseCommand(command) {
  return runCommand(async () => {
    const context = createCommandContext(loadConfig(process.env));
    await checkDatabase(context);
    await command(context);
    await context.pool.end();
  });
}
