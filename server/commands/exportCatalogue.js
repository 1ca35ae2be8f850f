import { runWithHeapLimit } from '../catalogue/tasks/runWithHeapLimit.js';

await runWithHeapLimit(new URL('./catalogue/exportWorker.js', import.meta.url));
