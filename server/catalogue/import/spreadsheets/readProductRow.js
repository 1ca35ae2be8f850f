import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { CellError, isEmptyCell } from './cells.js';

const DIMENSION_KEYS = ['w', 'd', 'h'];

/**
 * Returns `{ column, message }` when the cells may have shifted. A row may omit its last text cells, but one that
 * lacks a number may have its stock under the price heading.
 */
function checkAlignment({ columns }, cells) {
  const counts = `the header has ${columns.length} cells and the row has ${cells.length}`;
  if (cells.length > columns.length) {
    return {
      column: columns.length + 1,
      message: `${counts}. Put quotation marks around a value that contains the separator, as in "1,299.00"`,
    };
  }
  const missingColumn = columns.slice(cells.length).find(({ definition }) => definition?.isNumeric);
  if (missingColumn) {
    return { column: missingColumn.heading, message: `${counts}. Add a separator for each empty cell` };
  }
  const index = cells.findIndex((cell, cellIndex) => !columns[cellIndex].heading && !isEmptyCell(cell));
  if (index >= 0)
    return { column: index + 1, message: `${quoteValue(cells[index])} is in a column without a heading` };
}

/** Returns `{ product, cellProblems }` for one row of `table`. An empty cell sets no field. */
export function readProductRow(table, cells) {
  const alignmentProblem = checkAlignment(table, cells);
  if (alignmentProblem) return { cellProblems: [alignmentProblem] };

  const product = {};
  const cellProblems = [];
  table.columns.forEach(({ heading, definition }, index) => {
    if (!definition || isEmptyCell(cells[index])) return;
    const { field, key, parseCell } = definition;
    try {
      const value = parseCell(cells[index], table);
      product[field] = key ? { ...product[field], [key]: value } : value;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      cellProblems.push({ column: heading, message: error.message });
    }
  });
  if (DIMENSION_KEYS.every((key) => product.dimensionsMm?.[key] === null)) product.dimensionsMm = null;
  if (product.subcategoryPath?.length > 0 && !product.categoryPath) {
    cellProblems.push({ column: 'Category', message: 'is required in a row with a subcategory' });
  }
  return { product, cellProblems };
}
