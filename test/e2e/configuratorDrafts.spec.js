import { readSuccessBody } from '../support/apiClient.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { selectChoices, SUITE } from '../support/optionProducts.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { chooseRadio, expectText } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { expectRunningTotal, openStep, readFitterSheet, shareItem } from './support/options.js';

const listLabels = ({ selections }) => selections.map(({ label }) => label);

test('the page of a half-built product saves and shares that build, and keeps its quantity', async ({
  page,
  shop,
}) => {
  const [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop, SUITE)]);
  await openAsCustomer(page, customer, `/p/${product.id}`);
  await expectRunningTotal(page, /From.*£3,500\.00/);
  await pressButton(page, 'Configure');
  await chooseRadio(page, 'LPG');
  await openStep(page, 'Review');
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Back');
  await expectText(page, 'Continue your build');

  await pressButton(page, 'Save to wishlist');
  await expect(page.getByText('Saved to your wishlist')).toBeVisible();
  const { items } = await readSuccessBody(customer.get('/wishlist'));
  const shareCode = (await shareItem(page)).pathname.replace('/c/', '');
  const configuration = await readSuccessBody(shop.guest.get(`/configurations/${shareCode}`));
  expect([items[0].line, configuration].map(listLabels)).toEqual([
    ['LPG', 'Legs'],
    ['LPG', 'Legs'],
  ]);

  await pressButton(page, 'Configure');
  await expect(getScreen(page).getByTestId('quantity')).toHaveText('2');
});

test('a double tap on Next or Review moves one step, and the review has the fitter’s sheet', async ({
  page,
  shop,
}) => {
  await page.goto(`/configure/${(await createProduct(shop, SUITE)).id}`);
  await chooseRadio(page, 'LPG');
  await pressButton(page, 'Next');
  await chooseRadio(page, 'Four burners');
  await page.getByRole('button', { name: 'Next' }).dblclick();
  await expectText(page, 'Step 3 of 4');
  await page.getByRole('button', { name: 'Review', exact: true }).dblclick();
  await expectText(page, 'Step 4 of 4');
  expect(await readFitterSheet(page, shop.guest)).toContain('Four burners');
});

test('a shared configuration reports when it was changed, discontinued or cut short', async ({
  page,
  shop,
}) => {
  const product = await createProduct(shop, SUITE);
  const selections = selectChoices(product, 'lpg', 'burners', 'legs');
  const { shareCode } = await readSuccessBody(
    shop.guest.post('/configurations', { productId: product.id, selections }),
  );
  await page.goto(`/c/${shareCode}`);
  await pressButton(page, 'Edit Base');
  await chooseRadio(page, 'Castors');
  await pressButton(page, 'Review');
  await expectText(page, 'You’ve changed the shared choices.');

  await createProduct(shop, { ...SUITE, sku: product.sku, isDiscontinued: true });
  for (const path of [`/c/${shareCode}`, '/c/']) {
    await page.goto(path);
    await expectText(page, 'Item no longer available');
  }
});
