import { createProduct } from '../support/factories.js';
import { createHob } from '../support/goods.js';
import { getScreen, openTab, pressButton } from './support/app.js';
import { getHeading, getProductCards, waitForFrame } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { getPicker } from './support/options.js';

test.beforeEach(async ({ page, shop }) => {
  await createProduct(shop, { sku: 'QZ-FRY-1', title: 'Quazar fryer', priceExVatPence: 45_000 });
  await createProduct(shop, { sku: 'QZ-UC-2', title: 'Quazar undercounter refrigerator' });
  await createProduct(shop, { sku: 'QZ-SP-3', title: 'Quazar door seal', type: 'spare' });
  await page.goto('/');
  await pressButton(page, 'Search products and spares');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('typeahead starts at two characters and counts products and spares @tablet', async ({ page }) => {
  await page.keyboard.type('q');
  await expect(getHeading(page, 'Browse by category')).toBeVisible();
  await page.keyboard.type('z');
  await expect(page.getByRole('button', { name: 'Products (2)', pressed: true })).toBeVisible();
  await expect(getProductCards(page).first()).toHaveText(
    /Quazar fryer.*£450\.00 ex\sVAT£540\.00 inc\sVATIn stock/,
  );
  await pressButton(page, 'Spares (1)');
  await pressButton(page, /Quazar door seal/);
  await expect(getHeading(page, 'Quazar door seal')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('searchbox')).toHaveValue('qz');
});

test('search explains a correction, a match on the other side, no match and no connection', async ({
  page,
  context,
}) => {
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('quazar under counter fridge');
  await expect(getProductCards(page).first()).toContainText('Quazar undercounter refrigerator');
  await searchBox.fill('quazar fryr');
  await expect(getScreen(page).getByText('Showing results for “quazar fryer”')).toBeVisible();
  await searchBox.fill('qzsp3');
  await expect(getProductCards(page)).toHaveText([/door seal/]);
  await pressButton(page, 'Products (0)');
  await pressButton(page, 'Show 1 matching spare');
  await expect(getProductCards(page)).toHaveText([/door seal/]);
  await searchBox.fill('🍟&%');
  await expect(getHeading(page, 'Nothing found for “🍟&%”')).toBeVisible();
  await context.setOffline(true);
  await expect(getHeading(page, 'Search needs a connection')).toBeVisible();
});

test("the Spares shortcut finds spares by their model's code", async ({ page, shop }) => {
  const spare = await createProduct(shop, { type: 'spare', compatibleWith: ['ASH-BESPOKE'] });
  await openTab(page, 'Home');
  await pressButton(page, 'Spares');
  await expect(getHeading(page, 'Find the right spare')).toBeVisible();
  await page.getByRole('searchbox').fill('ash-bespoke');
  await expect(getProductCards(page)).toContainText([spare.title]);
});

test('the tab returns to the search that was last shown', async ({ page }) => {
  const searchBox = page.getByRole('searchbox');
  await pressButton(page, 'Spares');
  await searchBox.fill('quazar seal');
  await openTab(page, 'Home');
  await openTab(page, 'Search');
  await expect(searchBox).toHaveValue('quazar seal');
  await expect(page.getByRole('button', { name: /^Spares/, pressed: true })).toBeVisible();

  await openTab(page, 'Home');
  await pressButton(page, 'Search products and spares');
  await openTab(page, 'Home');
  await openTab(page, 'Search');
  await expect(searchBox).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Products', pressed: true })).toBeVisible();
});

test('results can be sorted and filtered, below their best categories', async ({ page, shop }) => {
  await createProduct(shop, { sku: 'VX-1', title: 'Vexlar urn', priceExVatPence: 9000, stock: 0 });
  await createProduct(shop, { sku: 'VX-2', title: 'Vexlar boiler', priceExVatPence: 30_000 });
  await page.getByRole('searchbox').fill('vexlar');
  await pressButton(page, 'Sort by: Relevance');
  await page.getByRole('radio', { name: 'Highest price' }).click();
  const getTop = async (hasText) => (await getProductCards(page).filter({ hasText }).boundingBox()).y;
  await expect.poll(async () => (await getTop('boiler')) < (await getTop('urn'))).toBe(true);

  await pressButton(page, 'Filter');
  await pressButton(page, 'In stock (1)');
  await pressButton(page, 'Show 1 product');
  await expect(getProductCards(page)).toHaveText([/Vexlar boiler/]);
  await pressButton(page, 'Clear search');
  await page.getByRole('searchbox').fill('vexlar');
  await expect(getProductCards(page)).toHaveCount(2);
  await page.getByRole('searchbox').fill('fryer');
  await pressButton(page, 'Category: Fryers');
  await expect(getHeading(page, 'Fryers')).toBeVisible();
});

test("a variant's SKU opens its family with that variant chosen", async ({ page, shop }) => {
  const hob = await createHob(shop);
  await page.getByRole('searchbox').fill(`${hob.sku}-P`);
  await getProductCards(page).first().click();
  await expect(getPicker(page, 'Gas type')).toHaveValue('lpg');
});

test('a late response never replaces a newer one', async ({ page }) => {
  let heldRoute;
  await page.route(/\/products\?.*q=qz(&|$)/, (route) => void (heldRoute = route));
  await page.keyboard.type('qz');
  await expect.poll(() => heldRoute).toBeDefined();
  await page.keyboard.type('-uc');
  await expect(getProductCards(page)).toHaveText([/refrigerator/]);

  await heldRoute.fulfill({ response: await heldRoute.fetch() });
  await waitForFrame(page);
  await expect(getProductCards(page)).toHaveText([/refrigerator/]);
});
