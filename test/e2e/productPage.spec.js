import { createCustomer, createProduct } from '../support/factories.js';
import { DISHWASHER, TABLE } from '../support/optionProducts.js';
import { fillFields, getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expectText, getGroup } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseThreePhaseWithPump,
  expandChoices,
  expectRunningTotal,
  getAddon,
  getPicker,
  shareItem,
} from './support/options.js';

async function openProduct(page, shop, fields) {
  const product = await createProduct(shop, fields);
  await page.goto(`/p/${product.id}`);
  return product;
}

test('price, SKU, load and lead time follow the selections without a connection', async ({
  page,
  shop,
  context,
}) => {
  const { sku } = await openProduct(page, shop, DISHWASHER);
  await expectRunningTotal(page, '£2,000.00');
  await context.setOffline(true);
  await chooseThreePhaseWithPump(page);
  await getPicker(page, 'Rinse boiler').selectOption('fast');
  await fillFields(page, { 'Asset tag (optional)': 'BAR 2' });
  await expect(page.getByTestId('unit-price')).toHaveText('£2,505.00 ex VAT£3,006.00 inc VAT');
  await expect(page.getByTestId('sku')).toHaveText(`${sku}-3P-DP`);
  await expectText(page, '6.6 kW');
  await expectText(page, 'Lead time 5 working days');
  await pressButton(page, 'Increase quantity');
  await expectRunningTotal(page, '£5,010.00');
});

test('adding without a required choice scrolls to it and shows its error', async ({ page, shop }) => {
  await openProduct(page, shop, DISHWASHER);
  await pressButton(page, 'Add to basket');
  await expect(getScreen(page).getByRole('alert')).toContainText('Choose Electrical supply.');
  await expect(getPicker(page, 'Electrical supply')).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Open basket');
  await expectText(page, /basket is empty/);
});

test('an indirect conflict is explained, and the switch previews and makes the changes', async ({
  page,
  shop,
}) => {
  await openProduct(page, shop, DISHWASHER);
  await expect(page.getByRole('option', { name: /Fast boiler/ })).toBeEnabled();
  await getPicker(page, 'Electrical supply').selectOption('plug');
  await expect(page.getByRole('option', { name: /Fast boiler/ })).toBeDisabled();
  await expect(getAddon(page, 'Heat recovery')).toBeDisabled();
  await expectText(
    page,
    'Not available with 13 A plug (Electrical supply) and Standard boiler (Rinse boiler).',
  );

  await pressButton(page, 'Switch to this: Heat recovery');
  await expect(page.getByRole('dialog')).toContainText(/Three phase.*Fast boiler.*\+£770\.00/);
  await pressButton(page, 'Make these changes');
  await expect(getAddon(page, 'Heat recovery')).toBeChecked();
  await expect(getPicker(page, 'Electrical supply')).toHaveValue('three-phase');
  await expectRunningTotal(page, '£2,770.00');
});

test('an unmet requirement is named, blocks the basket and is met with one tap', async ({ page, shop }) => {
  const choices = [
    { id: 'splashback', label: 'Splashback', priceDeltaPence: 16_500 },
    { id: 'shelf', label: 'Plate shelf', priceDeltaPence: 12_000, requiresAnyOf: ['splashback'] },
  ];
  await openProduct(page, shop, { options: [{ id: 'extras', name: 'Extras', kind: 'addon', choices }] });
  await getAddon(page, 'Plate shelf').check();
  await pressButton(page, 'Add to basket');
  await expect(getScreen(page).getByRole('alert')).toContainText('Plate shelf needs Splashback (Extras).');
  await pressButton(page, 'Add Splashback +£165.00');
  await expect(getAddon(page, 'Splashback')).toBeChecked();
  await expectRunningTotal(page, '£1,285.00');
});

test('leaving an edited basket line asks first, even after it was shared', async ({ page, shop }) => {
  await openProduct(page, shop, DISHWASHER);
  await chooseThreePhaseWithPump(page);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await pressButton(getGroup(page, DISHWASHER.title), /^Edit/);
  await getPicker(page, 'Electrical supply').selectOption('plug');
  await shareItem(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Update basket');
  await expect(getGroup(page, DISHWASHER.title)).toContainText('13 A plug');
});

test('text typed after an addition to the basket is not lost without a question', async ({ page, shop }) => {
  await openProduct(page, shop, DISHWASHER);
  await chooseThreePhaseWithPump(page);
  await pressButton(page, 'Add to basket');
  await fillFields(page, { 'Asset tag (optional)': 'BAR 2' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await expandChoices(page);
  await expect(getGroup(page, DISHWASHER.title).last()).toContainText('BAR 2');
});

test('a made-to-measure width is checked, priced and shown in the dimensions', async ({ page, shop }) => {
  await openProduct(page, shop, TABLE);
  await fillFields(page, { 'Width (mm)': '1425' });
  await pressButton(page, 'Add to basket');
  await expectText(page, 'Width must be from 600 to 2400 mm, in steps of 50 mm.');
  await pressButton(page, 'Increase Width');
  await expectText(page, 'W 1450 × D 650 × H 900 mm');
  await expectRunningTotal(page, '£319.00');
});

test('identical configurations merge in the basket, and different ones are two lines', async ({
  page,
  shop,
}) => {
  await openProduct(page, shop, DISHWASHER);
  await chooseThreePhaseWithPump(page);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Add to basket');
  await getPicker(page, 'Electrical supply').selectOption('plug');
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  const lines = getGroup(page, DISHWASHER.title);
  await expect(lines).toContainText(['Three phase', '13 A plug']);
  await expect(lines.getByTestId('quantity')).toHaveText(['2', '1']);
});

test('the title and price show from the list before the product loads', async ({ page, shop }) => {
  const product = await createProduct(shop, DISHWASHER);
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(`**/products/${product.id}`, (route) => release.then(() => route.fallback()));
  await page.goto(`/search?q=${product.sku}`);
  await getScreen(page).getByText(product.title).first().click();
  await expect(page.getByTestId('unit-price')).toContainText('£2,000.00');
  await expect(page.getByRole('button', { name: 'Add to basket' })).toBeDisabled();
  releaseRequest();
  await expect(getPicker(page, 'Rinse boiler')).toHaveValue('standard');
});

for (const [fields, notice, action] of [
  [{ priceExVatPence: null }, 'Price on request', 'Request a quote'],
  [{ isDiscontinued: true }, 'We no longer sell this.', 'See alternatives'],
  [{ stock: 0 }, 'Out of stock', 'See alternatives'],
  [{ stock: 0, depotStock: { leeds: 2 } }, 'you can collect it', 'Add to basket'],
  [{ stock: 0, isMadeToOrder: true }, 'Delivery only', 'Add to basket'],
]) {
  test(`a product with ${JSON.stringify(fields)} offers "${action}"`, async ({ page, shop }) => {
    await openProduct(page, shop, fields);
    await expectText(page, notice);
    await expect(page.getByRole('button', { name: action })).toBeEnabled();
    await expect(page.getByRole('button', { name: 'Add to basket' })).toHaveCount(
      action === 'Add to basket' ? 1 : 0,
    );
  });
}

test.describe('running cost', () => {
  async function openOven(page, shop) {
    const customer = await createCustomer(shop);
    const product = await createProduct(shop, { powerKw: 3, dutyHoursPerDay: 8 });
    await openAsCustomer(page, customer, `/p/${product.id}`);
    return customer;
  }

  test('acceptance 2: 3 kW for 8 hours a day at 30p is £2,628 per year', async ({ page, shop }) => {
    const customer = await openOven(page, shop);
    await page.getByRole('link', { name: 'Set your kWh price' }).click();
    await fillFields(page, { 'Pence per kWh': '201' });
    await pressButton(page, 'Save price');
    await expectText(page, 'Enter a price from 1 to 200 pence per kWh.');
    await fillFields(page, { 'Pence per kWh': '30' });
    await pressButton(page, 'Save price');
    await expectText(page, '£2,628 per year');
    expect((await customer.get('/me')).body.kwhPricePence).toBe(30);
  });

  test('acceptance 3: without a kWh price there is a link and no cost', async ({ page, shop }) => {
    await openOven(page, shop);
    await expect(page.getByRole('link', { name: 'Set your kWh price' })).toBeVisible();
    await expect(getScreen(page).getByText('per year')).toHaveCount(0);
  });
});
