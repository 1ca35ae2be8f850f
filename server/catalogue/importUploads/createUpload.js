import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../platform/database/transaction.js';
import { getLastMovementId } from '../stock/counts.js';
import { recordUploadStatus, RUN_UPLOAD_JOB } from './changeUploadStatus.js';
import { insertUpload } from './queries.js';

/** Stores a catalogue file and queues its preview. Returns the upload's id. */
export async function createUpload(context, { fileName, filePath, staffId }) {
  const id = randomUUID();
  await runInTransaction(context.pool, async (transaction) => {
    const lastMovementId = await getLastMovementId(transaction);
    await insertUpload(transaction, {
      id,
      fileName,
      filePath,
      lastMovementId,
      createdAt: context.clock.now(),
    });
    await recordUploadStatus(context, transaction, { id, status: 'checking', staffId });
  });
  context.jobQueue.notifyWorker(RUN_UPLOAD_JOB);
  return id;
}
