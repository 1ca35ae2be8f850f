import { seedDemoShop } from '../../../dev/demo/seedDemoShop.js';
import { normalizeBarcode } from '../../../domain/catalogue/barcodes.js';
import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import { createExplainer } from '../../../domain/catalogue/options/createExplainer.js';
import { getDefaultSelections } from '../../../domain/catalogue/options/model/selections.js';
import { selectVariant } from '../../../domain/catalogue/options/model/variants.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { formatStockStatus, getItemStockStatus } from '../../../domain/catalogue/options/stockStatus.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { setUpShop } from '../../support/setUpShop.js';

const SEED_TIMEOUT_MS = 300_000;

const shop = setUpShop();
const products = [];

const getBody = (path, query) => readSuccessBody(shop.guest.get(path, query));
const findProduct = (sku) => products.find((product) => product.sku === sku);
const listSkus = (predicate) => products.filter(predicate).map((product) => product.sku);

function hasValidCheckDigit(barcode) {
  const digits = [...normalizeBarcode(barcode)].map(Number);
  return digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 1 : 3), 0) % 10 === 0;
}

beforeAll(async () => {
  // The template database has the test logins, and seedDemoShop skips a database with accounts.
  await shop.context.pool.query('TRUNCATE users CASCADE');
  await seedDemoShop(shop.context);
  const { rows } = await shop.context.pool.query('SELECT id FROM products WHERE family_id IS NULL');
  for (const { id } of rows) products.push(await getBody(`/products/${id}`));
}, SEED_TIMEOUT_MS);

test('has at least 120 products and 40 spares in 10 categories with subcategories', async () => {
  const { items: categories } = await getBody('/categories');
  const rootIds = categories.filter(({ parentId }) => !parentId).map(({ id }) => id);

  expect(listSkus(({ type }) => type === 'product').length).toBeGreaterThanOrEqual(120);
  expect(listSkus(({ type }) => type === 'spare').length).toBeGreaterThanOrEqual(40);
  expect(rootIds).toHaveLength(10);
  expect(categories.map(({ parentId }) => parentId)).toEqual(expect.arrayContaining(rootIds));
  expect(categories.filter(({ imageUrl }) => !imageUrl)).toEqual([]);
});

test('gives every item its own description and image, and every spare a model that it fits', () => {
  expect(new Set(products.map(({ description }) => description)).size).toBe(products.length);
  expect(new Set(products.map(({ images }) => images[0])).size).toBe(products.length);
  expect(listSkus(({ type, compatibleWith }) => type === 'spare' && compatibleWith.length === 0)).toEqual([]);
});

test('has valid EAN-13, UPC-A and Code 128 barcodes', async () => {
  const stockItems = products.flatMap((product) =>
    product.variants.length > 0 ? product.variants : product,
  );
  const barcodes = stockItems.flatMap((item) => item.barcodes);
  const gtins = barcodes.filter((barcode) => /^\d+$/.test(barcode));

  expect(stockItems.filter((item) => item.barcodes.length === 0)).toEqual([]);
  expect(gtins.filter((gtin) => !hasValidCheckDigit(gtin))).toEqual([]);
  expect(new Set(gtins.map((gtin) => gtin.length))).toEqual(new Set([12, 13]));
  expect(gtins.filter((gtin) => gtin.length === 13 && !gtin.startsWith('2'))).toEqual([]);
  expect(barcodes.length).toBeGreaterThan(gtins.length);
  expect((await getBody('/products', { barcode: '036602301467' })).items).toMatchObject([
    { sku: 'ASH-SP-TC600', type: 'spare' },
  ]);
});

test('serves the gallery, spec sheet and manual of a product', async () => {
  const { images, documents } = findProduct('ASH-R6G');
  const responses = await Promise.all(
    [...images, ...documents.map(({ url }) => url)].map((url) => shop.guest.get(url)),
  );

  expect(documents.map(({ kind }) => kind)).toEqual(['specSheet', 'manual']);
  expect(responses.map(({ type }) => type)).toEqual([
    'image/webp',
    'image/webp',
    'application/pdf',
    'application/pdf',
  ]);
});

test('lists each product at the price of its default selections', () => {
  const getDefaultPrice = (product) =>
    resolveSelections(product, getDefaultSelections(product)).unitExVatPence;

  expect(listSkus((product) => getDefaultPrice(product) !== product.priceExVatPence)).toEqual([]);
});

test.each(['ASH-S900', 'VOL-S700'])('configures suite %s in at least 8 steps', (sku) => {
  expect(new Set(findProduct(sku).options.map(({ stepTitle }) => stepTitle)).size).toBeGreaterThanOrEqual(8);
});

test.each([
  ['ASH-S900', 'grill', 'chargrill', 'salamander'],
  ['VOL-S700', 'base', 'castors', 'pasta-boiler'],
  ['CAL-C61E', 'supply', 'single-phase', 'auto-descale'],
  ['AQL-D50', 'supply', 'plug', 'heat-recovery'],
  ['ASH-R6G', 'base', 'castors', 'plate-shelf'],
  ['STM-MTM', 'base', 'castors', 'tap'],
])('in %s, %s "%s" indirectly disables "%s"', (sku, optionId, choiceId, disabledChoiceId) => {
  const product = findProduct(sku);
  const selections = [{ optionId, choiceId }];

  expect(calculateAvailability(product, selections).unavailableChoiceIds).toContain(disabledChoiceId);
  expect(createExplainer(product, selections)(disabledChoiceId).blockingChoiceIds).toEqual([choiceId]);
});

test('has a family with every stock state and a missing combination, and a hose that many share', () => {
  const griddle = findProduct('BRZ-GG');
  const describeStock = ({ id }) =>
    formatStockStatus(getItemStockStatus(griddle, selectVariant(griddle, id), 2));
  const linksHose = ({ options }) =>
    options.some(({ choices }) => choices[0]?.linkedProduct?.sku === 'STM-GH125');

  expect(new Set(griddle.variants.map(describeStock))).toEqual(
    new Set(['In stock', 'Only 1 left', 'Back-order, 7 working days', 'Collection only']),
  );
  expect(calculateAvailability(griddle, [{ optionId: 'gas', choiceId: 'lpg' }]).unavailableChoiceIds).toEqual(
    new Set(['width-1200']),
  );
  expect(listSkus(linksHose)).toHaveLength(10);
});

test('has the sales that its offers announce', () => {
  expect(listSkus((product) => product.regularPriceExVatPence > product.priceExVatPence)).toEqual(
    expect.arrayContaining(['TOR-E2', 'ISB-UR140', 'CAL-C101G']),
  );
});

test('has four current offers with images', async () => {
  const { items } = await getBody('/offers');

  expect(items.map(({ imageUrl }) => imageUrl)).toEqual(Array(4).fill(expect.stringMatching(/^\/media\//)));
});
