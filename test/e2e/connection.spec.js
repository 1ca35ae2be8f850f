import { createCustomer, createProduct } from '../support/factories.js';
import {
  disconnectDevice,
  getScreen,
  openAsCustomer,
  openTab,
  pressButton,
  submitSignIn,
} from './support/app.js';
import { expectText, openFilledBasket } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

const readSessionStatus = async (customer) => (await customer.get('/me')).status;

for (const [description, handleRoute] of Object.entries({
  'drops every request': (route) => route.abort('addressunreachable'),
  'serves a sign-in page': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Join our Wi-Fi</h1>' }),
})) {
  test(`a network that ${description} gives the offline state, and checkout recovers by itself`, async ({
    page,
    shop,
  }) => {
    await openFilledBasket(page, shop);
    await page.route(`${shop.url}/**`, handleRoute);
    await pressButton(page, 'Checkout');
    await expect(page.getByRole('heading', { name: 'Checkout', exact: true })).toBeVisible();
    await expect(getScreen(page).getByRole('alert')).toHaveText([/You're offline/]);

    await page.unroute(`${shop.url}/**`);
    await expect(page.getByRole('button', { name: /^Pay £/ })).toBeEnabled();
    await expect(getScreen(page).getByRole('alert')).toHaveCount(0);
  });
}

test('an image that fails while the app is online loads by itself', async ({ page }) => {
  const failedUrls = new Set();
  await page.route('**/media/**', (route) => {
    const url = route.request().url();
    if (failedUrls.has(url)) return route.continue();
    failedUrls.add(url);
    return route.abort();
  });
  await page.goto('/search?q=ASH-R6G');
  await page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 0));
  expect(failedUrls.size).toBeGreaterThan(0);
});

test('a tab that is shown again has the current price', async ({ page, shop }) => {
  const fields = { sku: 'FRESH-1', title: 'Freshness griddle' };
  await createProduct(shop, { ...fields, priceExVatPence: 11_100 });
  await page.goto('/search?q=FRESH-1');
  await expectText(page, '£111.00');
  await openTab(page, 'Account');
  await createProduct(shop, { ...fields, priceExVatPence: 22_200 });
  await openTab(page, 'Search');
  await expectText(page, '£222.00');
});

test('Home revalidates its offers and categories when it is shown again', async ({ page, shop }) => {
  await page.goto('/');
  await page.waitForLoadState('networkidle');
  await openTab(page, 'Account');
  const [categoriesResponse] = await Promise.all([
    page.waitForResponse(`${shop.url}/categories`),
    page.waitForResponse(`${shop.url}/offers`),
    openTab(page, 'Home'),
  ]);
  expect(await categoriesResponse.request().headerValue('If-None-Match')).toEqual(expect.any(String));
  await expectText(page, 'Refrigeration');
});

test('the wishlist opens offline after a sign-in on the Account tab', async ({ page, shop }) => {
  const [customer, product] = [await createCustomer(shop), await createProduct(shop)];
  await customer.post('/wishlist', { productId: product.id });
  await page.goto('/account');
  await pressButton(page, 'Sign in');
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url() === `${shop.url}/wishlist`),
    submitSignIn(page, customer),
  ]);
  await disconnectDevice(page);
  await pressButton(page, /^Wishlist/);
  await expectText(page, product.title);
});

test('signing out offline warns of an unsent basket edit, and reconnecting revokes the token', async ({
  page,
  shop,
}) => {
  const { customer } = await openFilledBasket(page, shop);
  await disconnectDevice(page);
  await pressButton(page, 'Increase quantity');
  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Stay signed in');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Basket, 2 items' })).toBeVisible();

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  expect(await readSessionStatus(customer)).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(() => readSessionStatus(customer)).toBe(401);
});

test('a token that could not be revoked at sign-out is revoked at the next start', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await openAsCustomer(page, customer, '/account');
  await page.route(`${shop.url}/auth/logout`, (route) => route.abort(), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/logout')),
    pressButton(page, 'Sign out'),
  ]);
  expect(await readSessionStatus(customer)).toBe(200);
  await page.reload();
  await expect.poll(() => readSessionStatus(customer)).toBe(401);
});
