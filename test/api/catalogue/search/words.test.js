import fc from 'fast-check';
import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { importSettings } from '../../../../server/staff/settings/importSettings.js';
import { createProduct } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient } from './searchClient.js';

const shop = setUpShop();

const PRODUCTS = [
  { sku: 'FRY-LP-001', title: 'Single tank fryer', barcodes: ['5012345678900'] },
  { sku: 'FRY-LP-002', title: 'Twin tank fryer' },
  {
    sku: 'REG-77',
    title: 'LP regulator for fry tops 001',
    reviews: [{ authorDisplay: 'Test Chef', rating: 5 }],
  },
  { sku: 'CLD-140', title: 'Undercounter refrigerator', description: 'Rolls on braked castors.' },
  { sku: 'CLD-600', title: 'Upright fridge 500L' },
  { sku: 'OVN-12', title: 'Convection oven', brand: 'O’Brien' },
  { sku: 'OVN-11', title: 'Convection oven with stand' },
  { sku: 'TRY-A', title: '1/1 GN pan' },
  { sku: 'TRY-B', title: '1/2 GN pan' },
  { sku: 'GRL-3', title: 'Panini grill 🔥' },
  { sku: 'DSC-9', title: 'Descaler, 50% extra' },
  { sku: 'CRP-4', title: 'Crêpe maker a_b' },
  {
    sku: 'SP-THERM',
    type: 'spare',
    title: 'Fryer thermostat',
    partNumber: 'TH/4471.B',
    barcodes: ['036602301467', "LBL'7\\x"],
  },
  { sku: 'SP-HINGE', type: 'spare', title: 'Hinge', barcodes: ['CLD-600'] },
  { sku: '884422', type: 'spare', title: 'Knob' },
];

const { getList, listSkus } = createSearchClient(shop);

beforeAll(async () => {
  await importCatalogue(shop.context, {
    categories: [{ id: 'kitchen', name: 'Kitchen' }],
    products: PRODUCTS.map((product) => ({ categoryId: 'kitchen', priceExVatPence: 10_000, ...product })),
  });
});

describe('search', () => {
  test.each([
    ['fry', ['FRY-LP-001', 'FRY-LP-002', 'REG-77', 'SP-THERM']],
    ['FRYERS', ['FRY-LP-001', 'FRY-LP-002', 'SP-THERM']],
    ['under counter fridge', ['CLD-140', 'CLD-600']],
    ['refrigerator', ['CLD-140', 'CLD-600']],
    ['fryer twin', ['FRY-LP-002', 'FRY-LP-001']],
    ['convection oven', ['OVN-12', 'OVN-11']],
    ['pan', ['TRY-A', 'TRY-B', 'GRL-3']],
    ['crepe', ['CRP-4']],
    ['castor', ['CLD-140']],
    ['zzzzqq', []],
  ])('ranks the words %j', async (q, expectedSkus) => {
    expect(await listSkus({ q })).toEqual(expectedSkus);
  });

  test('starts at two characters', async () => {
    expect(await listSkus({ q: 'fr' })).toEqual([
      'CLD-600',
      'FRY-LP-001',
      'FRY-LP-002',
      'CLD-140',
      'REG-77',
      'SP-THERM',
    ]);
  });

  test.each([
    ['fry-lp', ['FRY-LP-001', 'FRY-LP-002', 'REG-77']],
    ['fry lp 001', ['FRY-LP-001', 'REG-77', 'FRY-LP-002']],
    ['frylp002', ['FRY-LP-002']],
    ['P-002', ['FRY-LP-002']],
    ['th4471b', ['SP-THERM']],
    ['4471', ['SP-THERM']],
    ['0036602301467', ['SP-THERM']],
  ])('ranks the code %j above title matches', async (q, expectedSkus) => {
    expect(await listSkus({ q })).toEqual(expectedSkus);
  });

  test('ranks an exact SKU above a longer one', async () => {
    await createProduct(shop, { sku: 'L-MIX-20', title: 'Large mixer' });
    await createProduct(shop, { sku: 'MIX-2', title: 'Small mixer', isDiscontinued: true });
    expect(await listSkus({ q: 'mix2' })).toEqual(['MIX-2', 'L-MIX-20']);
  });

  test.each([
    ['fryr', 'fryer', 'FRY-LP-001'],
    ['twin fyrer', 'twin fryer', 'FRY-LP-002'],
    ['refridgerater', 'refrigerator', 'CLD-140'],
    ['uprigt frige', 'upright fridge', 'CLD-600'],
  ])('corrects %j to %j', async (q, correctedQuery, expectedSku) => {
    const list = await getList({ q });
    expect(list.correctedQuery).toBe(correctedQuery);
    expect(list.items[0].sku).toBe(expectedSku);
  });

  test.each([
    ['50%', ['DSC-9']],
    ['a_b', ['CRP-4']],
    ["O'Brien", ['OVN-12']],
    ['1/1 GN', ['TRY-A', 'TRY-B']],
    ['🔥', ['GRL-3']],
    ['🍟', []],
    ['%%', []],
    ['__', []],
    ["') | !(:* & \\", []],
  ])('treats %j as text', async (q, expectedSkus) => {
    expect(await listSkus({ q })).toEqual(expectedSkus);
  });

  test('responds to any text without a server error', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
        expect([200, 400]).toContain((await shop.guest.get('/products', { q: text })).status);
        expect([200, 400]).toContain((await shop.guest.get('/products', { barcode: text })).status);
      }),
      { seed: 5, examples: [['a\0b'], ['\u{FDFA}'.repeat(100)]] },
    ));

  test('counts both sides of the toggle, and does not correct a word that only the other side has', async () => {
    expect(await getList({ q: 'fryr', type: 'spare' })).toMatchObject({
      items: [{ sku: 'SP-THERM' }],
      totalCount: 1,
      typeCounts: { product: 2, spare: 1 },
    });
    expect(await getList({ q: 'hinge', type: 'product' })).toEqual({
      categories: [],
      items: [],
      totalCount: 0,
      typeCounts: { product: 0, spare: 1 },
    });
  });

  test.each(['fr', 'fryr'])('pages through the results of %j', async (q) => {
    const firstPage = await getList({ q, limit: 2 });
    const laterSkus = await listSkus({ q, cursor: firstPage.nextCursor });
    expect([...firstPage.items.map((item) => item.sku), ...laterSkus]).toEqual(await listSkus({ q }));
  });

  test('follows a changed title and new synonyms at once', async () => {
    const { sku } = await createProduct(shop, { title: 'Salamandr' });
    await createProduct(shop, { sku, title: 'Salamander' });
    expect((await getList({ q: 'salamandr' })).correctedQuery).toBe('salamander');
    expect(await listSkus({ q: 'broiler' })).toEqual([]);
    await importSettings(shop.context, { searchSynonyms: [['broiler', 'salamander']] });
    expect(await listSkus({ q: 'broiler' })).toEqual([sku]);
  });
});

describe('barcode lookup', () => {
  test.each([
    ['036602301467', ['SP-THERM']],
    ['0036602301467', ['SP-THERM']],
    ['00036602301467', ['SP-THERM']],
    ['5 012345 678900', ['FRY-LP-001']],
    ["lbl'7\\x", ['SP-THERM']],
    ['fry-lp-002', ['FRY-LP-002']],
    ['884422', ['884422']],
    ['CLD-600', ['SP-HINGE']],
    ['03660230146', []],
    ['FRY-LP', []],
  ])('resolves %j', async (barcode, expectedSkus) => {
    expect(await listSkus({ barcode })).toEqual(expectedSkus);
  });
});
