import { importCatalogue } from '../../server/catalogue/import/importCatalogue.js';
import { fillFields, getScreen, pressButton } from './support/app.js';
import { getHeading, getProductCards } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';

const CHILLERS = Object.entries({
  Fitting: { depotStock: { leeds: 1 } },
  Wide: { dimensionsMm: { w: 601, d: 600, h: 850 }, sale: { priceExVatPence: 45_000 } },
  Wired: { electricalSupply: 'threePhase', dimensionsMm: { w: 600, d: 600, h: 1900 } },
  Unstocked: { stock: 0, dimensionsMm: { w: 600, d: 800, h: 850 } },
  Unmeasured: { dimensionsMm: undefined },
}).map(([name, fields]) => ({
  sku: `CHL-${name}`,
  title: `${name} chiller with a stainless steel door, three adjustable shelves and a digital thermostat`,
  categoryId: `chillers-${name}`,
  priceExVatPence: 50_000,
  stock: 9,
  electricalSupply: 'plug',
  dimensionsMm: { w: 600, d: 600, h: 850 },
  warrantyMonths: 24,
  specifications: [
    { name: 'Capacity', value: '140 litres' },
    { name: 'Doors', value: '1' },
  ],
  ...fields,
}));

test.beforeEach(async ({ page, shop }) => {
  const subcategories = CHILLERS.map(({ categoryId, sku }) => ({
    id: categoryId,
    name: sku,
    parentId: 'chillers',
  }));
  const categories = [{ id: 'chillers', name: 'Chillers' }, ...subcategories];
  await importCatalogue(shop.context, { categories, products: CHILLERS });
  await page.goto('/categories/chillers');
});

test('600 mm wide, on a plug and in stock takes a tap each, and each can be removed @tablet', async ({
  page,
}) => {
  await pressButton(page, 'Filter');
  for (const name of ['600 wide', '13 A plug (2)', 'In stock (1)', 'Show 1 product']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
    await pressButton(page, name);
  }
  await expect(getProductCards(page)).toHaveText([
    /^Fitting.*600 mm wide · 13 A plug\sCapacity: 140 litres · Doors: 1.*In stock[\s·]+2-yr warranty/,
  ]);
  await expect(getScreen(page).getByText('We left out 1 product of unknown size.')).toBeVisible();
  await pressButton(page, 'Remove filter: Up to 600 mm wide');
  await expect(getProductCards(page)).toHaveCount(3);
  await pressButton(page, 'Remove filter: In stock');
  await expect(getProductCards(page)).toHaveCount(4);
  for (const card of await getProductCards(page).all()) await expect(card).toBeInViewport({ ratio: 1 });
});

test('depth, height, depot and sale narrow the list, and an unreadable size is explained', async ({
  page,
}) => {
  const sheet = page.getByRole('dialog');
  await pressButton(page, 'Filter');
  await fillFields(sheet, { Width: '60cm', Depth: '700 mm', Height: '1,000' });
  await expect(sheet.getByRole('alert')).toHaveText('Enter whole millimetres.');
  await expect(sheet.getByRole('button', { name: 'Show 2 products' })).toBeVisible();
  await pressButton(sheet, 'On sale (1)');
  await pressButton(sheet, 'Show 1 product');
  await expect(getProductCards(page)).toHaveText([/^Wide.*Save £50\.00Was £500\.00£450\.00/s]);

  await pressButton(page, 'Filter (3)');
  await pressButton(sheet, 'Clear all');
  await expect(sheet.getByLabel('Depth')).toHaveValue('');
  await pressButton(sheet, 'At Leeds (1)');
  await pressButton(sheet, 'Show 1 product');
  await expect(getProductCards(page)).toHaveText([/^Fitting/]);
});

test('many subcategories are a list with counts', async ({ page }) => {
  await expect(page.getByRole('group', { name: 'Subcategories' }).getByRole('button')).toHaveCount(5);
  await pressButton(page, 'CHL-Wired, 1 product');
  await expect(getHeading(page, 'CHL-Wired')).toBeVisible();
  await expect(getProductCards(page)).toHaveText([/^Wired/]);
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Chillers')).toBeVisible();
});
