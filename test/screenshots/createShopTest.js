import { dropDatabase } from '../../dev/server/databases.js';
import { test as demoShopTest } from '../e2e/support/fixtures.js';
import { createTestDatabase } from '../support/testDatabases.js';
import { startTestShop } from '../support/testShop.js';

/** Returns a `test` whose `shop` holds what `seedShop(context)` stores, in place of the demo shop. */
export function createShopTest(seedShop) {
  return demoShopTest.extend({
    shop: [
      async ({}, provide) => {
        const databaseUrl = await createTestDatabase(seedShop);
        const shop = await startTestShop({
          environment: { DATABASE_URL: databaseUrl, WEB_APP_ORIGINS: process.env.WEB_APP_URL },
        });
        await provide(shop);
        await shop.stop();
        await dropDatabase(databaseUrl);
      },
      { scope: 'worker' },
    ],
  });
}
