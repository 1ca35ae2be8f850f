import { readSuccessBody } from '../../support/apiClient.js';
import { buildServiceForm, getAvailableStock } from '../../support/customerRequests.js';
import { buildRequestLine, createOrder } from '../../support/factories.js';
import { listOrderCharges, submitDecision } from '../../support/payments.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';
import { records, releaseResponses, startUpgradedShop } from '../../upgrade/releaseFixture.js';

const shop = setUpShop({}, startUpgradedShop);
let staff, cafe, bistro, school, hotel;
beforeAll(async () => {
  staff = await createStaffClient(shop, records.staffLogin);
  ({ cafe, bistro, school, hotel } = shop.customers);
});

const getOrder = (customer, name) => readSuccessBody(customer.get(`/orders/${records.orders[name]}`));
const payOrder = (customer, { id }, cardId) =>
  readSuccessBody(customer.post(`/orders/${id}/pay`, { cardId }));

async function getRefundedPence(order) {
  await shop.drainJobs();
  const [{ refundedPence }] = await listOrderCharges(shop, order);
  return refundedPence;
}

async function getOnHandQuantity(productId) {
  const { rows } = await shop.context.pool.query(
    `SELECT on_hand_quantity FROM stock_levels WHERE product_id = $1 AND location_id = 'warehouse'`,
    [productId],
  );
  return rows[0].on_hand_quantity;
}

test('a declined order is paid with a saved card', async () => {
  const { order } = await payOrder(bistro, { id: records.orders.declined }, records.cards.bistro);
  expect(order).toMatchObject({ status: 'paid', invoices: [{ totalPence: 133_920 }] });
  expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: 133_920 }]);
});

test.each(['challenged', 'applicationOpen'])(
  'the %s payment is finished on its provider page',
  async (name) => {
    const order = await getOrder(bistro, name);
    const { pathname } = new URL(order.latestPaymentAttempt.actionUrl);
    await submitDecision(shop.paymentFake.url + pathname, 'approve');
    await bistro.post(`/orders/${order.id}/pay/confirm`).expect(200, /"succeeded"/);
    expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: order.totals.total }]);
  },
);

test('dispatching a paid order deducts its units from stock', async () => {
  await advanceOrder(staff, { id: records.orders.mixedVat }, ['dispatched', 'completed']);
  expect(await getOnHandQuantity(records.products.oil)).toBe(48);
});

test('a collection and a purchase order are completed', async () => {
  await advanceOrder(staff, { id: records.orders.readyToCollect }, ['completed']);
  await advanceOrder(staff, { id: records.orders.purchaseOrder }, ['processing', 'dispatched', 'completed']);
  const { invoices, totals } = await getOrder(school, 'purchaseOrder');
  expect(invoices).toMatchObject([{ kind: 'invoice', totalPence: totals.total }]);
});

test('cancelling a part-refunded order returns the rest of its money and its units', async () => {
  const fryer = { id: records.products.fryer };
  const expectedStock = (await getAvailableStock(shop, fryer)) + 2;
  const order = await readSuccessBody(bistro.post(`/orders/${records.orders.partRefunded}/cancel`));
  const creditNotes = order.invoices.filter(({ kind }) => kind === 'creditNote');
  expect(creditNotes.map(({ totalPence }) => totalPence)).toEqual([5000, 1000, order.totals.total - 6000]);
  expect(await getRefundedPence(order)).toBe(order.totals.total);
  expect(await getAvailableStock(shop, fryer)).toBe(expectedStock);
});

test('an accepted return is refunded, and returned units cannot be returned again', async () => {
  const order = await getOrder(hotel, 'claimed');
  const path = `/staff/forms/${records.forms.accepted}`;
  const form = await staff.openForm(path, `${path}/refund`);
  await form.submit({ amount: '446.40' }).expect(303);
  expect(await getRefundedPence(order)).toBe(2 * 44_640);
  expect((await hotel.post('/forms', buildServiceForm(order, { kind: 'return', qty: 3 }))).clientError).toBe(
    true,
  );
  await hotel.post('/forms', buildServiceForm(order, { kind: 'return', qty: 2 })).expect(201);
});

test('a configured order is ordered again at its price, and takes the next numbers', async () => {
  const { lines, totals } = releaseResponses.cafe[`/orders/${records.orders.delivered}`];
  const { order } = await payOrder(cafe, await createOrder(cafe, lines), records.cards.cafe);
  expect(order).toMatchObject({ totals, lines: lines.map(({ sku, selections }) => ({ sku, selections })) });
  expect(JSON.stringify(releaseResponses)).not.toMatch(
    new RegExp(`${order.number}|${order.invoices[0].number}`),
  );
});

test('a priced quote is ordered at its prices', async () => {
  const pendingOrder = await createOrder(hotel, undefined, { quoteId: records.quotes.priced });
  const { order } = await payOrder(hotel, pendingOrder, records.cards.hotel);
  expect(order.totals).toEqual(releaseResponses.hotel[`/quotes/${records.quotes.priced}`].totals);
});

test('a submitted lease is approved and reserves its units', async () => {
  const hob = { id: records.products.naturalGasHob };
  const expectedStock = (await getAvailableStock(shop, hob)) - 4;
  await staff.post(`/staff/leases/${records.leases.submitted}/decision`, { status: 'approved' }).expect(303);
  expect(await getAvailableStock(shop, hob)).toBe(expectedStock);
});

test('a session of release 1.0.0 needs the password for a new destination', async () => {
  const [, otherAddress] = releaseResponses.cafe['/addresses'].items;
  const lines = [buildRequestLine({ id: records.products.thermocouple })];
  const order = await createOrder(cafe, lines, { addressId: otherAddress.id });
  await cafe
    .post(`/orders/${order.id}/pay`, { cardId: records.cards.cafe })
    .expect(403, /reauthentication_required/);
  await cafe.post('/me/reauthenticate', { password: cafe.password }).expect(204);
  expect(await payOrder(cafe, order, records.cards.cafe)).toMatchObject({ status: 'succeeded' });
});
