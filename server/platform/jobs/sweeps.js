/**
 * A sweep is a job that runs every minute over the rows of a table whose `next_check_at` is due. The row is
 * the durable record of the work, so a sweep that is killed or fails loses nothing and has no retry limit.
 */
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { BATCH_SIZE } from './sweepQueries.js';

const CONCURRENCY = 4;

/** Creates a job that calls `processId(context, id)` for each id from `claimIds(database, now)`. */
export function createSweepJob({ name, claimIds, processId }) {
  return {
    name,
    cron: '* * * * *',
    async run(context) {
      const now = context.clock.now();
      const processOrLog = (id) =>
        processId(context, id).catch((error) =>
          context.logger.warn({ err: error, job: name, id }, 'sweep item failed'),
        );
      let ids;
      do {
        ids = await claimIds(context.pool, now);
        await pMap(ids, processOrLog, { concurrency: CONCURRENCY });
      } while (ids.length === BATCH_SIZE);
    },
  };
}

/** Runs the sweep `job` ahead of its schedule. */
export function enqueueSweep({ jobQueue }, database, job, delaySeconds = 0) {
  // Without a distinct key, concurrent transactions would wait for each other on the queue's unique index.
  return jobQueue.enqueueJob(
    database,
    job.name,
    {},
    { singletonKey: randomUUID(), startAfter: delaySeconds },
  );
}
