import { Zip, ZipDeflate } from 'fflate';
import { TEXT_FORMAT } from '../../import/spreadsheets/cells/cellTypes.js';
import { serializeSheet } from './serializeSheet.js';
import { buildWorkbookParts, getSheetPath, XML_DECLARATION } from './workbookParts.js';

function addPart(archive, path, xmlChunks) {
  const entry = new ZipDeflate(path, { level: 1 });
  archive.add(entry);
  entry.push(Buffer.from(XML_DECLARATION));
  for (const xml of xmlChunks) entry.push(Buffer.from(xml));
  entry.push(new Uint8Array(), true);
}

/**
 * Returns the bytes of a workbook. A sheet is `{ name, columns, records }`. Rows are compressed as they are written:
 * write-excel-file holds all the XML in memory, and cannot format a whole column as Text.
 */
export function createWorkbook(sheets) {
  const columnFormats = sheets.flatMap(({ columns }) =>
    columns.flatMap(({ numberFormat }) => numberFormat ?? []),
  );
  const numberFormats = [...new Set([TEXT_FORMAT, ...columnFormats])];
  const chunks = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const parts = buildWorkbookParts(
    sheets.map(({ name }) => name),
    numberFormats,
  );
  for (const [path, xml] of Object.entries(parts)) addPart(archive, path, [xml]);
  for (const [index, sheet] of sheets.entries())
    addPart(archive, `xl/${getSheetPath(index)}`, serializeSheet(sheet, numberFormats));
  archive.end();
  return Buffer.concat(chunks);
}
