import writeExcelFile from 'write-excel-file/node';
import { TEXT_FORMAT } from '../../import/spreadsheets/cells/cellTypes.js';
import { formatCell } from '../../import/spreadsheets/columns/definitions.js';

const HEADING_PADDING = 3;
/** A spreadsheet converts such text to a formula, number or date when its cell is edited, unless the format is Text. */
const CONVERTIBLE_TEXT_PATTERN = /^[=+\-@\d.]/;

function buildCell(definition, record) {
  const value = formatCell(definition, record);
  if (value === undefined) return null;
  const isCode = definition.numberFormat === TEXT_FORMAT;
  if (typeof value !== 'string')
    return definition.numberFormat ? { value, format: definition.numberFormat } : value;
  return isCode || (!definition.isNumeric && CONVERTIBLE_TEXT_PATTERN.test(value))
    ? { value, format: TEXT_FORMAT }
    : value;
}

function buildSheet({ name, columns, records }) {
  const header = columns.map(({ headings }) => ({ value: headings[0], fontWeight: 'bold' }));
  return {
    sheet: name,
    columns: columns.map(({ headings, width = 0 }) => ({
      width: Math.max(width, headings[0].length + HEADING_PADDING),
    })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    data: [
      header,
      ...Array.from(records, (record) => columns.map((definition) => buildCell(definition, record))),
    ],
  };
}

/** Resolves to the bytes of a workbook. A sheet is `{ name, columns, records }`. Text is never written as a formula. */
export function createWorkbook(sheets) {
  return writeExcelFile(sheets.map(buildSheet)).toBuffer();
}
