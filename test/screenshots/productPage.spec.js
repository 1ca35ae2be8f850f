import { fillFields, getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expectText } from '../e2e/support/checkout.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { findProductId, getAddon, getPicker, scrollToText } from '../e2e/support/options.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';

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
  await scrollToText(page, 'Specifications');
  await captureScreen(page, 'product-running-cost');
});

test('family and kitchen check', async ({ page, shop }) => {
  const address = { name: 'The Old Railway Station Tea Rooms', gasType: 'lpg', doorWidthMm: 900 };
  await openAsCustomer(
    page,
    await createCustomer(shop, { address }),
    `/p/${await findProductId(shop, 'BRZ-GG')}`,
  );
  await expectText(page, /^Collect from/);
  await captureScreen(page, 'family');
  await getPicker(page, /width/i).selectOption('width-900');
  await getPicker(page, 'Gas type').selectOption('natural');
  await scrollToText(page, 'Choose your options');
  await captureScreen(page, 'family-mismatch');
  await scrollToText(page, 'Will it work in my kitchen?');
  await captureScreen(page, 'family-kitchen');
  await pressButton(page, /^Switch to LPG/);
  await scrollToText(page, 'Choose your options');
  await captureScreen(page, 'family-back-order');

  await page.goto(`/p/${await findProductId(shop, 'ISB-UR140')}`);
  await expectText(page, /^Collect from/);
  await captureScreen(page, 'product-sale');
  await pressButton(page, /^Collect from/);
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'product-depots');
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
    await expectText(page, 'Specifications');
    await captureScreen(page, `product-${name}`);
  }
  await page.goto('/c/unknown');
  await expectText(page, 'Item no longer available');
  await captureScreen(page, 'product-unavailable');
});

test('requirement and basket edit', async ({ page, shop }) => {
  await page.goto(`/p/${await findProductId(shop, 'ASH-R6G')}`);
  await getPicker(page, 'Gas type').selectOption('lpg');
  await getAddon(page, 'Plate shelf').check();
  await scrollToText(page, 'Wall-fixed splashback');
  await captureScreen(page, 'product-requirement');
  await pressButton(page, /^Add Wall-fixed splashback/);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'View basket');
  await pressButton(page, /^Edit/);
  await expectText(page, 'Choose your options');
  await captureScreen(page, 'product-basket-edit');
});

test('product while loading, offline and failed', async ({ page, shop, context }) => {
  const heldRoutes = [];
  await page.route(
    `**/products/${await findProductId(shop, 'HLD-SV15')}`,
    (route) => void heldRoutes.push(route),
  );
  await page.goto('/search?q=HLD-SV15');
  await getScreen(page)
    .getByText(/inc.VAT|Price on request/)
    .first()
    .click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureScreen(page, 'product-loading');
  await context.setOffline(true);
  await expectText(page, 'Options and details will load');
  await captureScreen(page, 'product-offline');
  await context.setOffline(false);
  await heldRoutes[0].abort();
  await expectText(page, 'Try again');
  await captureScreen(page, 'product-error');
});
