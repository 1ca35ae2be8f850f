import { loadConfig } from '../config.js';
import { createContext } from '../createContext.js';
import { checkDatabase } from '../database/checkDatabase.js';
import { runCommand } from './runCommand.js';

/** Runs `command(context)` against the DATABASE_URL database, then closes the pool. */
export function runDatabaseCommand(command, { requiresMigrations = true } = {}) {
  return runCommand(async () => {
    const context = createContext({ config: loadConfig(process.env) });
    if (requiresMigrations) await checkDatabase(context);
    await command(context);
    await context.pool.end();
  });
}
