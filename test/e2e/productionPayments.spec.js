/** The app against the production entry and its adapters. Only the providers are mocks. */
import { extractText } from 'unpdf';
import { formatDateTime } from '../../domain/platform/ukTime.js';
import { saveAdapterCard } from '../providers/support/createAdapterPurchase.js';
import { postWebhook } from '../providers/support/postWebhook.js';
import { fillBasket } from '../support/baskets.js';
import { buildRequestLine, TEST_CARDS } from '../support/factories.js';
import { LIFECYCLE_CARDS } from '../support/payments.js';
import { signInStaff } from '../support/staffClient.js';
import { pressButton } from './support/app.js';
import {
  choosePayment,
  expectText,
  listOrders,
  openCheckout,
  openFilledBasket,
  openProviderPage,
  pressPay,
  submitCardPage,
  waitForConfirmation,
} from './support/checkout.js';
import { expect } from './support/fixtures.js';
import { test, waitForEmail } from './support/productionServices.js';
import { openBackOffice } from './support/staff.js';

const SINGLE_CHARGE = [{ amountPence: 120_000, refundedPence: 0 }];

async function reopenCheckout(page) {
  await page.goto('/basket');
  await pressButton(page, 'Checkout');
}

async function openCheckoutWithCard(page, services, cardNumber) {
  const { customer } = await openFilledBasket(page, services.shop, { cardNumber: null });
  const card = await saveAdapterCard(services, customer, cardNumber);
  await customer.patch(`/cards/${card.id}`, { nickname: 'Café card' }).expect(200);
  await reopenCheckout(page);
  return customer;
}

/** Returns the customer, their paid order, and the id of its order at PayPal. */
async function payBySavedCard(page, services) {
  const customer = await openCheckoutWithCard(page, services, TEST_CARDS.visa);
  await pressPay(page);
  await waitForConfirmation(page);
  const [order] = await listOrders(customer);
  return { customer, order, providerRef: services.paypal.getLatestOrder().id };
}

function sendPayPalEvent({ shop, paypal }, eventType, resource) {
  return postWebhook(shop, 'paypal', paypal.buildWebhook(eventType, resource)).expect(200);
}

function listCardRequests({ paypal }) {
  return paypal.listRequests(/^POST .*orders$/).map(({ body }) => body.payment_source.card);
}

test('a card is saved with the first order, and pays the second', async ({ page, services }) => {
  const { customer, product } = await openCheckout(page, services.shop, { cardNumber: null });
  await page.getByRole('checkbox', { name: 'Save this card' }).check();
  await submitCardPage(await openProviderPage(page));
  expect(services.paypal.listCharges(await waitForConfirmation(page))).toEqual(SINGLE_CHARGE);

  await fillBasket(customer, [buildRequestLine(product)]);
  await reopenCheckout(page);
  await expectText(page, 'Visa ending 4242');
  await pressPay(page);
  expect(services.paypal.listCharges(await waitForConfirmation(page))).toEqual(SINGLE_CHARGE);
  expect(listCardRequests(services).map((card) => card.stored_credential.usage)).toEqual([
    'FIRST',
    'SUBSEQUENT',
  ]);
});

test('a failed challenge charges nothing, and a passed one pays', async ({ page, services }) => {
  await openCheckoutWithCard(page, services, TEST_CARDS.challenge);
  await pressButton(await openProviderPage(page), 'reject');
  await expectText(page, "Your bank couldn't confirm that it was you.");
  expect(services.paypal.listRequests(/capture$/)).toEqual([]);

  await pressButton(await openProviderPage(page), 'approve');
  expect(services.paypal.listCharges(await waitForConfirmation(page))).toEqual(SINGLE_CHARGE);
});

test('a soft decline is retried with 3-D Secure', async ({ page, services }) => {
  await openCheckoutWithCard(page, services, LIFECYCLE_CARDS.softDecline);
  await pressButton(await openProviderPage(page), 'approve');
  expect(services.paypal.listCharges(await waitForConfirmation(page))).toEqual(SINGLE_CHARGE);
  const methods = listCardRequests(services).map((card) => card.attributes.verification.method);
  expect(methods).toEqual(['SCA_WHEN_REQUIRED', 'SCA_ALWAYS']);
});

test('PayPal shows the total and the delivery address, and pays on approval', async ({ page, services }) => {
  await openCheckout(page, services.shop, { cardNumber: null });
  await choosePayment(page, 'PayPal');
  const popup = await openProviderPage(page);
  await expect(popup.getByText('1200.00')).toBeVisible();
  await expect(popup.getByText('Test Chef, 1 Test Street, Leeds, LS1 4AP, GB')).toBeVisible();
  await pressButton(popup, 'approve');
  expect(services.paypal.listCharges(await waitForConfirmation(page))).toEqual(SINGLE_CHARGE);
});

test('an unfinished iwocaPay payment is completed from its emailed link', async ({
  page,
  context,
  services,
}) => {
  const { customer } = await openCheckout(page, services.shop, { cardNumber: null });
  await choosePayment(page, 'iwocaPay');
  await pressButton(await openProviderPage(page), 'Finish later');
  await expectText(page, 'Finish your payment');

  const { text } = await waitForEmail(services, customer, /^Finish your payment/);
  const linkPage = await context.newPage();
  await linkPage.goto(/http\S+/.exec(text)[0]);
  await pressButton(linkPage, 'Pay');
  await waitForEmail(services, customer, /is confirmed/);
  await linkPage.close();
  const [order] = await listOrders(customer);
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('heading', { name: 'Paid', includeHidden: true })).toBeVisible();
  expect(services.iwocaPay.listCharges(order.number)).toEqual(SINGLE_CHARGE);
});

test('a dispute shows its due date, and holds the order until PayPal decides it', async ({
  page,
  services,
}) => {
  const { shop, paypal } = services;
  const { order, providerRef } = await payBySavedCard(page, services);
  const dispute = paypal.openDispute(providerRef);
  await sendPayPalEvent(services, 'CUSTOMER.DISPUTE.CREATED', dispute);

  const staffPage = await openBackOffice(page, shop, '/staff/payment-reviews');
  await staffPage.getByRole('row', { name: order.number }).getByRole('link', { name: 'Dispute' }).click();
  await expect(
    staffPage.getByText(`Answer by ${formatDateTime(dispute.seller_response_due_date)}`),
  ).toBeVisible();
  await expect(staffPage.getByText(dispute.dispute_id)).toBeVisible();
  const staff = await signInStaff(shop.url);
  const startPicking = () => staff.post(`/staff/orders/${order.id}/status`, { status: 'processing' });
  await startPicking().expect(409, /on hold/);

  await sendPayPalEvent(
    services,
    'CUSTOMER.DISPUTE.RESOLVED',
    paypal.resolveDispute(providerRef, 'RESOLVED_SELLER_FAVOUR'),
  );
  await startPicking().expect(303);
});

test('cancelling after a reversal refunds only what the shop still holds', async ({ page, services }) => {
  const { customer, order, providerRef } = await payBySavedCard(page, services);
  await sendPayPalEvent(
    services,
    'PAYMENT.CAPTURE.REVERSED',
    services.paypal.reverseCapture(providerRef, '900.00'),
  );

  await page.goto(`/orders/${order.id}`);
  await pressButton(page, 'Cancel order');
  await pressButton(page.getByRole('dialog'), 'Cancel order');
  await waitForEmail(services, customer, /^Your refund of £300\.00/);
  expect(services.paypal.listCharges(order.number)).toEqual([
    { amountPence: 120_000, refundedPence: 30_000 },
  ]);
  expect(services.paypal.listRequests(/refund$/)).toHaveLength(1);
});

test('the SMTP server receives a confirmation that names the card, with the invoice', async ({
  page,
  services,
}) => {
  const { customer, order } = await payBySavedCard(page, services);
  const email = await waitForEmail(services, customer, /is confirmed/);
  expect(email).toMatchObject({
    from: { name: 'Hob & Hatch', address: 'orders@example.test' },
    subject: expect.stringContaining(order.number),
    text: expect.stringMatching(/£1,200\.00.*Café card/s),
    attachments: [{ filename: `${order.invoices[0].number}.pdf`, mimeType: 'application/pdf' }],
  });
  const { text } = await extractText(new Uint8Array(email.attachments[0].content), { mergePages: true });
  for (const expectedText of [order.number, '4242', '£1,200.00']) expect(text).toContain(expectedText);
});
