import { isSelectionList } from '@hobandhatch/domain/options/savedSelections.js';
import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToAccountChange } from './sessionStore.js';

const MAX_DRAFTS = 20;

function isValidDraft(draft) {
  return isSelectionList(draft?.selections) && Number.isInteger(draft.stepIndex) && draft.stepIndex >= 0;
}

/** The configurator's unfinished work, most recent first: one `{ productId, selections, stepIndex }` per product. */
const useDraftStore = createPersistedStore({
  name: 'drafts',
  initialState: { drafts: [] },
  isValid: ({ drafts }) => Array.isArray(drafts) && drafts.every(isValidDraft),
});

subscribeToAccountChange(({ endReason }) => {
  if (endReason === 'signedOut') useDraftStore.setState({ drafts: [] });
});

function listOtherDrafts(productId) {
  return useDraftStore.getState().drafts.filter((draft) => draft.productId !== productId);
}

export function findDraft(productId, { drafts } = useDraftStore.getState()) {
  return drafts.find((draft) => draft.productId === productId);
}

export function useDraft(productId) {
  return useDraftStore((state) => findDraft(productId, state));
}

export function saveDraft(draft) {
  useDraftStore.setState({ drafts: [draft, ...listOtherDrafts(draft.productId)].slice(0, MAX_DRAFTS) });
}

export function deleteDraft(productId) {
  useDraftStore.setState({ drafts: listOtherDrafts(productId) });
}
