import { CsvError, parse } from 'csv-parse/sync';
import { createFileError, InvalidFileError } from '../../dataFiles/problems.js';
import { MAX_ROWS, TOO_MANY_ROWS_MESSAGE } from '../limits.js';
import { findHeaderIndex, HEADER_SEARCH_ROWS } from './headers.js';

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

/** The delimiter is the one that splits a row into column headings. Counting characters fails on "£1,299.00". */
function findDelimiter(bytes) {
  const sample = bytes.subarray(0, HEADER_SEARCH_BYTES);
  const options = { ...CSV_OPTIONS, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
  return DELIMITERS.find((delimiter) => findHeaderIndex(parse(sample, { ...options, delimiter })) >= 0);
}

/** Returns a csv-parse `on_record` callback that stops at the row limit, so that the rest is not parsed. */
function createRowLimit() {
  let filledRowCount = 0;
  return (row, { records }) => {
    if (row.some(Boolean)) filledRowCount += 1;
    if (filledRowCount > MAX_ROWS + HEADER_SEARCH_ROWS || records > MAX_SHEET_ROWS)
      throw createFileError(TOO_MANY_ROWS_MESSAGE);
    return row;
  };
}

/** Returns `[{ rows }]`. Empty rows are kept, so that `rows[0]` is row 1 as a spreadsheet numbers it. */
export function readSheets(bytes) {
  try {
    return [
      {
        rows: parse(bytes, { ...CSV_OPTIONS, delimiter: findDelimiter(bytes), on_record: createRowLimit() }),
      },
    ];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const location = `row ${error.records + 1}, column ${error.index + 1}`;
    throw new InvalidFileError([
      { location, message: `a quotation mark is not closed or is misplaced (${error.code})` },
    ]);
  }
}
