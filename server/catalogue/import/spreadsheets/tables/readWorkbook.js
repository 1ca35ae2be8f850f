import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { createFileError, InvalidFileError } from '../../../../platform/dataFiles/problems.js';
import { describeRowLimit, MAX_WORKBOOK_ROWS } from '../../validation/limits.js';

const MAX_XML_MEGABYTES = 400;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\b[^>]* t=)"e"/g;
const DISTANT_CELL_PATTERN = /<c r="([A-Z]{3}\d+)"[^>/]*>/;

function unzipXmlParts(bytes) {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_XML_MEGABYTES * 2 ** 20) {
        throw createFileError(
          `its sheets expand to more than the limit of ${MAX_XML_MEGABYTES} MB. Split it into several files`,
        );
      }
      return true;
    },
  });
}

/** An empty cell is a self-closing element, so a row with a `</c>` has a value. */
function countFilledRows(xml) {
  let rowCount = 0;
  for (let offset = xml.indexOf('</c>'); offset >= 0; rowCount += 1) {
    const rowEndOffset = xml.indexOf('</row>', offset);
    offset = rowEndOffset < 0 ? -1 : xml.indexOf('</c>', rowEndOffset);
  }
  return rowCount;
}

/** Every row is padded to the last filled column, so one stray value can take gigabytes. */
function checkColumnLimit(xml) {
  const [, address] = DISTANT_CELL_PATTERN.exec(xml) ?? [];
  if (address) throw createFileError(`cell ${address} has a value. Delete the columns beyond ZZ`);
}

/**
 * read-excel-file has no size or row limit, and reads a formula error as an empty cell, which would make a price
 * of #N/A quote-only. This applies the limits and retypes error cells as text, so that they are refused.
 */
function prepareWorkbook(bytes) {
  const parts = unzipXmlParts(bytes);
  let rowCount = 0;
  for (const name of Object.keys(parts).filter((partName) => partName.includes('worksheets/'))) {
    const { buffer, byteOffset, length } = parts[name];
    // latin1 maps each byte to one character and back.
    const xml = Buffer.from(buffer, byteOffset, length).toString('latin1');
    checkColumnLimit(xml);
    rowCount += countFilledRows(xml);
    if (rowCount > MAX_WORKBOOK_ROWS) throw createFileError(describeRowLimit(MAX_WORKBOOK_ROWS));
    if (xml.includes(' t="e"'))
      parts[name] = Buffer.from(xml.replace(ERROR_CELL_PATTERN, '$1"str"'), 'latin1');
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** Returns one `{ name?, rows }` per sheet. The only sheet of a workbook needs no name in messages. */
export async function readSheets(bytes) {
  try {
    const sheets = await readExcelFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheets.length > 1 ? sheet : undefined, rows: data }));
  } catch (error) {
    if (error instanceof InvalidFileError) throw error;
    throw createFileError(
      `it is not an .xlsx workbook, or it is damaged or password-protected (${error.message})`,
    );
  }
}
