import { createCustomer, createProduct } from '../support/factories.js';
import { createHob } from '../support/goods.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { addToCompare, fillCompareTray, getHeading } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { findProductId } from './support/options.js';

const getCells = (page, label) =>
  page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name: label }) })
    .getByRole('cell');

test('acceptance 6: a fifth product prompts to replace one of the four in compare', async ({
  page,
  shop,
}) => {
  const products = [];
  while (products.length < 5) products.push(await createProduct(shop));
  await fillCompareTray(page, products.slice(0, 4));

  await addToCompare(page, products[4]);
  const prompt = page.getByRole('dialog', { name: 'Replace a product?' });
  await expect(prompt.getByRole('button', { name: /^Replace / })).toHaveCount(4);
  await pressButton(prompt, `Replace ${products[1].title}`);
  await expect(prompt).toHaveCount(0);

  await page.goto('/compare');
  await expect(page.getByRole('columnheader')).toContainText(
    [0, 4, 2, 3].map((index) => products[index].title),
  );
  await expect(page.getByRole('button', { name: 'Set your kWh price' })).toBeVisible();
});

test('rows that differ are marked in words', async ({ page, shop }) => {
  const fields = { dimensionsMm: { w: 400, h: 900, d: 700 }, dutyHoursPerDay: 8 };
  const products = [
    await createProduct(shop, { ...fields, powerKw: 3 }),
    await createProduct(shop, { ...fields, powerKw: 6 }),
  ];
  const customer = await createCustomer(shop);
  await customer.patch('/me', { kwhPricePence: 30 });
  await fillCompareTray(page, products);
  await openAsCustomer(page, customer);
  await pressButton(page, 'Compare');

  await expect(page.getByRole('row', { name: 'Yearly electricity cost' })).toContainText(/£2,628.*£5,256/);
  await expect(page.getByRole('rowheader', { name: 'Differs' })).toContainText([
    'Power',
    'Yearly electricity cost',
  ]);
  await expect(page.getByText('Differs')).toHaveCount(2);

  await pressButton(page, `Remove ${products[0].title}`);
  await expect(page.getByText('Add another product')).toBeVisible();
  await pressButton(page, 'Clear comparison');
  await expect(getHeading(page, 'Nothing to compare yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByRole('columnheader')).toHaveText([products[1].title]);
});

test('a product is compared with its default options, as its own page shows it', async ({ page, shop }) => {
  const boost = { id: 'boost', label: 'Boost', isDefault: true, priceDeltaPence: 5000, powerKwDelta: 2 };
  const options = [{ id: 'heater', name: 'Heater', kind: 'addon', choices: [boost] }];
  await fillCompareTray(page, [
    await createProduct(shop, { priceExVatPence: 10_000, powerKw: 3, options }),
    await createProduct(shop, { isDiscontinued: true }),
  ]);
  await page.goto('/compare');
  await expect(getCells(page, 'Price')).toHaveText([/£150\.00.*Options: Boost/, 'Discontinued']);
  await expect(getCells(page, 'Power')).toHaveText(['5 kW electric', 'Not given']);
});

test('whole columns show supply, specifications, warranty and size ranges, below names that stay', async ({
  page,
  shop,
}) => {
  const specifications = Array.from({ length: 12 }, (_, index) => ({
    name: `Shelf ${index + 10}`,
    value: 'Wire',
  }));
  await fillCompareTray(page, [
    await createProduct(shop, { electricalSupply: 'plug', warrantyMonths: 24, specifications }),
    await createHob(shop, { specifications: [{ name: 'SHELF 10', value: 'Steel' }] }),
    { id: await findProductId(shop, 'STM-MTM'), title: 'Made-to-measure table' },
  ]);
  await page.goto('/compare');
  const names = page.getByRole('columnheader');
  await expect(getCells(page, 'Supply')).toHaveText(['13 A plug', 'Natural gas or LPG', 'No power needed']);
  await expect(getCells(page, 'Shelf 10')).toHaveText(['Wire', 'Steel', 'Not given']);
  await expect(getCells(page, 'Dimensions').last()).toHaveText(/^W \d+–\d+ mm/);
  await getCells(page, 'Warranty').first().getByText('2 years').scrollIntoViewIfNeeded();
  await expect(names.nth(1)).toBeInViewport({ ratio: 1 });
  await expect(names.last().getByRole('button')).not.toBeInViewport({ ratio: 0.01 });
  await pressButton(page, 'Next product');
  await expect(names.last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Products 2–3 of 3')).toBeVisible();
  await pressButton(page, 'Choose options: Eight-burner hob');
  await expect(getHeading(page, 'Eight-burner hob')).toBeVisible();
});

test('stored products that have since joined a family keep their columns, and can be bought', async ({
  page,
  shop,
}) => {
  await fillCompareTray(page, [
    await createProduct(shop, { sku: 'JOINED-N', title: 'Hob for natural gas' }),
    await createProduct(shop, { sku: 'JOINED-P', title: 'Hob for LPG' }),
  ]);
  await createHob(shop, { sku: 'JOINED', natural: { stock: 0 } });
  await page.goto('/compare');
  await expect(getCells(page, 'Price')).toHaveText([/^£2,364\.99/, /^£2,784\.99/]);
  await expect(getCells(page, 'Supply')).toHaveText(['Natural gas', 'LPG']);
  await expect(getCells(page, 'Availability')).toHaveText(['Out of stock', 'Only 3 left']);
  await pressButton(page, /^Add to basket/);
  await pressButton(page, 'View basket');
  await expect(getScreen(page).getByText('JOINED-P')).toBeVisible();
});
