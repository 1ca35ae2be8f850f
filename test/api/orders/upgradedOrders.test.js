/** Orders that release 1.0.0 stored. */
import { calculateSubtotal } from '../../../domain/platform/money.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';
import { records, startUpgradedShop } from '../../upgrade/releaseFixture.js';

const shop = setUpShop({}, startUpgradedShop);
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop, records.staffLogin)));

const queryRows = async (text, values) => (await shop.context.pool.query(text, values)).rows;
const cancelOrder = (id) => staff.post(`/staff/orders/${id}/cancel`, { reason: 'Not needed' }).expect(303);

test('every order has the VAT breakdown with which it was priced and invoiced', async () => {
  const rows = await queryRows(
    `SELECT vat_pence, orders.vat_breakdown, invoices.vat_breakdown AS invoiced_breakdown
     FROM orders LEFT JOIN invoices ON order_id = orders.id AND kind = 'invoice'`,
  );
  expect(rows.some((row) => row.vat_breakdown.length > 1)).toBe(true);
  for (const row of rows) {
    expect(row.vat_breakdown.reduce((sum, rate) => sum + rate.vatPence, 0)).toBe(row.vat_pence);
    expect(row.vat_breakdown).toEqual(row.invoiced_breakdown ?? row.vat_breakdown);
  }
});

test('an order with two VAT rates is credited with the figures of its invoice', async () => {
  await cancelOrder(records.orders.mixedVat);
  const [invoice, creditNote] = await queryRows('SELECT vat_breakdown FROM invoices WHERE order_id = $1', [
    records.orders.mixedVat,
  ]);
  expect(creditNote).toEqual(invoice);
});

test('an order whose payment was reversed is cancelled without a refund', async () => {
  await cancelOrder(records.orders.reversed);
  expect(await queryRows('SELECT FROM refunds WHERE order_id = $1', [records.orders.reversed])).toEqual([]);
});

test('a unit is removed against an earlier refund for the whole order', async () => {
  const path = `/orders/${records.orders.partRefunded}`;
  const { lines, totals } = await readSuccessBody(shop.customers.bistro.get(path));
  expect(calculateSubtotal(lines)).toBe(totals.subtotal);
  const removal = { [`qty-${lines[0].lineId}`]: '1', reason: 'One is enough' };
  await staff.post(`/staff${path}/removals`, removal).expect(422, /£10.00 has already been credited/);
  await staff.post(`/staff${path}/removals`, { ...removal, isAlreadyCredited: 'yes' }).expect(303);
  const order = await readSuccessBody(shop.customers.bistro.get(path));
  expect(order.lines[0].remainingQty).toBe(lines[0].qty - 1);
  // The unit's £446.40, less its £24.99 share of a refund for its line, and the £10.00.
  expect(order.refunds.at(-1)).toMatchObject({ amountPence: 41_141, reason: 'One is enough' });
  expect(order.invoices.at(-1).totalPence).toBe(41_141);
});
