import { buildServiceForm } from '../../support/customerRequests.js';
import { readStockLevel } from '../../support/goods.js';
import { listOrderEmails, placeHobOrder, placeTestOrder, PURCHASE_ORDER } from '../../support/orders.js';
import { listOrderCharges } from '../../support/payments.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

/** `quantities` holds the text typed for each line. */
function postRemoval(order, quantities) {
  const fields = quantities.map((text, index) => [`qty-${order.lines[index].lineId}`, text]);
  return staff.post(`/staff/orders/${order.id}/removals`, {
    ...Object.fromEntries(fields),
    reason: 'Not needed',
  });
}

async function readPickingList(staffPath) {
  const [table] = /<table aria-label="Items">.*?<\/table>/s.exec((await staff.get(staffPath)).text);
  return table.replace(/(<[^>]+>)+/g, ' ');
}

test('removing units refunds them, releases them with their components and corrects the picking list', async () => {
  const { customer, order, hob, hose, pan, staffPath, getOrder } = await placeHobOrder(shop);
  await postRemoval(order, ['1', '1']).expect(303);

  const [email] = await listOrderEmails(shop, order, 'has had items removed');
  const { lines, refunds, invoices, amendments } = await getOrder();
  expect(lines).toMatchObject([
    { qty: 3, remainingQty: 2 },
    { qty: 1, remainingQty: 0 },
  ]);
  expect(refunds).toMatchObject([{ amountPence: 133_200, reason: 'Not needed' }]);
  expect(amendments).toMatchObject([{ kind: 'removal' }]);
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 133_200 }]);
  expect(await readPdfText(customer.get(invoices[1].url))).toContain(
    `Includes 2 × Gas hose (${hose.sku}) 1 £1,100.00 20% £1,100.00 Frying pan`,
  );
  expect(email.text).toContain('We are refunding £1,332.00');
  expect(email.attachments).toMatchObject([{ filename: `${invoices[1].number}.pdf` }]);

  const pickingList = await readPickingList(staffPath);
  expect(pickingList).toContain(`2 Eight-burner hob ${hob.sku}-P`);
  expect(pickingList).toContain(`4 × Gas hose ${hose.sku}`);
  expect(pickingList).not.toContain(pan.sku);

  await advanceOrder(staff, order, ['dispatched']);
  const levels = await Promise.all(
    [`${hob.sku}-P`, hose.sku, pan.sku].map((sku) => readStockLevel(shop, sku)),
  );
  expect(levels).toEqual([8, 6, 10].map((onHand) => ({ onHand, reserved: 0 })));
});

test('removed units cannot be returned, and do not reduce the refund for the others', async () => {
  const { customer, order } = await placeHobOrder(shop);
  await postRemoval(order, ['1', '1']).expect(303);
  await advanceOrder(staff, order, ['dispatched', 'completed']);
  const postReturn = (fields) =>
    customer.post('/forms', buildServiceForm(order, { kind: 'return', ...fields }));
  await postReturn({ lineId: order.lines[1].lineId }).expect(422, /taken off this order/);
  await postReturn({ qty: 3 }).expect(422, /only 2/);
  const { body: form } = await postReturn().expect(201);
  expect(form.qty).toBe(2);
  await staff.post(`/staff/forms/${form.id}/decision`, { status: 'accepted' }).expect(303);
  await staff.get(`/staff/forms/${form.id}`).expect(200, /value="2640.00"/);
});

test('before dispatch, a refund of a whole line removes it, and one of some units is refused', async () => {
  const { order, hose, staffPath, getOrder } = await placeHobOrder(shop);
  const postRefund = (amount) =>
    staff.post(`${staffPath}/refunds`, { lineId: order.lines[0].lineId, amount, reason: 'Not needed' });
  await postRefund('1320').expect(422, /Use Remove items/);
  await postRefund('3960').expect(303);
  expect((await getOrder()).lines[0].remainingQty).toBe(0);
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 10, reserved: 0 });
});

test('a purchase order that loses units before its invoice is invoiced for the rest', async () => {
  const { order, hose, getOrder } = await placeHobOrder(shop, { checkout: PURCHASE_ORDER });
  await postRemoval(order, ['2', '1']).expect(303);
  await advanceOrder(staff, order, ['processing']);
  expect(await getOrder()).toMatchObject({
    lines: [{ lineId: order.lines[0].lineId, qty: 1, netPence: 110_000, components: [{ qty: 2 }] }],
    totals: { subtotal: 110_000, total: 132_000 },
    invoices: [{ totalPence: 132_000 }],
    amendments: [{ description: expect.stringContaining('Your order total is now £1,320.00') }],
  });
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 10, reserved: 2 });
});

test('concurrent removals each see the one before, and never take the last unit', async () => {
  const { product, order, getOrder } = await placeTestOrder(shop, { qty: 3 });
  const responses = await Promise.all([1, 2, 3, 4].map(() => postRemoval(order, ['1'])));
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 303, 422, 422]);
  expect((await getOrder()).refunds).toMatchObject([{ amountPence: 120_000 }, { amountPence: 120_000 }]);
  expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 50, reserved: 1 });
});

test('a removal that cannot be made is refused, and changes nothing', async () => {
  const { order, getOrder } = await placeTestOrder(shop, { qty: 2 });
  await postRemoval(order, ['']).expect(400, /Enter how many/);
  await postRemoval(order, ['1.5']).expect(400, /value="1.5"/);
  await postRemoval(order, ['3']).expect(422, /has only 2/);
  await postRemoval(order, ['2']).expect(422, /cancel it/);
  await advanceOrder(staff, order, ['dispatched']);
  await postRemoval(order, ['1']).expect(409, /Not needed/);
  expect(await getOrder()).toMatchObject({ lines: [{ remainingQty: 2 }], refunds: [], amendments: [] });

  const unpaid = await placeTestOrder(shop, { qty: 2, checkout: { paymentMethod: 'card' } });
  await postRemoval(unpaid.order, ['1']).expect(409);
});
