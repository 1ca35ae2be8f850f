import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  createPricedQuote,
  getAvailableStock,
  postQuotePrices,
  requestQuote,
} from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
  TEST_ADDRESS,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();

async function prepareQuote({ address, product: productFields, selections, ...priceFields } = {}) {
  const staff = await createStaffClient(shop);
  const customer = await createCustomer(shop, { address });
  const product = await createProduct(shop, productFields);
  const quote = await createPricedQuote(
    staff,
    customer,
    [buildRequestLine(product, 2, selections)],
    priceFields,
  );
  const path = `/quotes/${quote.id}`;
  return {
    staff,
    customer,
    product,
    quote,
    checkout: await buildCheckout(customer, undefined, { quoteId: quote.id }),
    getQuote: () => readSuccessBody(customer.get(path)),
    postAction: (action) => customer.post(`${path}/${action}`),
  };
}

test('checks out at the quoted prices, whatever the catalogue prices are now', async () => {
  const { customer, product, quote, checkout, getQuote } = await prepareQuote({
    product: { priceExVatPence: null },
  });
  await createProduct(shop, { sku: product.sku, priceExVatPence: 500_000 });
  const order = await createPaidOrder(customer, undefined, checkout);
  expect(order).toMatchObject({
    status: 'paid',
    quoteId: quote.id,
    totals: quote.totals,
    lines: [{ unitExVatPence: 90_000 }],
  });
  expect(await getQuote()).toMatchObject({ status: 'accepted', order: { id: order.id } });
  expect(await getAvailableStock(shop, product)).toBe(48);
});

test('the quoted delivery and the export VAT rate hold only for the quoted postcode', async () => {
  const { customer, quote, checkout } = await prepareQuote({ address: { postcode: 'JE2 3AB' } });
  const priceQuote = (overrides) => customer.post('/basket/price', { ...checkout, ...overrides });
  const priceDeliveryTo = async (postcode) =>
    priceQuote({
      addressId: (await readSuccessBody(customer.post('/addresses', { ...TEST_ADDRESS, postcode }))).id,
    });

  expect(quote.totals).toEqual({ subtotal: 180_000, delivery: 4000, vat: 0, total: 184_000 });
  expect((await priceDeliveryTo('IV2 3AA')).body.totals).toMatchObject({ delivery: 2000, vat: 36_400 });
  expect((await priceDeliveryTo('GY1 1AA')).body.error.code).toBe('delivery_by_quote');
  expect((await priceQuote({ fulfilment: 'collect' })).body.totals).toMatchObject({
    delivery: 0,
    vat: 36_000,
  });
  expect(await createOrder(customer, undefined, checkout)).toMatchObject({
    totals: quote.totals,
    lines: [{ vatRate: 0 }],
    estimatedArrivalDate: null,
  });
});

test('has at most one order that is not cancelled', async () => {
  const { customer, checkout, getQuote, postAction } = await prepareQuote();
  const responses = await Promise.all([1, 2, 3].map(() => customer.post('/orders', checkout)));
  expect(responses.map(({ body }) => body.error?.code).filter(Boolean)).toEqual(
    Array(2).fill('quote_already_ordered'),
  );
  await postAction('decline').expect(409);

  const replacement = await createOrder(customer, undefined, {
    ...checkout,
    replacesOrderId: (await getQuote()).order.id,
  });
  expect((await getQuote()).order.id).toBe(replacement.id);
  shop.clock.advanceTime({ minutes: 31 });
  await shop.runJob('expire-unpaid-orders');
  await customer.post('/orders', checkout).expect(201);
});

test('names a choice that was withdrawn after pricing', async () => {
  const [gasOption] = RANGE_OPTIONS;
  const selections = [
    { optionId: 'gas', choiceId: 'lpg' },
    { optionId: 'extras', choiceId: 'castors' },
  ];
  const { customer, product, checkout } = await prepareQuote({
    product: { options: RANGE_OPTIONS },
    selections,
  });
  await createProduct(shop, { sku: product.sku, options: [gasOption] });
  const refusal = await readRefusal(customer.post('/orders', checkout));
  expect(refusal).toMatchObject({ code: 'basket_changed', message: expect.stringContaining('Castors') });
});

test('refuses a quote that is another customer’s, unpriced or declined', async () => {
  const { customer, product, checkout, postAction } = await prepareQuote();
  const otherCustomer = await createCustomer(shop);
  await otherCustomer.post('/orders', { ...checkout, addressId: otherCustomer.address.id }).expect(404);
  await shop.guest.post('/basket/price', { quoteId: checkout.quoteId }).expect(404);

  const unpricedQuote = await requestQuote(customer, [buildRequestLine(product)]);
  await postAction('decline').expect(200);
  for (const quoteId of [unpricedQuote.id, checkout.quoteId]) {
    expect((await readRefusal(customer.post('/orders', { ...checkout, quoteId }))).code).toBe(
      'quote_not_open',
    );
  }
});

describe('expiry', () => {
  beforeEach(() => shop.clock.setTime('2027-03-20T12:00:00Z'));

  test('is at the end of the day in UK time, across the clock change', async () => {
    const { staff, customer, quote, checkout, getQuote, postAction } = await prepareQuote({
      expiresAt: '2027-03-28',
    });
    shop.clock.setTime('2027-03-28T22:59:59.999Z');
    await postAction('accept').expect(200);
    await postAction('accept').expect(200);

    shop.clock.advanceTime({ milliseconds: 1 });
    for (const request of [
      postAction('accept'),
      customer.post('/basket/price', checkout),
      customer.post('/orders', checkout),
    ]) {
      expect(await readRefusal(request)).toMatchObject({ status: 409, code: 'quote_expired' });
    }
    expect((await getQuote()).events.map(({ status }) => status)).toEqual([
      'requested',
      'priced',
      'accepted',
      'expired',
    ]);

    await postQuotePrices(staff, quote).expect(303);
    await customer.post('/orders', checkout).expect(201);
  });

  test('is recorded by the job, except for a quote with an order', async () => {
    const { staff, quote } = await prepareQuote();
    const ordered = await prepareQuote();
    await createPaidOrder(ordered.customer, undefined, ordered.checkout);
    shop.clock.advanceTime({ days: 31 });
    await shop.runJob('expire-quotes');
    const { text } = await staff.get('/staff/quotes', { status: 'expired' });
    expect(text).toContain(quote.number);
    expect(text).not.toContain(ordered.quote.number);
  });
});
