import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore.js';

/**
 * The idempotency keys of requests whose outcome may be unknown. `records` maps a scope, which names one operation
 * such as `order:basket`, to `{ key, fingerprint? }`. Fingerprints are equal exactly when two requests mean the same.
 */
const useIdempotencyKeyStore = createPersistedStore({
  name: 'idempotencyKeys',
  initialState: { records: {} },
  isAccountOwned: true,
  isValid: ({ records }) =>
    Boolean(records) && Object.values(records).every((record) => typeof record?.key === 'string'),
});

export function findIdempotencyRecord(scope) {
  return useIdempotencyKeyStore.getState().records[scope];
}

/** Resolves once `record` is in the device's storage. */
export function saveIdempotencyRecord(scope, record) {
  return useIdempotencyKeyStore.setState(({ records }) => ({ records: { ...records, [scope]: record } }));
}

/** Resolves to the key of `scope` once it is in the device's storage. A different `fingerprint` gets a new key. */
export async function obtainIdempotencyKey(scope, fingerprint) {
  const record = findIdempotencyRecord(scope);
  const key = record && record.fingerprint === fingerprint ? record.key : randomUUID();
  await saveIdempotencyRecord(scope, { key, fingerprint });
  return key;
}

export function releaseIdempotencyKey(scope) {
  const { [scope]: releasedRecord, ...records } = useIdempotencyKeyStore.getState().records;
  if (releasedRecord) useIdempotencyKeyStore.setState({ records });
}
