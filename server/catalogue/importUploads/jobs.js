import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { PREVIEW_LIFETIME_HOURS } from '../import/validation/limits.js';
import { runCatalogueTask } from '../tasks/runCatalogueTask.js';
import { commitUploadStatus, RUN_UPLOAD_JOB } from './changeUploadStatus.js';
import { listReadyUploads } from './queries.js';

const UPLOAD_TASK = { moduleUrl: new URL('./runUpload.js', import.meta.url).href, exportName: 'runUpload' };

async function runUploadJob(context, upload) {
  await runCatalogueTask(context, { ...UPLOAD_TASK, input: upload }).catch((error) => {
    context.logger.error({ err: error, uploadId: upload.id }, 'catalogue upload failed');
    return commitUploadStatus(context, { id: upload.id, expectedStatus: upload.status, status: 'failed' });
  });
}

async function discardOldPreviews(context) {
  const createdBefore = addDuration(context.clock.now(), { hours: -PREVIEW_LIFETIME_HOURS });
  for (const { id } of await listReadyUploads(context.pool, createdBefore)) {
    await commitUploadStatus(context, { id, expectedStatus: 'ready', status: 'discarded' });
  }
}

export const catalogueImportJobs = [
  { name: RUN_UPLOAD_JOB, run: runUploadJob },
  { name: 'discard-catalogue-previews', cron: '*/15 * * * *', run: discardOldPreviews },
];
