/**
 * A cell type reads and writes one kind of value: `{ parseCell(cell, table), formatValue?(value), … }`.
 * The export gives its cells `numberFormat` and its column `width`, and writes null as `nullText`.
 */
import { parseCode } from './codeCells.js';
import { parseDate } from './dateCells.js';
import {
  allowSign,
  createCountParser,
  createMeasurementParser,
  parsePence,
  parseWholeNumber,
} from './numberCells.js';
import { allowNoValue, createKeywordParser, parseLine, parseParagraphs, parseText } from './textCells.js';

/** A spreadsheet converts nothing that is typed into a cell of this format. */
export const TEXT_FORMAT = '@';

/** Extends `type` so that a dash or "n/a" gives `emptyValue`. */
export function createOptionalType(type, emptyValue) {
  return { ...type, parseCell: allowNoValue(type.parseCell, emptyValue) };
}

/** `entries` is a list of `[value, keyword, ...synonyms]`. */
export function createKeywordType(entries) {
  const keywordsByValue = new Map(entries);
  return { parseCell: createKeywordParser(entries), formatValue: (value) => keywordsByValue.get(value) };
}

export function createListType(parseCell, formatItem = String, separator = ' | ') {
  const formatValue = (items) => items.map((item) => formatItem(item)).join(separator);
  return createOptionalType({ parseCell, formatValue, width: 24 }, []);
}

export const createNumberType = (parseCell) => ({ parseCell, isNumeric: true });
export const createMeasurementType = (unit) =>
  createOptionalType(createNumberType(createMeasurementParser(unit)));
export const createCountType = (unit) => createOptionalType(createNumberType(createCountParser(unit)));
export const createSignedType = (unit) =>
  createOptionalType(createNumberType(allowSign(createMeasurementParser(unit))));

export const CODE = { parseCell: parseCode, numberFormat: TEXT_FORMAT, width: 20 };
export const ID = { ...CODE, parseCell: parseText };
export const LINE = { parseCell: parseLine, numberFormat: TEXT_FORMAT, width: 24 };
export const PARAGRAPHS = createOptionalType({ parseCell: parseParagraphs, width: 40 });
export const REFERENCE = createOptionalType({ parseCell: parseText });
export const WHOLE_NUMBER = createOptionalType(createNumberType(parseWholeNumber));
export const POUNDS = {
  ...createNumberType(parsePence),
  formatValue: (pence) => pence / 100 || undefined,
  numberFormat: '0.00',
};
export const DATE = createOptionalType({
  parseCell: parseDate,
  formatValue: (date) => new Date(date),
  numberFormat: 'd mmm yyyy',
  isDate: true,
});

export const BOOLEAN = createKeywordType([
  [true, 'Yes', 'y', 'true', '1'],
  [false, 'No', 'n', 'false', '0'],
]);
export const DELIVERY_CLASS = createOptionalType(
  createKeywordType([
    ['parcel', 'Parcel'],
    ['pallet', 'Pallet'],
    ['quote', 'Quote'],
  ]),
);
