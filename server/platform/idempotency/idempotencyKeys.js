import { hash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../http/errors/ApiError.js';
import { parseInput } from '../http/schemas.js';
import { upsertIdempotencyKey } from './queries.js';

const HEADER_NAME = 'Idempotency-Key';
const headerSchema = z.object({
  [HEADER_NAME]: z.string({ error: 'this header is required' }).min(1).max(255),
});

export function readIdempotencyKey(request, user, parsedInput) {
  const headers = parseInput(headerSchema, { [HEADER_NAME]: request.get(HEADER_NAME) });
  return {
    userId: user.id,
    route: request.route.path,
    key: headers[HEADER_NAME],
    requestHash: hash('sha256', JSON.stringify(parsedInput)),
  };
}

/**
 * Returns `{ resourceId, isRepeat }`: the id to create the resource with, or the id from the first request.
 * A concurrent duplicate waits here for the first transaction. A rollback leaves the key unused.
 */
export async function claimIdempotencyKey(transaction, idempotencyKey) {
  const newResourceId = randomUUID();
  const { resourceId, requestHash } = await upsertIdempotencyKey(transaction, idempotencyKey, newResourceId);
  if (requestHash !== idempotencyKey.requestHash) {
    throw new ApiError('idempotency_key_reused', { idempotencyKey: idempotencyKey.key });
  }
  return { resourceId, isRepeat: resourceId !== newResourceId };
}
