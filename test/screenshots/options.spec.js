import { fillFields, getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import { chooseRadio, expectText } from '../e2e/support/checkout.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { getAddon, getPicker, shareItem } from '../e2e/support/options.js';
import { readSuccessBody } from '../support/apiClient.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { DISHWASHER, selectChoices, withdrawChoice } from '../support/optionProducts.js';
import { captureScreen } from './captureScreen.js';

async function findProductId(shop, q) {
  const { items } = await readSuccessBody(shop.guest.get('/products', { q, type: 'product' }));
  return items[0].id;
}

function scrollToText(page, text) {
  return getScreen(page)
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

function openStep(page, title) {
  return pressButton(page, new RegExp(`^Step \\d+, ${title},`));
}

test('product page', async ({ page, shop }) => {
  await openAsCustomer(page, await createCustomer(shop), `/p/${await findProductId(shop, 'AQL-D50')}`);
  await expectText(page, 'Choose your options');
  await captureScreen(page, 'product');
  await pressButton(page, 'Add to basket');
  await expect(getPicker(page, 'Electrical supply')).toBeInViewport();
  await captureScreen(page, 'product-missing-choice');
  await getPicker(page, 'Electrical supply').selectOption('plug');
  await captureScreen(page, 'product-options');
  await page
    .getByRole('button', { name: /^Switch to this/ })
    .last()
    .click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'product-switch');
  await pressButton(page, 'Make these changes');
  await page.getByRole('link', { name: 'Set your kWh price' }).click();
  await fillFields(page, { 'Pence per kWh': '24.5' });
  await captureScreen(page, 'product-kwh-price');
  await pressButton(page, 'Save price');
  await scrollToText(page, /^Asset tag|^Engraved/);
  await captureScreen(page, 'product-running-cost');
});

test('product states', async ({ page, shop }) => {
  const title =
    'Heavy-duty twin-tank gas fryer with built-in oil filtration, '.repeat(3) + 'on braked castors';
  const states = {
    'quote-only': { title, priceExVatPence: null },
    discontinued: { isDiscontinued: true },
    'out-of-stock': { stock: 0 },
  };
  for (const [name, fields] of Object.entries(states)) {
    await page.goto(`/p/${(await createProduct(shop, fields)).id}`);
    await expectText(page, 'Set your kWh price');
    await captureScreen(page, `product-${name}`);
  }
  await page.goto('/c/unknown');
  await expectText(page, 'Item no longer available');
  await captureScreen(page, 'product-unavailable');
});

test('configurator', async ({ page, shop }) => {
  await page.goto(`/p/${await findProductId(shop, 'ASH-S900')}`);
  await expectText(page, 'Build it step by step');
  await captureScreen(page, 'configurator-product');
  await pressButton(page, 'Configure');
  await chooseRadio(page, 'Against a wall');
  await captureScreen(page, 'configurator-start');
  for (const labels of [['LPG'], [/single.phase/i, 'Cold feed'], ['Six burners'], ['Gas griddle']]) {
    await pressButton(page, 'Next');
    for (const label of labels) await chooseRadio(page, label);
  }
  await captureScreen(page, 'configurator-modules');
  await pressButton(page, 'Next');
  await chooseRadio(page, /^Gas fryer/);
  await pressButton(page, 'Next');
  await getAddon(page, 'Bain-marie').click();
  await pressButton(page, 'Next');
  await chooseRadio(page, 'Cupboard doors');
  await pressButton(page, 'Next');
  for (const label of ['Wall splashback', 'Salamander', 'Overhead pot rack'])
    await getAddon(page, label).click();
  await captureScreen(page, 'configurator-fittings');
  await openStep(page, 'Review');
  await captureScreen(page, 'configurator-review');
  await page.goto((await shareItem(page)).href);
  await captureScreen(page, 'configurator-shared-page');

  await page.goto(`/configure/${await findProductId(shop, 'VOL-S700')}`);
  await openStep(page, 'Hob');
  await chooseRadio(page, 'Four zones on a fan oven');
  await openStep(page, 'Finish');
  await chooseRadio(page, 'Claret');
  await captureScreen(page, 'configurator-unfinished');

  await page.goto(`/configure/${await findProductId(shop, 'STM-MTM')}`);
  await page.getByRole('textbox', { name: /^Width/ }).fill('1800');
  await captureScreen(page, 'configurator-table');
});

test('wishlist', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await openAsCustomer(page, customer, '/wishlist');
  await expectText(page, 'Nothing saved yet');
  await captureScreen(page, 'wishlist-empty');

  const { id, sku } = await createProduct(shop, DISHWASHER);
  await customer.post('/wishlist', {
    productId: id,
    selections: selectChoices(DISHWASHER, 'plug', 'standard', 'pump'),
  });
  await createProduct(shop, { ...DISHWASHER, sku, options: withdrawChoice(DISHWASHER.options, 'pump') });
  for (const q of ['KES-MW18', 'ASH-R6G'])
    await customer.post('/wishlist', { productId: await findProductId(shop, q) });
  await page.reload();
  await expectText(page, 'Choose options');
  await captureScreen(page, 'wishlist');
});
