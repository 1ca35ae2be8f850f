import { fillFields, pressButton } from '../e2e/support/app.js';
import { uploadCatalogue, waitForUploadText } from '../e2e/support/catalogueUpload.js';
import { test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { createProduct } from '../support/factories.js';
import { createHob, createHose } from '../support/goods.js';
import { captureScreen } from './captureScreen.js';

test('catalogue upload', async ({ page, shop }) => {
  for (const sku of ['UP-FRY-8', 'UP-FRY-16']) await createProduct(shop, { sku });
  const staffPage = await openBackOffice(page, shop, '/staff/catalogue');
  await captureScreen(staffPage, 'staff-catalogue-empty');

  await uploadCatalogue(staffPage, 'Supplier list.csv', [
    'SKU,Price ex VAT,Barcodes',
    'UP-FRY-8,#N/A,5.01E+12',
    'UP-FRY-16,1050,',
    'UP-FRY-16,1100,',
  ]);
  await waitForUploadText(staffPage, 'Nothing was imported');
  await captureScreen(staffPage, 'staff-catalogue-refused');

  await uploadCatalogue(staffPage, 'Spring prices.csv', [
    'SKU,Title,Category,Price ex VAT,Stock Leeds,Supplier',
    'UP-FRY-8,,,104.50,2,Example Ltd',
    'UP-FRY-16,,,1100,0,Example Ltd',
    'UP-WAF-2,Double waffle maker,Cooking > Waffle makers,389,6,Example Ltd',
  ]);
  await waitForUploadText(staffPage, 'Check the preview');
  await captureScreen(staffPage, 'staff-catalogue-preview');
  // Failing the progress requests holds the page in its running state.
  await staffPage.route(staffPage.url(), (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await pressButton(staffPage, 'Import this file');
  await waitForUploadText(staffPage, 'Importing the file');
  await captureScreen(staffPage, 'staff-catalogue-progress');
  await staffPage.unrouteAll();
  await waitForUploadText(staffPage, 'The file was imported');
  await captureScreen(staffPage, 'staff-catalogue-imported');
  await staffPage.goto(`${shop.url}/staff/catalogue`);
  await captureScreen(staffPage, 'staff-catalogue');
});

test('staff product pages', async ({ page, shop }) => {
  const hose = await createHose(shop, { sku: 'UP-HOSE' });
  await createHob(shop, { sku: 'UP-HOB', hose });
  const staffPage = await openBackOffice(page, shop, '/staff/products?q=hob');
  await captureScreen(staffPage, 'staff-products');

  await staffPage.getByRole('row', { name: 'UP-HOB-P' }).getByRole('link').click();
  await staffPage.getByLabel('Price ex VAT (£)', { exact: true }).fill('2500');
  await fillFields(staffPage, { 'Sale price ex VAT (£)': '2600' });
  await pressButton(staffPage, 'Save product');
  await captureScreen(staffPage, 'staff-product-refused');
  await fillFields(staffPage, { 'Sale price ex VAT (£)': '2299' });
  await pressButton(staffPage, 'Save product');
  await captureScreen(staffPage, 'staff-product');

  await uploadCatalogue(staffPage, 'Master sheet.csv', [
    'SKU,Family SKU,Choice: Gas type,Price ex VAT',
    'UP-HOB-P,UP-HOB,LPG,2784.99',
    'UP-HOB-B,UP-HOB,Butane,2850',
    'UP-HOSE,,,5.49',
  ]);
  await waitForUploadText(staffPage, 'Check the preview');
  await captureScreen(staffPage, 'staff-catalogue-older-file');
});
