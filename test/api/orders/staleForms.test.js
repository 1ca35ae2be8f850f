import { toUkTime } from '../../../domain/platform/ukTime.js';
import { TEST_ADDRESS } from '../../support/factories.js';
import { placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

test("every form of an order is refused after a colleague's change, and keeps what was typed", async () => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop, { qty: 3, checkout: PURCHASE_ORDER });
  await advanceOrder(staff, order, ['processing']);
  const fieldsByAction = {
    status: { note: 'Side entrance', status: 'dispatched' },
    removals: { reason: 'One too many', [`qty-${order.lines[0].lineId}`]: '1' },
    refunds: { reason: 'Price match', lineId: 'order', amount: '5' },
    cancel: { reason: 'Ordered twice' },
    tracking: { carrier: 'Palletways' },
    'delivery-date': { deliveryDate: '2031-03-04' },
    'delivery-address': { ...TEST_ADDRESS, contactName: 'Night Porter' },
    paid: { paidOn: toUkTime(order.createdAt).minus({ days: 1 }).toISODate() },
  };
  const forms = await Promise.all(
    Object.keys(fieldsByAction).map((name) => staff.openForm(staffPath, `${staffPath}/${name}`)),
  );
  await staff.post(`${staffPath}/refunds`, { lineId: 'order', amount: '5', reason: 'Late' }).expect(303);
  const expectedOrder = await getOrder();

  for (const [index, fields] of Object.values(fieldsByAction).entries()) {
    await forms[index].submit(fields).expect(409, new RegExp(Object.values(fields)[0]));
  }
  expect(await getOrder()).toEqual(expectedOrder);
});

test('a form that is sent twice acts once, and reports the repeat', async () => {
  const { staffPath, getOrder } = await placeTestOrder(shop);
  const form = await staff.openForm(staffPath, `${staffPath}/status`);
  await form.submit({ status: 'dispatched' }).expect(303);
  await staff.get(staffPath).expect(200, /The order is now dispatched/);
  await form.submit({ status: 'dispatched' }).expect(303);
  await staff.get(staffPath).expect(200, /applied only once/);
  await form.submit({ status: 'dispatched', note: 'Tracking 9000' }).expect(409, /Tracking 9000/);
  expect((await getOrder()).events).toHaveLength(3);
});
