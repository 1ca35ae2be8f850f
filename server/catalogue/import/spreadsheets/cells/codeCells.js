import { createCellError, parseLine, parseText, SCIENTIFIC_PATTERN, splitList } from './textCells.js';

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)';
/** What a spreadsheet writes for a code such as 2/50 or 1-2. Case matters: MAR-10 is a code. */
const DATE_PATTERN = new RegExp(
  `^(${MONTH}-\\d\\d|\\d\\d?-${MONTH}(-\\d{2,4})?|[0-3]\\d/[01]\\d/(19|20)\\d\\d|\\d{4}-\\d\\d-\\d\\d[ T]00:00:00)$`,
);
/** The two ways of making a spreadsheet keep digits as text: '0123 and ="0123". */
const TEXT_MARKER_PATTERN = /^'(\d+)$|^="(.*)"$/;
/** 5.01235E+12 written out. The prefix 2 is for a retailer's own sequences, which start at round numbers. */
const ROUNDED_BARCODE_PATTERN = /^[^2]\d*[1-9]0{6,}$/;
const FIRST_IMPRECISE_NUMBER = 1e15;
const SHORTEST_GTIN_LENGTH = 8;
const UPC_LENGTH = 12;

function createDamageError(cell, damage) {
  return createCellError(cell, `${damage}. Format the column as Text and enter the code again`);
}

/** Reads a SKU, part number or barcode, and refuses one that a spreadsheet has converted. */
export function parseCode(cell) {
  if (typeof cell === 'number' && cell >= FIRST_IMPRECISE_NUMBER) {
    throw createDamageError(cell, 'was saved as a number, which keeps only 15 digits');
  }
  const text = parseLine(cell);
  if (SCIENTIFIC_PATTERN.test(text))
    throw createDamageError(text, 'was saved in scientific notation, so its digits are lost');
  if (DATE_PATTERN.test(text))
    throw createDamageError(text, 'is a code that the spreadsheet converted to a date');
  return text.replace(TEXT_MARKER_PATTERN, '$1$2');
}

export function parseCodes(cell) {
  const text = parseText(cell);
  const isOneNumber = typeof cell === 'number' || SCIENTIFIC_PATTERN.test(text);
  return (isOneNumber ? [cell] : splitList(text, /[,;|\r\n]/)).map(parseCode);
}

function hasValidCheckDigit(digits) {
  const sum = [...digits].reverse().reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** Spaces either separate whole barcodes or group the digits of one, as printed: 5 012345 678900. */
function splitDigitGroups(code) {
  const groups = code.split(/[ /]+/);
  if (!groups.every((group) => /^\d+$/.test(group))) return [code];
  if (groups.every((group) => group.length >= SHORTEST_GTIN_LENGTH)) return groups;
  return [code.replaceAll(' ', '')];
}

function restoreBarcode(code) {
  if (!/^\d{10,14}$/.test(code)) return code;
  // The check digit confirms a UPC-A that lost its leading zeros.
  if (hasValidCheckDigit(code)) return code.padStart(UPC_LENGTH, '0');
  if (ROUNDED_BARCODE_PATTERN.test(code)) {
    throw createDamageError(code, 'was rounded through scientific notation, so its last digits are lost');
  }
  return code;
}

export function parseBarcodes(cell) {
  // A number format adds thousands separators or decimal places: 5,012,345,678,900.00.
  const [, formattedDigits] =
    /^(\d{8,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]00?)?$/.exec(typeof cell === 'string' ? cell : '') ?? [];
  const codes = formattedDigits ? [formattedDigits.replaceAll(',', '')] : parseCodes(cell);
  return [...new Set(codes.flatMap(splitDigitGroups).map(restoreBarcode))];
}
