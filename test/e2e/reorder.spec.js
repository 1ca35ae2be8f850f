import {
  buildRequestLine,
  createCustomer,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from '../support/factories.js';
import { GAS_OPTION, importProducts } from '../support/goods.js';
import { LPG_WITH_CASTORS, placeHobOrder, withdrawCastors } from '../support/orders.js';
import { createStaffClient } from '../support/staffClient.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';

/** Orders an LPG range with castors and two fryers, calls `changeCatalogue(range)`, and opens Reorder. */
async function startReorder(page, shop, changeCatalogue) {
  const customer = await createCustomer(shop);
  const range = await createProduct(shop, { title: 'Test range', options: RANGE_OPTIONS });
  const fryer = await createProduct(shop, { title: 'Test fryer' });
  const order = await createPaidOrder(customer, [
    buildRequestLine(range, 1, LPG_WITH_CASTORS),
    buildRequestLine(fryer, 2),
  ]);
  await changeCatalogue?.(range);
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await pressButton(page, 'Reorder');
  return { getBasketLines: async () => (await customer.get('/basket')).body.lines };
}

async function addWithoutWithdrawnChoice(page) {
  await pressButton(page, /without/);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Back');
}

test("reordering keeps the same choices at today's price @tablet", async ({ page, shop }) => {
  const { getBasketLines } = await startReorder(page, shop, ({ sku, title }) =>
    createProduct(shop, { sku, title, options: RANGE_OPTIONS, priceExVatPence: 110_000 }),
  );
  await expect(getScreen(page).getByText('from £1,135.00 to £1,235.00')).toBeVisible();
  await pressButton(page, 'Add to basket');
  await expect(getScreen(page).getByTestId('total')).toHaveText('£3,882.00');
  await expect.poll(getBasketLines).toMatchObject([
    { qty: 1, selections: LPG_WITH_CASTORS, unitExVatPence: 123_500 },
    { qty: 2, selections: [] },
  ]);
});

test('part of an order is reordered in another quantity', async ({ page, shop }) => {
  const { getBasketLines } = await startReorder(page, shop);
  await page.getByRole('group', { name: 'Test range' }).getByRole('checkbox').uncheck();
  await pressButton(page.getByRole('group', { name: 'Test fryer' }), 'Increase quantity');
  await pressButton(page, 'Add to basket');
  await expect.poll(getBasketLines).toMatchObject([{ qty: 3, selections: [] }]);
});

test('a withdrawn choice is named, and its item is left out only after confirmation', async ({
  page,
  shop,
}) => {
  const { getBasketLines } = await startReorder(page, shop, (range) => withdrawCastors(shop, range));
  await expect(getScreen(page).getByText('Castors (Extras) is no longer offered.')).toBeVisible();
  await pressButton(page, 'Add to basket');
  await expect(page.getByRole('dialog')).toContainText('Test range');
  await pressButton(page, 'Add the rest');
  await expect.poll(getBasketLines).toMatchObject([{ qty: 2, selections: [] }]);
});

test('choosing again keeps the choices that are still offered', async ({ page, shop }) => {
  const { getBasketLines } = await startReorder(page, shop, (range) => withdrawCastors(shop, range));
  await pressButton(page, 'Choose again');
  await expect(page.getByRole('combobox', { name: 'Gas type' })).toHaveValue('lpg');
  await addWithoutWithdrawnChoice(page);
  await expect(getScreen(page).getByText('In your basket with your new choices.')).toBeVisible();
  await pressButton(page, 'Add to basket');
  await expect
    .poll(getBasketLines)
    .toMatchObject([{ qty: 1, selections: [{ choiceId: 'lpg' }] }, { qty: 2 }]);
});

test('choosing again for one line does not count for another line of the same product', async ({
  page,
  shop,
}) => {
  const customer = await createCustomer(shop);
  const range = await createProduct(shop, { options: RANGE_OPTIONS });
  const order = await createPaidOrder(customer, [
    buildRequestLine(range, 1, LPG_WITH_CASTORS.with(0, { optionId: 'gas', choiceId: 'natural' })),
    buildRequestLine(range, 1, LPG_WITH_CASTORS),
  ]);
  await withdrawCastors(shop, range);
  await openAsCustomer(page, customer, `/orders/${order.id}/reorder`);
  const getItem = (hasText) => page.getByRole('group', { name: range.title }).filter({ hasText });

  await pressButton(getItem('Natural gas'), 'Choose again');
  await expect(page.getByRole('combobox', { name: 'Gas type' })).toHaveValue('natural');
  await pressButton(page, 'Back');
  await pressButton(getItem('LPG'), 'Choose again');
  await addWithoutWithdrawnChoice(page);
  await expect(getItem('LPG')).toContainText('In your basket with your new choices.');
  await expect(getItem('Natural gas')).toContainText('no longer offered');
});

test("a variant and its linked product return at today's price and stock, without removed units", async ({
  page,
  shop,
}) => {
  const { customer, order, hose, staffPath } = await placeHobOrder(shop);
  const quantities = Object.fromEntries(order.lines.map(({ lineId }) => [`qty-${lineId}`, '1']));
  const staff = await createStaffClient(shop);
  await staff.post(`${staffPath}/removals`, { ...quantities, reason: 'Not needed' }).expect(303);
  await importProducts(shop, [{ sku: hose.sku, priceExVatPence: 6000, stock: 7 }]);

  await openAsCustomer(page, customer, `/orders/${order.id}/reorder`);
  const hobItem = page.getByRole('group', { name: 'Eight-burner hob' });
  await expect(hobItem).toContainText('from £1,100.00 to £1,120.00');
  await expect(hobItem).toContainText('Only 3 of Gas hose left');
  await expect(page.getByRole('group', { name: 'Frying pan' }).getByRole('checkbox')).not.toBeChecked();
  await pressButton(hobItem, 'Decrease quantity');
  await expect(hobItem).not.toContainText('Only 3');
  await pressButton(page, 'Add to basket');
  await expect
    .poll(async () => (await customer.get('/basket')).body.lines)
    .toMatchObject([
      { qty: 1, variantId: order.lines[0].variantId, components: [{ sku: hose.sku, qty: 2 }] },
    ]);
});

test('products that have since joined a family are reordered as their variants', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  const natural = await createProduct(shop);
  const lpg = await createProduct(shop, { options: RANGE_OPTIONS.slice(1) });
  const order = await createPaidOrder(customer, [
    buildRequestLine(natural, 2),
    buildRequestLine(lpg, 1, LPG_WITH_CASTORS.slice(1)),
  ]);
  await importProducts(shop, [{ sku: lpg.sku, options: [] }]);
  const variants = [
    { sku: natural.sku, choiceIds: ['natural'] },
    { sku: lpg.sku, choiceIds: ['lpg'] },
  ];
  const family = await createProduct(shop, { options: [GAS_OPTION], variants });

  await openAsCustomer(page, customer, `/orders/${order.id}/reorder`);
  await pressButton(page, 'Choose again');
  await addWithoutWithdrawnChoice(page);
  await expect(getScreen(page).getByText('In your basket with your new choices.')).toBeVisible();
  await pressButton(page, 'Add to basket');
  await expect
    .poll(async () => (await customer.get('/basket')).body.lines)
    .toMatchObject([
      { productId: family.id, variantId: lpg.id, qty: 1 },
      { productId: family.id, variantId: natural.id, qty: 2 },
    ]);
});
