import { loadDevConfig } from '../../dev/server/config.js';
import { copyDatabase, dropDatabase } from '../../dev/server/databases.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { addDuration } from '../../domain/platform/ukTime.js';
import { jobs } from '../../server/modules.js';
import { createApiClient } from './apiClient.js';
import { drainQueues } from './drainQueues.js';
import { generateDatabaseUrl } from './testDatabases.js';

/** Follows the system clock, or stays at `startTime`, until `setTime` or `advanceTime` freezes it elsewhere. */
function createTestClock(startTime) {
  let frozenTime = null;
  const clock = {
    now: () => frozenTime ?? new Date(startTime ?? Date.now()),
    setTime: (time) => void (frozenTime = new Date(time)),
    advanceTime: (duration) => clock.setTime(addDuration(clock.now(), duration)),
    resetTime: () => void (frozenTime = null),
  };
  return clock;
}

async function copyTemplateDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await copyDatabase(process.env.TEMPLATE_DATABASE_URL, databaseUrl);
  return databaseUrl;
}

/**
 * Starts the server with its stand-ins on `databaseUrl`, or else on a copy of the template database.
 * Without `shouldRunJobs`, a test runs queued jobs with `drainJobs()` and a scheduled one with `runJob(name)`.
 */
export async function startTestShop({ environment, shouldRunJobs = false, startTime, ...options } = {}) {
  const databaseUrl = options.databaseUrl ?? (await copyTemplateDatabase());
  const config = loadDevConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...environment,
  });
  const clock = createTestClock(startTime);
  const server = await startDevServer({ config, clock, shouldRunJobs });
  return {
    ...server,
    clock,
    guest: createApiClient(server.url),
    drainJobs: () => drainQueues(server.context),
    runJob: (name, data) => jobs.find((job) => job.name === name).run(server.context, data),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
