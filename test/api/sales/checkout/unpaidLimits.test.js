import { MAX_UNPAID_TOTAL_PENCE } from '../../../../server/sales/checkout/assertWithinUnpaidLimits.js';
import { ORDER_RATE_LIMIT } from '../../../../server/sales/checkout/routes.js';
import { readRefusal } from '../../../support/apiClient.js';
import { createPricedQuote, getAvailableStock } from '../../../support/customerRequests.js';
import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
} from '../../../support/factories.js';
import { PURCHASE_ORDER } from '../../../support/orders.js';
import { runPaymentJobsAfter } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
let customer, product, lines;

beforeEach(async () => {
  customer = await createCustomer(shop, { isPublicSector: true });
  product = await createProduct(shop, { priceExVatPence: MAX_UNPAID_TOTAL_PENCE / 2 });
  lines = [buildRequestLine(product)];
});

const readOrderRefusal = async (overrides) =>
  readRefusal(customer.post('/orders', await buildCheckout(customer, lines, overrides)));

test('a replacement keeps the deadline, so that the stock is released on time', async () => {
  const order = await createOrder(customer, lines);
  shop.clock.advanceTime({ minutes: 29 });
  expect((await createOrder(customer, lines, { replacesOrderId: order.id })).paymentDeadline).toBe(
    order.paymentDeadline,
  );
  await runPaymentJobsAfter(shop, { minutes: 2 });
  expect(await getAvailableStock(shop, product)).toBe(50);
});

test('the unpaid total is capped, which does not limit replacements or quotes', async () => {
  const order = await createOrder(customer, lines);
  const refusal = {
    status: 422,
    code: 'unpaid_total_too_high',
    message: expect.stringContaining('£250,000'),
  };
  expect([await readOrderRefusal(), await readOrderRefusal(PURCHASE_ORDER)]).toMatchObject([
    refusal,
    refusal,
  ]);
  expect(await getAvailableStock(shop, product)).toBe(49);

  await createOrder(customer, lines, { replacesOrderId: order.id });
  const quote = await createPricedQuote(await createStaffClient(shop), customer, lines, {
    unitPrice0: '125000',
  });
  expect((await createOrder(customer, undefined, { quoteId: quote.id })).status).toBe('pending');
});

test('order requests are rate limited', async () => {
  const checkout = await buildCheckout(customer, lines, { expectedTotalPence: 1 });
  for (let index = 0; index < ORDER_RATE_LIMIT.limit; index += 1)
    await customer.post('/orders', checkout).expect(409);
  await customer.post('/orders', checkout).expect(429);
});

test('a method without a provider is refused before it reserves stock', async () => {
  const { payments } = shop.context.providers;
  const { payLater } = payments;
  delete payments.payLater;
  const refusal = await readOrderRefusal({ paymentMethod: 'payLater' }).finally(() =>
    Object.assign(payments, { payLater }),
  );
  expect(refusal).toMatchObject({ status: 422, code: 'payment_method_unavailable' });
  expect(await getAvailableStock(shop, product)).toBe(50);
});
