/** The working copy of the basket. app/api/basketSync.js sends its pending edits to the server. */
import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { isSelectionList } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { MAX_BASKET_LINES, MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import {
  applyBasketEdit,
  BASKET_EDIT_KINDS,
  countItems,
  deductLines,
  findLineIndex,
} from '@hobandhatch/domain/sales/basketEdits.js';
import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore.js';
import { showPrompt, showToast } from './feedbackStore.js';

const GUEST_BASKET = { ownerId: null, version: 0, lines: [], pendingEdits: [] };

const isArrayOf = (value, isValidItem) => Array.isArray(value) && value.every(isValidItem);

function isValidLine(line) {
  return (
    typeof line?.productId === 'string' && Number.isInteger(line.qty) && isSelectionList(line.selections)
  );
}

function isValidEdit(edit) {
  if (!BASKET_EDIT_KINDS.includes(edit?.kind)) return false;
  return edit.kind === 'remove' || isArrayOf(edit.lines ?? [edit.line], isValidLine);
}

function isValidBasket({ version = 0, lines, pendingEdits = [] }) {
  return Number.isInteger(version) && isArrayOf(lines, isValidLine) && isArrayOf(pendingEdits, isValidEdit);
}

export const useBasketStore = createPersistedStore({
  name: 'basket',
  // `retainedBasket` is the basket of an expired session, hidden until its owner signs in again.
  initialState: { ...GUEST_BASKET, retainedBasket: null },
  isAccountOwned: true,
  getExpiredState: ({ retainedBasket, ...basket }) => ({ ...GUEST_BASKET, retainedBasket: basket }),
  getAdoptedState: adoptGuestBasket,
  isValid: (state) => isValidBasket(state) && (!state.retainedBasket || isValidBasket(state.retainedBasket)),
});

export function useBasketLines() {
  return useBasketStore((state) => state.lines);
}

export function useBasketItemCount() {
  return useBasketStore((state) => countItems(state.lines));
}

function recordEdit(basket, edit) {
  return {
    ...basket,
    lines: applyBasketEdit(basket.lines, edit),
    pendingEdits: basket.ownerId ? [...basket.pendingEdits, { id: randomUUID(), ...edit }] : [],
  };
}

function editBasket(edit) {
  useBasketStore.setState((basket) => recordEdit(basket, edit));
}

function describeExceededLimit(lines, newLine) {
  const existingLine = lines[findLineIndex(lines, getLineKey(newLine))];
  if (!existingLine && lines.length >= MAX_BASKET_LINES) {
    return `A basket holds up to ${MAX_BASKET_LINES} different items. Check out or remove one first.`;
  }
  if (existingLine && existingLine.qty + newLine.qty > MAX_LINE_QUANTITY) {
    return `You can order up to ${MAX_LINE_QUANTITY} of an item, and your basket already has ${existingLine.qty}.`;
  }
}

function editBasketWithinLimits(edit) {
  const otherLines = useBasketStore.getState().lines.filter((line) => getLineKey(line) !== edit.lineKey);
  const message = describeExceededLimit(otherLines, edit.line);
  if (message) showPrompt({ icon: 'basket-outline', tone: 'warning', title: "That won't fit", message });
  else editBasket(edit);
  return !message;
}

/** Adds a line from `buildLine`, merging it into an identical one. Returns false after explaining a limit. */
export function addBasketLine(line) {
  return editBasketWithinLimits({ kind: 'add', line });
}

/** Replaces the line `lineKey` after its options were edited. Returns false after explaining a limit. */
export function replaceBasketLine(lineKey, line) {
  return editBasketWithinLimits({ kind: 'replace', lineKey, line });
}

export function setBasketLineQuantity(line, qty) {
  editBasket({ kind: 'setQuantity', line: setLineQuantity(line, qty) });
}

export function findBasketLine(lineKey) {
  const { lines } = useBasketStore.getState();
  return lines[findLineIndex(lines, lineKey)];
}

/** Removes `line`, and shows `message` with an offer to put it back. */
export function removeBasketLine(line, message = 'Removed from your basket') {
  const lineKey = getLineKey(line);
  const { ownerId, lines } = useBasketStore.getState();
  const index = findLineIndex(lines, lineKey);
  const restoreLine = () => {
    if (useBasketStore.getState().ownerId === ownerId) editBasket({ kind: 'restore', line, index });
  };
  editBasket({ kind: 'remove', lineKey });
  showToast(message, { label: 'Undo', onPress: restoreLine });
}

/** Records that the customer has seen the current prices of `pricedLines`. */
export function acceptBasketPrices(pricedLines) {
  editBasket({ kind: 'reprice', lines: pricedLines });
}

/**
 * Shows the basket without the quantities of an `order` that was placed from it. The deduction that
 * counts is the server's, so the version is reset: this copy is never accepted, and the server's replaces it.
 */
export function removePurchasedLines(order) {
  useBasketStore.setState(({ lines }) => ({ version: 0, lines: deductLines(lines, order.lines) }));
}

/** Merges a guest's lines into the basket of `ownerId`, which is the retained one if their session had expired. */
function adoptGuestBasket({ lines, retainedBasket }, ownerId) {
  const accountBasket = {
    ...GUEST_BASKET,
    ...(retainedBasket?.ownerId === ownerId && retainedBasket),
    ownerId,
    retainedBasket: null,
  };
  return lines.length > 0 ? recordEdit(accountBasket, { kind: 'merge', lines }) : accountBasket;
}
