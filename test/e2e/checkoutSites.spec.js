import { formatWeekdayDate } from '../../domain/platform/ukTime.js';
import { readSuccessBody } from '../support/apiClient.js';
import { buildRequestLine, createProduct } from '../support/factories.js';
import { fillFields, getScreen, openAsCustomer, pressButton, reloadAtUrl } from './support/app.js';
import {
  chooseInSheet,
  dropNextResponse,
  expectText,
  getGroup,
  listOrders,
  pressPay,
  submitAddressForm,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { chooseSite, createCafeOwner } from './support/sites.js';

const PERSONAL_CARD_CAPTION = 'Paying with Personal (Mastercard ending 4444)';

test('a site is saved once with its kitchen, card and invoice address, and survives an edit elsewhere', async ({
  page,
  shop,
}) => {
  const { customer, personalCard } = await createCafeOwner(shop);
  const listHullSites = async () =>
    (await readSuccessBody(customer.get('/addresses'))).items.filter(({ town }) => town === 'Hull');
  await openAsCustomer(page, customer, '/account/addresses');
  await pressButton(page, 'Add an address');
  await fillFields(page, { 'Site name (optional)': 'Hull kiosk', 'Narrowest doorway (mm)': '762 mm' });
  await pressButton(page, 'LPG');
  await pressButton(page, 'Change card');
  await chooseInSheet(page, 'Personal');
  await pressButton(page, 'Change invoice address');
  await chooseInSheet(page, 'Leeds café');
  await dropNextResponse(page, 'POST', `${shop.url}/addresses`);
  await submitAddressForm(page, { line1: '9 Test Pier', town: 'Hull', postcode: 'hu1 1aa' });
  await expectText(page, "We couldn't reach");
  await pressButton(page, 'Save address');
  await expect(getGroup(page, 'Hull kiosk')).toContainText(/4444.*Invoices go to Leeds café.*LPG · 762/);

  await pressButton(getGroup(page, 'Hull kiosk'), 'Edit');
  await pressButton(page, 'Three phase');
  const [site] = await listHullSites();
  await customer.put(`/addresses/${site.id}`, { ...site, line1: '10 Test Pier' }).expect(200);
  await pressButton(page, 'Save address');
  await expectText(page, 'This address has changed');
  await pressButton(page, 'Save address');
  await expect(getGroup(page, 'Hull kiosk')).toContainText('Three phase');
  expect(await listHullSites()).toMatchObject([
    { line1: '10 Test Pier', cardId: personalCard.id, doorWidthMm: 762 },
  ]);
});

test('a site brings its card and invoice address, with a reference and a chosen day @tablet', async ({
  page,
  shop,
}) => {
  const { customer, york, openWithBasket } = await createCafeOwner(shop);
  await openWithBasket(page, '/checkout');
  await expectText(page, 'Paying with Company card (Visa ending 4242)');
  await chooseSite(page, 'York café');
  await pressButton(page, 'Change delivery day');
  const dayLabel = await page.getByRole('radio').nth(6).getAttribute('aria-label');
  await chooseInSheet(page, dayLabel);
  await fillFields(page, { 'Your reference (optional)': 'JOB-12' });
  for (const text of [PERSONAL_CARD_CAPTION, 'To York café · Ref JOB-12'])
    await expect(page.getByText(text)).toBeInViewport();
  await pressPay(page);
  await waitForConfirmation(page);

  const [order] = await listOrders(customer);
  expect(order).toMatchObject({
    addressId: york.id,
    billingAddress: { id: customer.address.id },
    customerReference: 'JOB-12',
    latestPaymentAttempt: { cardLast4: '4444' },
  });
  expect(formatWeekdayDate(order.requestedDeliveryDate)).toBe(dayLabel);
});

test('a site whose card was removed selects no card, and gives the reason', async ({ page, shop }) => {
  const { customer, personalCard, openWithBasket } = await createCafeOwner(shop);
  await customer.delete(`/cards/${personalCard.id}`);
  await openWithBasket(page, '/checkout');
  await chooseSite(page, 'York café');
  await expectText(page, "The card for York café isn't among your saved cards.");
  await expect(page.getByRole('button', { name: /^Pay/ })).toHaveCount(0);
  await pressButton(page, 'Choose a way to pay');
  await chooseInSheet(page, 'Company card');
  await pressPay(page);
  await waitForConfirmation(page);
});

test("a reorder restores the order's site and card, and never substitutes either", async ({ page, shop }) => {
  const { customer, york, personalCard, buyForSite } = await createCafeOwner(shop, { cardId: null });
  const order = await buyForSite(york);
  await openAsCustomer(page, customer, `/orders/${order.id}/reorder`);
  await pressButton(page, /^Add .*to basket/);
  await pressButton(page, 'Checkout');
  for (const text of [PERSONAL_CARD_CAPTION, 'To York café']) await expectText(page, text);

  await customer.delete(`/cards/${personalCard.id}`);
  await customer.delete(`/addresses/${york.id}`);
  await reloadAtUrl(page, '/checkout');
  await expectText(page, "Personal (Mastercard ending 4444), isn't among your saved cards.");
  await expectText(page, 'The address for this order has been removed.');
  await expect(page.getByRole('button', { name: /^Pay/ })).toHaveCount(0);
});

test('an address that another device edits is shown before the order goes to it', async ({ page, shop }) => {
  const { customer, openWithBasket } = await createCafeOwner(shop);
  await openWithBasket(page, '/checkout');
  await expect(page.getByRole('button', { name: 'Pay £1,200.00' })).toBeEnabled();
  await customer.put(`/addresses/${customer.address.id}`, { ...customer.address, line1: '2 New Street' });
  await pressPay(page);
  for (const text of ['This address has changed', '2 New Street']) await expectText(page, text);
  expect(await listOrders(customer)).toEqual([]);
  await pressPay(page);
  await waitForConfirmation(page);
});

test('kitchen mismatches are named, one is fixed by its switch, and the other is acknowledged', async ({
  page,
  shop,
}) => {
  const { customer, openWithBasket } = await createCafeOwner(shop, {
    gasType: 'lpg',
    electricalSupply: 'singlePhase',
  });
  const choices = [
    { id: 'natural', label: 'Natural gas', gasType: 'natural' },
    { id: 'lpg', label: 'LPG', gasType: 'lpg', priceDeltaPence: 6000 },
  ];
  const range = await createProduct(shop, {
    electricalSupply: 'threePhase',
    options: [{ id: 'gas', name: 'Gas type', kind: 'select', choices }],
  });
  await openWithBasket(page, '/checkout', [
    buildRequestLine(range, 1, [{ optionId: 'gas', choiceId: 'natural' }]),
  ]);
  await chooseSite(page, 'York café');
  await expectText(page, 'This runs on natural gas, but York café has LPG.');
  await pressButton(page, /^Switch to LPG \+£60\.00/);
  await pressButton(page, 'Pay £1,272.00');
  await expect(page.getByRole('dialog')).toContainText('three-phase');
  await pressButton(page, 'Go back');
  await expect(getScreen(page)).not.toContainText('natural gas');
  expect(await listOrders(customer)).toEqual([]);

  await pressPay(page);
  await pressButton(page, 'I understand, order anyway');
  await waitForConfirmation(page);
  expect(await listOrders(customer)).toMatchObject([
    {
      lines: [{ selections: [{ choiceId: 'lpg' }] }],
      siteWarnings: [{ lineIndex: 0, kind: 'electricalSupply' }],
    },
  ]);
});
