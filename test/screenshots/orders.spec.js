import { getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from '../support/factories.js';
import { LEEDS_COLLECTION, LPG_WITH_CASTORS, PURCHASE_ORDER, withdrawCastors } from '../support/orders.js';
import { submitDecision } from '../support/payments.js';
import { advanceOrder, createStaffClient } from '../support/staffClient.js';
import { captureScreen } from './captureScreen.js';

/** Creates a product that borrows the title and picture of the demo product that `q` finds. */
async function createIllustratedProduct(shop, q, fields) {
  const [{ title, imageUrl }] = (await shop.guest.get('/products', { q })).body.items;
  const product = await createProduct(shop, { title, depotStock: { leeds: 20 }, ...fields });
  await shop.context.pool.query('UPDATE products SET images = $2 WHERE id = $1', [
    product.id,
    JSON.stringify([imageUrl]),
  ]);
  return product;
}

async function createOrderHistory(shop) {
  const customer = await createCustomer(shop, { company: "Łukasz's Café & Grill", isPublicSector: true });
  const staff = await createStaffClient(shop);
  const range = await createIllustratedProduct(shop, 'six-burner range', {
    options: RANGE_OPTIONS,
    priceExVatPence: 189_900,
  });
  const fryer = await createIllustratedProduct(shop, 'countertop fryer', { priceExVatPence: 21_450 });
  const lines = [buildRequestLine(range, 1, LPG_WITH_CASTORS), buildRequestLine(fryer, 2)];
  const orders = {
    completed: await createPaidOrder(customer, lines),
    cancelled: await createPaidOrder(customer, lines.slice(1)),
    application: await createOrder(customer, lines.slice(0, 1)),
    'purchase-order': await createOrder(customer, lines.slice(1), PURCHASE_ORDER),
    paid: await createPaidOrder(customer, lines),
    ready: await createPaidOrder(customer, lines.toReversed(), LEEDS_COLLECTION),
  };
  await advanceOrder(staff, orders.ready, ['readyToCollect']);
  await advanceOrder(staff, orders.completed, ['processing', 'dispatched', 'completed']);
  await staff.post(`/staff/orders/${orders.completed.id}/refunds`, {
    amount: '60',
    reason: 'Dented side panel',
  });
  await customer.post(`/orders/${orders.cancelled.id}/cancel`);
  const { body } = await customer.post(`/orders/${orders.application.id}/pay`, { method: 'payLater' });
  await submitDecision(body.actionUrl, 'hold');
  await withdrawCastors(shop, range);
  return { customer, orders };
}

test('orders in the app', async ({ page, shop }) => {
  await openAsCustomer(page, await createCustomer(shop), '/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await captureScreen(page, 'orders-empty');

  const { customer, orders } = await createOrderHistory(shop);
  await openAsCustomer(page, customer, '/orders');
  await expect(page.getByText(orders.ready.number)).toBeVisible();
  await captureScreen(page, 'orders-history');
  for (const [name, order] of Object.entries(orders)) {
    await page.goto(`/orders/${order.id}`);
    await expect(page.getByRole('heading', { name: order.number })).toBeVisible();
    await captureScreen(page, `order-${name}`);
  }

  await page.goto(`/orders/${orders.completed.id}`);
  await page.getByRole('button', { name: 'VAT invoice' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-documents');
  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-timeline');
  await pressButton(page, 'Reorder');
  await expect(getScreen(page).getByText('no longer offered')).toBeVisible();
  await captureScreen(page, 'order-reorder');
});

test('orders in the back office', async ({ page, shop }) => {
  const { orders } = await createOrderHistory(shop);
  await page.goto(`${shop.url}/staff`);
  await captureScreen(page, 'staff-sign-in');
  const staffPage = await openBackOffice(page, shop, '/staff/orders?list=all');
  await captureScreen(staffPage, 'staff-orders');
  await staffPage.getByRole('link', { name: orders.paid.number }).click();
  await expect(staffPage.getByRole('heading', { name: 'Items' })).toBeVisible();
  await captureScreen(staffPage, 'staff-order');

  await staffPage.goto(`${shop.url}/staff/orders/${orders.completed.id}`);
  await staffPage.getByText('Refund all or part').click();
  await staffPage.getByRole('heading', { name: 'Refunds' }).scrollIntoViewIfNeeded();
  await captureScreen(staffPage, 'staff-order-refund');
});
