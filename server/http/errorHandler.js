import pg from 'pg';
import { ApiError } from './errors/ApiError.js';

// SQLSTATE codes for text that PostgreSQL cannot store: NUL characters and unpaired surrogates.
const UNSTORABLE_TEXT_CODES = new Set(['22021', '22P02', '22P05']);
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_CODE_PATTERN = /^(08|40|53|57)/;

/** Translates any thrown value into an entry of the error catalogue. */
export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large')
    return new ApiError('request_too_large', { limitBytes: error.limit });
  if (error.type === 'entity.parse.failed')
    return new ApiError('malformed_request', { reason: 'the body is not valid JSON' });
  if (error.expose || error instanceof URIError)
    return new ApiError('malformed_request', { reason: error.message });
  if (error instanceof pg.DatabaseError) {
    if (UNSTORABLE_TEXT_CODES.has(error.code)) {
      return new ApiError('malformed_request', { reason: 'the text contains an unsupported character' });
    }
    if (TRANSIENT_CODE_PATTERN.test(error.code)) return new ApiError('service_unavailable');
  }
  return new ApiError(error.syscall ? 'service_unavailable' : 'internal_error');
}

function sendJsonError(response, { code, message, details }) {
  response.json({ error: { code, message, details } });
}

/** Creates the final Express error handler. `sendError(response, apiError)` writes the body. */
export function createErrorHandler(logger, sendError = sendJsonError) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = toApiError(error);
    if (apiError.status >= 500) logger.error({ err: error, route: request.route?.path }, 'request failed');
    if (apiError.code === 'rate_limited') response.set('Retry-After', apiError.details.retryAfterSeconds);
    sendError(response.status(apiError.status).set('Cache-Control', 'no-store'), apiError);
  };
}
