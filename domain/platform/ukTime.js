import { DateTime } from 'luxon';

const UK_OPTIONS = { zone: 'Europe/London', locale: 'en-GB' };

/** Converts a Date, an ISO timestamp or an ISO date to a Luxon DateTime in UK time. */
export function toUkTime(value) {
  return typeof value === 'string'
    ? DateTime.fromISO(value, UK_OPTIONS)
    : DateTime.fromJSDate(value, UK_OPTIONS);
}

/** Returns the Date that is the Luxon `duration`, such as `{ minutes: 30 }`, after `value`. */
export function addDuration(value, duration) {
  return DateTime.fromJSDate(value, { zone: 'utc' }).plus(duration).toJSDate();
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
