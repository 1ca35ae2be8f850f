import { createPersistedStore } from './createPersistedStore.js';
import { releaseIdempotencyKey, saveIdempotencyRecord } from './idempotencyKeyStore.js';

const DEFAULT_CHOICE = { depotId: null, addressId: null, billingAddressId: null, poNumber: '' };

const isObject = (value) => typeof value === 'object' && value !== null;

/** The scopes of a draft's two idempotency keys. */
export const getOrderScope = (sourceId) => `order:${sourceId}`;
export const getPaymentScope = (sourceId) => `payment:${sourceId}`;

/** Version 1 kept the idempotency keys inside each draft. */
async function migrateFromVersion1(state) {
  const drafts = {};
  for (const [sourceId, { orderRequest, payRequest, ...draft }] of Object.entries(state.drafts)) {
    if (orderRequest) await saveIdempotencyRecord(getOrderScope(sourceId), orderRequest);
    if (payRequest) await saveIdempotencyRecord(getPaymentScope(sourceId), payRequest);
    drafts[sourceId] = draft;
  }
  return { ...state, drafts };
}

/**
 * What checkout must remember across a restart.
 * - `choice` is the PO number and the fulfilment: collection when it has a `depotId`, else delivery.
 * - `drafts` maps a source, which is 'basket' or the id of a quote or order, to its unfinished purchase:
 *   `{ orderId?, orderFingerprint? }`. It is stored before the order is requested.
 * - `unreportedOrderId` is the order of the last payment, until the customer has seen its result.
 */
export const useCheckoutStore = createPersistedStore({
  name: 'checkout',
  version: 2,
  migrate: migrateFromVersion1,
  initialState: { choice: DEFAULT_CHOICE, drafts: {}, unreportedOrderId: null },
  isAccountOwned: true,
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
  releaseIdempotencyKey(getOrderScope(sourceId));
  releaseIdempotencyKey(getPaymentScope(sourceId));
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
