import { fillFields, getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { createCompletedOrder } from '../support/customerRequests.js';
import { buildRequestLine, createCustomer } from '../support/factories.js';
import { createStaffClient } from '../support/staffClient.js';
import { captureScreen } from './captureScreen.js';

test('a review from its form to the product page', async ({ page, shop }) => {
  const [product] = (await shop.guest.get('/products', { q: 'QRN-SL300' })).body.items;
  const customer = await createCustomer(shop);
  await createCompletedOrder({ shop, staff: await createStaffClient(shop), customer }, [
    buildRequestLine(product),
  ]);
  await openAsCustomer(page, customer, `/review/${product.id}`);
  await pressButton(page, 'Send review');
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await captureScreen(page, 'review-errors');

  await page.getByRole('radio', { name: '4 out of 5' }).click();
  await fillFields(page, {
    'Your comments (optional)':
      'Slices ham evenly all day, and the guard comes off without tools. Heavy to move.',
    'Name to show': 'Sam, café owner',
  });
  await captureScreen(page, 'review-form');
  await pressButton(page, 'Send review');
  await expect(page.getByRole('heading', { name: 'Thanks for your review' })).toBeVisible();
  await captureScreen(page, 'review-sent');

  const staffPage = await openBackOffice(page, shop, '/staff/reviews');
  await captureScreen(staffPage, 'staff-product-reviews');
  await staffPage.getByRole('link', { name: /^RV-/ }).click();
  await captureScreen(staffPage, 'staff-product-review');
  await pressButton(staffPage, 'Approve');
  await expect(staffPage.getByRole('button', { name: 'Take down' })).toBeVisible();

  await page.goto(`/p/${product.id}`);
  await getScreen(page).getByText('Verified buyer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-published');
});
