import { createProduct, RANGE_OPTIONS } from '../../support/factories.js';
import { readStockLevel } from '../../support/goods.js';
import {
  LEEDS_COLLECTION,
  listOrderEmails,
  LPG_WITH_CASTORS,
  placeTestOrder,
  PURCHASE_ORDER,
} from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

test('a collection reduces the stock of its depot when collected, and emails each step', async () => {
  const { product, order } = await placeTestOrder(shop, {
    product: { options: RANGE_OPTIONS },
    selections: LPG_WITH_CASTORS,
    qty: 3,
    checkout: LEEDS_COLLECTION,
  });
  const getDepotStock = () => readStockLevel(shop, product.sku, 'leeds');
  await advanceOrder(staff, order, ['processing', 'readyToCollect']);
  expect(await getDepotStock()).toEqual({ onHand: 50, reserved: 3 });
  await advanceOrder(staff, order, ['completed']);
  expect(await getDepotStock()).toEqual({ onHand: 47, reserved: 0 });

  const emails = await listOrderEmails(shop, order);
  const getText = (subjectEnding) => emails.find((email) => email.subject.endsWith(subjectEnding)).text;
  expect(emails).toHaveLength(3);
  expect(getText('is confirmed')).toMatch(/Gas type: LPG\s+Extras: Castors[^]*Total: £4,086.00/);
  expect(getText('is ready to collect')).toMatch(/LS10 1AB[^]*Monday to Friday/);
  expect(getText('has been collected')).toContain('Thank you');
});

test('a delivery reduces the warehouse stock once, and passes the note on', async () => {
  const { product, order, staffPath, getOrder } = await placeTestOrder(shop);
  await staff.post(`${staffPath}/status`, { status: 'dispatched', note: 'Tracking 4471' }).expect(303);
  await advanceOrder(staff, order, ['completed']);
  expect((await shop.guest.get(`/products/${product.id}`)).body.stock).toBe(49);
  expect((await getOrder()).events[2]).toEqual({
    status: 'dispatched',
    note: 'Tracking 4471',
    createdAt: expect.any(String),
  });
  expect(
    (await listOrderEmails(shop, order)).filter((email) => email.text.includes('Tracking 4471')),
  ).toHaveLength(1);
  expect((await staff.get(staffPath)).text).toMatch(/Dispatched<\/strong><div[^<]*· Demo Staff/);
});

test('an arrival estimate is dropped once it can no longer be met', async () => {
  const { order, getOrder } = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  await advanceOrder(staff, order, ['processing']);
  expect((await getOrder()).estimatedArrivalDate).toMatch(order.estimatedArrivalDate);
  shop.clock.setTime(`${order.estimatedArrivalDate}T09:00:00Z`);
  await advanceOrder(staff, order, ['dispatched']);
  expect((await getOrder()).estimatedArrivalDate).toBeNull();
});

test('a back-ordered order is marked, and leaves complete once its goods are on hand', async () => {
  const { product, order, staffPath } = await placeTestOrder(shop, {
    product: { stock: 1, backorderDays: 5 },
    qty: 3,
  });
  await staff.get('/staff/orders', { q: order.number }).expect(200, /Awaiting stock/);
  await staff.get(staffPath).expect(200, /Do not pick this order yet[^<]*needs 3 and has 1/);
  await staff.post(`${staffPath}/status`, { status: 'dispatched' }).expect(409);

  await createProduct(shop, { sku: product.sku, stock: 4 });
  await advanceOrder(staff, order, ['dispatched']);
  expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 1, reserved: 0 });
});

test('the order page warns the picker of a part refund until the order has left', async () => {
  const { order, staffPath } = await placeTestOrder(shop, { qty: 2 });
  await staff
    .post(`${staffPath}/refunds`, { lineId: 'order', amount: '1200', reason: 'One is enough' })
    .expect(303);
  await staff.get(staffPath).expect(200, /This order has a credit note/);
  await advanceOrder(staff, order, ['dispatched']);
  expect((await staff.get(staffPath)).text).not.toContain('This order has a credit note');
});

test.each([
  ['a paid order', {}, [], 'We are refunding you'],
  ['an unpaid order', { paymentMethod: 'card' }, [], "We haven't charged you"],
  ['an invoiced purchase order', PURCHASE_ORDER, ['processing'], 'We have credited your invoice'],
])(
  'when staff cancel %s, the email says what happens to the money',
  async (description, checkout, statuses, expectedText) => {
    const { order, staffPath } = await placeTestOrder(shop, { checkout });
    await advanceOrder(staff, order, statuses);
    await staff.post(`${staffPath}/cancel`, { reason: 'Damaged in the warehouse' }).expect(303);
    const { text } = (await listOrderEmails(shop, order)).find(({ subject }) =>
      subject.endsWith('cancelled'),
    );
    expect(text).toContain(expectedText);
    expect(text).toContain('Damaged in the warehouse');
  },
);

test('cancelling an unpaid checkout sends no email', async () => {
  const { order, cancelOrder } = await placeTestOrder(shop, { checkout: { paymentMethod: 'card' } });
  await cancelOrder().expect(200);
  expect(await listOrderEmails(shop, order)).toEqual([]);
});

test.each([
  ['an unpaid order', 'processing', { paymentMethod: 'card' }, 409],
  ['an unpaid order', 'paid', { paymentMethod: 'card' }, 400],
  ['a purchase order without an invoice', 'dispatched', PURCHASE_ORDER, 409],
  ['a collection', 'dispatched', LEEDS_COLLECTION, 409],
  ['a delivery', 'readyToCollect', {}, 409],
])('staff cannot move %s to %s', async (description, status, checkout, expectedHttpStatus) => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop, { checkout });
  await staff.post(`${staffPath}/status`, { status }).expect(expectedHttpStatus);
  expect((await getOrder()).status).toBe(order.status);
});

test("the order page shows every selection, and the customer's text as text", async () => {
  const { staffPath } = await placeTestOrder(shop, {
    customer: { company: "<i>Łukasz's Café & Grill</i>" },
    product: {
      options: [
        ...RANGE_OPTIONS,
        { id: 'tag', name: 'Asset tag', kind: 'text', maxLength: 20, priceDeltaPence: 0 },
      ],
    },
    selections: [...LPG_WITH_CASTORS, { optionId: 'tag', value: '<i>K1' }],
  });
  const { text } = await staff.get(staffPath).expect(200);
  expect(text).toMatch(/Gas type: <strong>LPG.*Extras: <strong>Castors.*Asset tag: <strong>.?&lt;i>K1/);
  expect(text).toContain("&lt;i>Łukasz's Café &amp; Grill");
  expect(text).not.toContain('<i>');
});
