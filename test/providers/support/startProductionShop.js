import getPort from 'get-port';
import { startProductionServer } from '../../support/productionServer.js';
import { startTestShop } from '../../support/testShop.js';

/**
 * Runs the production entry with `environment` on a new database, with its own URL as PUBLIC_URL.
 * Returns a shop for the factories, with the server's `logLines`.
 */
export async function startProductionShop(environment) {
  const { context, stop: stopTestShop } = await startTestShop();
  const port = await getPort({ host: '127.0.0.1' });
  const server = await startProductionServer({
    ...environment,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DATABASE_URL: context.config.databaseUrl,
    PORT: port,
  }).catch(async (error) => {
    await stopTestShop();
    throw error;
  });
  return { ...server, context, stop: () => server.stop().then(stopTestShop) };
}
