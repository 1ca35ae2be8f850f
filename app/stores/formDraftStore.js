import { createPersistedStore } from './createPersistedStore.js';
import {
  findIdempotencyRecord,
  releaseIdempotencyKey,
  saveIdempotencyRecord,
} from './idempotencyKeyStore.js';

export const getFormDraftId = (orderId, kind) => `${orderId}:${kind}`;

export function parseFormDraftId(draftId) {
  const [orderId, kind] = draftId.split(':');
  return { orderId, kind };
}

/** Returns the scope of the idempotency key of the draft `draftId`. */
export const getFormScope = (draftId) => `form:${draftId}`;

/** Versions 1 and 2 kept one draft per order. Version 1 kept its idempotency key inside it. */
async function migrateDrafts(state) {
  const drafts = {};
  for (const [orderId, { idempotencyKey, ...draft }] of Object.entries(state.drafts)) {
    // A draft without a kind has no input, because the other fields appear only once a kind is chosen.
    if (!draft.values?.kind) continue;
    const draftId = getFormDraftId(orderId, draft.values.kind);
    const key = idempotencyKey ?? findIdempotencyRecord(getFormScope(orderId))?.key;
    if (key) await saveIdempotencyRecord(getFormScope(draftId), { key });
    drafts[draftId] = draft;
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
 * Unsent return and claim forms. `drafts` maps the result of `getFormDraftId` to
 * `{ values, photos, isAwaitingPicker? }`. A photo is `{ id, uri, key? }`, with a `key` once it is uploaded.
 */
export const useFormDraftStore = createPersistedStore({
  name: 'formDrafts',
  version: 3,
  migrate: migrateDrafts,
  initialState: { drafts: {} },
  isAccountOwned: true,
  isValid: ({ drafts }) => Boolean(drafts) && Object.values(drafts).every(isValidDraft),
});

export function getFormDraft(draftId) {
  return useFormDraftStore.getState().drafts[draftId];
}

/** Merges `changes` into the draft `draftId`, which it creates if necessary, and returns the draft. */
export function saveFormDraft(draftId, changes) {
  const { drafts } = useFormDraftStore.getState();
  const draft = { values: { description: '' }, photos: [], ...drafts[draftId], ...changes };
  useFormDraftStore.setState({ drafts: { ...drafts, [draftId]: draft } });
  return draft;
}

export function deleteFormDraft(draftId) {
  const { [draftId]: deletedDraft, ...drafts } = useFormDraftStore.getState().drafts;
  useFormDraftStore.setState({ drafts });
  releaseIdempotencyKey(getFormScope(draftId));
}
