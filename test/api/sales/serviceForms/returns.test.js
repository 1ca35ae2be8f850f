import { randomUUID } from 'node:crypto';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { buildServiceForm, requestLease } from '../../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct } from '../../../support/factories.js';
import { readStockLevel } from '../../../support/goods.js';
import { placeTestOrder, PURCHASE_ORDER } from '../../../support/orders.js';
import { listOrderCharges } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff;

beforeAll(async () => {
  staff = await createStaffClient(shop);
});

/** Delivers 2 units at £1,000 each ex VAT. */
async function deliverOrder(checkout) {
  const { customer, product, order, getOrder } = await placeTestOrder(shop, { qty: 2, checkout });
  await advanceOrder(staff, order, ['processing', 'dispatched', 'completed']);
  const postForm = (overrides) =>
    customer.post('/forms', buildServiceForm(order, { kind: 'return', qty: 1, ...overrides }));
  const getForm = ({ id }) => readSuccessBody(customer.get(`/forms/${id}`));
  return { product, order, getOrder, postForm, getForm };
}

function decideForm({ id }, status) {
  return staff.post(`/staff/forms/${id}/decision`, { status, note: 'Checked.' }).expect(303);
}

async function acceptForm(request) {
  const form = await readSuccessBody(request);
  await decideForm(form, 'accepted');
  return form;
}

const postRefund = ({ id }, fields) => staff.post(`/staff/forms/${id}/refund`, { amount: '1200', ...fields });
const readStaffPage = async ({ id }) => (await staff.get(`/staff/forms/${id}`)).text;

test('a unit is in at most one return, unless that return was rejected', async () => {
  const { postForm } = await deliverOrder();
  const form = await readSuccessBody(postForm());
  expect(await readRefusal(postForm({ qty: 2 }))).toMatchObject({
    code: 'return_already_requested',
    details: { returnableQty: 1 },
  });
  const responses = await Promise.all([1, 2, 3].map(() => postForm()));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  await postForm({ kind: 'warranty' }).expect(201);

  await decideForm(form, 'rejected');
  await decideForm(form, 'closed');
  await postForm().expect(201);
});

test('an accepted return offers its price as a refund, which is sent once and closes it', async () => {
  const { order, getOrder, postForm, getForm } = await deliverOrder();
  const form = await acceptForm(postForm());
  expect(await readStaffPage(form)).toContain('value="1200.00"');

  const submissionId = randomUUID();
  await Promise.all([1, 2].map(() => postRefund(form, { submissionId }).expect(303)));
  await postRefund(form).expect(409);
  await shop.drainJobs();
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 120_000 }]);
  expect((await getOrder()).invoices).toMatchObject([{ kind: 'invoice' }, { totalPence: 120_000 }]);
  expect((await getForm(form)).events.at(-1)).toMatchObject({
    status: 'closed',
    note: 'We are refunding £1,200.00 to the way you paid.',
  });
});

test('an undecided or rejected form cannot be refunded', async () => {
  const { getOrder, postForm } = await deliverOrder();
  const form = await readSuccessBody(postForm());
  await postRefund(form).expect(409);
  await decideForm(form, 'rejected');
  await postRefund(form).expect(409);
  expect((await getOrder()).refunds).toEqual([]);
});

test('two forms about one item cannot refund more than its price, and a refusal leaves the form open', async () => {
  const { postForm, getForm } = await deliverOrder();
  const damageReport = await acceptForm(postForm({ kind: 'damage' }));
  await postRefund(damageReport, { amount: '150' }).expect(303);

  const form = await acceptForm(postForm({ qty: 2 }));
  const text = await readStaffPage(form);
  expect(text).toContain(`/staff/forms/${damageReport.id}`);
  expect(text).toContain('This order line has £2,250.00 left');
  await postRefund(form, { amount: '2250.01' }).expect(422);
  expect((await getForm(form)).status).toBe('accepted');
});

test('the return page shows an earlier refund of the whole order, and fills in no amount', async () => {
  const { order, postForm } = await deliverOrder();
  const refund = { lineId: 'order', amount: '1200', reason: 'Agreed by phone' };
  await staff.post(`/staff/orders/${order.id}/refunds`, refund).expect(303);
  const text = await readStaffPage(await acceptForm(postForm()));
  expect(text).toMatch(/£1,200.00 has already gone back for the whole order \(CN-\d+: Agreed by phone\)/);
  expect(text).not.toContain('value="1200.00"');
});

test("a return's forms are refused once a colleague has refunded the order or decided the return", async () => {
  const { order, getOrder, postForm } = await deliverOrder();
  const form = await readSuccessBody(postForm());
  const path = `/staff/forms/${form.id}`;
  const decisionForm = await staff.openForm(path, `${path}/decision`);
  await decideForm(form, 'accepted');
  await decisionForm
    .submit({ status: 'accepted', note: 'Use the blue label' })
    .expect(409, /Use the blue label/);

  const refundForm = await staff.openForm(path, `${path}/refund`);
  await staff.post(`/staff/orders/${order.id}/refunds`, {
    lineId: 'order',
    amount: '1200',
    reason: 'Return',
  });
  await refundForm.submit({ amount: '1199.99' }).expect(409, /value="1199.99"/);
  expect((await getOrder()).refunds).toHaveLength(1);
});

test('returned units go back into stock only when staff restock them, and only once', async () => {
  const { product, postForm } = await deliverOrder();
  const postRestock = ({ id }, qty, locationId = 'warehouse') =>
    staff.post(`/staff/forms/${id}/restock`, { qty, locationId });
  const form = await readSuccessBody(postForm({ qty: 2 }));
  await postRestock(form, '1').expect(422);
  await postRestock(await acceptForm(postForm({ kind: 'damage' })), '1').expect(422);
  await decideForm(form, 'accepted');
  await postRefund(form).expect(303);
  expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 48, reserved: 0 });

  await postRestock(form, '1', 'atlantis').expect(404);
  await postRestock(form, '1').expect(303);
  await postRestock(form, '2').expect(422, /Only 1 of this return/);
  await postRestock(form, '1', 'leeds').expect(303);
  expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 49, reserved: 0 });
  expect(await readStockLevel(shop, product.sku, 'leeds')).toEqual({ onHand: 51, reserved: 0 });
  expect(await readStaffPage(form)).toContain('2 of 2 put back into stock');
});

test('a return on a purchase order is credited without a refund', async () => {
  const { getOrder, postForm } = await deliverOrder(PURCHASE_ORDER);
  const form = await acceptForm(postForm());
  expect(await readStaffPage(form)).toContain('Credit and close');
  await postRefund(form).expect(303);
  expect(await getOrder()).toMatchObject({ refunds: [], invoices: [{}, { totalPence: 120_000 }] });
});

test('a return on a lease refers staff to the finance company', async () => {
  const customer = await createCustomer(shop);
  const lease = await requestLease(customer, [buildRequestLine(await createProduct(shop))]);
  const order = { id: lease.orderId, lines: lease.lines };
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(303);
  await advanceOrder(staff, order, ['dispatched', 'completed']);
  const form = await acceptForm(customer.post('/forms', buildServiceForm(order, { kind: 'return' })));
  expect(await readStaffPage(form)).toContain('finance company');
  await postRefund(form).expect(422);
});
