import { setImmediate } from 'node:timers/promises';
import { awaitPipeline } from './awaitPipeline.js';

// A batch fits the socket's buffer, so it is sent whole before the next one blocks the event loop.
const PIPELINE_BATCH_SIZE = 500;
const PIPELINE_DEPTH = 3;

/**
 * Calls `writeBatch(await readBatch(batch), startIndex)` for each slice of `items`, with several slices in flight on
 * one transaction, so that PostgreSQL has statements queued while `writeBatch` computes. It rejects with the first
 * error, and only once no call can send another statement.
 */
export async function pipelineBatches(items, { readBatch = (batch) => batch, writeBatch }) {
  const stride = PIPELINE_DEPTH * PIPELINE_BATCH_SIZE;
  const readAt = async (startIndex) =>
    startIndex < items.length && readBatch(items.slice(startIndex, startIndex + PIPELINE_BATCH_SIZE));

  async function processFrom(firstIndex) {
    let values = await readAt(firstIndex);
    for (let startIndex = firstIndex; startIndex < items.length; startIndex += stride) {
      await setImmediate();
      [, values] = await awaitPipeline([writeBatch(values, startIndex), readAt(startIndex + stride)]);
    }
  }
  const loops = Array.from({ length: PIPELINE_DEPTH }, (_, index) =>
    processFrom(index * PIPELINE_BATCH_SIZE),
  );
  await Promise.all(loops).finally(() => Promise.allSettled(loops));
}
