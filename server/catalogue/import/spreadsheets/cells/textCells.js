/** A cell is text, or in a workbook also a number, a boolean or a Date. Parsers never receive an empty cell. */
import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import {
  isDecodedText,
  removeControlCharacters,
  UNDECODABLE_TEXT_MESSAGE,
} from '../../../../platform/dataFiles/schemas.js';

const FORMULA_ERROR_PATTERN = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|NAME\?|#{2,})$/;
const NO_VALUE_PATTERN = /^([-–—]|n\/a)$/i;
export const SCIENTIFIC_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;

export class CellError extends Error {}

export function createCellError(cell, cause) {
  return new CellError(`${quoteValue(cell)} ${cause}`);
}

export function isEmptyCell(cell) {
  return cell == null || (typeof cell === 'string' && cell.trim() === '');
}

export function isNoValueCell(cell) {
  return NO_VALUE_PATTERN.test(String(cell).trim());
}

/** Returns the form in which the names of sets, questions, choices and specifications are compared. */
export function normalizeLabel(label) {
  return String(label)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−]/g, '-')
    .replace(/[\s\p{C}]|(?<=\p{L})-(?=\p{L})|(?<=.)\.\s*$/gu, '');
}

/** Excel for Windows saves a pasted line break as CR CR LF. */
export function normalizeLineBreaks(text) {
  return text.replace(/\r{1,2}\n|[\r\v\f]/g, '\n');
}

/** Reduces a heading or keyword to lower-case letters and digits. A foreign currency sign is significant. */
export function normalizeKeyword(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}€$]/gu, '');
}

export function parseText(cell) {
  // A workbook stores binary floating point, and shows it as decimal text of 15 significant digits.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (cell instanceof Date) {
    throw new CellError(
      'the spreadsheet converted this value to a date. Format the column as Text and enter the value again',
    );
  }
  const text = removeControlCharacters(String(cell)).trim();
  if (!isDecodedText(text)) throw new CellError(`${UNDECODABLE_TEXT_MESSAGE}, received ${quoteValue(text)}`);
  if (FORMULA_ERROR_PATTERN.test(text)) throw createCellError(text, 'is a spreadsheet error, not a value');
  return text;
}

export function parseLine(cell) {
  return parseText(cell)
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .normalize();
}

export function parseParagraphs(cell) {
  return normalizeLineBreaks(parseText(cell)).normalize();
}

/** Extends `parseCell` so that a dash or "n/a" clears the field to `emptyValue`. */
export function allowNoValue(parseCell, emptyValue = null) {
  return (cell, sheet) => (isNoValueCell(cell) ? emptyValue : parseCell(cell, sheet));
}

/** `entries` is a list of `[value, keyword, ...synonyms]`. */
export function createKeywordParser(entries) {
  const valuesByKeyword = new Map(
    entries.flatMap(([value, ...keywords]) => keywords.map((keyword) => [normalizeKeyword(keyword), value])),
  );
  return (cell) => {
    const value = valuesByKeyword.get(normalizeKeyword(parseText(cell)));
    if (value !== undefined) return value;
    throw createCellError(cell, `is not one of ${entries.map(([, keyword]) => keyword).join(', ')}`);
  };
}

export function splitList(text, separator) {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}
