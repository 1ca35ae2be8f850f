import { DateTime } from 'luxon';

const UK_OPTIONS = { zone: 'Europe/London', locale: 'en-GB' };
const UNIT_MS = {
  milliseconds: 1,
  seconds: 1000,
  minutes: 60_000,
  hours: 3_600_000,
  days: 86_400_000,
  weeks: 604_800_000,
};

/** Converts a Date, an ISO timestamp or an ISO date to a Luxon DateTime in UK time. */
export function toUkTime(value) {
  return typeof value === 'string'
    ? DateTime.fromISO(value, UK_OPTIONS)
    : DateTime.fromJSDate(value, UK_OPTIONS);
}

/** Returns the ISO date (YYYY-MM-DD) of `value` in UK time. */
export function toUkDate(value) {
  return toUkTime(value).toISODate();
}

/** Returns the Date that is `duration`, such as `{ minutes: 30 }`, after `value`. Its units are those of UNIT_MS. */
export function addDuration(value, duration) {
  let time = value.getTime();
  for (const unit in duration) {
    if (!UNIT_MS[unit]) throw new RangeError(`duration must have units of a fixed length, received ${unit}`);
    time += duration[unit] * UNIT_MS[unit];
  }
  return new Date(time);
}

export function formatDate(value) {
  return toUkTime(value).toFormat('d MMM yyyy');
}

export function formatWeekdayDate(value) {
  return toUkTime(value).toFormat('EEEE d MMMM');
}

export function formatDateTime(value) {
  return toUkTime(value).toFormat('d MMM yyyy, HH:mm');
}
