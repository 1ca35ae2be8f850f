import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { buildEnvironment } from '../support/commands.js';

const ENTRY_PATH = fileURLToPath(new URL('../../dev/server/index.js', import.meta.url));

/** Runs the server of `npm run dev`, which migrates its database. Returns `{ url, outbox, paymentFake, stop }`. */
export async function startDevServerProcess(variables) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: buildEnvironment({ PORT: '0', ...variables }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
  }

  const urls = [];
  for await (const line of createInterface(child.stdout)) {
    urls.push(...(line.match(/(?<=^(?:API|Email outbox|Payment fake) +)http\S+/) ?? []));
    const [url, outboxUrl, paymentFakeUrl] = urls;
    if (paymentFakeUrl)
      return { url, outbox: { url: outboxUrl }, paymentFake: { url: paymentFakeUrl }, stop: stopServer };
  }
  throw new Error('dev/server/index.js exited before it was ready');
}
