import { readSuccessBody } from '../support/apiClient.js';
import { listBasketQuantities } from '../support/baskets.js';
import { createPricedQuote } from '../support/customerRequests.js';
import { buildRequestLine, createOrder, createProduct, TEST_CARDS } from '../support/factories.js';
import { addCard, runPaymentJobsAfter } from '../support/payments.js';
import { createStaffClient } from '../support/staffClient.js';
import { pressButton } from './support/app.js';
import {
  chooseDepot,
  chooseInSheet,
  choosePayment,
  expectNoCharge,
  expectOneCharge,
  expectText,
  getGroup,
  listOrders,
  openCheckout,
  openFilledBasket,
  openProviderPage,
  pressPay,
  submitAddressForm,
  submitCardPage,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

test('a double tap on Pay makes one order and one charge', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  await page.getByRole('button', { name: /^Pay £/ }).dblclick();
  await expect.poll(() => listBasketQuantities(customer)).toEqual([]);
  await expectOneCharge(shop, customer);
});

test('acceptance 9: a declined card shows the refusal and leaves the basket unchanged', async ({
  page,
  shop,
}) => {
  const { customer, product } = await openCheckout(page, shop, {
    cardNumber: TEST_CARDS.declined,
    product: { stock: 1 },
  });
  await pressPay(page);
  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  await expectNoCharge(shop, customer);

  await pressButton(page, 'Back');
  await expect(getGroup(page, product.title).getByTestId('quantity')).toHaveText('1');
  expect(await listBasketQuantities(customer)).toEqual([1]);

  // The pending order holds the last unit, and another card pays that same order.
  await addCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await pressButton(page, 'Checkout');
  await choosePayment(page, 'Mastercard ending 4444');
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a checkout that changed after a decline replaces the pending order', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, {
    cardNumber: TEST_CARDS.insufficientFunds,
    product: { stock: 2 },
  });
  await pressPay(page);
  await expectText(page, 'insufficient funds');
  await pressButton(page, 'Back');
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Checkout');
  await expect(page.getByRole('button', { name: 'Pay £2,400.00' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await choosePayment(page, 'New card');
  await submitCardPage(await openProviderPage(page, 'Pay £2,400.00'));
  await waitForConfirmation(page);

  const openOrders = (await listOrders(customer)).filter((order) => order.status !== 'cancelled');
  expect(openOrders).toMatchObject([{ status: 'paid', totals: { total: 240_000 } }]);
  // The new card was used without consent to save it.
  expect((await readSuccessBody(customer.get('/cards'))).items).toMatchObject([{ last4: '9995' }]);
});

test('an order that expires while checkout is open is replaced', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.declined });
  await pressPay(page);
  await expectText(page, 'Your card was declined.');
  await runPaymentJobsAfter(shop, { minutes: 31 });
  await choosePayment(page, 'PayPal');
  await pressButton(await openProviderPage(page), 'Approve');
  await waitForConfirmation(page);
  expect((await listOrders(customer)).map((order) => order.status)).toEqual(['paid', 'cancelled']);
});

test('a price change at payment returns to the basket with the change marked', async ({ page, shop }) => {
  const { customer, product } = await openCheckout(page, shop);
  await expect(page.getByRole('button', { name: 'Pay £1,200.00' })).toBeEnabled();
  await createProduct(shop, { sku: product.sku, priceExVatPence: 110_000 });
  await pressPay(page);
  await expect(getGroup(page, product.title)).toContainText('from £1,000.00 to £1,100.00');
  expect(await listOrders(customer)).toEqual([]);

  await pressButton(page, 'Accept new price');
  await pressButton(page, 'Checkout');
  await pressButton(page, 'Pay £1,320.00');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer, 132_000);
});

test('a new address is selected and priced, and the invoice can go to another', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  await pressButton(page, 'Change delivery address');
  await pressButton(page, 'Add a delivery address');
  await submitAddressForm(page, { line1: '2 Test Quay', town: 'Belfast', postcode: 'bt1 1aa' });
  await expectText(page, '£20.00 ex VAT for delivery.');
  await pressButton(page, 'Change billing address');
  await chooseInSheet(page, '1 Test Street');
  await expectText(page, '1 Test Street');
  await pressButton(page, 'Change billing address');
  await pressButton(page, 'Add a billing address');
  await submitAddressForm(page, { line1: '3 Test Row', town: 'York', postcode: 'yo1 7hh' });
  await expectText(page, '3 Test Row');
  await pressButton(page, 'Pay £1,224.00');
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([
    { deliveryAddress: { postcode: 'BT1 1AA' }, billingAddress: { postcode: 'YO1 7HH' } },
  ]);
});

test('a total that fails to load is explained beside Pay, and can be retried', async ({ page, shop }) => {
  await page.route('**/basket/price', (route) => route.abort());
  await openCheckout(page, shop);
  await expect(page.getByRole('alert')).toBeInViewport();
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Pay £1,200.00' })).toBeEnabled();
  await expect(page.getByText('Paying with Visa ending 4242')).toBeInViewport();
});

test('a quote-only zone offers a quote in place of payment', async ({ page, shop }) => {
  await openCheckout(page, shop, { customer: { address: { postcode: 'JE2 3AB' } } });
  await expectText(page, 'Delivery by quote');
  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled();
  await pressButton(page, 'Request a quote');
  await expect(page.getByRole('textbox', { name: /postcode/i })).toHaveValue('JE2 3AB');
});

test('paying a pending order removes only its quantity from the basket', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop, { qty: 3 });
  const order = await createOrder(customer, [buildRequestLine(product)]);
  await page.goto(`/checkout?orderId=${order.id}`);
  await pressButton(page, 'Pay £1,200.00');
  expect(await waitForConfirmation(page)).toBe(order.number);
  await expectOneCharge(shop, customer);

  // Opening the paid order's checkout again shows its receipt and deducts nothing more.
  await page.goto(`/checkout?orderId=${order.id}`);
  await waitForConfirmation(page);
  await page.goto('/basket');
  await expect(page.getByTestId('quantity')).toHaveText('2');
  expect(await listBasketQuantities(customer)).toEqual([2]);
});

test('a quote is declined, changed to collection and paid, and the basket is left alone', async ({
  page,
  shop,
}) => {
  const { customer, product } = await openFilledBasket(page, shop, {
    cardNumber: TEST_CARDS.declined,
    product: { depotStock: { leeds: 1 } },
  });
  const quote = await createPricedQuote(await createStaffClient(shop), customer, [buildRequestLine(product)]);
  await readSuccessBody(customer.post(`/quotes/${quote.id}/accept`));
  await page.goto(`/checkout?quoteId=${quote.id}`);
  await pressButton(page, 'Pay £1,128.00');
  await expectText(page, 'Your card was declined.');

  await chooseDepot(page, 'Leeds');
  await choosePayment(page, 'New card');
  await submitCardPage(await openProviderPage(page, 'Pay £1,080.00'));
  await waitForConfirmation(page);
  expect((await listOrders(customer))[0]).toMatchObject({
    status: 'paid',
    quoteId: quote.id,
    depotId: 'leeds',
  });
  expect(await listBasketQuantities(customer)).toEqual([1]);
});
