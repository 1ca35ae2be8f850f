import { addDays, isWorkingDay } from '../../../domain/shop/calendar.js';

test.each([
  [2021, '01-01 04-02 04-05 05-03 05-31 08-30 12-27 12-28'],
  [2026, '01-01 04-03 04-06 05-04 05-25 08-31 12-25 12-28'],
  [2027, '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28'],
  [2028, '01-03 04-14 04-17 05-01 05-29 08-28 12-25 12-26'],
  [2033, '01-03 04-15 04-18 05-02 05-30 08-29 12-26 12-27'],
  [2038, '01-01 04-23 04-26 05-03 05-31 08-30 12-27 12-28'],
  [2049, '01-01 04-16 04-19 05-03 05-31 08-30 12-27 12-28'],
])('the non-working weekdays of %i are %s', (year, expectedDays) => {
  const days = Array.from({ length: 365 }, (_, index) => addDays(`${year}-01-01`, index))
    .filter((date) => ![0, 6].includes(new Date(date).getUTCDay()))
    .filter((date) => !isWorkingDay({ nonWorkingDates: [] }, date))
    .map((date) => date.slice(5));
  expect(days.join(' ')).toBe(expectedDays);
});
