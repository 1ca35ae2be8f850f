import { createApiClient, readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { getAvailableStock, requestLease } from '../../../support/customerRequests.js';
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
import { LEEDS_COLLECTION, PURCHASE_ORDER } from '../../../support/orders.js';
import { listOrderCharges } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../../support/staffClient.js';

const REFUSAL = { status: 403, code: 'reauthentication_required' };

const shop = setUpShop();
let staff, product, lines, customer, card;

beforeAll(async () => {
  staff = await createStaffClient(shop);
  product = await createProduct(shop, { stock: 500, depotStock: { leeds: 50, bristol: 50 } });
  lines = [buildRequestLine(product)];
});

beforeEach(async () => {
  customer = await createCustomer(shop, { isPublicSector: true });
  card = await saveCard(customer);
});

const expireAuthentication = () => shop.clock.advanceTime({ minutes: 16 });
const payOrder = (order, { id } = card) => customer.post(`/orders/${order.id}/pay`, { cardId: id });
const buyByCard = async (checkout) => readRefusal(payOrder(await createOrder(customer, lines, checkout)));
const buyOnAccount = async (checkout) =>
  readRefusal(
    customer.post('/orders', await buildCheckout(customer, lines, { ...PURCHASE_ORDER, ...checkout })),
  );

async function editAddress(changes) {
  await customer.put(`/addresses/${customer.address.id}`, { ...TEST_ADDRESS, ...changes }).expect(200);
}

async function addAddress(changes) {
  const { id } = await readSuccessBody(customer.post('/addresses', { ...TEST_ADDRESS, ...changes }));
  return { addressId: id };
}

async function expectBothRefused(checkout) {
  expect([await buyByCard(checkout), await buyOnAccount(checkout)]).toMatchObject([REFUSAL, REFUSAL]);
}

async function expectBothAccepted(checkout) {
  expect([await buyByCard(checkout), await buyOnAccount(checkout)]).toEqual([
    { status: 200 },
    { status: 201 },
  ]);
}

describe('after paid orders to an address and a depot, an aged session', () => {
  beforeEach(async () => {
    await buyByCard();
    await buyByCard(LEEDS_COLLECTION);
    shop.clock.advanceTime({ days: 89 });
  });

  test('orders to them again, also after retyping the address or changing its contact', async () => {
    await editAddress({ contactName: 'New Chef', instructions: 'Side gate' });
    await expectBothAccepted();
    await expectBothAccepted(LEEDS_COLLECTION);
    await expectBothAccepted(await addAddress({ line1: '1,', line2: 'TEST  street.', postcode: 'ls14ap' }));
  });

  test.each([
    ['a new address', () => addAddress({ line1: '11 Test Street' })],
    ['an edited first line', () => editAddress({ line1: '2 Test Street' })],
    ['an edited second line', () => editAddress({ line2: '9 Other Road' })],
    ['an edited postcode', () => editAddress({ postcode: 'YO1 7HH' })],
    ['a new depot', () => ({ ...LEEDS_COLLECTION, depotId: 'bristol' })],
  ])('cannot order to %s', async (name, changeDestination) => {
    await expectBothRefused(await changeDestination());
  });

  test('is judged by the address that the order copied, and can still use PayPal', async () => {
    await editAddress({ line1: '2 Test Street' });
    const order = await createOrder(customer, lines, { paymentMethod: 'paypal' });
    await editAddress({});
    expect(await readRefusal(payOrder(order))).toMatchObject(REFUSAL);
    await editAddress({ line1: '2 Test Street' });
    await customer.post(`/orders/${order.id}/pay`, { method: 'paypal' }).expect(202);
  });
});

test('a refusal charges and reserves nothing, also for an order that was made while the sign-in was recent', async () => {
  const order = await createOrder(customer, lines);
  const stock = await getAvailableStock(shop, product);
  expireAuthentication();
  expect([await readRefusal(payOrder(order)), await buyOnAccount()]).toMatchObject([REFUSAL, REFUSAL]);
  expect(await listOrderCharges(shop, order)).toEqual([]);
  expect((await customer.get(`/orders/${order.id}`)).body.latestPaymentAttempt).toBeNull();
  expect(await getAvailableStock(shop, product)).toBe(stock);
});

test('unpaid, cancelled, uninvoiced and leased orders do not make a destination known, and an invoiced one does', async () => {
  const cancelledOrder = await createOrder(customer, lines);
  await payOrder(cancelledOrder).expect(200);
  await customer.post(`/orders/${cancelledOrder.id}/cancel`).expect(200);
  await createOrder(customer, lines);
  const lease = await requestLease(customer, lines);
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(303);
  const purchaseOrder = await createOrder(customer, lines, PURCHASE_ORDER);
  expireAuthentication();
  await expectBothRefused();

  await advanceOrder(staff, purchaseOrder, ['processing']);
  await expectBothAccepted();
});

test('the password counts for 15 minutes, and only for the session that gave it', async () => {
  const { email, password } = customer;
  expireAuthentication();
  const { token } = await readSuccessBody(shop.guest.post('/auth/login', { email, password }));
  await createApiClient(shop.url, token).post('/me/reauthenticate', { password }).expect(204);
  await expectBothRefused();

  await customer.post('/me/reauthenticate', { password }).expect(204);
  shop.clock.advanceTime({ minutes: 15 });
  await expectBothAccepted();
  shop.clock.advanceTime({ seconds: 1 });
  await expectBothRefused(LEEDS_COLLECTION);
});

test('entering a card exempts that card only, also when it was already saved', async () => {
  expireAuthentication();
  const newCard = await saveCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await expectBothRefused();
  await payOrder(await createOrder(customer, lines), newCard).expect(200);

  await saveCard(customer);
  expect(await buyByCard(LEEDS_COLLECTION)).toEqual({ status: 200 });
});
