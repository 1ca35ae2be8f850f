import { createCustomer, TEST_CARDS } from '../support/factories.js';
import { addCard } from '../support/payments.js';
import { fillFields, openAsCustomer, pressButton } from './support/app.js';
import {
  chooseRadio,
  expectText,
  openFilledBasket,
  openProviderPage,
  submitCardPage,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

async function saveNewCard(page, cardNumber) {
  const popup = await openProviderPage(page, 'Save a new card');
  await Promise.all([popup.waitForEvent('close'), submitCardPage(popup, cardNumber)]);
  await expect(page.getByRole('button', { name: 'Save a new card' })).toBeEnabled();
}

test('cards are saved once, named, made default, replaced and removed @tablet', async ({ page, shop }) => {
  const cardRows = page.getByRole('radio');
  await openAsCustomer(page, await createCustomer(shop), '/account/cards');
  await expectText(page, 'No saved cards');
  await saveNewCard(page, TEST_CARDS.visa);
  await saveNewCard(page, TEST_CARDS.visa);
  await saveNewCard(page, TEST_CARDS.mastercard);
  await expect(cardRows).toHaveText([/Visa ending 4242.*Default/, /Mastercard ending 4444/]);

  await pressButton(page, 'Rename');
  await fillFields(page, { Nickname: 'x'.repeat(41) });
  await pressButton(page, 'Save nickname');
  await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer.');
  await fillFields(page, { Nickname: 'Kitchen' });
  await pressButton(page, 'Save nickname');
  await pressButton(page, 'Make default');
  await expect(cardRows).toHaveText([/Kitchen.*4444.*Default/, /4242/]);

  await submitCardPage(await openProviderPage(page, 'Replace'), TEST_CARDS.insufficientFunds);
  await expect(cardRows).toHaveText([/9995.*Default/, /4242/]);

  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove card');
  await expect(cardRows).toHaveText([/4242.*Default/]);
});

test('an expired card is disabled at checkout and can be removed', async ({ page, shop }) => {
  shop.clock.setTime('2035-01-31T23:59:00Z');
  await page.clock.install({ time: shop.clock.now() });
  const { customer } = await openFilledBasket(page, shop, { cardNumber: null });
  await addCard(customer, { expiry: '01/35' });
  await addCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await page.goto('/checkout');
  for (const text of ['Expires soon', 'Paying with Visa ending 4242']) await expectText(page, text);

  shop.clock.setTime('2035-02-01T00:00:00Z');
  await page.reload();
  await pressButton(page, 'Change payment method');
  await expect(page.getByRole('group', { name: 'Visa ending 4242' })).toContainText('Expired');
  await expect(page.getByRole('radio', { name: /4444/ })).toBeChecked();

  await page.goto('/account/cards');
  await chooseRadio(page, /4242.*Expired/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove card');
  await expect(page.getByRole('radio')).toHaveText([/4444.*Default/]);
});
