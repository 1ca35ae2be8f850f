import { toUkTime } from '../../../domain/platform/ukTime.js';
import { TEST_ADDRESS } from '../../support/factories.js';
import { placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();

test("a deleted account's order keeps its details until its invoice is paid, and then only its goods", async () => {
  const staff = await createStaffClient(shop);
  const options = [
    { id: 'tag', name: 'Engraving', kind: 'text', maxLength: 20, priceDeltaPence: 0 },
    { id: 'feet', name: 'Feet', kind: 'select', choices: [{ id: 'castors', label: 'Castors' }] },
  ];
  const { customer, order, staffPath } = await placeTestOrder(shop, {
    customer: { company: 'Quillfeather School' },
    product: { options },
    selections: [
      { optionId: 'tag', value: 'Chef Quillfeather' },
      { optionId: 'feet', choiceId: 'castors' },
    ],
    checkout: { ...PURCHASE_ORDER, customerReference: 'Quillfeather refit' },
  });
  await staff
    .post(`${staffPath}/delivery-address`, { ...TEST_ADDRESS, line1: 'Quillfeather Lodge' })
    .expect(303);
  await advanceOrder(staff, order, ['processing', 'dispatched', 'completed']);
  await customer.delete('/me', { password: customer.password }).expect(204);
  await shop.runJob('erase-deleted-accounts');
  await staff.get(staffPath).expect(200, /Quillfeather Lodge/);

  await staff.post(`${staffPath}/paid`, { paidOn: toUkTime(order.createdAt).toISODate() }).expect(303);
  await shop.runJob('erase-deleted-accounts');
  const { text } = await staff.get(staffPath).expect(200, /Castors/);
  expect(text).not.toContain('Quillfeather');
});
