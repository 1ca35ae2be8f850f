import { readFileSync } from 'node:fs';
import pg from 'pg';
import { prepareDatabase } from '../../dev/server/databases.js';
import { createApiClient } from '../support/apiClient.js';
import { createTestDatabase, generateDatabaseUrl } from '../support/testDatabases.js';
import { startTestShop } from '../support/testShop.js';

const readFixtureFile = (name) => readFileSync(new URL(`1.0.0/${name}`, import.meta.url), 'utf8');

export const records = JSON.parse(readFixtureFile('records.json'));
export const releaseResponses = JSON.parse(readFixtureFile('responses.json'));
export const deviceStorage = JSON.parse(readFixtureFile('deviceStorage.json'));

/** Creates the database as release 1.0.0 left it, runs `extraSql`, and returns its URL. The caller drops it. */
export async function restoreReleaseDatabase(extraSql = '') {
  const databaseUrl = generateDatabaseUrl();
  await prepareDatabase(databaseUrl, async () => {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(readFixtureFile('database.sql') + extraSql).finally(() => client.end());
  });
  return databaseUrl;
}

/** Like `startTestShop`, on the migrated fixture at the time of its capture. Adds `customers`, a client per name. */
export async function startUpgradedShop({ extraSql, ...options } = {}) {
  const databaseUrl = await createTestDatabase(() => {}, await restoreReleaseDatabase(extraSql));
  const shop = await startTestShop({ ...options, databaseUrl, startTime: records.capturedAt });
  // The fixture's payments name a webhook address that does not exist.
  shop.paymentFake.setWebhooksEnabled(false);
  const customers = Object.entries(records.customers).map(([name, login]) => {
    const [address] = releaseResponses[name]['/addresses'].items;
    return [name, { ...createApiClient(shop.url, login.token), ...login, address }];
  });
  return { ...shop, customers: Object.fromEntries(customers) };
}
