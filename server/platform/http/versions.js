import { hash } from 'node:crypto';
import { ApiError } from './ApiError.js';

/** Returns the version of `state`, the JSON value that an action depends on. */
export function computeVersion(state) {
  return hash('sha256', JSON.stringify(state), 'base64url');
}

/**
 * Throws a 409 unless `state` is what the user saw. Call it under the lock that protects `state`, after any
 * idempotency check. `expectedVersion` is undefined for an action that does not come from a form.
 */
export function assertVersion(expectedVersion, state) {
  if (expectedVersion !== undefined && expectedVersion !== computeVersion(state)) {
    throw new ApiError('stale_form');
  }
}
