import { createCustomer, createProduct } from '../support/factories.js';
import { buildGoodsLine, createHob } from '../support/goods.js';
import { SUITE } from '../support/optionProducts.js';
import { fillFields, getScreen, openAsCustomer, pressButton } from './support/app.js';
import { chooseInSheet, chooseRadio, expectText, getGroup } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { getAddon, getPicker, openStep } from './support/options.js';
import { createCafeOwner } from './support/sites.js';

const getKitchenCheck = (page) => getScreen(page).getByTestId('kitchen-check');

test('a kitchen described from the product page marks its gas, and a mismatch offers the switch', async ({
  page,
  shop,
}) => {
  const customer = await createCustomer(shop, { address: { name: 'Leeds café' } });
  await openAsCustomer(page, customer, `/p/${(await createHob(shop)).id}`);
  await pressButton(page, 'Add its gas, supply and doorway');
  await pressButton(page, 'LPG');
  await pressButton(page, 'Save kitchen');
  await expect(page.getByRole('option', { name: /^LPG.*Matches Leeds café/ })).toBeEnabled();
  await expect(getPicker(page, 'Gas type')).toHaveValue('');

  await getPicker(page, 'Gas type').selectOption('natural');
  await pressButton(page, 'This runs on natural gas, but Leeds café has LPG.');
  await expect(getKitchenCheck(page)).toBeInViewport({ ratio: 0.9 });
  await pressButton(page, 'Switch to LPG +£420.00 ex VAT');
  await expect(getPicker(page, 'Gas type')).toHaveValue('lpg');
  await expect(getKitchenCheck(page)).toContainText('Right gas');
});

test('the basket is checked against the chosen site, and a line is switched in place @tablet', async ({
  page,
  shop,
}) => {
  const { openWithBasket } = await createCafeOwner(shop, { gasType: 'lpg' });
  const hob = await createHob(shop);
  await openWithBasket(page, '/basket', [buildGoodsLine(hob, 2, 'natural')]);
  await pressButton(getKitchenCheck(page), /^Leeds café/);
  await chooseInSheet(page, 'York café');
  await expect(getGroup(page, hob.title)).toContainText('This runs on natural gas, but York café has LPG.');
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeEnabled();
  await pressButton(page, /^Switch to LPG/);
  await expect(getGroup(page, hob.title)).toContainText(/-P.*LPG.*2 × £2,784\.99/);
  await expect(getKitchenCheck(page)).toContainText('No problems found');
});

test('a guest’s build is checked against a wall length, which its draft keeps @tablet', async ({
  page,
  shop,
}) => {
  await page.goto(`/configure/${(await createProduct(shop, SUITE)).id}`);
  await pressButton(page, 'Add your wall length');
  await fillFields(page, { 'Wall length (mm)': '1.1' });
  await pressButton(page, 'Save wall length');
  await expect(page.getByRole('alert')).toContainText('whole millimetres');
  await fillFields(page, { 'Wall length (mm)': '1,000 mm' });
  await pressButton(page, 'Save wall length');
  await expectText(page, /Wall length 1000\smm/);
  await page.reload();

  await openStep(page, 'Modules');
  await chooseRadio(page, 'Four burners');
  await getAddon(page, 'Electric fryer').click();
  await expect(getKitchenCheck(page)).toContainText('This is 200 mm too wide for your 1000 mm wall.');
  await pressButton(page, /^Remove Electric fryer/);
  await expect(getKitchenCheck(page)).toContainText('Fits the wall');
});
