import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { getAvailableStock } from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  TEST_CARDS,
} from '../../../support/factories.js';
import { createPurchase } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();

/** Prices each of `purchases`, `[customer, lines, overrides?]`, then orders all at once. Returns the sorted statuses. */
async function orderConcurrently(purchases) {
  const checkouts = await Promise.all(purchases.map((purchase) => buildCheckout(...purchase)));
  const responses = await Promise.all(
    purchases.map(([customer], index) => customer.post('/orders', checkouts[index])),
  );
  return responses.map(({ status }) => status).sort();
}

describe('stock', () => {
  test('concurrent buyers, with their lines in either order, get only what is there', async () => {
    const products = [await createProduct(shop, { stock: 3 }), await createProduct(shop, { stock: 5 })];
    const lines = products.map((product) => buildRequestLine(product));
    const customers = await Promise.all(Array.from({ length: 8 }, () => createCustomer(shop)));
    const statuses = await orderConcurrently(
      customers.map((customer, index) => [customer, index % 2 ? lines : lines.toReversed()]),
    );
    expect(statuses).toEqual([201, 201, 201, 409, 409, 409, 409, 409]);
    expect(await Promise.all(products.map((product) => getAvailableStock(shop, product)))).toEqual([0, 2]);
  });

  test('a depot that has sold out is refused with the line marked, and another still serves', async () => {
    const lines = [buildRequestLine(await createProduct(shop, { depotStock: { leeds: 2, bristol: 5 } }), 2)];
    const collection = { fulfilment: 'collect', depotId: 'leeds' };
    const customer = await createCustomer(shop);
    const checkout = await buildCheckout(customer, lines, collection);
    await createOrder(await createCustomer(shop), lines, collection);

    const { details } = await readRefusal(customer.post('/orders', checkout));
    expect(details.changes).toMatchObject([{ lineIndex: 0, kind: 'stock', availableQty: 0 }]);
    await customer.post('/orders', { ...checkout, depotId: 'bristol' }).expect(201);
  });
});

describe('replacesOrderId', () => {
  async function prepareReplacement(options) {
    const purchase = await createPurchase(shop, { product: { stock: 2 }, ...options });
    const lines = [buildRequestLine(purchase.product, 2)];
    return {
      ...purchase,
      checkout: await buildCheckout(purchase.customer, lines, { replacesOrderId: purchase.order.id }),
    };
  }

  test('cancels the old order and reuses its reservation', async () => {
    const { customer, product, checkout, getOrder } = await prepareReplacement();
    await customer.post('/orders', checkout).expect(201);
    expect((await getOrder()).status).toBe('cancelled');
    expect(await getAvailableStock(shop, product)).toBe(0);
  });

  test('keeps the old order when the new one is refused or is another customer’s', async () => {
    const { customer, product, checkout, getOrder } = await prepareReplacement();
    await customer.post('/orders', { ...checkout, expectedTotalPence: 1 }).expect(409);
    const otherCustomer = await createCustomer(shop);
    await otherCustomer.post('/orders', { ...checkout, addressId: otherCustomer.address.id }).expect(404);
    expect((await getOrder()).status).toBe('pending');
    expect(await getAvailableStock(shop, product)).toBe(1);
  });

  test.each(['visa', 'challenge', 'timeout'])(
    'is refused after an attempt with the %s card',
    async (cardName) => {
      const { customer, checkout, payOrder } = await prepareReplacement({ cardNumber: TEST_CARDS[cardName] });
      await payOrder();
      expect(await readRefusal(customer.post('/orders', checkout))).toMatchObject({
        status: 409,
        code: 'order_not_replaceable',
      });
    },
  );

  test('is ignored once the old order has expired', async () => {
    const { customer, checkout, getOrder } = await prepareReplacement();
    shop.clock.advanceTime({ minutes: 31 });
    await shop.runJob('expire-unpaid-orders');
    expect((await getOrder()).status).toBe('cancelled');
    await customer.post('/orders', checkout).expect(201);
  });
});

test('an account has at most 10 unpaid orders, which does not limit replacements or purchase orders', async () => {
  const customer = await createCustomer(shop, { isPublicSector: true });
  const lines = [buildRequestLine(await createProduct(shop))];
  expect(await orderConcurrently(Array(12).fill([customer, lines]))).toEqual([
    ...Array(10).fill(201),
    422,
    422,
  ]);

  const { items } = await readSuccessBody(customer.get('/orders'));
  const exemptCheckouts = [
    { replacesOrderId: items[0].id },
    { paymentMethod: 'purchaseOrder', poNumber: 'PO-12' },
  ];
  expect(await orderConcurrently(exemptCheckouts.map((overrides) => [customer, lines, overrides]))).toEqual([
    201, 201,
  ]);
});
