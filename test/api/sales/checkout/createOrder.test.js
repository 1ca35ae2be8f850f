import { randomUUID } from 'node:crypto';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { getAvailableStock, listEmailsAbout } from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  RANGE_OPTIONS,
  TEST_ADDRESS,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
let customer, product, lines;

beforeEach(async () => {
  customer = await createCustomer(shop);
  product = await createProduct(shop, { priceExVatPence: 3186, depotStock: { leeds: 10 } });
  lines = [buildRequestLine(product, 10)];
});

async function readOrderRefusal(client, overrides) {
  return readRefusal(client.post('/orders', await buildCheckout(client, lines, overrides)));
}

test('copies the lines and addresses, and reserves the stock for 30 minutes', async () => {
  const billingAddress = await readSuccessBody(
    customer.post('/addresses', { ...TEST_ADDRESS, postcode: 'JE2 3AB' }),
  );
  const { id } = await createOrder(customer, lines, { billingAddressId: billingAddress.id });
  await createProduct(shop, { sku: product.sku, title: 'Renamed', priceExVatPence: 1 });

  const order = await readSuccessBody(customer.get(`/orders/${id}`));
  expect(order).toMatchObject({
    status: 'pending',
    lines: [{ title: product.title, unitExVatPence: 3186, vatRate: 0.2 }],
    deliveryAddress: { postcode: 'LS1 4AP' },
    billingAddress: { postcode: 'JE2 3AB' },
    events: [{ status: 'pending' }],
  });
  expect(new Date(order.paymentDeadline) - new Date(order.createdAt)).toBe(30 * 60_000);
  expect(await getAvailableStock(shop, product)).toBe(40);
});

test('refuses a total that the customer did not see, and reserves nothing', async () => {
  expect(await readOrderRefusal(customer, { expectedTotalPence: 38_230 })).toMatchObject({
    status: 409,
    code: 'basket_changed',
    details: { totals: { total: 38_232 } },
  });
  expect(await getAvailableStock(shop, product)).toBe(50);
});

test.each([
  ['missing', [], 'Gas type'],
  ['unknown', [['gas', 'hydrogen']], 'hydrogen'],
  [
    'duplicated',
    [
      ['gas', 'lpg'],
      ['gas', 'natural'],
    ],
    'Gas type',
  ],
  [
    'incompatible',
    [
      ['gas', 'lpg'],
      ['extras', 'castors'],
      ['extras', 'plinth'],
    ],
    'Plinth',
  ],
])('refuses a %s selection by name', async (name, pairs, expectedName) => {
  const selections = pairs.map(([optionId, choiceId]) => ({ optionId, choiceId }));
  lines.push(buildRequestLine(await createProduct(shop, { options: RANGE_OPTIONS }), 1, selections));
  expect(await readOrderRefusal(customer)).toMatchObject({
    status: 409,
    message: expect.stringContaining(expectedName),
    details: { changes: [{ lineIndex: 1, kind: 'selection' }] },
  });
});

test.each([
  [{ lines: [] }, 'Your basket is empty.'],
  [{ addressId: undefined }, 'Choose a delivery address.'],
  [{ fulfilment: 'collect' }, 'Choose a depot to collect from.'],
  [{ paymentMethod: 'lease' }, expect.stringContaining('paymentMethod')],
])('refuses the checkout %o', async (overrides, message) => {
  expect(await readOrderRefusal(customer, overrides)).toMatchObject({ status: 400, message });
});

describe('idempotency', () => {
  test('concurrent repeats create one order and one reservation', async () => {
    const [checkout, key] = [await buildCheckout(customer, lines), randomUUID()];
    const orders = await Promise.all(
      [1, 2, 3, 4].map(() => readSuccessBody(customer.post('/orders', checkout, key))),
    );
    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
    expect(await getAvailableStock(shop, product)).toBe(40);
    const refusal = await readRefusal(
      customer.post('/orders', { ...checkout, paymentMethod: 'paypal' }, key),
    );
    expect(refusal).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  test('a key is required, is not used up by a refusal, and is scoped to the account', async () => {
    const key = randomUUID();
    for (const client of [customer, await createCustomer(shop)]) {
      const checkout = await buildCheckout(client, lines);
      await client.post('/orders', checkout).unset('Idempotency-Key').expect(400);
      await client.post('/orders', { ...checkout, expectedTotalPence: 1 }, key).expect(409);
      expect((await readSuccessBody(client.post('/orders', checkout, key))).userId).toBe(client.user.id);
    }
  });
});

describe('collection', () => {
  const COLLECTION = { fulfilment: 'collect', depotId: 'leeds', addressId: undefined };

  test('has no delivery charge, bills the default address and leaves the warehouse alone', async () => {
    expect(await createOrder(customer, lines, COLLECTION)).toMatchObject({
      depotId: 'leeds',
      deliveryAddress: null,
      billingAddress: { id: customer.address.id },
      totals: { subtotal: 31_860, delivery: 0, vat: 6372, total: 38_232 },
    });
    expect(await getAvailableStock(shop, product)).toBe(50);
  });

  test('needs a billing address', async () => {
    const checkout = await buildCheckout(customer, lines, COLLECTION);
    const newCustomer = await createCustomer(shop, { address: null });
    expect((await readRefusal(newCustomer.post('/orders', checkout))).code).toBe('billing_address_required');
  });

  test('refuses a delivery-only choice by name', async () => {
    const choices = [{ id: 'install', label: 'Installation', isDeliveryOnly: true }];
    const options = [{ id: 'services', name: 'Services', kind: 'addon', choices }];
    await createProduct(shop, { sku: product.sku, options });
    lines[0].selections = [{ optionId: 'services', choiceId: 'install' }];
    expect((await readOrderRefusal(customer, COLLECTION)).message).toBe(
      'Installation is only available with delivery.',
    );
  });
});

describe('purchase orders', () => {
  const buildPurchaseOrder = (poNumber) => ({ paymentMethod: 'purchaseOrder', poNumber });

  test('are refused for an account that is not public sector', async () => {
    expect((await readOrderRefusal(customer, buildPurchaseOrder('PO-12'))).status).toBe(403);
  });

  test.each([undefined, ' PO ', 'P'.repeat(31)])('refuse the number %j', async (poNumber) => {
    const buyer = await createCustomer(shop, { isPublicSector: true });
    expect((await readOrderRefusal(buyer, buildPurchaseOrder(poNumber))).status).toBe(400);
  });

  test.each(['PO1', 'P'.repeat(30)])(
    'with the number %s stay pending and are acknowledged',
    async (poNumber) => {
      const buyer = await createCustomer(shop, { isPublicSector: true });
      const order = await createOrder(buyer, lines, buildPurchaseOrder(` ${poNumber} `));
      expect(order).toMatchObject({ status: 'pending', poNumber, paymentDeadline: null });
      expect(await getAvailableStock(shop, product)).toBe(40);
      expect(await listEmailsAbout(shop, buyer, order.number)).toMatchObject([
        { text: expect.stringContaining(poNumber) },
      ]);
    },
  );
});
