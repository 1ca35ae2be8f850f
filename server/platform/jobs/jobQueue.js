import { setInterval, setTimeout } from 'node:timers/promises';
import PgBoss from 'pg-boss';

const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 10, retryBackoff: true };
const STOP_TIMEOUT_MS = 10_000;

export function createDatabaseAdapter(database) {
  return { executeSql: (text, values) => database.query(text, values) };
}

/**
 * A pg-boss 10 worker does not await `complete` or `fail`, so a rejection of either would end the process.
 * A job whose result is lost runs again when it expires. Both statements take `[queueName, jobIds, output]`.
 */
function createWorkerDatabaseAdapter(pool, logError) {
  return {
    executeSql(text, values) {
      const result = pool.query(text, values);
      const isJobResult = values?.length === 3 && Array.isArray(values[1]);
      return isJobResult ? result.catch(logError) : result;
    },
  };
}

async function runJob(context, job, data) {
  try {
    await job.run(context, data);
  } catch (error) {
    context.logger.warn({ err: error, job: job.name }, 'job failed');
    throw error;
  }
}

/** Rejects when `signal` aborts. */
async function pollJob(context, job, signal) {
  for await (const data of setInterval(job.pollIntervalMs, { signal }, { signal })) {
    await Promise.allSettled([runJob(context, job, data)]);
  }
}

/**
 * Wraps pg-boss. A job definition is `{ name, run(context, data), cron?, pollIntervalMs?, isEnabled?(context) }`.
 * - A job that throws is retried with backoff, so `run` must be idempotent; a `cron` job waits for its next run.
 * - `data` holds ids only: pg-boss keeps finished jobs, where erasing an account would not reach personal data.
 * - A job with `pollIntervalMs` has no queue. Every process runs it at that interval, with `{ signal }` as `data`.
 * - The jobs of a definition that is not enabled stay queued.
 */
export function createJobQueue({ pool, logger, jobs }) {
  const workerIds = new Map();
  const pollingController = new AbortController();
  let pollingResult;
  const logQueueError = (error) => logger.warn({ err: error }, 'job queue error');
  const boss = new PgBoss({ db: createWorkerDatabaseAdapter(pool, logQueueError), migrate: false });
  boss.on('error', logQueueError);

  const queuedJobs = jobs.filter((job) => !job.pollIntervalMs);
  const polledJobs = jobs.filter((job) => job.pollIntervalMs);

  async function startWorker(context, job) {
    if (job.cron) await boss.schedule(job.name, job.cron);
    const workerId = await boss.work(job.name, async ([{ data }]) => {
      // Skips the polling delay after this job, so that a backlog drains at full speed.
      boss.notifyWorker(workerId);
      await runJob(context, job, data);
    });
    workerIds.set(job.name, workerId);
  }

  return {
    async installQueues() {
      const installer = new PgBoss({ db: createDatabaseAdapter(pool), supervise: false, schedule: false });
      await installer.start();
      for (const { name, cron } of queuedJobs) {
        await installer.createQueue(name, cron ? { policy: 'short', retryLimit: 0 } : RETRY_OPTIONS);
      }
      await installer.stop({ graceful: false });
    },

    /** Adds a job through `database`, so that it commits with its cause. `options` are pg-boss send options. */
    enqueueJob(database, name, data, options) {
      return boss.send(name, data, { ...options, db: createDatabaseAdapter(database) });
    },

    async startWorkers(context) {
      const isEnabled = (job) => job.isEnabled?.(context) ?? true;
      await boss.start();
      for (const job of queuedJobs.filter(isEnabled)) await startWorker(context, job);
      pollingResult = Promise.allSettled(
        polledJobs.filter(isEnabled).map((job) => pollJob(context, job, pollingController.signal)),
      );
    },

    /** Makes this process fetch the job `name` now. Call it after the commit that queued the job. */
    notifyWorker(name) {
      if (workerIds.has(name)) boss.notifyWorker(workerIds.get(name));
    },

    async stopWorkers() {
      pollingController.abort();
      await Promise.all([
        boss.stop({ timeout: STOP_TIMEOUT_MS }),
        Promise.race([pollingResult, setTimeout(STOP_TIMEOUT_MS, undefined, { ref: false })]),
      ]);
    },
  };
}
