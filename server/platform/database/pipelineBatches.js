import { setImmediate } from 'node:timers/promises';
import { createTaskWindow } from '../runtime/createTaskWindow.js';

// A batch fits the socket's buffer, so it is sent whole before the next one blocks the event loop.
const PIPELINE_BATCH_SIZE = 500;
const PIPELINE_DEPTH = 10;

/**
 * Calls `writeBatch(batch, startIndex)` for each slice of `items`, with several slices in flight, so that PostgreSQL
 * has statements queued while `writeBatch` computes. It rejects with the first error, and only once no call can send
 * another statement.
 */
export async function pipelineBatches(items, writeBatch) {
  const { addTask, awaitTasks } = createTaskWindow(PIPELINE_DEPTH);
  try {
    for (let startIndex = 0; startIndex < items.length; startIndex += PIPELINE_BATCH_SIZE) {
      await addTask(writeBatch(items.slice(startIndex, startIndex + PIPELINE_BATCH_SIZE), startIndex));
      await setImmediate();
    }
  } finally {
    await awaitTasks();
  }
}
