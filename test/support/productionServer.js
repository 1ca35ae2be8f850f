import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createApiClient } from './apiClient.js';
import { buildEnvironment } from './commands.js';

const ENTRY_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));

export const REQUIRED_VARIABLES = { PUBLIC_URL: 'http://shop.example.test', TRUSTED_PROXY_COUNT: '0' };

/** Runs the production entry with the environment `variables`. Returns `{ url, guest, logLines, stop }`. */
export async function startProductionServer(variables) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: buildEnvironment({ ...REQUIRED_VARIABLES, ...variables }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('server listening')) resolve(JSON.parse(line).url);
    });
    exit.then(([code]) => reject(new Error(`server/index.js exited with code ${code} before it was ready`)));
  });

  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
  }
  return { url, guest: createApiClient(url), logLines, stop: stopServer };
}
