import { PAYMENT_METHODS } from '../../../../domain/orders/paymentMethods.js';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { createPricedQuote, listEmailsAbout, requestLease } from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff, customer, quote, checkout;

beforeEach(async () => {
  staff ??= await createStaffClient(shop);
  customer = await createCustomer(shop);
  quote = await createPricedQuote(staff, customer, [buildRequestLine(await createProduct(shop))]);
  checkout = await buildCheckout(customer, undefined, { quoteId: quote.id });
});

const cancelAsStaff = (orderId) =>
  staff.post(`/staff/orders/${orderId}/cancel`, { reason: 'Priced in error.' }).expect(303);
const getQuote = () => readSuccessBody(customer.get(`/quotes/${quote.id}`));

test('a paid quote closes when staff cancel its order', async () => {
  const order = await createPaidOrder(customer, undefined, checkout);
  await cancelAsStaff(order.id);
  expect((await getQuote()).events.at(-1)).toMatchObject({
    status: 'declined',
    note: expect.stringContaining(order.number),
  });
  expect((await readRefusal(customer.post('/orders', checkout))).code).toBe('quote_not_open');
});

test('a quote stays open after an unpaid checkout, and after the customer’s own cancellation', async () => {
  await cancelAsStaff((await createOrder(customer, undefined, checkout)).id);
  const order = await createPaidOrder(customer, undefined, checkout);
  await customer.post(`/orders/${order.id}/cancel`).expect(200);
  await customer.post('/orders', checkout).expect(201);
});

test('a lease request that the customer withdraws is not reported as cancelled', async () => {
  const lease = await requestLease(customer, undefined, { quoteId: quote.id });
  expect(await readSuccessBody(customer.post(`/lease-requests/${lease.id}/withdraw`))).toMatchObject({
    status: 'withdrawn',
    isCancelled: false,
  });
});

test('cancelling the order of an approved lease cancels the lease, emails the customer and closes its quote', async () => {
  const lease = await requestLease(customer, undefined, { quoteId: quote.id });
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(303);
  await cancelAsStaff(lease.orderId);
  const { items } = await readSuccessBody(customer.get('/lease-requests', { status: 'withdrawn' }));
  expect(items).toMatchObject([
    { id: lease.id, isCancelled: true, events: [{}, {}, { status: 'withdrawn', note: 'Priced in error.' }] },
  ]);
  expect(await listEmailsAbout(shop, customer, `${lease.orderNumber} has been cancelled`)).toMatchObject([
    { text: expect.stringContaining(PAYMENT_METHODS.lease.cancellationText) },
  ]);
  expect((await getQuote()).status).toBe('declined');
});
