import { fillBasket, listBasketQuantities } from '../support/baskets.js';
import { createPricedQuote, postQuotePrices, requestQuote } from '../support/customerRequests.js';
import { buildRequestLine, createProduct, TEST_CARDS } from '../support/factories.js';
import { createStaffClient } from '../support/staffClient.js';
import { fillFields, pressButton } from './support/app.js';
import {
  chooseDepot,
  expectNoCharge,
  expectOneCharge,
  expectText,
  listOrders,
  openCheckout,
  openFilledBasket,
  placePurchaseOrder,
  pressPay,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

test('Buy now shows a new price in place, and leaves the same item in the basket', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop, { qty: 3 });
  await page.goto(`/p/${product.id}`);
  await expectText(page, '£1,000.00');
  await createProduct(shop, { sku: product.sku, priceExVatPence: 110_000 });
  await pressButton(page, 'Buy now');
  await pressButton(page, 'Accept new price');
  await pressButton(page, 'Pay £1,320.00');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer, 132_000);
  await pressButton(page, 'Keep shopping');
  await expect(page.getByRole('tab', { name: /Basket/ })).toContainText('3');
  expect(await listBasketQuantities(customer)).toEqual([3]);
});

test('Buy now of an item that only a depot has leads to that depot', async ({ page, shop }) => {
  const { customer } = await openFilledBasket(page, shop);
  const product = await createProduct(shop, { stock: 0, depotStock: { leeds: 1 } });
  await page.goto(`/p/${product.id}`);
  await pressButton(page, 'Buy now');
  await pressButton(page, 'Check the depots');
  await pressButton(page.getByRole('group', { name: 'Leeds' }), 'Collect here');
  await pressPay(page);
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([
    { depotId: 'leeds', lines: [{ productId: product.id }] },
  ]);
});

test('an item that is discontinued after a decline is marked and scrolled to, and not charged', async ({
  page,
  shop,
}) => {
  const { customer, product } = await openFilledBasket(page, shop, { cardNumber: TEST_CARDS.declined });
  const otherProducts = await Promise.all([1, 2, 3, 4, 5].map(() => createProduct(shop)));
  await fillBasket(
    customer,
    [...otherProducts, product].map((item) => buildRequestLine(item)),
  );
  await page.reload();
  await pressButton(page, 'Checkout');
  await pressButton(page, 'Pay £7,200.00');
  await expectText(page, 'Your card was declined.');
  await createProduct(shop, { sku: product.sku, isDiscontinued: true });
  await pressButton(page, 'Try Visa ending 0002 again');
  await expect(page.getByRole('heading', { name: 'Basket', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove it' })).toBeInViewport();
  await expectNoCharge(shop, customer);
});

test('a quote asks for its own address, whatever was chosen for the basket', async ({ page, shop }) => {
  const { customer, product } = await openCheckout(page, shop, { product: { depotStock: { leeds: 1 } } });
  await chooseDepot(page, 'Leeds');
  await expectText(page, 'Collect from Leeds');
  const quote = await requestQuote(customer, [buildRequestLine(product)], { postcode: 'IV2 3AA' });
  await postQuotePrices(await createStaffClient(shop), quote).expect(303);
  for (const [path, buttonName] of [
    ['/leases/new', 'Send lease request'],
    ['/checkout', /^Pay/],
  ]) {
    await page.goto(`${path}?quoteId=${quote.id}`);
    await expectText(page, 'This quote is priced for delivery to IV2 3AA');
    await expect(page.getByRole('button', { name: buttonName })).toBeDisabled();
  }

  await pressButton(page, 'Add a delivery address');
  await fillFields(page, {
    Phone: '01463 496000',
    'Address line 1': '4 Test Brae',
    'Town or city': 'Inverness',
  });
  await pressButton(page, 'Save address');
  await pressButton(page, 'Pay £1,128.00');
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([{ deliveryAddress: { postcode: 'IV2 3AA' } }]);
});

test('"Finish paying" for a quote still offers a purchase order', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop, {
    cardNumber: TEST_CARDS.declined,
    customer: { isPublicSector: true },
  });
  const quote = await createPricedQuote(await createStaffClient(shop), customer, [buildRequestLine(product)]);
  await page.goto(`/checkout?quoteId=${quote.id}`);
  await pressPay(page);
  await expectText(page, 'Your card was declined.');
  await page.goto(`/quotes/${quote.id}`);
  await pressButton(page, 'Finish paying');
  await placePurchaseOrder(page, 'PO123');
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([
    { poNumber: 'PO123', quoteId: quote.id },
    { status: 'cancelled' },
  ]);
});
