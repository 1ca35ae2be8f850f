import { seedDemoShop } from '../../../dev/demo/seedDemoShop.js';
import { dropDatabase } from '../../../dev/server/databases.js';
import { createTestDatabase } from '../../support/testDatabases.js';
import { startWebApp } from '../../support/webApp.js';

/** Serves the app and seeds the database that each worker copies. DEMO_DATABASE_URL keeps it between runs. */
export default async function setUpBrowserTests() {
  const keptDatabaseUrl = process.env.DEMO_DATABASE_URL;
  const [webApp, templateUrl] = await Promise.all([
    startWebApp(),
    createTestDatabase(seedDemoShop, keptDatabaseUrl),
  ]);
  Object.assign(process.env, { WEB_APP_URL: webApp.url, TEMPLATE_DATABASE_URL: templateUrl });
  return async () => {
    await webApp.stop();
    if (!keptDatabaseUrl) await dropDatabase(templateUrl);
  };
}
