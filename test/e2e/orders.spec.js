import { toUkTime } from '../../domain/platform/ukTime.js';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../support/factories.js';
import { placeTestOrder } from '../support/orders.js';
import { createPurchase, listOrderCharges, submitDecision } from '../support/payments.js';
import { advanceOrder, createStaffClient } from '../support/staffClient.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function confirmCancellation(page) {
  await pressButton(getScreen(page), 'Cancel order');
  await pressButton(page.getByRole('dialog'), 'Cancel order');
}

test('the history is filtered by status and searched by item @tablet', async ({ page, shop }) => {
  const { customer, order, cancelOrder } = await placeTestOrder(shop, { product: { title: 'Panini grill' } });
  await cancelOrder();
  const openOrder = await createPaidOrder(customer, [buildRequestLine(await createProduct(shop))]);
  await openAsCustomer(page, customer, '/orders');
  const orderNumbers = getScreen(page).getByText(/^HH-\d+$/);
  await expect(orderNumbers).toHaveText([openOrder.number, order.number]);

  await pressButton(page, 'In progress (1)');
  await expect(orderNumbers).toHaveText([openOrder.number]);
  await page.getByRole('searchbox', { name: 'Search your orders' }).fill('panini');
  await expect(page.getByText('No orders match')).toBeVisible();
  await pressButton(page, 'All');
  await expect(orderNumbers).toHaveText([order.number]);
});

test('cancelling a paid order shows its refund and credit note, and updates the history', async ({
  page,
  shop,
}) => {
  const { customer, order } = await placeTestOrder(shop);
  await openAsCustomer(page, customer, '/orders');
  await pressButton(page, new RegExp(order.number));
  await expect(getScreen(page).getByText('Visa ending 4242')).toBeVisible();
  await confirmCancellation(page);

  await expect(getScreen(page).getByText('Refunded £1,200.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /Credit note CN-/ })).toBeVisible();
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 120_000 }]);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: order.number })).toContainText('Cancelled');
});

test('a cancellation that comes too late is explained', async ({ page, shop }) => {
  const { customer, order } = await placeTestOrder(shop);
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await advanceOrder(await createStaffClient(shop), order, ['processing']);
  await confirmCancellation(page);
  await expect(page.getByText("We've already started on this order")).toBeVisible();
  await pressButton(page, 'OK');
  await expect(page.getByRole('heading', { name: 'Being prepared' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);
});

test('an ordered item opens its product', async ({ page, shop }) => {
  const { customer, order, product } = await placeTestOrder(shop);
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await page.getByRole('link', { name: product.title }).click();
  await expect(page.getByRole('heading', { name: product.title })).toBeVisible();
});

test('an arrival estimate is no longer shown once its day has passed', async ({ page, shop }) => {
  const { customer, order } = await placeTestOrder(shop);
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await expect(page.getByText(/^Expected on/)).toBeVisible();
  await page.clock.setSystemTime(toUkTime(order.estimatedArrivalDate).plus({ days: 1 }).toJSDate());
  await page.reload();
  await expect(page.getByText("We'll email you when it's on its way.")).toBeVisible();
});

test('a pending order is paid from its screen', async ({ page, shop }) => {
  const { customer, order, getOrder, listCharges } = await createPurchase(shop);
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await pressButton(page, 'Continue to pay £1,200.00');
  await pressButton(page, 'Pay £1,200.00');
  await expect.poll(async () => (await getOrder()).status).toBe('paid');
  expect(await listCharges()).toMatchObject([{ amountPence: 120_000 }]);
});

test('an open iwocaPay application shows until it is approved', async ({ page, shop }) => {
  const { customer, order, payOrder } = await createPurchase(shop);
  const { actionUrl } = (await payOrder({ method: 'payLater' })).body;
  await submitDecision(actionUrl, 'hold');
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await expect(page.getByText("Your iwocaPay payment isn't finished")).toBeVisible();
  await submitDecision(actionUrl, 'approve');
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
});

test('a listed order opens offline, with its actions disabled', async ({ page, context, shop }) => {
  const { customer, order } = await placeTestOrder(shop);
  await openAsCustomer(page, customer, '/orders');
  await expect(page.getByText(order.number)).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, new RegExp(order.number));
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
});

test("a link to another account's order shows nothing of it", async ({ page, shop }) => {
  const { order } = await placeTestOrder(shop);
  await openAsCustomer(page, await createCustomer(shop), `/orders/${order.id}`);
  await expect(page.getByText("We couldn't find that order")).toBeVisible();
});
