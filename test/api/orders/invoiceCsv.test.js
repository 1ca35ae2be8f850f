import { parse } from 'csv-parse/sync';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../../support/factories.js';
import { placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

const postExport = (firstDate, lastDate) => staff.post('/staff/orders/invoices', { firstDate, lastDate });

async function downloadRecords(firstDate, lastDate = firstDate) {
  const { text } = await postExport(firstDate, lastDate)
    .expect(200)
    .expect('Content-Type', /text\/csv/);
  return parse(text, { bom: true, columns: true });
}

const sumPence = (records, column) =>
  records.reduce((sum, record) => sum + Math.round(record[column] * 100), 0);

test('each VAT rate has a row, and credit notes are negative', async () => {
  shop.clock.setTime('2027-03-10T12:00:00Z');
  const pan = await createProduct(shop, { priceExVatPence: 500 });
  const book = await createProduct(shop, { priceExVatPence: 9000, vatRate: 0 });
  const order = await createPaidOrder(await createCustomer(shop), [
    buildRequestLine(pan),
    buildRequestLine(book),
  ]);
  const refund = { lineId: order.lines[0].lineId, amount: '1.20', reason: 'Scratched' };
  await staff.post(`/staff/orders/${order.id}/refunds`, refund).expect(303);

  const records = await downloadRecords('2027-03-10');
  expect(records).toHaveLength(3);
  expect(records).toContainEqual(
    expect.objectContaining({
      Type: 'Credit note',
      Invoice: order.invoices[0].number,
      Net: '-1.00',
      VAT: '-0.20',
    }),
  );
  expect(sumPence(records, 'Net')).toBe(order.totals.subtotal + order.totals.delivery - 100);
  expect(sumPence(records, 'VAT')).toBe(order.totals.vat - 20);
});

test('the range is in UK dates', async () => {
  shop.clock.setTime('2027-06-30T23:30:00Z');
  const { order } = await placeTestOrder(shop);
  expect(await downloadRecords('2027-06-01', '2027-06-30')).toEqual([]);
  expect(await downloadRecords('2027-07-01')).toMatchObject([{ Order: order.number, Date: '2027-07-01' }]);
});

test("a customer's text stays text", async () => {
  shop.clock.setTime('2027-08-03T12:00:00Z');
  const { order } = await placeTestOrder(shop, {
    customer: { company: '=SUM(1,2) "Café"' },
    checkout: { ...PURCHASE_ORDER, poNumber: '000123', customerReference: '1/2' },
  });
  await advanceOrder(staff, order, ['processing']);
  expect(await downloadRecords('2027-08-03')).toMatchObject([
    { Customer: `'=SUM(1,2) "Café"`, 'PO number': "'000123", 'Customer reference': "'1/2" },
  ]);
});

test('a download of many batches holds each document once', async () => {
  shop.clock.setTime('2027-09-01T12:00:00Z');
  const { order } = await placeTestOrder(shop);
  await shop.context.pool.query(
    `INSERT INTO invoices SELECT copy.* FROM invoices, generate_series(1, 1100) AS copy_index,
       jsonb_populate_record(invoices, jsonb_build_object('id', md5(copy_index::text), 'kind', 'creditNote', 'number', NULL)) AS copy
     WHERE invoices.order_id = $1`,
    [order.id],
  );
  const numbers = (await downloadRecords('2027-09-01')).map((record) => record.Number);
  expect([numbers.length, new Set(numbers).size]).toEqual([1101, 1101]);
});

test('an impossible range is refused beside its field', async () => {
  await postExport('2027-02-01', '2027-01-31').expect(400, /must not be before/);
  await postExport('2020-01-01', '2027-01-31').expect(400, /up to 24 months/);
  await postExport('01/02/2027', '').expect(400, /Choose a date/);
});
