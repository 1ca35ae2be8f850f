import { createCustomer, createProduct } from '../support/factories.js';
import { deviceStorage } from '../upgrade/releaseFixture.js';
import { getScreen, openAsCustomer, openTab, pressButton } from './support/app.js';
import { getHeading, getProductCards, openCategory } from './support/catalogue.js';
import { expectText, getGroup, openFilledBasket } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

const CACHE_KEY = 'hobandhatch.queries';

const readCache = (page) => page.evaluate((key) => localStorage.getItem(key) ?? '', CACHE_KEY);

/** Starts the app at `path` without a connection. Its own files still load, as those of an installed app do. */
async function startOffline(page, path) {
  await page.route(`${process.env.WEB_APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.goto(path);
}

/** Adds `product` to the wishlist of `customer`, who is signed in on `page`, and waits until it is stored. */
async function cacheWishlist(page, customer, product) {
  await customer.post('/wishlist', { productId: product.id });
  await page.goto('/');
  await expect.poll(() => readCache(page)).toContain(product.title);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('acceptance 12: in airplane mode the cached wishlist opens and checkout shows the offline banner', async ({
  page,
  shop,
}) => {
  const { customer, product } = await openFilledBasket(page, shop);
  const savedProduct = await createProduct(shop);
  await cacheWishlist(page, customer, savedProduct);

  await startOffline(page, '/');
  await pressButton(page, 'Open wishlist');
  await expect(getScreen(page).getByText(savedProduct.title)).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Basket');
  await expect(getGroup(page, product.title)).toBeVisible();
  await page.goto('/checkout');
  await expect(getScreen(page).getByRole('alert')).toContainText("You're offline");
  await expect(page.getByRole('button', { name: /^Pay/, disabled: false })).toHaveCount(0);
});

test('a category and a product that were seen open after a cold start offline', async ({ page, shop }) => {
  const product = await createProduct(shop, {
    sku: 'OFFLINE-1',
    description: 'Readable without a connection.',
    reviews: Array(20).fill({ authorDisplay: 'Test Chef', rating: 5 }),
  });
  const openProduct = async () => {
    await openCategory(page, 'Test equipment');
    await expect(getHeading(page, 'Test equipment')).toBeVisible();
    await getProductCards(page).filter({ hasText: product.title }).click();
    await expect(getScreen(page).getByText(product.description)).toBeVisible();
  };
  await page.goto('/');
  await openProduct();
  await expect.poll(() => readCache(page)).toContain(product.description);
  await startOffline(page, '/');
  await openProduct();
});

test("the cache drops one account's data when another signs in", async ({ page, shop }) => {
  const [customer, product] = [await createCustomer(shop), await createProduct(shop)];
  await openAsCustomer(page, customer);
  await cacheWishlist(page, customer, product);
  await openAsCustomer(page, await createCustomer(shop));
  await expect.poll(() => readCache(page)).not.toContain(customer.user.id);
  await startOffline(page, '/');
  await pressButton(page, 'Open wishlist');
  await expect(getHeading(page, 'Wishlist')).toBeVisible();
  await expect(page.getByText(product.title)).toHaveCount(0);
});

test("release 1.0.0's cache keeps its wishlist and categories, and loses its product lists", async ({
  page,
}) => {
  const { timestamp, clientState } = JSON.parse(deviceStorage[CACHE_KEY]);
  const findData = (name) => clientState.queries.find(({ queryKey }) => queryKey.includes(name)).state.data;
  await page.clock.setFixedTime(timestamp);
  await page.addInitScript((entries) => Object.assign(localStorage, entries), deviceStorage);

  await startOffline(page, '/');
  await expectText(page, findData('categories').items.find(({ parentId }) => !parentId).name);
  await pressButton(page, 'Open wishlist');
  await expectText(page, findData('wishlist').items[0].line.title);
  await page.goto('/categories/cooking');
  await expectText(page, /needs a connection/);
});

test('the cache is bounded, and drops the oldest products first', async ({ page }) => {
  await page.goto('/');
  await expect.poll(() => readCache(page)).toContain('"categories"');
  const snapshot = JSON.parse(await readCache(page));
  const { queries } = snapshot.clientState;
  for (let index = 0; index < 100; index += 1) {
    const queryKey = ['product', `stored-${index}`];
    const state = {
      ...queries[0].state,
      data: 'x'.repeat(10_000),
      dataUpdatedAt: snapshot.timestamp + index,
    };
    queries.push({ ...queries[0], queryKey, queryHash: JSON.stringify(queryKey), state });
  }
  await page.addInitScript(
    ([key, text]) => localStorage.setItem(key, text),
    [CACHE_KEY, JSON.stringify(snapshot)],
  );
  await page.reload();

  await expect.poll(async () => (await readCache(page)).length).toBeLessThan(700_000);
  const storedKeys = JSON.parse(await readCache(page)).clientState.queries.flatMap((query) => query.queryKey);
  expect(storedKeys).toEqual(expect.arrayContaining(['categories', 'stored-99']));
  expect(storedKeys).not.toContain('stored-0');
});

for (const text of [
  '{"clientSta',
  'null',
  '{"buster":"2","timestamp":1e15,"clientState":{"queries":[{"queryKey":["shop"]}]}}',
]) {
  test(`the corrupt cache ${text} is replaced`, async ({ page }) => {
    await page.addInitScript((entry) => localStorage.setItem(...entry), [CACHE_KEY, text]);
    await page.goto('/help');
    await expect(getHeading(page, 'Contact us')).toBeVisible();
    await expect.poll(() => readCache(page)).toContain('openingHours');
  });
}
