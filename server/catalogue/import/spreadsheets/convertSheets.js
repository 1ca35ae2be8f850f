import {
  createFileError,
  createProblemList,
  formatExamples,
  quoteValue,
} from '../../../platform/dataFiles/problems.js';
import {
  isDecodedText,
  isPrintableText,
  UNDECODABLE_TEXT_MESSAGE,
} from '../../../platform/dataFiles/schemas.js';
import { MAX_ROWS, TOO_MANY_ROWS_MESSAGE } from '../validation/limits.js';
import { createCategoryResolver } from './categoryNames.js';
import { CellError, isEmptyCell } from './cells.js';
import { COLUMNS, getFieldLabel } from './columns.js';
import { HEADER_SEARCH_ROWS } from './headers.js';
import { readProductRow } from './readProductRow.js';
import { formatCellLocation, readTable } from './readTable.js';

/** The fields whose empty cells are pointed out, with what an empty cell gives a new product. */
const REPORTED_DEFAULTS = { priceExVatPence: 'POA', vatRate: '20%', stock: '0', depotStock: '0' };

function formatFieldLocation({ table, rowNumber }, field, key) {
  const isMatch = (definition) => definition?.field === field && (!definition.key || definition.key === key);
  const heading =
    table.columns.find(({ definition }) => isMatch(definition))?.heading ??
    COLUMNS.find(isMatch)?.headings[0] ??
    getFieldLabel(field);
  return formatCellLocation(table, rowNumber, heading);
}

function listTableNotes({ name, columns, rows }) {
  return columns.flatMap(({ heading, definition, isSkipped }, index) => {
    const column = heading && `Column ${quoteValue(heading)}${name ? ` of sheet ${quoteValue(name)}` : ''}`;
    if (isSkipped) return `${column} is not imported.`;
    if (!REPORTED_DEFAULTS[definition?.field]) return [];
    const rowNumbers = rows.filter(({ cells }) => isEmptyCell(cells[index])).map((row) => row.rowNumber);
    if (rowNumbers.length === 0) return [];
    return `${column} has no value in ${rowNumbers.length > 1 ? 'rows' : 'row'} ${formatExamples(rowNumbers)}. An existing product keeps its value, and a new one gets ${REPORTED_DEFAULTS[definition.field]}.`;
  });
}

function readTables(sheets, depots, problems) {
  const tables = sheets.map((sheet) => !sheet.name?.startsWith('#') && readTable(sheet, depots, problems));
  if (!tables.some(Boolean)) {
    const text = String(sheets[0]?.rows.slice(0, HEADER_SEARCH_ROWS));
    const cause = `its first ${HEADER_SEARCH_ROWS} rows have no header with "SKU" and at least one other column`;
    throw createFileError(isDecodedText(text) && isPrintableText(text) ? cause : UNDECODABLE_TEXT_MESSAGE);
  }
  problems.throwProblems();
  const notes = tables.flatMap((table, index) =>
    table ? listTableNotes(table) : `Sheet ${quoteValue(sheets[index].name)} is not imported.`,
  );
  return { tables: tables.filter(Boolean), notes };
}

/** Returns `{ table, rowNumber, categoryNames, product }` for each row whose cells are all readable. */
function readEntries(tables, problems) {
  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > MAX_ROWS) throw createFileError(TOO_MANY_ROWS_MESSAGE);
  if (rowCount === 0) throw createFileError('it has no product rows below the header');
  return tables.flatMap(({ rows, ...table }) =>
    rows.flatMap(({ rowNumber, cells }) => {
      const { product: fields, cellProblems } = readProductRow(table, cells);
      for (const { column, message } of cellProblems) {
        problems.addLocatedProblem(formatCellLocation(table, rowNumber, column), message);
      }
      if (cellProblems.length > 0) return [];
      const { categoryPath = [], subcategoryPath = [], ...product } = fields;
      return { table, rowNumber, categoryNames: [...categoryPath, ...subcategoryPath], product };
    }),
  );
}

/** Sets `categoryId` on each entry's product. Returns `{ table, rowNumber, category }` for each new category. */
function assignCategories(entries, storedCategories, problems) {
  const resolveCategoryId = createCategoryResolver(storedCategories);
  const categoryEntries = [];
  // Longer paths go first, so that a bare subcategory name resolves the same way in any row order.
  const namedEntries = entries
    .filter(({ categoryNames }) => categoryNames.length > 0)
    .sort((left, right) => right.categoryNames.length - left.categoryNames.length);
  for (const entry of namedEntries) {
    try {
      entry.product.categoryId = resolveCategoryId(entry.categoryNames, (category) =>
        categoryEntries.push({ ...entry, category }),
      );
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.addLocatedProblem(formatFieldLocation(entry, 'categoryId'), error.message);
    }
  }
  return categoryEntries;
}

/** Converts `sheets` to a catalogue source whose problems name sheets, rows and columns. */
export function convertSheets(sheets, { depots, storedCategories }) {
  const entries = {};
  const problems = createProblemList(([list, index, field, key]) =>
    formatFieldLocation(entries[list][index], list === 'categories' ? 'categoryId' : field, key),
  );
  const { tables, notes } = readTables(sheets, depots, problems);
  entries.products = readEntries(tables, problems);
  entries.categories = assignCategories(entries.products, storedCategories, problems);
  const input = {
    categories: entries.categories.map(({ category }) => category),
    products: entries.products.map(({ product }) => product),
  };
  return { input, problems, notes };
}
