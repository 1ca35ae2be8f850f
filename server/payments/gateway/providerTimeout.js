import { ApiError } from '../../platform/http/ApiError.js';

/** Shorter than the app's 15-second request timeout, so that a stalled provider still gets a response. */
export const PROVIDER_TIMEOUT_SECONDS = 10;

/** Rejects when `operation`, a promise, takes too long. It keeps running, so a late result is still recorded. */
export async function applyProviderTimeout(operation) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`the payment provider did not respond in ${PROVIDER_TIMEOUT_SECONDS} s`)),
      PROVIDER_TIMEOUT_SECONDS * 1000,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Returns the result of `providerCall`, a promise, or throws a 503 when it fails or stalls. */
export async function requireProviderResult({ logger }, providerCall) {
  try {
    return await applyProviderTimeout(providerCall);
  } catch (error) {
    logger.warn({ err: error }, 'payment provider call failed');
    throw new ApiError('provider_unavailable');
  }
}
