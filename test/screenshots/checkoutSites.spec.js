import { fillFields, getScreen, pressButton } from '../e2e/support/app.js';
import { chooseInSheet, chooseRadio, expectText, getGroup, pressPay } from '../e2e/support/checkout.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { chooseSite, createCafeOwner } from '../e2e/support/sites.js';
import { addCard, LIFECYCLE_CARDS } from '../support/payments.js';
import { captureScreen } from './captureScreen.js';
import { buildDemoLine, captureSheet, captureText } from './checkoutSupport.js';

const YORK_KITCHEN = {
  gasType: 'lpg',
  electricalSupply: 'singlePhase',
  doorWidthMm: 686,
  instructions: 'Side gate, before 11 am.',
};

test('sites at checkout and in the account', async ({ page, shop }) => {
  const profile = { email: `chef${Date.now() % 1e6}@example.test` };
  const { customer, openWithBasket } = await createCafeOwner(shop, YORK_KITCHEN, profile);
  await addCard(customer, { cardNumber: LIFECYCLE_CARDS.stolen });
  shop.clock.advanceTime({ minutes: 16 });
  await openWithBasket(page, '/checkout', [
    await buildDemoLine(shop, 'ASH-R6G', [{ optionId: 'gas', choiceId: 'natural' }]),
    await buildDemoLine(shop, 'KES-F8'),
  ]);
  await chooseSite(page, 'York café');
  await captureText(page, 'doorway', 'checkout-site-warnings');
  await pressButton(page, 'Change delivery day');
  await captureSheet(page, 'checkout-delivery-day');
  await chooseInSheet(page, 'As soon as possible');
  await fillFields(page, { 'Your reference (optional)': 'Refit 2027' });
  await captureScreen(page, 'checkout-payment');
  await pressButton(page, 'Change payment method');
  await chooseInSheet(page, 'Visa ending 9979');
  await pressPay(page);
  await captureSheet(page, 'checkout-acknowledgement');
  await pressButton(page, 'I understand, order anyway');
  await expect(page.getByRole('button', { name: 'Forgotten your password?' })).toBeInViewport();
  await captureScreen(page, 'checkout-password');
  await fillFields(page, { Password: customer.password });
  await pressButton(page, 'Confirm order');
  await pressButton(page, 'Choose a way to pay');
  await captureSheet(page, 'checkout-methods');

  await page.goto('/account/cards');
  await chooseRadio(page, '9979');
  await captureText(page, 'Your bank has stopped this card', 'cards-unusable');
  await page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await captureScreen(page, 'cards-lock');
  await page.goto('/account/addresses');
  await captureText(page, 'Mastercard ending 4444', 'sites');
  await pressButton(getGroup(page, 'York café'), 'Edit');
  await expectText(page, 'Orders for this site');
  await captureScreen(page, 'site-form');
  await getScreen(page).getByRole('button', { name: 'Change invoice address' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'site-form-kitchen');
});
