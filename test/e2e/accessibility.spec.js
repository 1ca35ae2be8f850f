import { readSuccessBody } from '../support/apiClient.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { pressButton } from './support/app.js';
import { expectText, openFilledBasket, pressPay, waitForConfirmation } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

/** `textsByPath` maps each screen's path to text that shows once it has loaded. */
async function checkScreens(page, textsByPath) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await page.goto(path);
    await expectText(page, text);
    await expectNoAxeViolations(page, path);
  }
}

async function findProductPath(shop, sku) {
  const { items } = await readSuccessBody(shop.guest.get('/products', { q: sku }));
  return `/p/${items[0].id}`;
}

for (const colorScheme of ['light', 'dark']) {
  test(`the browsing screens pass axe in the ${colorScheme} scheme`, async ({ page, shop }) => {
    await page.emulateMedia({ colorScheme });
    await checkScreens(page, {
      '/': 'Refrigeration',
      '/search?q=fryer': /ex\sVAT/,
      '/categories/fryers': /ex\sVAT/,
      '/help': 'Contact us',
      [await findProductPath(shop, 'ASH-R6G')]: 'Gas type',
      [await findProductPath(shop, 'ASH-S900')]: /ex\sVAT/,
    });
    await page
      .getByRole('button', { name: /^Configure/ })
      .last()
      .click();
    await expectText(page, /Step 1 of/i);
    await expectNoAxeViolations(page, 'configurator');
  });
}

test('the purchase and account screens pass axe @tablet', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop);
  await customer.post('/wishlist', { productId: product.id });
  await expectNoAxeViolations(page, 'basket');
  await pressButton(page, 'Checkout');
  await expect(page.getByRole('button', { name: /^Pay £/ })).toBeEnabled();
  await expectNoAxeViolations(page, 'checkout');
  await pressPay(page);
  const orderNumber = await waitForConfirmation(page);
  await expectNoAxeViolations(page, 'confirmation');
  await checkScreens(page, {
    '/orders': orderNumber,
    '/wishlist': product.title,
    '/account': 'Saved cards',
    '/account/cards': /4242/,
  });
});
