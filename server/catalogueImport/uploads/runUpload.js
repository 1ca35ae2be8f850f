import { InvalidFileError } from '../../dataFiles/problems.js';
import { readFileSource } from '../catalogueSources.js';
import { importSource } from '../importCatalogue.js';
import { throttleProgress } from '../reports.js';
import { changeUploadStatus, commitUploadStatus } from './changeUploadStatus.js';
import { findUpload, readUploadBytes, updateUploadProgress } from './queries.js';

const PROGRESS_INTERVAL_MS = 500;

/** Previews or imports the upload `id`, unless it has left `status`, as it has when a job is repeated. */
export async function runUpload(context, { id, status }) {
  const { pool } = context;
  const upload = await findUpload(pool, id);
  if (upload.status !== status) return;
  const change = { id, expectedStatus: status };

  try {
    const source = await readFileSource(pool, {
      fileName: upload.fileName,
      bytes: await readUploadBytes(pool, id),
    });
    const isPreview = status === 'checking';
    const preview = await importSource(context, source, {
      isPreview,
      onProgress: throttleProgress(
        (progress) => updateUploadProgress(pool, id, progress),
        PROGRESS_INTERVAL_MS,
      ),
      // The status commits with the products, so a file is never imported twice.
      async onApplied(transaction, summary) {
        const isFinished = await changeUploadStatus(context, transaction, {
          ...change,
          status: 'applied',
          summary,
        });
        if (!isFinished) throw new Error(`upload ${id} left status ${status} during its import`);
      },
    });
    if (isPreview) await commitUploadStatus(context, { ...change, status: 'ready', summary: preview });
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    await commitUploadStatus(context, { ...change, status: 'refused', problems: error.problems });
  }
}
