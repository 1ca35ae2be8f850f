import { readSuccessBody } from '../support/apiClient.js';
import { TEST_CARDS } from '../support/factories.js';
import { addCard, LIFECYCLE_CARDS } from '../support/payments.js';
import { fillFields, pressButton } from './support/app.js';
import {
  chooseInSheet,
  expectNoCharge,
  expectOneCharge,
  expectText,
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
import { createCafeOwner } from './support/sites.js';

async function submitPassword(page, password) {
  await fillFields(page, { Password: password });
  await pressButton(page, 'Confirm order');
}

test('a repeat order to a known site is two taps and two API calls, however old the session @tablet', async ({
  page,
  shop,
}) => {
  const { customer, buyForSite, openWithBasket } = await createCafeOwner(shop);
  await buyForSite(customer.address);
  shop.clock.advanceTime({ days: 89 });
  await openWithBasket(page, '/basket');
  await pressButton(page, 'Checkout');
  await expect(page.getByRole('button', { name: 'Pay £1,200.00' })).toBeEnabled();
  // Every other request stalls, so the confirmation can depend on these only.
  const completedPaths = [];
  await page.route(`${shop.url}/**`, (route) => {
    const [path] = /\/(orders|pay)$/.exec(route.request().url()) ?? [];
    if (path) completedPaths.push(path);
    return path && route.fallback();
  });

  await pressPay(page);
  await waitForConfirmation(page);
  await expectText(page, 'Visa ending 4242');
  expect(completedPaths).toEqual(['/orders', '/pay']);
  await pressButton(page, 'Back');
  await expectText(page, 'Your basket is empty');
});

test('an aged session pays for a new destination only with the password', async ({ page, shop }) => {
  const { customer } = await openFilledBasket(page, shop);
  shop.clock.advanceTime({ days: 89 });
  await pressButton(page, 'Checkout');
  await pressPay(page);
  await submitPassword(page, 'incorrect-password');
  await expect(page.getByRole('dialog')).toContainText("That isn't your current password.");
  await pressButton(page, 'Close');
  await expectText(page, 'Enter your password to confirm your first order to this address.');
  await expectNoCharge(shop, customer);

  await expect(page.getByLabel('Password', { exact: true })).toHaveCount(0);
  await pressPay(page);
  await submitPassword(page, customer.password);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a purchase order to a new destination asks for the password too', async ({ page, shop }) => {
  const { customer } = await openFilledBasket(page, shop, { customer: { isPublicSector: true } });
  shop.clock.advanceTime({ minutes: 16 });
  await pressButton(page, 'Checkout');
  await placePurchaseOrder(page, 'PO123');
  await submitPassword(page, customer.password);
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([{ poNumber: 'PO123' }]);
});

test("the device's authentication guards saved cards, and switching that off", async ({ page, shop }) => {
  const { customer } = await openFilledBasket(page, shop);
  const setting = page.getByRole('checkbox', { name: /^Ask for Face ID/ });
  const respondToPrompt = async (buttonName) => {
    const prompt = page.getByRole('dialog', { name: 'Face ID stand-in' });
    await pressButton(prompt, buttonName);
    await expect(prompt).toHaveCount(0);
  };
  await page.goto('/account/cards');
  for (const buttonName of ['Approve', 'Cancel']) {
    await setting.click();
    await respondToPrompt(buttonName);
    await expect(setting).toBeChecked();
  }

  await page.goto('/checkout');
  await pressPay(page);
  await respondToPrompt('Cancel');
  await expectText(page, "Payment cancelled. You haven't been charged.");
  expect(await listOrders(customer)).toEqual([]);
  await pressPay(page);
  await respondToPrompt('Approve');
  await waitForConfirmation(page);
});

test('after a decline, the main button offers another card', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.declined });
  await addCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await pressPay(page);
  await pressButton(page, 'Try another card');
  await chooseInSheet(page, 'Mastercard ending 4444');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a bank that asks for authentication gets 3-D Secure without a second tap', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: LIFECYCLE_CARDS.softDecline });
  await pressButton(await openProviderPage(page), 'Approve');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a card that the bank has stopped is replaced at checkout', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: LIFECYCLE_CARDS.stolen });
  await pressPay(page);
  await expectText(page, 'This card can no longer be used.');
  await pressButton(page, 'Choose a way to pay');
  await expect(page.getByRole('group', { name: 'Visa ending 9979' })).toContainText("Can't be used");
  await submitCardPage(await openProviderPage(page, 'Replace'));
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
  expect((await readSuccessBody(customer.get('/cards'))).items).toMatchObject([{ last4: '4242' }]);
});
