import { randomUUID } from 'node:crypto';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  createPricedQuote,
  listEmailsAbout,
  postQuotePrices,
  requestQuote,
} from '../../../support/customerRequests.js';
import {
  buildRequestLine,
  createCustomer,
  createProduct,
  RANGE_OPTIONS,
} from '../../../support/factories.js';
import { readPdfText } from '../../../support/pdf.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff, customer, lines;

beforeAll(async () => {
  staff = await createStaffClient(shop);
  const product = await createProduct(shop, { priceExVatPence: null, stock: 0, options: RANGE_OPTIONS });
  lines = [buildRequestLine(product, 2, [{ optionId: 'gas', choiceId: 'lpg' }])];
});

beforeEach(async () => {
  customer = await createCustomer(shop, { company: "Łukasz's Café & Grill" });
});

const getQuote = ({ id }) => readSuccessBody(customer.get(`/quotes/${id}`));

describe('requesting', () => {
  test('keeps the selections of a quote-only product, and a retry creates no second quote', async () => {
    const [body, key] = [{ lines, postcode: 'je23ab', note: ' Second floor ' }, randomUUID()];
    await Promise.all([1, 2, 3].map(() => customer.post('/quotes', body, key).expect(201)));
    expect((await readSuccessBody(customer.get('/quotes'))).items).toMatchObject([
      {
        status: 'requested',
        postcode: 'JE2 3AB',
        note: 'Second floor',
        totalPence: null,
        expiresAt: null,
        lines: [{ qty: 2, unitExVatPence: null, selections: [{ label: 'LPG' }] }],
      },
    ]);
  });

  test('refuses a missing selection by name, an invalid postcode and a missing one', async () => {
    const refusal = await readRefusal(customer.post('/quotes', { lines: [{ ...lines[0], selections: [] }] }));
    expect(refusal).toMatchObject({ status: 422, message: 'Choose Gas type.' });
    await customer.post('/quotes', { lines, postcode: 'LS1' }).expect(400);
    await (await createCustomer(shop, { address: null })).post('/quotes', { lines }).expect(400);
  });

  test('lists newest first, by page and by status', async () => {
    const pricedQuote = await createPricedQuote(staff, customer, lines);
    const newQuote = await requestQuote(customer, lines);
    const listQuotes = (query) => readSuccessBody(customer.get('/quotes', query));
    expect(await listQuotes({ limit: 1 })).toEqual({ items: [newQuote], nextCursor: newQuote.id });
    expect(await listQuotes({ cursor: newQuote.id })).toEqual({ items: [pricedQuote] });
    expect(await listQuotes({ status: 'priced' })).toEqual({ items: [pricedQuote] });
  });
});

describe('in the back office', () => {
  test('the work list finds a quote, whose page shows a stock shortage, and the customer’s text as text', async () => {
    const quote = await requestQuote(customer, lines, { note: '<script>alert(1)</script>' });
    for (const query of [{}, { q: quote.number.toLowerCase() }, { q: customer.email.toUpperCase() }]) {
      expect((await staff.get('/staff/quotes', query)).text).toContain(quote.id);
    }
    expect((await staff.get('/staff/quotes', { status: 'priced' })).text).not.toContain(quote.id);
    const { text } = await staff.get(`/staff/quotes/${quote.id}`);
    expect(text).toContain('needs 2 and has 0');
    expect(text).toContain('&lt;script>alert(1)');
    expect(text).toContain("Łukasz's Café &amp; Grill");
  });

  test('searching by an email address that a deleted account also had finds the current account', async () => {
    const deletedCustomer = await createCustomer(shop);
    await shop.context.pool.query('UPDATE users SET email = $2, deleted_at = now() WHERE id = $1', [
      deletedCustomer.user.id,
      customer.email,
    ]);
    const quote = await requestQuote(customer, lines);
    expect((await staff.get('/staff/quotes', { q: customer.email })).text).toContain(quote.id);
  });

  test('pricing sets the totals, records who did it and emails once, also when the form is resent', async () => {
    const quote = await requestQuote(customer, lines);
    const fields = { unitPrice0: '£1,299.99', note: 'Fitting included.', submissionId: randomUUID() };
    await Promise.all([1, 2].map(() => postQuotePrices(staff, quote, fields).expect(303)));
    expect(await getQuote(quote)).toMatchObject({
      totalPence: 316_798,
      totals: { subtotal: 259_998, delivery: 4000, vat: 52_800 },
      events: [{ status: 'requested' }, { status: 'priced', note: 'Fitting included.' }],
    });
    expect(await listEmailsAbout(shop, customer, quote.number)).toMatchObject([
      { text: expect.stringMatching(/£3,167\.98.*Fitting included/s) },
    ]);
    const { rows } = await shop.context.pool.query('SELECT name FROM staff_accounts');
    expect((await staff.get(`/staff/quotes/${quote.id}`)).text).toContain(` · ${rows[0].name}`);
  });

  test.each([
    [{ unitPrice0: '9.999' }, 400],
    [{ unitPrice0: undefined }, 400],
    [{ unitPrice0: '0' }, 422],
    [{ delivery: '-1' }, 400],
    [{ expiresAt: '2030-02-30' }, 400],
    [{ expiresAt: '2020-01-01' }, 422],
  ])('pricing with %o is refused and keeps the note', async (fields, status) => {
    const quote = await requestQuote(customer, lines);
    const { text } = await postQuotePrices(staff, quote, { ...fields, note: 'Typed note' }).expect(status);
    expect(text).toContain('Typed note');
    expect((await getQuote(quote)).status).toBe('requested');
  });

  test('prices can be corrected after acceptance, and the customer accepts only the total that they saw', async () => {
    const quote = await createPricedQuote(staff, customer, lines);
    await postQuotePrices(staff, quote, { unitPrice0: '800' }).expect(303);
    const acceptQuote = (expectedTotalPence) =>
      customer.post(`/quotes/${quote.id}/accept`, { expectedTotalPence });
    expect(await readRefusal(acceptQuote(quote.totalPence))).toMatchObject({
      status: 409,
      code: 'quote_repriced',
    });
    await acceptQuote(196_800).expect(200);
    await postQuotePrices(staff, quote, { unitPrice0: '2000' }).expect(303);
    expect(await getQuote(quote)).toMatchObject({ status: 'priced', totals: { subtotal: 400_000 } });
  });

  test('declining needs a reason, which is emailed', async () => {
    const quote = await requestQuote(customer, lines);
    const declineQuote = (note) =>
      staff.post(`/staff/quotes/${quote.id}/decision`, { status: 'declined', note });
    await declineQuote(' ').expect(400);
    await declineQuote('No longer made.').expect(303);
    expect(await listEmailsAbout(shop, customer, quote.number)).toMatchObject([
      { text: expect.stringContaining('No longer made.') },
    ]);
  });
});

test('the PDF exists once the quote is priced, and names the buyer, selections and total', async () => {
  const quote = await requestQuote(customer, lines);
  await customer.get(`/quotes/${quote.id}/pdf`).expect(409);
  await postQuotePrices(staff, quote, { expiresAt: '2099-03-01' });
  const text = await readPdfText(customer.get(`/quotes/${quote.id}/pdf`));
  for (const expectedText of [
    quote.number,
    customer.company,
    'LPG',
    '£2,208.00',
    '1 Mar 2099',
    'not a VAT invoice',
  ]) {
    expect(text).toContain(expectedText);
  }
});
