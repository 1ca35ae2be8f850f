import { readSuccessBody } from '../support/apiClient.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { DISHWASHER, selectChoices, SUITE, withdrawChoice } from '../support/optionProducts.js';
import { getScreen, openAsCustomer, pressButton, submitSignIn } from './support/app.js';
import { expectText, getGroup } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { chooseThreePhaseWithPump, getAddon, getPicker } from './support/options.js';

const getItem = (page) => getScreen(page).getByTestId('wishlist-item');

async function saveAsGuest(page, shop) {
  const customer = await createCustomer(shop);
  await pressButton(page, 'Save to wishlist');
  await pressButton(page.getByRole('dialog', { name: 'Sign in to save this' }), 'Sign in');
  await submitSignIn(page, customer);
  await expect.poll(async () => (await customer.get('/wishlist')).body.items.length).toBe(1);
  await expect(page.getByRole('button', { name: 'Remove from wishlist' })).toBeVisible();
  await page.goto('/wishlist');
}

async function createSavedDishwasher(shop) {
  const [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop, DISHWASHER)]);
  const selections = selectChoices(product, 'three-phase', 'standard', 'pump');
  await readSuccessBody(customer.post('/wishlist', { productId: product.id, selections }));
  return { customer, product };
}

test('acceptance 1: a guest is asked to sign in, and the item is then in the wishlist', async ({
  page,
  shop,
}) => {
  const product = await createProduct(shop);
  await page.goto(`/p/${product.id}`);
  await saveAsGuest(page, shop);
  await expect(getItem(page)).toContainText(product.title);
});

test('choices and their prices survive sign-in, the wishlist and the basket', async ({ page, shop }) => {
  await page.goto(`/p/${(await createProduct(shop, DISHWASHER)).id}`);
  await chooseThreePhaseWithPump(page);
  await saveAsGuest(page, shop);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await expect(getGroup(page, DISHWASHER.title)).toContainText(/Three phase.*Drain pump.*£2,270\.00/);
});

test('a withdrawn choice is named, and blocks the basket until the customer decides', async ({
  page,
  shop,
}) => {
  const { customer, product } = await createSavedDishwasher(shop);
  await createProduct(shop, {
    ...DISHWASHER,
    sku: product.sku,
    options: withdrawChoice(DISHWASHER.options, 'pump'),
  });
  await openAsCustomer(page, customer, '/wishlist');
  await expect(getItem(page)).toContainText('Drain pump (Extras) is no longer offered.');
  await pressButton(page, 'Choose options');
  await expect(getPicker(page, 'Electrical supply')).toHaveValue('three-phase');
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Continue without it');
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await expect(getGroup(page, product.title)).toContainText('1 × £2,150.00');
});

test('a saved suite opens at its review and returns to the wishlist; an untouched one opens its page', async ({
  page,
  shop,
}) => {
  const [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop, SUITE)]);
  for (const choiceIds of [['legs'], ['lpg', 'burners', 'legs']]) {
    const selections = selectChoices(product, ...choiceIds);
    await readSuccessBody(customer.post('/wishlist', { productId: product.id, selections }));
  }
  await openAsCustomer(page, customer, '/wishlist');
  await getItem(page).filter({ hasText: 'Four burners' }).getByText(SUITE.title).click();
  await expectText(page, 'Step 4 of 4');
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Choose options');
  await expectText(page, 'Build it step by step');
});

test('an edited item is updated in place, by the heart or by its notice', async ({ page, shop }) => {
  const { customer, product } = await createSavedDishwasher(shop);
  const listSkus = async () => (await customer.get('/wishlist')).body.items.map(({ line }) => line.sku);
  await openAsCustomer(page, customer, '/wishlist');
  await getItem(page).getByText(product.title).click();
  await getPicker(page, 'Electrical supply').selectOption('plug');
  await pressButton(page, 'Save to wishlist');
  await expect.poll(listSkus).toEqual([`${product.sku}-13-DP`]);
  await getAddon(page, 'Drain pump').uncheck();
  await pressButton(page, /Update wishlist$/);
  await expect.poll(listSkus).toEqual([`${product.sku}-13`]);
});

test('a removal shows at once, and the item returns if it fails', async ({ page, shop }) => {
  const { customer, product } = await createSavedDishwasher(shop);
  await openAsCustomer(page, customer, '/wishlist');
  const heldRoutes = [];
  await page.route(`${shop.url}/wishlist/*`, (route) => void heldRoutes.push(route));
  await pressButton(page, `Remove ${product.title}`);
  await expectText(page, 'Nothing saved yet');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();
  await pressButton(page.getByRole('dialog', { name: "That wasn't removed" }), 'OK');
  await expect(getItem(page)).toContainText('Drain pump');
});

test('a second tap on the heart undoes a save that is still under way', async ({ page, shop }) => {
  const [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop)]);
  const heldRoutes = [];
  await page.route(`${shop.url}/wishlist`, (route) =>
    route.request().method() === 'POST' ? void heldRoutes.push(route) : route.fallback(),
  );
  await openAsCustomer(page, customer, `/p/${product.id}`);
  await pressButton(page, 'Save to wishlist');
  await pressButton(page, 'Remove from wishlist');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'DELETE'),
    heldRoutes[0].fallback(),
  ]);
  expect((await customer.get('/wishlist')).body.items).toEqual([]);
});
