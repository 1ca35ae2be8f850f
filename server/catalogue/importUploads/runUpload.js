import { writeFile } from 'node:fs/promises';
import { runInTransaction } from '../../platform/database/transaction.js';
import { InvalidFileError } from '../../platform/dataFiles/problems.js';
import { importCatalogueFile } from '../import/importCatalogue.js';
import { throttleProgress } from '../import/throttleProgress.js';
import { changeUploadStatus, commitUploadStatus } from './changeUploadStatus.js';
import { findCatalogueUpload, readUploadChunks, updateUploadProgress } from './queries.js';
import { replaceSummaryPages, truncateSummary } from './summaryPages.js';

const PROGRESS_INTERVAL_MS = 500;
const STALE_PREVIEW_NOTE =
  'The catalogue changed after the last preview, so nothing was imported. This is what the file changes now.';

/** Throws if another job has finished the same step, which rolls back everything that this one wrote. */
async function finishStep(context, transaction, { upload, status, summary }) {
  const change = { id: upload.id, expectedStatus: upload.status, status, summary: truncateSummary(summary) };
  if (await changeUploadStatus(context, transaction, change)) return;
  throw new Error(`upload ${upload.id} left status ${upload.status} during its job`);
}

function savePreview(context, upload, summary) {
  return runInTransaction(context.pool, async (transaction) => {
    await finishStep(context, transaction, { upload, status: 'ready', summary });
    await replaceSummaryPages(transaction, upload.id, summary);
  });
}

async function previewUpload(context, upload, importFile) {
  await savePreview(context, upload, await importFile({ isPreview: true }));
}

/** Imports only the changes that staff approved. If the file would now make others, it is previewed again. */
async function applyUpload(context, upload, importFile) {
  const isApproved = ({ changeHash }) => changeHash === upload.summary.changeHash;
  const result = await importFile({
    // The pages are written first, because orders wait for the import's last step.
    async confirmPlan(transaction, summary) {
      if (isApproved(summary)) await replaceSummaryPages(transaction, upload.id, summary);
      return isApproved(summary);
    },
    // The status commits with the products, so a file is never imported twice.
    onApplied: (transaction, summary) =>
      finishStep(context, transaction, { upload, status: 'applied', summary }),
  });
  if (!isApproved(result))
    await savePreview(context, upload, { ...result, notes: [STALE_PREVIEW_NOTE, ...result.notes] });
}

/** The task that previews or imports the upload `id`, unless it has left `status`, as it has when a job is repeated. */
export async function runUpload(context, { id, status, filePath }) {
  const { pool } = context;
  const upload = await findCatalogueUpload(pool, id);
  if (upload.status !== status) return;

  await writeFile(filePath, readUploadChunks(pool, id));
  const { fileName, lastMovementId } = upload;
  const onProgress = throttleProgress(
    (progress) => updateUploadProgress(pool, id, progress),
    PROGRESS_INTERVAL_MS,
  );
  const importFile = (options) =>
    importCatalogueFile(context, filePath, {
      fileName,
      mediaDirectory: null,
      lastMovementId,
      onProgress,
      ...options,
    });
  try {
    await (status === 'checking' ? previewUpload : applyUpload)(context, upload, importFile);
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    await commitUploadStatus(context, {
      id,
      expectedStatus: status,
      status: 'refused',
      problems: error.problems,
    });
  }
}
