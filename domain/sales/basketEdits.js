/** Edits are data, so that one which lost a version conflict can be applied again to the newer basket. */
import { MAX_LINE_QUANTITY } from '../platform/limits.js';
import { getLineKey } from '../catalogue/options/model/selections.js';

function mapLinesByKey(lines) {
  return new Map(lines.map((line) => [getLineKey(line), line]));
}

export function findLineIndex(lines, lineKey) {
  return lines.findIndex((line) => getLineKey(line) === lineKey);
}

/** Inserts `line` at `index`, or merges it into an identical line with `combineQuantities(existing, new)`. */
function upsertLine(lines, line, combineQuantities, index = lines.length) {
  const existingLine = lines[findLineIndex(lines, getLineKey(line))];
  if (!existingLine) return [...lines.slice(0, index), line, ...lines.slice(index)];
  const qty = Math.min(combineQuantities(existingLine.qty, line.qty), MAX_LINE_QUANTITY);
  return lines.map((other) => (other === existingLine ? { ...line, qty } : other));
}

function removeLine(lines, lineKey) {
  return lines.filter((line) => getLineKey(line) !== lineKey);
}

const sumQuantities = (existingQty, newQty) => existingQty + newQty;

/** Subtracts the quantities of `purchasedLines`, and drops each line that reaches zero. */
export function deductLines(lines, purchasedLines) {
  const linesByKey = mapLinesByKey(lines);
  for (const purchasedLine of purchasedLines) {
    const lineKey = getLineKey(purchasedLine);
    const line = linesByKey.get(lineKey);
    if (line) linesByKey.set(lineKey, { ...line, qty: line.qty - purchasedLine.qty });
  }
  return [...linesByKey.values()].filter((line) => line.qty > 0);
}

const EDIT_REDUCERS = {
  add: (lines, { line }) => upsertLine(lines, line, sumQuantities),
  setQuantity: (lines, { line }) => upsertLine(lines, line, () => line.qty),
  remove: (lines, { lineKey }) => removeLine(lines, lineKey),
  restore: (lines, { line, index }) => upsertLine(lines, line, Math.max, index),
  merge: (lines, edit) => edit.lines.reduce((merged, line) => upsertLine(merged, line, Math.max), lines),
  replace(lines, { lineKey, line }) {
    const index = findLineIndex(lines, lineKey);
    return upsertLine(removeLine(lines, lineKey), line, sumQuantities, index < 0 ? lines.length : index);
  },
  reprice(lines, edit) {
    const pricedLinesByKey = mapLinesByKey(edit.lines);
    return lines.map((line) => ({ ...line, ...pricedLinesByKey.get(getLineKey(line)), qty: line.qty }));
  },
};

export const BASKET_EDIT_KINDS = Object.keys(EDIT_REDUCERS);

/** Returns `lines` after `edit`, a `{ kind, ...parameters }`. */
export function applyBasketEdit(lines, edit) {
  return EDIT_REDUCERS[edit.kind](lines, edit);
}

/** Applies to the server's `basket` those of `edits` that it lacks. Returns `{ version, lines, pendingEdits }`. */
export function rebaseBasketEdits(basket, edits) {
  const pendingEdits = edits.filter((edit) => !basket.appliedEditIds.includes(edit.id));
  return { version: basket.version, lines: pendingEdits.reduce(applyBasketEdit, basket.lines), pendingEdits };
}

/** The rule for a typed quantity, in the form of fieldRules.js. */
export function validateQuantity(text) {
  const qty = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  if (qty < 1 || qty > MAX_LINE_QUANTITY) return `Enter a whole number from 1 to ${MAX_LINE_QUANTITY}.`;
}

export function countItems(lines) {
  return lines.reduce((itemCount, line) => itemCount + line.qty, 0);
}

export function hasCommonProduct(lines, otherLines) {
  const productIds = new Set(lines.map((line) => line.productId));
  return otherLines.some((line) => productIds.has(line.productId));
}
