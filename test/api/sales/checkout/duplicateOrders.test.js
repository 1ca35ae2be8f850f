import { randomUUID } from 'node:crypto';
import { readSuccessBody } from '../../../support/apiClient.js';
import { fillBasket, readBasket } from '../../../support/baskets.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();

let customer;
let product;
beforeEach(async () => {
  [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop)]);
});

describe('POST /orders with basketVersion', () => {
  let basket;
  beforeEach(async () => {
    basket = await fillBasket(customer, [buildRequestLine(product)]);
  });

  async function orderBasket({ version, lines }, knownOrderIds) {
    return customer.post(
      '/orders',
      await buildCheckout(customer, lines, { basketVersion: version, knownOrderIds }),
    );
  }

  test('creates one order when several devices order the same basket at once', async () => {
    const responses = await Promise.all(Array.from({ length: 4 }, () => orderBasket(basket)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('refuses a version that predates a purchase, before and after its deduction', async () => {
    const { id, number } = await createPaidOrder(customer, basket.lines);
    const expectedError = { code: 'basket_already_ordered', details: { orderId: id, orderNumber: number } };
    expect((await orderBasket(basket, [id])).body.error).toMatchObject(expectedError);
    await readBasket(customer);
    expect((await orderBasket(basket, [id])).body.error).toMatchObject(expectedError);
  });

  test('accepts the same goods once they have been added again', async () => {
    await createPaidOrder(customer, basket.lines);
    expect((await orderBasket(await fillBasket(customer, basket.lines))).status).toBe(201);
  });

  test('ignores a known unpaid order, and a purchase of other goods', async () => {
    const unpaidOrder = await createOrder(customer, basket.lines);
    await createPaidOrder(customer, [buildRequestLine(await createProduct(shop))]);
    expect((await orderBasket(basket, [unpaidOrder.id])).status).toBe(201);
  });
});

describe('GET /checkout', () => {
  const readCheckout = (client, query) => readSuccessBody(client.get('/checkout', query));

  test('finds an order by its idempotency key, else by its id, for its owner only', async () => {
    const paidOrder = await createPaidOrder(customer, [buildRequestLine(product)]);
    const query = { orderId: paidOrder.id, idempotencyKey: randomUUID() };
    expect(await readCheckout(customer, query)).toMatchObject({
      order: { id: paidOrder.id },
      unpaidOrders: [],
    });

    const checkout = await buildCheckout(customer, [buildRequestLine(product)]);
    const { id } = await readSuccessBody(customer.post('/orders', checkout, query.idempotencyKey));
    expect(await readCheckout(customer, query)).toMatchObject({ order: { id }, unpaidOrders: [{ id }] });
    expect(await readCheckout(await createCustomer(shop), query)).toEqual({ order: null, unpaidOrders: [] });
  });
});
