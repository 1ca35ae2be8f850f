import { toUkTime } from '../../../domain/platform/ukTime.js';
import { placeHobOrder, placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

async function listStaffOrderNumbers(query) {
  const { text } = await staff.get('/staff/orders', query).expect(200);
  return text.match(/HH-\d+(?=<\/a>)/g) ?? [];
}

test('an order is in exactly one work list at each step', async () => {
  const { order } = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  const findWorkLists = async () => {
    const lists = ['toPrepare', 'toInvoice', 'processing', 'readyToCollect', 'dispatched'];
    const numbers = await Promise.all(lists.map((list) => listStaffOrderNumbers({ list })));
    return lists.filter((list, index) => numbers[index].includes(order.number));
  };
  expect(await findWorkLists()).toEqual(['toInvoice']);
  for (const [status, expectedLists] of [
    ['processing', ['processing']],
    ['dispatched', ['dispatched']],
    ['completed', []],
  ]) {
    await advanceOrder(staff, order, [status]);
    expect(await findWorkLists()).toEqual(expectedLists);
  }
});

test('staff find an order by its numbers or its customer', async () => {
  const { customer, order, getOrder } = await placeTestOrder(shop, {
    customer: { company: '100% Zebra Kitchen' },
    checkout: { ...PURCHASE_ORDER, poNumber: 'SCH/2027/88' },
  });
  await advanceOrder(staff, order, ['processing']);
  const [invoice] = (await getOrder()).invoices;
  for (const q of [
    order.number.toLowerCase(),
    order.number.slice(3),
    invoice.number,
    'sch/2027',
    'zebra',
    'ze',
    '100%',
    customer.email,
  ]) {
    expect(await listStaffOrderNumbers({ q })).toEqual([order.number]);
  }
  for (const q of ['absent\\', '%%%']) expect(await listStaffOrderNumbers({ q })).toEqual([]);
});

test('staff find an order by postcode, phone, SKU and organisation, however they are typed', async () => {
  const { customer, order, hob, hose } = await placeHobOrder(shop, {
    customer: {
      company: 'St Mary’s Kitchen',
      address: { postcode: 'YO1 7HH', phone: '+44 (0)1904 496 123' },
    },
  });
  await customer.patch('/me', { company: "Bob's Burgers" }).expect(200);
  const postcodes = ['YO1 7HH', 'yo17hh', 'yo1'];
  const phoneNumbers = ['01904 496123', '+441904496123'];
  const skus = [`${hob.sku}-P`, hob.sku.toLowerCase(), hose.sku.toLowerCase()];
  for (const q of [...postcodes, ...phoneNumbers, ...skus, "st mary's", 'St Marys', 'Bob’s']) {
    expect([q, await listStaffOrderNumbers({ q })]).toEqual([q, [order.number]]);
  }
  expect(await listStaffOrderNumbers({ q: '’' })).toEqual([]);
});

test('a purchase order is listed as unpaid from its invoice until it is marked paid', async () => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  const isListed = async () => (await listStaffOrderNumbers({ list: 'unpaid' })).includes(order.number);
  const paidOn = toUkTime(order.createdAt).toISODate();
  await staff.post(`${staffPath}/paid`, { paidOn }).expect(409);
  await advanceOrder(staff, order, ['processing', 'dispatched', 'completed']);
  await staff.post(`${staffPath}/refunds`, { lineId: 'order', amount: '199', reason: 'Late' }).expect(303);
  await staff.get('/staff/orders', { list: 'unpaid' }).expect(200, /£1,001\.00/);

  await staff.post(`${staffPath}/paid`, { paidOn: '2099-01-01' }).expect(422);
  await staff.post(`${staffPath}/paid`, { paidOn }).expect(303);
  expect([await isListed(), (await getOrder()).paidOn]).toEqual([false, paidOn]);
  await staff.post(`${staffPath}/unpaid`).expect(303);
  expect(await isListed()).toBe(true);
  await staff
    .post(`${staffPath}/refunds`, { lineId: 'order', amount: '1001', reason: 'Returned' })
    .expect(303);
  expect(await isListed()).toBe(false);
});

test('work lists page from the oldest order, and the full list from the newest', async () => {
  const { order: olderOrder } = await placeTestOrder(shop);
  const { order: newerOrder } = await placeTestOrder(shop);
  expect(await listStaffOrderNumbers({ cursor: olderOrder.id })).toEqual([newerOrder.number]);
  const { text } = await staff.get('/staff/orders', { list: 'all', limit: 1 });
  expect(text).toContain(`?list=all&amp;limit=1&amp;cursor=${newerOrder.id}`);
  expect(await listStaffOrderNumbers({ list: 'all', limit: 1, cursor: newerOrder.id })).toEqual([
    olderOrder.number,
  ]);
});
