import fc from 'fast-check';
import {
  buildOrderCredit,
  buildRemainderCredit,
  buildRemovalCredit,
} from '../../../domain/orders/creditNotes.js';
import { calculateCreditedPence, sumGrossPence } from '../../../domain/orders/invoices.js';
import {
  buildAssignedRemovalCredit,
  calculateUnassignedPence,
} from '../../../domain/orders/unassignedCredit.js';
import { calculateSubtotal, calculateVatBreakdown } from '../../../domain/platform/money.js';

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

const invoiceArbitrary = fc
  .array(
    fc.record({
      unitExVatPence: fc.integer({ min: 1, max: 500_000 }),
      qty: fc.integer({ min: 1, max: 5 }),
      vatRate: fc.constantFrom(0.2, 0.05, 0),
    }),
    { minLength: 2, maxLength: 4 },
  )
  .map((records) => {
    const lines = records.map((line, index) => ({ ...line, lineId: `line-${index}`, title: 'Pan' }));
    return { lines, vatBreakdown: calculateVatBreakdown(lines, 750) };
  });

test('an earlier credit and the removal set against it total the larger of the two, and overcredit no rate', () => {
  const property = fc.property(invoiceArbitrary, fc.nat(), fc.nat(), (invoice, amountSeed, qtySeed) => {
    const amountPence = 1 + (amountSeed % (sumGrossPence(invoice.vatBreakdown) - 1));
    const keptQuantities = new Map([['line-0', qtySeed % invoice.lines[0].qty]]);
    const unitsPence = sumGrossPence(buildRemovalCredit([invoice], keptQuantities).vatBreakdown);
    const invoices = [invoice, buildOrderCredit([invoice], { amountPence })];

    const credit = buildAssignedRemovalCredit(invoices, keptQuantities);
    invoices.push(credit);
    expect(calculateSubtotal(credit.lines)).toBe(sumField(credit.vatBreakdown, 'netPence'));
    expect(calculateCreditedPence(invoices)).toBe(Math.max(amountPence, unitsPence));
    expect(calculateUnassignedPence(invoices)).toBe(Math.max(0, amountPence - unitsPence));

    const entries = [...invoices.slice(1), buildRemainderCredit(invoices)].flatMap(
      (note) => note.vatBreakdown,
    );
    for (const { vatRate, ...expected } of invoice.vatBreakdown) {
      const rates = entries.filter((rate) => rate.vatRate === vatRate);
      expect({ netPence: sumField(rates, 'netPence'), vatPence: sumField(rates, 'vatPence') }).toEqual(
        expected,
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
