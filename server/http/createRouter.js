import express, { Router } from 'express';
import { authenticateRequest } from '../accounts/sessions.js';
import { readIdempotencyKey } from '../idempotency/idempotencyKeys.js';
import { ApiError, requireFound } from './errors/ApiError.js';
import { createRateLimit } from './rateLimits.js';
import { idSchema, parseInput } from './schemas.js';

const parseJsonBody = express.json({ limit: '1mb' });

async function readRouteInput(context, route, request, response) {
  const user = route.access === 'public' ? undefined : await authenticateRequest(context, request);
  if (route.access === 'customer' && !user) throw new ApiError('unauthenticated');

  const { params } = request;
  for (const [name, value] of Object.entries(params)) {
    if (/^id$|Id$/.test(name)) requireFound(idSchema.safeParse(value).success, { [name]: value });
  }
  const query = route.query && parseInput(route.query, request.query);
  const body = route.body && parseInput(route.body, request.body ?? {});
  const idempotencyKey = route.requiresIdempotencyKey && readIdempotencyKey(request, user, { params, body });
  return { request, response, user, params, query, body, idempotencyKey };
}

function createRouteHandler(context, route) {
  const rateLimits = (route.rateLimits ?? []).map((rateLimit) => ({
    getKey: rateLimit.getKey,
    consumeAttempt: createRateLimit(context, rateLimit),
  }));
  return async (request, response) => {
    const input = await readRouteInput(context, route, request, response);
    for (const { getKey, consumeAttempt } of rateLimits) await consumeAttempt(getKey(input));

    response.status(route.status ?? 200).setHeader('Cache-Control', route.cacheControl ?? 'no-store');
    const result = await route.handle(context, input);
    if (response.headersSent) return;
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
}

/**
 * Builds an Express router from a route table. A route has:
 * - `method`, `path`. A path parameter named `id` or `…Id` that is not a UUID gives a 404.
 * - `access`: 'public' (the session is not read), 'optional' or 'customer'.
 * - `handle(context, { user, params, query, body, idempotencyKey, request, response })`, which returns the
 *   JSON body, returns undefined for a 204, or writes `response` itself.
 * - Optionally `query` and `body` (zod schemas), `status`, `cacheControl`, `requiresIdempotencyKey`,
 *   `rateLimits` (`createRateLimit` options plus `getKey(input)`), and `bodyParser` in place of the JSON parser.
 */
export function createRouter(context, routes) {
  const router = Router();
  for (const route of routes) {
    if (!['public', 'optional', 'customer'].includes(route.access)) {
      throw new Error(
        `access of ${route.path} must be public, optional or customer, received ${route.access}`,
      );
    }
    const bodyParser = route.bodyParser ?? (route.body ? parseJsonBody : []);
    router[route.method](route.path, bodyParser, createRouteHandler(context, route));
  }
  return router;
}
