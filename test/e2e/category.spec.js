import { importCatalogue } from '../../server/catalogue/import/importCatalogue.js';
import { disconnectDevice, fillFields, getScreen, pressButton } from './support/app.js';
import { getHeading, getProductCards, waitForFrame } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';

const PRODUCTS = Array.from({ length: 120 }, (_, index) => ({
  sku: `SMK-${100 + index}`,
  title: `Smoker ${100 + index}`,
  categoryId: index < 20 ? 'cold-smokers' : 'hot-smokers',
  brand: index % 2 === 0 ? 'Alder' : 'Birch',
  powerType: index % 4 === 0 ? 'gas' : 'electric',
  priceExVatPence: (100 + index) * 100,
  stock: index % 8 === 0 ? 0 : 9,
}));

test.beforeEach(async ({ page, shop }) => {
  const categories = [
    { id: 'smokers', name: 'Smokers' },
    { id: 'cold-smokers', name: 'Cold smokers', parentId: 'smokers' },
    { id: 'hot-smokers', name: 'Hot smokers', parentId: 'smokers' },
  ];
  await importCatalogue(shop.context, { categories, products: PRODUCTS });
  await page.goto('/');
  await pressButton(page, 'Smokers');
  await expect(getScreen(page).getByText('120 products')).toBeVisible();
});

test('the filter sheet counts and narrows, and an empty result can be cleared @tablet', async ({ page }) => {
  const sheet = page.getByRole('dialog');
  await pressButton(page, 'Filter');
  for (const name of ['Cold smokers (20)', 'Alder (10)', 'Gas (5)', 'In stock (2)'])
    await pressButton(sheet, name);
  await fillFields(sheet, { 'From (£)': '110' });
  await pressButton(sheet, 'Show 1 product');
  await expect(getProductCards(page)).toHaveText([/Smoker 112/]);

  await pressButton(page, 'Filter (5)');
  await fillFields(sheet, { 'Up to (£)': '105' });
  await expect(sheet.getByRole('alert')).toHaveText('This is below the lowest price.');
  await pressButton(sheet, 'Close');
  await expect(getHeading(page, 'No products match')).toBeVisible();
  await pressButton(page, 'Clear filters');
  await expect(page.getByText('120 products')).toBeVisible();

  await pressButton(page, 'Sort by: Relevance');
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expect(page.getByText('Smoker 219')).toBeInViewport();
});

test('endless scrolling shows every product once, with few rows mounted @tablet', async ({ page }) => {
  const seenTitles = new Set();
  await getProductCards(page).first().hover();
  while (seenTitles.size < PRODUCTS.length) {
    const mountedTitles = (await getProductCards(page).allTextContents()).join().match(/Smoker \d{3}/g);
    expect(new Set(mountedTitles).size).toBe(mountedTitles.length);
    expect(mountedTitles.length).toBeLessThan(PRODUCTS.length / 2);
    for (const title of mountedTitles) seenTitles.add(title);
    await page.mouse.wheel(0, 200);
    await waitForFrame(page);
  }
  expect([...seenTitles].sort()).toEqual(PRODUCTS.map((product) => product.title));
});

test('scrolling a cached list to its end does not cancel its refresh', async ({ page, shop }) => {
  await expect(getProductCards(page).first()).toContainText('£100.00');
  await pressButton(page, 'Back');
  await importCatalogue(shop.context, { products: [{ ...PRODUCTS[23], priceExVatPence: 99_900 }] });
  const heldRoutes = [];
  await page.route(/categoryId=smokers(?!.*cursor)/, (route) => void heldRoutes.push(route));
  await pressButton(page, 'Smokers');
  const lastCard = getProductCards(page).filter({ hasText: PRODUCTS[23].title });
  await getProductCards(page).first().hover();
  while (!(await lastCard.isVisible())) {
    await page.mouse.wheel(0, 300);
    await waitForFrame(page);
  }

  await heldRoutes.at(-1).continue();
  await expect(lastCard).toContainText('£999.00');
});

test('offline, a subcategory shows the cached products, and filters can be cleared', async ({ page }) => {
  await disconnectDevice(page);
  await pressButton(page, 'Hot smokers');
  await expect(getProductCards(page).filter({ hasText: 'Smoker 120' })).toBeInViewport();
  await expect(getProductCards(page).filter({ hasText: /Smoker 1[01]/ })).toHaveCount(0);
  await expect(page.getByText('These are saved on your device')).toBeVisible();
  await pressButton(page, 'Filter (1)');
  await pressButton(page, 'Clear all');
  await pressButton(page, 'Show products');
  await expect(getProductCards(page).filter({ hasText: 'Smoker 100' })).toBeVisible();

  await pressButton(page, 'Hot smokers');
  await page.context().setOffline(false);
  await expect(page.getByText('100 products')).toBeVisible();
  await expect(page.getByText('These are saved on your device')).toHaveCount(0);
});

test("a product opens with the list's data before its own arrives", async ({ page }) => {
  await page.route(/\/products\/[\w-]+$/, () => {});
  await pressButton(page, /Smoker 101/);
  await expect(getHeading(page, 'Smoker 101')).toBeVisible();
});
