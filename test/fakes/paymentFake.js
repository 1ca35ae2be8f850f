import { createServer } from 'node:http';
import { createPool } from '../../server/platform/database/pool.js';
import { createLogger } from '../../server/platform/runtime/logger.js';
import { bindServer, closeServer } from '../../server/startServer.js';
import { createFakeApp } from './createFakeApp.js';
import { createFakeProviders } from './providers.js';
import { createSchema, listPreviousPorts, upsertPort } from './queries.js';

const POOL_SIZE = 3;

/** Prefers a port that the fake had before, so that an `actionUrl` still works after a restart. */
async function bindPreviousOrFreePort(httpServer, database, { host, port: apiPort }) {
  let url;
  for (const port of await listPreviousPorts(database, apiPort)) {
    url ??= await bindServer(httpServer, { host, port }).catch(() => undefined);
  }
  return url ?? bindServer(httpServer, { host, port: 0 });
}

/**
 * Starts the fake's pages on a port of their own. Its state is in the schema `payment_fake` of
 * `config.databaseUrl`, so every fake on that database shares one ledger. Returns `providers`, with a
 * PaymentProvider per method, and `database`, for the functions of queries.js.
 */
export async function startPaymentFake(config, clock = { now: () => new Date() }) {
  const logger = createLogger(config.logLevel);
  const databaseUrl = new URL(config.databaseUrl);
  // A real provider's disk writes are not the shop's cost, so they stay out of the benchmarks.
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');
  const database = createPool({ databaseUrl: databaseUrl.href, databasePoolSize: POOL_SIZE }, logger);
  await createSchema(database);

  const httpServer = createServer();
  const url = await bindPreviousOrFreePort(httpServer, database, config);
  const fake = { database, url, clock, logger, areWebhooksEnabled: true };
  httpServer.on('request', createFakeApp(fake));
  await upsertPort(database, httpServer.address().port, config.port);
  return {
    url,
    database,
    providers: createFakeProviders(fake),
    setWebhooksEnabled: (areWebhooksEnabled) => void Object.assign(fake, { areWebhooksEnabled }),
    async stop() {
      await closeServer(httpServer);
      await database.end();
    },
  };
}
