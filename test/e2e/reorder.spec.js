import {
  buildRequestLine,
  createCustomer,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from '../support/factories.js';
import { LPG_WITH_CASTORS, withdrawCastors } from '../support/orders.js';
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
