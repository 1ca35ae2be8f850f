import { readSuccessBody } from '../support/apiClient.js';
import { listBasketQuantities } from '../support/baskets.js';
import { TEST_CARDS } from '../support/factories.js';
import { submitDecision } from '../support/payments.js';
import { pressButton } from './support/app.js';
import {
  choosePayment,
  expectNoCharge,
  expectOneCharge,
  expectText,
  listOrders,
  openCheckout,
  openProviderPage,
  pressPay,
  submitCardPage,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

async function decideOnProviderPage(page, decision) {
  const popup = await openProviderPage(page);
  await (decision === 'abandon'
    ? popup.close()
    : pressButton(popup, { approve: 'Approve', reject: 'Reject' }[decision]));
}

async function decideOnApplePaySheet(page, decision) {
  await pressPay(page);
  await pressButton(page, { approve: 'Approve', reject: 'Use a declined card', abandon: 'Cancel' }[decision]);
}

const METHODS = [
  { label: 'Apple Pay', decidePayment: decideOnApplePaySheet },
  { label: 'PayPal', decidePayment: decideOnProviderPage },
  { label: 'iwocaPay', decidePayment: decideOnProviderPage },
];

for (const { label, decidePayment } of METHODS) {
  test(`${label} is abandoned, which keeps the basket, and then succeeds`, async ({ page, shop }) => {
    const { customer } = await openCheckout(page, shop);
    await choosePayment(page, label);
    await decidePayment(page, 'abandon');
    await expectText(page, "Payment cancelled. You haven't been charged.");
    await expectNoCharge(shop, customer);
    expect(await listBasketQuantities(customer)).toEqual([1]);

    await decidePayment(page, 'approve');
    await waitForConfirmation(page);
    await expectText(page, label);
    await expectOneCharge(shop, customer);
  });

  test(`${label} is refused, and a saved card pays the same order once`, async ({ page, shop }) => {
    const { customer } = await openCheckout(page, shop);
    await choosePayment(page, label);
    await decidePayment(page, 'reject');
    await expect(page.getByRole('alert')).toContainText(new RegExp(`${label}.*(declined|couldn't complete)`));
    await expectNoCharge(shop, customer);

    await choosePayment(page, 'Visa ending 4242');
    await pressPay(page);
    await waitForConfirmation(page);
    await expectOneCharge(shop, customer);
  });
}

test('a saved card is challenged again after an abandoned and a failed challenge', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.challenge });
  await decideOnProviderPage(page, 'abandon');
  await expectText(page, 'Payment cancelled.');
  await decideOnProviderPage(page, 'reject');
  await expectText(page, "Your bank couldn't confirm that it was you.");
  await expectNoCharge(shop, customer);

  await decideOnProviderPage(page, 'approve');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('a new card that is abandoned or fails its challenge is not saved', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: null });
  await page.getByRole('checkbox', { name: 'Save this card' }).check();
  await decideOnProviderPage(page, 'abandon');
  await expectText(page, 'Payment cancelled.');
  await expect(page.getByRole('checkbox', { name: 'Save this card' })).toBeChecked();

  const popup = await openProviderPage(page);
  await submitCardPage(popup, TEST_CARDS.challenge);
  await pressButton(popup, 'Reject');
  await expect(page.getByRole('alert')).toContainText("couldn't confirm");
  await expectNoCharge(shop, customer);
  expect((await readSuccessBody(customer.get('/cards'))).items).toEqual([]);
  expect(await listBasketQuantities(customer)).toEqual([1]);
});

test('a blocked payment page can be opened with a button', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.challenge });
  await page.evaluate(() => {
    const openWindow = window.open;
    window.open = () => {
      window.open = openWindow;
      return null;
    };
  });
  await pressPay(page);
  await pressButton(await openProviderPage(page, 'Open payment page'), 'Approve');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});

test('iwocaPay is disabled above its limit, with the reason', async ({ page, shop }) => {
  await openCheckout(page, shop, { qty: 26, cardNumber: null });
  await expect(page.getByRole('radio', { name: /iwocaPay.*up to £30,000/ })).toBeDisabled();
});

test('an iwocaPay application stays open, and its later approval is announced', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  await choosePayment(page, 'iwocaPay');
  await pressButton(await openProviderPage(page), 'Decide later');
  await expectText(page, "Your iwocaPay payment isn't finished yet");
  await expectNoCharge(shop, customer);

  await page.goto('about:blank');
  const [order] = await listOrders(customer);
  await submitDecision(order.latestPaymentAttempt.actionUrl, 'approve');
  await page.goto('/');
  await pressButton(page, 'View receipt');
  expect(await waitForConfirmation(page)).toBe(order.number);
  await expectOneCharge(shop, customer);
});

test('an open iwocaPay application can be withdrawn for a card payment', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  await choosePayment(page, 'iwocaPay');
  await pressButton(await openProviderPage(page), 'Decide later');
  await pressButton(page, 'Withdraw and pay another way');
  await choosePayment(page, 'Visa ending 4242');
  await pressPay(page);
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer);
});
