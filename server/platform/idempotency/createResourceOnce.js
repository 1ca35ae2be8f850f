import { runInTransaction } from '../database/transaction.js';
import { claimIdempotencyKey } from './idempotencyKeys.js';

/** Calls `createResource(transaction, resourceId)` unless `idempotencyKey` is a repeat. Returns the id. */
export function createResourceOnce(pool, idempotencyKey, createResource) {
  return runInTransaction(pool, async (transaction) => {
    const { resourceId, isRepeat } = await claimIdempotencyKey(transaction, idempotencyKey);
    if (!isRepeat) await createResource(transaction, resourceId);
    return resourceId;
  });
}
