import { seedAccounts } from '../../dev/demo/accounts.js';
import { seedSettings } from '../../dev/demo/seedSettings.js';
import { createTestDatabase } from './testDatabases.js';

/** Builds the database that each API test file copies: the demo settings and logins, and no products. */
export default async function createTemplateDatabase() {
  process.env.TEMPLATE_DATABASE_URL = await createTestDatabase(async (context) => {
    await seedSettings(context);
    await seedAccounts(context);
  });
}
