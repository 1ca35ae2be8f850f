import { once } from 'node:events';
import { createApp } from './createApp.js';
import { createHttpServer } from './createHttpServer.js';
import { checkDatabase } from './platform/database/checkDatabase.js';
import { CommandError } from './platform/runtime/runCommand.js';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_MS = 100;

/** Binds `httpServer` and returns its origin. Port 0 selects a free port. */
export async function bindServer(httpServer, { host, port, portVariable = 'PORT' }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new CommandError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the process that uses it, or set ${portVariable} to a free port.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check the host and ${portVariable}.`,
    );
  }
  return `http://${host}:${httpServer.address().port}`;
}

/** Stops accepting connections, and gives requests in flight DRAIN_TIMEOUT_MS to finish. */
export async function closeServer(httpServer) {
  const idleInterval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  const drainTimeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleInterval);
  clearTimeout(drainTimeout);
}

/** Serves the API and runs the jobs. Returns `{ url, stop }`; `stop` also closes `context.pool`. */
export async function startServer(context, { shouldRunJobs = true } = {}) {
  await checkDatabase(context);
  const httpServer = createHttpServer(createApp(context));
  const url = await bindServer(httpServer, context.config);
  context.config.publicUrl ??= url;
  if (shouldRunJobs) await context.jobQueue.startWorkers(context);

  return {
    url,
    async stop() {
      await Promise.all([closeServer(httpServer), context.jobQueue.stopWorkers()]);
      await context.pool.end();
    },
  };
}
