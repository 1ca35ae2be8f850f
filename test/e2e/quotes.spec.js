import { listBasketQuantities } from '../support/baskets.js';
import { createPricedQuote, postQuotePrices } from '../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct, RANGE_OPTIONS } from '../support/factories.js';
import { LPG_WITH_CASTORS } from '../support/orders.js';
import { createStaffClient } from '../support/staffClient.js';
import { fillFields, openAsCustomer, pressButton, reloadAtUrl, submitSignIn } from './support/app.js';
import {
  dropNextResponse,
  expectOneCharge,
  expectText,
  openFilledBasket,
  waitForConfirmation,
} from './support/checkout.js';
import { openRequestAsStaff } from './support/customerRequests.js';
import { expect, test } from './support/fixtures.js';

async function openPricedQuote(page, shop) {
  const customer = await createCustomer(shop);
  const lines = [buildRequestLine(await createProduct(shop))];
  const staff = await createStaffClient(shop);
  const quote = await createPricedQuote(staff, customer, lines);
  await openAsCustomer(page, customer, '/quotes');
  await pressButton(page, new RegExp(quote.number));
  await expectText(page, 'Your quote is ready');
  return { staff, quote };
}

test('a basket is quoted once, priced by staff and paid for at those prices @tablet', async ({
  page,
  shop,
}) => {
  const { customer } = await openFilledBasket(page, shop, {
    product: { options: RANGE_OPTIONS },
    selections: LPG_WITH_CASTORS,
  });
  await pressButton(page, /^Request a quote/);
  await expect(page.getByLabel('Delivery postcode')).toHaveValue('LS1 4AP');
  await fillFields(page, { 'Note (optional)': "For <b>Łukasz's Café & Grill</b>" });
  await dropNextResponse(page, 'POST', `${shop.url}/quotes`);
  await pressButton(page, 'Send request');
  await expectText(page, "We couldn't reach");
  await pressButton(page, 'Send request');
  await expectText(page, 'Quote requested');
  expect((await customer.get('/quotes')).body.items).toHaveLength(1);

  const staffPage = await openRequestAsStaff(page, shop, '/staff/quotes');
  await expectText(staffPage, "For <b>Łukasz's Café & Grill</b>");
  await expectText(staffPage, 'Castors');
  await expect(staffPage.getByLabel('Unit price of line 1')).toHaveValue('1135.00');
  await fillFields(staffPage, { 'Unit price of line 1': '1,050', 'Delivery ex VAT (£)': '25' });
  await pressButton(staffPage, 'Review quote');
  await pressButton(staffPage, 'Send quote for £1,290.00');
  await expectText(staffPage, 'Quote sent');

  await reloadAtUrl(page, /\/quotes\/[\da-f-]{36}/);
  for (const text of ['List price', '£1,135.00', 'Lease from £']) await expectText(page, text);
  await pressButton(page, 'View or share the PDF');
  await expect(page.getByTitle(/^Quote QT-/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Accept and check out');
  await pressButton(page, 'Pay £1,290.00');
  await waitForConfirmation(page);
  await expectOneCharge(shop, customer, 129_000);
  expect(await listBasketQuantities(customer)).toEqual([1]);
});

test('a guest’s request for a quote-only product keeps its selection through sign-in', async ({
  page,
  shop,
}) => {
  const product = await createProduct(shop, { priceExVatPence: null, options: RANGE_OPTIONS });
  await page.goto(`/p/${product.id}`);
  await page.getByRole('combobox', { name: 'Gas type' }).selectOption('lpg');
  await pressButton(page, 'Request a quote');
  await pressButton(page.getByRole('dialog'), 'Sign in');
  await submitSignIn(page, await createCustomer(shop, { address: null }));
  await pressButton(page, 'Send request');
  await expectText(page, 'Enter a full UK postcode');
  await fillFields(page, { 'Delivery postcode': 'je23ab' });
  await pressButton(page, 'Send request');
  for (const text of ['Quote requested', 'JE2 3AB', 'LPG']) await expectText(page, text);
});

test('a quote that expires while it is open cannot be accepted, and can be requested again', async ({
  page,
  shop,
}) => {
  await openPricedQuote(page, shop);
  shop.clock.advanceTime({ days: 32 });
  await pressButton(page, 'Accept and check out');
  await expect(page.getByRole('dialog')).toContainText('This quote expired on');
  await pressButton(page, 'OK');
  await pressButton(page, 'Request a new quote');
  await pressButton(page, 'Send request');
  await expectText(page, 'Quote requested');
});

test('a quote that is repriced while it is open shows its new total before it is accepted', async ({
  page,
  shop,
}) => {
  const { staff, quote } = await openPricedQuote(page, shop);
  await postQuotePrices(staff, quote, { unitPrice0: '960' }).expect(303);
  await pressButton(page, 'Accept and check out');
  await expect(page.getByRole('dialog')).toContainText('We have just changed this quote');
  await pressButton(page, 'OK');
  await expectText(page, '£1,200.00');
  await pressButton(page, 'Accept and check out');
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('a declined quote moves to its status in the list', async ({ page, shop }) => {
  await openPricedQuote(page, shop);
  await pressButton(page, 'Decline quote');
  await pressButton(page.getByRole('dialog'), 'Decline quote');
  await expectText(page, 'Quote declined');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /QT-.*Declined/ })).toBeVisible();
  await pressButton(page, 'Priced');
  await expectText(page, 'None with this status');
});
