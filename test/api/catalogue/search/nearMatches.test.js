import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient, importCategories } from './searchClient.js';

const shop = setUpShop();
const { getList, listTitles } = createSearchClient(shop);

const GAS_FRYERS = ['Gas fryer', 'LPG fryer'];
const BEST_REVIEWS = [{ authorDisplay: 'Test Chef', rating: 5 }];

beforeAll(() =>
  importCategories(shop, {
    Clearance: [],
    'Combination Ovens': ['Combi oven'],
    'Gas & Electric Fryers': [
      { title: 'Electric fryer, small', priceExVatPence: 20_000, reviews: BEST_REVIEWS },
      { title: 'Electric fryer, large', priceExVatPence: 900_000 },
      'Gas fryer',
      { title: 'LPG fryer', priceExVatPence: null },
    ],
    'Wall Shelves': Array.from({ length: 12 }, (_, index) => `Wall shelf WS${index}`),
    Extras: ['Shelf for bottle cooler', 'Castor set', 'Night blind', 'Door lock', 'Hinged flap'],
    Cooking: [
      'Blue Seal GP5 - Griddle',
      'Rotisserie for 20 chickens - RB20',
      { title: 'Toaster 4 Slot Vario', priceExVatPence: 12_000 },
      ...['Griddle scraper', 'Rotisserie spit', 'Toaster element', 'Percolator lid'].map((title) => ({
        title,
        priceExVatPence: 900,
      })),
    ],
    'Filter Coffee': [
      'Percolator',
      'Marco On Demand Grinder',
      { title: 'Grinder blade', priceExVatPence: 900 },
    ],
    Ranges: [{ title: 'Twin oven range, single phase', priceExVatPence: 20_000 }, 'Single oven range'],
  }),
);

test.each(['relevance', 'priceAsc', 'priceDesc', 'rating'])(
  'sort=%s lists every full match before the near matches, across pages',
  async (sort) => {
    const query = { q: 'gas fryer', sort };
    const { items, nextCursor } = await getList({ ...query, limit: 3 });
    const titles = [
      ...items.map(({ title }) => title),
      ...(await listTitles({ ...query, cursor: nextCursor })),
    ];
    expect(titles.slice(0, 2).sort()).toEqual(GAS_FRYERS);
    expect(titles.slice(2).sort()).toEqual(['Electric fryer, large', 'Electric fryer, small']);
  },
);

test('a full match in a mixed category ranks above a whole category of near matches', async () => {
  expect((await listTitles({ q: 'fridge shelf' }))[0]).toBe('Shelf for bottle cooler');
});

test.each([
  ['griddle', 'Blue Seal GP5 - Griddle'],
  ['rotisserie', 'Rotisserie for 20 chickens - RB20'],
  ['toaster', 'Toaster 4 Slot Vario'],
  ['percolator', 'Percolator'],
  ['grinder', 'Marco On Demand Grinder'],
  ['single range', 'Single oven range'],
])('%j by lowest price starts with %j', async (q, expectedTitle) => {
  expect((await listTitles({ q, sort: 'priceAsc' }))[0]).toBe(expectedTitle);
});

test('takes the kind from an additional category when the main one names none', async () => {
  const product = {
    sku: 'CS-1',
    title: 'Cedar CS10',
    categoryId: 'category-0',
    additionalCategoryIds: ['category-1'],
    priceExVatPence: 30_000,
  };
  await importCatalogue(shop.context, { products: [product] });
  const titles = await listTitles({ q: 'combi oven', sort: 'priceAsc' });
  expect(titles.slice(0, 2)).toEqual(['Cedar CS10', 'Combi oven']);
});

test('a trade word that no product has finds the word that it starts', async () => {
  for (const q of ['hing', 'hinge', 'hinged']) expect(await listTitles({ q })).toEqual(['Hinged flap']);
});
