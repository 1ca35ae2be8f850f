import { createContext } from '../../server/createContext.js';
import { migrateDatabase } from '../../server/platform/database/migrateDatabase.js';
import { disableQueryTimeout } from '../../server/platform/database/pool.js';
import { prepareDatabase } from './databases.js';

/** Creates the database of `config` when it is missing, migrates it, and calls `seed(context)`. */
export function setUpDatabase(config, seed) {
  return prepareDatabase(config.databaseUrl, async () => {
    const context = createContext({ config: disableQueryTimeout(config) });
    try {
      await migrateDatabase(context);
      await seed(context);
    } finally {
      await context.pool.end();
    }
  });
}
