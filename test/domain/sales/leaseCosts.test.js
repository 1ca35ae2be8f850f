import { findLowestLeaseCost, listLeaseCosts } from '../../../domain/sales/leaseCosts.js';

const RATES = [
  { termMonths: 60, monthlyPencePerThousand: 2360 },
  { termMonths: 24, monthlyPencePerThousand: 4980 },
];

test('lists the weekly, monthly and total cost of each term', () => {
  expect(listLeaseCosts(RATES, 236_499)).toEqual([
    { termMonths: 24, weeklyPence: 2718, monthlyPence: 11_778, totalPence: 282_672 },
    { termMonths: 60, weeklyPence: 1288, monthlyPence: 5581, totalPence: 334_860 },
  ]);
});

test('the lowest cost exists from £1,000, when there are rates', () => {
  expect(findLowestLeaseCost(RATES, 100_000)).toMatchObject({ termMonths: 60, weeklyPence: 545 });
  expect(findLowestLeaseCost(RATES, 99_999)).toBeUndefined();
  expect(findLowestLeaseCost(RATES, null)).toBeUndefined();
  expect(findLowestLeaseCost([], 100_000)).toBeUndefined();
});
