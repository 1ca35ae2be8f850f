import { createPersistedStore } from './createPersistedStore.js';

const DEFAULT_CHOICE = { depotId: null, addressId: null, billingAddressId: null, poNumber: '' };

const INITIAL_STATE = { ownerId: null, choice: DEFAULT_CHOICE, drafts: {}, unreportedOrderId: null };

const isObject = (value) => typeof value === 'object' && value !== null;

/**
 * What checkout must remember across a restart.
 * - `choice` is the PO number and the fulfilment: collection when it has a `depotId`, else delivery.
 * - `drafts` maps a source, which is 'basket' or the id of a quote or order, to its unfinished purchase:
 *   `{ orderId?, orderFingerprint?, orderRequest?, payRequest? }`. A request is `{ key, fingerprint }`, stored
 *   before it is sent. A fingerprint is text that is equal exactly when two requests mean the same.
 * - `unreportedOrderId` is the order of the last payment, until the customer has seen its result.
 */
export const useCheckoutStore = createPersistedStore({
  name: 'checkout',
  initialState: INITIAL_STATE,
  isValid: ({ choice, drafts }) =>
    isObject(drafts) && typeof choice?.poNumber === 'string' && Object.values(drafts).every(isObject),
});

/** Returns the source that the checkout's route parameters name. */
export function getSource({ orderId, quoteId }) {
  return { sourceId: orderId ?? quoteId ?? 'basket', orderId };
}

export function updateCheckoutChoice(changes) {
  useCheckoutStore.setState(({ choice }) => ({ choice: { ...choice, ...changes } }));
}

export function resetCheckoutChoice() {
  updateCheckoutChoice(DEFAULT_CHOICE);
}

export function getCheckoutDraft(sourceId) {
  return useCheckoutStore.getState().drafts[sourceId] ?? {};
}

/** Resolves once the draft is in the device's storage. */
export function updateCheckoutDraft(sourceId, changes) {
  return useCheckoutStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [sourceId]: { ...drafts[sourceId], ...changes } },
  }));
}

export function deleteCheckoutDraft(sourceId) {
  const { [sourceId]: deletedDraft, ...drafts } = useCheckoutStore.getState().drafts;
  useCheckoutStore.setState({ drafts });
}

export function deleteOrderDrafts(orderId) {
  for (const [sourceId, draft] of Object.entries(useCheckoutStore.getState().drafts)) {
    if (draft.orderId === orderId) deleteCheckoutDraft(sourceId);
  }
}

/** Resolves once the order's id is in the device's storage. */
export function markOrderUnreported(orderId) {
  return useCheckoutStore.setState({ unreportedOrderId: orderId });
}

export function isOrderUnreported(orderId) {
  return useCheckoutStore.getState().unreportedOrderId === orderId;
}

export function markOrderReported(orderId) {
  if (isOrderUnreported(orderId)) useCheckoutStore.setState({ unreportedOrderId: null });
}

/** The state survives an expired session for the same account only. A guest's depot survives signing in. */
export function assignCheckoutOwner({ user, endReason }) {
  const { ownerId, choice } = useCheckoutStore.getState();
  if (user && user.id !== ownerId) {
    const guestChoice = { ...DEFAULT_CHOICE, depotId: choice.depotId };
    useCheckoutStore.setState({ ...INITIAL_STATE, ownerId: user.id, choice: guestChoice });
  }
  if (ownerId && endReason === 'signedOut') useCheckoutStore.setState(INITIAL_STATE);
}
