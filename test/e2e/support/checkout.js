import { readSuccessBody } from '../../support/apiClient.js';
import { fillBasket } from '../../support/baskets.js';
import { buildRequestLine, createCustomer, createProduct, TEST_CARDS } from '../../support/factories.js';
import { addCard, listOrderCharges } from '../../support/payments.js';
import { fillFields, getScreen, openAsCustomer, pressButton } from './app.js';
import { connectToShop, expect } from './fixtures.js';

/**
 * Opens the basket of a new customer, which holds a new product that costs £1,200.00 inc VAT unless `product` differs.
 * The customer has the saved card `cardNumber`, unless that is null.
 */
export async function openFilledBasket(
  page,
  shop,
  { cardNumber = TEST_CARDS.visa, qty, selections, ...fields } = {},
) {
  const customer = await createCustomer(shop, fields.customer);
  const product = await createProduct(shop, fields.product);
  if (cardNumber) await addCard(customer, { cardNumber });
  await fillBasket(customer, [buildRequestLine(product, qty, selections)]);
  await openAsCustomer(page, customer, '/basket');
  await expect(getGroup(page, product.title)).toBeVisible();
  return { customer, product };
}

/** Like `openFilledBasket`, and goes on to the checkout. */
export async function openCheckout(page, shop, options) {
  const purchase = await openFilledBasket(page, shop, options);
  await pressButton(page, 'Checkout');
  return purchase;
}

/** Returns a page with storage of its own. The caller closes its context. */
export async function openOtherDevice(browser, shop) {
  const browserContext = await browser.newContext();
  await connectToShop(browserContext, shop);
  return browserContext.newPage();
}

/** Returns the basket line, depot or card face called `name`. */
export function getGroup(page, name) {
  return getScreen(page).getByRole('group', { name, exact: true });
}

export function chooseRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

/** Chooses a way to pay, from the sheet where the checkout does not list them all. */
export async function choosePayment(page, name) {
  const changeButton = page.getByRole('button', { name: 'Change payment method' });
  await changeButton.or(getScreen(page).getByRole('radiogroup', { name: 'Ways to pay' })).waitFor();
  if (await changeButton.isVisible()) await changeButton.click();
  await chooseInSheet(page, name);
}

export async function chooseInSheet(page, name) {
  await chooseRadio(page, name);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function chooseDepot(page, name) {
  await pressButton(page, 'Click and collect');
  await pressButton(getGroup(page, name), 'Collect here');
}

export async function submitAddressForm(page, { line1, town, postcode }) {
  await fillFields(page, {
    Phone: '0113 496 0000',
    'Address line 1': line1,
    'Town or city': town,
    Postcode: postcode,
  });
  await pressButton(page, 'Save address');
}

export function pressPay(page) {
  return pressButton(page, /^Pay £/);
}

export async function placePurchaseOrder(page, poNumber) {
  await choosePayment(page, 'Purchase order');
  await fillFields(page, { 'Purchase order number': poNumber });
  await pressButton(page, /^Place order/);
}

/** Presses a button that opens a provider's page, and returns that page. */
export async function openProviderPage(page, buttonName = /^Pay £/) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  await popup.waitForLoadState();
  return popup;
}

export async function submitCardPage(popup, cardNumber = TEST_CARDS.visa) {
  await fillFields(popup, { 'Card number': cardNumber, Expiry: '12/39', 'Security code': '123' });
  await pressButton(popup, 'Continue');
}

/** Waits for the receipt and returns its order number. */
export async function waitForConfirmation(page) {
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  return getScreen(page)
    .getByText(/^HH-\d+$/)
    .textContent();
}

export async function listOrders(customer) {
  return (await readSuccessBody(customer.get('/orders'))).items;
}

/** Asserts that the customer has exactly one order, which is paid by exactly one charge of `amountPence`. */
export async function expectOneCharge(shop, customer, amountPence = 120_000) {
  const orders = await listOrders(customer);
  expect(orders.map((order) => order.status)).toEqual(['paid']);
  expect(await listOrderCharges(shop, orders[0])).toMatchObject([{ amountPence }]);
}

/** Asserts that the customer has exactly one order, which is pending and has not been charged. */
export async function expectNoCharge(shop, customer) {
  const orders = await listOrders(customer);
  expect(orders.map((order) => order.status)).toEqual(['pending']);
  expect(await listOrderCharges(shop, orders[0])).toEqual([]);
}

export function expectText(page, text) {
  return expect(getScreen(page).getByText(text).first()).toBeVisible();
}

/** Lets the next request to `urlPattern` with `method` reach the server, and drops its response. */
export function dropNextResponse(page, method, urlPattern) {
  let isDropped = false;
  return page.route(urlPattern, async (route) => {
    if (isDropped || route.request().method() !== method) return route.fallback();
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}

/** Delays the requests to `urlPattern` until the returned function is called. */
export async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}
