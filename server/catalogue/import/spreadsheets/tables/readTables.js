import { createFileError, quoteValue } from '../../../../platform/dataFiles/problems.js';
import { isDecodedText, UNDECODABLE_TEXT_MESSAGE } from '../../../../platform/dataFiles/schemas.js';
import { hasDecimalComma } from '../cells/numberCells.js';
import { isEmptyCell } from '../cells/textCells.js';
import { findHeader, HEADER_SEARCH_ROWS, matchHeadings } from './headers.js';
import { addCellProblem } from './rows.js';

const TOTAL_LABEL_PATTERN = /^\s*(grand |sub-?)?totals?:?\s*$/i;

/** A total row has its label, and otherwise only numbers. */
function isTotalRow(cells) {
  return (
    TOTAL_LABEL_PATTERN.test(cells.find((cell) => !isEmptyCell(cell))) &&
    cells.filter((cell) => /\p{L}/u.test(cell ?? '')).length === 1
  );
}

/** UTF-16 without a byte order mark has a NUL beside each letter. */
function checkEncoding(rows) {
  const text = String(rows);
  if (!isDecodedText(text) || text.includes('\0')) throw createFileError(UNDECODABLE_TEXT_MESSAGE);
}

/**
 * Returns `[column, message]` when the cells may have shifted. A row may omit its last text cells, but one that
 * lacks a number may have its stock under the price heading.
 */
function findMisalignment({ table: { columns }, cells }) {
  const formatCounts = () => `the header has ${columns.length} cells and the row has ${cells.length}`;
  if (cells.length > columns.length) {
    const advice = 'Put quotation marks around a value that contains the separator, as in "1,299.00"';
    return [columns.length + 1, `${formatCounts()}. ${advice}`];
  }
  const missingColumn = columns.slice(cells.length).find(({ definition }) => definition?.isNumeric);
  if (missingColumn) return [missingColumn.heading, `${formatCounts()}. Add a separator for each empty cell`];
  const index = cells.findIndex((cell, cellIndex) => !columns[cellIndex].heading && !isEmptyCell(cell));
  if (index >= 0) return [index + 1, `${quoteValue(cells[index])} is in a column without a heading`];
}

function checkAlignment(row) {
  const misalignment = findMisalignment(row);
  if (misalignment) addCellProblem(row, ...misalignment);
  return !misalignment;
}

/** Returns whether the header is valid. */
function checkHeader(headerRow) {
  const { name, kind, columns, columnsByDefinition } = headerRow.table;
  const hint = name ? '. Start the name of the sheet with # to skip it' : '';
  const headerProblems = [
    ...kind.requiredColumns
      .filter((definition) => !columnsByDefinition.has(definition))
      .map(({ headings }) => ({ problem: `the header has no ${quoteValue(headings[0])} column${hint}` })),
    ...columns.filter(({ problem }) => problem),
  ];
  for (const { heading, problem } of headerProblems) addCellProblem(headerRow, heading, problem);
  return headerProblems.length === 0;
}

function listDataRows(sheet, table, headerIndex) {
  // A printed price list repeats its header on each page.
  const isHeader = (cells) => sheet.rows[headerIndex].every((cell, index) => cell === cells[index]);
  const hasData = (cells) => !cells.every(isEmptyCell) && !isHeader(cells) && !isTotalRow(cells);
  return sheet.rows
    .map((cells, index) => ({ table, rowNumber: index + 1, cells }))
    .filter((row, index) => index > headerIndex && hasData(row.cells) && checkAlignment(row));
}

function readTable(sheet, { depots, problems }) {
  const { index: headerIndex, kind, score } = findHeader(sheet.rows);
  if (score === 0 || sheet.name?.startsWith('#')) return { table: { name: sheet.name }, rows: [] };
  checkEncoding(sheet.rows[headerIndex]);
  const columns = matchHeadings(sheet.rows[headerIndex], { kind, depots });
  const knownColumns = columns.filter(({ definition }) => definition);
  const table = {
    name: sheet.name,
    kind,
    problems,
    columns,
    columnsByDefinition: new Map(knownColumns.map((column) => [column.definition, column])),
    prefixedColumns: columns.filter(({ prefix }) => prefix),
  };
  const rows = checkHeader({ table, rowNumber: headerIndex + 1 })
    ? listDataRows(sheet, table, headerIndex)
    : [];
  table.hasDecimalCommas = knownColumns.some(
    ({ definition, index }) =>
      definition.isNumeric && rows.some(({ cells }) => hasDecimalComma(cells[index])),
  );
  return { table, rows };
}

/**
 * Returns `{ table, rows }` for each of `sheets`, or throws the problems of their headers and row lengths.
 * The table of a sheet that is not imported has no `kind`.
 */
export function readTables(sheets, { depots, problems }) {
  const tables = sheets.map((sheet) => readTable(sheet, { depots, problems }));
  if (!tables.some(({ table }) => table.kind)) {
    checkEncoding(sheets[0]?.rows.slice(0, HEADER_SEARCH_ROWS));
    throw createFileError(
      `its first ${HEADER_SEARCH_ROWS} rows have no header with "SKU" and at least one other column`,
    );
  }
  problems.throwProblems();
  return tables;
}
