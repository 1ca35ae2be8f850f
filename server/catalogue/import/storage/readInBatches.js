import { awaitPipeline } from '../../../platform/database/awaitPipeline.js';
import { BATCH_SIZE } from '../../../platform/database/batches.js';

/** Calls `processBatch(await readBatch(batch), batch, startIndex)` for each slice, while the next is being read. */
export async function readInBatches(items, readBatch, processBatch) {
  const getBatch = (startIndex) => items.slice(startIndex, startIndex + BATCH_SIZE);
  const readAt = (startIndex) => startIndex < items.length && readBatch(getBatch(startIndex));
  const processAt = async (startIndex, result) => processBatch(result, getBatch(startIndex), startIndex);
  let result = await readAt(0);
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE)
    [result] = await awaitPipeline([readAt(startIndex + BATCH_SIZE), processAt(startIndex, result)]);
}
