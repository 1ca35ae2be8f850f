import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { CommandError, runCommand } from '../../platform/runtime/runCommand.js';

/**
 * Under a high limit, V8 lets a heap grow to four times its live size. The first limit suits 100,000 products, and
 * the second the largest file that is accepted.
 */
const HEAP_LIMITS_MB = [850, 4096];

/** Returns the exit code of the worker, or undefined if it exhausts its heap. */
async function runWorker(moduleUrl, options) {
  try {
    return (await once(new Worker(moduleUrl, options), 'exit'))[0];
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  }
}

/**
 * Runs the entry point `moduleUrl` in a worker thread with this process's arguments, and takes its exit code.
 * A worker that exhausts its heap is restarted under the next limit, so it must write in one transaction.
 */
export function runWithHeapLimit(moduleUrl, workerData) {
  return runCommand(async () => {
    for (const maxOldGenerationSizeMb of HEAP_LIMITS_MB) {
      process.exitCode = await runWorker(moduleUrl, {
        argv: process.argv.slice(2),
        workerData,
        resourceLimits: { maxOldGenerationSizeMb },
      });
      if (process.exitCode !== undefined) return;
    }
    throw new CommandError('The catalogue exceeds the heap limit. Split the file into several.');
  });
}
