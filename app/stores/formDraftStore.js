import { createPersistedStore } from './createPersistedStore.js';
import { releaseIdempotencyKey, saveIdempotencyRecord } from './idempotencyKeyStore.js';

/** Returns the scope of the idempotency key of a form about the order `orderId`. */
export const getFormScope = (orderId) => `form:${orderId}`;

/** Version 1 kept the idempotency key inside each draft. */
async function migrateFromVersion1(state) {
  const drafts = {};
  for (const [orderId, { idempotencyKey, ...draft }] of Object.entries(state.drafts)) {
    if (idempotencyKey) await saveIdempotencyRecord(getFormScope(orderId), { key: idempotencyKey });
    drafts[orderId] = draft;
  }
  return { ...state, drafts };
}

function isValidDraft(draft) {
  return (
    typeof draft?.values?.description === 'string' &&
    Array.isArray(draft.photos) &&
    draft.photos.every((photo) => typeof photo?.uri === 'string')
  );
}

/**
 * Unsent return and claim forms. `drafts` maps an order id to
 * `{ values, photos, isAwaitingPicker? }`. A photo is `{ id, uri, key? }`, with a `key` once it is uploaded.
 */
export const useFormDraftStore = createPersistedStore({
  name: 'formDrafts',
  version: 2,
  migrate: migrateFromVersion1,
  initialState: { drafts: {} },
  isAccountOwned: true,
  isValid: ({ drafts }) => Boolean(drafts) && Object.values(drafts).every(isValidDraft),
});

export function getFormDraft(orderId) {
  return useFormDraftStore.getState().drafts[orderId];
}

/** Merges `changes` into the order's draft, which it creates if necessary, and returns the draft. */
export function saveFormDraft(orderId, changes) {
  const { drafts } = useFormDraftStore.getState();
  const draft = { values: { description: '' }, photos: [], ...drafts[orderId], ...changes };
  useFormDraftStore.setState({ drafts: { ...drafts, [orderId]: draft } });
  return draft;
}

export function deleteFormDraft(orderId) {
  const { [orderId]: deletedDraft, ...drafts } = useFormDraftStore.getState().drafts;
  useFormDraftStore.setState({ drafts });
  releaseIdempotencyKey(getFormScope(orderId));
}
