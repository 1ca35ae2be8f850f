import { seedDemoShop } from '../../dev/demo/seedDemoShop.js';
import { dropDatabase } from '../../dev/server/databases.js';
import { createTestDatabase } from './testDatabases.js';

/**
 * Makes the demo shop the template that `startTestShop` copies, and returns the function that drops it.
 * DEMO_DATABASE_URL names a database to keep between runs instead.
 */
export async function createDemoTemplate() {
  const keptDatabaseUrl = process.env.DEMO_DATABASE_URL;
  const templateUrl = await createTestDatabase(seedDemoShop, keptDatabaseUrl);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return async () => {
    if (!keptDatabaseUrl) await dropDatabase(templateUrl);
  };
}
