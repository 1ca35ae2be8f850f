import { dropDatabase } from '../../dev/server/databases.js';
import { readSuccessBody } from '../support/apiClient.js';
import { listOrderCharges } from '../support/payments.js';
import { startDevServerProcess } from '../upgrade/devServerProcess.js';
import {
  deviceStorage,
  records,
  restoreReleaseDatabase,
  startUpgradedShop,
} from '../upgrade/releaseFixture.js';
import { getScreen, pressButton, submitSignIn } from './support/app.js';
import { choosePayment, expectText, listOrders, pressPay, waitForConfirmation } from './support/checkout.js';
import { expect, test as baseTest } from './support/fixtures.js';

/** Returns a `test` whose shop comes from `provideShop(environment, provide)`. */
function createTest(provideShop) {
  return baseTest.extend({
    shop: [
      ({}, provide) => provideShop({ WEB_APP_ORIGINS: process.env.WEB_APP_URL }, provide),
      { scope: 'worker' },
    ],
  });
}

const test = createTest(async (environment, provide) => {
  const shop = await startUpgradedShop({ environment });
  await provide(shop);
  await shop.stop();
});

const devServerTest = createTest(async (environment, provide) => {
  const databaseUrl = await restoreReleaseDatabase();
  try {
    const shop = await startDevServerProcess({ ...environment, DATABASE_URL: databaseUrl });
    // That process runs on the system clock.
    await provide({ ...shop, clock: { resetTime() {} } });
    await shop.stop();
  } finally {
    await dropDatabase(databaseUrl);
  }
});

async function openOnReleaseDevice(page, path) {
  await page.clock.setSystemTime(new Date(records.capturedAt).getTime() + 5 * 60_000);
  await page.goto('/metadata.json');
  await page.evaluate((entries) => void Object.assign(localStorage, entries), deviceStorage);
  await page.goto(path);
}

test("1.0.0's configurator draft, comparison and wishlist open", async ({ page }) => {
  await openOnReleaseDevice(page, `/p/${records.products.suite}`);
  await expectText(page, '£5,060.00');
  await pressButton(page, /Continue your build/);
  await expect(page.getByRole('radio', { name: 'Four burners' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Electric fryer' })).toBeChecked();

  for (const path of ['/compare', '/wishlist']) {
    await page.goto(path);
    await expectText(page, 'Brixel six-burner hob, natural gas');
    await expectText(page, 'Brixel six-burner hob, LPG');
  }
});

test("1.0.0's form draft is sent with its text and photo", async ({ page, shop }) => {
  const description = 'The left pan support is cracked.';
  await openOnReleaseDevice(page, `/forms/new?orderId=${records.orders.delivered}&kind=damage`);
  await expect(getScreen(page).getByLabel('Description')).toHaveValue(description);
  await pressButton(page, 'Send damage report');
  await expectText(page, 'We have your form');
  expect((await readSuccessBody(shop.customers.cafe.get('/forms'))).items).toMatchObject([
    { description, line: { sku: 'HB6301' }, photoKeys: [expect.any(String)] },
  ]);
});

// After this test the stored device would open on the news that its order is paid, so it comes last.
test("1.0.0's unfinished checkout is paid once, and leaves no pending order", async ({ page, shop }) => {
  await openOnReleaseDevice(page, '/basket');
  await expectText(page, 'Brixel six-burner hob, LPG');
  await pressButton(page, 'Checkout');
  await choosePayment(page, /4242/);
  await pressPay(page);
  await waitForConfirmation(page);

  const orders = (await listOrders(shop.customers.cafe)).filter(({ totals }) => totals.total === 350_400);
  const charges = await Promise.all(orders.map((order) => listOrderCharges(shop, order)));
  expect(orders.map(({ status }) => status).filter((status) => status !== 'cancelled')).toEqual(['paid']);
  expect(charges.flat()).toMatchObject([{ amountPence: 350_400 }]);
});

devServerTest(
  "on 1.0.0's database, the dev server sells a configured product to a card saved then",
  async ({ page, shop }) => {
    await page.goto('/wishlist');
    await pressButton(getScreen(page), 'Sign in');
    await submitSignIn(page, records.customers.cafe);
    await expectText(page, 'Brixel oven range');

    await page.goto(`/c/${records.shareCodes.range}`);
    await pressButton(page, /^Add to basket/);
    await page.goto('/basket');
    await expectText(page, 'Castors');
    await pressButton(page, 'Checkout');
    await expectText(page, 'Café card');
    await pressPay(page);

    // The two hobs of the stored basket, and the range with LPG and castors.
    const amountPence = ((140_000 + 152_000 + 213_500) * 120) / 100;
    expect(await listOrderCharges(shop, { number: await waitForConfirmation(page) })).toMatchObject([
      { amountPence },
    ]);
  },
);
