import { hashToken } from '../accounts/users/credentials.js';
import { ApiError } from '../platform/http/ApiError.js';

/** Refuses a request that the browser marks as coming from another origin. This also protects sign-in. */
export function requireSameOrigin({ config }, request) {
  const { origin, 'sec-fetch-site': fetchSite = 'same-origin' } = request.headers;
  const ownOrigins = [new URL(config.publicUrl).origin, `${request.protocol}://${request.host}`];
  if (fetchSite !== 'same-origin' || (origin && !ownOrigins.includes(origin))) {
    throw new ApiError('cross_site_request', { origin, fetchSite });
  }
}

/** Refuses a form that was not rendered for `session`. Comparing hashes keeps the timing uninformative. */
export function requireCsrfToken(session, request) {
  if (hashToken(String(request.body?.csrfToken)) !== hashToken(session.csrfToken)) {
    throw new ApiError('form_expired');
  }
}
