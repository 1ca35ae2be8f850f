import { isSelectionList } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { createPersistedStore } from './createPersistedStore.js';

const MAX_DRAFTS = 20;

const isIndex = (value) => Number.isInteger(value) && value >= 0;

function isValidDraft(draft) {
  return isSelectionList(draft?.selections) && isIndex(draft.stepIndex) && isIndex(draft.furthestIndex);
}

/**
 * The configurator's unfinished work, most recent first: one `{ productId, selections, stepIndex, furthestIndex }`
 * per product.
 */
const useDraftStore = createPersistedStore({
  name: 'drafts',
  initialState: { drafts: [] },
  isAccountOwned: true,
  isValid: ({ drafts }) => Array.isArray(drafts) && drafts.every(isValidDraft),
});

function listOtherDrafts(productId) {
  return useDraftStore.getState().drafts.filter((draft) => draft.productId !== productId);
}

export function findConfiguratorDraft(productId) {
  return useDraftStore.getState().drafts.find((draft) => draft.productId === productId);
}

export function saveConfiguratorDraft(draft) {
  useDraftStore.setState({ drafts: [draft, ...listOtherDrafts(draft.productId)].slice(0, MAX_DRAFTS) });
}

export function deleteConfiguratorDraft(productId) {
  useDraftStore.setState({ drafts: listOtherDrafts(productId) });
}
