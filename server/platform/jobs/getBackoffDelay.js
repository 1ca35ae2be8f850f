const FIRST_RETRY_SECONDS = 10;
const MAX_RETRY_SECONDS = 15 * 60;

/** Returns the duration before the next attempt at a message that had failed `failureCount` times before this one. */
export function getBackoffDelay(failureCount) {
  return { seconds: Math.min(FIRST_RETRY_SECONDS * 2 ** failureCount, MAX_RETRY_SECONDS) };
}
