import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';

/** Returns the bytes of an XLSX file. `rowsBySheet` maps each sheet name to its rows. */
export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'mmm-yy' }));
  return writeExcelFile(sheets).toBuffer();
}

/** The inverse of `buildWorkbook`. */
export async function readWorkbook(pathOrBytes) {
  return Object.fromEntries((await readExcelFile(pathOrBytes)).map(({ sheet, data }) => [sheet, data]));
}

/** Sets the cell under `heading` in the first of `rows` that has `rowText`. */
export function editCell([header, ...rows], rowText, heading, value) {
  rows.find((row) => row.includes(rowText))[header.indexOf(heading)] = value;
}
