import { fillFields, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { captureScreen } from './captureScreen.js';
import { createOrderHistory } from './createOrderHistory.js';

test('the back office before sign-in', async ({ page, shop }) => {
  await page.goto(`${shop.url}/staff`);
  await fillFields(page, { Email: 'picker@example.test', Password: 'incorrect-password' });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'staff-sign-in');
  await page.goto(`${shop.url}/staff/unknown`);
  await captureScreen(page, 'staff-not-found');
});

test('orders in the back office', async ({ page, shop }) => {
  const { orders } = await createOrderHistory(shop, 'accounts@cafe.example');
  const staffPage = await openBackOffice(page, shop);
  for (const [name, path] of Object.entries({
    orders: '',
    'orders-all': '?list=all',
    'orders-no-match': '?q=salamander',
    'order-unpaid': `/${orders.declined.id}`,
    order: `/${orders.paid.id}`,
    'order-refunded': `/${orders.completed.id}`,
  })) {
    await staffPage.goto(`${shop.url}/staff/orders${path}`);
    await captureScreen(staffPage, `staff-${name}`);
  }

  await staffPage.getByText('Refund an amount').click();
  await fillFields(staffPage, { 'Amount inc VAT (£)': 'sixty', Reason: 'Dented side panel' });
  await pressButton(staffPage, 'Send refund');
  await staffPage.locator('[aria-invalid]').scrollIntoViewIfNeeded();
  await captureScreen(staffPage, 'staff-order-refund-refused');

  await staffPage.emulateMedia({ media: 'print' });
  await staffPage.goto(`${shop.url}/staff/orders/${orders.paid.id}`);
  await captureScreen(staffPage, 'staff-order-printed');
});
