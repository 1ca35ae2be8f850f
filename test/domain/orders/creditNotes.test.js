import fc from 'fast-check';
import {
  buildLineCredit,
  buildOrderCredit,
  buildRemainderCredit,
  buildRemovalCredit,
  listCreditableLines,
} from '../../../domain/orders/creditNotes.js';
import {
  calculateUncreditedPence,
  listChargedLines,
  sumGrossPence,
} from '../../../domain/orders/invoices.js';
import { calculateSubtotal, calculateVatBreakdown } from '../../../domain/platform/money.js';

const SLICERS = { lineId: 'slicer', title: 'Slicer', qty: 3, unitExVatPence: 30_000, vatRate: 0.2 };
const BOOK = { lineId: 'book', title: 'Book', qty: 1, unitExVatPence: 9000, vatRate: 0 };

const buildInvoice = (lines, deliveryPence = 0) => ({
  lines,
  vatBreakdown: calculateVatBreakdown(lines, deliveryPence),
});
const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

function removeSlicerAfterCredit(amountPence) {
  const invoices = [buildInvoice([SLICERS, BOOK])];
  invoices.push(buildLineCredit(invoices, { lineId: 'slicer', amountPence }));
  return buildRemovalCredit(invoices, new Map([['slicer', 2]]));
}

test('a removed unit is credited less its share of an earlier part credit', () => {
  expect(removeSlicerAfterCredit(3600).lines).toMatchObject([
    { title: 'Slicer', qty: 1, unitExVatPence: 30_000 },
    { title: 'Less earlier credit for Slicer', unitExVatPence: -1000 },
  ]);
});

test('a unit that a credit note already names is removed without another credit', () => {
  expect(removeSlicerAfterCredit(36_000)).toEqual({ lines: [], vatBreakdown: [] });
});

test('an invoice that taxed all its delivery at the highest rate is shown and credited that way', () => {
  const vatBreakdown = [
    { vatRate: 0.2, netPence: 90_750, vatPence: 18_150 },
    { vatRate: 0, netPence: 9000, vatPence: 0 },
  ];
  const invoice = { lines: [SLICERS, BOOK], vatBreakdown };
  expect(listChargedLines(invoice).slice(2)).toMatchObject([{ unitExVatPence: 750, vatRate: 0.2 }]);
  expect(buildLineCredit([invoice], { lineId: 'delivery', amountPence: 900 }).vatBreakdown).toEqual([
    { vatRate: 0.2, netPence: 750, vatPence: 150 },
  ]);
});

/** Each builds a valid credit from the arbitrary integers `index` and `size`, or returns undefined. */
const CREDIT_BUILDERS = [
  (invoices, { size }) =>
    buildOrderCredit(invoices, { amountPence: Math.min(size, calculateUncreditedPence(invoices)) }),
  (invoices, { index, size }) => {
    const lines = listCreditableLines(invoices);
    const line = lines[index % lines.length];
    return line && buildLineCredit(invoices, { ...line, amountPence: Math.min(size, line.remainingPence) });
  },
  (invoices, { index, size }) =>
    buildRemovalCredit(
      invoices,
      new Map(invoices[0].lines.slice(index % 3).map((line) => [line.lineId, size % line.qty])),
    ),
];

test('any series of refunds and removals has lines that add up, and credits each rate exactly', () => {
  const lineArbitrary = fc.record({
    unitExVatPence: fc.oneof(fc.nat(20), fc.nat(5_000_000)),
    qty: fc.integer({ min: 1, max: 99 }),
    vatRate: fc.constantFrom(0.2, 0.05, 0),
  });
  const stepArbitrary = fc.record({
    buildCredit: fc.constantFrom(...CREDIT_BUILDERS),
    index: fc.nat(),
    size: fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 5_000_000 })),
  });
  const property = fc.property(
    fc.array(lineArbitrary, { minLength: 1 }),
    fc.array(stepArbitrary),
    (lines, steps) => {
      const invoice = buildInvoice(
        lines.map((line, index) => ({ ...line, lineId: `line-${index}`, title: 'Pan' })),
        750,
      );
      const credits = [];
      for (const step of [...steps, { buildCredit: buildRemainderCredit }]) {
        const credit = step.buildCredit([invoice, ...credits], step);
        if (!credit || sumGrossPence(credit.vatBreakdown) === 0) continue;
        expect(calculateSubtotal(credit.lines)).toBe(sumField(credit.vatBreakdown, 'netPence'));
        expect(credit.vatBreakdown.filter((rate) => rate.netPence < 0 || rate.vatPence < 0)).toEqual([]);
        credits.push(credit);
      }
      for (const { vatRate, ...expected } of invoice.vatBreakdown) {
        const rates = credits
          .flatMap((credit) => credit.vatBreakdown)
          .filter((rate) => rate.vatRate === vatRate);
        expect({ netPence: sumField(rates, 'netPence'), vatPence: sumField(rates, 'vatPence') }).toEqual(
          expected,
        );
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
