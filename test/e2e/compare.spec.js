import { createCustomer, createProduct } from '../support/factories.js';
import { openAsCustomer, pressButton } from './support/app.js';
import { addToCompare, fillCompareTray, getHeading } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';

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
});

test('a product is compared with its default options, as its own page shows it', async ({ page, shop }) => {
  const boost = { id: 'boost', label: 'Boost', isDefault: true, priceDeltaPence: 5000, powerKwDelta: 2 };
  const options = [{ id: 'heater', name: 'Heater', kind: 'addon', choices: [boost] }];
  await fillCompareTray(page, [
    await createProduct(shop, { priceExVatPence: 10_000, powerKw: 3, options }),
    await createProduct(shop, { isDiscontinued: true }),
  ]);
  await page.goto('/compare');
  await expect(page.getByRole('row', { name: 'Price' })).toContainText(/£150\.00.*Discontinued/);
  await expect(page.getByRole('row', { name: 'Power' })).toContainText('5 kW electric');
});
