import { readSuccessBody } from '../../../support/apiClient.js';
import {
  buildServiceForm,
  createCompletedOrder,
  createPricedQuote,
  listEmailsAbout,
  postQuotePrices,
  requestLease,
  requestQuote,
} from '../../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient, readHiddenFields } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff, customer, lines;

beforeAll(async () => {
  staff = await createStaffClient(shop);
  lines = [buildRequestLine(await createProduct(shop))];
});

beforeEach(async () => {
  customer = await createCustomer(shop);
});

const REQUEST_CREATORS = {
  quotes: () => requestQuote(customer, lines),
  leases: () => requestLease(customer, lines),
  forms: async () =>
    readSuccessBody(
      customer.post('/forms', buildServiceForm(await createCompletedOrder({ shop, staff, customer }))),
    ),
  'public-sector': () =>
    readSuccessBody(
      customer.post('/public-sector-requests', { organisationName: 'Test School', reference: '1' }),
    ),
};

const readStaffPage = async (path) => (await staff.get(path).expect(200)).text;

test.each([
  ['quotes', 'decision', 'declined'],
  ['leases', 'decision', 'approved'],
  ['forms', 'decision', 'accepted'],
  ['public-sector', 'status', 'approved'],
])(
  'a second decision in %s is a conflict that keeps its note, and a resent one is not',
  async (section, action, status) => {
    const path = `/staff/${section}/${(await REQUEST_CREATORS[section]()).id}`;
    const [firstForm, secondForm] = await Promise.all(
      [1, 2].map(() => staff.openForm(path, `${path}/${action}`)),
    );
    await firstForm.submit({ status, note: 'First note' }).expect(303);
    await firstForm.submit({ status, note: 'First note' }).expect(303);
    await secondForm
      .submit({ status, note: 'Second note' })
      .expect(409, /changed since you opened.*Second note/s);
    const emails = await listEmailsAbout(shop, customer, '');
    expect(emails.filter(({ text }) => /(First|Second) note/.test(text))).toMatchObject([
      { text: expect.stringMatching(/^Hello .*First note/s) },
    ]);
  },
);

test.each(['price?step=review', 'price'])(
  'a stale post to %s keeps a colleague’s prices and its own text',
  async (action) => {
    const quote = await createPricedQuote(staff, customer, lines);
    const path = `/staff/quotes/${quote.id}`;
    const hiddenFields = readHiddenFields(await readStaffPage(path), `${path}/price?step=review`);
    await postQuotePrices(staff, quote, { unitPrice0: '850' }).expect(303);
    const fields = { unitPrice0: '777', delivery: '0', expiresAt: quote.expiresAt, note: 'Typed note' };
    await staff
      .post(`${path}/${action}`, { ...hiddenFields, ...fields })
      .expect(409, /£850\.00.*value="777".*Typed note/s);
    expect((await readSuccessBody(customer.get(`/quotes/${quote.id}`))).totals.subtotal).toBe(85_000);
  },
);

test('deleting an account withdraws its open requests, and nothing about them is emailed', async () => {
  const expiredQuote = await createPricedQuote(staff, customer, lines);
  shop.clock.advanceTime({ days: 32 });
  await shop.runJob('expire-quotes');
  const leasedQuote = await createPricedQuote(staff, customer, lines);
  const lease = await requestLease(customer, undefined, { quoteId: leasedQuote.id });
  const quote = await REQUEST_CREATORS.quotes();
  const application = await REQUEST_CREATORS['public-sector']();
  await customer.delete('/me', { password: customer.password }).expect(204);
  const emails = await listEmailsAbout(shop, customer, '');

  const paths = [
    `quotes/${quote.id}`,
    `quotes/${leasedQuote.id}`,
    `leases/${lease.id}`,
    `public-sector/${application.id}`,
  ];
  for (const path of paths) {
    expect(await readStaffPage(`/staff/${path}`)).toContain('Withdrawn: the customer deleted their account.');
  }
  await postQuotePrices(staff, quote).expect(409);
  await postQuotePrices(staff, expiredQuote, { expiresAt: leasedQuote.expiresAt }).expect(
    409,
    /deleted their account/,
  );
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(409);
  await staff.post(`/staff/public-sector/${application.id}/status`, { status: 'approved' }).expect(409);
  expect(await listEmailsAbout(shop, customer, '')).toEqual(emails);

  await shop.runJob('erase-deleted-accounts');
  for (const path of paths) await staff.get(`/staff/${path}`).expect(404);
});
