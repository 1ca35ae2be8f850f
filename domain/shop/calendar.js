/** The shop's calendar. A date is ISO text, in UK time. */
import { toUkTime } from '../platform/ukTime.js';
import { DAY_MS, isBankHoliday, isWeekend } from './bankHolidays.js';

const HOUR_MS = 3_600_000;

let lastClock;

/** Returns the UK `{ date, hour }` of the Date `now`. Memoized, because every price needs it and Intl is slow. */
export function getUkClock(now) {
  const epochHour = Math.floor(now.getTime() / HOUR_MS);
  if (lastClock?.epochHour !== epochHour) {
    const time = toUkTime(now);
    lastClock = { epochHour, date: time.toISODate(), hour: time.hour };
  }
  return lastClock;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isWorkingDay({ nonWorkingDates }, date) {
  const day = Date.parse(date);
  return !isWeekend(day) && !isBankHoliday(day) && !nonWorkingDates.includes(date);
}

export function addWorkingDays(deliverySettings, startDate, dayCount) {
  let date = startDate;
  let remainingCount = dayCount;
  while (remainingCount > 0) {
    date = addDays(date, 1);
    if (isWorkingDay(deliverySettings, date)) remainingCount -= 1;
  }
  return date;
}
