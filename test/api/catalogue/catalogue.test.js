import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { importCatalogue } from '../../../server/catalogue/import/importCatalogue.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

const buildReviews = (...ratings) => ratings.map((rating) => ({ authorDisplay: 'Test Chef', rating }));

const CATEGORIES = [
  { id: 'cooking', name: 'Cooking' },
  { id: 'fryers', name: 'Fryers', parentId: 'cooking' },
  { id: 'ovens', name: 'Ovens', parentId: 'cooking' },
  { id: 'pizza', name: 'Pizza ovens', parentId: 'ovens' },
  { id: 'cold', name: 'Refrigeration' },
];
const PRODUCTS = [
  ['A', 'fryers', 'Alder', 'gas', 30_000, 5, { reviews: buildReviews(3) }],
  ['B', 'fryers', 'Birch', 'electric', 10_000, 0, { reviews: buildReviews(5) }],
  ['C', 'ovens', 'Alder', 'electric', 20_000, 5, { reviews: buildReviews(5, 5, 5, 4) }],
  ['D', 'pizza', 'Alder', 'electric', 20_000, 5, { isDiscontinued: true }],
  ['E', 'pizza', null, null, null, 0],
  ['F', 'cold', 'Cedar', 'electric', 5000, 5],
].map(([sku, categoryId, brand, powerType, priceExVatPence, stock, fields]) => ({
  sku,
  title: `Model ${sku}`,
  categoryId,
  brand,
  powerType,
  priceExVatPence,
  stock,
  ...fields,
}));

const getBody = (path, query) => readSuccessBody(shop.guest.get(path, query));
const joinSkus = ({ items }) => items.map((item) => item.sku).join('');

beforeAll(() => importCatalogue(shop.context, { categories: CATEGORIES, products: PRODUCTS }));

describe('category list', () => {
  test.each([
    [{}, 'CBEAD'],
    [{ subcategoryId: 'ovens' }, 'CED'],
    [{ brand: 'Alder' }, 'CAD'],
    [{ brand: ['Alder', 'Birch'], powerType: 'electric' }, 'CBD'],
    [{ minPricePence: 10_000, maxPricePence: 20_000 }, 'CBD'],
    [{ minPricePence: 999_999_999_999 }, ''],
    [{ inStock: true }, 'CA'],
    [{ inStock: false }, 'CBEAD'],
    [{ type: 'spare' }, ''],
    [{ categoryId: 'unknown' }, ''],
    [{ q: 'model', brand: 'Alder', sort: 'priceDesc' }, 'ACD'],
  ])('filters by %j', async (filters, expectedSkus) => {
    const list = await getBody('/products', { categoryId: 'cooking', ...filters });
    expect(joinSkus(list)).toBe(expectedSkus);
    expect(list.totalCount).toBe(expectedSkus.length);
  });

  test.each([
    ['relevance', 'CBEAD'],
    ['priceAsc', 'BCDAE'],
    ['priceDesc', 'ACDBE'],
    ['rating', 'BCADE'],
  ])('pages by %s through ties and quote-only products', async (sort, expectedSkus) => {
    let page = {};
    let skus = '';
    do {
      page = await getBody('/products', { categoryId: 'cooking', sort, limit: 1, cursor: page.nextCursor });
      skus += joinSkus(page);
    } while (page.nextCursor);
    expect(skus).toBe(expectedSkus);
  });

  test('repeats and skips nothing when a product is added between pages', async () => {
    const query = { brand: 'Paged', sort: 'priceAsc', limit: 2 };
    const addProduct = (price) =>
      createProduct(shop, { sku: `P${price}`, brand: 'Paged', priceExVatPence: price });
    for (const price of [2, 3, 4]) await addProduct(price);
    const { nextCursor } = await getBody('/products', query);
    await addProduct(1);
    expect(joinSkus(await getBody('/products', { ...query, cursor: nextCursor }))).toBe('P4');
  });

  test('responds to every combination of parameters with a matching count', () => {
    const values = {
      q: ['model', 'modle', 'mo', 'alder model', '!'],
      barcode: ['C'],
      type: ['product'],
      categoryId: ['cooking'],
      subcategoryId: ['ovens'],
      brand: ['Alder'],
      powerType: ['electric'],
      minPricePence: [0],
      maxPricePence: [25_000],
      inStock: [true],
      maxWidthMm: [600],
      depotId: ['leeds'],
      sort: ['priceAsc', 'priceDesc', 'rating'],
      facets: [true],
    };
    const arbitraries = Object.entries(values).map(([name, choices]) => [
      name,
      fc.constantFrom(undefined, ...choices),
    ]);
    return fc.assert(
      fc.asyncProperty(fc.record(Object.fromEntries(arbitraries)), async (query) => {
        const { items, totalCount } = await getBody('/products', query);
        expect(items).toHaveLength(totalCount);
      }),
      { seed: 5, numRuns: 150 },
    );
  });

  test('counts each facet under the other filters', async () => {
    const { facets } = await getBody('/products', {
      categoryId: 'cooking',
      brand: 'Alder',
      powerType: 'electric',
      facets: true,
    });
    const mapCounts = (facet) => Object.fromEntries(facet.map(({ value, count }) => [value, count]));
    expect(mapCounts(facets.brand)).toEqual({ Alder: 2, Birch: 1 });
    expect(mapCounts(facets.powerType)).toEqual({ electric: 2, gas: 1 });
    expect(mapCounts(facets.categoryId)).toEqual({ ovens: 1, pizza: 1 });
    expect(mapCounts(facets.inStock)).toEqual({ true: 1, false: 1 });
  });

  test('the in-stock filter follows a sell-out and a restock', async () => {
    const product = await createProduct(shop, { brand: 'Scarce', stock: 1 });
    const countInStock = async () =>
      (await getBody('/products', { brand: 'Scarce', inStock: true })).totalCount;
    expect(await countInStock()).toBe(1);
    await createOrder(await createCustomer(shop), [buildRequestLine(product)]);
    expect(await countInStock()).toBe(0);
    await createProduct(shop, { sku: product.sku, stock: 2 });
    expect(await countInStock()).toBe(1);
  });

  test.each([
    ['q', 'a'.repeat(201)],
    ['limit', 101],
    ['sort', 'newest'],
    ['cursor', 'nonsense'],
    ['minPricePence', '1.5'],
    ['powerType', 'steam'],
    ['inStock', 'perhaps'],
    ['maxWidthMm', '60cm'],
    ['electricalSupply', 'battery'],
  ])('refuses an invalid %s by name', async (name, value) => {
    const response = await shop.guest.get('/products', { [name]: value });
    expect(response.status).toBe(400);
    expect(response.body.error.details.issues[0].parameter).toContain(name);
  });

  test.each(['/products', '/categories'])('lets a shared cache keep %s for one second', async (path) => {
    expect((await shop.guest.get(path)).headers['cache-control']).toBe('public, max-age=0, s-maxage=1');
  });
});

test('a category without an image borrows that of a product below it', async () => {
  const imageUrl = 'https://images.example.test/oven.png';
  await importCatalogue(shop.context, { products: [{ ...PRODUCTS[4], images: [imageUrl] }] });
  const { items } = await getBody('/categories');
  expect(Object.fromEntries(items.map((item) => [item.id, item.imageUrl]))).toMatchObject({
    cooking: imageUrl,
    ovens: imageUrl,
    pizza: imageUrl,
    fryers: null,
  });
});

describe('product detail', () => {
  test('gives warehouse stock and the largest depot stock', async () => {
    const product = await createProduct(shop, { stock: 0, depotStock: { leeds: 2, bristol: 5 } });
    expect(product).toMatchObject({ stock: 0, collectionStock: 5 });
    const { items } = await getBody('/products', { barcode: product.sku });
    expect(items).toMatchObject([{ stock: 0, collectionStock: 5 }]);
  });

  test('pages reviews, newest first', async () => {
    const reviews = [2, 3, 1].map((rating) => ({
      authorDisplay: 'Test Chef',
      rating,
      createdAt: `2026-0${rating}-01T12:00:00Z`,
    }));
    const product = await createProduct(shop, { reviews });
    const path = `/products/${product.id}/reviews`;
    const firstPage = await getBody(path, { limit: 2 });
    expect(product).toMatchObject({ ratingAvg: 2, ratingCount: 3 });
    expect(firstPage.items).toMatchObject([{ rating: 3, productId: product.id }, { rating: 2 }]);
    expect(await getBody(path, { cursor: firstPage.nextCursor })).toEqual({
      items: [expect.objectContaining({ rating: 1 })],
    });
  });

  test('links a discontinued model and its spare in both directions', async () => {
    const model = await createProduct(shop, { isDiscontinued: true });
    const spare = await createProduct(shop, { type: 'spare', compatibleWith: [model.sku] });
    expect(joinSkus(await getBody(`/products/${model.id}/spares`))).toBe(spare.sku);
    expect(joinSkus(await getBody(`/products/${spare.id}/models`))).toBe(model.sku);
    expect(joinSkus(await getBody(`/products/${spare.id}/spares`))).toBe('');
  });

  test.each(['', '/reviews', '/spares', '/models'])(
    'responds with 404 for an unknown product at %j',
    async (suffix) => {
      expect((await shop.guest.get(`/products/${randomUUID()}${suffix}`)).status).toBe(404);
    },
  );
});
