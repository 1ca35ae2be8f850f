import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/ApiError.js';
import { upsertIdempotencyKey } from './queries.js';

/**
 * Returns `{ resourceId, isRepeat }`: the id to create the resource with, or the id from the first request.
 * A concurrent duplicate waits here for the first transaction. A rollback leaves the key unused.
 * A request without an `idempotencyKey` is never a repeat.
 */
export async function claimIdempotencyKey(transaction, idempotencyKey) {
  const newResourceId = randomUUID();
  if (!idempotencyKey) return { resourceId: newResourceId, isRepeat: false };
  const { resourceId, requestHash } = await upsertIdempotencyKey(transaction, idempotencyKey, newResourceId);
  if (requestHash !== idempotencyKey.requestHash) {
    throw new ApiError('idempotency_key_reused', { idempotencyKey: idempotencyKey.key });
  }
  return { resourceId, isRepeat: resourceId !== newResourceId };
}
