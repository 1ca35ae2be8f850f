import { truncate, writeFile } from 'node:fs/promises';
import { createProduct } from '../support/factories.js';
import { getScreen } from './support/app.js';
import { approvePreview, uploadCatalogue, waitForUploadText } from './support/catalogueUpload.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

test('staff correct, preview and import a price list, and the app shows the new price', async ({
  page,
  shop,
}) => {
  const product = await createProduct(shop);
  const staffPage = await openBackOffice(page, shop);

  await uploadCatalogue(staffPage, 'prices.csv', ['SKU;Price ex VAT', `${product.sku};1.299`]);
  await waitForUploadText(staffPage, 'Nothing was imported');
  await expect(staffPage.getByRole('row', { name: /row 2, column "Price ex VAT"/ })).toContainText(
    'ambiguous',
  );

  await uploadCatalogue(staffPage, 'prices.csv', ['SKU;Price ex VAT', `${product.sku};£1,299.00`]);
  await waitForUploadText(staffPage, 'Check the preview');
  await expect(staffPage.getByRole('row', { name: product.sku })).toContainText(/£1,000\.00.*£1,299\.00/);
  await approvePreview(staffPage);

  await page.goto(`/p/${product.id}`);
  await expect(getScreen(page).getByText('£1,299.00').first()).toBeVisible();
});

test('a file over the size limit is refused before it is sent', async ({ page, shop }, testInfo) => {
  const filePath = testInfo.outputPath('large.csv');
  await writeFile(filePath, '');
  await truncate(filePath, 100 * 2 ** 20 + 1);
  const staffPage = await openBackOffice(page, shop, '/staff/catalogue');
  await staffPage.waitForLoadState();

  const fileField = staffPage.getByLabel('Catalogue file');
  await fileField.setInputFiles(filePath);
  await expect(fileField).toHaveJSProperty(
    'validationMessage',
    'This file is too large. The limit is 100 MB.',
  );
});
