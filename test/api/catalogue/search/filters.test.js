import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { readSuccessBody } from '../../../support/apiClient.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient } from './searchClient.js';

const shop = setUpShop();
const { getList, listSkus } = createSearchClient(shop);

const buildSelect = (choices) => ({
  id: 'model',
  name: 'Model',
  kind: 'select',
  choices: choices.map((choice, index) => ({ id: `c${index}`, label: `Choice ${index}`, ...choice })),
});

const CATEGORIES = [
  { id: 'cold', name: 'Cold' },
  { id: 'kitchen', name: 'Kitchen', parentId: 'cold' },
  { id: 'bar', name: 'Bar', parentId: 'cold' },
  { id: 'empty', name: 'Empty' },
];
const PRODUCTS = [
  {
    sku: 'A',
    priceExVatPence: 50_000,
    sale: { priceExVatPence: 25_000, startsOn: '2031-01-10', endsOn: '2031-01-20' },
    dimensionsMm: { w: 600, d: 600, h: 850 },
    electricalSupply: 'plug',
    depotStock: { leeds: 1 },
    additionalCategoryIds: ['bar'],
  },
  {
    sku: 'B',
    options: [buildSelect([{ electricalSupply: 'plug' }, { electricalSupply: 'threePhase' }])],
    variants: [
      { sku: 'B0', choiceIds: ['c0'], priceExVatPence: 70_000, dimensionsMm: { w: 500, d: 600, h: 1800 } },
      {
        sku: 'B1',
        choiceIds: ['c1'],
        priceExVatPence: 80_000,
        sale: { priceExVatPence: 20_000, startsOn: '2031-07-10', endsOn: '2031-07-20' },
        dimensionsMm: { w: 900, d: 600, h: 850 },
        depotStock: { bristol: 2, leeds: 1 },
      },
    ],
  },
  { sku: 'C', priceExVatPence: 30_000 },
  {
    sku: 'D',
    priceExVatPence: 10_000,
    dimensionsMm: { w: 1200, d: 700, h: 900 },
    options: [buildSelect([{ priceDeltaPence: 90_000 }, { priceDeltaPence: 150_000 }])],
  },
].map((product) => ({ title: 'Fridge', categoryId: 'kitchen', ...product }));

const mapCounts = (facet) => Object.fromEntries(facet.map(({ value, count }) => [value, count]));

beforeAll(() => importCatalogue(shop.context, { categories: CATEGORIES, products: PRODUCTS }));

describe.each([{ categoryId: 'cold' }, { q: 'fridge' }])('the list of %j', (scope) => {
  const joinSkus = async (query) => (await listSkus({ ...scope, sort: 'priceAsc', ...query })).join('');

  test.each([
    [{}, 'CABD'],
    [{ maxPricePence: 99_999 }, 'CAB'],
    [{ minPricePence: 100_000 }, 'D'],
    [{ maxWidthMm: 600 }, 'AB'],
    [{ maxHeightMm: 850 }, 'AB'],
    [{ maxWidthMm: 600, maxHeightMm: 850 }, 'A'],
    [{ maxDepthMm: 599 }, ''],
    [{ electricalSupply: 'plug' }, 'AB'],
    [{ electricalSupply: ['singlePhase', 'threePhase'] }, 'B'],
    [{ depotId: 'bristol' }, 'B'],
    [{ depotId: 'glasgow' }, ''],
  ])('with %j is %j', async (filters, expectedSkus) => {
    expect(await joinSkus(filters)).toBe(expectedSkus);
  });

  test('counts the products that a size filter left out because their size is unknown', async () => {
    expect((await getList({ ...scope, maxWidthMm: 600 })).unknownSizeCount).toBe(1);
    expect((await getList({ ...scope, maxWidthMm: 600, minPricePence: 40_000 })).unknownSizeCount).toBe(0);
    expect((await getList(scope)).unknownSizeCount).toBeUndefined();
  });

  test('counts a family, and a product in two categories, once in each facet', async () => {
    shop.clock.setTime('2031-01-15T12:00:00Z');
    const { facets, totalCount } = await getList({ ...scope, facets: true, depotId: 'leeds' });
    expect(totalCount).toBe(2);
    expect(mapCounts(facets.categoryId)).toEqual({ kitchen: 2, bar: 1 });
    expect(mapCounts(facets.subcategoryId)).toEqual({ cold: 2, kitchen: 2, bar: 1 });
    expect(mapCounts(facets.electricalSupply)).toEqual({ plug: 1, threePhase: 1 });
    expect(mapCounts(facets.depotId)).toEqual({ leeds: 2, bristol: 1 });
    expect(mapCounts(facets.onSale)).toEqual({ true: 1, false: 1 });
  });

  test.each([
    ['2031-01-09T23:59:59.999Z', '', 30_000],
    ['2031-01-10T00:00:00.000Z', 'A', 25_000],
    ['2031-01-20T23:59:59.999Z', 'A', 25_000],
    ['2031-01-21T00:00:00.000Z', '', 30_000],
    ['2031-07-09T22:59:59.999Z', '', 30_000],
    ['2031-07-09T23:00:00.000Z', 'B', 20_000],
    ['2031-07-20T22:59:59.999Z', 'B', 20_000],
    ['2031-07-20T23:00:00.000Z', '', 30_000],
  ])(
    'at %s has %j on sale, and shows, sorts and filters by that price',
    async (time, saleSkus, lowestPence) => {
      shop.clock.setTime(time);
      expect(await joinSkus({ onSale: true })).toBe(saleSkus);
      expect(await joinSkus({ maxPricePence: 29_999 })).toBe(saleSkus);
      expect((await getList({ ...scope, sort: 'priceAsc' })).items[0].minPriceExVatPence).toBe(lowestPence);
    },
  );
});

test('a category counts the products below it once, and follows a move', async () => {
  async function getProductCounts() {
    const { items } = await readSuccessBody(shop.guest.get('/categories'));
    return Object.fromEntries(items.map(({ id, productCount }) => [id, productCount]));
  }
  expect(await getProductCounts()).toEqual({ cold: 4, kitchen: 4, bar: 1, empty: 0 });
  expect(await listSkus({ categoryId: 'bar' })).toEqual(['A']);

  await importCatalogue(shop.context, { products: [{ sku: 'C', categoryId: 'bar' }] });
  expect(await getProductCounts()).toEqual({ cold: 4, kitchen: 3, bar: 2, empty: 0 });
  await importCatalogue(shop.context, {
    categories: [{ id: 'bar', name: 'Bar', parentId: 'empty' }],
    products: [],
  });
  expect(await getProductCounts()).toEqual({ cold: 3, kitchen: 3, bar: 2, empty: 2 });
});
