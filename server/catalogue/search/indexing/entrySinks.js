/**
 * A sink builds and inserts search entries, and calls `onBuilt` with each result of `buildBatch`. It has:
 * - `addBatch(sources)`, which takes the input of `buildBatch`.
 * - `flush?()`, which resolves when every batch is stored, and `close?()`.
 * - `database`, the transaction or pool that it inserts on.
 */
import pLimit from 'p-limit';
import { createTaskWindow } from '../../../platform/runtime/createTaskWindow.js';
import { insertEntries } from './entryQueries.js';
import { deleteHiddenRows, insertStage } from './stageQueries.js';

const MAX_PENDING_BATCH_COUNT = 20;
const WORKER_OPTIONS = {
  filename: new URL('./batchWorker.js', import.meta.url).href,
  minThreads: 1,
  maxThreads: 1,
  // V8 collects garbage sooner under lower limits.
  resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 },
  // With these, the worker has its next batches while the caller's event loop is busy, and returns each at once.
  concurrentTasksPerWorker: MAX_PENDING_BATCH_COUNT,
  useAtomics: false,
};

export async function openTransactionSink(transaction, { vocabulary, onBuilt }) {
  const { createBatchBuilder } = await import('./createBatchBuilder.js');
  const buildBatch = createBatchBuilder(vocabulary);
  async function addBatch(sources) {
    const batch = buildBatch(sources);
    onBuilt(batch);
    await insertEntries(transaction, batch.entriesJson);
  }
  return { database: transaction, addBatch };
}

/** Builds in a worker thread and inserts on another connection, while `transaction` goes on writing products. */
export async function openParallelSink(transaction, { pool, vocabulary, onBuilt }) {
  await deleteHiddenRows(pool);
  const stageId = await insertStage(transaction, pool);
  const { Tinypool } = await import('tinypool');
  // The event reports the failure of a worker that has no batch. Any other failure rejects its batches.
  const workers = new Tinypool({ ...WORKER_OPTIONS, workerData: vocabulary }).on('error', () => {});
  // Concurrent inserts would contend for the pending lists of the same indexes.
  const queueInsert = pLimit(1);
  const { addTask, awaitTasks } = createTaskWindow(MAX_PENDING_BATCH_COUNT);

  async function writeBatch(sources) {
    const batch = await workers.run(sources);
    onBuilt(batch);
    await queueInsert(insertEntries, pool, batch.entriesJson, stageId);
  }

  return {
    database: pool,
    addBatch: (sources) => addTask(writeBatch(sources)),
    flush: awaitTasks,
    close: () => Promise.allSettled([workers.destroy(), awaitTasks()]),
  };
}
