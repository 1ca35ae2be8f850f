/** The entry point of the child process of `runCatalogueTask`. */
import { once } from 'node:events';
import { runWithHeapLimit } from './runWithHeapLimit.js';

// Exiting rolls the transaction back, and a job is retried by the next server process.
process.on('disconnect', () => process.exit(1));

const [task] = await once(process, 'message');
await runWithHeapLimit(new URL('./taskWorker.js', import.meta.url), task);
process.exit();
