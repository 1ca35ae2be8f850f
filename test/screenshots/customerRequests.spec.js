import { fillFields, openAsCustomer, openTab, pressButton } from '../e2e/support/app.js';
import { chooseRadio, expectText } from '../e2e/support/checkout.js';
import {
  choosePhotos,
  createPngFile,
  openRequestAsStaff,
  saveDecision,
} from '../e2e/support/customerRequests.js';
import { test } from '../e2e/support/fixtures.js';
import { fillBasket } from '../support/baskets.js';
import { createCompletedOrder, HEIC_BYTES, requestQuote } from '../support/customerRequests.js';
import { createCustomer } from '../support/factories.js';
import { createStaffClient } from '../support/staffClient.js';
import { captureScreen } from './captureScreen.js';
import { buildDemoLine } from './checkoutSupport.js';

async function captureAtText(page, name, text) {
  await page.getByRole('main').getByText(text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Returns a customer whose basket holds `lines`. */
async function createShopper(shop) {
  const lines = [
    await buildDemoLine(shop, 'ASH-R6G', [{ optionId: 'gas', choiceId: 'lpg' }]),
    await buildDemoLine(shop, 'KES-F2X8', [], 2),
  ];
  const customer = await createCustomer(shop, { company: "Łukasz's Café & Grill" });
  await fillBasket(customer, lines);
  return { customer, lines };
}

test('quotes', async ({ page, shop }) => {
  const { customer, lines } = await createShopper(shop);
  await openAsCustomer(page, customer, '/quotes');
  await captureAtText(page, 'quotes-empty', 'No quotes yet');
  await page.goto('/basket');
  await pressButton(page, /^Request a quote/);
  await fillFields(page, { 'Note (optional)': 'The kitchen is up six steps. Can you deliver before 9?' });
  await captureScreen(page, 'quote-request');
  await pressButton(page, 'Send request');
  await captureAtText(page, 'quote-requested', 'Quote requested');

  await requestQuote(customer, lines.slice(1));
  const staffPage = await openRequestAsStaff(page, shop, '/staff/quotes');
  await captureAtText(staffPage, 'staff-quote', 'List price');
  await fillFields(staffPage, {
    'Unit price of line 1': '2750',
    'Note to the customer': 'Includes a two-person delivery.',
  });
  await pressButton(staffPage, 'Review quote');
  await pressButton(staffPage, /^Send quote/);
  await captureAtText(staffPage, 'staff-quote-priced', 'Quote sent');
  await staffPage.getByRole('link', { name: 'Back to the list' }).click();
  await captureAtText(staffPage, 'staff-quotes', 'Not priced');

  await pressButton(page, 'Back');
  await openTab(page, 'Account');
  await pressButton(page, /^Quotes.*1 ready/);
  await captureAtText(page, 'quotes', 'Valid until');
  await pressButton(page, /Valid until/);
  await captureAtText(page, 'quote-priced', 'Your quote is ready');
  await captureAtText(page, 'quote-totals', 'Lease it instead');
  await pressButton(page, 'Decline quote');
  await page.getByRole('button', { name: 'Keep it' }).click({ trial: true });
  await captureScreen(page, 'quote-decline');

  shop.clock.advanceTime({ days: 32 });
  await page.route(`${shop.url}/quotes/*`, (route) => route.abort(), { times: 1 });
  await page.reload();
  await captureAtText(page, 'quote-error', 'Try again');
  await pressButton(page, 'Try again');
  await expectText(page, 'Quote expired');
  await page.context().setOffline(true);
  await captureAtText(page, 'quote-expired-offline', 'offline');
});

test('a quote that is short of stock', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  const quote = await requestQuote(customer, [
    await buildDemoLine(shop, 'STM-MTM', [
      { optionId: 'width', value: 1500 },
      { optionId: 'depth', value: 600 },
      { optionId: 'height', value: 900 },
    ]),
    await buildDemoLine(shop, 'KES-F2X8', [], 90),
  ]);
  await openAsCustomer(page, customer, `/quotes/${quote.id}`);
  const staffPage = await openRequestAsStaff(page, shop, '/staff/quotes');
  await fillFields(staffPage, { 'Unit price of line 2': '19.00' });
  await pressButton(staffPage, 'Review quote');
  await captureAtText(staffPage, 'staff-quote-review', 'Check before sending');
  await pressButton(staffPage, /^Send quote/);
  await expectText(staffPage, 'Quote sent');

  await page.reload();
  await captureAtText(page, 'quote-shortage', 'We can’t deliver all of this today');
  await pressButton(page, /^Choices/);
  await captureAtText(page, 'quote-drawing', 'Fitter’s sheet');
  await pressButton(page, 'Accept and check out');
  await expectText(page, 'Check what has changed');
  await captureAtText(page, 'quote-shortage-checkout', 'Ask us to revise it');
  await pressButton(page, 'Ask us to revise it');
  await pressButton(page, 'Send request');
  await captureAtText(page, 'quote-revising', 'We’re revising your quote');
});

test('leases', async ({ page, shop }) => {
  const { customer, lines } = await createShopper(shop);
  await openAsCustomer(page, customer, '/leases');
  await captureAtText(page, 'leases-empty', 'No lease requests yet');
  await page.goto('/basket');
  await pressButton(page, /^Lease this basket/);
  await pressButton(page, 'Send lease request');
  await captureAtText(page, 'lease-request', 'Enter a whole number');
  await fillFields(page, { 'Years trading': '4' });
  await pressButton(page, 'Send lease request');
  await captureAtText(page, 'lease', 'Lease requested');

  const staffPage = await openRequestAsStaff(page, shop, '/staff/leases');
  await captureAtText(staffPage, 'staff-lease', 'Application');
  await saveDecision(staffPage, 'Decline', 'The finance company needs filed accounts.');
  await page.reload();
  await captureAtText(page, 'lease-declined', 'Lease declined');
  await page.goto('/leases');
  await captureAtText(page, 'leases', '36 months');

  const newCustomer = await createCustomer(shop);
  await fillBasket(newCustomer, lines.slice(1));
  await page.evaluate(() => localStorage.clear());
  await openAsCustomer(page, newCustomer, '/leases/new');
  await captureAtText(page, 'lease-request-blocked', 'Leasing is for orders');
});

test('returns and claims', async ({ page, shop }) => {
  const { customer, lines } = await createShopper(shop);
  const order = await createCompletedOrder({ shop, customer, staff: await createStaffClient(shop) }, lines);
  shop.clock.advanceTime({ days: 3 });
  await openAsCustomer(page, customer, '/forms');
  await captureAtText(page, 'forms-empty', 'No returns or claims');
  await pressButton(page, 'New return or claim');
  await captureAtText(page, 'form-order', order.number);
  await page.goto(`/orders/${order.id}`);
  await pressButton(page, /Make a warranty claim/);
  await captureAtText(page, 'form-new', 'How can we help?');
  await chooseRadio(page, 'KES-F2X8');
  await chooseRadio(page, 'Leaking');
  await fillFields(page, {
    Description: 'Oil drips from the left drain tap when it is hot. Serial 22-0418.',
  });
  await captureAtText(page, 'form-reason', 'What happened?');
  await choosePhotos(page, [
    await createPngFile(),
    { name: 'tap.jpg', mimeType: 'image/jpeg', buffer: HEIC_BYTES },
  ]);
  await expectText(page, /^Uploaded$/);
  await page.route(`${shop.url}/uploads`, () => {});
  await choosePhotos(page, await createPngFile());
  await expectText(page, 'Photo 3');
  await captureAtText(page, 'form-photos', 'Choose photos');
  for (const position of [3, 2]) await pressButton(page, `Remove photo ${position}`);
  await page.goto('/forms');
  await captureAtText(page, 'forms-draft', 'No returns or claims');
  await pressButton(page, /Continue your draft/);
  await pressButton(page, 'Send warranty claim');
  await captureAtText(page, 'form-sent', 'We have your form');

  const staffPage = await openRequestAsStaff(page, shop, '/staff/forms');
  await captureAtText(staffPage, 'staff-form', 'Oil drips');
  await saveDecision(staffPage, 'Accept', 'An engineer will call you to arrange a visit.');
  await captureAtText(staffPage, 'staff-form-accepted', 'Refund all or part');
  await page.reload();
  await captureAtText(page, 'form-accepted', 'Oil drips');
  await page.goto('/forms');
  await captureAtText(page, 'forms', 'Warranty claim');
  await page.goto(`/orders/${order.id}`);
  await captureAtText(page, 'form-actions', 'Make a warranty claim');
  await staffPage.goto(`${shop.url}/staff/forms?status=accepted`);
  await captureAtText(staffPage, 'staff-forms', 'Reference');
});
