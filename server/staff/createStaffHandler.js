import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import express from 'express';
import { z } from 'zod';
import { ApiError } from '../platform/http/ApiError.js';
import { describeError } from '../platform/http/errorHandler.js';
import { enforceRateLimits } from '../platform/http/rateLimits.js';
import { idSchema, parseInput, parseRouteInput } from '../platform/http/schemas.js';
import { buildSignInUrl } from './accounts/routes.js';
import { readStaffSession } from './accounts/sessions.js';
import { requireCsrfToken, requireSameOrigin } from './crossSiteProtection.js';
import { sendRedirect, sendStaffPage } from './sendStaffPage.js';

const parseFormBody = promisify(express.urlencoded({ limit: '1mb', parameterLimit: 5000 }));
const submissionSchema = z.object({ submissionId: idSchema });
const versionSchema = z.string().optional().catch('');

/** A browser posts each line break as CRLF, but counts it as one character against `maxlength`. */
function normalizeLineBreaks(body = {}) {
  for (const [name, value] of Object.entries(body)) {
    if (typeof value === 'string') body[name] = value.replaceAll('\r\n', '\n');
  }
}

function readRouteInput(route, { request, response, session }) {
  const { params, query, body } = parseRouteInput(route, request);
  const idempotencyKey = route.requiresIdempotencyKey && {
    userId: session.staff.id,
    route: route.path,
    key: parseInput(submissionSchema, request.body).submissionId,
    requestHash: hash('sha256', JSON.stringify({ params, body })),
  };
  const expectedVersion = versionSchema.parse(request.body?.expectedVersion);
  return { request, response, staff: session?.staff, params, query, body, idempotencyKey, expectedVersion };
}

/** Renders the page that holds the refused form. Any other failure is left to the error handler. */
async function sendRefusal(context, pageRoute, exchange, error) {
  const refusal = describeError(context, error);
  // Values that came without a valid CSRF token must not be put into a valid form.
  if (!pageRoute || refusal.status >= 500 || refusal.code === 'form_expired') throw error;
  const page = await pageRoute.handle(context, readRouteInput(pageRoute, exchange));
  exchange.response.status(refusal.status);
  await sendStaffPage(context, exchange, page, refusal);
}

export function createStaffHandler(context, route) {
  const isPost = route.method === 'post';
  const parseBody = route.bodyParser ?? parseFormBody;

  async function runRoute(exchange) {
    const { request, response, session } = exchange;
    if (isPost) await parseBody(request, response);
    normalizeLineBreaks(request.body);
    if (isPost && session) requireCsrfToken(session, request);
    const input = readRouteInput(route, exchange);
    await enforceRateLimits(context, route, input);

    const result = await route.handle(context, input);
    if (response.headersSent) return;
    if (result.redirectTo) sendRedirect(context, response, result);
    else await sendStaffPage(context, exchange, result);
  }

  return async (request, response) => {
    if (isPost) requireSameOrigin(context, request);
    const session = route.isPublic ? undefined : await readStaffSession(context, request);
    if (!session && !route.isPublic) {
      if (!isPost) return response.redirect(303, buildSignInUrl(request.originalUrl));
      // The error page shows what was typed. An upload is never read without a session.
      if (!route.bodyParser) await parseBody(request, response);
      throw new ApiError('unauthenticated');
    }
    const exchange = { request, response, session };
    await runRoute(exchange).catch((error) => sendRefusal(context, route.page, exchange, error));
  };
}
