import { createCustomer, createProduct, saveCard } from '../support/factories.js';
import { DISHWASHER } from '../support/optionProducts.js';
import { fillFields, openAsCustomer, pressButton } from './support/app.js';
import { expectText, pressPay, waitForConfirmation } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { chooseThreePhaseWithPump } from './support/options.js';

async function openWithTypedText(page, shop) {
  const customer = await createCustomer(shop);
  await saveCard(customer);
  await openAsCustomer(page, customer, `/p/${(await createProduct(shop, DISHWASHER)).id}`);
  await chooseThreePhaseWithPump(page);
  await fillFields(page, { 'Asset tag (optional)': 'BAR 2' });
}

async function expectDiscardWarning(page) {
  await pressButton(page, 'Back');
  await pressButton(page.getByRole('dialog', { name: 'Discard what you entered?' }), 'Keep editing');
}

const expectHome = (page) => expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

test('choices are guarded after a guest declines to sign in for the wishlist', async ({ page, shop }) => {
  await page.goto(`/p/${(await createProduct(shop, DISHWASHER)).id}`);
  await chooseThreePhaseWithPump(page);
  await pressButton(page, 'Save to wishlist');
  await pressButton(page, 'Not now');
  await expectDiscardWarning(page);
});

test('input is guarded after a failed save or share and an unsent quote, and not after a save', async ({
  page,
  shop,
}) => {
  await openWithTypedText(page, shop);
  for (const [path, buttonName] of [
    ['/wishlist', 'Save to wishlist'],
    ['/configurations', 'Share'],
  ]) {
    await page.route(shop.url + path, (route) => route.fulfill({ status: 500, json: {} }));
    await pressButton(page, buttonName);
    await pressButton(page, 'OK');
    await page.unroute(shop.url + path);
    await expectDiscardWarning(page);
  }
  await pressButton(page, 'Request a quote');
  await expectText(page, 'Send request');
  await pressButton(page, 'Back');
  await expectText(page, 'Choose your options');
  await expectDiscardWarning(page);

  await pressButton(page, 'Save to wishlist');
  await expect(page.getByText('Saved to your wishlist')).toBeVisible();
  await pressButton(page, 'Back');
  await expectHome(page);
});

test('input that Buy now has ordered is not guarded', async ({ page, shop }) => {
  await openWithTypedText(page, shop);
  await pressButton(page, 'Buy now');
  await pressPay(page);
  await waitForConfirmation(page);
  await pressButton(page, 'Keep shopping');
  await expectHome(page);
});
