import { formatPence, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { MAX_PRICE_PENCE } from '../../validation/limits.js';
import { createCellError, normalizeKeyword, parseText, SCIENTIFIC_PATTERN } from './textCells.js';

const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d+))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.\s]\d{3})+),(\d+)$/;
/** "1.299" and "1,299" are each a decimal in one convention and a thousands group in the other. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** A minus sign before the digits, as in -£5 and £-5, or after them, or the brackets of the Accounting format. */
const NEGATIVE_PATTERN = /^£?\s*[-−–(]\s*£?\s*\.?\d|\d-$/;
const SIGN_PATTERN = /(?<=^£?\s*)[-−–+(](?=.*\d)|(?<=\d)[-)]$/g;
const DASH_PATTERN = /^[-–—]$/;
const QUOTE_ONLY_KEYWORDS = ['poa', 'por', 'priceonapplication', 'priceonrequest', 'quote', 'quoteonly'];
const NO_CHARGE_KEYWORDS = ['free', 'included', 'nocharge', 'foc'];

const PRICE_FORMAT = {
  unitPattern: /^(£|GBP)|(£|GBP)$/i,
  ambiguousSeparator: '.',
};
const WHOLE_NUMBER_FORMAT = { ambiguousSeparator: '.', expected: 'a whole number' };
const VAT_RATE_FORMAT = { unitPattern: /%$/, expected: 'a VAT rate such as 20%' };
const AMBIGUOUS_SEPARATORS_BY_UNIT = { mm: '.', kW: ',', hours: ',' };

/** Returns whether `cell` holds a number that can only be read with a decimal comma, such as "1.299,00". */
export function hasDecimalComma(cell) {
  if (typeof cell !== 'string' || !cell.includes(',')) return false;
  const text = cell.replace(/[^\d.,]/g, '');
  return DECIMAL_COMMA_PATTERN.test(text) && !DECIMAL_POINT_PATTERN.test(text);
}

/**
 * `ambiguousSeparator` is the one whose British reading is implausible in this column: nothing costs £1.299 or
 * draws 2,500 kW. In a sheet with decimal commas, either separator has two readings.
 */
function checkAmbiguity(text, { hasDecimalCommas }, ambiguousSeparator) {
  const [, separator] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  if (!separator || (separator !== ambiguousSeparator && !hasDecimalCommas)) return;
  const readings = `${text.replace(separator, '')} or ${Number(text.replace(separator, '.'))}`;
  throw createCellError(
    text,
    `is ambiguous: it could be ${readings}. Write it without a thousands separator`,
  );
}

/** Returns the digits of `cell` as `{ whole, fraction }`, without trailing zeros. `unitPattern` is removed. */
function parseDecimal(cell, sheet, { unitPattern = '', ambiguousSeparator, expected }) {
  const text = parseText(cell).replace(unitPattern, '').trim();
  if (typeof cell === 'string') checkAmbiguity(text, sheet, ambiguousSeparator);
  if (NEGATIVE_PATTERN.test(text)) throw createCellError(cell, 'must not be negative');
  if (SCIENTIFIC_PATTERN.test(text)) {
    throw createCellError(cell, 'is in scientific notation, which rounds. Format the column as Number');
  }
  const match = text && (DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text));
  if (!match) throw createCellError(cell, `is not ${expected}`);
  const [, whole, fraction = ''] = match;
  return { whole: whole.replace(/\D/g, '') || '0', fraction: fraction.replace(/0+$/, '') };
}

/** Extends `parseCell`, which refuses a negative number, so that it reads a sign. */
export function allowSign(parseCell) {
  return (cell, sheet) => {
    const text = parseText(cell);
    const magnitude = typeof cell === 'number' ? Math.abs(cell) : text.replace(SIGN_PATTERN, '');
    return NEGATIVE_PATTERN.test(text) ? 0 - parseCell(magnitude, sheet) : parseCell(magnitude, sheet);
  };
}

export function parsePence(cell, sheet, expected = 'a price in pounds, such as 49.99') {
  const { whole, fraction } = parseDecimal(cell, sheet, { ...PRICE_FORMAT, expected });
  if (fraction.length > 2)
    throw createCellError(cell, 'has a fraction of a penny. Round it to 2 decimal places');
  const pence = parsePounds(`${whole}.${fraction || 0}`) ?? Infinity;
  if (pence > MAX_PRICE_PENCE)
    throw createCellError(cell, `is over the limit of ${formatPence(MAX_PRICE_PENCE)}`);
  return pence;
}

/** Returns pence, or null for a quote-only price. */
export function parsePrice(cell, sheet) {
  if (QUOTE_ONLY_KEYWORDS.includes(normalizeKeyword(parseText(cell)))) return null;
  return parsePence(cell, sheet, 'a price in pounds, such as 1299.00, or POA');
}

export function parseWholeNumber(cell, sheet, format = WHOLE_NUMBER_FORMAT) {
  const { whole, fraction } = parseDecimal(cell, sheet, format);
  if (fraction) throw createCellError(cell, `is not ${format.expected}`);
  return Number(whole);
}

/** The cell may repeat the column's `unit`, which is singular, as in "24 months". */
export function createCountParser(unit) {
  const format = {
    ...WHOLE_NUMBER_FORMAT,
    unitPattern: new RegExp(`${unit}s?$`, 'i'),
    expected: `a whole number of ${unit}s`,
  };
  return (cell, sheet) => parseWholeNumber(cell, sheet, format);
}

const parseSignedPence = allowSign(parsePence);

export function parsePriceDelta(cell, sheet) {
  return NO_CHARGE_KEYWORDS.includes(normalizeKeyword(parseText(cell))) ? 0 : parseSignedPence(cell, sheet);
}

const parseInteger = allowSign(parseWholeNumber);

/** The Accounting number format writes zero as a dash, and a stock system writes a shortfall as a negative count. */
export function parseQuantity(cell, sheet) {
  return DASH_PATTERN.test(parseText(cell)) ? 0 : Math.max(0, parseInteger(cell, sheet));
}

function parseNumber(cell, sheet, format) {
  const { whole, fraction } = parseDecimal(cell, sheet, format);
  return Number(`${whole}.${fraction}`);
}

/** The cell may repeat the column's `unit`, as in "45 kg". Another unit is refused. */
export function createMeasurementParser(unit) {
  const format = {
    unitPattern: new RegExp(`${unit}$`, 'i'),
    ambiguousSeparator: AMBIGUOUS_SEPARATORS_BY_UNIT[unit],
    expected: `a number of ${unit}`,
  };
  return (cell, sheet) => parseNumber(cell, sheet, format);
}

/** Reads "20%", "20" and "0.2" as 0.2. No VAT rate is 1% or less, so the forms cannot be confused. */
export function parseVatRate(cell, sheet) {
  const value = parseNumber(cell, sheet, VAT_RATE_FORMAT);
  const isFraction = value < 1 && !String(cell).includes('%');
  if (isFraction || value === 0) return value;
  if (value <= 1 || value >= 100) throw createCellError(cell, `is not ${VAT_RATE_FORMAT.expected}`);
  return Number(`${value}e-2`);
}
