import { createCustomer, createProduct } from '../support/factories.js';
import { fillFields, getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

async function optInToPush(page, shop, permissionButtonLabel) {
  await openAsCustomer(page, await createCustomer(shop), '/account/notifications');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('checkbox').click();
  await pressButton(page.getByRole('dialog'), permissionButtonLabel);
}

test('staff write and send an offer, and tapping the push opens it', async ({ page, shop }) => {
  const product = await createProduct(shop);
  await optInToPush(page, shop, 'Allow');
  await expect(page.getByText('This device will get our offers.')).toBeVisible();

  const staffPage = await openBackOffice(page, shop, '/staff/offers');
  await staffPage.getByRole('link', { name: 'New offer' }).click();
  await fillFields(staffPage, {
    Title: 'Fryer week',
    Text: 'New fryers are in.',
    'Or the SKU of a product to open': product.sku,
  });
  await pressButton(staffPage, 'Save offer');
  await pressButton(staffPage, 'Send push');

  await pressButton(page.getByRole('dialog', { name: 'Fryer week' }), 'Open');
  await expect(getScreen(page).getByText('New fryers are in.')).toBeVisible();
  await pressButton(page, 'View product');
  await expect(page.getByRole('heading', { name: product.title })).toBeVisible();
});

test('the inbox works when notification permission is denied', async ({ page, shop }) => {
  await optInToPush(page, shop, "Don't allow");
  await expect(page.getByText('Notifications are off on this device')).toBeVisible();
  await pressButton(page, /Offers inbox/);
  const [offer] = (await shop.guest.get('/offers')).body.items;
  await expect(getScreen(page).getByText(offer.title)).toBeVisible();
});
