import { createContext } from '../createContext.js';
import { migrateDatabase } from '../platform/database/migrateDatabase.js';
import { disableQueryTimeout } from '../platform/database/pool.js';
import { loadConfig } from '../platform/runtime/config.js';
import { runCommand } from '../platform/runtime/runCommand.js';

await runCommand(async () => {
  const context = createContext({ config: disableQueryTimeout(loadConfig(process.env)) });
  const names = await migrateDatabase(context);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
  await context.pool.end();
});
