import pg from 'pg';
import { refreshProduct } from '../../../../server/catalogue/import/refreshProducts.js';
import { readSuccessBody } from '../../../support/apiClient.js';
import { createCustomer, createOrder, createProduct } from '../../../support/factories.js';
import { buildGoodsLine, createHob } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient } from './searchClient.js';

const shop = setUpShop();
const { listSkus } = createSearchClient(shop);

const countAvailabilityChanges = async () =>
  (await shop.context.pool.query('TABLE availability_changes')).rowCount;

test('a family is in stock while any current variant is, before and after the job stores that', async () => {
  const hob = await createHob(shop, { brand: 'Scarce', natural: { stock: 2 }, lpg: { stock: 1 } });
  await createHob(shop, { brand: 'Scarce', natural: { stock: 0 }, lpg: { isDiscontinued: true } });
  const customer = await createCustomer(shop);
  const listInStock = () => listSkus({ brand: 'Scarce', inStock: true });

  await createOrder(customer, [buildGoodsLine(hob, 1, 'natural')]);
  expect(await countAvailabilityChanges()).toBe(0);
  await createOrder(customer, [buildGoodsLine(hob, 1, 'lpg')]);
  expect(await listInStock()).toEqual([hob.sku]);
  await createOrder(customer, [buildGoodsLine(hob, 1, 'natural')]);
  expect(await listInStock()).toEqual([]);

  await shop.runJob('refresh-availability');
  expect(await countAvailabilityChanges()).toBe(0);
  expect(await listInStock()).toEqual([]);
});

test('the depot filter follows the first stock of a variant at a depot', async () => {
  const { sku } = await createHob(shop);
  await createHob(shop, { sku, lpg: { depotStock: { glasgow: 1 } } });
  expect(await listSkus({ depotId: 'glasgow' })).toEqual([sku]);
});

test('an order sells out while an import holds its listing, and the list shows that after both commit', async () => {
  const hob = await createHob(shop, { natural: { stock: 1 }, lpg: { stock: 0 } });
  const customer = await createCustomer(shop);
  const importer = new pg.Client({ connectionString: shop.context.config.databaseUrl, pipeline: true });
  await importer.connect();
  try {
    await importer.query('BEGIN');
    await importer.query(`UPDATE products SET brand = 'Renamed' WHERE id = $1`, [hob.id]);
    await refreshProduct(importer, hob.sku);
    await createOrder(customer, [buildGoodsLine(hob, 1, 'natural')]);
    await shop.runJob('refresh-availability');
    await importer.query('COMMIT');
  } finally {
    await importer.end();
  }
  expect(await listSkus({ brand: 'Renamed' })).toEqual([hob.sku]);
  expect(await listSkus({ brand: 'Renamed', inStock: true })).toEqual([]);
});

test('products that are grouped into a family become one result, and keep their spares', async () => {
  const lpgModel = await createProduct(shop, { sku: 'OLD-P', title: 'Quillon hob, LPG' });
  await createProduct(shop, { sku: 'OLD-N', title: 'Quillon hob, natural gas' });
  const spare = await createProduct(shop, {
    type: 'spare',
    title: 'Jet',
    compatibleWith: ['OLD-P', 'OLD-N'],
  });
  const family = await createHob(shop, { sku: 'OLD', title: 'Quillon hob' });
  const listRelatedSkus = async (path) =>
    (await readSuccessBody(shop.guest.get(path))).items.map(({ sku }) => sku);

  expect(await listSkus({ q: 'quillon', type: 'product' })).toEqual(['OLD']);
  expect(await listSkus({ barcode: 'OLD-P' })).toEqual(['OLD']);
  expect(await listRelatedSkus(`/products/${family.id}/spares`)).toEqual([spare.sku]);
  expect(await listRelatedSkus(`/products/${lpgModel.id}/spares`)).toEqual([spare.sku]);
  expect(await listRelatedSkus(`/products/${spare.id}/models`)).toEqual(['OLD']);
});
