import { createApiClient, readSuccessBody } from '../support/apiClient.js';
import { fillBasket } from '../support/baskets.js';
import { buildRequestLine, createCustomer, createProduct, TEST_CARDS } from '../support/factories.js';
import { openAsCustomer, pressButton, submitSignIn } from './support/app.js';
import {
  choosePayment,
  expectOneCharge,
  expectText,
  holdRequests,
  listOrders,
  openCheckout,
  openOtherDevice,
  openProviderPage,
  placePurchaseOrder,
  pressPay,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

test('a 401 between the order and its payment resumes that order after sign-in', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { product: { stock: 1 } });
  const releaseRequests = await holdRequests(page, '**/pay');
  await Promise.all([page.waitForRequest('**/pay'), pressPay(page)]);
  await customer.post('/auth/logout');
  releaseRequests();
  await submitSignIn(page, customer);
  await pressPay(page);
  await waitForConfirmation(page);
  const { email, password } = customer;
  const { body: session } = await shop.guest.post('/auth/login', { email, password });
  await expectOneCharge(shop, createApiClient(shop.url, session.token));
});

test("after a 401, another account sees neither the first one's items nor its PO number", async ({
  page,
  shop,
}) => {
  const { customer } = await openCheckout(page, shop, { customer: { isPublicSector: true } });
  const otherCustomer = await createCustomer(shop, { isPublicSector: true });
  await fillBasket(otherCustomer, [buildRequestLine(await createProduct(shop), 2)]);
  const releaseRequests = await holdRequests(page, '**/orders');
  await placePurchaseOrder(page, 'PO123');
  await customer.post('/auth/logout');
  releaseRequests();
  await submitSignIn(page, otherCustomer);
  await expect(page.getByRole('button', { name: 'Place order for £2,400.00' })).toBeEnabled();
  await expect(page.getByRole('textbox', { name: 'Purchase order number' })).toHaveValue('');
});

test('a card that was removed on another device is named and leaves the list', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop);
  const releaseRequests = await holdRequests(page, '**/pay');
  await pressPay(page);
  const [card] = (await readSuccessBody(customer.get('/cards'))).items;
  await customer.delete(`/cards/${card.id}`);
  releaseRequests();
  await expectText(page, 'That card is no longer saved.');
  await pressButton(page, 'Choose a way to pay');
  await expect(page.getByRole('radio').first()).toHaveText(/New card/);
});

test.describe('with a second device', () => {
  let tablet;
  test.beforeEach(async ({ browser, shop }) => {
    tablet = await openOtherDevice(browser, shop);
  });
  test.afterEach(() => tablet.context().close());

  test('the basket is bought once when both are at checkout', async ({ page, shop }) => {
    const { customer } = await openCheckout(page, shop);
    await expect(page.getByRole('button', { name: 'Pay £1,200.00' })).toBeEnabled();
    await openAsCustomer(tablet, customer, '/checkout');
    await pressPay(tablet);
    const number = await waitForConfirmation(tablet);

    await pressPay(page);
    await expectText(page, 'Your basket is empty');
    await expect(page.getByRole('alert')).toContainText(`already on your order ${number}`);
    await expectOneCharge(shop, customer);
    await pressButton(page, 'View order');
    await expect(page.getByRole('heading', { name: number })).toBeVisible();
  });

  test('it sees the unresolved payment and can finish it', async ({ page, shop }) => {
    const { customer } = await openCheckout(page, shop, { cardNumber: TEST_CARDS.challenge });
    await openProviderPage(page);
    await page.goto('about:blank');

    await openAsCustomer(tablet, customer, '/basket');
    await pressButton(tablet, 'Checkout');
    await pressButton(tablet, 'Check that payment');
    await pressButton(await openProviderPage(tablet, 'Reopen payment page'), 'Approve');
    await waitForConfirmation(tablet);
    await expectOneCharge(shop, customer);
    await pressButton(tablet, 'Back');
    await expect(tablet.getByRole('heading', { name: 'Basket', exact: true })).toBeVisible();
  });

  test("it buys the last unit that the first one's declined order holds, and the first cannot pay again", async ({
    page,
    shop,
  }) => {
    const { customer, product } = await openCheckout(page, shop, {
      cardNumber: TEST_CARDS.declined,
      product: { stock: 1 },
    });
    await pressPay(page);
    await expectText(page, 'Your card was declined.');

    await openAsCustomer(tablet, customer, '/checkout');
    await choosePayment(tablet, 'PayPal');
    await pressButton(await openProviderPage(tablet), 'Approve');
    await waitForConfirmation(tablet);

    await createProduct(shop, { sku: product.sku, stock: 2 });
    await choosePayment(page, 'PayPal');
    await pressPay(page);
    await expectText(page, 'already on your order');
    expect((await listOrders(customer)).map((order) => order.status)).toEqual(['paid', 'cancelled']);
  });
});
