import { randomUUID } from 'node:crypto';
import { salesErasure } from '../../../../server/sales/erasure.js';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  buildServiceForm,
  createCompletedOrder,
  listEmailsAbout,
  requestLease,
  requestQuote,
  uploadPhoto,
} from '../../../support/customerRequests.js';
import { createCustomer } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

// The UK clocks go forward on the next day.
const COMPLETION_TIME = '2027-03-27T10:00:00Z';

const shop = setUpShop();
let staff, customer, order;

beforeEach(async () => {
  shop.clock.setTime(COMPLETION_TIME);
  staff = await createStaffClient(shop);
  customer = await createCustomer(shop);
  order = await createCompletedOrder({ shop, staff, customer });
});

const postForm = (overrides, key) => customer.post('/forms', buildServiceForm(order, overrides), key);

test('a form keeps its line and photos, and a retry creates no second one, even after the deadline', async () => {
  const fields = {
    kind: 'damage',
    qty: 1,
    photoKeys: [await uploadPhoto(customer), await uploadPhoto(customer)],
  };
  const key = randomUUID();
  await Promise.all([1, 2].map(() => postForm(fields, key).expect(201)));
  shop.clock.advanceTime({ days: 3 });
  await postForm(fields, key).expect(201);
  expect((await customer.get('/forms')).body.items).toMatchObject([
    {
      ...buildServiceForm(order, fields),
      status: 'submitted',
      orderNumber: order.number,
      line: order.lines[0],
    },
  ]);
});

test.each([
  ['damage', '2027-03-29T10:00:00.000Z', 'The 48 hours for reporting damage ended on 29 Mar 2027, 11:00.'],
  ['return', '2027-04-26T22:59:59.999Z', 'The 30-day return period ended on 26 Apr 2027.'],
])('a %s form closes after %s, while a warranty claim stays open', async (kind, closesAt, message) => {
  shop.clock.setTime(closesAt);
  await postForm({ kind }).expect(201);
  shop.clock.advanceTime({ milliseconds: 1 });
  expect(await readRefusal(postForm({ kind }))).toMatchObject({ status: 422, message });
  const { items } = await readSuccessBody(customer.get(`/orders/${order.id}/form-windows`));
  expect(items).toContainEqual({ kind, isOpen: false, closesAt, message });
  await postForm({ kind: 'warranty' }).expect(201);
});

test.each([
  ['a blank description', { description: ' ' }, 400],
  ['a description over the limit', { description: 'x'.repeat(5001) }, 400],
  ['six photos', { photoKeys: Array.from({ length: 6 }, () => randomUUID()) }, 400],
  ['an unknown line', { lineId: randomUUID() }, 404],
  ['more than was ordered', { qty: 3 }, 422],
])('refuses %s', async (name, overrides, status) => {
  expect((await postForm(overrides)).status).toBe(status);
});

test('refuses another customer’s order or photo', async () => {
  const otherCustomer = await createCustomer(shop);
  await otherCustomer.post('/forms', buildServiceForm(order)).expect(404);
  const photoKeys = [await uploadPhoto(otherCustomer)];
  expect(await readRefusal(postForm({ photoKeys }))).toMatchObject({
    code: 'photos_missing',
    details: { photoKeys },
  });
});

test('staff see the text and photos, and each decision is emailed once', async () => {
  const photoKey = await uploadPhoto(customer);
  const form = await readSuccessBody(postForm({ description: '<img src=x>', photoKeys: [photoKey] }));
  const path = `/staff/forms/${form.id}`;
  expect((await staff.get('/staff/forms')).text).toContain(path);
  expect((await staff.get(path)).text).toContain('&lt;img src=x>');
  await staff.get(`${path}/photos/${photoKey}`).expect('Content-Type', 'image/jpeg');
  await staff.get(`${path}/photos/${await uploadPhoto(customer)}`).expect(404);

  const decideForm = (status) => staff.post(`${path}/decision`, { status });
  await decideForm('closed').expect(409);
  await decideForm('rejected').expect(400);
  for (const status of ['underReview', 'accepted', 'closed']) await decideForm(status).expect(303);
  const { events } = await readSuccessBody(customer.get(`/forms/${form.id}`));
  expect(events.map(({ status }) => status)).toEqual(['submitted', 'underReview', 'accepted', 'closed']);
  expect(await listEmailsAbout(shop, customer, form.number)).toHaveLength(3);
});

test('the job deletes only the uploads that no form has used for 7 days', async () => {
  const keys = [await uploadPhoto(customer), await uploadPhoto(customer)];
  await postForm({ photoKeys: [keys[0]] }).expect(201);
  shop.clock.advanceTime({ seconds: 1 });
  keys.push(await uploadPhoto(customer));
  shop.clock.advanceTime({ days: 7 });
  await shop.runJob('delete-abandoned-uploads');
  const responses = await Promise.all(keys.map((key) => customer.get(`/uploads/${key}`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 404, 200]);
});

test('erasure removes the quotes, lease requests, forms and photos of one account', async () => {
  const otherCustomer = await createCustomer(shop);
  const otherQuote = await requestQuote(otherCustomer, order.lines);
  const photoKey = await uploadPhoto(customer);
  await postForm({ photoKeys: [photoKey] }).expect(201);
  await requestQuote(customer, order.lines);
  await requestLease(customer, order.lines);

  await salesErasure.eraseAccount(shop.context, shop.context.pool, customer.user.id);
  for (const path of ['/quotes', '/lease-requests', '/forms'])
    expect((await customer.get(path)).body.items).toEqual([]);
  await customer.get(`/uploads/${photoKey}`).expect(404);
  expect((await otherCustomer.get('/quotes')).body.items).toEqual([otherQuote]);
});
