import { InvalidFileError } from '../../platform/dataFiles/problems.js';
import { readFileSource } from '../import/catalogueSources.js';
import { importSource } from '../import/importCatalogue.js';
import { throttleProgress } from '../import/reports.js';
import { changeUploadStatus, commitUploadStatus } from './changeUploadStatus.js';
import { findCatalogueUpload, readUploadBytes, updateUploadProgress } from './queries.js';

const PROGRESS_INTERVAL_MS = 500;
const STALE_PREVIEW_NOTE =
  'The catalogue changed after the last preview, so nothing was imported. This is what the file changes now.';

async function previewUpload(context, { id }, { source, onProgress }) {
  const summary = await importSource(context, source, { isPreview: true, onProgress });
  await commitUploadStatus(context, { id, expectedStatus: 'checking', status: 'ready', summary });
}

/** Imports only the changes that staff approved. If the file would now make others, it is previewed again. */
async function applyUpload(context, { id, summary: preview }, { source, onProgress }) {
  const change = { id, expectedStatus: 'applying' };
  const shouldApply = ({ changeHash }) => changeHash === preview.changeHash;
  // The status commits with the products, so a file is never imported twice.
  async function onApplied(transaction, summary) {
    if (await changeUploadStatus(context, transaction, { ...change, status: 'applied', summary })) return;
    throw new Error(`upload ${id} left status applying during its import`);
  }

  const summary = await importSource(context, source, { onProgress, shouldApply, onApplied });
  if (shouldApply(summary)) return;
  summary.notes.unshift(STALE_PREVIEW_NOTE);
  await commitUploadStatus(context, { ...change, status: 'ready', summary });
}

/** Previews or imports the upload `id`, unless it has left `status`, as it has when a job is repeated. */
export async function runUpload(context, { id, status }) {
  const { pool } = context;
  const upload = await findCatalogueUpload(pool, id);
  if (upload.status !== status) return;

  const runStep = status === 'checking' ? previewUpload : applyUpload;
  const onProgress = throttleProgress(
    (progress) => updateUploadProgress(pool, id, progress),
    PROGRESS_INTERVAL_MS,
  );
  try {
    const source = await readFileSource(pool, {
      fileName: upload.fileName,
      bytes: await readUploadBytes(pool, id),
    });
    await runStep(context, upload, { source, onProgress });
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
