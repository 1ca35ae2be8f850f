/** Edits are data, so that one which lost a version conflict can be applied again to the newer basket. */
import { setLineQuantity } from '../catalogue/basketPricing.js';
import { getLineKey } from '../catalogue/options/model/selections.js';
import { getLineItemId } from '../catalogue/stockAllocation.js';
import { MAX_LINE_QUANTITY } from '../platform/limits.js';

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
  return lines.map((other) => (other === existingLine ? setLineQuantity(line, qty) : other));
}

function removeLine(lines, lineKey) {
  return lines.filter((line) => getLineKey(line) !== lineKey);
}

const sumQuantities = (existingQty, newQty) => existingQty + newQty;

/** Joins the lines that have the same product and selections. */
export function mergeIdenticalLines(lines) {
  const linesByKey = new Map();
  for (const line of lines) {
    const lineKey = getLineKey(line);
    const qty = Math.min(line.qty + (linesByKey.get(lineKey)?.qty ?? 0), MAX_LINE_QUANTITY);
    linesByKey.set(lineKey, setLineQuantity(line, qty));
  }
  return [...linesByKey.values()];
}

/** Returns the key of the line that `pricedLine` was requested as, which differs when that named a variant. */
export function getRequestedLineKey(pricedLine) {
  return pricedLine.requestedLineKey ?? getLineKey(pricedLine);
}

/** Returns `line` with the price and details of `pricedLine`. A sale or back-order that has ended is dropped. */
export function mergePricedLine(
  { regularUnitExVatPence, saleEndsOn, backorderDays, requestedLineKey, ...line },
  pricedLine,
) {
  return { ...line, ...setLineQuantity(pricedLine, line.qty) };
}

/** Subtracts the quantities of `purchasedLines`, and drops each line that reaches zero. */
export function deductLines(lines, purchasedLines) {
  const linesByKey = mapLinesByKey(lines);
  for (const purchasedLine of purchasedLines) {
    const lineKey = getLineKey(purchasedLine);
    const line = linesByKey.get(lineKey);
    if (line) linesByKey.set(lineKey, setLineQuantity(line, line.qty - purchasedLine.qty));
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
    const pricedLinesByKey = new Map(edit.lines.map((line) => [getRequestedLineKey(line), line]));
    const repriceLine = (line) => {
      const { requestedLineKey, ...pricedLine } = pricedLinesByKey.get(getLineKey(line)) ?? line;
      return mergePricedLine(line, pricedLine);
    };
    return mergeIdenticalLines(lines.map(repriceLine));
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

/** A line that was added before its product joined a family names the variant. */
export function hasCommonProduct(lines, otherLines) {
  const listIds = (line) => [line.productId, getLineItemId(line)];
  const ids = new Set(lines.flatMap(listIds));
  return otherLines.flatMap(listIds).some((id) => ids.has(id));
}
