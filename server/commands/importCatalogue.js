import { runWithHeapLimit } from '../catalogue/tasks/runWithHeapLimit.js';

await runWithHeapLimit(new URL('./catalogue/importWorker.js', import.meta.url));
