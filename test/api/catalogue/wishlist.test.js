import { MAX_WISHLIST_ITEMS } from '../../../domain/catalogue/wishlist.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer, createProduct } from '../../support/factories.js';
import { DISHWASHER, selectChoices, withdrawChoice } from '../../support/optionProducts.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const SELECTIONS = selectChoices(DISHWASHER, 'three-phase', 'standard', 'pump');

let customer;
let product;
beforeEach(async () => {
  [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop, DISHWASHER)]);
});

const postItem = (selections) => customer.post('/wishlist', { productId: product.id, selections });
const listItems = async (client = customer) => (await readSuccessBody(client.get('/wishlist'))).items;

test('holds a product and its configurations once each, newest first', async () => {
  for (const selections of [undefined, undefined, SELECTIONS, SELECTIONS.toReversed()]) {
    shop.clock.advanceTime({ minutes: 1 });
    await readSuccessBody(postItem(selections));
  }
  expect(await listItems()).toMatchObject([
    {
      configurationId: expect.any(String),
      isCustomised: true,
      problems: [],
      line: { unitExVatPence: 227_000 },
    },
    {
      configurationId: null,
      isCustomised: false,
      problems: [{ code: 'missing' }],
      line: { selections: [{ choiceId: 'standard' }] },
    },
  ]);
});

test('does not apply a default that the customer cleared', async () => {
  await readSuccessBody(postItem([]));
  expect(await listItems()).toMatchObject([{ line: { selections: [] } }]);
});

test('prices items again on each read, and names a withdrawn choice', async () => {
  const { line } = await readSuccessBody(postItem(SELECTIONS));
  await createProduct(shop, { sku: product.sku, priceExVatPence: 190_000 });
  expect(await listItems()).toMatchObject([{ line: { unitExVatPence: 217_000 } }]);

  await createProduct(shop, { sku: product.sku, options: withdrawChoice(DISHWASHER.options, 'pump') });
  expect(await listItems()).toMatchObject([
    {
      line: { selections: line.selections, unitExVatPence: null },
      problems: [{ message: 'Drain pump (Extras) is no longer offered.' }],
    },
  ]);
});

test('reports stock that only a depot holds', async () => {
  product = await createProduct(shop, { stock: 0, depotStock: { leeds: 2 } });
  await readSuccessBody(postItem());
  expect(await listItems()).toMatchObject([{ product: { stock: 0, collectionStock: 2 } }]);
});

test('only its owner can read or remove an item', async () => {
  const { id } = await readSuccessBody(postItem(SELECTIONS));
  const otherCustomer = await createCustomer(shop);
  expect((await shop.guest.get('/wishlist')).status).toBe(401);
  expect(await listItems(otherCustomer)).toEqual([]);
  expect((await otherCustomer.delete(`/wishlist/${id}`)).status).toBe(404);
  expect((await customer.delete(`/wishlist/${id}`)).status).toBe(204);
  expect(await listItems()).toEqual([]);
});

test('a full wishlist refuses a new item and accepts one that it holds', async () => {
  const postTag = (index) => postItem([{ optionId: 'tag', value: `Tag ${index}` }]);
  for (let index = 0; index < MAX_WISHLIST_ITEMS; index += 1) await readSuccessBody(postTag(index));
  const { status, body } = await postTag(MAX_WISHLIST_ITEMS);
  expect([status, body.error.code]).toEqual([422, 'wishlist_full']);
  expect((await postTag(0)).status).toBe(201);
  expect(await listItems()).toHaveLength(MAX_WISHLIST_ITEMS);
});

describe('editing an item', () => {
  const EDITED_SELECTIONS = selectChoices(DISHWASHER, 'plug', 'standard');
  const putItem = (id, selections) => customer.put(`/wishlist/${id}`, { selections });

  test('keeps its id and position, and merges it with an equal item', async () => {
    const { id } = await readSuccessBody(postItem(SELECTIONS));
    shop.clock.advanceTime({ minutes: 1 });
    const other = await readSuccessBody(postItem());
    await readSuccessBody(postItem(EDITED_SELECTIONS));
    await readSuccessBody(putItem(id, EDITED_SELECTIONS));
    expect(await listItems()).toMatchObject([{ id: other.id }, { id, line: { unitExVatPence: 200_000 } }]);
  });

  test('is refused for invalid selections, and once the item has been removed', async () => {
    const item = await readSuccessBody(postItem(SELECTIONS));
    await putItem(item.id, selectChoices(DISHWASHER, 'plug', 'fast')).expect(422);
    expect(await listItems()).toEqual([item]);
    await customer.delete(`/wishlist/${item.id}`).expect(204);
    await putItem(item.id, EDITED_SELECTIONS).expect(404);
  });
});

test('an edited or removed item leaves no configuration behind, unless it was shared', async () => {
  for (const value of ['A', 'B', 'C']) {
    const { id } = await readSuccessBody(postItem([{ optionId: 'tag', value }]));
    await customer.put(`/wishlist/${id}`, { selections: SELECTIONS }).expect(200);
    if (value === 'B')
      await customer.post('/configurations', { productId: product.id, selections: SELECTIONS }).expect(201);
    await customer.delete(`/wishlist/${id}`).expect(204);
  }
  const { rows } = await shop.context.pool.query(
    'SELECT selections FROM configurations WHERE product_id = $1',
    [product.id],
  );
  expect(rows).toMatchObject([{ selections: SELECTIONS }]);
});
