import { RANGE_OPTIONS } from '../support/factories.js';
import { LPG_WITH_CASTORS, placeTestOrder } from '../support/orders.js';
import { fillFields, getScreen, openAsCustomer, pressButton } from './support/app.js';
import {
  chooseDepot,
  listOrders,
  openCheckout,
  placePurchaseOrder,
  pressPay,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

async function submitStaffAction(staffPage, buttonName) {
  await Promise.all([staffPage.waitForEvent('load'), pressButton(staffPage, buttonName)]);
}

test('staff pick a collection, and the customer follows it to completion @tablet', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, {
    product: { options: RANGE_OPTIONS, depotStock: { leeds: 1 } },
    selections: LPG_WITH_CASTORS,
  });
  await chooseDepot(page, 'Leeds');
  await pressPay(page);
  await waitForConfirmation(page);
  const [order] = await listOrders(customer);
  await page.goto('/orders');
  await expect(page.getByRole('button', { name: order.number })).toContainText('Paid');

  const staffPage = await openBackOffice(page, shop);
  await staffPage.getByRole('searchbox').fill(order.number);
  await submitStaffAction(staffPage, 'Search');
  await staffPage.getByRole('link', { name: order.number }).click();
  await expect(staffPage.getByRole('table', { name: 'Items' }).getByRole('listitem')).toHaveText([
    'Gas type: LPG',
    'Extras: Castors',
  ]);
  await staffPage.waitForLoadState();
  await staffPage.getByLabel('Note to the customer').fill('Use the side entrance.');
  await submitStaffAction(staffPage, 'Mark ready to collect');

  await pressButton(page, new RegExp(order.number));
  await expect(page.getByRole('heading', { name: 'Ready to collect' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get directions' })).toBeVisible();

  await submitStaffAction(staffPage, 'Mark collected');
  await page.reload();
  await expect(getScreen(page).getByRole('listitem')).toHaveText([
    /^Order placed/,
    /^Paid/,
    /^Ready to collect.*Use the side entrance/,
    /^Collected/,
  ]);
});

test('staff invoice a purchase order, and the customer opens the invoice', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { customer: { isPublicSector: true } });
  await placePurchaseOrder(page, 'PO-7731');
  await waitForConfirmation(page);
  const [order] = await listOrders(customer);
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('heading', { name: 'Purchase order received' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'VAT invoice' })).toHaveCount(0);

  const staffPage = await openBackOffice(page, shop);
  await staffPage.getByRole('link', { name: 'To invoice' }).click();
  await staffPage.getByRole('link', { name: order.number }).click();
  await pressButton(staffPage, 'Issue invoice');
  await expect(staffPage.getByRole('row', { name: /VAT invoice INV-/ })).toContainText('Demo Staff');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Being prepared' })).toBeVisible();
  await pressButton(page, /VAT invoice/);
  const [invoice] = (await listOrders(customer))[0].invoices;
  await expect(page.locator(`iframe[title="${invoice.number}"]`)).toBeVisible();
});

test('staff correct a refused part refund, and the customer sees it', async ({ page, shop }) => {
  const { customer, order, staffPath } = await placeTestOrder(shop);
  const staffPage = await openBackOffice(page, shop, staffPath);
  await staffPage.getByText('Refund an amount').click();
  await staffPage.getByLabel('For', { exact: true }).selectOption(order.lines[0].lineId);
  await fillFields(staffPage, { 'Amount inc VAT (£)': '6000', Reason: 'Dented side panel' });
  await pressButton(staffPage, 'Send refund');
  await expect(staffPage.getByRole('alert')).toContainText('more than the £1,200.00 left');
  await fillFields(staffPage, { 'Amount inc VAT (£)': '60.00' });
  await pressButton(staffPage, 'Send refund');
  await expect(staffPage.getByRole('row', { name: /Credit note CN-/ })).toContainText('Dented side panel');

  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await expect(page.getByText('Refunded £60.00')).toBeVisible();
});
