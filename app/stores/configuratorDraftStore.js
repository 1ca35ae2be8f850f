import { isSelectionList } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToAccountChange, useSessionStore } from './sessionStore.js';

const MAX_DRAFTS = 20;
const NO_DRAFTS = { drafts: [], ownerId: null };

const isIndex = (value) => Number.isInteger(value) && value >= 0;

function isValidDraft(draft) {
  return isSelectionList(draft?.selections) && isIndex(draft.stepIndex) && isIndex(draft.furthestIndex);
}

/**
 * The configurator's unfinished work, most recent first: one `{ productId, selections, stepIndex, furthestIndex }`
 * per product. `ownerId` is the last account that saved one. They are deleted when it signs out or another signs in.
 */
const useDraftStore = createPersistedStore({
  name: 'drafts',
  initialState: NO_DRAFTS,
  isValid: ({ drafts }) => Array.isArray(drafts) && drafts.every(isValidDraft),
});

subscribeToAccountChange(({ user, endReason }) => {
  const { ownerId } = useDraftStore.getState();
  const isOtherAccount = user && ownerId && user.id !== ownerId;
  if (endReason === 'signedOut' || isOtherAccount) useDraftStore.setState(NO_DRAFTS);
});

function listOtherDrafts(productId) {
  return useDraftStore.getState().drafts.filter((draft) => draft.productId !== productId);
}

export function findConfiguratorDraft(productId) {
  return useDraftStore.getState().drafts.find((draft) => draft.productId === productId);
}

export function saveConfiguratorDraft(draft) {
  useDraftStore.setState(({ ownerId }) => ({
    drafts: [draft, ...listOtherDrafts(draft.productId)].slice(0, MAX_DRAFTS),
    ownerId: useSessionStore.getState().user?.id ?? ownerId,
  }));
}

export function deleteConfiguratorDraft(productId) {
  useDraftStore.setState({ drafts: listOtherDrafts(productId) });
}
