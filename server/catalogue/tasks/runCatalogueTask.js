import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const TASK_PROCESS_PATH = fileURLToPath(new URL('./taskProcess.js', import.meta.url));
// V8's four compiler threads would compete with the import for cores. `npm run catalogue:import` passes this too.
const NODE_ARGUMENTS = ['--v8-pool-size=1'];

/**
 * Calls the function `exportName` of `moduleUrl` as `(context, { ...input, filePath })` in a child process, because
 * a large catalogue file blocks an event loop for seconds and needs hundreds of megabytes. `filePath` is a temporary
 * path for the task to write. It is passed to `onFinished`, and then removed.
 */
export async function runCatalogueTask(
  { config, importStepUrls },
  { moduleUrl, exportName, input, onFinished },
) {
  const directory = await mkdtemp(join(tmpdir(), 'hob-and-hatch-catalogue-'));
  const filePath = join(directory, 'catalogue');
  try {
    const child = fork(TASK_PROCESS_PATH, { execArgv: NODE_ARGUMENTS });
    child.send({ config, importStepUrls, moduleUrl, exportName, input: { ...input, filePath } });
    const [exitCode, signal] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`catalogue task ${exportName} exited with ${signal ?? exitCode}`);
    await onFinished?.(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
