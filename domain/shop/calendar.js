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

const formatDay = (day) => new Date(day).toISOString().slice(0, 10);

export function addDays(date, dayCount) {
  return formatDay(Date.parse(date) + dayCount * DAY_MS);
}

function createOpenDayTest({ nonWorkingDates }) {
  const closedDays = nonWorkingDates.map(Date.parse);
  return (day) => !isWeekend(day) && !isBankHoliday(day) && !closedDays.includes(day);
}

export function isWorkingDay(deliverySettings, date) {
  return createOpenDayTest(deliverySettings)(Date.parse(date));
}

export function addWorkingDays(deliverySettings, startDate, dayCount) {
  const isOpen = createOpenDayTest(deliverySettings);
  let day = Date.parse(startDate);
  let remainingCount = dayCount;
  while (remainingCount > 0) {
    day += DAY_MS;
    if (isOpen(day)) remainingCount -= 1;
  }
  return formatDay(day);
}
