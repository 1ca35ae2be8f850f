import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { PREVIEW_LIFETIME_HOURS } from '../import/validation/limits.js';
import { commitUploadStatus, RUN_UPLOAD_JOB } from './changeUploadStatus.js';
import { listReadyUploads } from './queries.js';

const UPLOAD_PROCESS_PATH = fileURLToPath(new URL('./uploadProcess.js', import.meta.url));

/** Parsing a large file blocks its event loop for seconds and needs hundreds of megabytes, so it gets a process. */
async function runUploadProcess(context, upload) {
  const child = fork(UPLOAD_PROCESS_PATH, { execArgv: [] });
  child.send({ config: context.config, upload });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    await commitUploadStatus(context, { id: upload.id, expectedStatus: upload.status, status: 'failed' });
}

async function discardOldPreviews(context) {
  const createdBefore = addDuration(context.clock.now(), { hours: -PREVIEW_LIFETIME_HOURS });
  for (const { id } of await listReadyUploads(context.pool, createdBefore)) {
    await commitUploadStatus(context, { id, expectedStatus: 'ready', status: 'discarded' });
  }
}

export const catalogueImportJobs = [
  { name: RUN_UPLOAD_JOB, run: runUploadProcess },
  { name: 'discard-catalogue-previews', cron: '*/15 * * * *', run: discardOldPreviews },
];
