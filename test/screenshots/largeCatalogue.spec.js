/** A shop of real size: 30 departments, 226 categories and titles of 100 characters, without images or reviews. */
import { generateUntidyCatalogue } from '../../bench/support/generateUntidyCatalogue.js';
import { createRandom } from '../../bench/support/random.js';
import { seedSettings } from '../../dev/demo/seedSettings.js';
import { importCatalogue } from '../../server/catalogue/import/importCatalogue.js';
import { pressButton } from '../e2e/support/app.js';
import { fillCompareTray, getHeading, getProductCards } from '../e2e/support/catalogue.js';
import { expect } from '../e2e/support/fixtures.js';
import { readSuccessBody } from '../support/apiClient.js';
import { captureScreen } from './captureScreen.js';
import { createShopTest } from './createShopTest.js';

const test = createShopTest(async (context) => {
  await seedSettings(context);
  await importCatalogue(context, generateUntidyCatalogue(createRandom(1)));
});

async function captureWith(locator, name) {
  await expect(locator.first()).toBeVisible();
  await captureScreen(locator.page(), `large-${name}`);
}

test('large catalogue', async ({ page, shop }) => {
  const { items } = await readSuccessBody(
    shop.guest.get('/products', { categoryId: 'undercounter-fridges' }),
  );
  await fillCompareTray(
    page,
    items.sort((left, right) => right.title.length - left.title.length).slice(0, 4),
  );
  await page.goto('/');
  await captureWith(getHeading(page, 'On sale'), 'home');
  await pressButton(page, 'All categories');
  await captureWith(page.getByRole('button', { name: /^Bains Marie/ }), 'all-categories');
  await page.goto('/categories/refrigeration');
  await captureWith(getProductCards(page), 'category');

  await pressButton(page, 'Filter');
  for (const name of ['600 wide', /^13 A plug/, /^In stock/])
    await pressButton(page.getByRole('dialog'), name);
  await captureWith(page.getByRole('button', { name: /^In stock/, pressed: true }), 'filter');
  await pressButton(page, /^Show \d+ product/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureWith(getProductCards(page), 'category-filtered');

  await page.goto('/search?q=fryer');
  await captureWith(getProductCards(page), 'search');
  await pressButton(page, 'Compare (4)');
  await expect(page.getByRole('columnheader')).toHaveCount(4);
  await captureScreen(page, 'large-compare');
  await page.getByRole('rowheader').last().scrollIntoViewIfNeeded();
  await page.getByRole('columnheader').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'large-compare-scrolled');
});
