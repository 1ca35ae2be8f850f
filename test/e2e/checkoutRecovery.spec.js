import { fillBasket, listBasketQuantities } from '../support/baskets.js';
import { buildRequestLine, createProduct, TEST_CARDS } from '../support/factories.js';
import { submitDecision } from '../support/payments.js';
import { getScreen, pressButton } from './support/app.js';
import {
  choosePayment,
  dropNextResponse,
  expectNoCharge,
  expectOneCharge,
  expectText,
  holdRequests,
  listOrders,
  openCheckout,
  openFilledBasket,
  openProviderPage,
  placePurchaseOrder,
  pressPay,
  submitCardPage,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

test.afterEach(({ shop }) => shop.paymentFake.setWebhooksEnabled(true));

test('a provider timeout is confirmed without a second charge', async ({ page, shop }) => {
  shop.paymentFake.setWebhooksEnabled(false);
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.timeout });
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

for (const shouldRestart of [false, true]) {
  test(`a lost pay response withholds Pay until the order is read, restart: ${shouldRestart}`, async ({
    page,
    shop,
  }) => {
    const { customer } = await openCheckout(page, shop);
    await expect(page.getByRole('button', { name: /^Pay £/ })).toBeEnabled();
    await dropNextResponse(page, 'POST', '**/pay');
    await page.route(`${shop.url}/checkout*`, (route) => route.abort());
    await pressPay(page);
    await expectText(page, 'Confirming your payment');
    if (shouldRestart) await page.reload();
    await expectText(page, 'Confirming your payment');
    await expect(page.getByRole('button', { name: /^Pay/ })).toHaveCount(0);

    await page.unrouteAll();
    await waitForConfirmation(page);
    await expectOneCharge(shop, customer);
  });
}

test('a pay request that never arrived is retried with the same key', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  const idempotencyKeys = [];
  await page.route('**/pay', (route) => {
    idempotencyKeys.push(route.request().headers()['idempotency-key']);
    return idempotencyKeys.length === 1 ? route.abort() : route.fallback();
  });
  await pressPay(page);
  await expectText(page, "We couldn't reach Hob & Hatch.");
  await page.reload();
  await pressPay(page);
  await waitForConfirmation(page);
  expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]);
  await expectOneCharge(shop, customer);
});

test('a lost order response leaves one order, which holds the last unit', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { product: { stock: 1 } });
  await dropNextResponse(page, 'POST', '**/orders');
  await pressPay(page);
  await expectText(page, "We couldn't reach Hob & Hatch.");
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a lost purchase order response ends at its confirmation', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { customer: { isPublicSector: true } });
  await dropNextResponse(page, 'POST', '**/orders');
  await placePurchaseOrder(page, 'PO123');
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([{ poNumber: 'PO123' }]);
});

test('a lost card confirmation is retried without typing the card again', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: null });
  await dropNextResponse(page, 'POST', '**/cards/setup/*/confirm');
  await submitCardPage(await openProviderPage(page));
  await pressButton(page, 'Try again');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a reload during a challenge offers to reopen it', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.challenge });
  const firstPopup = await openProviderPage(page);
  await page.reload();
  await firstPopup.close();
  await expectText(page, 'Finish your payment');
  await expectNoCharge(shop, customer);

  await pressButton(await openProviderPage(page, 'Reopen payment page'), 'Approve');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a PayPal approval made while the app was closed is captured once at launch', async ({ page, shop }) => {
  shop.paymentFake.setWebhooksEnabled(false);
  const { customer } = await openCheckout(page, shop);
  await choosePayment(page, 'PayPal');
  const popup = await openProviderPage(page);
  await page.goto('about:blank');
  await submitDecision(popup.url(), 'approve');
  await popup.close();

  await page.goto('/basket');
  await expect(page.getByRole('dialog')).toContainText('Your order went through');
  await pressButton(page, 'Close');
  await expectText(page, 'Your basket is empty');
  await expectOneCharge(shop, customer);
});

test('a separate order leaves out the items whose payment is unresolved', async ({ page, shop }) => {
  const { customer, product } = await openCheckout(page, shop, { product: { stock: 1 } });
  await choosePayment(page, 'iwocaPay');
  await pressButton(await openProviderPage(page), 'Decide later');
  await expectText(page, 'Finish your payment');
  const pan = await createProduct(shop, { priceExVatPence: 50_000 });
  await fillBasket(customer, [buildRequestLine(product), buildRequestLine(pan)]);
  await pressButton(page, 'Back');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£600.00');
  await pressButton(page, 'Checkout');
  await pressButton(page, 'Start a separate order');
  await expectText(page, 'A payment is in progress');
  await pressButton(page, 'Pay £600.00');
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([
    { status: 'paid', lines: [{ productId: pan.id }] },
    { status: 'pending', lines: [{ productId: product.id }] },
  ]);
});

test('a restart during card entry reports that the payment did not finish', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: null });
  const popup = await openProviderPage(page);
  await page.reload();
  await popup.close();
  await expect(page.getByText("The payment didn't finish")).toBeInViewport();
  await expectNoCharge(shop, customer);
});

test('Back is ignored while a payment is being sent, so its decline is seen', async ({ page, shop }) => {
  await openCheckout(page, shop, { cardNumber: TEST_CARDS.declined });
  const releaseRequests = await holdRequests(page, '**/pay');
  await pressPay(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('Please wait while we finish your order')).toBeVisible();
  releaseRequests();
  await expectText(page, 'Your card was declined.');

  // A result that has been seen is never presented as unknown.
  await page.route(`${shop.url}/checkout*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toContainText("We couldn't reach");
  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled();
});

test('a purchase cut off at the card page is reported as unpaid at launch', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  await choosePayment(page, 'New card');
  const popup = await openProviderPage(page);
  await page.goto('/');
  await popup.close();
  await expect(page.getByRole('dialog')).toContainText("isn't paid yet");
  await pressButton(page, 'Go to payment');
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
  expect(await listBasketQuantities(customer)).toEqual([]);
});

test('a challenge that failed while the app was closed is reported at launch', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.challenge });
  const popup = await openProviderPage(page);
  await page.goto('about:blank');
  await submitDecision(popup.url(), 'reject');
  await page.goto('/');
  await expect(page.getByRole('dialog')).toContainText("Your bank couldn't confirm");
  await expectNoCharge(shop, customer);
});

test('an unsent quantity is sent before the order, so it does not return afterwards', async ({
  page,
  shop,
}) => {
  const { customer } = await openFilledBasket(page, shop);
  await page.route(`${shop.url}/basket`, (route) => route.abort());
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Checkout');
  await pressPay(page);
  await expectText(page, "We couldn't reach Hob & Hatch.");
  await page.unrouteAll();
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer, 240_000);
  await page.goto('/basket');
  await expectText(page, 'Your basket is empty');
});
