import { fileURLToPath } from 'node:url';
import { fillFields, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { createCustomer } from '../support/factories.js';
import { readFormFields } from '../support/formFields.js';
import { createStaffClient } from '../support/staffClient.js';
import { captureScreen } from './captureScreen.js';

test('settings in the back office', async ({ page, shop }) => {
  const staffPage = await openBackOffice(page, shop, '/staff/settings');
  for (const slug of ['contact', 'closures', 'faqs', 'delivery']) {
    await staffPage.goto(`${shop.url}/staff/settings/${slug}`);
    await captureScreen(staffPage, `staff-settings-${slug}`);
  }
  await staffPage.getByText('Zone 1', { exact: true }).click();
  await staffPage.getByLabel('Charge').first().fill('7,50');
  await pressButton(staffPage, 'Save changes');
  await staffPage.locator('[aria-invalid]').focus();
  await captureScreen(staffPage, 'staff-settings-refused');

  await staffPage.setViewportSize({ width: 768, height: 1024 });
  await pressButton(staffPage, /Menu/);
  await expect(staffPage.getByRole('link', { name: 'Offers' })).toBeVisible();
  await captureScreen(staffPage, 'staff-menu');
});

test('a stale offer form with a new image', async ({ page, shop }) => {
  const path = `/staff/offers/${crypto.randomUUID()}`;
  const staffPage = await openBackOffice(page, shop, path);
  const colleague = await createStaffClient(shop);
  const fields = readFormFields((await colleague.get(path)).text, path);
  await colleague
    .postMultipart(path, { ...fields, title: 'Fridge week', body: 'In stock.', productSku: 'ISB-R600' })
    .expect(303);
  await colleague.post(`${path}/end`).expect(303);

  await fillFields(staffPage, {
    Title: 'Fridge fortnight',
    Text: 'In stock.',
    'Or the SKU of a product to open': 'ISB-R600',
  });
  await staffPage
    .getByLabel('Picture')
    .setInputFiles(fileURLToPath(new URL('../../server/platform/pdf/logo.png', import.meta.url)));
  await pressButton(staffPage, 'Save offer');
  await expect(staffPage.getByText('What is saved now')).toBeVisible();
  await staffPage.setViewportSize({ width: 1024, height: 1600 });
  await captureScreen(staffPage, 'staff-offer-stale');
});

test('an offer in the back office', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await customer.patch('/me', { pushOptIn: true });
  await customer.put('/push-device', { token: 'screenshot-device', platform: 'ios' });
  const [offer] = (await shop.guest.get('/offers')).body.items;
  const staffPage = await openBackOffice(page, shop, `/staff/offers/${crypto.randomUUID()}`);
  await fillFields(staffPage, {
    Title: offer.title,
    Text: offer.body,
    'Or the SKU of a product to open': 'isb-r600',
  });
  await pressButton(staffPage, 'Save offer');
  await pressButton(staffPage, 'Send push');
  await expect(staffPage.getByText('Push started')).toBeVisible();
  await captureScreen(staffPage, 'staff-offer-sent');
  await staffPage.getByText('End this offer').click();
  await pressButton(staffPage, 'End it now');
  await expect(staffPage.getByRole('status')).toHaveText('Offer ended.');
  await captureScreen(staffPage, 'staff-offer-ended');
});
