import { sumQuantitiesByProduct } from '../catalogue/basketPricing.js';
import { getLineKey } from '../catalogue/options/model/selections.js';

function isChangeOpen(change, { line, pricedLine, productQty }) {
  if (change.kind === 'price') return line.unitExVatPence !== pricedLine.unitExVatPence;
  if (change.kind === 'stock') return productQty > change.availableQty;
  return true;
}

/**
 * Matches `pricedBasket`, which may be absent or predate the latest edits, to `lines`.
 * Returns `{ lineKey, line, currentLine, changes }` per line. `currentLine` has today's price and details, and
 * `changes` omits those that an edit has resolved. A stock change gains `maxQty`, the most that its line can have.
 */
export function markLineChanges(lines, pricedBasket) {
  const indexesByKey = new Map(pricedBasket?.lines.map((line, index) => [getLineKey(line), index]));
  const quantities = sumQuantitiesByProduct(lines);
  return lines.map((line) => {
    const lineKey = getLineKey(line);
    const lineIndex = indexesByKey.get(lineKey);
    if (lineIndex === undefined) return { lineKey, line, currentLine: line, changes: [] };

    const pricedLine = pricedBasket.lines[lineIndex];
    const productQty = quantities.get(line.productId);
    const addMaxQty = (change) =>
      change.kind === 'stock'
        ? { ...change, maxQty: Math.max(change.availableQty - (productQty - line.qty), 0) }
        : change;
    const changes = pricedBasket.changes
      .filter(
        (change) => change.lineIndex === lineIndex && isChangeOpen(change, { line, pricedLine, productQty }),
      )
      .map(addMaxQty);
    return { lineKey, line, currentLine: { ...line, ...pricedLine, qty: line.qty }, changes };
  });
}
