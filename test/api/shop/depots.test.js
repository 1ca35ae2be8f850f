import { readSuccessBody } from '../../support/apiClient.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const AT_LEEDS = { fulfilment: 'collect', depotId: 'leeds' };

async function readAvailability(client, body) {
  const { items } = await readSuccessBody(client.post('/depots/availability', body));
  return Object.fromEntries(items.map((item) => [item.depotId, item]));
}

test('lists the depots alphabetically, with hours and coordinates', async () => {
  const { items } = await readSuccessBody(shop.guest.get('/depots'));
  expect(items.map((depot) => depot.id)).toEqual(['bristol', 'glasgow', 'leeds', 'london']);
  expect(items[0]).toMatchObject({ lat: 51.4478, lng: -2.5651, openingHours: expect.any(Array) });
});

test('a depot that has sold out is refused with the line marked, and another is offered', async () => {
  const customer = await createCustomer(shop);
  const product = await createProduct(shop, { depotStock: { leeds: 2, bristol: 5 } });
  const lines = [buildRequestLine(product, 2)];
  const checkout = await buildCheckout(customer, lines, AT_LEEDS);
  await createPaidOrder(await createCustomer(shop), lines, AT_LEEDS);

  const changes = [{ lineIndex: 0, kind: 'stock', availableQty: 0 }];
  expect((await customer.post('/orders', checkout)).body.error).toMatchObject({
    code: 'basket_changed',
    details: { changes },
  });
  expect(await readAvailability(customer, { lines })).toMatchObject({
    leeds: { canCollect: false, changes },
    glasgow: { canCollect: false, changes },
    bristol: { canCollect: true, changes: [] },
  });
  expect((await customer.post('/orders', { ...checkout, depotId: 'bristol' })).status).toBe(201);
  const { rowCount } = await shop.context.pool.query(
    'SELECT FROM stock_levels WHERE reserved_quantity > on_hand_quantity',
  );
  expect(rowCount).toBe(0);
});

test('a reservation counts as available only to its owner, for the order that replaces it', async () => {
  const customer = await createCustomer(shop);
  const lines = [buildRequestLine(await createProduct(shop, { depotStock: { leeds: 1 } }))];
  const body = { lines, replacesOrderId: (await createOrder(customer, lines, AT_LEEDS)).id };
  expect((await readAvailability(customer, body)).leeds.canCollect).toBe(true);
  expect((await readAvailability(customer, { lines })).leeds.canCollect).toBe(false);
  expect((await readAvailability(shop.guest, body)).leeds.canCollect).toBe(false);
});

test('the reservation of a paid order never counts as available', async () => {
  const customer = await createCustomer(shop);
  const lines = [buildRequestLine(await createProduct(shop, { depotStock: { leeds: 1 } }))];
  const { id } = await createPaidOrder(customer, lines, AT_LEEDS);
  expect((await readAvailability(customer, { lines, replacesOrderId: id })).leeds.canCollect).toBe(false);
});

test('sums the lines of one product', async () => {
  const range = await createProduct(shop, { options: RANGE_OPTIONS, depotStock: { leeds: 1, bristol: 2 } });
  const lines = ['natural', 'lpg'].map((choiceId) =>
    buildRequestLine(range, 1, [{ optionId: 'gas', choiceId }]),
  );
  expect(await readAvailability(shop.guest, { lines })).toMatchObject({
    leeds: { canCollect: false },
    bristol: { canCollect: true },
  });
});

test('names a delivery-only choice and a made-to-order product, and accepts a quote-only product', async () => {
  const depotStock = { leeds: 5 };
  const options = [
    {
      id: 'services',
      name: 'Services',
      kind: 'addon',
      choices: [{ id: 'install', label: 'Installation', isDeliveryOnly: true }],
    },
  ];
  const lines = [
    buildRequestLine(await createProduct(shop, { depotStock, options }), 1, [
      { optionId: 'services', choiceId: 'install' },
    ]),
    buildRequestLine(await createProduct(shop, { isMadeToOrder: true })),
    buildRequestLine(await createProduct(shop, { depotStock, priceExVatPence: null })),
  ];
  expect((await readAvailability(shop.guest, { lines })).leeds.changes).toMatchObject([
    { lineIndex: 0, message: 'Installation is only available with delivery.' },
    { lineIndex: 1, message: expect.stringContaining('made to order') },
  ]);
});
