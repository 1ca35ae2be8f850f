/** Days are UTC midnights in milliseconds, which are much faster to step through than Luxon's dates. */

export const DAY_MS = 86_400_000;

export const isWeekend = (day) => new Date(day).getUTCDay() % 6 === 0;

/** The anonymous Gregorian computus. */
function calculateEasterSunday(year) {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const fullMoonOffset = (19 * metonicYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const sundayOffset =
    (32 + 2 * (century % 4) + 2 * Math.floor(yearOfCentury / 4) - fullMoonOffset - (yearOfCentury % 4)) % 7;
  const weekCorrection = Math.floor((metonicYear + 11 * fullMoonOffset + 22 * sundayOffset) / 451);
  return Date.UTC(year, 2, 22 + fullMoonOffset + sundayOffset - 7 * weekCorrection);
}

function findMondayFrom(day) {
  return day + ((8 - new Date(day).getUTCDay()) % 7) * DAY_MS;
}

function findWeekdayFrom(day) {
  return isWeekend(day) ? findMondayFrom(day) : day;
}

/** A holiday on a weekend moves to the next weekday that is not a holiday already. */
function listBankHolidays(year) {
  const easterSunday = calculateEasterSunday(year);
  const christmasHoliday = findWeekdayFrom(Date.UTC(year, 11, 25));
  return [
    findWeekdayFrom(Date.UTC(year, 0, 1)),
    easterSunday - 2 * DAY_MS,
    easterSunday + DAY_MS,
    findMondayFrom(Date.UTC(year, 4, 1)),
    findMondayFrom(Date.UTC(year, 4, 25)),
    findMondayFrom(Date.UTC(year, 7, 25)),
    christmasHoliday,
    findWeekdayFrom(christmasHoliday + DAY_MS),
  ];
}

const holidaysByYear = new Map();

/** Covers the eight regular bank holidays of England and Wales. */
export function isBankHoliday(day) {
  const year = new Date(day).getUTCFullYear();
  if (!holidaysByYear.has(year)) holidaysByYear.set(year, listBankHolidays(year));
  return holidaysByYear.get(year).includes(day);
}
