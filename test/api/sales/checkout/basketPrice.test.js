import { randomUUID } from 'node:crypto';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  RANGE_OPTIONS,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const priceBasket = (client, basket) => readSuccessBody(client.post('/basket/price', basket));

test('prices options, delivery and VAT for a guest, with an arrival date by the server clock', async () => {
  const product = await createProduct(shop, { priceExVatPence: 2499, options: RANGE_OPTIONS });
  shop.clock.setTime('2027-01-15T14:00:00Z');
  const lines = [buildRequestLine(product, 1, [{ optionId: 'gas', choiceId: 'lpg' }])];
  expect(await priceBasket(shop.guest, { lines })).toMatchObject({
    lines: [
      { title: product.title, sku: `${product.sku}-P`, unitExVatPence: 8499, selections: [{ label: 'LPG' }] },
    ],
    totals: { subtotal: 8499, delivery: 750, vat: 1850, total: 11_099 },
    delivery: { estimatedArrivalDate: '2027-01-19' },
    changes: [],
  });
});

test('marks each change on its line and leaves unavailable lines out of the totals', async () => {
  const product = await createProduct(shop, { stock: 1 });
  const lines = [
    { productId: randomUUID(), qty: 1 },
    { ...buildRequestLine(product, 2), unitExVatPence: 90_000 },
  ];
  const { changes, totals } = await priceBasket(shop.guest, { lines });
  expect(changes).toMatchObject([
    { lineIndex: 0, kind: 'unavailable' },
    { lineIndex: 1, kind: 'price', message: expect.stringContaining('from £900.00 to £1,000.00') },
    { lineIndex: 1, kind: 'stock', availableQty: 1 },
  ]);
  expect(totals.subtotal).toBe(200_000);
});

test('ignores a quoted price or VAT rate in the request', async () => {
  const lines = [{ ...buildRequestLine(await createProduct(shop)), quotedUnitExVatPence: 1, vatRate: 0 }];
  expect((await priceBasket(shop.guest, { lines })).totals.total).toBe(120_000);
});

test('prices a pallet by the zone of the address, which must be the caller’s', async () => {
  const customer = await createCustomer(shop, { address: { postcode: 'bt11aa' } });
  const basket = {
    lines: [buildRequestLine(await createProduct(shop, { weightKg: 80 }))],
    addressId: customer.address.id,
  };
  expect((await priceBasket(customer, basket)).totals).toEqual({
    subtotal: 100_000,
    delivery: 11_000,
    vat: 22_200,
    total: 133_200,
  });
  for (const client of [shop.guest, await createCustomer(shop)])
    await client.post('/basket/price', basket).expect(404);
});

test('refuses pricing and ordering for a zone that is served only by quote', async () => {
  const customer = await createCustomer(shop, { address: { postcode: 'JE2 3AB' } });
  const lines = [buildRequestLine(await createProduct(shop))];
  const checkout = {
    lines,
    addressId: customer.address.id,
    paymentMethod: 'card',
    expectedTotalPence: 100_000,
  };
  for (const path of ['/basket/price', '/orders']) {
    expect(await readRefusal(customer.post(path, checkout))).toMatchObject({
      status: 422,
      code: 'delivery_by_quote',
    });
  }
});

test('counts the reservation of replacesOrderId as available only for its owner', async () => {
  const customer = await createCustomer(shop);
  const lines = [buildRequestLine(await createProduct(shop, { stock: 1 }))];
  const basket = { lines, replacesOrderId: (await createOrder(customer, lines)).id };
  expect((await priceBasket(customer, basket)).changes).toEqual([]);
  expect((await priceBasket(await createCustomer(shop), basket)).changes).toMatchObject([{ kind: 'stock' }]);
});

test('refuses too many selections before it reads any of them', async () => {
  const lines = Array(200).fill({ productId: randomUUID(), qty: 1, selections: Array(660).fill({}) });
  const { status, details } = await readRefusal(shop.guest.post('/basket/price', { lines }));
  expect([status, details.issues]).toEqual([
    400,
    [{ parameter: 'lines', message: 'must have at most 5000 selections in all, received 132000' }],
  ]);
});

test.each([
  ['neither lines nor a quote', {}],
  ['both lines and a quote', { lines: [], quoteId: randomUUID() }],
  ['a quantity of 0', { lines: [{ productId: randomUUID(), qty: 0 }] }],
  ['a quantity of 100', { lines: [{ productId: randomUUID(), qty: 100 }] }],
  ['201 lines', { lines: Array(201).fill({ productId: randomUUID(), qty: 1 }) }],
])('refuses %s', async (name, basket) => {
  expect(await readRefusal(shop.guest.post('/basket/price', basket))).toMatchObject({
    status: 400,
    code: 'invalid_input',
  });
});
