import { useMutation } from '@tanstack/react-query';
import { obtainIdempotencyKey, releaseIdempotencyKey } from '../stores/idempotencyKeyStore.js';
import { api } from './client.js';

/**
 * A mutation that POSTs its variables to `path`. Attempts with the same `scope` and `getFingerprint(body)` share
 * one idempotency key, also across a restart, until the server confirms one of them.
 */
export function useIdempotentMutation({ path, scope = path, getFingerprint, ...options }) {
  return useMutation({
    ...options,
    async mutationFn(body) {
      const idempotencyKey = await obtainIdempotencyKey(scope, getFingerprint?.(body));
      try {
        const resource = await api.post(path, body, { idempotencyKey });
        releaseIdempotencyKey(scope);
        return resource;
      } catch (error) {
        // The customer is told that the earlier attempt arrived, so sending again is a deliberate second request.
        if (error.code === 'idempotency_key_reused') releaseIdempotencyKey(scope);
        throw error;
      }
    },
  });
}
