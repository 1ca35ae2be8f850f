import express, { Router } from 'express';
import { ApiError } from './ApiError.js';
import { sendJson } from './conditionalResponses.js';
import { createErrorHandler } from './errorHandler.js';
import { enforceRateLimits } from './rateLimits.js';
import { readIdempotencyKey } from './readIdempotencyKey.js';
import { parseRouteInput } from './schemas.js';

const parseJsonBody = express.json({ limit: '1mb' });

const getFirstSegment = (path) => path.split(/[/{]/, 2)[1]?.toLowerCase();

const getLiteralPrefix = (path) => path.split(/\/:|\{/, 1)[0];

/** Express fails on a path parameter that it cannot decode before it enters the route and its `errorHandler`. */
function createPathErrorHandler(errorHandler) {
  return (error, request, response, next) =>
    error instanceof URIError && request.method === 'GET'
      ? errorHandler(error, request, response, next)
      : next(error);
}

async function readRouteInput(context, route, request, response) {
  const { user, session } =
    route.access === 'public' ? {} : await context.authenticateRequest(context, request);
  if (route.access === 'customer' && !user) throw new ApiError('unauthenticated');

  const { params, query, body } = parseRouteInput(route, request);
  const idempotencyKey = readIdempotencyKey(route, { request, user, params, body });
  return { request, response, user, session, params, query, body, idempotencyKey };
}

function sendResult(route, response, result) {
  if (result === undefined) return void response.status(204).end();
  const isConditional = route.method === 'get' && route.access === 'public';
  if (isConditional) response.setHeader('Cache-Control', route.cacheControl ?? 'no-cache');
  sendJson(response, result, { isConditional });
}

function createRouteHandler(context, route) {
  return async (request, response) => {
    const input = await readRouteInput(context, route, request, response);
    await enforceRateLimits(context, route, input);

    response.status(route.status ?? 200).setHeader('Cache-Control', route.cacheControl ?? 'no-store');
    const result = await route.handle(context, input);
    if (!response.headersSent) sendResult(route, response, result);
  };
}

/**
 * Builds an Express router from a route table. A route has:
 * - `method`, and `path`, whose first segment is literal. A path parameter named `id` or `…Id` that is not a UUID gives a 404.
 * - `access`: 'public' (the session is not read), 'optional' or 'customer'.
 * - `handle(context, { user, session, params, query, body, idempotencyKey, request, response })`, which returns
 *   the JSON body, returns undefined for a 204, or writes `response` itself. The JSON of a public GET has an ETag.
 * - Optionally `query` and `body` (zod schemas), `status`, `cacheControl`, `requiresIdempotencyKey` or
 *   `acceptsIdempotencyKey`, `rateLimits` (see rateLimits.js), and `bodyParser` and `sendError` in place
 *   of the JSON ones.
 */
export function createRouter(context, routes) {
  // Express tries each route in turn, so a request is given only to those that share its first path segment.
  const routersBySegment = new Map();
  for (const route of routes) {
    if (!['public', 'optional', 'customer'].includes(route.access)) {
      throw new Error(
        `access of ${route.path} must be public, optional or customer, received ${route.access}`,
      );
    }
    const bodyParser = route.bodyParser ?? (route.body ? parseJsonBody : []);
    const errorHandler = route.sendError ? createErrorHandler(context, route.sendError) : [];
    const segment = getFirstSegment(route.path);
    if (!routersBySegment.has(segment)) routersBySegment.set(segment, Router());
    const router = routersBySegment.get(segment);
    router[route.method](route.path, bodyParser, createRouteHandler(context, route), errorHandler);
    if (route.sendError) router.use(getLiteralPrefix(route.path), createPathErrorHandler(errorHandler));
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
