import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../support/factories.js';
import { PURCHASE_ORDER } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const orders = {};
let customer;

beforeAll(async () => {
  customer = await createCustomer(shop, { isPublicSector: true });
  for (const title of ['Griddle', 'Mixer', 'Toaster']) {
    const product = await createProduct(shop, { title, sku: `SKU-${title[0]}` });
    orders[title] = await createOrder(customer, [buildRequestLine(product)], {
      ...PURCHASE_ORDER,
      poNumber: `PO/${title[0]}`,
    });
  }
  await customer.post(`/orders/${orders.Mixer.id}/cancel`).expect(200);
});

async function listTitles(query) {
  const { body } = await customer.get('/orders', query).expect(200);
  return body.items.map((order) => order.lines[0].title);
}

test.each([
  [{}, ['Toaster', 'Mixer', 'Griddle']],
  [{ group: 'open' }, ['Toaster', 'Griddle']],
  [{ group: 'cancelled' }, ['Mixer']],
  [{ q: ' gridd ' }, ['Griddle']],
  [{ q: 'sku-t' }, ['Toaster']],
  [{ q: 'po/m' }, ['Mixer']],
  [{ q: 'mixer', group: 'open' }, []],
  [{ q: '%' }, []],
])('GET /orders with %j lists %j', async (query, expectedTitles) => {
  expect(await listTitles(query)).toEqual(expectedTitles);
});

test('the history is paginated', async () => {
  const { nextCursor } = (await customer.get('/orders', { limit: 2 })).body;
  expect(await listTitles({ cursor: nextCursor })).toEqual(['Griddle']);
});

test("lists and counts hold only the account's own orders", async () => {
  await customer.get('/order-counts').expect({ open: 2, completed: 0, cancelled: 1 });
  const otherCustomer = await createCustomer(shop);
  await otherCustomer.get('/order-counts').expect({ open: 0, completed: 0, cancelled: 0 });
  await otherCustomer.get('/orders').expect({ items: [] });
});
