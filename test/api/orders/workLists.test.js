import { placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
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
    '%',
    customer.email,
  ]) {
    expect(await listStaffOrderNumbers({ q })).toEqual([order.number]);
  }
  expect(await listStaffOrderNumbers({ q: 'absent\\' })).toEqual([]);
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
