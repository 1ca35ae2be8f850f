import { listBasketQuantities } from '../support/baskets.js';
import { createPricedQuote, getAvailableStock, requestLease } from '../support/customerRequests.js';
import {
  buildRequestLine,
  createCustomer,
  createPaidOrder,
  createProduct,
  TEST_CARDS,
} from '../support/factories.js';
import { createStaffClient } from '../support/staffClient.js';
import { fillFields, openAsCustomer, pressButton, reloadAtUrl } from './support/app.js';
import {
  choosePayment,
  chooseRadio,
  dropNextResponse,
  expectText,
  listOrders,
  openCheckout,
  openFilledBasket,
  pressPay,
} from './support/checkout.js';
import { openRequestAsStaff, saveDecision } from './support/customerRequests.js';
import { expect, test } from './support/fixtures.js';

async function sendLeaseRequest(page) {
  await chooseRadio(page, '48 months');
  await fillFields(page, { 'Business name': "Łukasz's Café & Grill", 'Years trading': '0' });
  await pressButton(page, 'Send lease request');
}

test('a basket is leased with one request, which staff approve @tablet', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop);
  await pressButton(page, /^Lease this basket/);
  await expect(page.getByRole('radio', { name: /^48 months.*a month.*in total/ })).toBeVisible();
  await pressButton(page, 'Send lease request');
  await expectText(page, 'Enter the name of your business.');
  await dropNextResponse(page, 'POST', `${shop.url}/lease-requests`);
  await sendLeaseRequest(page);
  await expectText(page, "We couldn't reach");
  await pressButton(page, 'Send lease request');
  await expectText(page, 'Lease requested');
  expect(await listBasketQuantities(customer)).toEqual([]);

  const staffPage = await openRequestAsStaff(page, shop, '/staff/leases');
  for (const text of ["Łukasz's Café & Grill", '48 months', '£1,200.00']) await expectText(staffPage, text);
  await saveDecision(staffPage, 'Approve', '£31 a month.');

  await reloadAtUrl(page, /\/leases\/[\da-f-]{36}/);
  for (const text of ['Lease approved', '£31 a month.']) await expectText(page, text);
  await expect(page.getByRole('button', { name: 'Withdraw request' })).toHaveCount(0);
  expect(await listOrders(customer)).toMatchObject([{ status: 'processing', paymentMethod: 'lease' }]);
  expect(await getAvailableStock(shop, product)).toBe(49);
});

test('a lease from checkout replaces the order that a card was declined for', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, {
    cardNumber: TEST_CARDS.declined,
    customer: { isPublicSector: true },
    product: { stock: 1 },
  });
  await pressPay(page);
  await expectText(page, 'declined');
  await choosePayment(page, 'Lease');
  await pressButton(page, 'Continue to lease request');
  await sendLeaseRequest(page);
  await expectText(page, 'Lease requested');
  expect(await listOrders(customer)).toMatchObject([{ paymentMethod: 'lease' }, { status: 'cancelled' }]);
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Basket', exact: true })).toBeVisible();
  await expectText(page, 'Your basket is empty');
});

test('a basket that another device has paid for is not leased', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop);
  await pressButton(page, /^Lease this basket/);
  await expectText(page, '£1,200.00 inc VAT');
  const { number } = await createPaidOrder(customer, [buildRequestLine(product)]);
  await sendLeaseRequest(page);
  await expectText(page, 'Your basket is empty');
  await expectText(page, `already on your order ${number}`);
  expect(await listOrders(customer)).toHaveLength(1);
});

test('a lease request on a quote can be retried, and withdrawn', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  const quote = await createPricedQuote(await createStaffClient(shop), customer, [
    buildRequestLine(await createProduct(shop)),
  ]);
  await openAsCustomer(page, customer, `/quotes/${quote.id}`);
  await pressButton(page, 'Lease it instead');
  await dropNextResponse(page, 'POST', `${shop.url}/lease-requests`);
  await sendLeaseRequest(page);
  await expectText(page, 'This quote is already on order');
  await pressButton(page, 'Send lease request');
  await pressButton(page, 'Withdraw request');
  await pressButton(page, 'Withdraw');
  await expectText(page, 'Request withdrawn');
  expect(await listOrders(customer)).toMatchObject([{ status: 'cancelled', totals: quote.totals }]);
  await pressButton(page, 'Buy it instead');
  await expect(page.getByRole('button', { name: 'Check out', exact: true })).toBeEnabled();
});

test('a decline appears on the open screen, which leads to buying the equipment', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  const lease = await requestLease(customer, [buildRequestLine(await createProduct(shop))]);
  await page.clock.install();
  await openAsCustomer(page, customer, `/leases/${lease.id}`);
  await expectText(page, 'Lease requested');

  const staff = await createStaffClient(shop);
  await staff
    .post(`/staff/leases/${lease.id}/decision`, { status: 'declined', note: 'Too new.' })
    .expect(303);
  await page.clock.fastForward('01:00');
  await expectText(page, 'Too new.');
  await pressButton(page, 'Buy it instead');
  await pressButton(page, /^Add .*to basket/);
  await expect.poll(() => listBasketQuantities(customer)).toEqual([1]);
});

test('a lease whose order is cancelled shows as cancelled', async ({ page, shop }) => {
  const [customer, staff] = await Promise.all([createCustomer(shop), createStaffClient(shop)]);
  const lease = await requestLease(customer, [buildRequestLine(await createProduct(shop))]);
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(303);
  await staff.post(`/staff/orders/${lease.orderId}/cancel`, { reason: 'No longer made.' }).expect(303);
  await openAsCustomer(page, customer, '/leases');
  await pressButton(page, /LR-.*Cancelled/);
  for (const text of ['Lease cancelled', 'paid the finance company', 'No longer made.'])
    await expectText(page, text);
});
