import { awaitPipeline } from '../../../platform/database/awaitPipeline.js';
import { BATCH_SIZE } from '../../../platform/database/batches.js';
import { pipelineBatches } from '../../../platform/database/pipelineBatches.js';

const READ_PIPELINE = { batchSize: BATCH_SIZE, depth: 3 };

/** Calls `processBatch(await readBatch(batch), batch, startIndex)` for each slice in turn, while the next are being read. */
export function readInBatches(items, readBatch, processBatch) {
  let previousTask;
  async function runTask(batch, startIndex) {
    const [, result] = await awaitPipeline([previousTask, readBatch(batch)]);
    await processBatch(result, batch, startIndex);
  }
  return pipelineBatches(
    items,
    READ_PIPELINE,
    (batch, startIndex) => (previousTask = runTask(batch, startIndex)),
  );
}
