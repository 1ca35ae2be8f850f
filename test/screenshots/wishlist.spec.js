import { openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expectText } from '../e2e/support/checkout.js';
import { test } from '../e2e/support/fixtures.js';
import { findProductId, scrollToText } from '../e2e/support/options.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { DISHWASHER, selectChoices, withdrawChoice } from '../support/optionProducts.js';
import { captureScreen } from './captureScreen.js';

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

  await scrollToText(page, /microwave/);
  await pressButton(
    page.getByTestId('wishlist-item').filter({ hasText: DISHWASHER.title }),
    'Choose options',
  );
  await expectText(page, 'Continue without it');
  await captureScreen(page, 'wishlist-withdrawn-choice');
});
