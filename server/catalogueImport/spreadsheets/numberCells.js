import { formatPence, parsePounds } from '@hobandhatch/domain/money.js';
import { MAX_PRICE_PENCE } from '../limits.js';
import { createCellError, normalizeKeyword, parseText } from './cells.js';

const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d+))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.\s]\d{3})+),(\d+)$/;
/** "1.299" and "1,299" are each a decimal in one convention and a thousands group in the other. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const CURRENCY_PATTERN = /^(£|GBP)|(£|GBP)$/i;
const QUOTE_ONLY_KEYWORDS = ['poa', 'por', 'priceonapplication', 'priceonrequest', 'quote', 'quoteonly'];

/** Tells whether `cell` holds a number that can only be read with a decimal comma, such as "1.299,00". */
export function hasDecimalComma(cell) {
  if (typeof cell !== 'string' || !cell.includes(',')) return false;
  const text = cell.replace(/[^\d.,]/g, '');
  return DECIMAL_COMMA_PATTERN.test(text) && !DECIMAL_POINT_PATTERN.test(text);
}

/** Returns the digits of `cell` as `{ whole, fraction }`, without trailing zeros. `unitPattern` is removed. */
function parseDecimal(cell, { hasDecimalCommas }, { unitPattern = '', allowsThreeDecimals, expected }) {
  const text = parseText(cell).replace(unitPattern, '').trim();
  const hasTwoReadings = hasDecimalCommas || (text.includes('.') && !allowsThreeDecimals);
  if (typeof cell === 'string' && hasTwoReadings && AMBIGUOUS_PATTERN.test(text)) {
    const readings = `${text.replace(/[.,]/, '')} or ${Number(text.replace(',', '.'))}`;
    throw createCellError(
      cell,
      `is ambiguous: it could be ${readings}. Write it without a thousands separator`,
    );
  }
  if (/^[-−(]\s*£?\d/.test(text)) throw createCellError(cell, 'must not be negative');
  const match = text && (DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text));
  if (!match) throw createCellError(cell, `is not ${expected}`);
  const [, whole, fraction = ''] = match;
  return { whole: whole.replace(/\D/g, '') || '0', fraction: fraction.replace(/0+$/, '') };
}

/** Returns pence, or null for a quote-only price. */
export function parsePrice(cell, sheet) {
  if (QUOTE_ONLY_KEYWORDS.includes(normalizeKeyword(parseText(cell)))) return null;
  const expected = 'a price in pounds, such as 1299.00, or POA';
  const { whole, fraction } = parseDecimal(cell, sheet, { unitPattern: CURRENCY_PATTERN, expected });
  if (fraction.length > 2)
    throw createCellError(cell, 'has a fraction of a penny. Round it to 2 decimal places');
  const pence = parsePounds(`${whole}.${fraction || 0}`) ?? Infinity;
  if (pence > MAX_PRICE_PENCE)
    throw createCellError(cell, `is over the limit of ${formatPence(MAX_PRICE_PENCE)}`);
  return pence;
}

export function parseWholeNumber(cell, sheet) {
  const expected = 'a whole number';
  const { whole, fraction } = parseDecimal(cell, sheet, { expected });
  if (fraction) throw createCellError(cell, `is not ${expected}`);
  return Number(whole);
}

/** The cell may repeat the column's `unit`, as in "45 kg". Another unit is refused. */
export function createMeasurementParser(unit) {
  const format = {
    unitPattern: new RegExp(`${unit}$`, 'i'),
    allowsThreeDecimals: true,
    expected: `a number of ${unit}`,
  };
  return (cell, sheet) => {
    const { whole, fraction } = parseDecimal(cell, sheet, format);
    return Number(`${whole}.${fraction}`);
  };
}

/** Reads "20%", "20" and "0.2" as 0.2. No VAT rate is 1% or less, so the forms cannot be confused. */
export function parseVatRate(cell, sheet) {
  const expected = 'a VAT rate such as 20%';
  const { whole, fraction } = parseDecimal(cell, sheet, {
    unitPattern: /%$/,
    allowsThreeDecimals: true,
    expected,
  });
  const value = Number(`${whole}.${fraction}`);
  const isFraction = value < 1 && !String(cell).includes('%');
  if (isFraction || value === 0) return value;
  if (value <= 1 || value >= 100) throw createCellError(cell, `is not ${expected}`);
  return Number(`${value}e-2`);
}
