import fc from 'fast-check';
import {
  allocateCredit,
  calculateUncreditedBreakdown,
  formatVatRate,
  sumGrossPence,
} from '../../../domain/orders/invoices.js';
import { calculateVatBreakdown } from '../../../domain/platform/money.js';

const lineArbitrary = fc.record({
  unitExVatPence: fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 50_000_000 })),
  qty: fc.integer({ min: 1, max: 99 }),
  vatRate: fc.constantFrom(0.2, 0.05, 0),
});

test('a credit of £120.00 at 20% is £100.00 plus £20.00 VAT', () => {
  expect(allocateCredit([{ vatRate: 0.2, netPence: 31_860, vatPence: 6372 }], 12_000)).toEqual([
    { vatRate: 0.2, netPence: 10_000, vatPence: 2000 },
  ]);
});

test('any series of credits sums exactly to the net and VAT of each rate of the invoice', () => {
  const creditsArbitrary = fc.array(fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1 })));
  const property = fc.property(
    fc.array(lineArbitrary, { minLength: 1 }),
    creditsArbitrary,
    (lines, amounts) => {
      const invoices = [{ vatBreakdown: calculateVatBreakdown(lines, 750) }];
      for (const requestedPence of [...amounts, Infinity]) {
        const uncreditedBreakdown = calculateUncreditedBreakdown(invoices);
        const amountPence = Math.min(requestedPence, sumGrossPence(uncreditedBreakdown));
        const vatBreakdown = allocateCredit(uncreditedBreakdown, amountPence);
        expect(sumGrossPence(vatBreakdown)).toBe(amountPence);
        expect(vatBreakdown.filter((rate) => rate.netPence < 0 || rate.vatPence < 0)).toEqual([]);
        invoices.push({ vatBreakdown });
      }
      const credits = invoices.slice(1).flatMap((creditNote) => creditNote.vatBreakdown);
      for (const { vatRate, ...expected } of invoices[0].vatBreakdown) {
        const sumField = (field) =>
          credits.filter((rate) => rate.vatRate === vatRate).reduce((sum, rate) => sum + rate[field], 0);
        expect({ netPence: sumField('netPence'), vatPence: sumField('vatPence') }).toEqual(expected);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  [0.2, '20%'],
  [0.175, '17.5%'],
  [0.07, '7%'],
  [0, '0%'],
])('formatVatRate(%d) is %s', (vatRate, expected) => {
  expect(formatVatRate(vatRate)).toBe(expected);
});
