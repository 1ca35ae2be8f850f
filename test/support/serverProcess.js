/** Runs a server in a child process, for the benchmarks and for tests that kill it. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { loadDevConfig } from '../../dev/server/config.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { registerShutdown } from '../../server/platform/runtime/runCommand.js';

/** The body of the child's entry module. `addFaults(providers)` may alter the fake's payment providers. */
export async function serveParentProcess(addFaults) {
  process.on('disconnect', () => process.exit());
  const server = await startDevServer({ config: loadDevConfig(process.env) });
  registerShutdown(server.stop);
  addFaults?.(server.paymentFake.providers);
  process.send({ url: server.url });
}

/** Forks the module at `entryUrl`, which sends `{ url }` once it serves. Returns `{ url, child, killProcess }`. */
export async function forkServer(entryUrl, environment, forkOptions) {
  const child = fork(fileURLToPath(entryUrl), {
    execArgv: [],
    env: { LOG_LEVEL: 'silent', ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    ...forkOptions,
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.url) throw new Error(`${entryUrl} exited with code ${child.exitCode} before it was ready`);
  return {
    url: message.url,
    child,
    async killProcess() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Like `forkServer`, on the database of the test shop `shop`. */
export function startServerProcess(entryUrl, shop, environment) {
  return forkServer(entryUrl, { DATABASE_URL: shop.context.config.databaseUrl, ...environment });
}
