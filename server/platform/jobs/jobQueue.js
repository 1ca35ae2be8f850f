import PgBoss from 'pg-boss';

const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 10, retryBackoff: true };
const STOP_TIMEOUT_MS = 10_000;

function createDatabaseAdapter(database) {
  return { executeSql: (text, values) => database.query(text, values) };
}

/**
 * Wraps pg-boss. A job definition is `{ name, run(context, data), cron?, isEnabled?(context) }`.
 * A job that throws is retried with backoff, so `run` must be idempotent; a `cron` job waits for its next run.
 * The jobs of a definition that is not enabled stay queued.
 */
export function createJobQueue({ pool, logger, jobs }) {
  const workerIds = new Map();
  const logQueueError = (error) => logger.warn({ err: error }, 'job queue error');

  // A pg-boss 10 worker does not await the query that records a job's result, so a rejection would end the
  // process. A job whose result is lost runs again when it expires.
  function handleQueryError(error) {
    if (workerIds.size === 0) throw error;
    logQueueError(error);
  }

  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values).catch(handleQueryError) },
    migrate: false,
  });
  boss.on('error', logQueueError);

  const listEnabledJobs = (context) => jobs.filter((job) => job.isEnabled?.(context) ?? true);

  async function runJob(context, job, data) {
    try {
      await job.run(context, data);
    } catch (error) {
      logger.warn({ err: error, job: job.name }, 'job failed');
      throw error;
    }
  }

  return {
    async installQueues() {
      const installer = new PgBoss({ db: createDatabaseAdapter(pool), supervise: false, schedule: false });
      await installer.start();
      for (const { name, cron } of jobs) {
        await installer.createQueue(name, cron ? { policy: 'short', retryLimit: 0 } : RETRY_OPTIONS);
      }
      await installer.stop({ graceful: false });
    },

    /** Adds a job through `database`, so that it commits with its cause. `options` are pg-boss send options. */
    enqueueJob(database, name, data, options) {
      return boss.send(name, data, { ...options, db: createDatabaseAdapter(database) });
    },

    async startWorkers(context) {
      await boss.start();
      for (const job of listEnabledJobs(context)) {
        if (job.cron) await boss.schedule(job.name, job.cron);
        const workerId = await boss.work(job.name, async ([{ data }]) => {
          // Skips the polling delay after this job, so that a backlog drains at full speed.
          boss.notifyWorker(workerId);
          await runJob(context, job, data);
        });
        workerIds.set(job.name, workerId);
      }
    },

    /** Makes this process fetch the job `name` now. Call it after the commit that queued the job. */
    notifyWorker(name) {
      if (workerIds.has(name)) boss.notifyWorker(workerIds.get(name));
    },

    stopWorkers: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),

    /** Runs due jobs in this call, without workers, until none is left. */
    async drainQueues(context) {
      let hasRunJob = true;
      while (hasRunJob) {
        hasRunJob = false;
        for (const job of listEnabledJobs(context)) {
          for (const { id, data } of await boss.fetch(job.name, { batchSize: 100 })) {
            hasRunJob = true;
            await runJob(context, job, data).then(
              () => boss.complete(job.name, id),
              () => boss.fail(job.name, id),
            );
          }
        }
      }
    },
  };
}
