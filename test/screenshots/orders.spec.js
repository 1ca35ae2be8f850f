import { getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { createCustomer } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';
import { createOrderHistory } from './createOrderHistory.js';

test('orders that are absent or do not load', async ({ page, shop }) => {
  await openAsCustomer(page, await createCustomer(shop), `/orders/${crypto.randomUUID()}`);
  await expect(page.getByText("We couldn't find that order")).toBeVisible();
  await captureScreen(page, 'order-not-found');

  await page.route(`${shop.url}/orders`, (route) => route.abort(), { times: 1 });
  await pressButton(page, 'See your orders');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'orders-error');
  await pressButton(page, 'Try again');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await captureScreen(page, 'orders-empty');
});

test('an order in each state', async ({ page, context, shop }) => {
  const { customer, orders } = await createOrderHistory(shop, 'kitchen@cafe.example');
  await openAsCustomer(page, customer, '/orders');
  await expect(page.getByText(orders.ready.number)).toBeVisible();
  await captureScreen(page, 'orders-history');
  await page.getByRole('searchbox').fill('salamander');
  await expect(page.getByText('No orders match')).toBeVisible();
  await captureScreen(page, 'orders-no-match');

  for (const [name, order] of Object.entries(orders).reverse()) {
    await page.goto(`/orders/${order.id}`);
    await expect(page.getByRole('heading', { name: /^HH-/ })).toBeVisible();
    await captureScreen(page, `order-${name}`);
  }
  await page.getByRole('button', { name: 'VAT invoice' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-documents');
  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-timeline');
  await pressButton(page, 'Reorder');
  await expect(getScreen(page).getByText('no longer offered')).toBeVisible();
  await captureScreen(page, 'order-reorder');

  await page.goto(`/orders/${orders.paid.id}`);
  await page.getByRole('group').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-removed-units');
  await pressButton(page, 'Cancel order');
  await page.getByRole('button', { name: 'Keep order' }).hover();
  await captureScreen(page, 'order-cancel-prompt');
  await pressButton(page, 'Keep order');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Reorder' })).toBeDisabled();
  await captureScreen(page, 'order-offline');
});
