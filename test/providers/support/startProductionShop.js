import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { createApiClient } from '../../support/apiClient.js';
import { startTestShop } from '../../support/testShop.js';

const ENTRY_PATH = fileURLToPath(new URL('../../../server/index.js', import.meta.url));

/**
 * Runs the production entry with `environment` on a new database. PUBLIC_URL, if set, becomes the server's own URL.
 * Returns a shop for the factories, with the server's `logLines`.
 */
export async function startProductionShop(environment) {
  const { context, stop: stopTestShop } = await startTestShop();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      USER: process.env.USER,
      ...environment,
      ...(environment.PUBLIC_URL && { PUBLIC_URL: url }),
      DATABASE_URL: context.config.databaseUrl,
      PORT: port,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await stopTestShop();
  }

  const logLines = [];
  const lineReader = createInterface({ input: child.stdout }).on('line', (line) => logLines.push(line));
  const listening = new Promise((resolve) => {
    lineReader.on('line', (line) => line.includes('server listening') && resolve(true));
  });
  if ((await Promise.race([listening, exit])) !== true) {
    await stop();
    throw new Error(`server/index.js exited with code ${child.exitCode} before it was ready`);
  }
  return { url, context, guest: createApiClient(url), logLines, stop };
}
