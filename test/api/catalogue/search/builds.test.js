import { createCustomer, createOrder } from '../../../support/factories.js';
import { buildGoodsLine, createHob } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient, importCategories } from './searchClient.js';

const shop = setUpShop();
const { getList, listSkus } = createSearchClient(shop);

const categoryId = 'category-0';
const buildSize = (w) => ({ w, d: 700, h: 900 });
const buildSelect = (id, choices) => ({
  id,
  name: id,
  kind: 'select',
  choices: choices.map((choice) => ({ label: choice.id, ...choice })),
});

const GRIDDLE = {
  sku: 'GRIDDLE',
  title: 'Griddle',
  powerType: 'electric',
  options: [buildSelect('model', [{ id: 'narrow' }, { id: 'wide' }, { id: 'gas' }])],
  variants: [
    {
      sku: 'GRIDDLE-600',
      choiceIds: ['narrow'],
      dimensionsMm: buildSize(600),
      electricalSupply: 'plug',
      depotStock: { glasgow: 1 },
    },
    {
      sku: 'GRIDDLE-900',
      choiceIds: ['wide'],
      dimensionsMm: buildSize(900),
      electricalSupply: 'threePhase',
      stock: 3,
    },
    { sku: 'GRIDDLE-GAS', choiceIds: ['gas'], powerType: 'gas' },
  ],
};

const WARMER = {
  sku: 'WARMER',
  title: 'Warmer',
  dimensionsMm: buildSize(500),
  options: [
    buildSelect('cabinet', [{ id: 'single' }, { id: 'double', widthDeltaMm: 400 }]),
    buildSelect('supply', [
      { id: 'plug', electricalSupply: 'plug' },
      { id: 'three', electricalSupply: 'threePhase', excludes: ['single'] },
    ]),
  ],
};

beforeAll(() => importCategories(shop, { Cooking: [GRIDDLE, WARMER] }));

test.each([
  [{ maxWidthMm: 600, electricalSupply: 'plug' }, ['GRIDDLE', 'WARMER']],
  [{ maxWidthMm: 600, electricalSupply: 'threePhase' }, []],
  [{ maxWidthMm: 900, electricalSupply: 'threePhase' }, ['GRIDDLE', 'WARMER']],
  [{ maxWidthMm: 600, inStock: true }, []],
  [{ maxWidthMm: 600, depotId: 'glasgow' }, ['GRIDDLE']],
  [{ electricalSupply: 'plug', inStock: true }, []],
  [{ electricalSupply: 'threePhase', inStock: true, maxWidthMm: 900 }, ['GRIDDLE']],
  [{ inStock: true, depotId: 'glasgow' }, []],
  [{ powerType: 'gas' }, ['GRIDDLE']],
  [{ powerType: 'gas', inStock: true }, []],
  [{ q: 'griddle', electricalSupply: 'plug', inStock: true }, []],
])('one build passes all of %j', async (filters, expectedSkus) => {
  expect(await listSkus({ categoryId, ...filters })).toEqual(expectedSkus);
});

test.each([
  { maxWidthMm: 600 },
  { inStock: true },
  { electricalSupply: 'plug', depotId: 'glasgow' },
  { q: 'griddle', powerType: 'gas' },
])('with %j, each facet counts the results of selecting it', async (filters) => {
  const { facets } = await getList({ categoryId, ...filters, facets: true });
  const selections = [
    ['powerType', 'gas'],
    ['powerType', 'electric'],
    ['electricalSupply', 'plug'],
    ['electricalSupply', 'threePhase'],
    ['inStock', true],
    ['depotId', 'glasgow'],
  ];
  for (const [name, value] of selections) {
    const { totalCount } = await getList({ categoryId, ...filters, [name]: value });
    expect(facets[name].find((facet) => facet.value === value) ?? { value, count: 0 }).toEqual({
      value,
      count: totalCount,
    });
  }
});

test('a product is of unknown size only if the build that passes the other filters is', async () => {
  const countUnknownSizes = async (filters) =>
    (await getList({ categoryId, maxWidthMm: 600, ...filters })).unknownSizeCount;
  expect(await countUnknownSizes({ powerType: 'gas' })).toBe(1);
  expect(await countUnknownSizes({ inStock: true })).toBe(0);
});

test('an order that sells out the only build that fits removes the family at once', async () => {
  const hob = await createHob(shop, {
    brand: 'Narrow',
    natural: { stock: 1, dimensionsMm: buildSize(600) },
    lpg: { stock: 5, dimensionsMm: buildSize(900) },
  });
  const filters = { brand: 'Narrow', maxWidthMm: 600, inStock: true };
  expect(await listSkus(filters)).toEqual([hob.sku]);
  await createOrder(await createCustomer(shop), [buildGoodsLine(hob, 1, 'natural')]);
  expect(await listSkus(filters)).toEqual([]);
});
