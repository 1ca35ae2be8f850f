import { getStockDemand } from '../catalogue/basketPricing.js';
import { expireLineSale } from '../catalogue/expireSales.js';
import { findPriceChange } from '../catalogue/lineChanges.js';
import { getLineKey } from '../catalogue/options/model/selections.js';
import { getRequestedLineKey, mergePricedLine } from './basketEdits.js';

/** Returns the most units that `line` can have beside the rest of `demand`. Without a stock item, it is none. */
function calculateMaxQty({ stockItemId, availableQty }, line, demand) {
  const lineDemand = getStockDemand([line]).get(stockItemId);
  if (!lineDemand) return 0;
  const remainingQty = availableQty - (demand.get(stockItemId) - lineDemand);
  return Math.max(Math.floor((remainingQty * line.qty) / lineDemand), 0);
}

function listOpenChanges({ line, currentLine, changes }, demand) {
  return changes.flatMap((change) => {
    if (change.kind === 'price') return line.unitExVatPence === currentLine.unitExVatPence ? [] : change;
    if (change.kind !== 'stock') return change;
    const maxQty = calculateMaxQty(change, currentLine, demand);
    return line.qty > maxQty ? { ...change, maxQty } : [];
  });
}

/** The end of a sale is the one change that is known without the server. */
function markUnpricedLine(line, now) {
  const currentLine = expireLineSale(line, now);
  return { currentLine, changes: [findPriceChange(currentLine, line.unitExVatPence)].filter(Boolean) };
}

/**
 * Matches `pricedBasket`, which may be absent or predate the latest edits, to `lines`.
 * Returns `{ lineKey, line, currentLine, changes }` per line. `currentLine` has today's price and details, and
 * `changes` omits those that an edit has resolved. A stock change gains `maxQty`, the most that its line can have.
 */
export function markLineChanges(lines, pricedBasket, now = new Date()) {
  const indexesByKey = new Map(pricedBasket?.lines.map((line, index) => [getRequestedLineKey(line), index]));
  const markedLines = lines.map((line) => {
    const lineKey = getLineKey(line);
    const lineIndex = indexesByKey.get(lineKey);
    if (lineIndex === undefined) return { lineKey, line, ...markUnpricedLine(line, now) };
    const changes = pricedBasket.changes.filter((change) => change.lineIndex === lineIndex);
    return { lineKey, line, currentLine: mergePricedLine(line, pricedBasket.lines[lineIndex]), changes };
  });
  const currentLines = markedLines.map(({ currentLine }) => currentLine);
  const demand = getStockDemand(currentLines.filter((line) => line.unitExVatPence !== null));
  return markedLines.map((markedLine) => ({ ...markedLine, changes: listOpenChanges(markedLine, demand) }));
}
