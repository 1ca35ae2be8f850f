import { hash } from 'node:crypto';
import { z } from 'zod';
import { parseInput } from './schemas.js';

const HEADER_NAME = 'Idempotency-Key';
const headerSchema = z.object({
  [HEADER_NAME]: z.string({ error: 'this header is required' }).min(1).max(255),
});

/** Returns undefined unless `route` requires the header, or accepts it and the request has it. */
export function readIdempotencyKey(route, { request, user, params, body }) {
  const isExpected =
    route.requiresIdempotencyKey || (route.acceptsIdempotencyKey && request.get(HEADER_NAME));
  if (!isExpected) return undefined;
  const headers = parseInput(headerSchema, { [HEADER_NAME]: request.get(HEADER_NAME) });
  return {
    userId: user.id,
    route: request.route.path,
    key: headers[HEADER_NAME],
    requestHash: hash('sha256', JSON.stringify({ params, body })),
  };
}
