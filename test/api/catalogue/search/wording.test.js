import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient } from './searchClient.js';

const shop = setUpShop();

const CATEGORIES = [
  { id: 'other', name: 'Kitchen' },
  { id: 'drinks', name: 'Beverages' },
  { id: 'coffee', name: 'Coffee machines', parentId: 'drinks' },
];
const GAS_TYPE = {
  id: 'gas',
  name: 'Gas type',
  kind: 'select',
  choices: [
    { id: 'natural', label: 'Natural' },
    { id: 'lpg', label: 'LPG' },
  ],
};
const PRODUCTS = [
  { sku: 'R-1', title: 'Six-burner range', powerType: 'gas', options: [GAS_TYPE] },
  { sku: 'R-2', title: '4 burner range, 600 mm', powerType: 'electric' },
  { sku: 'F-1', title: 'Twin tank fryer, 18 litres' },
  { sku: 'F-2', title: 'Fryer 8L' },
  { sku: 'T-1', title: 'Wall table with undershelf, 1,200 mm' },
  { sku: 'P-1', title: 'Stockpot' },
  { sku: 'B-1', title: 'Wet bain-marie' },
  { sku: 'C-1', title: 'Bottle cooler', reviews: [{ authorDisplay: 'Test Chef', rating: 5 }] },
  { sku: 'C-2', title: 'Upright fridge' },
  { sku: 'E-1', title: 'Two-group espresso maker', categoryId: 'coffee' },
  { sku: 'W-1', title: 'Food waste sack' },
  { sku: 'W-3', title: 'Parasol base' },
  { sku: 'W-4', title: 'Sign base' },
  { sku: 'W-2', title: 'Cheesecake ring' },
  { sku: 'S-1', title: 'Door gasket', type: 'spare', compatibleWith: ['C-2'] },
].map((product) => ({ categoryId: 'other', ...product }));

const { getList, listSkus } = createSearchClient(shop);

beforeAll(() => importCatalogue(shop.context, { categories: CATEGORIES, products: PRODUCTS }));

test.each([
  ['6 burner', 'R-1'],
  ['four ring cooker', 'R-2'],
  ['double fryer', 'F-1'],
  ['18l fryer', 'F-1'],
  ['8 litre fryer', 'F-2'],
  ['1200mm table', 'T-1'],
  ['table 1,200', 'T-1'],
  ['60cm range', 'R-2'],
  ['bainmarie', 'B-1'],
  ['bain maries', 'B-1'],
  ['stock pot', 'P-1'],
  ['cheese cake', 'W-2'],
  ['electric range', 'R-2'],
  ['propane', 'R-1'],
  ['coffee machine', 'E-1'],
  ['beverages', 'E-1'],
  ['fridge', 'C-2'],
  ['beer fri', 'C-1'],
  ['cheap commercial fridge', 'C-2'],
  ['door seal for my fridge', 'S-1'],
])('finds %j as typed', async (q, expectedSku) => {
  const { items, correctedQuery } = await getList({ q });
  expect(items[0].sku).toBe(expectedSku);
  expect(correctedQuery).toBeUndefined();
});

test.each([
  ['marvellous twin fryr', 'twin fryer', ['F-1', 'F-2']],
  ['bane marie', 'bain marie', ['B-1']],
  ['foodwaste', 'food waste', ['W-1']],
  ['xylophone 600', undefined, []],
  ['fryer-9000', undefined, []],
])('reads %j as %j', async (q, expectedQuery, expectedSkus) => {
  expect(await listSkus({ q })).toEqual(expectedSkus);
  expect((await getList({ q })).correctedQuery).toBe(expectedQuery);
});

test('finds spares by the SKU and the name of their model', async () => {
  expect(await listSkus({ q: 'c-2' })).toEqual(['C-2', 'S-1']);
  expect(await listSkus({ q: 'fridge', type: 'spare' })).toEqual(['S-1']);
});

test("a spare follows its model's new title", async () => {
  const model = { sku: 'M-1', title: 'Rotisserie', categoryId: 'other' };
  const spare = { sku: 'S-2', title: 'Spit', categoryId: 'other', type: 'spare', compatibleWith: ['M-1'] };
  await importCatalogue(shop.context, { products: [model, spare] });
  await importCatalogue(shop.context, { products: [{ ...model, title: 'Roaster' }] });
  expect(await listSkus({ q: 'roaster' })).toEqual(['M-1', 'S-2']);
  expect(await listSkus({ q: 'rotisserie' })).toEqual([]);
});

test("a product follows its category's new name", async () => {
  const products = [{ sku: 'K-1', title: 'Cleaver', categoryId: 'blades' }];
  await importCatalogue(shop.context, { categories: [{ id: 'blades', name: 'Knives' }], products });
  await importCatalogue(shop.context, { categories: [{ id: 'blades', name: 'Butchery' }], products });
  expect(await listSkus({ q: 'butchery' })).toEqual(['K-1']);
});
