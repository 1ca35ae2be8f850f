/** Streams the XML of a workbook, which for a large catalogue is several times the size of its values. */
import { createFileError, InvalidFileError, truncateText } from '../../../../platform/dataFiles/problems.js';
import { describeRowLimit, MAX_WORKBOOK_ROWS } from '../../validation/limits.js';
import { DAY_MS, UNIX_EPOCH_SERIAL } from '../cells/dateCells.js';
import { openParts } from './openParts.js';
import { decodeText, parseTextItems, readWorkbookParts } from './readParts.js';

const EPOCH_1904_SERIAL = 1462;
const MAX_COLUMN_NAME_LENGTH = 2;
const ADDRESS_PATTERN = /^[A-Z]+[1-9]\d*$/;
const LETTER_CODE_OFFSET = 'A'.charCodeAt(0) - 1;

/** A formula error such as #N/A stays text, so that it is refused and not read as an empty cell. */
function parseCell(text, { t: type = 'n', s: styleIndex, r: address }, workbook) {
  if (text === '') return null;
  if (type === 'inlineStr' || type === 'str' || type === 'e') return decodeText(text);
  if (type === 'b') return text === '1' || text === 'true';
  // An ISO date has no time zone, and its day must not depend on the server's.
  const number = type === 'd' ? Date.parse(text.slice(0, 10)) : Number(text);
  if (Number.isNaN(number) || (type === 's' && !(number in workbook.sharedStrings)))
    throw new Error(`cell ${address} has an invalid value`);
  if (type === 's') return workbook.sharedStrings[number];
  if (type === 'd') return new Date(number);
  if (!workbook.isDateByStyle[styleIndex]) return number;
  const serial = workbook.hasEpoch1904 ? number + EPOCH_1904_SERIAL : number;
  return new Date(Math.round((serial - UNIX_EPOCH_SERIAL) * DAY_MS));
}

/** Returns `[rowIndex, columnIndex]`. Rows are padded to the last filled column, so a stray value is costly. */
function parseAddress(address) {
  if (!ADDRESS_PATTERN.test(address)) throw new Error(`cell address ${address} is invalid`);
  let columnNumber = 0;
  let letterCount = 0;
  for (; address.charCodeAt(letterCount) > LETTER_CODE_OFFSET; letterCount += 1)
    columnNumber = columnNumber * 26 + address.charCodeAt(letterCount) - LETTER_CODE_OFFSET;
  if (letterCount > MAX_COLUMN_NAME_LENGTH)
    throw createFileError(`cell ${address} has a value. Delete the columns beyond ZZ`);
  return [address.slice(letterCount) - 1, columnNumber - 1];
}

/** Returns the rows up to the last that has a value, all of one length. An empty cell is null. */
async function readRows(parsePart, path, { workbook, maxRowCount }) {
  const rows = [];
  let columnCount = 0;
  await parseTextItems(parsePart, path, 'c', (text, attributes) => {
    const value = parseCell(text, attributes, workbook);
    if (value === null) return;
    const [rowIndex, columnIndex] = parseAddress(attributes.r);
    if (rowIndex >= maxRowCount) throw createFileError(describeRowLimit(MAX_WORKBOOK_ROWS));
    (rows[rowIndex] ??= [])[columnIndex] = value;
    columnCount = Math.max(columnCount, columnIndex + 1);
  });
  const emptyRow = Array(columnCount).fill(null);
  return Array.from(rows, (cells) => (cells ? emptyRow.map((_, index) => cells[index] ?? null) : emptyRow));
}

async function readAllSheets(bytes) {
  const parsePart = await openParts(bytes);
  const workbook = await readWorkbookParts(parsePart);
  const sheets = [];
  let maxRowCount = MAX_WORKBOOK_ROWS;
  for (const { name, path } of workbook.sheets) {
    const rows = await readRows(parsePart, path, { workbook, maxRowCount });
    maxRowCount -= rows.length;
    sheets.push({ name: workbook.sheets.length > 1 ? name : undefined, rows });
  }
  return sheets;
}

/** Returns one `{ name?, rows }` per sheet. The only sheet of a workbook needs no name in messages. */
export function readSheets(bytes) {
  return readAllSheets(bytes).catch((error) => {
    if (error instanceof InvalidFileError) throw error;
    throw createFileError(
      `it is not an .xlsx workbook, or it is damaged or password-protected (${truncateText(error.message)})`,
    );
  });
}
