import axios from 'axios';
import { endSession, getSessionToken } from '../stores/sessionStore.js';
import { verifyConnection } from './connection.js';

const REQUEST_TIMEOUT_MS = 15_000;

const TIMEOUT_FAILURE = {
  code: 'timeout',
  message: 'This is taking too long. Check your connection and try again.',
};
const NETWORK_FAILURE = {
  code: 'network',
  message: "We couldn't reach Hob & Hatch. Check your connection and try again.",
};

const DOWNLOAD_FAILURE = { code: 'download', message: "We couldn't download this. Please try again." };

/** A failed request. `message` is written for the customer, and `status` is absent when no response arrived. */
export class RequestError extends Error {
  constructor({ code, message, details }, status) {
    super(message);
    Object.assign(this, { code, details, status });
  }

  /** True when the server refused the request, so it certainly had no effect. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  // A 200 that is not JSON, such as a Wi-Fi sign-in page, must be an error and never data.
  transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
});

export function configureApiClient(apiUrl, headers) {
  httpClient.defaults.baseURL = apiUrl;
  Object.assign(httpClient.defaults.headers.common, headers);
}

/** Makes a path from the API, such as an image's, absolute. An absolute URL is returned unchanged. */
export function resolveApiUrl(url) {
  return url.startsWith('/') ? httpClient.defaults.baseURL + url : url;
}

/** Calls `send(authorizationHeaders)`, and applies the rules for a failed request to whatever it throws. */
async function runRequest(send, token = getSessionToken()) {
  try {
    return await send(token ? { Authorization: `Bearer ${token}` } : {});
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    const { status, data } = error.response ?? {};
    // A late 401 for an earlier token must not end a newer session.
    if (status === 401 && token && token === getSessionToken()) await endSession('expired');
    if (data?.error?.message) throw new RequestError(data.error, status);
    const verification = verifyConnection();
    // A timeout is reported at once. Any other failure waits, so that its caller sees the offline state.
    if (error.code === 'ETIMEDOUT') throw new RequestError(TIMEOUT_FAILURE);
    await verification;
    throw new RequestError(NETWORK_FAILURE);
  }
}

function sendRequest({ idempotencyKey, token, headers, ...config }) {
  return runRequest(async (authorizationHeaders) => {
    const response = await httpClient.request({
      ...config,
      headers: { ...headers, ...authorizationHeaders, 'Idempotency-Key': idempotencyKey },
    });
    return response.data;
  }, token);
}

/** Downloads `url` through a device's `downloadFile({ url, headers, timeoutMs })`, which resolves to `{ status }`. */
function sendDownloadRequest(url, downloadFile) {
  const absoluteUrl = resolveApiUrl(url);
  // The session goes to the API only, and only the API can end it.
  const isApiUrl = absoluteUrl.startsWith(`${httpClient.defaults.baseURL}/`);
  return runRequest(async (authorizationHeaders) => {
    const result = await downloadFile({
      url: absoluteUrl,
      headers: isApiUrl ? authorizationHeaders : {},
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    if (result.status === 200) return result;
    const response = { status: isApiUrl ? result.status : 404, data: { error: DOWNLOAD_FAILURE } };
    throw Object.assign(new Error(`download returned status ${result.status}`), { response });
  });
}

/**
 * Each call resolves to the response body or rejects with a RequestError. `options` are axios's, plus
 * `idempotencyKey`, and `token`, which replaces the session's (null sends none).
 * The platform's HTTP cache sends If-None-Match and turns a 304 into the stored body. Setting it here would bypass that.
 */
export const api = {
  download: sendDownloadRequest,
  get: (url, options) => sendRequest({ ...options, method: 'get', url }),
  delete: (url, options) => sendRequest({ ...options, method: 'delete', url }),
  post: (url, data, options) => sendRequest({ ...options, method: 'post', url, data }),
  put: (url, data, options) => sendRequest({ ...options, method: 'put', url, data }),
  patch: (url, data, options) => sendRequest({ ...options, method: 'patch', url, data }),
};
