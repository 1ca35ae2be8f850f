import { createPersistedStore } from './createPersistedStore.js';
import { releaseIdempotencyKey, saveIdempotencyRecord } from './idempotencyKeyStore.js';

export const BASKET_SOURCE_ID = 'basket';
const BUY_NOW_PREFIX = 'buyNow:';
const EMPTY_CHOICE = {};

const isObject = (value) => typeof value === 'object' && value !== null;

/** The scopes of a draft's two idempotency keys. */
export const getOrderScope = (sourceId) => `order:${sourceId}`;
export const getPaymentScope = (sourceId) => `payment:${sourceId}`;

/** Version 1 had one choice, and kept the idempotency keys inside each draft. */
async function migrateFromVersion1({ choice, ...state }) {
  const drafts = {};
  for (const [sourceId, { orderRequest, payRequest, orderId }] of Object.entries(state.drafts)) {
    if (orderRequest) await saveIdempotencyRecord(getOrderScope(sourceId), orderRequest);
    if (payRequest) await saveIdempotencyRecord(getPaymentScope(sourceId), payRequest);
    drafts[sourceId] = { orderId };
  }
  return { ...state, choices: { [BASKET_SOURCE_ID]: choice }, drafts };
}

/**
 * The checkout state that persists across a restart. A source is the basket, a quote, an unpaid order or a Buy now.
 * - `choices` maps a source to what the customer chose for it, all optional: `depotId` (collection), `addressId`,
 *   `billingAddressId`, `requestedDeliveryDate`, `poNumber`, `customerReference`, `acknowledgedWarningsKey`,
 *   `previousPayment` (how the order that it repeats was paid) and, outside the basket and quotes, `lines`.
 * - `drafts` maps a source to its unfinished purchase, `{ orderId? }`. It is stored before the order is requested.
 * - `unreportedOrderId` is the order of the last payment, until the customer has seen its result.
 */
export const useCheckoutStore = createPersistedStore({
  name: 'checkout',
  version: 2,
  migrate: migrateFromVersion1,
  initialState: { choices: {}, drafts: {}, unreportedOrderId: null },
  isAccountOwned: true,
  isValid: ({ choices, drafts }) =>
    [choices, drafts].every((entries) => isObject(entries) && Object.values(entries).every(isObject)),
});

/** Returns the source that the checkout's route parameters name. */
export function getSource({ orderId, quoteId, productId }) {
  return {
    sourceId: orderId ?? quoteId ?? (productId ? BUY_NOW_PREFIX + productId : BASKET_SOURCE_ID),
    orderId,
  };
}

/** Returns the id of the source that `order` was first placed from. */
export function getOrderSourceId({ quoteId, isBuyNow, lines }) {
  return getSource({ quoteId, productId: isBuyNow && lines[0].productId }).sourceId;
}

export function useCheckoutChoice(sourceId) {
  return useCheckoutStore(({ choices }) => choices[sourceId] ?? EMPTY_CHOICE);
}

export function updateCheckoutChoice(sourceId, changes) {
  useCheckoutStore.setState(({ choices }) => ({
    choices: { ...choices, [sourceId]: { ...choices[sourceId], ...changes } },
  }));
}

/** Sets `idField`, which is 'addressId' or 'billingAddressId'. A site brings its own invoice address and card. */
export function chooseCheckoutAddress(sourceId, idField, addressId) {
  const siteChoice = { addressId, billingAddressId: null, previousPayment: null };
  updateCheckoutChoice(sourceId, idField === 'addressId' ? siteChoice : { billingAddressId: addressId });
}

export function resetCheckoutChoice(sourceId) {
  const { [sourceId]: deletedChoice, ...choices } = useCheckoutStore.getState().choices;
  useCheckoutStore.setState({ choices });
}

/** Starts a Buy now of `line` for the basket's site, and deletes those that were abandoned. */
export function saveBuyNowLine(line) {
  const { choices } = useCheckoutStore.getState();
  Object.keys(choices)
    .filter((sourceId) => sourceId.startsWith(BUY_NOW_PREFIX))
    .forEach(resetCheckoutChoice);
  const { sourceId } = getSource({ productId: line.productId });
  updateCheckoutChoice(sourceId, { lines: [line], addressId: choices[BASKET_SOURCE_ID]?.addressId });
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

/** Deletes the draft and the choice of each source whose draft is the order `orderId`. */
export function clearOrderSources(orderId) {
  for (const [sourceId, draft] of Object.entries(useCheckoutStore.getState().drafts)) {
    if (draft.orderId !== orderId) continue;
    deleteCheckoutDraft(sourceId);
    resetCheckoutChoice(sourceId);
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
