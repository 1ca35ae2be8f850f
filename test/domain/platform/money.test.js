import fc from 'fast-check';
import {
  addVat,
  calculateTotals,
  calculateVat,
  calculateVatBreakdown,
  formatDecimalPounds,
  formatPence,
  formatPenceDelta,
  parsePounds,
} from '../../../domain/platform/money.js';

const buildLine = (qty, unitExVatPence, vatRate = 0.2) => ({ qty, unitExVatPence, vatRate });
const penceArbitrary = fc.integer({ min: 0, max: 2_000_000_000 });

describe('calculateTotals', () => {
  test.each([
    ['36 × £1.66', [buildLine(36, 166)], 0, 1195, 7171],
    ['10 × £31.86', [buildLine(10, 3186)], 0, 6372, 38_232],
    ['three lines of £10.02', Array(3).fill(buildLine(1, 1002)), 0, 601, 3607],
    ['£24.99 with £7.50 delivery', [buildLine(1, 2499)], 750, 650, 3899],
    [
      '£90 zero-rated, £5 standard and delivery',
      [buildLine(1, 9000, 0), buildLine(1, 500)],
      750,
      108,
      10_358,
    ],
    ['no lines', [], 0, 0, 0],
  ])('rounds VAT once for %s', (name, lines, delivery, vat, total) => {
    expect(calculateTotals(lines, delivery)).toEqual({
      subtotal: total - vat - delivery,
      delivery,
      vat,
      total,
    });
  });

  test('rounds each rate separately and apportions delivery by net value', () => {
    const lines = [buildLine(1, 1010, 0.05), buildLine(1, 500, 0), buildLine(1, 1003)];
    expect(calculateVatBreakdown(lines, 750)).toEqual([
      { vatRate: 0.2, netPence: 1302, vatPence: 260 },
      { vatRate: 0.05, netPence: 1312, vatPence: 66 },
      { vatRate: 0, netPence: 649, vatPence: 0 },
    ]);
  });

  test('£90 zero-rated, £5 standard and £7.50 delivery have £1.08 of VAT', () => {
    expect(calculateTotals([buildLine(1, 9000, 0), buildLine(1, 500)], 750).vat).toBe(108);
  });

  test('the shares of delivery sum to the charge', () => {
    const lineArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 99 }), fc.nat(5_000_000), fc.constantFrom(0, 0.05, 0.2))
      .map((values) => buildLine(...values));
    const property = fc.property(
      fc.array(lineArbitrary, { minLength: 1 }),
      fc.nat(20_000),
      (lines, delivery) => {
        const netPence = calculateVatBreakdown(lines, delivery).reduce((sum, rate) => sum + rate.netPence, 0);
        expect(netPence).toBe(calculateTotals(lines, delivery).subtotal + delivery);
      },
    );
    fc.assert(property);
  });
});

describe('calculateVat', () => {
  test('rounds half a penny up', () => {
    expect(addVat(180, 0.175)).toBe(212);
    expect(addVat(3186, 0.2)).toBe(3823);
  });

  test('agrees with integer arithmetic', () => {
    const property = fc.property(
      penceArbitrary,
      fc.integer({ min: 0, max: 10_000 }),
      (pence, basisPoints) => {
        const expectedVat = (BigInt(pence) * BigInt(basisPoints) + 5000n) / 10_000n;
        expect(calculateVat(pence, basisPoints / 10_000)).toBe(Number(expectedVat));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('pounds as text', () => {
  test.each([
    ['1299', 129_900],
    ['1299.5', 129_950],
    [' £1,299.00 ', 129_900],
    ['19.99', 1999],
    ['0', 0],
  ])('parses %j', (text, pence) => expect(parsePounds(text)).toBe(pence));

  test.each(['', '-5', '1.234', '1,29', '12,34.00', '1e3', 'POA'])('refuses %j', (text) => {
    expect(parsePounds(text)).toBeNull();
  });

  test('parses what it formats', () => {
    const property = fc.property(penceArbitrary, (pence) => {
      expect([formatPence(pence), formatDecimalPounds(pence)].map(parsePounds)).toEqual([pence, pence]);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('signs a difference', () => {
    expect([6000, -250].map(formatPenceDelta)).toEqual(['+£60.00', '−£2.50']);
  });
});
