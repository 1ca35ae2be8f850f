import { fillBasket } from '../support/baskets.js';
import { buildRequestLine, createCustomer, createProduct } from '../support/factories.js';
import { buildGoodsLine, buildHoseOption, createHob, createHose } from '../support/goods.js';
import { selectChoices, SUITE } from '../support/optionProducts.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expectText, getGroup } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { expandChoices, readFitterSheet, setShopTime } from './support/options.js';

test('a suite is one summary that expands to priced choices, and moves to the wishlist whole', async ({
  page,
  shop,
}) => {
  const [customer, hose] = await Promise.all([createCustomer(shop), createHose(shop)]);
  const suite = await createProduct(shop, {
    ...SUITE,
    options: [...SUITE.options, buildHoseOption(hose.sku)],
  });
  const selections = selectChoices(suite, 'lpg', 'burners', 'fryer', 'castors', 'hose');
  await fillBasket(customer, [buildRequestLine(suite, 1, selections)]);
  await openAsCustomer(page, customer, '/basket');
  const line = getGroup(page, suite.title);
  await expect(line.getByTestId('drawn-module')).toHaveCount(2);
  await expect(line).not.toContainText('Castors');
  await pressButton(line, 'Choices: 2 modules · 1200 mm wide · 5 choices');
  await expect(line).toContainText(
    new RegExp(`£1,000\\.00.*Base: Castors\\+£75\\.00.*${hose.sku}.*W 1200.*28 kW`),
  );
  expect(await readFitterSheet(page, shop.guest)).toContain('1 × Gas hose');
  await pressButton(page, 'Back');

  await page.route(`${shop.url}/wishlist`, (route) => route.fulfill({ status: 500, json: {} }));
  await pressButton(page, 'Move to wishlist');
  await pressButton(page.getByRole('dialog', { name: 'That wasn’t moved' }), 'OK');
  await page.unroute(`${shop.url}/wishlist`);
  await pressButton(line, 'Move to wishlist');
  await expectText(page, 'Your basket is empty');

  await page.goto('/wishlist');
  await expandChoices(page);
  expect(await readFitterSheet(page, customer)).toContain('Electric fryer');
});

test('the basket shows sale prices, its date and depots, and a back-order moves the date', async ({
  page,
  shop,
}) => {
  await setShopTime(page, shop);
  const customer = await createCustomer(shop);
  const natural = {
    stock: 1,
    backorderDays: 5,
    depotStock: { bristol: 1, leeds: 1 },
    sale: { priceExVatPence: 200_000 },
  };
  const hob = await createHob(shop, { natural });
  await fillBasket(customer, [buildGoodsLine(hob, 1, 'natural')]);
  await openAsCustomer(page, customer, '/basket');
  const fulfilment = getScreen(page).getByTestId('basket-fulfilment');
  await expect(fulfilment).toContainText(/Delivery Mon 11 Jan, order by 2 pm.*Collect from Leeds or Bristol/);

  await pressButton(page, 'Increase quantity');
  await expect(getGroup(page, hob.title)).toContainText(
    /Save £729\.98Was £4,729\.98Back-order, 5 working days/,
  );
  await expectText(page, 'You save £729.98');
  await expect(fulfilment).toContainText(/Delivery Mon 18 Jan.*No depot has all of this/);
});

test('opening the basket dismisses the toast that leads to it', async ({ page, shop }) => {
  await page.goto(`/p/${(await createProduct(shop)).id}`);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await pressButton(page, 'Increase quantity');
  await expectText(page, '2 × £1,000.00');
  // A retrying assertion would also pass once the toast had timed out.
  expect(await page.getByText('Added to basket').count()).toBe(0);
});
