import { requestLease } from '../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct, TEST_CARDS } from '../../support/factories.js';
import { placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { createPurchase, listOrderCharges } from '../../support/payments.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

test('cancelling a paid order three times refunds, credits and releases stock once', async () => {
  const { customer, product, order, getOrder, cancelOrder } = await placeTestOrder(shop, { qty: 2 });
  await Promise.all([1, 2, 3].map(() => cancelOrder().expect(200)));
  await shop.drainJobs();

  const { events, refunds, invoices } = await getOrder();
  expect(events.map((event) => event.status)).toEqual(['pending', 'paid', 'cancelled']);
  expect(refunds).toMatchObject([{ amountPence: 240_000, status: 'succeeded' }]);
  expect(invoices).toMatchObject([{ kind: 'invoice' }, { kind: 'creditNote', totalPence: 240_000 }]);
  expect(await readPdfText(customer.get(invoices[1].url))).toContain(
    `${product.sku} 2 £1,000.00 20% £2,000.00`,
  );
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 240_000 }]);
  expect((await shop.guest.get(`/products/${product.id}`)).body.stock).toBe(50);
});

test('a purchase order that is not invoiced yet is cancelled without a credit note', async () => {
  const { cancelOrder } = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  expect((await cancelOrder()).body).toMatchObject({ status: 'cancelled', invoices: [], refunds: [] });
});

test('once staff have started, only they can cancel', async () => {
  const { order, staffPath, getOrder, cancelOrder } = await placeTestOrder(shop);
  await advanceOrder(staff, order, ['processing']);
  await cancelOrder().expect(409, /order_not_cancellable/);
  await staff.post(`${staffPath}/cancel`, { reason: ' ' }).expect(400, /Enter a reason/);
  await staff.post(`${staffPath}/cancel`, { reason: 'Damaged in the warehouse' }).expect(303);
  const { events, refunds } = await getOrder();
  expect(events.at(-1)).toMatchObject({ status: 'cancelled', note: 'Damaged in the warehouse' });
  expect(refunds).toMatchObject([{ amountPence: 120_000 }]);
});

test('a dispatched order cannot be cancelled', async () => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop);
  await advanceOrder(staff, order, ['dispatched']);
  await staff.post(`${staffPath}/cancel`, { reason: 'Requested by phone' }).expect(409, /Requested by phone/);
  expect(await getOrder()).toMatchObject({ status: 'dispatched', refunds: [] });
});

test('cancelling abandons a 3-D Secure challenge, and nothing is charged', async () => {
  const { customer, order, payOrder, listCharges } = await createPurchase(shop, {
    cardNumber: TEST_CARDS.challenge,
  });
  await payOrder().expect(202);
  const { body } = await customer.post(`/orders/${order.id}/cancel`).expect(200);
  expect(body).toMatchObject({ status: 'cancelled', latestPaymentAttempt: { status: 'cancelled' } });
  expect(await listCharges()).toEqual([]);
});

test('nobody can cancel while the outcome of a payment is unknown', async () => {
  const { customer, order, payOrder } = await createPurchase(shop, { cardNumber: TEST_CARDS.timeout });
  await payOrder().expect(202);
  await customer.post(`/orders/${order.id}/cancel`).expect(409, /payment_in_progress/);
  await staff.post(`/staff/orders/${order.id}/cancel`, { reason: 'Requested by phone' }).expect(409);
});

test('an order that awaits a lease decision can be neither cancelled nor advanced', async () => {
  const customer = await createCustomer(shop);
  const lease = await requestLease(customer, [buildRequestLine(await createProduct(shop))]);
  const [order] = (await customer.get('/orders')).body.items;
  expect(order.leaseId).toBe(lease.id);
  await customer.post(`/orders/${order.id}/cancel`).expect(409, /lease_undecided/);
  await staff
    .post(`/staff/orders/${order.id}/cancel`, { reason: 'Duplicate' })
    .expect(409, /waiting on its lease request/);
  await staff
    .post(`/staff/orders/${order.id}/status`, { status: 'processing' })
    .expect(409, /waiting on its lease request/);
});
