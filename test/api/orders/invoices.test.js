import { changeOrderStatus } from '../../../server/orders/changeOrderStatus.js';
import { lockOrder } from '../../../server/orders/queries.js';
import { runInTransaction } from '../../../server/platform/database/transaction.js';
import {
  buildRequestLine,
  createCustomer,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from '../../support/factories.js';
import { LEEDS_COLLECTION, LPG_WITH_CASTORS, placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { createPurchase, listOrderCharges } from '../../support/payments.js';
import { readPdfPages, readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();

test('a paid order has a full VAT invoice, dated in UK time', async () => {
  shop.clock.setTime('2027-06-30T23:30:00Z');
  const { customer, order } = await placeTestOrder(shop, {
    customer: { company: "Łukasz's Café & Grill", address: { postcode: 'BT1 1AA' } },
    product: { sku: 'RANGE-6', title: 'Range <b>six</b> (burner)', options: RANGE_OPTIONS },
    selections: LPG_WITH_CASTORS,
    qty: 2,
  });
  const [invoice] = order.invoices;
  expect(order.invoices).toEqual([
    expect.objectContaining({
      kind: 'invoice',
      number: expect.stringMatching(/^INV-\d{6}$/),
      totalPence: 274_800,
    }),
  ]);
  const text = await readPdfText(customer.get(invoice.url));
  for (const expected of [
    `VAT invoice ${invoice.number}`,
    'Issue date and tax point 1 Jul 2027',
    `Order ${order.number}`,
    'Hob & Hatch Demo Ltd Unit 4, Example Trade Park Leeds LS10 1AB VAT number GB',
    'Delivery to Test Chef 1 Test Street Leeds BT1 1AA',
    "Customer Łukasz's Café & Grill Test Chef 1 Test Street Leeds BT1 1AA",
    'Range <b>six</b> (burner) RANGE-6-P Gas type: LPG Extras: Castors 2 £1,135.00 20% £2,270.00',
    'Delivery 1 £20.00 20% £20.00',
    'Total ex VAT £2,290.00 VAT at 20% on £2,290.00 £458.00 Total paid £2,748.00',
  ]) {
    expect(text).toContain(expected);
  }
});

test('a collection invoice prints a Chinese business name and the depot', async () => {
  const company = '金龍酒家 Golden Dragon';
  const { customer, order } = await placeTestOrder(shop, {
    customer: { company },
    checkout: LEEDS_COLLECTION,
  });
  const text = await readPdfText(customer.get(order.invoices[0].url));
  expect(text).toContain(`Customer ${company} Test Chef 1 Test Street`);
  expect(text).toContain('Collection from Leeds depot');
});

test('10 × £31.86, collected, is £382.32 in the basket, the charge and the invoice', async () => {
  const { customer, product, order } = await placeTestOrder(shop, {
    product: { priceExVatPence: 3186 },
    qty: 10,
    checkout: LEEDS_COLLECTION,
  });
  const basket = await customer.post('/basket/price', {
    lines: [buildRequestLine(product, 10)],
    ...LEEDS_COLLECTION,
  });
  expect(basket.body.totals).toEqual({ subtotal: 31_860, delivery: 0, vat: 6372, total: 38_232 });
  expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: 38_232 }]);
  expect(await readPdfText(customer.get(order.invoices[0].url))).toContain(
    'Total ex VAT £318.60 VAT at 20% on £318.60 £63.72 Total paid £382.32',
  );
});

test('an invoice of 200 lines repeats its headings on every page and loses no line', async () => {
  const customer = await createCustomer(shop);
  const product = await createProduct(shop, {
    stock: 200,
    priceExVatPence: 1002,
    options: [{ id: 'tag', name: 'Asset tag', kind: 'text', maxLength: 20, priceDeltaPence: 0 }],
  });
  const tags = Array.from({ length: 200 }, (_, index) => `TAG-${index}`);
  const order = await createPaidOrder(
    customer,
    tags.map((value) => buildRequestLine(product, 1, [{ optionId: 'tag', value }])),
  );
  const pages = await readPdfPages(customer.get(order.invoices[0].url));
  expect(pages.length).toBeGreaterThan(5);
  expect(pages.join(' ').match(/TAG-\d+/g)).toEqual(tags);
  expect(
    pages.filter((page) => page.includes('TAG-') && !page.includes('Description Qty Unit price')),
  ).toEqual([]);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
  expect(pages.join(' ')).toContain('Total paid £2,404.80');
});

test('a line taller than a page keeps every selection', async () => {
  const options = Array.from({ length: 60 }, (_, index) => ({
    id: `option-${index}`,
    name: `Module ${index}`,
    kind: 'select',
    choices: [{ id: `choice-${index}`, label: 'Stainless steel '.repeat(5).trim() }],
  }));
  const selections = options.map(({ id, choices }) => ({ optionId: id, choiceId: choices[0].id }));
  const { customer, order } = await placeTestOrder(shop, { product: { options }, selections });
  const pages = await readPdfPages(customer.get(order.invoices[0].url));
  expect(pages[0]).toContain('1 £1,000.00 20% £1,000.00');
  expect(pages.join(' ').match(/Module \d+/g)).toEqual(options.map((option) => option.name));
  expect(pages.at(-1)).toContain('Total paid £1,200.00');
});

test('invoice numbers have no gaps after a rollback and concurrent payments', async () => {
  const purchases = [];
  for (let index = 0; index < 8; index += 1) purchases.push(await createPurchase(shop));
  const failedPayment = runInTransaction(shop.context.pool, async (transaction) => {
    const order = await lockOrder(transaction, purchases[0].order.id);
    await changeOrderStatus(shop.context, transaction, order, { status: 'paid' });
    await transaction.query('SET CONSTRAINTS ALL IMMEDIATE');
    throw new Error('failure after numbering');
  });
  await expect(failedPayment).rejects.toThrow('failure after numbering');
  await Promise.all(purchases.map(({ payOrder }) => payOrder().expect(200)));

  const { rows } = await shop.context.pool.query(
    `SELECT number FROM invoices WHERE kind = 'invoice' ORDER BY number`,
  );
  expect(rows.length).toBeGreaterThanOrEqual(8);
  expect(rows).toEqual(rows.map((row, index) => ({ number: `INV-${100_001 + index}` })));
});

test('a purchase order is invoiced once, however often staff send the form', async () => {
  const staff = await createStaffClient(shop);
  const { order, staffPath, getOrder } = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  expect(order.invoices).toEqual([]);
  const form = await staff.openForm(staffPath, `${staffPath}/status`);
  await Promise.all([1, 2, 3].map(() => form.submit({ status: 'processing' }).expect(303)));

  const { invoices, events } = await getOrder();
  expect(events.map((event) => event.status)).toEqual(['pending', 'processing']);
  expect(invoices).toHaveLength(1);
  const text = await readPdfText(staff.get(`/staff${invoices[0].url}`));
  expect(text).toContain('Purchase order PO-7731');
  expect(text).toContain('Total due £1,200.00 Pay within 30 days');
});

test('an invoice cannot be changed, and does not follow the seller, the account or the order', async () => {
  const { pool } = shop.context;
  const { customer, order } = await placeTestOrder(shop);
  const [{ id, url }] = order.invoices;
  const expectedText = await readPdfText(customer.get(url));

  await expect(pool.query('UPDATE invoices SET total_pence = 1 WHERE id = $1', [id])).rejects.toThrow(
    'immutable',
  );
  await expect(pool.query('DELETE FROM invoices WHERE id = $1', [id])).rejects.toThrow('immutable');
  await customer.patch('/me', { name: 'Renamed', company: 'Renamed Ltd' }).expect(200);
  await pool.query(`UPDATE orders SET billing_address = '{}' WHERE id = $1`, [order.id]);
  await pool.query(
    `UPDATE shop_settings SET value = value || '{"companyNumber": "11111111"}' WHERE section = 'seller'`,
  );
  expect(await readPdfText(customer.get(url))).toBe(expectedText);
});
