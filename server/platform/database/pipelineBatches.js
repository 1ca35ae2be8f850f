import { setImmediate } from 'node:timers/promises';
import { createTaskWindow } from '../runtime/createTaskWindow.js';

/**
 * Calls `runBatch(batch, startIndex)` for each slice of `items`, with `depth` slices in flight, so that PostgreSQL
 * has statements queued while `runBatch` computes. It rejects with the first error, and only once no call can send
 * another statement.
 */
export async function pipelineBatches(items, { batchSize, depth }, runBatch) {
  const { addTask, awaitTasks } = createTaskWindow(depth);
  try {
    for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
      await addTask(runBatch(items.slice(startIndex, startIndex + batchSize), startIndex));
      // Sockets and worker threads exchange data only between turns of the event loop.
      await setImmediate();
    }
  } finally {
    await awaitTasks();
  }
}
