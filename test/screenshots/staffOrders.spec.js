import { fillFields, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { buildServiceForm } from '../support/customerRequests.js';
import { placeHobOrder, placeTestOrder, PURCHASE_ORDER } from '../support/orders.js';
import { disputePayment } from '../support/payments.js';
import { advanceOrder, createStaffClient } from '../support/staffClient.js';
import { captureScreen } from './captureScreen.js';
import { createOrderHistory } from './createOrderHistory.js';

test('the back office before sign-in', async ({ page, shop }) => {
  await page.goto(`${shop.url}/staff`);
  await fillFields(page, { Email: 'picker@example.test', Password: 'incorrect-password' });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'staff-sign-in');
  await page.goto(`${shop.url}/staff/unknown`);
  await captureScreen(page, 'staff-not-found');
});

test('orders in the back office', async ({ page, shop }) => {
  const { orders } = await createOrderHistory(shop, 'accounts@cafe.example');
  const staffPage = await openBackOffice(page, shop);
  for (const [name, path] of Object.entries({
    orders: '',
    'orders-all': '?list=all',
    'orders-no-match': '?q=salamander',
    'order-unpaid': `/${orders.declined.id}`,
    order: `/${orders.paid.id}`,
    'order-refunded': `/${orders.completed.id}`,
  })) {
    await staffPage.goto(`${shop.url}/staff/orders${path}`);
    await captureScreen(staffPage, `staff-${name}`);
  }

  await staffPage.getByText('Refund an amount').click();
  await staffPage.getByLabel('For', { exact: true }).selectOption('order');
  await fillFields(staffPage, { 'Amount inc VAT (£)': 'sixty', Reason: 'Dented side panel' });
  await pressButton(staffPage, 'Send refund');
  await staffPage.locator('[aria-invalid]').scrollIntoViewIfNeeded();
  await captureScreen(staffPage, 'staff-order-refund-refused');
});

test('an order that staff change', async ({ page, shop }) => {
  const { customer, order, staffPath } = await placeHobOrder(shop, {
    customer: {
      company: 'St Mary’s Primary School',
      address: { name: 'Main kitchen', instructions: 'Side gate, before 11 am.', gasType: 'natural' },
    },
    checkout: { ...PURCHASE_ORDER, customerReference: 'Summer refit' },
  });
  const staff = await createStaffClient(shop);
  await advanceOrder(staff, order, ['processing']);
  await staff.post(`${staffPath}/refunds`, { lineId: 'order', amount: '20', reason: 'Late confirmation' });
  await disputePayment(shop, (await placeTestOrder(shop)).order);
  await placeTestOrder(shop, { product: { stock: 0, backorderDays: 5 } });

  const staffPage = await openBackOffice(page, shop, staffPath);
  await staffPage.getByText('Remove items').click();
  await fillFields(staffPage, { 'Eight-burner hob': '1' });
  await staffPage.getByLabel('Was the earlier credit of £20.00').selectOption('no');
  await staffPage.getByRole('textbox', { name: 'Reason' }).fill('Only two fit the wall.');
  await captureScreen(staffPage, 'staff-order-removal');
  await pressButton(staffPage, 'Remove and credit');
  await expect(staffPage.getByRole('status')).toContainText('Credit note issued for £1,320.00');
  await captureScreen(staffPage, 'staff-order-changed');
  await staffPage.emulateMedia({ media: 'print' });
  await captureScreen(staffPage, 'staff-order-printed');
  await staffPage.emulateMedia({ media: 'screen' });

  await advanceOrder(staff, order, ['dispatched', 'completed']);
  const { body: form } = await customer.post('/forms', buildServiceForm(order, { kind: 'return', qty: 1 }));
  await staff.post(`/staff/forms/${form.id}/decision`, { status: 'accepted' });
  for (const [name, path] of Object.entries({
    'orders-held': 'orders',
    'orders-unpaid': 'orders?list=unpaid',
    'invoice-download': 'orders/invoices',
    'return-accepted': `forms/${form.id}`,
  })) {
    await staffPage.goto(`${shop.url}/staff/${path}`);
    await captureScreen(staffPage, `staff-${name}`);
  }
});
