import { setImmediate } from 'node:timers/promises';
import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { lockListings } from '../../../../server/catalogue/search/indexing/listings/listingQueries.js';
import { createPool } from '../../../../server/platform/database/pool.js';
import { runInTransaction } from '../../../../server/platform/database/transaction.js';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const ROUND_COUNT = 15;

test('a stock count keeps reservations, and a new price leaves existing orders alone', async () => {
  const product = await createProduct(shop, { stock: 5 });
  const customer = await createCustomer(shop);
  const order = await createOrder(customer, [buildRequestLine(product, 3)]);
  const importStock = async (stock) => {
    await importCatalogue(shop.context, {
      products: [{ sku: product.sku, stock, priceExVatPence: 150_000 }],
    });
    return (await findProductBySku(shop, product.sku)).stock;
  };

  expect(await importStock(10)).toBe(7);
  expect(await importStock(1)).toBe(0);
  expect((await customer.get(`/orders/${order.id}`)).body.totals).toEqual(order.totals);
  await customer.post(`/orders/${order.id}/cancel`).expect(200);
  expect((await findProductBySku(shop, product.sku)).stock).toBe(1);
});

test('imports run beside orders that sell out and cancel, without a deadlock or a lost reservation', async () => {
  const products = [];
  for (let index = 0; index < 8; index += 1) products.push(await createProduct(shop, { stock: 1 }));
  const lines = products.map((product) => buildRequestLine(product));

  async function orderRepeatedly(customer) {
    const checkout = await buildCheckout(customer, lines);
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      const { status, body } = await customer.post('/orders', checkout);
      expect([201, 409]).toContain(status);
      if (status === 201) await customer.post(`/orders/${body.id}/cancel`).expect(200);
    }
  }
  async function importRepeatedly(buildFields) {
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      await importCatalogue(shop.context, {
        products: products.toReversed().map(({ sku }) => ({ sku, ...buildFields(round) })),
      });
    }
  }
  const customers = [await createCustomer(shop), await createCustomer(shop)];
  await Promise.all([
    ...customers.map(orderRepeatedly),
    importRepeatedly((round) => ({ stock: 1 + (round % 2) })),
    importRepeatedly((round) => ({ brand: `Brand ${round}` })),
  ]);

  const { body } = await shop.guest.get('/products', { brand: `Brand ${ROUND_COUNT - 1}`, inStock: true });
  expect(body.items.map(({ stock }) => stock)).toEqual(Array(8).fill(1));
});

test('two imports of one new SKU create one product', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => createProduct(shop, { sku: 'TWICE-1' })));
  expect(first.id).toBe(second.id);
});

test('an order sells a product out while an import of its price and stock is indexing', async () => {
  const { pool } = shop.context;
  const product = await createProduct(shop, { stock: 1 });
  const customer = await createCustomer(shop);
  async function isImportWaiting() {
    const waits = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
    );
    return waits.rowCount > 0;
  }

  let importResult;
  await runInTransaction(pool, async (transaction) => {
    await lockListings(transaction);
    importResult = importCatalogue(shop.context, {
      products: [{ sku: product.sku, priceExVatPence: 1, stock: 5 }],
    });
    while (!(await isImportWaiting())) await setImmediate();
    await createOrder(customer, [buildRequestLine(product)]);
  });
  await importResult;
  expect(await findProductBySku(shop, product.sku)).toMatchObject({ priceExVatPence: 1, stock: 4 });
});

test('saving one product does not read the others', async () => {
  const products = Array.from({ length: 2000 }, (_, index) => ({
    sku: `MANY-${index}`,
    title: 'Pan',
    categoryId: 'pans',
    brand: 'Many',
    barcodes: [`M${index}`],
  }));
  await importCatalogue(shop.context, { categories: [{ id: 'pans', name: 'Pans' }], products });

  // A new connection has no counts left from earlier transactions.
  const pool = createPool(shop.context.config, shop.context.logger);
  // A table this small is cheaper to scan than to search. A query without an index still reads all of it.
  await pool.query('SET enable_seqscan = off');
  let readCount;
  async function onApplied(transaction) {
    const { rows } = await transaction.query(
      `SELECT (seq_tup_read + idx_tup_fetch)::integer AS count FROM pg_stat_xact_user_tables WHERE relname = 'products'`,
    );
    readCount = rows[0].count;
  }
  const edit = {
    sku: 'MANY-7',
    title: 'Pot',
    brand: 'Few',
    barcodes: ['F7'],
    priceExVatPence: 100,
    stock: 1,
  };
  await importCatalogue({ ...shop.context, pool }, { products: [edit] }, { onApplied }).finally(() =>
    pool.end(),
  );
  expect(readCount).toBeLessThan(200);
});
