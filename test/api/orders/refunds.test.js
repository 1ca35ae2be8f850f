import { randomUUID } from 'node:crypto';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../../support/factories.js';
import { LEEDS_COLLECTION, placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { listOrderCharges } from '../../support/payments.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

function postRefund(order, fields) {
  return staff.post(`/staff/orders/${order.id}/refunds`, { reason: 'Dented panel', ...fields });
}

test('a retried refund form creates one refund and one credit note', async () => {
  const { customer, order, getOrder } = await placeTestOrder(shop);
  const fields = { amount: '120', submissionId: randomUUID() };
  await Promise.all([1, 2, 3].map(() => postRefund(order, fields).expect(303)));
  await postRefund(order, { ...fields, amount: '130' }).expect(409);
  await shop.drainJobs();

  const { refunds, invoices } = await getOrder();
  expect(refunds).toMatchObject([{ amountPence: 12_000, status: 'succeeded', reason: 'Dented panel' }]);
  expect(invoices).toMatchObject([{ kind: 'invoice' }, { kind: 'creditNote', totalPence: 12_000 }]);
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 12_000 }]);
  const text = await readPdfText(customer.get(invoices[1].url));
  expect(text).toContain(`Original invoice ${invoices[0].number}`);
  expect(text).toContain('VAT at 20% on £100.00 £20.00 Total credited £120.00 Reason: Dented panel');
});

test('part refunds and a cancellation credit exactly the net and VAT of the invoice', async () => {
  const { order, cancelOrder } = await placeTestOrder(shop, {
    product: { priceExVatPence: 166 },
    qty: 36,
    checkout: LEEDS_COLLECTION,
  });
  for (const amount of ['0.03', '0.03', '19.95']) await postRefund(order, { amount }).expect(303);
  await cancelOrder().expect(200);
  await shop.drainJobs();

  const { rows } = await shop.context.pool.query(
    `SELECT sum((vat_breakdown -> 0 -> 'netPence')::int) AS net, sum((vat_breakdown -> 0 -> 'vatPence')::int) AS vat
     FROM invoices WHERE order_id = $1 AND kind = 'creditNote'`,
    [order.id],
  );
  expect(rows).toEqual([{ net: 5976, vat: 1195 }]);
  expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: 7171, refundedPence: 7171 }]);
});

test('a refund of zero-rated goods credits no VAT, and cannot exceed them', async () => {
  const customer = await createCustomer(shop);
  const products = [
    await createProduct(shop),
    await createProduct(shop, { vatRate: 0, priceExVatPence: 2500 }),
  ];
  const order = await createPaidOrder(
    customer,
    products.map((product) => buildRequestLine(product)),
  );
  await postRefund(order, { amount: '25.01', vatRate: '0' }).expect(422, /£25.00 left/);
  await postRefund(order, { amount: '25', vatRate: '0' }).expect(303);
  await postRefund(order, { amount: '1,200.00', vatRate: '' }).expect(303);
  const { invoices } = (await customer.get(`/orders/${order.id}`)).body;
  expect(await readPdfText(customer.get(invoices[1].url))).toContain(
    'VAT at 0% on £25.00 £0.00 Total credited £25.00',
  );
});

test('concurrent refunds never exceed the payment', async () => {
  const { order, getOrder } = await placeTestOrder(shop);
  const responses = await Promise.all([1, 2, 3].map(() => postRefund(order, { amount: '700' })));
  expect(responses.map((response) => response.status).sort()).toEqual([303, 422, 422]);
  expect((await getOrder()).refunds).toHaveLength(1);
});

test.each([
  ['1200.01', 422],
  ['0', 400],
  ['-5', 400],
  ['1.999', 400],
])('the amount %s is refused with a %d page that keeps the form', async (amount, expectedStatus) => {
  const { order, getOrder } = await placeTestOrder(shop);
  const { text } = await postRefund(order, { amount, reason: 'Door </textarea> bent' }).expect(
    expectedStatus,
  );
  expect(text).toContain('<details open>');
  expect(text).toContain(`value="${amount}"`);
  expect(text.match(/Door &lt;\/textarea> bent/g)).toHaveLength(1);
  expect(await getOrder()).toMatchObject({ refunds: [], invoices: [{ kind: 'invoice' }] });
});

test('an unpaid order cannot be refunded', async () => {
  const { order } = await placeTestOrder(shop, { checkout: { paymentMethod: 'card' } });
  await postRefund(order, { amount: '1' }).expect(422);
});

test('an invoiced purchase order gets credit notes and no refund', async () => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  await advanceOrder(staff, order, ['processing']);
  await postRefund(order, { amount: '200' }).expect(303);
  await staff.post(`${staffPath}/cancel`, { reason: 'No longer needed' }).expect(303);
  await shop.drainJobs();

  const { invoices, refunds } = await getOrder();
  expect(invoices.map((invoice) => invoice.totalPence)).toEqual([120_000, 20_000, 100_000]);
  expect(refunds).toEqual([]);
  expect(shop.outbox.emails.map((email) => email.subject)).toContain(
    `Order ${order.number} has a credit note`,
  );
});
