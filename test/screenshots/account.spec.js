import { fillFields, getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { createCustomer, TEST_ADDRESS } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';

async function captureWhenShown(page, name, text) {
  await expect(getScreen(page).getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

async function capturePaths(page, screens) {
  for (const [name, path, text] of screens) {
    await page.goto(path);
    await captureWhenShown(page, name, text);
  }
}

test('guest account screens', async ({ page, shop }) => {
  const [offer] = (await shop.guest.get('/offers')).body.items;
  await capturePaths(page, [
    ['account-deletion-page', `${shop.url}/account-deletion`, 'Delete your account'],
    ['account-guest', '/account', 'Your trade account'],
    ['offers', '/offers', offer.title],
    ['offer', `/offers/${offer.id}`, offer.title],
    ['account-password-reset', '/forgotten-password', 'Email me a link'],
    ['account-sign-in', '/sign-in', 'Welcome back'],
  ]);
  await pressButton(page, /Create an account/);
  await pressButton(page, 'Create account');
  await captureWhenShown(page, 'account-sign-up-errors', 'Enter your name.');
});

test('customer account screens', async ({ page, shop }) => {
  const customer = await createCustomer(shop, { company: 'The Example Café' });
  await customer.post('/addresses', { ...TEST_ADDRESS, line1: 'Unit 9, Example Market' });
  await openAsCustomer(page, customer);
  await capturePaths(page, [
    ['account', '/account', 'Buying'],
    ['account-profile', '/account/profile', 'Save profile'],
    ['account-addresses', '/account/addresses', 'Make default'],
    ['account-address-form', '/account/address', 'Save address'],
    ['account-password', '/account/password', 'Save password'],
    ['account-notifications', '/account/notifications', 'Offers inbox'],
    ['account-delete', '/account/delete', 'Delete my account'],
    ['account-public-sector', '/account/public-sector', 'Send request'],
  ]);
  await fillFields(page, { Reference: 'URN 100000' });
  await pressButton(page, 'Send request');
  await captureWhenShown(page, 'account-public-sector-sent', 'Request under review');

  const staffPage = await openBackOffice(page, shop);
  for (const section of ['public-sector', 'offers']) {
    await staffPage.goto(`${shop.url}/staff/${section}`);
    await captureScreen(staffPage, `staff-${section}`);
    await staffPage.getByRole('table').getByRole('link').first().click();
    await captureWhenShown(staffPage, `staff-${section}-detail`, /Decide|Push notification/);
  }
});
