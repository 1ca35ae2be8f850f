import { BATCH_SIZE } from '../../../platform/database/batches.js';
import { TEXT_FORMAT } from '../../import/spreadsheets/cells/cellTypes.js';
import { DAY_MS, UNIX_EPOCH_SERIAL } from '../../import/spreadsheets/cells/dateCells.js';
import { formatCell } from '../../import/spreadsheets/columns/definitions.js';
import { HEADING_STYLE_INDEX, SHEET_NAMESPACE } from './workbookParts.js';

const MIN_COLUMN_WIDTH = 12;
const HEADING_PADDING = 3;
/** A spreadsheet converts such text to a formula, number or date when its cell is edited, unless the format is Text. */
const CONVERTIBLE_TEXT_PATTERN = /^[=+\-@\d.]/;
/** A reader decodes _x0041_ as a character, so the underscore that starts such text is escaped. */
const ESCAPED_PATTERN = /[&<>\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/g;
const ESCAPES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  _: '_x005F_',
  '\uFFFE': '_xFFFE_',
  '\uFFFF': '_xFFFF_',
};

function formatColumnName(index) {
  return index < 0
    ? ''
    : formatColumnName(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));
}

function serializeCell(address, value, styleIndex) {
  const attributes = styleIndex ? `r="${address}" s="${styleIndex}"` : `r="${address}"`;
  if (typeof value !== 'string')
    return `<c ${attributes}><v>${value instanceof Date ? value / DAY_MS + UNIX_EPOCH_SERIAL : value}</v></c>`;
  return `<c ${attributes} t="inlineStr"><is><t>${value.replace(ESCAPED_PATTERN, (match) => ESCAPES[match])}</t></is></c>`;
}

function serializeRow(record, rowNumber, { layouts, textStyleIndex }) {
  let xml = `<row r="${rowNumber}">`;
  for (const { definition, name, styleIndex } of layouts) {
    const value = formatCell(definition, record);
    if (value === undefined) continue;
    const isConvertible =
      typeof value === 'string' && !definition.isNumeric && CONVERTIBLE_TEXT_PATTERN.test(value);
    xml += serializeCell(name + rowNumber, value, isConvertible ? textStyleIndex : styleIndex);
  }
  return `${xml}</row>`;
}

/** The header row and the first column stay in view. A column's format also applies to the rows that staff add. */
function serializeStart(layouts) {
  const columns = layouts.map(({ definition: { headings, width = MIN_COLUMN_WIDTH }, styleIndex }, index) => {
    const columnWidth = Math.max(width, headings[0].length + HEADING_PADDING);
    return `<col min="${index + 1}" max="${index + 1}" width="${columnWidth}" style="${styleIndex}" customWidth="1"/>`;
  });
  const headerCells = layouts.map(({ definition, name }) =>
    serializeCell(`${name}1`, definition.headings[0], HEADING_STYLE_INDEX),
  );
  return `<worksheet xmlns="${SHEET_NAMESPACE}"><sheetViews><sheetView workbookViewId="0">
    <pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>
    <cols>${columns.join('')}</cols><sheetData><row r="1">${headerCells.join('')}</row>`;
}

/** Yields the XML of a worksheet, a batch of rows at a time. Text is never written as a formula. */
export function* serializeSheet({ columns, records }, numberFormats) {
  const getStyleIndex = (format) => (format ? HEADING_STYLE_INDEX + 1 + numberFormats.indexOf(format) : 0);
  const layouts = columns.map((definition, index) => ({
    definition,
    name: formatColumnName(index),
    styleIndex: getStyleIndex(definition.numberFormat),
  }));
  const sheetLayout = { layouts, textStyleIndex: getStyleIndex(TEXT_FORMAT) };
  const pendingXml = [serializeStart(layouts)];
  let rowNumber = 1;
  for (const record of records) {
    pendingXml.push(serializeRow(record, (rowNumber += 1), sheetLayout));
    if (pendingXml.length === BATCH_SIZE) yield pendingXml.splice(0).join('');
  }
  yield `${pendingXml.join('')}</sheetData></worksheet>`;
}
