import { isTransientError, isUnstorableTextError } from '../database/errors.js';
import { OverloadError } from '../runtime/createWorkQueue.js';
import { ApiError } from './ApiError.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof OverloadError) return new ApiError('server_busy', error.details);
  if (error.type === 'entity.too.large')
    return new ApiError('request_too_large', { limitBytes: error.limit });
  if (error.type === 'entity.parse.failed')
    return new ApiError('malformed_request', { reason: 'the body is not valid JSON' });
  if (error.expose || error instanceof URIError)
    return new ApiError('malformed_request', { reason: error.message });
  if (isUnstorableTextError(error))
    return new ApiError('malformed_request', { reason: 'the text contains an unsupported character' });
  return new ApiError(isTransientError(error) ? 'service_unavailable' : 'internal_error');
}

/** Translates any thrown value into the `{ code, status, message, details }` that the user receives. */
export function describeError({ errors }, error) {
  const { code, details } = toApiError(error);
  const { status, message } = errors[code];
  return { code, status, details, message: typeof message === 'function' ? message(details) : message };
}

function sendJsonError(response, { code, message, details }) {
  response.json({ error: { code, message, details } });
}

const CLOSED_RESPONSE_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** Closing the connection tells the client that a body is incomplete. A client that has left is no failure. */
function abortResponse({ logger }, response, error) {
  if (!CLOSED_RESPONSE_CODES.includes(error.code)) logger.error({ err: error }, 'response aborted');
  response.destroy();
}

/** Creates the final Express error handler. `sendError(response, apiError)` writes the body. */
export function createErrorHandler(context, sendError = sendJsonError) {
  // eslint-disable-next-line no-unused-vars -- Express recognises an error handler by its four parameters.
  return (error, request, response, next) => {
    if (response.headersSent) return abortResponse(context, response, error);
    const apiError = describeError(context, error);
    if (apiError.status >= 500)
      context.logger.error({ err: error, route: request.route?.path }, 'request failed');
    if (apiError.code === 'rate_limited') response.set('Retry-After', apiError.details.retryAfterSeconds);
    sendError(response.status(apiError.status).set('Cache-Control', 'no-store'), apiError);
  };
}
