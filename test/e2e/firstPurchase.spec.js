import { randomUUID } from 'node:crypto';
import { importCatalogue } from '../../server/catalogue/import/importCatalogue.js';
import { createProduct, RANGE_OPTIONS } from '../support/factories.js';
import { listOrderCharges } from '../support/payments.js';
import { fillFields, getScreen, openTab, pressButton } from './support/app.js';
import { openCategory } from './support/catalogue.js';
import {
  expectText,
  openProviderPage,
  submitAddressForm,
  submitCardPage,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

test('a new customer browses, picks options, signs up, saves a card, pays and sees the order @tablet', async ({
  page,
  shop,
}) => {
  const category = { id: randomUUID(), name: `Ranges ${randomUUID().slice(0, 4)}` };
  await importCatalogue(shop.context, { categories: [category], products: [] });
  await createProduct(shop, {
    title: 'Test six-burner range',
    categoryId: category.id,
    options: RANGE_OPTIONS,
  });

  await page.goto('/');
  await openCategory(page, category.name);
  await pressButton(page, /^Test six-burner range/);
  await page.getByRole('combobox', { name: 'Gas type' }).selectOption('lpg');
  await page.getByRole('checkbox', { name: 'Castors' }).first().check();
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£1,362.00');

  await pressButton(page, 'Checkout');
  await pressButton(page, /Create an account/);
  await fillFields(page, {
    'Your name': 'Test Chef',
    Email: `${randomUUID()}@example.test`,
    Password: 'test-password',
  });
  await pressButton(page, 'Create account');
  await pressButton(page, 'Add a delivery address');
  await submitAddressForm(page, { line1: '1 Test Street', town: 'Leeds', postcode: 'ls14ap' });
  await expectText(page, '1 Test Street, Leeds, LS1 4AP');

  await page.getByRole('checkbox', { name: 'Save this card' }).check();
  await submitCardPage(await openProviderPage(page, 'Pay £1,362.00'));
  const number = await waitForConfirmation(page);
  expect(await listOrderCharges(shop, { number })).toMatchObject([{ amountPence: 136_200 }]);

  await pressButton(page, 'View order');
  await expect(page.getByRole('heading', { name: number })).toBeVisible();

  await page.goto('/basket');
  await expectText(page, 'Your basket is empty');
  await openTab(page, 'Account');
  await pressButton(page, /^Orders/);
  await pressButton(page, new RegExp(number));
  await expectText(page, 'LPG');
  await expectText(page, 'Castors');
  await page.goto('/account/cards');
  await expect(page.getByRole('radio', { name: /Visa ending 4242.*Default/ })).toBeVisible();
});
