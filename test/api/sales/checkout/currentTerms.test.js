import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  saveCard,
  TEST_ADDRESS,
  TEST_CARDS,
} from '../../../support/factories.js';
import { listOrderCharges } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
let customer, office, product, lines;

beforeEach(async () => {
  [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop, { stock: 1 })]);
  office = await readSuccessBody(customer.post('/addresses', { ...TEST_ADDRESS, line1: '5 Office Row' }));
  lines = [buildRequestLine(product)];
});

const editProduct = (fields) => createProduct(shop, { sku: product.sku, stock: 1, ...fields });
const editAddress = (address, changes) =>
  customer.put(`/addresses/${address.id}`, { ...address, ...changes }).expect(200);

describe('a second Pay after a decline', () => {
  let order, card;
  const payOrder = ({ id }) => customer.post(`/orders/${order.id}/pay`, { cardId: id });

  beforeEach(async () => {
    order = await createOrder(customer, lines, { billingAddressId: office.id });
    await payOrder(await saveCard(customer, { cardNumber: TEST_CARDS.declined })).expect(402);
    card = await saveCard(customer);
  });

  test.each([
    ['is discontinued', () => editProduct({ isDiscontinued: true }), 'unavailable'],
    ['costs more', () => editProduct({ priceExVatPence: 110_000 }), 'price'],
    ['costs less', () => editProduct({ priceExVatPence: 90_000 }), 'price'],
    ['has been counted out of stock', () => editProduct({ stock: 0 }), 'stock'],
  ])('is refused when the item %s', async (name, applyChange, kind) => {
    await applyChange();
    expect(await readRefusal(payOrder(card))).toMatchObject({
      status: 409,
      code: 'basket_changed',
      details: { changes: [{ lineIndex: 0, kind }] },
    });
    expect(await listOrderCharges(shop, order)).toEqual([]);
  });

  test.each([
    ['delivery address is edited', () => editAddress(customer.address, { line1: '2 New Street' })],
    ['delivery address is removed', () => customer.delete(`/addresses/${customer.address.id}`)],
    ['invoice address is edited', () => editAddress(office, { contactName: 'New Bursar' })],
  ])('is refused when the %s', async (name, applyChange) => {
    await applyChange();
    expect(await readRefusal(payOrder(card))).toMatchObject({ status: 409, code: 'address_changed' });
    expect(await listOrderCharges(shop, order)).toEqual([]);
  });

  test('is refused when the item has gone on back-order', async () => {
    await editProduct({ stock: 0, backorderDays: 10 });
    expect(await readRefusal(payOrder(card))).toMatchObject({
      code: 'basket_changed',
      details: { lines: [{ backorderDays: 10 }] },
    });
  });

  test('takes the last unit, which the order holds, after changes that do not affect it', async () => {
    await editProduct({ description: 'Reworded' });
    await editAddress(customer.address, { name: 'Leeds café', cardId: card.id });
    await payOrder(card).expect(200);
  });
});

test.each([
  ['expectedAddressVersion', () => customer.address],
  ['expectedBillingAddressVersion', () => office],
])('POST /orders refuses an outdated %s', async (field, getAddress) => {
  const address = getAddress();
  const checkout = await buildCheckout(customer, lines, {
    billingAddressId: office.id,
    [field]: address.version,
  });
  const { body: editedAddress } = await editAddress(address, { line1: '2 New Street' });
  expect(await readRefusal(customer.post('/orders', checkout))).toMatchObject({
    code: 'address_changed',
    details: { addressId: address.id },
  });
  await customer.post('/orders', { ...checkout, [field]: editedAddress.version }).expect(201);
});

test('POST /orders refuses an arrival date that is later than the one shown', async () => {
  const { delivery } = await readSuccessBody(customer.post('/basket/price', { lines }));
  const checkout = await buildCheckout(customer, lines, {
    expectedArrivalDate: delivery.estimatedArrivalDate,
  });
  shop.clock.advanceTime({ days: 14 });
  expect(await readRefusal(customer.post('/orders', checkout))).toMatchObject({
    status: 409,
    code: 'arrival_date_changed',
  });
});

test('an order stores its site warnings, and is refused for one that the customer has not seen', async () => {
  await editProduct({ gasType: 'natural', electricalSupply: 'threePhase' });
  await editAddress(customer.address, { gasType: 'lpg' });
  const checkout = await buildCheckout(customer, lines, { acknowledgedSiteWarnings: [] });
  const { code, details } = await readRefusal(customer.post('/orders', checkout));
  expect([code, details.siteWarnings]).toMatchObject(['basket_changed', [{ lineIndex: 0, kind: 'gasType' }]]);

  const order = await createOrder(customer, lines, { acknowledgedSiteWarnings: details.siteWarnings });
  const replacement = await createOrder(customer, lines, { replacesOrderId: order.id });
  expect([order.siteWarnings, replacement.siteWarnings]).toEqual([
    details.siteWarnings,
    details.siteWarnings,
  ]);

  await editAddress(customer.address, { gasType: 'lpg', electricalSupply: 'plug' });
  const payment = customer.post(`/orders/${replacement.id}/pay`, { method: 'paypal' });
  expect(await readRefusal(payment)).toMatchObject({ code: 'basket_changed' });
});

test('Pay is refused once the cut-off hour has passed for the requested day', async () => {
  const { cutoffHour } = (await readSuccessBody(shop.guest.get('/shop'))).delivery;
  shop.clock.setTime(new Date(Date.UTC(2026, 1, 3, cutoffHour - 1, 55)));
  const { delivery } = await readSuccessBody(customer.post('/basket/price', { lines }));
  const order = await createOrder(customer, lines, { requestedDeliveryDate: delivery.earliestArrivalDate });
  expect(order.requestedDeliveryDate).toBe(delivery.earliestArrivalDate);
  shop.clock.advanceTime({ minutes: 10 });
  const payment = customer.post(`/orders/${order.id}/pay`, { method: 'paypal' });
  expect(await readRefusal(payment)).toMatchObject({ status: 422, code: 'delivery_date_unavailable' });
});
