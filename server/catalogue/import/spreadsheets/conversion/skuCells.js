import { CODE } from '../cells/cellTypes.js';
import { CellError } from '../cells/textCells.js';
import { addCellProblem, catchCellError, getCell } from '../tables/rows.js';

/** Returns the SKUs that the cell of `row` may stand for: its exact text, as the export writes it, and its value. */
export function listSkuCandidates(row, definition) {
  const cell = getCell(row, definition);
  if (cell === undefined) return [];
  const exactText = String(cell).replaceAll('\0', '');
  try {
    return [...new Set([exactText, CODE.parseCell(cell)])];
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    return [exactText];
  }
}

/** Reads a required SKU. One in `knownSkus`, a Map or Set, is accepted even if it looks like a converted code. */
export function readSku(row, definition, knownSkus) {
  const cell = getCell(row, definition);
  if (cell === undefined) return void addCellProblem(row, definition, 'is required');
  return knownSkus.has(cell) ? cell : catchCellError(row, definition, () => CODE.parseCell(cell));
}
