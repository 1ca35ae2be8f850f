import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { isEmptyCell } from './cells.js';
import { findHeader, matchHeadings } from './headers.js';
import { hasDecimalComma } from './numberCells.js';

const TOTAL_LABEL_PATTERN = /^\s*(grand |sub-?)?totals?:?\s*$/i;

/** A total row has its label, and otherwise only numbers. */
function isTotalRow(cells) {
  return (
    TOTAL_LABEL_PATTERN.test(cells.find((cell) => !isEmptyCell(cell))) &&
    cells.filter((cell) => /\p{L}/u.test(cell ?? '')).length === 1
  );
}

/** `column` is a heading, or the number of a column without one. */
export function formatCellLocation({ name }, rowNumber, column) {
  const parts = [
    name && `sheet ${quoteValue(name)}`,
    `row ${rowNumber}`,
    column && `column ${quoteValue(column)}`,
  ];
  return parts.filter(Boolean).join(', ');
}

/**
 * Finds the product table in `sheet`, and adds the problems of its header.
 * Returns `{ name, columns, rows: [{ rowNumber, cells }], hasDecimalCommas }`, or undefined without a header.
 */
export function readTable(sheet, depots, problems) {
  const { index: headerIndex, score } = findHeader(sheet.rows);
  if (score === 0) return undefined;
  const headerRow = sheet.rows[headerIndex];
  const columns = matchHeadings(headerRow, depots);
  const addHeaderProblem = (heading, message) =>
    problems.addLocatedProblem(formatCellLocation(sheet, headerIndex + 1, heading), message);
  if (!columns.some(({ definition }) => definition?.field === 'sku')) {
    const hint = sheet.name ? '. Start the name of the sheet with # to skip it' : '';
    addHeaderProblem(undefined, `the header has no "SKU" column${hint}`);
  }
  for (const { heading, problem } of columns) if (problem) addHeaderProblem(heading, problem);

  // A printed price list repeats its header on each page.
  const isHeader = (cells) => headerRow.every((cell, index) => cell === cells[index]);
  const isProductRow = (cells) => !cells.every(isEmptyCell) && !isHeader(cells) && !isTotalRow(cells);
  const rows = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }, index) => index > headerIndex && isProductRow(cells));
  const hasDecimalCommas = columns.some(
    ({ definition }, index) =>
      definition?.isNumeric && rows.some(({ cells }) => hasDecimalComma(cells[index])),
  );
  return { name: sheet.name, columns, rows, hasDecimalCommas };
}
