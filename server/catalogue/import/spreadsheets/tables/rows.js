/** A row is `{ table, rowNumber, cells }`. The functions that read one add the problems of its cells to its table. */
import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { CellError, isEmptyCell, normalizeLabel } from '../cells/textCells.js';
import { formatCell, isExportedCell } from '../columns/definitions.js';

/** `column` is a heading, or the number of a column without one. */
export function formatCellLocation({ table, rowNumber }, column) {
  const parts = [
    table.name && `sheet ${quoteValue(table.name)}`,
    `row ${rowNumber}`,
    column && `column ${quoteValue(column)}`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** Returns the heading of a column as the row's sheet spells it, or the documented one if the sheet lacks it. */
export function getHeading({ table }, definition) {
  return table.columnsByDefinition.get(definition)?.heading ?? definition.headings[0];
}

/** `column` is a definition, a heading or a number. */
export function addCellProblem(row, column, message) {
  const location = formatCellLocation(row, column?.headings ? getHeading(row, column) : column);
  row.table.problems.addLocatedProblem(location, message);
}

/** Returns the result of `parse()`, or undefined after adding its CellError as a problem of `column`. */
export function catchCellError(row, column, parse) {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    addCellProblem(row, column, error.message);
  }
}

/** Returns undefined for an empty cell or a missing column. */
export function getCell({ table, cells }, definition) {
  const column = table.columnsByDefinition.get(definition);
  return column && !isEmptyCell(cells[column.index]) ? cells[column.index] : undefined;
}

export const hasCell = (row, definition) => getCell(row, definition) !== undefined;

/** Returns `{ heading, name, cell }` for each filled cell under a heading with `prefix`. */
export function listPrefixedCells({ table, cells }, prefix) {
  return table.prefixedColumns
    .filter((column) => column.prefix === prefix && !isEmptyCell(cells[column.index]))
    .map(({ heading, name, index }) => ({ heading, name, cell: cells[index] }));
}

/** Returns the value of a cell, or undefined if it is empty or invalid. `stored` is the record that it updates. */
export function readCell(row, definition, stored) {
  const cell = getCell(row, definition);
  if (cell === undefined) return undefined;
  if (isExportedCell(cell, definition, stored)) return stored[definition.field];
  return catchCellError(row, definition, () => definition.parseCell(cell, row.table));
}

export function readRequiredCell(row, definition, stored) {
  if (!hasCell(row, definition)) addCellProblem(row, definition, 'is required');
  return readCell(row, definition, stored);
}

/** Reads a value that any of `rows` may give, and that those which do must agree on. */
export function readSharedCell(rows, definition, stored) {
  const [firstRow, ...otherRows] = rows.filter((row) => hasCell(row, definition));
  const value = firstRow && readCell(firstRow, definition, stored);
  for (const row of otherRows) {
    if (getCell(row, definition) === getCell(firstRow, definition)) continue;
    if (normalizeLabel(readCell(row, definition, stored)) === normalizeLabel(value)) continue;
    const firstValue = `${quoteValue(getCell(firstRow, definition))} in row ${firstRow.rowNumber}`;
    addCellProblem(row, definition, `differs from ${firstValue}, which has the same question or ID`);
  }
  return value;
}

/** Returns `stored` updated from `rows`, which describe one item. An empty cell clears a field that has a column. */
export function readItem(rows, definitions, stored) {
  const item = { ...stored };
  for (const definition of definitions) {
    if (!rows[0].table.columnsByDefinition.has(definition)) continue;
    const value = readSharedCell(rows, definition, stored);
    if (value != null) item[definition.field] = value;
    else if (formatCell(definition, item) !== undefined) delete item[definition.field];
  }
  return item;
}
