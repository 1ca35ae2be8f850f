import { randomUUID } from 'node:crypto';
import { calculateSubtotal } from '../../../domain/platform/money.js';
import { listOrderInvoices } from '../../../server/orders/invoices/queries.js';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../../support/factories.js';
import { placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { listOrderCharges } from '../../support/payments.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

function postRefund(order, fields) {
  return staff.post(`/staff/orders/${order.id}/refunds`, {
    lineId: 'order',
    reason: 'Dented panel',
    ...fields,
  });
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

test('part refunds and a loss credit exactly the net and VAT of each rate', async () => {
  const customer = await createCustomer(shop, { address: { postcode: 'BT1 1AA' } });
  const lines = [];
  for (const [priceExVatPence, vatRate] of [
    [166, 0.2],
    [1002, 0.2],
    [333, 0.05],
    [799, 0],
  ]) {
    lines.push(buildRequestLine(await createProduct(shop, { priceExVatPence, vatRate }), 36));
  }
  const order = await createPaidOrder(customer, lines);
  await advanceOrder(staff, order, ['dispatched']);
  for (const lineId of ['order', 'delivery', ...order.lines.map((line) => line.lineId)]) {
    for (const amount of ['0.01', '0.03', '12.02']) await postRefund(order, { lineId, amount }).expect(303);
  }
  await staff.post(`/staff/orders/${order.id}/loss`, { reason: 'Never arrived' }).expect(303);
  await shop.drainJobs();

  const [invoice, ...creditNotes] = await listOrderInvoices(shop.context.pool, order.id);
  const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
  for (const { lines: creditedLines, vatBreakdown, totalPence } of creditNotes) {
    expect(calculateSubtotal(creditedLines) + sumField(vatBreakdown, 'vatPence')).toBe(totalPence);
  }
  const credits = creditNotes.flatMap((creditNote) => creditNote.vatBreakdown);
  for (const { vatRate, netPence, vatPence } of invoice.vatBreakdown) {
    const rateCredits = credits.filter((credit) => credit.vatRate === vatRate);
    expect([sumField(rateCredits, 'netPence'), sumField(rateCredits, 'vatPence')]).toEqual([
      netPence,
      vatPence,
    ]);
  }
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: order.totals.total }]);
});

describe('a refund for one line', () => {
  /** Delivers 10 × £31.86 at 20% and 1 × £25.00 at 0%, with a delivery charge. */
  async function deliverMixedOrder() {
    const customer = await createCustomer(shop, { address: { postcode: 'BT1 1AA' } });
    const pan = await createProduct(shop, { title: 'Pan', priceExVatPence: 3186 });
    const book = await createProduct(shop, { title: 'Recipe book', vatRate: 0, priceExVatPence: 2500 });
    const order = await createPaidOrder(customer, [buildRequestLine(pan, 10), buildRequestLine(book)]);
    await advanceOrder(staff, order, ['dispatched', 'completed']);
    const readLatestCreditNote = async () => {
      const { invoices } = (await customer.get(`/orders/${order.id}`)).body;
      return readPdfText(customer.get(invoices.at(-1).url));
    };
    return { order, panLine: order.lines[0], bookLine: order.lines[1], readLatestCreditNote };
  }

  test('names the item, and its quantity when the amount is for whole units', async () => {
    const { order, panLine, readLatestCreditNote } = await deliverMixedOrder();
    await postRefund(order, { lineId: panLine.lineId, amount: '114.70' }).expect(303);
    expect(await readLatestCreditNote()).toContain(`Pan ${panLine.sku} 3 £31.86 20% £95.58`);
    await postRefund(order, { lineId: panLine.lineId, amount: '12' }).expect(303);
    expect(await readLatestCreditNote()).toContain(`Part credit for Pan ${panLine.sku} 1 £10.00 20% £10.00`);
    await postRefund(order, { lineId: 'delivery', amount: '6' }).expect(303);
    expect(await readLatestCreditNote()).toContain(
      'Part credit for Delivery 1 £4.69 20% £4.69 Part credit for Delivery 1 £0.37 0% £0.37',
    );
  });

  test('credits no VAT for zero-rated goods', async () => {
    const { order, bookLine, readLatestCreditNote } = await deliverMixedOrder();
    await postRefund(order, { lineId: bookLine.lineId, amount: '25' }).expect(303);
    expect(await readLatestCreditNote()).toContain('VAT at 0% on £25.00 £0.00 Total credited £25.00');
  });

  test('cannot exceed what is left of that line', async () => {
    const { order, panLine } = await deliverMixedOrder();
    await postRefund(order, { lineId: panLine.lineId, amount: '300' }).expect(303);
    await postRefund(order, { lineId: panLine.lineId, amount: '82.33' }).expect(422, /£82.32 left/);
    await postRefund(order, { lineId: randomUUID(), amount: '1' }).expect(422, /£0.00 left/);
  });
});

test('an order is refunded in full only once it has left, so that a refunded order is never picked', async () => {
  const { order, getOrder } = await placeTestOrder(shop);
  await postRefund(order, { amount: '1,200.00' }).expect(422, /cancel it/);
  expect(await getOrder()).toMatchObject({ refunds: [], invoices: [{ kind: 'invoice' }] });
  await advanceOrder(staff, order, ['dispatched']);
  await postRefund(order, { amount: '1,200.00' }).expect(303);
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

test('a refund must name a line or the whole order', async () => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop);
  await staff.get(staffPath).expect(200, /<option value(="")? selected>Choose…/);
  for (const lineId of ['', undefined]) {
    await postRefund(order, { lineId, amount: '10' }).expect(400, /Choose what this is for/);
  }
  expect((await getOrder()).refunds).toEqual([]);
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
