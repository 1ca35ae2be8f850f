import { fillBasket, listBasketQuantities } from '../support/baskets.js';
import { buildRequestLine, createCustomer, createProduct, RANGE_OPTIONS } from '../support/factories.js';
import {
  fillFields,
  getScreen,
  openAsCustomer,
  openTab,
  pressButton,
  reloadAtUrl,
  submitSignIn,
} from './support/app.js';
import {
  dropNextResponse,
  expectText,
  getGroup,
  openFilledBasket,
  openOtherDevice,
  pressPay,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

const LPG = [{ optionId: 'gas', choiceId: 'lpg' }];

async function addToBasket(page, product) {
  await page.goto(`/p/${product.id}`);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
}

async function expireSession(page, customer) {
  await customer.post('/auth/logout');
  await page.context().setOffline(false);
  await expectText(page, "You've been signed out.");
}

test('totals follow a quantity offline, and the edit syncs on reconnection', async ({
  page,
  shop,
  context,
}) => {
  const { customer } = await openFilledBasket(page, shop, { qty: 3, product: { priceExVatPence: 3186 } });
  const total = getScreen(page).getByTestId('total');
  await expect(total).toHaveText('£123.70');
  await expect(page.getByRole('button', { name: /Lease this basket/ })).toHaveCount(0);

  await context.setOffline(true);
  await pressButton(page, 'Increase quantity');
  // Four units pass the free delivery threshold.
  await expect(total).toHaveText('£152.93');
  await context.setOffline(false);
  await expect.poll(() => listBasketQuantities(customer)).toEqual([4]);
});

test('a quantity can be typed', async ({ page, shop }) => {
  const { customer } = await openFilledBasket(page, shop, { product: { priceExVatPence: 3186 } });
  await pressButton(page, /^Quantity 1/);
  await fillFields(page, { Quantity: '100' });
  await pressButton(page, 'Update quantity');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 99.');
  await fillFields(page, { Quantity: '10' });
  await pressButton(page, 'Update quantity');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£382.32');
  await expect.poll(() => listBasketQuantities(customer)).toEqual([10]);
});

test("a new device that cannot read the account's basket does not call it empty", async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await fillBasket(customer, [buildRequestLine(await createProduct(shop), 2)]);
  await page.route(`${shop.url}/basket`, (route) => route.abort());
  await openAsCustomer(page, customer, '/basket');
  await expectText(page, "That didn't load");
  await expect(page.getByText('Your basket is empty')).toHaveCount(0);
});

test('a removed line comes back with Undo', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop, { qty: 2 });
  await pressButton(page, 'Remove');
  await pressButton(page, 'Undo');
  await expect(getGroup(page, product.title).getByTestId('quantity')).toHaveText('2');
  await pressButton(page, 'Remove');
  await expectText(page, 'Your basket is empty');
  await expect.poll(() => listBasketQuantities(customer)).toEqual([]);
});

test('a stock shortage and a discontinued product are each fixed in one tap', async ({ page, shop }) => {
  const { product } = await openFilledBasket(page, shop, { qty: 5, product: { stock: 2 } });
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeDisabled();
  await pressButton(page, 'Reduce to 2');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£2,400.00');
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeEnabled();

  await createProduct(shop, { sku: product.sku, isDiscontinued: true });
  await page.reload();
  await expectText(page, 'has been discontinued');
  await pressButton(page, 'Remove it');
  await expectText(page, 'Your basket is empty');
});

test('a withdrawn choice is named and chosen again', async ({ page, shop }) => {
  const { product } = await openFilledBasket(page, shop, {
    qty: 2,
    selections: LPG,
    product: { options: RANGE_OPTIONS },
  });
  const [gasOption] = RANGE_OPTIONS;
  await createProduct(shop, {
    sku: product.sku,
    options: [{ ...gasOption, choices: gasOption.choices.slice(0, 1) }],
  });
  await page.reload();
  await expectText(page, /LPG.*no longer/);
  await pressButton(page, 'Choose again');
  await page.getByRole('combobox', { name: 'Gas type' }).selectOption('natural');
  await pressButton(page, 'Update basket');
  await expect(getGroup(page, product.title)).toContainText('Natural gas');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£2,400.00');
});

test('a guest basket merges at sign-in, and a line in both keeps the larger quantity', async ({
  page,
  shop,
}) => {
  const [customer, seal, fryer] = [
    await createCustomer(shop),
    await createProduct(shop),
    await createProduct(shop),
  ];
  await fillBasket(customer, [buildRequestLine(seal, 3)]);
  await addToBasket(page, seal);
  await addToBasket(page, fryer);
  await pressButton(page, 'Checkout');
  await submitSignIn(page, customer);
  await expect(page.getByRole('button', { name: 'Pay £4,800.00' })).toBeEnabled();
  await expect.poll(() => listBasketQuantities(customer)).toEqual([3, 1]);
});

test('an addition whose response is lost is applied once', async ({ page, shop }) => {
  const { customer, product } = await openFilledBasket(page, shop);
  await dropNextResponse(page, 'PUT', `${shop.url}/basket`);
  await addToBasket(page, product);
  await reloadAtUrl(page, '/basket');
  await expect(page.getByTestId('quantity')).toHaveText('2');
  await addToBasket(page, product);
  await expect.poll(() => listBasketQuantities(customer)).toEqual([3]);
  await reloadAtUrl(page, '/basket');
  await expect(page.getByTestId('quantity')).toHaveText('3');
});

test('two devices agree after conflicting edits and after a purchase', async ({
  page,
  shop,
  browser,
  context,
}) => {
  const { customer, product } = await openFilledBasket(page, shop);
  const otherProduct = await createProduct(shop);
  const tablet = await openOtherDevice(browser, shop);
  await openAsCustomer(tablet, customer);

  await context.setOffline(true);
  await pressButton(page, 'Increase quantity');
  await addToBasket(tablet, otherProduct);
  await expect.poll(() => listBasketQuantities(customer)).toEqual([1, 1]);
  await context.setOffline(false);
  await expect(page.getByTestId('quantity')).toHaveText(['2', '1']);
  await expect.poll(() => listBasketQuantities(customer)).toEqual([2, 1]);

  await pressButton(page, 'Checkout');
  await expect(page.getByRole('button', { name: 'Pay £3,600.00' })).toBeEnabled();
  await addToBasket(tablet, product);
  await expect.poll(() => listBasketQuantities(customer)).toEqual([3, 1]);
  await pressPay(page);
  await waitForConfirmation(page);

  await pressButton(page, 'Back');
  await tablet.reload();
  await expect(page.getByTestId('quantity')).toHaveText(['1']);
  await expect(tablet.getByTestId('quantity')).toHaveText(['1']);
  await tablet.context().close();
});

test('a 401 keeps unsent edits for the same account', async ({ page, shop, context }) => {
  const { customer } = await openFilledBasket(page, shop);
  await context.setOffline(true);
  await pressButton(page, 'Increase quantity');
  await expireSession(page, customer);
  await submitSignIn(page, customer);
  await expect(getScreen(page).getByTestId('quantity')).toHaveText('2');
});

test("a 401 does not pass the basket to another account, and signing out clears the device's", async ({
  page,
  shop,
  context,
}) => {
  const { customer } = await openFilledBasket(page, shop);
  const otherCustomer = await createCustomer(shop);
  await fillBasket(otherCustomer, [buildRequestLine(await createProduct(shop), 7)]);
  await context.setOffline(true);
  await pressButton(page, 'Increase quantity');
  await expireSession(page, customer);
  await submitSignIn(page, otherCustomer);
  await expect(getScreen(page).getByTestId('quantity')).toHaveText(['7']);

  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('tab', { name: 'Basket', exact: true })).toBeVisible();
  expect(await listBasketQuantities(otherCustomer)).toEqual([7]);
});
