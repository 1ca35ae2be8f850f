import { formatPence } from '../../../domain/platform/money.js';
import { sections } from '../../../server/staff/sections.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';
import { records, releaseResponses, startUpgradedShop } from '../../upgrade/releaseFixture.js';

const shop = setUpShop({}, startUpgradedShop);

test.each(Object.entries(releaseResponses))(
  'every response to the %s keeps the fields and values of release 1.0.0',
  async (name, expectedResponses) => {
    const client = shop.customers[name] ?? shop.guest;
    for (const [path, expectedBody] of Object.entries(expectedResponses)) {
      expect({ path, body: await readSuccessBody(client.get(path)) }).toMatchObject({
        path,
        body: expectedBody,
      });
    }
  },
);

test('every invoice and credit note renders with its number and total', async () => {
  const documents = Object.entries(shop.customers).flatMap(([name, customer]) =>
    Object.values(releaseResponses[name])
      .flatMap((body) => body.invoices ?? [])
      .map((invoice) => ({ ...invoice, customer })),
  );
  expect(new Set(documents.map(({ kind }) => kind))).toEqual(new Set(['invoice', 'creditNote']));
  for (const { id, number, totalPence, customer } of documents) {
    const text = await readPdfText(customer.get(`/invoices/${id}/pdf`));
    expect(text).toContain(number);
    expect(text).toContain(formatPence(totalPence));
  }
});

test('stored files, a quote PDF and shared pages are served', async () => {
  const { hotel } = shop.customers;
  const { images, documents } = releaseResponses.guest[`/products/${records.products.naturalGasHob}`];
  const [photoKey] = releaseResponses.hotel[`/forms/${records.forms.submitted}`].photoKeys;
  await shop.guest.get(images[0]).expect(200).expect('Content-Type', 'image/webp');
  await shop.guest.get(documents[0].url).expect(200).expect('Content-Type', 'application/pdf');
  await hotel.get(`/uploads/${photoKey}`).expect(200).expect('Content-Type', 'image/jpeg');
  expect(await readPdfText(hotel.get(`/quotes/${records.quotes.priced}/pdf`))).toContain('£1,900.00');
  await shop.guest.get(`/c/${records.shareCodes.range}`).expect(200, /Castors/);
});

test('customers sign in with their passwords', async () => {
  for (const { email, password } of Object.values(records.customers)) {
    await shop.guest.post('/auth/login', { email, password }).expect(200);
  }
});

test('the back office opens every list and record', async () => {
  const staff = await createStaffClient(shop, records.staffLogin);
  const tablesByPath = {
    orders: 'orders',
    quotes: 'quotes',
    leases: 'lease_requests',
    forms: 'service_forms',
    'payment-reviews': 'payment_reviews',
    'public-sector': 'public_sector_requests',
    offers: 'offers',
    'catalogue/uploads': 'catalogue_uploads',
  };
  const paths = sections.map(({ path }) => `/staff${path}`);
  for (const [path, table] of Object.entries(tablesByPath)) {
    const { rows } = await shop.context.pool.query(`SELECT id FROM ${table}`);
    expect(rows).not.toEqual([]);
    paths.push(...rows.map(({ id }) => `/staff/${path}/${id}`));
  }
  for (const path of paths) {
    const { status, text } = await staff.get(path);
    const [placeholder] = /.{0,60}\b(undefined|NaN|Invalid DateTime)\b/.exec(text) ?? [];
    expect({ path, status, placeholder }).toEqual({ path, status: 200 });
  }
});

test.each([
  [{ q: 'twin fryer' }, ['FR8']],
  [{ q: 'zenbar fryre' }, ['FR8']],
  [{ q: 'TC.600/M9', type: 'spare' }, ['TC600']],
  [{ barcode: '5012345678900' }, ['HB6300']],
  [{ categoryId: 'hobs', sort: 'priceAsc' }, ['HB6300', 'HB6301']],
])('the product list for %j starts with %j', async (query, expectedSkus) => {
  const { items } = await readSuccessBody(shop.guest.get('/products', query));
  expect(items.slice(0, expectedSkus.length).map(({ sku }) => sku)).toEqual(expectedSkus);
});
