import { createCompletedOrder } from '../support/customerRequests.js';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../support/factories.js';
import { createStaffClient } from '../support/staffClient.js';
import { getScreen, openAsCustomer, openTab, pressButton } from './support/app.js';
import { getHeading, getProductCards, openCategory } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';

const getSection = (page, name) => page.getByRole('group', { name, exact: true });

test('Home has eight departments, and any category is found by name @tablet', async ({ page }) => {
  await page.goto('/');
  const departments = getSection(page, 'Shop by category')
    .getByRole('button')
    .filter({ hasNotText: 'All categories' });
  await expect(departments).toHaveCount(8);
  await expect(departments.last()).toBeInViewport({ ratio: 1 });
  await openCategory(page, 'Upright fridges');
  await expect(getHeading(page, 'Upright fridges')).toBeVisible();
});

test('a customer sees the open order, and can buy a completed one again', async ({ page, shop }) => {
  const [customer, staff] = [await createCustomer(shop), await createStaffClient(shop)];
  const [pan, oven] = [await createProduct(shop), await createProduct(shop)];
  for (const qty of [1, 2])
    await createCompletedOrder({ shop, staff, customer }, [buildRequestLine(pan, qty)]);
  const openOrder = await createPaidOrder(customer, [buildRequestLine(oven)]);
  await openAsCustomer(page, customer);
  await pressButton(page, new RegExp(`^${openOrder.number}.*Expected on`));
  await expect(getScreen(page).getByRole('button', { name: 'Cancel order' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getSection(page, 'Buy again').getByText(pan.title)).toHaveText([`2 × ${pan.title}`]);
  await pressButton(page, new RegExp(`^2 × ${pan.title}`));
  await expect(page).toHaveURL(/\/reorder$/);
});

test('a changed price shows when Home is shown again', async ({ page, shop }) => {
  const fields = { sku: 'HOME-FRESH', reviews: Array(60).fill({ authorDisplay: 'Test Chef', rating: 5 }) };
  const { title } = await createProduct(shop, { ...fields, priceExVatPence: 11_100 });
  const card = getProductCards(page).filter({ hasText: title });
  await page.goto('/');
  await expect(card).toContainText('£111.00');
  await openTab(page, 'Basket');
  await createProduct(shop, { ...fields, priceExVatPence: 22_200 });
  await openTab(page, 'Home');
  await expect(card).toContainText('£222.00');
});

test('on a rotated phone, the fixed controls of Home and Search share a row', async ({ page }) => {
  async function expectSameRow(...locators) {
    const [left, right] = await Promise.all(locators.map((locator) => locator.boundingBox()));
    expect(right.y).toBeLessThan(left.y + left.height);
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/');
  await expectSameRow(
    page.getByRole('heading', { name: 'Hob & Hatch' }),
    page.getByRole('button', { name: 'Scan a barcode' }),
  );
  await page.goto('/search?q=fridge');
  await expectSameRow(page.getByRole('searchbox'), page.getByRole('button', { name: 'Filter', exact: true }));
});
