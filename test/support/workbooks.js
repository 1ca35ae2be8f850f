import writeExcelFile from 'write-excel-file/node';

/** Returns the bytes of an XLSX file. `rowsBySheet` maps each sheet name to its rows. */
export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'mmm-yy' }));
  return writeExcelFile(sheets).toBuffer();
}
