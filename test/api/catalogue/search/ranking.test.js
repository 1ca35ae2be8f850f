import { parseSearchText } from '../../../../server/catalogue/search/ranking/parseSearchText.js';
import { splitWords } from '../../../../server/catalogue/search/text/words.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient, importCategories } from './searchClient.js';

const shop = setUpShop();
const { getList, listTitles } = createSearchClient(shop);

const listModels = (count, name) => Array.from({ length: count }, (_, index) => `Alder AX${index} ${name}`);
const buildSmallItem = (title) => ({ title, priceExVatPence: 900 });
const buildSizedItem = (title, w) => ({ title, dimensionsMm: { w, d: 700, h: 850 } });

const GAS_FRYERS = listModels(12, 'Gas Fryer');
const OTHER_FRYERS = ['Zenbar twin fryer, 8 litres', 'Birch Deep Fryer', 'Birch Twin Basket Electric Fryer'];

beforeAll(() =>
  importCategories(shop, {
    Fryers: [
      ...['Basket for Zenbar fryer', 'Zenbar fryer lid', 'Gas Fryer Flue Deflector'].map(buildSmallItem),
      ...GAS_FRYERS,
      ...OTHER_FRYERS,
    ],
    'Gas Fittings': ['Gas tape', 'Gas leak detector'].map(buildSmallItem),
    'Oven Accessories': ['Combi Oven Chicken Spike'],
    'Combination Ovens': [{ title: 'Combi oven, left hand door, auto wash' }, 'Cedar Cooking System 10 Grid'],
    'Pizza Ovens': [
      'Pizza Oven Stand',
      'Pizza Oven Stone Base',
      { title: 'Red Seal PX2 - Pizza Oven', brand: 'Red Seal' },
    ],
    Sinks: ['Knee operated basin'],
    'Fun Food': ['Crepe Machine', 'Hot Dog Roller'],
    'Toasters & Panini Presses': ['Conveyor Toaster', 'Contact Grill Ribbed Plates'],
    'Grills - Gas': ['Cedar Salamnder', ...listModels(10, 'Salamander')],
    Refrigeration: [
      buildSizedItem('Undercounter refrigerator, narrow', 450),
      buildSizedItem('Under Counter Fridge, white', 595),
      'Two Door Refrigerated Counter',
      'Three Section Refrigerated Counter',
      { title: 'Shelf for undercounter fridge 600mm', type: 'spare' },
    ],
    Transport: ['Clearing trolley', 'Banquet cart'],
    'Barbecues & BBQ Accessories': ['BBQ cover', 'Folding barbecue'],
    'Griddles & Steamers': ['Gas griddle', 'Gas steamer', buildSmallItem('Scraper for gas griddle')],
    Containers: ['Baking tray', 'Gastronorm lid', '1/1 GN perforated pan'],
    Speciality: ['Rice Cooker', 'Six Burner Range', { title: 'Birch Smoker', description: 'Burns hickory.' }],
  }),
);

test.each([
  ['Zenbar fryer', 'Zenbar twin fryer, 8 litres'],
  ['fryer basket', 'Basket for Zenbar fryer'],
  ['basket fryer', 'Birch Twin Basket Electric Fryer'],
  ['lid for a fryer', 'Zenbar fryer lid'],
  ['fryer deflector', 'Gas Fryer Flue Deflector'],
  ['deep fryer', 'Birch Deep Fryer'],
  ['hand wash', 'Knee operated basin'],
  ['gastro tray', '1/1 GN perforated pan'],
  ['counter fridge 3 door', 'Three Section Refrigerated Counter'],
  ['undercounter fridge 600mm', 'Under Counter Fridge, white'],
  ['hotdog machine', 'Hot Dog Roller'],
  ['panini press', 'Contact Grill Ribbed Plates'],
  ['heated food trolley', 'Banquet cart'],
  ['bbq', 'Folding barbecue'],
  ['cooker', 'Six Burner Range'],
  ['birch hickory', 'Birch Smoker'],
])('%j finds %j first', async (q, expectedTitle) => {
  expect((await listTitles({ q }))[0]).toBe(expectedTitle);
});

test.each(['fryer', 'deep fryer', 'zenbar fryer'])('%j finds every fryer', async (q) => {
  expect(await listTitles({ q })).toEqual(expect.arrayContaining([...GAS_FRYERS, ...OTHER_FRYERS]));
});

test('ranks equipment above its accessories, also when only its category or a later part of its title names it', async () => {
  expect((await listTitles({ q: 'combi oven' })).slice(0, 2)).toContain('Cedar Cooking System 10 Grid');
  expect((await listTitles({ q: 'pizza oven' })).slice(0, 2).sort()).toEqual([
    'Pizza Oven Stone Base',
    'Red Seal PX2 - Pizza Oven',
  ]);
});

test('counts, facets and sorts only the results that are close to the best', async () => {
  const list = await getList({ q: 'gas fryer', sort: 'priceAsc', facets: true });
  expect(list.items.map(({ title }) => title)).toEqual(GAS_FRYERS);
  expect(list.totalCount).toBe(GAS_FRYERS.length);
  expect(list.facets.categoryId).toEqual([{ value: 'category-0', count: GAS_FRYERS.length }]);
});

test('never finds a product by a qualifier alone', async () => {
  expect(await listTitles({ q: 'gas smoker', sort: 'priceAsc' })).toEqual(['Birch Smoker']);
});

test('leaves accessories, and other kinds in the same category, out of a short list too', async () => {
  expect(await listTitles({ q: 'gas griddle', sort: 'priceAsc' })).toEqual(['Gas griddle']);
});

test('ranks ovens above the ranges that have one', async () => {
  const titles = await listTitles({ q: 'oven' });
  expect(titles.indexOf('Six Burner Range')).toBe(4);
});

test('ranks within categoryId', async () => {
  expect(await listTitles({ q: 'oven', categoryId: 'category-2' })).toEqual(['Combi Oven Chicken Spike']);
});

test('gives the best-matching categories', async () => {
  expect((await getList({ q: 'combi' })).categories).toEqual([
    { id: 'category-3', name: 'Combination Ovens' },
  ]);
});

test('a misspelling that one title shares does not hide the products that are spelt correctly', async () => {
  const titles = await listTitles({ q: 'salamnder' });
  expect(titles).toHaveLength(11);
  expect(titles[0]).toBe('Cedar Salamnder');
});

test('scores a repeated word once, and at most ten words with the head among them', () => {
  const listKeywords = (text) => parseSearchText(splitWords(text)).keywords.map(({ word }) => word);
  expect(listKeywords('mm '.repeat(66))).toEqual(['mm']);
  const keywords = listKeywords(`${Array.from({ length: 40 }, (_, index) => `q${index}`).join(' ')} fryer`);
  expect(keywords).toHaveLength(10);
  expect(keywords).toContain('fryer');
});
