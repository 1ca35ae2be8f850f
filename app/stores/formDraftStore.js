import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToAccountChange, useSessionStore } from './sessionStore.js';

const INITIAL_STATE = { ownerId: null, drafts: {} };

function isValidDraft(draft) {
  return (
    typeof draft?.idempotencyKey === 'string' &&
    typeof draft.values?.description === 'string' &&
    Array.isArray(draft.photos) &&
    draft.photos.every((photo) => typeof photo?.uri === 'string')
  );
}

/**
 * Unsent return and claim forms. `drafts` maps an order id to
 * `{ idempotencyKey, values, photos, isAwaitingPicker? }`. A photo is `{ id, uri, key? }`, with a `key` once it is uploaded.
 */
export const useFormDraftStore = createPersistedStore({
  name: 'formDrafts',
  initialState: INITIAL_STATE,
  isValid: ({ drafts }) => Boolean(drafts) && Object.values(drafts).every(isValidDraft),
});

export function getFormDraft(orderId) {
  return useFormDraftStore.getState().drafts[orderId];
}

/** Merges `changes` into the order's draft, which it creates if necessary, and returns the draft. */
export function saveFormDraft(orderId, changes) {
  const { drafts } = useFormDraftStore.getState();
  const previousDraft = drafts[orderId] ?? {
    idempotencyKey: randomUUID(),
    values: { description: '' },
    photos: [],
  };
  const draft = { ...previousDraft, ...changes };
  useFormDraftStore.setState(({ ownerId }) => ({
    ownerId: ownerId ?? useSessionStore.getState().user?.id,
    drafts: { ...drafts, [orderId]: draft },
  }));
  return draft;
}

export function deleteFormDraft(orderId) {
  const { [orderId]: deletedDraft, ...drafts } = useFormDraftStore.getState().drafts;
  useFormDraftStore.setState({ drafts });
}

// Drafts outlive an expired session, for the same account only.
subscribeToAccountChange(({ user, endReason }) => {
  const { ownerId } = useFormDraftStore.getState();
  const isOwnerGone = user ? user.id !== ownerId : endReason !== 'expired';
  if (ownerId && isOwnerGone) useFormDraftStore.setState(INITIAL_STATE);
});
