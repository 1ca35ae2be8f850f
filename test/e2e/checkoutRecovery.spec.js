import { TEST_CARDS } from '../support/factories.js';
import { submitDecision } from '../support/payments.js';
import { openAsCustomer, pressButton } from './support/app.js';
import {
  chooseRadio,
  dropNextResponse,
  expectNoCharge,
  expectOneCharge,
  expectText,
  listOrders,
  openCheckout,
  openOtherDevice,
  openProviderPage,
  placePurchaseOrder,
  pressPay,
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
  await chooseRadio(page, 'PayPal');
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

test('a second purchase during an unresolved payment needs confirmation', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  await chooseRadio(page, 'iwocaPay');
  await pressButton(await openProviderPage(page), 'Decide later');
  await pressButton(page, 'Start a separate order');
  await expectText(page, 'A payment is in progress');
  await chooseRadio(page, 'Visa ending 4242');
  await pressPay(page);
  await pressButton(page, 'Not now');
  await expectNoCharge(shop, customer);

  await pressPay(page);
  await pressButton(page, 'Yes, this is a separate order');
  await waitForConfirmation(page);
  expect((await listOrders(customer)).map((order) => order.status)).toEqual(['paid', 'pending']);
});

test('another device sees the unresolved payment and can finish it', async ({ page, shop, browser }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.challenge });
  await openProviderPage(page);
  await page.goto('about:blank');

  const tablet = await openOtherDevice(browser, shop);
  await openAsCustomer(tablet, customer, '/basket');
  await pressButton(tablet, 'Checkout');
  await pressButton(tablet, 'Check that payment');
  await pressButton(await openProviderPage(tablet, 'Reopen payment page'), 'Approve');
  await waitForConfirmation(tablet);
  await expectOneCharge(shop, customer);
  await tablet.context().close();
});

test("another device can buy the last unit that the account's declined order holds", async ({
  page,
  shop,
  browser,
}) => {
  const { customer } = await openCheckout(page, shop, {
    cardNumber: TEST_CARDS.declined,
    product: { stock: 1 },
  });
  await pressPay(page);
  await expectText(page, 'Your card was declined.');

  const tablet = await openOtherDevice(browser, shop);
  await openAsCustomer(tablet, customer, '/checkout');
  await chooseRadio(tablet, 'PayPal');
  await pressButton(await openProviderPage(tablet), 'Approve');
  await waitForConfirmation(tablet);
  expect((await listOrders(customer)).filter((order) => order.status !== 'cancelled')).toMatchObject([
    { status: 'paid' },
  ]);
  await tablet.context().close();
});
