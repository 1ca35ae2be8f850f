import { fillFields, getScreen, openTab, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('first purchase', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Cooking');
  await pressButton(page, /six-burner/);
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await pressButton(page, 'Add to basket');
    await expect(page.getByRole('dialog')).toBeInViewport();
    await captureScreen(page, 'prompt');
    await pressButton(page, 'OK');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await page.getByRole('combobox').selectOption('lpg');
  await page.getByRole('checkbox', { name: 'Castors' }).check();
  await pressButton(page, 'Add to basket');
  await captureScreen(page, 'product');
  await pressButton(page, 'Open basket');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£3,618.00');
  await captureScreen(page, 'basket');
  await pressButton(page, 'Checkout');
  await pressButton(page, /Create an account/);
  await fillFields(page, {
    'Your name': 'Test Chef',
    Email: `${Date.now()}@example.test`,
    Password: 'test-password',
  });
  await captureScreen(page, 'sign-up');
  await pressButton(page, 'Create account');
  await pressButton(page, 'Add an address');
  await fillFields(page, {
    Phone: '0113 496 0000',
    'Address line 1': '1 Test Street',
    'Town or city': 'Leeds',
    Postcode: 'ls14ap',
  });
  await pressButton(page, 'Save address');
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Save a new card')]);
  await fillFields(popup, { 'Card number': '4242424242424242', Expiry: '12/39', 'Security code': '123' });
  await pressButton(popup, 'Continue');
  await pressButton(page, 'Pay £3,618.00');
  await expect(getScreen(page).getByText('Order confirmed')).toBeVisible();
  await captureScreen(page, 'confirmation');
  await page.goto('/');
  await openTab(page, 'Account');
  await pressButton(page, 'Orders');
  await expect(getScreen(page).getByText('LPG')).toBeVisible();
  await captureScreen(page, 'orders');
});
