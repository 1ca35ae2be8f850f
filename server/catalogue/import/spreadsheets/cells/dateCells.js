import { toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { createCellError, parseLine } from './textCells.js';

/** A workbook stores a date as a serial number of days. */
export const UNIX_EPOCH_SERIAL = 25_569;
export const DAY_MS = 86_400_000;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const TIME_PATTERN = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM|23:59(:59)?)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ](?<month>\d\d?|[a-z]{3,}),?[-/. ](?<year>\d\d|\d{4})$/i,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})$/i,
];

function formatIsoDate({ year, month, day }) {
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  return [year.padStart(4, '20'), String(monthNumber).padStart(2, '0'), day.padStart(2, '0')].join('-');
}

/** Returns whether `cell` is a date such as 01/02/2027, which is another date in the United States. */
export function isLocaleDependentDate(cell) {
  const [, day, month] = /^\s*(0?[1-9]|1[0-2])[-/.](\d\d?)[-/.]/.exec(cell) ?? [];
  return day !== undefined && Number(day) !== Number(month);
}

/** Returns an ISO date. A date in figures has its day before its month. */
export function parseDate(cell) {
  if (cell instanceof Date && cell.getUTCFullYear() <= 9999) return cell.toISOString().slice(0, 10);
  const text = parseLine(String(cell)).replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const date = match && formatIsoDate(match.groups);
  if (date && toUkTime(date).isValid) return date;
  throw createCellError(cell, 'is not a date with the day first, such as 31/01/2027 or 31 Jan 2027');
}

/** Returns an ISO date, or an ISO timestamp as it is. */
export function parseTimestamp(cell) {
  return /^\d{4}-\d\d-\d\dT/.test(cell) ? parseLine(cell) : parseDate(cell);
}
