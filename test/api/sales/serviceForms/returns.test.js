import { randomUUID } from 'node:crypto';
import { readSuccessBody } from '../../../support/apiClient.js';
import { buildServiceForm, readRefusal, requestLease } from '../../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct } from '../../../support/factories.js';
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
  const { customer, order, getOrder } = await placeTestOrder(shop, { qty: 2, checkout });
  await advanceOrder(staff, order, ['processing', 'dispatched', 'completed']);
  const postForm = (overrides) =>
    customer.post('/forms', buildServiceForm(order, { kind: 'return', qty: 1, ...overrides }));
  const getForm = ({ id }) => readSuccessBody(customer.get(`/forms/${id}`));
  return { order, getOrder, postForm, getForm };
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
  expect(text).toContain('value="2250.00"');
  await postRefund(form, { amount: '2250.01' }).expect(422);
  expect((await getForm(form)).status).toBe('accepted');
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
