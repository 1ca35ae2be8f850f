import { findProductBySku } from '../../../support/catalogueFiles.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../../support/factories.js';
import { createHob, createHose, importProducts, readStockLevel } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { setUpUploads } from './support.js';

const shop = setUpShop({ startTime: '2027-01-15T10:00:00Z' });
const { staff, readPage } = setUpUploads(shop);

const openForm = ({ id }) => staff.openForm(`/staff/products/${id}`, `/staff/products/${id}`);
const readInput = (pageHtml, name) => new RegExp(`<input[^>]* name="${name}"[^>]*>`).exec(pageHtml)[0];

test("finds a product by its title, a variant's SKU or a barcode, also when it is discontinued", async () => {
  const kettle = await createProduct(shop, {
    title: 'Soup kettle',
    barcodes: ['2000000000015'],
    isDiscontinued: true,
  });
  const { variants } = await createHob(shop);
  for (const [text, { id }] of [
    ['soup kettle', kettle],
    ['2000000000015', kettle],
    [variants[1].sku, variants[1]],
    ['', kettle],
  ])
    expect(await readPage(`/staff/products?q=${text}`)).toContain(`/staff/products/${id}`);
  expect(await readPage('/staff/products?q=zzzz')).toContain('No product matches');
});

test('shows what is reserved, and saves the title, price, sale and stock once', async () => {
  const product = await createProduct(shop, { stock: 5 });
  await createOrder(await createCustomer(shop), [buildRequestLine(product, 2)]);
  expect(await readPage(`/staff/products/${product.id}`)).toMatch(
    /Warehouse.*value="5".*?>2<\/td><td[^>]*>3</s,
  );

  const form = await openForm(product);
  const fields = {
    title: 'Twin fryer',
    price: '£1,200',
    salePrice: '999.50',
    saleTo: '2027-01-31',
    stock: '9',
    stock_leeds: '4',
  };
  await form.submit(fields).expect(303);
  expect(await readPage('/staff/products?q=twin fryer')).toMatch(/Product saved.*£999\.50/s);
  expect(await findProductBySku(shop, product.sku)).toMatchObject({
    title: 'Twin fryer',
    priceExVatPence: 99_950,
    regularPriceExVatPence: 120_000,
    saleEndsOn: '2027-01-31',
    stock: 7,
    depotStock: { leeds: 4 },
  });
  await form.submit(fields).expect(303);
  expect(await readPage('/staff/products')).toContain('already has these details');

  await (await openForm(product)).submit({ salePrice: '', saleTo: '2027-01-31' }).expect(303);
  expect((await findProductBySku(shop, product.sku)).priceExVatPence).toBe(120_000);
});

test("edits one variant, and a linked product's price reaches the products that add it", async () => {
  const hose = await createHose(shop);
  const hob = await createHob(shop, { hose, lpg: { title: 'LPG hob' } });
  await (await openForm(hob.variants[1])).submit({ title: '', price: '1999', stock: '8' }).expect(303);
  await (await openForm(hose)).submit({ price: '60' }).expect(303);

  const { variants, options, minPriceExVatPence } = await findProductBySku(shop, hob.sku);
  expect(variants).toEqual([
    hob.variants[0],
    { ...hob.variants[1], title: undefined, priceExVatPence: 199_900, stock: 8 },
  ]);
  expect([minPriceExVatPence, options[1].choices[0].priceDeltaPence]).toEqual([199_900, 6000]);
  expect(await readPage(`/staff/products/${hob.id}`)).not.toContain('name="stock"');
});

test('a stale form is refused, keeps what was typed, and shows the new value of each other field', async () => {
  const product = await createProduct(shop, { stock: 5 });
  const form = await openForm(product);
  await importProducts(shop, [{ sku: product.sku, stock: 4, priceExVatPence: 89_900 }]);
  const { text } = await form.submit({ title: 'Twin fryer', price: '1000.00', stock: '5' }).expect(409);
  for (const [name, value] of Object.entries({ title: 'Twin fryer', price: '899.00', stock: '4' }))
    expect(readInput(text, name)).toContain(`value="${value}"`);
  expect((await findProductBySku(shop, product.sku)).title).toBe(product.title);
});

test.each([
  ['title', { title: ' ' }, 'must not be empty'],
  ['price', { price: '1.299' }, 'ambiguous'],
  ['price', { price: '' }, 'is required'],
  ['salePrice', { salePrice: '1000' }, 'must be below the regular price'],
  ['salePrice', { saleTo: '2027-01-31' }, 'is required'],
  ['saleTo', { salePrice: '5', saleFrom: '2027-02-01', saleTo: '2027-01-31' }, 'before the first day'],
  ['stock_leeds', { stock_leeds: '-2' }, 'must not be negative'],
])('marks %s and saves nothing for %j', async (name, fields, expectedCause) => {
  const product = await createProduct(shop);
  const { text } = await (await openForm(product)).submit({ ...fields, stock: '7' }).expect(400);
  expect(text).toContain(expectedCause);
  expect(readInput(text, name)).toContain('aria-invalid');
  expect(readInput(text, 'stock')).toContain('value="7"');
  expect((await readStockLevel(shop, product.sku)).onHand).toBe(50);
});
