import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  createPricedQuote,
  listEmailsAbout,
  postQuotePrices,
  requestLease,
} from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
} from '../../../support/factories.js';
import { readStockLevel } from '../../../support/goods.js';
import { readPdfText } from '../../../support/pdf.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const STOCK_DATE = '2027-06-21';

const shop = setUpShop();
let staff, customer, product, quote, source;

beforeEach(async () => {
  shop.clock.setTime('2027-06-07T09:00:00Z');
  staff ??= await createStaffClient(shop);
  customer = await createCustomer(shop);
  product = await createProduct(shop, { stock: 29, depotStock: { leeds: 1 } });
  quote = await createPricedQuote(staff, customer, [buildRequestLine(product, 40)]);
  source = { quoteId: quote.id };
  await customer.post(`/quotes/${quote.id}/accept`).expect(200);
});

const priceQuote = (fields) => readSuccessBody(customer.post('/basket/price', { ...source, ...fields }));
const postStockDate = (stockExpectedOn = STOCK_DATE) => postQuotePrices(staff, quote, { stockExpectedOn });
const requestRevision = () => customer.post(`/quotes/${quote.id}/request-revision`);

test('the customer sends it back to the work list, and staff lower its quantity', async () => {
  const checkout = await buildCheckout(customer, undefined, source);
  await requestRevision().expect(200);
  expect(await readSuccessBody(requestRevision())).toMatchObject({
    status: 'requested',
    events: { length: 4 },
  });
  expect((await readRefusal(customer.post('/orders', checkout))).code).toBe('quote_not_open');
  expect((await staff.get('/staff/quotes')).text).toContain(quote.number);
  expect((await staff.get(`/staff/quotes/${quote.id}`)).text).toMatch(
    /asked for a date.*needs 40 and has 29/s,
  );

  await postQuotePrices(staff, quote, { qty0: '29' }).expect(303);
  await customer.post('/orders', checkout).expect(409);
  expect((await createOrder(customer, undefined, source)).lines).toMatchObject([{ qty: 29 }]);
  await requestRevision().expect(409);
  await postQuotePrices(staff, quote).expect(409);
});

test('a stock date sells the shortfall as a back-order, which waits for its goods', async () => {
  await postStockDate().expect(303);
  expect((await listEmailsAbout(shop, customer, quote.number)).map(({ text }) => text)).toContainEqual(
    expect.stringContaining('21 Jun 2027'),
  );
  expect(await readPdfText(customer.get(`/quotes/${quote.id}/pdf`))).toContain('21 Jun 2027');

  const order = await createPaidOrder(customer, undefined, source);
  expect(order).toMatchObject({ status: 'paid', lines: [{ qty: 40, backorderDays: 10 }] });
  expect(order.estimatedArrivalDate > STOCK_DATE).toBe(true);
  expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 29, reserved: 40 });
  await staff.post(`/staff/orders/${order.id}/status`, { status: 'dispatched' }).expect(409);
});

test('a stock date covers neither collection nor the days after it', async () => {
  await postStockDate().expect(303);
  expect((await priceQuote({ fulfilment: 'collect', depotId: 'leeds' })).changes).toMatchObject([
    { kind: 'stock' },
  ]);
  shop.clock.setTime('2027-06-21T22:30:00Z');
  expect((await priceQuote()).changes).toEqual([]);
  shop.clock.setTime('2027-06-21T23:00:00Z');
  expect((await priceQuote()).changes).toMatchObject([{ kind: 'stock', availableQty: 29 }]);
});

test('a stock date in the past or over a year away is refused', async () => {
  for (const date of ['2027-06-06', '2028-06-07']) await postStockDate(date).expect(422, /next 365 days/);
});

test('the lease of a quote with a stock date is approved as a back-order', async () => {
  await postStockDate().expect(303);
  const lease = await requestLease(customer, undefined, source);
  expect((await staff.get(`/staff/leases/${lease.id}`)).text).toContain(`back-order of ${product.sku}`);
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(303);
  const order = await readSuccessBody(customer.get(`/orders/${lease.orderId}`));
  expect(order.estimatedArrivalDate > STOCK_DATE).toBe(true);
  expect((await readStockLevel(shop, product.sku)).reserved).toBe(40);
});
