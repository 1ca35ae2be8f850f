import { MAX_LINE_QUANTITY } from '@hobandhatch/domain/limits.js';
import { getLineKey } from '@hobandhatch/domain/options/selections.js';
import { createPersistedStore } from './createPersistedStore.js';

export const useBasketStore = createPersistedStore({
  name: 'basket',
  initialState: { lines: [] },
  isValid: ({ lines }) => Array.isArray(lines) && lines.every((line) => Array.isArray(line?.selections)),
});

export function useBasketLines() {
  return useBasketStore((state) => state.lines);
}

export function useBasketItemCount() {
  return useBasketStore((state) => state.lines.reduce((count, line) => count + line.qty, 0));
}

/** Adds a line from `buildLine`, merging it into an identical one. Returns whether it was added. */
export function addBasketLine(newLine) {
  const { lines } = useBasketStore.getState();
  const existingLine = lines.find((line) => getLineKey(line) === getLineKey(newLine));
  const qty = newLine.qty + (existingLine?.qty ?? 0);
  if (qty > MAX_LINE_QUANTITY) return false;
  useBasketStore.setState({
    lines: existingLine
      ? lines.map((line) => (line === existingLine ? { ...newLine, qty } : line))
      : [...lines, newLine],
  });
  return true;
}

/** A `qty` of 0 removes the line. */
export function setBasketLineQuantity(lineKey, qty) {
  useBasketStore.setState(({ lines }) => ({
    lines: lines
      .map((line) => (getLineKey(line) === lineKey ? { ...line, qty } : line))
      .filter((line) => line.qty > 0),
  }));
}

/** Replaces the line `lineKey` after its options were edited. Returns whether it was replaced. */
export function replaceBasketLine(lineKey, newLine) {
  setBasketLineQuantity(lineKey, 0);
  return addBasketLine(newLine);
}
