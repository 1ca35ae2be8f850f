import { createCustomer, createProduct, saveCard } from '../support/factories.js';
import { SUITE } from '../support/optionProducts.js';
import { getScreen, pressButton, reloadAtUrl, submitSignIn } from './support/app.js';
import {
  chooseRadio,
  expectText,
  getGroup,
  listOrders,
  openOtherDevice,
  pressPay,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { expectRunningTotal, getAddon, shareItem } from './support/options.js';

async function startSuite(page, shop, gasType) {
  const product = await createProduct(shop, SUITE);
  await page.goto(`/p/${product.id}`);
  await pressButton(page, 'Configure');
  await chooseRadio(page, gasType);
  await pressButton(page, 'Next');
  return product;
}

test('acceptance 7: a choice is disabled while a selection excludes it', async ({ page, shop }) => {
  await startSuite(page, shop, 'No gas supply');
  const burners = page.getByRole('radio', { name: 'Four burners' });
  await expect(burners).toBeDisabled();
  await expectText(page, 'Not available with No gas supply (Gas type). You told us this kitchen has no gas.');
  await pressButton(page, 'Previous');
  await chooseRadio(page, 'LPG');
  await pressButton(page, 'Next');
  await expect(burners).toBeEnabled();
});

test('a switch clears the gas type, and the basket waits until it is chosen again', async ({
  page,
  shop,
}) => {
  await startSuite(page, shop, 'No gas supply');
  await pressButton(page, 'Next');
  await expect(getScreen(page).getByRole('alert')).toContainText('Choose Hob.');
  await pressButton(page, 'Switch to this: Four burners');
  await pressButton(page, 'Make these changes');
  await expect(page.getByRole('button', { name: 'Step 1, Services, needs attention' })).toBeVisible();
  await pressButton(page, /^Step 4, Review/);
  await pressButton(page, 'Add to basket');
  await expectText(page, 'Step 1 of 4');
  await expect(getScreen(page).getByRole('alert')).toContainText('Choose Gas type.');
});

test('a second tap keeps a selected card, and Clear deselects it', async ({ page, shop }) => {
  await startSuite(page, shop, 'LPG');
  await chooseRadio(page, 'Four burners');
  await chooseRadio(page, 'Four burners');
  await expectRunningTotal(page, '£3,560.00');
  await pressButton(page, 'Clear Hob');
  await expectRunningTotal(page, '£1,060.00');
});

test('from the review, Next visits each unfinished step and then returns', async ({ page, shop }) => {
  await page.goto(`/configure/${(await createProduct(shop, SUITE)).id}`);
  await pressButton(page, /^Step 4, Review/);
  await pressButton(page, 'Add to basket');
  await chooseRadio(page, 'LPG');
  await pressButton(page, 'Next');
  await chooseRadio(page, 'Four burners');
  await pressButton(page, 'Review');
  await expect(getScreen(page)).toContainText(/Base price, ex VAT£1,000\.00.*\+£60\.00.*\+£2,500\.00/);
});

test('the drawing and totals follow the modules, and the draft survives a restart @tablet', async ({
  page,
  shop,
}) => {
  await startSuite(page, shop, 'LPG');
  await chooseRadio(page, 'Four burners');
  await getAddon(page, 'Electric fryer').click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Previous');
  await pressButton(page, 'Back');
  await expectText(page, '£5,060.00 ex VAT so far.');
  await reloadAtUrl(page, '**/p/*');
  await pressButton(page, /Continue your build/);

  await expectText(page, 'Step 2 of 4');
  await expect(page.getByRole('button', { name: 'Step 3, Base, done' })).toBeVisible();
  await expect(page.getByTestId('configuration-totals')).toContainText(/1200 mm.*9 kW.*28 kW/);
  const modules = page.getByRole('img', { name: /^Scale drawing/ }).getByTestId('drawn-module');
  await expect(modules).toHaveCount(2);
  const [hobWidth, fryerWidth] = await modules.evaluateAll((shapes) =>
    shapes.map((shape) => shape.getBoundingClientRect().width),
  );
  expect(hobWidth / fryerWidth).toBeCloseTo(2);

  await pressButton(page, 'Start again');
  await pressButton(page, 'Clear my choices');
  await expectRunningTotal(page, '£1,000.00');
  await pressButton(page, 'Back');
  await expectText(page, 'Build it step by step');
});

test('a shared configuration goes from a guest to a paid order with the same choices @tablet', async ({
  page,
  shop,
  browser,
}) => {
  const { sku } = await startSuite(page, shop, 'LPG');
  await chooseRadio(page, 'Four burners');
  await pressButton(page, 'Next');
  await pressButton(page, 'Review');
  await expectRunningTotal(page, '£3,560.00');
  const link = await shareItem(page);
  await createProduct(shop, { ...SUITE, sku, priceExVatPence: 110_000 });

  const guestPage = await openOtherDevice(browser, shop);
  await guestPage.goto(link.href);
  await expect(guestPage.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `hobandhatch:/${link.pathname}`,
  );
  await guestPage.goto(link.pathname);
  await expectRunningTotal(guestPage, '£3,660.00');
  await expectText(guestPage, 'These choices were shared with you.');
  await pressButton(guestPage, 'Add to basket');
  await pressButton(getGroup(guestPage, SUITE.title), /^Edit/);
  await pressButton(guestPage, 'Edit Base');
  await chooseRadio(guestPage, 'Castors');
  await pressButton(guestPage, 'Review');
  await pressButton(guestPage, 'Update basket');
  await expect(getGroup(guestPage, SUITE.title)).toContainText('Castors');

  const customer = await createCustomer(shop);
  await saveCard(customer);
  await pressButton(guestPage, 'Checkout');
  await submitSignIn(guestPage, customer);
  await pressPay(guestPage);
  await waitForConfirmation(guestPage);
  const selections = ['LPG', 'Four burners', 'Castors'].map((label) => ({ label }));
  expect(await listOrders(customer)).toMatchObject([
    { status: 'paid', lines: [{ sku: `${sku}-P`, unitExVatPence: 373_500, selections }] },
  ]);
  await guestPage.context().close();
});

test('a product is shared by its own link, and an unknown code is no longer available', async ({
  page,
  shop,
}) => {
  const { id } = await createProduct(shop);
  await page.goto(`/p/${id}`);
  expect((await shareItem(page)).href).toBe(`${shop.url}/p/${id}`);
  await page.goto('/c/unknown');
  await expectText(page, 'Item no longer available');
});
