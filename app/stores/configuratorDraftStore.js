import { isSelectionList } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import { createPersistedStore } from './createPersistedStore.js';

const MAX_DRAFTS = 20;

const isIndex = (value) => Number.isInteger(value) && value >= 0;

function isValidDraft(draft) {
  const { selections, stepIndex, furthestIndex, qty = 1 } = draft ?? {};
  const isValidQty = Number.isInteger(qty) && qty >= 1 && qty <= MAX_LINE_QUANTITY;
  return isSelectionList(selections) && isIndex(stepIndex) && isIndex(furthestIndex) && isValidQty;
}

/**
 * The configurator's unfinished work, most recent first: for each product, one
 * `{ productId, selections, stepIndex, furthestIndex, qty?, wallLengthMm? }`.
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
