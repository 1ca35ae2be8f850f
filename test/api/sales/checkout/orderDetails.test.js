import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { fillBasket, listBasketQuantities } from '../../../support/baskets.js';
import { buildLeaseRequest, postQuotePrices, requestQuote } from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  TEST_ADDRESS,
} from '../../../support/factories.js';
import { PURCHASE_ORDER } from '../../../support/orders.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff, lines, customer;

beforeAll(async () => {
  staff = await createStaffClient(shop);
  lines = [buildRequestLine(await createProduct(shop))];
});

beforeEach(async () => {
  customer = await createCustomer(shop, { company: 'Test Bistro Ltd' });
});

const addAddress = (fields) => readSuccessBody(customer.post('/addresses', { ...TEST_ADDRESS, ...fields }));

test("an order copies the site, its invoice address, the buyer's names and the reference", async () => {
  const office = await addAddress({ contactName: 'Accounts Team', line1: '5 Office Row' });
  const site = await addAddress({
    name: 'York café',
    instructions: 'Side gate',
    billingAddressId: office.id,
  });
  expect(
    await createOrder(customer, lines, { addressId: site.id, customerReference: ' JOB-12 ' }),
  ).toMatchObject({
    customerReference: 'JOB-12',
    deliveryAddress: { name: 'York café', instructions: 'Side gate' },
    billingAddress: { id: office.id },
    buyer: { name: 'Test Bistro Ltd', contactName: 'Accounts Team' },
  });
});

test.each(['JOB\n12', 'J'.repeat(61)])('the reference %j is refused', async (customerReference) => {
  const { details } = await readRefusal(
    customer.post('/orders', await buildCheckout(customer, lines, { customerReference })),
  );
  expect(details.issues).toMatchObject([{ parameter: 'customerReference' }]);
});

test('a purchase order names the organisation that staff approved', async () => {
  const request = { organisationName: 'Test Primary School', reference: 'URN 100000' };
  const { id } = await readSuccessBody(customer.post('/public-sector-requests', request));
  await staff.post(`/staff/public-sector/${id}/status`, { status: 'approved' }).expect(303);
  await customer.patch('/me', { company: 'Another Name Ltd' }).expect(200);
  expect((await createOrder(customer, lines, PURCHASE_ORDER)).buyer.name).toBe(request.organisationName);
});

test("a quote's order carries both sides' notes, and reports when it goes to another destination", async () => {
  const quote = await requestQuote(customer, lines, { postcode: 'IV2 3AA', note: 'First floor' });
  await postQuotePrices(staff, quote, { note: 'Two-man lift included' }).expect(303);
  const agreedNotes = [
    expect.stringContaining('First floor'),
    expect.stringContaining('Two-man lift included'),
  ];
  const order = await createOrder(customer, undefined, { quoteId: quote.id });
  expect(order.pickingNotes).toEqual([
    ...agreedNotes,
    expect.stringContaining('priced for delivery to IV2 3AA'),
  ]);

  const { id: addressId } = await addAddress({ postcode: 'IV2 3AA' });
  const checkout = { quoteId: quote.id, addressId, replacesOrderId: order.id };
  expect((await createOrder(customer, undefined, checkout)).pickingNotes).toEqual(agreedNotes);
});

test('Buy now leaves the same item in the basket, which another device can then order', async () => {
  const { version: basketVersion } = await fillBasket(customer, lines);
  expect(await createPaidOrder(customer, lines, { isBuyNow: true })).toMatchObject({
    status: 'paid',
    isBuyNow: true,
  });
  expect(await listBasketQuantities(customer)).toEqual([1]);
  await createPaidOrder(customer, lines, { basketVersion });
  expect(await listBasketQuantities(customer)).toEqual([]);
});

test('a basket that one device has paid for cannot be leased on another', async () => {
  const { version: basketVersion } = await fillBasket(customer, lines);
  const { id } = await createPaidOrder(customer, lines, { basketVersion });
  const request = customer.post(
    '/lease-requests',
    await buildLeaseRequest(customer, lines, { basketVersion }),
  );
  expect(await readRefusal(request)).toMatchObject({
    code: 'basket_already_ordered',
    details: { orderId: id },
  });
});
