/** Units are removed after a refund that named the whole order. */
import { readStockLevel } from '../../support/goods.js';
import { listOrderEmails, placeTestOrder } from '../../support/orders.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

/** Orders four units at £1,200 with VAT, and refunds `amount` for the whole order. */
async function placeRefundedOrder(amount) {
  const purchase = await placeTestOrder(shop, { qty: 4 });
  const { order, staffPath, getOrder } = purchase;
  await staff.post(`${staffPath}/refunds`, { lineId: 'order', amount, reason: 'One too many' }).expect(303);
  const removalFields = { [`qty-${order.lines[0].lineId}`]: '1', reason: 'Not needed' };
  return {
    ...purchase,
    removeUnit: (isAlreadyCredited) =>
      staff.post(`${staffPath}/removals`, { ...removalFields, isAlreadyCredited }),
    listRefundAmounts: async () => (await getOrder()).refunds.map(({ amountPence }) => amountPence),
  };
}

test('a removal is refused until staff state whether the earlier refund was for it', async () => {
  const { removeUnit, listRefundAmounts, getOrder } = await placeRefundedOrder('1200');
  await removeUnit().expect(422, /Was the earlier refund of £1,200.00 for these items/);
  expect((await getOrder()).lines).toMatchObject([{ remainingQty: 4 }]);
  await removeUnit('no').expect(303);
  expect(await listRefundAmounts()).toEqual([120_000, 120_000]);
});

test('units that the earlier refund paid for are released without another, and it covers no more', async () => {
  const { customer, order, product, staffPath, getOrder, cancelOrder, removeUnit, listRefundAmounts } =
    await placeRefundedOrder('1200');
  await removeUnit('yes').expect(303);
  expect(await listRefundAmounts()).toEqual([120_000]);
  expect(await readStockLevel(shop, product.sku)).toMatchObject({ reserved: 3 });
  expect((await staff.get(staffPath)).text).not.toContain('Read it before you pick');
  expect(await readPdfText(customer.get((await getOrder()).invoices.at(-1).url))).toContain(
    'Less earlier credit for these items',
  );
  const [email] = await listOrderEmails(shop, order, 'has had items removed');
  expect(email.text).toContain('Our earlier credit note already covers this.');

  await removeUnit('yes').expect(303);
  await cancelOrder().expect(200);
  expect(await listRefundAmounts()).toEqual([120_000, 120_000, 240_000]);
});

test('only the difference is refunded when the earlier refund was smaller', async () => {
  const { removeUnit, listRefundAmounts } = await placeRefundedOrder('1000');
  await removeUnit('yes').expect(303);
  expect(await listRefundAmounts()).toEqual([100_000, 20_000]);
});
