import { Router } from 'express';
import { ApiError } from '../platform/http/ApiError.js';
import { createErrorHandler } from '../platform/http/errorHandler.js';
import { staffAccountRoutes } from './accounts/routes.js';
import { createStaffHandler } from './createStaffHandler.js';
import { sections } from './sections.js';
import { sendStaffErrorPage } from './sendStaffErrorPage.js';

export const staffRoutes = [...staffAccountRoutes, ...sections.flatMap((section) => section.routes)];

/**
 * Builds the router that is mounted at /staff. A route needs a staff session unless it has `isPublic`. It has:
 * - `method` ('get' or 'post') and `path`, which is relative to /staff.
 * - `handle(context, { staff, params, query, body, idempotencyKey, expectedVersion, request, response })`, which
 *   returns a page (see `sendStaffPage`), returns `{ redirectTo, notice? }`, or writes `response` itself.
 * - For a post, `page`: the get route that shows its form. A refusal renders it again with the typed values.
 * - Optionally `query`, `body`, `rateLimits` and `requiresIdempotencyKey`, as in `createRouter`, and a `bodyParser`
 *   from `createUploadParser`.
 *   The idempotency key and `expectedVersion` (see `assertVersion`) come from hidden fields of `Form`.
 */
export function createStaffRouter(context) {
  const router = Router();
  router.use((request, response, next) => {
    // Under the default no-referrer policy, browsers send "Origin: null" with a form post.
    response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'same-origin' });
    next();
  });
  for (const route of staffRoutes) router[route.method](route.path, createStaffHandler(context, route));
  router.use((request) => {
    throw new ApiError('not_found', { method: request.method, path: request.path });
  });
  return router.use(createErrorHandler(context, sendStaffErrorPage));
}
