import axios from 'axios';
import { endSession, getSessionToken } from '../stores/sessionStore.js';

const REQUEST_TIMEOUT_MS = 15_000;

const TIMEOUT_FAILURE = {
  code: 'timeout',
  message: 'This is taking too long. Check your connection and try again.',
};
const NETWORK_FAILURE = {
  code: 'network',
  message: "We couldn't reach Hob & Hatch. Check your connection and try again.",
};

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

export function configureApiClient(apiUrl) {
  httpClient.defaults.baseURL = apiUrl;
}

/** Makes a path from the API, such as an image's, absolute. An absolute URL is returned unchanged. */
export function resolveApiUrl(url) {
  return httpClient.getUri({ url });
}

export function getAuthorizationHeaders() {
  const token = getSessionToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function sendRequest({ idempotencyKey, headers, ...config }) {
  const token = getSessionToken();
  try {
    const response = await httpClient.request({
      ...config,
      headers: { ...headers, ...getAuthorizationHeaders(), 'Idempotency-Key': idempotencyKey },
    });
    return response.data;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    const { status, data } = error.response ?? {};
    // A late 401 for an earlier token must not end a newer session.
    if (status === 401 && token && token === getSessionToken()) await endSession('expired');
    if (data?.error?.message) throw new RequestError(data.error, status);
    throw new RequestError(error.code === 'ETIMEDOUT' ? TIMEOUT_FAILURE : NETWORK_FAILURE);
  }
}

/** Each call resolves to the response body or rejects with a RequestError. `options` are axios's, plus `idempotencyKey`. */
export const api = {
  get: (url, options) => sendRequest({ ...options, method: 'get', url }),
  delete: (url, options) => sendRequest({ ...options, method: 'delete', url }),
  post: (url, data, options) => sendRequest({ ...options, method: 'post', url, data }),
  put: (url, data, options) => sendRequest({ ...options, method: 'put', url, data }),
  patch: (url, data, options) => sendRequest({ ...options, method: 'patch', url, data }),
};
