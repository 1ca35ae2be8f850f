import { fillFields, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { TEST_CARDS } from '../support/factories.js';
import { createPurchase, disputePayment, reversePayment, sendRefundWebhook } from '../support/payments.js';
import { captureScreen } from './captureScreen.js';

test("the payment fake's pages", async ({ page, shop }) => {
  const { customer, payOrder, cancelPayment } = await createPurchase(shop);
  await page.goto(shop.paymentFake.url);
  await captureScreen(page, 'fake-index');
  await page.goto((await customer.post('/cards/setup', { shouldSaveCard: true })).body.actionUrl);
  await captureScreen(page, 'fake-card');
  await fillFields(page, { 'Card number': '1234', Expiry: '01/20' });
  await pressButton(page, 'Continue');
  await expect(page.getByText('This date has passed.')).toBeVisible();
  await captureScreen(page, 'fake-card-errors');
  await page.getByRole('link', { name: '3-D Secure check' }).click();
  await expect(page.getByLabel('Card number')).toHaveValue(TEST_CARDS.challenge);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Visa ending 3220')).toBeVisible();
  await captureScreen(page, 'fake-challenge');

  await page.goto((await payOrder({ method: 'paypal' })).body.actionUrl);
  await captureScreen(page, 'fake-paypal');
  await page.getByRole('link', { name: 'Cancel and go back' }).click();
  await expect(page.getByRole('heading', { name: 'Go back to the app' })).toBeVisible();
  await cancelPayment();

  await page.goto((await payOrder({ method: 'payLater' })).body.actionUrl);
  await captureScreen(page, 'fake-pay-later');
  await pressButton(page, 'Approve');
  await expect(page.getByRole('heading', { name: 'Go back to the app' })).toBeVisible();
  await captureScreen(page, 'payment-return-page');
});

test('payment reviews', async ({ page, shop }) => {
  const reversedPurchase = await createPurchase(shop);
  await reversedPurchase.payOrder();
  await disputePayment(shop, reversedPurchase.order);
  await reversePayment(shop, reversedPurchase.order);
  const refundedPurchase = await createPurchase(shop);
  await refundedPurchase.payOrder();
  await sendRefundWebhook(shop, await refundedPurchase.getFakePayment(), {
    providerRefundRef: 'refund-1',
    amountPence: 20_000,
  });
  const { customer, order, payOrder } = await createPurchase(shop);
  await payOrder({ method: 'payLater', token: 'approval' });
  await customer.post(`/orders/${order.id}/cancel`);

  const staffPage = await openBackOffice(page, shop, '/staff/payment-reviews');
  const reviewLink = staffPage.getByRole('row', { name: order.number }).getByRole('link');
  await expect.poll(() => staffPage.reload().then(() => reviewLink.count())).toBe(1);
  await captureScreen(staffPage, 'staff-payment-reviews');
  await staffPage.getByRole('row', { name: refundedPurchase.order.number }).getByRole('link').click();
  await expect(staffPage.getByRole('heading', { name: 'Outside refund' })).toBeVisible();
  await captureScreen(staffPage, 'staff-payment-review-outside-refund');
  await staffPage.goBack();
  await staffPage.getByRole('link', { name: 'Dispute' }).last().click();
  await captureScreen(staffPage, 'staff-payment-review-dispute');
  await staffPage.goBack();
  await staffPage.getByRole('link', { name: 'Reversed payment' }).last().click();
  await staffPage.getByLabel('Outcome').selectOption('acknowledged');
  await fillFields(staffPage, { Note: 'Sent the proof of delivery.' });
  await pressButton(staffPage, 'Resolve');
  await captureScreen(staffPage, 'staff-payment-review-reversal');
  await staffPage.goto(`${shop.url}/staff/payment-reviews`);
  await reviewLink.click();
  await fillFields(staffPage, { Note: 'Refunded from the iwocaPay dashboard.' });
  await captureScreen(staffPage, 'staff-payment-review');
  await pressButton(staffPage, 'Resolve');
  await expect(staffPage.getByText('Review resolved.')).toBeVisible();
  await captureScreen(staffPage, 'staff-payment-review-resolved');
});
