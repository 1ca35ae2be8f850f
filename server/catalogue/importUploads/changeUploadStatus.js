import { runInTransaction } from '../../platform/database/transaction.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { assertVersion } from '../../platform/http/versions.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { deleteUploadBytes, lockUpload, updateUploadStatus } from './queries.js';
import { deleteSummaryPages } from './summaryPages.js';

/** A job is working on an upload in one of these statuses: it previews the first and imports the second. */
export const RUNNING_STATUSES = ['checking', 'applying'];
const ABANDONED_STATUSES = ['refused', 'failed', 'discarded'];
export const RUN_UPLOAD_JOB = 'run-catalogue-upload';

/** Records that the upload has entered `status`, and queues its job or deletes its file as that requires. */
export async function recordUploadStatus({ clock, jobQueue }, transaction, { id, status, staffId }) {
  await insertStatusEvent(transaction, { resourceId: id, status, staffId, createdAt: clock.now() });
  if (RUNNING_STATUSES.includes(status))
    await jobQueue.enqueueJob(transaction, RUN_UPLOAD_JOB, { id, status });
  else if (status !== 'ready') await deleteUploadBytes(transaction, id);
  if (ABANDONED_STATUSES.includes(status)) await deleteSummaryPages(transaction, id);
}

/**
 * Applies `change`: `{ id, expectedStatus, status, staffId?, summary?, problems? }`.
 * Returns false when the upload has already left `expectedStatus`.
 */
export async function changeUploadStatus(context, transaction, change) {
  const isChanged = await updateUploadStatus(transaction, change);
  if (isChanged) await recordUploadStatus(context, transaction, change);
  return isChanged;
}

/** Like `changeUploadStatus`, in a transaction of its own. */
export async function commitUploadStatus(context, change) {
  await runInTransaction(context.pool, (transaction) => changeUploadStatus(context, transaction, change));
}

/** Returns what a decision on an upload depends on. */
export const getPreviewState = ({ summary }) => [summary.changeHash];

/** Moves a preview to `status`, applying or discarded. The first decision stands, and a later one changes nothing. */
export async function decideUpload(context, { id, status, staffId, expectedVersion }) {
  await runInTransaction(context.pool, async (transaction) => {
    const upload = requireFound(await lockUpload(transaction, id), { id });
    if (upload.status === 'ready') assertVersion(expectedVersion, getPreviewState(upload));
    await changeUploadStatus(context, transaction, { id, expectedStatus: 'ready', status, staffId });
  });
  if (status === 'applying') context.jobQueue.notifyWorker(RUN_UPLOAD_JOB);
}
