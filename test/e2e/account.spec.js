import { createApiClient } from '../support/apiClient.js';
import { createCustomer } from '../support/factories.js';
import {
  fillFields,
  getScreen,
  openAsCustomer,
  openTab,
  pressButton,
  reloadAtUrl,
  submitSignIn,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

test('the customer stays signed in across a restart, until they sign out', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await page.goto('/account');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, { ...customer, password: 'wrong' });
  await expect(page.getByRole('alert')).toContainText("don't match an account");
  await submitSignIn(page, customer);
  await expect(getScreen(page).getByText(customer.email)).toBeVisible();

  await reloadAtUrl(page, '/account');
  const deviceToken = await page.evaluate(() => localStorage.getItem('hobandhatch.token'));
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  await expect.poll(async () => (await createApiClient(shop.url, deviceToken).get('/me')).status).toBe(401);
});

test('the return key moves through the sign-up form and sends it', async ({ page }) => {
  await page.goto('/account');
  await pressButton(page, 'Create an account');
  await page.getByLabel('Your name').focus();
  const values = {
    'Your name': 'Test Chef',
    'Business name (optional)': '',
    Email: 'keyboard@example.test',
    Password: 'a long password',
  };
  for (const [label, text] of Object.entries(values)) {
    await expect(page.getByLabel(label, { exact: true })).toBeFocused();
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('heading', { name: 'Test Chef' })).toBeVisible();
});

test('a forgotten password is reset through the emailed link', async ({ page, shop }) => {
  const { email } = await createCustomer(shop);
  await page.goto('/sign-in');
  await pressButton(page, 'Forgotten your password?');
  await fillFields(page, { Email: email });
  await pressButton(page, 'Email me a link');
  await pressButton(page, 'Back to sign in');

  const findEmail = () => shop.outbox.emails.find((message) => message.to === email);
  await expect.poll(findEmail).toBeDefined();
  const resetPage = await page.context().newPage();
  await resetPage.goto(findEmail().text.match(/http\S+/)[0]);
  await fillFields(resetPage, { 'New password': 'a new password' });
  await pressButton(resetPage, 'Save password');
  await expect(resetPage.getByRole('heading')).toHaveText('Password changed');

  await submitSignIn(page, { email, password: 'a new password' });
  await openTab(page, 'Account');
  await expect(getScreen(page).getByText(email)).toBeVisible();
});

test('edits to the profile and addresses show at once, and typed text is not lost unasked', async ({
  page,
  shop,
}) => {
  await openAsCustomer(page, await createCustomer(shop), '/account');
  await pressButton(page, 'Edit profile');
  await fillFields(page, { 'Business name (optional)': "Łukasz's Café & Grill" });
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save profile');
  await expect(getScreen(page).getByText("Łukasz's Café & Grill")).toBeVisible();

  await pressButton(page, 'Sites and addresses');
  await pressButton(page, 'Edit');
  await fillFields(page, { Postcode: 'bs15tr' });
  await pressButton(page, 'Save address');
  await expect(getScreen(page).getByText('BS1 5TR')).toBeVisible();
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove address');
  await expect(getScreen(page).getByText('No addresses yet')).toBeVisible();
});

test('the customer deletes their account', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await openAsCustomer(page, customer, '/account/delete');
  await fillFields(page, { Password: customer.password });
  await pressButton(page, 'Delete my account');
  await openTab(page, 'Account');
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  await customer.get('/me').expect(401);
});

test('staff approve a request for public sector status', async ({ page, shop }) => {
  await openAsCustomer(page, await createCustomer(shop), '/account/public-sector');
  await fillFields(page, { Organisation: 'Test Academy', Reference: 'URN 100000' });
  await pressButton(page, 'Send request');
  await expect(page.getByText('Request under review')).toBeVisible();

  const staffPage = await openBackOffice(page, shop, '/staff/public-sector');
  await staffPage.getByRole('row', { name: 'Test Academy' }).getByRole('link').click();
  await pressButton(staffPage, 'Approve');
  await expect(staffPage.getByText('Decision saved')).toBeVisible();
  await page.reload();
  await expect(page.getByText('This is a public sector account')).toBeVisible();
});
