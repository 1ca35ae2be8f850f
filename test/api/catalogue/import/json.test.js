import { importCatalogue, importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { findProductBySku, setUpDirectory } from '../../../support/catalogueFiles.js';
import { createProduct, RANGE_OPTIONS } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const directory = setUpDirectory();

const categories = [{ id: 'ranges', name: 'Ranges' }];
const importProducts = (products, options) =>
  importCatalogue(shop.context, { categories, products }, options);
const buildAddon = (...choices) => [{ id: 'extras', name: 'Extras', kind: 'addon', choices }];

test('needs only sku, title and categoryId', async () => {
  await importProducts([{ sku: 'MIN-1', title: 'Range', categoryId: 'ranges' }]);
  expect(await findProductBySku(shop, 'MIN-1')).toMatchObject({
    type: 'product',
    priceExVatPence: null,
    vatRate: 0.2,
    stock: 0,
    options: [],
    ratingCount: 0,
  });
});

test('keeps the id and every absent field of an existing SKU, and clears a null one', async () => {
  const reviews = [5, 4].map((rating) => ({
    authorDisplay: 'Chef',
    rating,
    body: 'Good.',
    createdAt: '2026-03-01',
  }));
  const product = await createProduct(shop, {
    brand: 'Brannock',
    weightKg: 90,
    vatRate: 0.05,
    options: RANGE_OPTIONS,
    reviews,
  });
  await importProducts([{ sku: product.sku, priceExVatPence: 110_000, weightKg: null }]);
  expect(product).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  expect(await findProductBySku(shop, product.sku)).toEqual({
    ...product,
    priceExVatPence: 110_000,
    minPriceExVatPence: 110_000,
    weightKg: null,
  });
});

test('reports a repeated file as unchanged', async () => {
  const products = [
    {
      sku: 'SAME-1',
      title: 'Range',
      categoryId: 'ranges',
      powerKw: 0.1 + 0.2,
      options: RANGE_OPTIONS,
      depotStock: { leeds: 2, bristol: 0 },
      reviews: [{ authorDisplay: 'Chef', rating: 4 }],
      faqItems: [{ question: 'Is it heavy?', answer: 'Yes.' }],
    },
  ];
  expect(await importProducts(products)).toMatchObject({ newCount: 1 });
  expect(await importProducts(products)).toMatchObject({
    newCount: 0,
    changedCount: 0,
    unchangedCount: 1,
    changedCategoryCount: 0,
  });
});

test('previews the differences without writing them', async () => {
  const product = await createProduct(shop, { sku: 'PRE-1', stock: 5 });
  const summary = await importProducts(
    [
      { sku: 'PRE-1', priceExVatPence: 1000, stock: 5, depotStock: { london: 3 } },
      {
        sku: 'PRE-2',
        title: 'Knob',
        categoryId: 'ranges',
        priceExVatPence: 999_999_999,
        compatibleWith: ['PRE-1', 'GONE-1'],
      },
    ],
    { isPreview: true },
  );
  expect(summary.changes).toMatchObject([
    { sku: 'PRE-1', label: 'Price ex VAT', before: '£1,000.00', after: '£10.00' },
    { sku: 'PRE-1', label: 'Stock London Park Royal', before: '0', after: '3' },
  ]);
  expect(summary.notes).toEqual(
    [/placeholders.*: PRE-2\.$/, /halve: PRE-1\.$/, /no weight.*: PRE-2\.$/, /: GONE-1\.$/].map(
      expect.stringMatching,
    ),
  );
  expect(await findProductBySku(shop, 'PRE-1')).toEqual(product);
  expect(await findProductBySku(shop, 'PRE-2')).toBeUndefined();
});

test('keeps codes that differ only in punctuation apart', async () => {
  const summary = await importProducts(
    ['CS2E', 'CS2/E'].map((sku) => ({ sku, title: sku, categoryId: 'ranges' })),
  );
  expect(summary.newCount).toBe(2);
});

test('moves a barcode between products in one file', async () => {
  const [source, target] = [
    await createProduct(shop, { barcodes: ['2000000000015'] }),
    await createProduct(shop),
  ];
  await importProducts([
    { sku: target.sku, barcodes: ['2000000000015'] },
    { sku: source.sku, barcodes: [] },
  ]);
  expect((await findProductBySku(shop, target.sku)).barcodes).toEqual(['2000000000015']);
});

test('search finds a product by the new name of its category', async () => {
  await importCatalogue(shop.context, {
    categories: [{ id: 'urns', name: 'Urns' }],
    products: [{ sku: 'URN-1', title: 'Ten litres', categoryId: 'urns' }],
  });
  await importCatalogue(shop.context, { categories: [{ id: 'urns', name: 'Samovars' }] });
  expect((await shop.guest.get('/products', { q: 'samovars' })).body.items).toMatchObject([{ sku: 'URN-1' }]);
});

test('orders categories as the file does, and accepts a child before its parent', async () => {
  const listIds = async () => (await shop.guest.get('/categories')).body.items.map(({ id }) => id).slice(-2);
  const child = { id: 'sinks', name: 'Sinks', parentId: 'washing' };
  const parent = { id: 'washing', name: 'Washing' };
  await importCatalogue(shop.context, { categories: [child, parent] });
  expect(await listIds()).toEqual(['sinks', 'washing']);
  await importCatalogue(shop.context, { categories: [parent, child] });
  expect(await listIds()).toEqual(['washing', 'sinks']);
  await expect(
    importCatalogue(shop.context, { categories: [{ ...parent, parentId: 'sinks' }] }),
  ).rejects.toThrow('cycle');
});

describe('a refusal names the cause and imports nothing', () => {
  beforeAll(async () => {
    const options = buildAddon({ id: 'no-stand', label: 'No stand', priceDeltaPence: -5000 });
    await createProduct(shop, { sku: 'OLD-1', barcodes: ['036602301467'], options });
    await createProduct(shop, { sku: '00420' });
  });

  test.each([
    [{ priceExVat: 100 }, 'products[1] (SKU "BAD-1"): unknown field "priceExVat"'],
    [{ options: buildAddon({ id: 'a', label: 'A', exclude: ['b'] }) }, 'unknown field "exclude"'],
    [
      { options: [{ id: 'a', name: 'A', kind: 'radio' }] },
      'options[0].kind (SKU "BAD-1"): must be one of select',
    ],
    [
      { options: buildAddon({ id: 'castors', label: 'Castors', excludes: ['plinth'] }) },
      '"castors" names unknown choice "plinth"',
    ],
    [
      { sku: 'OLD-1', priceExVatPence: 4000 },
      'negative unit price (-1000 pence) is possible with choice "no-stand"',
    ],
    [{ priceExVatPence: 12.99 }, 'must be a whole number, received 12.99'],
    [{ priceExVatPence: 0 }, 'must be greater than zero'],
    [{ priceExVatPence: 3e9 }, 'must be at most 999999999'],
    [{ vatRate: 20 }, 'must be a fraction such as 0.2, received 20'],
    [{ stock: '5' }, 'stock (SKU "BAD-1"): must be a number, received "5"'],
    [{ title: undefined }, 'title (SKU "BAD-1"): is required'],
    [{ categoryId: 'rnages' }, 'unknown category "rnages"'],
    [{ depotStock: { york: 1 } }, 'unknown depot "york"'],
    [{ depotStock: { warehouse: 1 } }, 'unknown depot "warehouse"'],
    [{ sku: 'good-1' }, 'duplicate SKU "good-1", repeated from products[0].sku'],
    [{ sku: 'old-1' }, 'Write it as "OLD-1"'],
    [{ sku: '420' }, 'Write it as "00420"'],
    [{ barcodes: ['0036602301467'] }, 'already belongs to SKU "OLD-1"'],
  ])('%j', async (fields, expectedMessage) => {
    const validProduct = { sku: 'GOOD-1', title: 'Range', categoryId: 'ranges' };
    await expect(
      importProducts([validProduct, { ...validProduct, sku: 'BAD-1', ...fields }]),
    ).rejects.toThrow(expectedMessage);
    expect(await findProductBySku(shop, 'GOOD-1')).toBeUndefined();
  });

  test.each([
    ['{"products": [', 'not valid JSON'],
    ['null', 'must be an object'],
    ['[]', 'must be an object'],
    ['{"prodcts": []}', 'unknown field "prodcts"'],
    ['{"products": {}}', 'products: must be a list'],
    ['{"products": [null]}', 'products[0]: must be an object'],
  ])('%s', async (text, expectedMessage) => {
    await expect(
      importCatalogueFile(shop.context, await directory.writeFile('bad.json', text)),
    ).rejects.toThrow(expectedMessage);
  });
});

test('imports text without the invisible characters that were pasted into it', async () => {
  const product = await createProduct(shop, {
    title: 'Range\0',
    description: 'Operation:\n\u0001Heat\tfirst',
  });
  expect(product).toMatchObject({ title: 'Range', description: 'Operation:\nHeat\tfirst' });
});
