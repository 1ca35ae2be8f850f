import { calculateYearlyCostPence, formatYearlyCost } from '../../../domain/catalogue/runningCost.js';

test.each([
  [3, 8, 30, '£2,628'],
  [0.25, 8, 24.5, '£179'],
  [0.01, 2, 24.5, '£1.79'],
])('%d kW for %d hours a day at %dp costs %s a year', (powerKw, dutyHoursPerDay, kwhPricePence, expected) => {
  expect(formatYearlyCost(calculateYearlyCostPence({ powerKw, dutyHoursPerDay }, kwhPricePence))).toBe(
    expected,
  );
});

test.each([
  ['the kWh price is unset', { powerKw: 3, dutyHoursPerDay: 8 }, null],
  ['the hours are missing', { powerKw: 3, dutyHoursPerDay: null }, 30],
  ['the appliance burns only gas', { powerKw: null, gasKw: 42, dutyHoursPerDay: 3 }, 30],
])('there is no cost when %s', (_, product, kwhPricePence) => {
  expect(calculateYearlyCostPence(product, kwhPricePence)).toBeNull();
});
