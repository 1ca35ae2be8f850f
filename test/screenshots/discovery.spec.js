import { fillFields, getScreen, openAsCustomer, openTab, pressButton } from '../e2e/support/app.js';
import { FAKE_CAMERA_OPTIONS, writeBarcodeVideo } from '../e2e/support/camera.js';
import { addToCompare, fillCompareTray, getHeading, getProductCards } from '../e2e/support/catalogue.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { installSpeechStub } from '../e2e/support/speech.js';
import { readSuccessBody } from '../support/apiClient.js';
import { createCustomer } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';
import { createOrderHistory } from './createOrderHistory.js';

test.use(FAKE_CAMERA_OPTIONS);

const listProducts = async (shop, query) => (await readSuccessBody(shop.guest.get('/products', query))).items;

async function captureWith(locator, name) {
  await expect(locator).toBeInViewport();
  await captureScreen(locator.page(), name);
}

async function captureSection(page, title, name) {
  await getHeading(page, title).evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
  await captureScreen(page, name);
}

test('home and category list', async ({ page }) => {
  await page.goto('/');
  await expect(getHeading(page, 'Top rated')).toBeVisible();
  await captureWith(getHeading(page, 'Shop by category'), 'home');
  await captureSection(page, 'On sale', 'home-products');
  await pressButton(page, 'All categories');
  await captureWith(page.getByRole('button', { name: /^Coffee/ }), 'all-categories');

  await page.goto('/categories/fryers-grills');
  await captureWith(getProductCards(page).first(), 'category');
  await pressButton(page, 'Filter');
  await pressButton(page, /^Electric \(/);
  await captureScreen(page, 'category-filter');
  await fillFields(page, { 'Up to (£)': '1' });
  await pressButton(page, 'Show 0 products');
  await captureWith(getHeading(page, 'No products match'), 'category-empty');
  await pressButton(page, /^Sort by/);
  await captureWith(page.getByRole('radiogroup'), 'category-sort');
});

test("a customer's Home, and offers", async ({ page, shop }) => {
  const { customer } = await createOrderHistory(shop, 'home@example.test');
  await openAsCustomer(page, customer);
  await expect(getHeading(page, 'Buy again')).toBeVisible();
  await captureWith(page.getByRole('button', { name: /^HH-\d+/ }), 'home-customer');
  const { items: offers } = await readSuccessBody(shop.guest.get('/offers'));
  for (const target of ['product', 'category']) {
    await page.goto(`/offers/${offers.find((offer) => offer[`${target}Id`]).id}`);
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `offer-${target}`);
  }
});

test('a category list that is slow and then fails', async ({ page }) => {
  const heldRoutes = [];
  await page.route(/categoryId=fryers(&|$)/, (route) => void heldRoutes.push(route));
  await page.goto('/categories/fryers');
  await captureWith(getScreen(page).getByRole('progressbar'), 'category-loading');
  await heldRoutes[0].abort();
  await captureWith(getHeading(page, "That didn't load"), 'category-error');
});

test('search', async ({ page, context }) => {
  await page.goto('/search');
  await captureWith(page.getByRole('button', { name: /^Refrigeration/ }), 'search-start');
  await page.getByRole('searchbox').fill('fryr');
  await captureWith(getProductCards(page).first(), 'search-results');
  await page.getByRole('searchbox').fill('xylophone');
  await captureWith(page.getByText('Nothing found'), 'search-empty');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Spares');
  await captureWith(getHeading(page, 'Find the right spare'), 'search-spares');
  await context.setOffline(true);
  await captureWith(getHeading(page, 'Search needs a connection'), 'search-offline');
  await openTab(page, 'Home');
  await captureWith(getHeading(page, 'Hob & Hatch'), 'home-offline');
});

test('scanner', async ({ page, context }) => {
  await writeBarcodeVideo('ean13', '2000000000008');
  await page.goto('/scan');
  await captureWith(page.getByText('No product for this code'), 'scanner-no-match');
  await context.clearPermissions();
  await page.reload();
  await captureWith(getHeading(page, 'Camera access is off'), 'scanner-denied');
});

test('product information', async ({ page, shop }) => {
  const [range] = await listProducts(shop, { q: 'ASH-R6G' });
  await page.goto(`/p/${range.id}`);
  await pressButton(page, 'Enlarge picture');
  await captureWith(page.getByRole('dialog'), 'product-images');
  await pressButton(page, 'Close pictures');
  await expect(page.getByRole('button', { name: 'Close pictures' })).toHaveCount(0);
  await expect(getHeading(page, 'Spares for this model')).toBeVisible();
  await captureSection(page, 'Description', 'product-description');
  await captureSection(page, 'Reviews', 'product-reviews');
  await pressButton(page, /spec sheet/);
  await captureWith(page.getByRole('button', { name: 'Share document' }), 'product-document');
});

test('compare', async ({ page, shop }) => {
  const products = await listProducts(shop, { categoryId: 'refrigeration' });
  const customer = await createCustomer(shop);
  const user = await readSuccessBody(customer.patch('/me', { kwhPricePence: 28 }));
  await openAsCustomer(page, { ...customer, user }, '/compare');
  await captureWith(getHeading(page, 'Nothing to compare yet'), 'compare-empty');
  await fillCompareTray(page, products.slice(0, 4));
  await addToCompare(page, products[4]);
  await captureWith(page.getByRole('dialog'), 'compare-replace');
  await page.goto('/categories/refrigeration');
  await captureWith(getProductCards(page).first(), 'compare-tray');
  await pressButton(page, 'Compare (4)');
  await expect(page.getByRole('columnheader')).toHaveCount(4);
  await captureScreen(page, 'compare');
  await page.getByRole('columnheader').last().scrollIntoViewIfNeeded();
  await captureWith(page.getByRole('rowheader').first(), 'compare-scrolled');
});

test('help and voice settings', async ({ page, shop }) => {
  await installSpeechStub(page);
  await openAsCustomer(page, await createCustomer(shop), '/help');
  await captureWith(getHeading(page, 'Contact us'), 'help');
  await getScreen(page).locator('[aria-expanded]').first().click();
  await captureSection(page, 'Frequently asked questions', 'help-questions');
  await page.goto('/account/voice');
  await page.getByRole('radio', { name: 'British voice' }).click();
  await captureScreen(page, 'voice-settings');
});
