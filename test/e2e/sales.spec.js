import { randomUUID } from 'node:crypto';
import { upsertOffer } from '../../server/catalogue/offers/queries.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { createHob } from '../support/goods.js';
import { disconnectDevice, getScreen, openAsCustomer, openTab, pressButton } from './support/app.js';
import { getProductCards } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { getPicker } from './support/options.js';

async function createOffer(shop, fields) {
  const id = randomUUID();
  const startsAt = shop.clock.now();
  const endsAt = new Date(startsAt.getTime() + 3_600_000);
  await upsertOffer(shop.context.pool, { id, body: 'While stocks last.', startsAt, endsAt, ...fields });
  return id;
}

test("a new offer appears on Home, and shows its variant's sale price and saving", async ({ page, shop }) => {
  const hob = await createHob(shop, { lpg: { sale: { priceExVatPence: 250_000 } } });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'See all offers' })).toBeVisible();
  await openTab(page, 'Basket');
  await createOffer(shop, { title: 'LPG week', productId: hob.variants[1].id });
  await openTab(page, 'Home');
  await pressButton(page, /^LPG week/);
  await expect(getProductCards(page)).toHaveText([/hob, LPG.*Save £284\.99Was £2,784\.99£2,500\.00/s]);
  await getProductCards(page).click();
  await expect(getPicker(page, 'Gas type')).toHaveValue('lpg');
});

test("a category's offer leads to its sale prices", async ({ page, shop }) => {
  for (const priceExVatPence of [60_000, 70_000, 80_000, 90_000])
    await createProduct(shop, { sale: { priceExVatPence } });
  await page.goto(`/offers/${await createOffer(shop, { title: 'Test week', categoryId: 'test' })}`);
  await expect(getProductCards(page)).toHaveCount(3);
  await pressButton(page, /^See all \d+ on sale/);
  await expect(page.getByRole('button', { name: 'Remove filter: On sale' })).toBeVisible();
  await expect(getProductCards(page).filter({ hasText: 'Was £1,000.00' }).first()).toBeVisible();
});

/** Sets both clocks to the last minute of a day in summer time, and returns a sale that ends with that day. */
async function prepareEndingSale(page, shop) {
  const time = '2031-06-30T22:59:00Z';
  shop.clock.setTime(time);
  await page.clock.install({ time });
  return { priceExVatPence: 80_000, endsOn: '2031-06-30' };
}

test('offline, a cached sale price ends at midnight in the UK', async ({ page, shop }) => {
  const sale = await prepareEndingSale(page, shop);
  const model = await createProduct(shop);
  const description = 'Fits every model since 2020.';
  await createProduct(shop, { type: 'spare', compatibleWith: [model.sku], sale, description });
  await page.goto(`/compatible/${model.id}`);
  await getProductCards(page).filter({ hasText: 'Save £200.00' }).click();
  await expect(getScreen(page).getByText(description)).toBeVisible();
  const unitPrice = getScreen(page).getByTestId('unit-price');
  await expect(unitPrice).toContainText('£800.00');

  await disconnectDevice(page);
  await page.clock.fastForward('01:00');
  await expect(unitPrice).toHaveText(/^£1,000\.00/);
  await pressButton(page, 'Back');
  await expect(getProductCards(page)).toContainText('£1,000.00 ex');
  await expect(getProductCards(page)).not.toContainText('Save');
});

test('offline, a sale also ends in the wishlist, and is a marked change in the basket', async ({
  page,
  shop,
}) => {
  const product = await createProduct(shop, { sale: await prepareEndingSale(page, shop) });
  const customer = await createCustomer(shop);
  await customer.post('/wishlist', { productId: product.id });
  await openAsCustomer(page, customer, '/wishlist');
  await expect(page.getByTestId('wishlist-item')).toContainText('Save £200.00');
  await pressButton(page, 'Add to basket');

  await disconnectDevice(page);
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('wishlist-item')).toContainText('£1,000.00 ex');
  await pressButton(page, 'Open basket');
  await expect(getScreen(page)).toContainText('has changed from £800.00 to £1,000.00');
  await pressButton(page, 'Accept new price');
  await expect(getScreen(page)).not.toContainText(/Save £|has changed/);
});
