import { spawnSync } from 'node:child_process';
import { expect, test } from '@jest/globals';
import { setUpDirectory } from '../../../support/catalogueFiles.js';

const MODULE_URL = new URL('../../../../server/catalogue/tasks/runWithHeapLimit.js', import.meta.url);
const directory = setUpDirectory();

test('a task that exhausts its heap is restarted once, and then refused with the remedy', async () => {
  const workerPath = await directory.writeFile(
    'worker.mjs',
    "(await import('node:fs')).writeSync(1, 'started;'); for (let list; ; ) list = { list };",
  );
  const entryPath = await directory.writeFile(
    'entry.mjs',
    `await (await import(${JSON.stringify(MODULE_URL)})).runWithHeapLimit(${JSON.stringify(workerPath)});`,
  );
  expect(
    spawnSync(process.execPath, ['--max-old-space-size=32', entryPath], { encoding: 'utf8' }),
  ).toMatchObject({
    status: 1,
    stdout: 'started;started;',
    stderr: expect.stringContaining('Split the file'),
  });
});
