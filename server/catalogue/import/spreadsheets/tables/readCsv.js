import { CsvError, parse } from 'csv-parse/sync';
import { createFileError, InvalidFileError } from '../../../../platform/dataFiles/problems.js';
import { describeRowLimit, MAX_ROWS } from '../../validation/limits.js';
import { findHeader, HEADER_SEARCH_ROWS } from './headers.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTES = 2 ** 16;
const MAX_SHEET_ROWS = 2 ** 20;
const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  trim: true,
  relax_column_count: true,
  // An inch mark is common in unquoted titles: 12" pizza oven.
  relax_quotes: true,
};

/**
 * Returns the `delimiter` that splits a row into column headings, and the `titleRecords` above that row.
 * Counting characters instead would be misled by titles and by "£1,299.00".
 */
function findLayout(bytes) {
  const sample = bytes.subarray(0, HEADER_SEARCH_BYTES);
  const options = { ...CSV_OPTIONS, to: HEADER_SEARCH_ROWS, skip_records_with_error: true, info: true };
  const layouts = DELIMITERS.map((delimiter) => {
    const records = parse(sample, { ...options, delimiter });
    const { index, score } = findHeader(records.map(({ record }) => record));
    return { delimiter, titleRecords: records.slice(0, index), score };
  });
  return layouts.reduce((best, layout) => (layout.score > best.score ? layout : best));
}

/** Returns a csv-parse `on_record` callback that stops at the row limit, so that the rest is not parsed. */
function createRowLimit() {
  let filledRowCount = 0;
  return (row, { records }) => {
    if (row.some(Boolean)) filledRowCount += 1;
    if (filledRowCount > MAX_ROWS + HEADER_SEARCH_ROWS || records > MAX_SHEET_ROWS)
      throw createFileError(describeRowLimit(MAX_ROWS));
    return row;
  };
}

/** Returns `[{ rows }]`. Empty rows are kept, so that `rows[0]` is row 1 as a spreadsheet numbers it. */
export function readSheets(bytes) {
  const { delimiter, titleRecords } = findLayout(bytes);
  // csv-parse builds an Error for each row whose length differs from the first row's, so it starts at the header.
  const headerLine = (titleRecords.at(-1)?.info.lines ?? 0) + 1;
  try {
    const rows = parse(bytes, {
      ...CSV_OPTIONS,
      delimiter,
      from_line: headerLine,
      on_record: createRowLimit(),
    });
    return [{ rows: [...titleRecords.map(({ record }) => record), ...rows] }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const location = `row ${titleRecords.length + error.records + 1}, column ${error.index + 1}`;
    throw new InvalidFileError([
      { location, message: `a quotation mark is not closed or is misplaced (${error.code})` },
    ]);
  }
}
