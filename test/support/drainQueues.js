import PgBoss from 'pg-boss';
import { jobs } from '../../server/modules.js';
import { createDatabaseAdapter } from '../../server/platform/jobs/jobQueue.js';

/** Runs the due jobs of one queue, and returns their number. */
async function runQueuedJobs(context, boss, job) {
  const dueJobs = await boss.fetch(job.name, { batchSize: 100 });
  for (const { id, data } of dueJobs) {
    try {
      await job.run(context, data);
      await boss.complete(job.name, id);
    } catch (error) {
      context.logger.warn({ err: error, job: job.name }, 'job failed');
      await boss.fail(job.name, id);
    }
  }
  return dueJobs.length;
}

/** Runs due jobs in this call, without workers, until none is left. */
export async function drainQueues(context) {
  const boss = new PgBoss({ db: createDatabaseAdapter(context.pool) });
  const enabledJobs = jobs.filter((job) => job.isEnabled?.(context) ?? true);
  let runCount;
  do {
    runCount = 0;
    for (const job of enabledJobs) {
      if (job.pollIntervalMs) await job.run(context);
      else runCount += await runQueuedJobs(context, boss, job);
    }
  } while (runCount > 0);
}
