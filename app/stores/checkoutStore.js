import { createPersistedStore } from './createPersistedStore.js';

/** An address choice is `{ id?, knownIds? }`; with `knownIds`, an address added since takes precedence. */
const DEFAULT_CHOICE = { depotId: null, deliveryAddress: {}, billingAddress: {} };

const isObject = (value) => typeof value === 'object' && value !== null;

/**
 * What checkout must remember across a restart.
 * - `choice` is the chosen fulfilment: collection when it has a `depotId`, else delivery.
 * - `drafts` maps a source, which is 'basket' or the id of a quote or order, to its unfinished purchase:
 *   `{ orderId?, orderFingerprint?, orderRequest?, payRequest? }`. A request is `{ key, fingerprint }`, stored
 *   before it is sent. A fingerprint is text that is equal exactly when two requests mean the same.
 */
export const useCheckoutStore = createPersistedStore({
  name: 'checkout',
  initialState: { ownerId: null, choice: DEFAULT_CHOICE, drafts: {} },
  isValid: ({ choice, drafts }) =>
    [choice?.deliveryAddress, choice?.billingAddress, drafts].every(isObject) &&
    Object.values(drafts).every(isObject),
});

export function getSourceId({ orderId, quoteId }) {
  return orderId ?? quoteId ?? 'basket';
}

export function updateFulfilmentChoice(changes) {
  useCheckoutStore.setState(({ choice }) => ({ choice: { ...choice, ...changes } }));
}

export function resetFulfilmentChoice() {
  updateFulfilmentChoice(DEFAULT_CHOICE);
}

export function getDraft(sourceId) {
  return useCheckoutStore.getState().drafts[sourceId] ?? {};
}

/** Resolves once the draft is in the device's storage. */
export function updateDraft(sourceId, changes) {
  return useCheckoutStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [sourceId]: { ...drafts[sourceId], ...changes } },
  }));
}

export function deleteOrderDrafts(orderId) {
  useCheckoutStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([, draft]) => draft.orderId !== orderId)),
  }));
}

/** Drafts survive an expired session for the same account only. */
export function assignCheckoutOwner({ user, endReason }) {
  const { ownerId } = useCheckoutStore.getState();
  if (user && user.id !== ownerId) useCheckoutStore.setState({ ownerId: user.id, drafts: {} });
  if (ownerId && endReason === 'signedOut') {
    useCheckoutStore.setState({ ownerId: null, choice: DEFAULT_CHOICE, drafts: {} });
  }
}
