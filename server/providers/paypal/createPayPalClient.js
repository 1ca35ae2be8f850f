import { fetchJson } from '../http/json.js';
import { PayPalError } from './PayPalError.js';

const SUCCESS_STATUSES = [200, 201, 204];
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;

async function requestAccessToken({ apiUrl, clientId, clientSecret, timeoutMs }) {
  const { status, body } = await fetchJson(`${apiUrl}/v1/oauth2/token`, {
    method: 'POST',
    headers: {
      Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
      'Content-Type': 'application/x-www-form-urlencoded',
    },
    body: 'grant_type=client_credentials',
    timeoutMs,
  });
  if (!body?.access_token) {
    throw new Error(
      `PayPal returned HTTP ${status} and no token for PAYPAL_CLIENT_ID and PAYPAL_CLIENT_SECRET`,
    );
  }
  const lifetimeMs = (body.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000;
  return { value: body.access_token, expiresAtMs: Date.now() + lifetimeMs };
}

/** Returns `getAccessToken(rejectedValue?)`. Concurrent calls share one request, and a failure is not cached. */
function createAccessTokenCache(options) {
  let token;
  let pendingRequest;
  return async (rejectedValue) => {
    if (token && token.value !== rejectedValue && Date.now() < token.expiresAtMs) return token.value;
    pendingRequest ??= requestAccessToken(options).finally(() => (pendingRequest = undefined));
    token = await pendingRequest.catch((error) => {
      throw Object.assign(error, { isUnprocessed: true });
    });
    return token.value;
  };
}

/** A token keeps the scopes that it was issued with, so it is also refused after the app gains a feature. */
function isTokenRefused({ status, body }) {
  return status === 401 || (status === 403 && body?.name === 'NOT_AUTHORIZED');
}

export function createPayPalClient(options) {
  const { apiUrl, webhookId, webhookUrls, timeoutMs, logger } = options;
  const getAccessToken = createAccessTokenCache(options);

  function sendWithToken(accessToken, { method = 'GET', path, requestId, body }) {
    return fetchJson(apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        Prefer: 'return=representation',
        ...(requestId && { 'PayPal-Request-Id': requestId }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      timeoutMs,
    });
  }

  return {
    webhookId,
    webhookUrls,

    /**
     * Sends `{ method?, path, requestId?, body? }` and returns the response body, or throws a PayPalError.
     * Errors name `operationName` and not `path`, which can hold a card token.
     */
    async sendRequest(operationName, request) {
      const accessToken = await getAccessToken();
      let response = await sendWithToken(accessToken, request);
      if (isTokenRefused(response))
        response = await sendWithToken(await getAccessToken(accessToken), request);
      if (SUCCESS_STATUSES.includes(response.status)) return response.body;

      const error = new PayPalError(operationName, response);
      // Callers return a refusal as a decline, which would otherwise hide a fault in the account's set-up.
      if (error.isRefusal) logger.warn(error.message);
      throw error;
    },
  };
}
