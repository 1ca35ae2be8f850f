import { listBasketQuantities } from '../support/baskets.js';
import { pressButton } from './support/app.js';
import {
  expectText,
  listOrders,
  openCheckout,
  placePurchaseOrder,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

const KEYBOARD_HEIGHT = 340;

test('acceptance 8: only a public sector account can order by purchase order', async ({ page, shop }) => {
  const { customer } = await openCheckout(page, shop, { cardNumber: null });
  await expect(page.getByRole('radio', { name: 'PayPal' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Purchase order|Lease/ })).toHaveCount(0);

  await pressButton(page, 'Back');
  await shop.context.pool.query('UPDATE users SET is_public_sector = true WHERE id = $1', [customer.user.id]);
  await pressButton(page, 'Checkout');
  await expect(page.getByRole('radio', { name: 'Lease' })).toBeVisible();
  await placePurchaseOrder(page, ' P1 ');
  await expect(page.getByRole('alert')).toContainText('3 to 30 characters');
  await placePurchaseOrder(page, 'PO123');
  await waitForConfirmation(page);
  await expectText(page, 'Purchase order received');
  expect(await listOrders(customer)).toMatchObject([
    { status: 'pending', paymentMethod: 'purchaseOrder', poNumber: 'PO123' },
  ]);
  expect(await listBasketQuantities(customer)).toEqual([]);
});

test('the PO number and its error stay in view when the keyboard shortens the screen', async ({
  page,
  shop,
}) => {
  await openCheckout(page, shop, { cardNumber: null, customer: { isPublicSector: true } });
  const field = page.getByRole('textbox', { name: 'Purchase order number' });
  await pressButton(page, /^Place order for/);
  await expect(field).toBeFocused();

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
