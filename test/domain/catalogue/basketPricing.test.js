import { buildQuoteLines, getStockDemand, priceLines } from '../../../domain/catalogue/basketPricing.js';

const PRODUCT = {
  id: 'fryer',
  sku: 'FRY',
  title: 'Fryer',
  priceExVatPence: 5000,
  vatRate: 0.2,
  stock: 3,
  images: [],
  options: [],
  variants: [],
};
const DELIVERY = { fulfilment: 'delivery' };
const buildLine = (fields) => ({ productId: 'fryer', qty: 1, selections: [], ...fields });

describe('priceLines', () => {
  test.each([
    ['an unknown product', { id: 'other' }],
    ['a discontinued product', { isDiscontinued: true }],
    ['a quote-only product', { priceExVatPence: null }],
  ])('leaves %s without a price', (name, fields) => {
    expect(priceLines([buildLine()], [{ ...PRODUCT, ...fields }], DELIVERY)).toMatchObject({
      lines: [{ unitExVatPence: null }],
      changes: [{ lineIndex: 0, kind: 'unavailable' }],
    });
  });

  test('checks stock against the sum of the lines of a product', () => {
    const { changes } = priceLines([buildLine({ qty: 2 }), buildLine({ qty: 2 })], [PRODUCT], DELIVERY);
    expect(changes).toMatchObject([0, 1].map((lineIndex) => ({ lineIndex, kind: 'stock', availableQty: 3 })));
  });

  test('sells a made-to-order product without stock, for delivery only', () => {
    const products = [{ ...PRODUCT, stock: 0, isMadeToOrder: true }];
    const { lines, changes } = priceLines([buildLine()], products, DELIVERY);
    expect([changes, getStockDemand(lines).size]).toEqual([[], 0]);
    expect(priceLines([buildLine()], products, { fulfilment: 'collect' }).changes).toMatchObject([
      { kind: 'stock' },
    ]);
  });

  test.each([4000, 0])('uses a quoted price of %d', (quotedUnitExVatPence) => {
    expect(priceLines([buildLine({ quotedUnitExVatPence })], [PRODUCT], DELIVERY)).toMatchObject({
      lines: [{ unitExVatPence: quotedUnitExVatPence }],
      changes: [],
    });
  });
});

test('buildQuoteLines needs no stock and ignores the requested price', () => {
  expect(buildQuoteLines([buildLine({ qty: 20, unitExVatPence: 1 })], [PRODUCT])).toMatchObject({
    lines: [{ qty: 20, unitExVatPence: null, listUnitExVatPence: 5000 }],
    changes: [],
  });
});
