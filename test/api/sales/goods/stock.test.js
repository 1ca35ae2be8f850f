import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { createPricedQuote, requestLease } from '../../../support/customerRequests.js';
import {
  buildCheckout,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  saveCard,
} from '../../../support/factories.js';
import {
  buildGoodsLine,
  buildHoseOption,
  createHob,
  createHose,
  importProducts,
  readStockLevel,
} from '../../../support/goods.js';
import { LEEDS_COLLECTION } from '../../../support/orders.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();
const MONDAY_MORNING = '2027-01-11T09:00:00Z';
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

const priceBasket = (lines, fields, client = shop.guest) =>
  readSuccessBody(client.post('/basket/price', { lines, ...fields }));

async function readOrderChanges(lines) {
  const customer = await createCustomer(shop);
  const { code, details } = await readRefusal(customer.post('/orders', await buildCheckout(customer, lines)));
  expect(code).toBe('basket_changed');
  return details.changes;
}

test('an order reserves its variant and components, at their prices and under their SKUs', async () => {
  const hose = await createHose(shop, { weightKg: 1 });
  const hob = await createHob(shop, { hose, warrantyMonths: 24, lpg: { weightKg: 80 } });
  const customer = await createCustomer(shop);
  const order = await createOrder(customer, [buildGoodsLine(hob, 2, 'lpg', 'hose'), buildGoodsLine(hose, 1)]);
  expect(order.lines[0]).toMatchObject({
    productId: hob.id,
    variantId: hob.variants[1].id,
    sku: `${hob.sku}-P`,
    unitExVatPence: 283_998,
    weightKg: 81,
    warrantyMonths: 24,
    specification: { gasType: 'lpg' },
  });
  expect(order.lines[0].components).toEqual([
    { productId: hose.id, sku: hose.sku, title: hose.title, qty: 2 },
  ]);

  const skus = [hob.sku, `${hob.sku}-N`, `${hob.sku}-P`, hose.sku];
  const listReserved = () => Promise.all(skus.map(async (sku) => (await readStockLevel(shop, sku)).reserved));
  expect(await listReserved()).toEqual([0, 0, 2, 3]);
  await customer.post(`/orders/${order.id}/cancel`).expect(200);
  expect(await listReserved()).toEqual([0, 0, 0, 0]);
});

test('refuses LPG when only natural gas is in stock', async () => {
  const hob = await createHob(shop, { lpg: { stock: 0 } });
  expect(await readOrderChanges([buildGoodsLine(hob, 3, 'lpg')])).toMatchObject([
    { kind: 'stock', message: 'Eight-burner hob (LPG) is out of stock for delivery.' },
  ]);
});

test('refuses a sold-out hose as an add-on', async () => {
  const hob = await createHob(shop, { hose: await createHose(shop, { stock: 0 }) });
  expect(await readOrderChanges([buildGoodsLine(hob, 1, 'lpg', 'hose')])).toMatchObject([
    { kind: 'stock', message: 'Gas hose, 1 m is out of stock for delivery.' },
  ]);
});

test('sums the demand for a hose over add-ons and its own line, at the warehouse and each depot', async () => {
  const hose = await createHose(shop, { stock: 2, depotStock: { leeds: 3, bristol: 2 } });
  const hob = await createHob(shop, { hose, lpg: { depotStock: { leeds: 2, bristol: 2 } } });
  const lines = [buildGoodsLine(hob, 2, 'lpg', 'hose'), buildGoodsLine(hose, 1)];
  const expectedChanges = [0, 1].map((lineIndex) => ({ lineIndex, availableQty: 2, stockItemId: hose.id }));
  expect((await priceBasket(lines)).changes).toMatchObject(expectedChanges);

  const { items } = await readSuccessBody(shop.guest.post('/depots/availability', { lines }));
  expect(items.filter(({ canCollect }) => canCollect)).toMatchObject([{ depotId: 'leeds' }]);
  expect(items.find(({ depotId }) => depotId === 'bristol').changes).toMatchObject(expectedChanges);
});

test('a made-to-order component needs no stock, and a discontinued one cannot be chosen', async () => {
  const hose = await createHose(shop, { stock: 0, isMadeToOrder: true });
  const lines = [buildGoodsLine(await createHob(shop, { hose }), 1, 'lpg', 'hose')];
  await createOrder(await createCustomer(shop), lines);
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 0, reserved: 0 });

  await importProducts(shop, [{ sku: hose.sku, isDiscontinued: true }]);
  expect(await readOrderChanges(lines)).toMatchObject([{ kind: 'selection' }]);
});

test('an order that replaces another can have its variant and components', async () => {
  const hob = await createHob(shop, { hose: await createHose(shop, { stock: 1 }), lpg: { stock: 1 } });
  const lines = [buildGoodsLine(hob, 1, 'lpg', 'hose')];
  const customer = await createCustomer(shop);
  const replacement = { replacesOrderId: (await createOrder(customer, lines)).id };
  expect((await priceBasket(lines, replacement, customer)).changes).toEqual([]);
  await createOrder(customer, lines, replacement);
  expect(await readStockLevel(shop, `${hob.sku}-P`)).toEqual({ onHand: 1, reserved: 1 });
});

describe('20 buyers at once', () => {
  let customers;
  beforeAll(async () => {
    customers = [];
    while (customers.length < 20) customers.push(await createCustomer(shop));
  });

  async function expectOneOrder(baskets) {
    const checkouts = await Promise.all(
      customers.map((customer, index) => buildCheckout(customer, baskets[index % baskets.length])),
    );
    const responses = await Promise.all(
      customers.map((customer, index) => customer.post('/orders', checkouts[index])),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  }

  test('of the last LPG unit yield one order', async () => {
    const hob = await createHob(shop, { lpg: { stock: 1 } });
    await expectOneOrder([[buildGoodsLine(hob, 1, 'lpg')], [buildGoodsLine(hob.variants[1], 1)]]);
    expect(await readStockLevel(shop, `${hob.sku}-P`)).toEqual({ onHand: 1, reserved: 1 });
  });

  test('of the last hose, through different products, yield one order', async () => {
    const hose = await createHose(shop, { stock: 1 });
    const hob = await createHob(shop, { hose });
    const grill = await createProduct(shop, { options: [buildHoseOption(hose.sku)] });
    await expectOneOrder([
      [buildGoodsLine(hob, 1, 'lpg', 'hose')],
      [buildGoodsLine(grill, 1, 'hose')],
      [buildGoodsLine(grill, 1), buildGoodsLine(hob, 1, 'natural', 'hose')],
      [buildGoodsLine(hose, 1)],
    ]);
    expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 1, reserved: 1 });
  });
});

describe('a back-order', () => {
  test('sells a shortfall for delivery only, and moves the date', async () => {
    shop.clock.setTime(MONDAY_MORNING);
    const hose = await createHose(shop, { stock: 0, backorderDays: 2 });
    const hob = await createHob(shop, { hose, lpg: { stock: 1, backorderDays: 5 } });
    async function readArrivalDate(...line) {
      const { changes, delivery } = await priceBasket([buildGoodsLine(hob, ...line)]);
      expect(changes).toEqual([]);
      return delivery.estimatedArrivalDate;
    }
    expect(await readArrivalDate(1, 'lpg')).toBe('2027-01-12');
    expect(await readArrivalDate(1, 'lpg', 'hose')).toBe('2027-01-14');
    expect(await readArrivalDate(2, 'lpg', 'hose')).toBe('2027-01-19');
    expect((await priceBasket([buildGoodsLine(hob, 1, 'lpg')], LEEDS_COLLECTION)).changes).toMatchObject([
      { kind: 'stock' },
    ]);
  });

  test('does not take the units of an earlier order that has still to be paid', async () => {
    const lines = [buildGoodsLine(await createProduct(shop, { stock: 1, backorderDays: 5 }), 1)];
    const customer = await createCustomer(shop);
    const card = await saveCard(customer);
    const { delivery } = await priceBasket(lines);
    const order = await createOrder(customer, lines, { requestedDeliveryDate: delivery.earliestArrivalDate });
    await createOrder(await createCustomer(shop), lines);
    await customer.post(`/orders/${order.id}/pay`, { cardId: card.id }).expect(200);
  });

  test('does not leave with the units of an earlier order', async () => {
    const product = await createProduct(shop, { stock: 2, backorderDays: 5 });
    const customer = await createCustomer(shop);
    await createPaidOrder(customer, [buildGoodsLine(product, 2)]);
    const backorder = await createPaidOrder(customer, [buildGoodsLine(product, 1)]);
    expect(backorder.lines[0].backorderDays).toBe(5);
    await staff
      .post(`/staff/orders/${backorder.id}/status`, { status: 'dispatched' })
      .expect(409, /needs 1 and has 0/);

    await importProducts(shop, [{ sku: product.sku, stock: 3 }]);
    await advanceOrder(staff, backorder, ['dispatched']);
    expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 2, reserved: 2 });
    const { rows } = await shop.context.pool.query(
      'SELECT quantity_delta FROM stock_movements WHERE product_id = $1',
      [product.id],
    );
    expect(rows).toEqual([{ quantity_delta: -1 }]);
  });
});

test('a quote names a short component to staff, and its order reserves it', async () => {
  const hose = await createHose(shop, { stock: 1 });
  const customer = await createCustomer(shop);
  const lines = [buildGoodsLine(await createHob(shop, { hose }), 2, 'lpg', 'hose')];
  const quote = await createPricedQuote(staff, customer, lines);
  expect((await staff.get(`/staff/quotes/${quote.id}`)).text).toContain(`${hose.sku} needs 2 and has 1`);

  await importProducts(shop, [{ sku: hose.sku, stock: 2 }]);
  await createOrder(customer, undefined, { quoteId: quote.id });
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 2, reserved: 2 });
});

test('approving a lease needs its components, and dates a back-ordered variant', async () => {
  shop.clock.setTime(MONDAY_MORNING);
  const hose = await createHose(shop, { stock: 1 });
  const hob = await createHob(shop, { hose, lpg: { backorderDays: 5 } });
  const customer = await createCustomer(shop);
  const lease = await requestLease(customer, [buildGoodsLine(hob, 1, 'lpg', 'hose')]);
  const approveLease = () => staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' });

  await importProducts(
    shop,
    [hose.sku, `${hob.sku}-P`].map((sku) => ({ sku, stock: 0 })),
  );
  expect((await approveLease().expect(409)).text).toContain(`lease: ${hose.sku} needs 1 and has 0.`);
  await importProducts(shop, [{ sku: hose.sku, stock: 1 }]);
  await approveLease().expect(303);
  expect(await readStockLevel(shop, `${hob.sku}-P`)).toEqual({ onHand: 0, reserved: 1 });
  expect((await customer.get(`/orders/${lease.orderId}`)).body.estimatedArrivalDate).toBe('2027-01-19');
});
