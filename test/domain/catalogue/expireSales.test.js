import { assembleProduct } from '../../../domain/catalogue/assembleProduct.js';
import { expireProductSales, findFirstSaleEnd } from '../../../domain/catalogue/expireSales.js';

const SOURCE = {
  sku: 'HOB',
  options: [
    { id: 'gas', kind: 'select', choices: [{ id: 'natural' }, { id: 'lpg' }] },
    { id: 'fitting', kind: 'addon', choices: [{ id: 'hose', productSku: 'HOSE', productQty: 2 }] },
  ],
  variants: [
    {
      sku: 'HOB-N',
      choiceIds: ['natural'],
      priceExVatPence: 1000,
      sale: { priceExVatPence: 900, endsOn: '2027-03-20' },
    },
    {
      sku: 'HOB-P',
      choiceIds: ['lpg'],
      priceExVatPence: 1200,
      sale: { priceExVatPence: 800, endsOn: '2027-03-10' },
    },
  ],
  linkedProducts: [{ sku: 'HOSE', priceExVatPence: 50, sale: { priceExVatPence: 40, endsOn: '2027-03-05' } }],
};
const CACHED_PRODUCT = assembleProduct(SOURCE, '2027-03-01');

test('the first sale to end may be that of a linked product', () => {
  expect(findFirstSaleEnd(CACHED_PRODUCT)).toBe('2027-03-05');
  expect(findFirstSaleEnd(assembleProduct(SOURCE, '2027-03-21'))).toBeNull();
});

test.each([
  ['2027-03-05', 800, 1200],
  ['2027-03-06', 800, 1200],
  ['2027-03-11', 900, 1000],
  ['2027-03-21', 1000, null],
])(
  'on %s a cached product has the prices of a fresh one',
  (date, minPriceExVatPence, regularMinPriceExVatPence) => {
    expect(expireProductSales(CACHED_PRODUCT, date)).toEqual({
      ...assembleProduct(SOURCE, date),
      minPriceExVatPence,
      regularMinPriceExVatPence,
      hasPriceRange: true,
      isOnSale: regularMinPriceExVatPence !== null,
    });
  },
);
