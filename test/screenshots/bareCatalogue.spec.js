/** A retailer's first spreadsheet: no images, dimensions or offers, long titles, and quote-only prices. */
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { importCatalogueFile } from '../../server/catalogue/import/importCatalogue.js';
import { importSettingsFile } from '../../server/staff/settings/importSettings.js';
import { getScreen, pressButton } from '../e2e/support/app.js';
import { readSuccessBody } from '../support/apiClient.js';
import { captureScreen } from './captureScreen.js';
import { createShopTest } from './createShopTest.js';

const SETTINGS_PATH = fileURLToPath(new URL('../../docs/settings.example.json', import.meta.url));
const buildTitle = (size) =>
  `Heavy duty freestanding twin tank fryer, 2 x ${size} litres, with built-in oil filtration, four baskets, programmable controls, automatic basket lifts, stainless steel doors and castors, three phase supply`;
const CSV_LINES = [
  'SKU,Title,Category,Brand,Price ex VAT,Stock',
  `HDF-2X18/F+BL.3PH-CASTORS,"${buildTitle(18)}",Fryers,Testwell Commercial Kitchen Engineering,12499.99,3`,
  `HDF-2X25/F,"${buildTitle(25)}",Fryers,,POA,0`,
  'FB-1,Fryer basket,Fryers,,9999999.99,0',
  'FL-1,Fryer lid,Fryers,,POA,12',
  'CR-1,Cold room,"Refrigeration, cold rooms and ice machines",,POA,0',
  'WW-1,Glasswasher,Warewashing,,850,2',
];

const test = createShopTest((context) => importSettingsFile(context, SETTINGS_PATH));

test('bare catalogue', async ({ page, shop }, testInfo) => {
  await writeFile(testInfo.outputPath('range.csv'), CSV_LINES.join('\n'));
  await importCatalogueFile(shop.context, testInfo.outputPath('range.csv'));
  const {
    items: [priced, quoteOnly],
  } = await readSuccessBody(shop.guest.get('/products', { q: 'heavy duty', sort: 'priceAsc' }));
  async function capturePath(name, path, expectedText) {
    await page.goto(path);
    await getScreen(page).getByText(expectedText).first().waitFor();
    await captureScreen(page, `bare-${name}`);
  }

  await capturePath('home', '/', 'Warewashing');
  await capturePath('category', '/categories/fryers', 'Fryer basket');
  await capturePath('search', '/search?q=fryer', 'Fryer basket');
  await capturePath('product', `/p/${priced.id}`, 'Add to basket');
  await pressButton(page, 'Add to compare');
  await pressButton(page, 'Add to basket');
  await capturePath('quote-only', `/p/${quoteOnly.id}`, 'Request a quote');
  await pressButton(page, 'Add to compare');
  await capturePath('compare', '/compare', buildTitle(25));
  await capturePath('basket', '/basket', buildTitle(18));
});
