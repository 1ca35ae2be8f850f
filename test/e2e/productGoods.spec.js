import { createCustomer, createProduct } from '../support/factories.js';
import { createHob, createHose, generateSku } from '../support/goods.js';
import { GRIDDLE } from '../support/optionFamilies.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expectText } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import { expectRunningTotal, getAddon, getPicker, getPriceCard, setShopTime } from './support/options.js';

function createGriddle(shop) {
  const sku = generateSku('GRIDDLE');
  const variants = GRIDDLE.variants.map((variant) => ({
    ...variant,
    sku: `${sku}-${variant.sku}`,
    documents: [
      { kind: 'manual', title: `Manual ${variant.sku}`, url: 'https://files.example.test/manual.pdf' },
    ],
  }));
  return createProduct(shop, { ...GRIDDLE, sku, priceExVatPence: undefined, variants });
}

test('each choice has its price and stock, and the facts follow the variant offline', async ({
  page,
  shop,
  context,
}) => {
  await setShopTime(page, shop);
  const { id, sku } = await createGriddle(shop);
  await page.goto(`/p/${id}`);
  await expect(getPriceCard(page)).toContainText(
    /From £950\.00.*Collect from.*W 600–1200.*Natural gas or LPG/,
  );
  await context.setOffline(true);

  await getPicker(page, 'Size').selectOption('narrow');
  await expect(getPicker(page, 'Fuel').getByRole('option')).toHaveText([
    'Choose…',
    'Natural gas (+£50.00 · In stock · At 2 depots)',
    'LPG (No extra cost · Back-order, 5 working days · Delivery only)',
  ]);
  await getPicker(page, 'Fuel').selectOption('natural');
  await expectText(page, /Also: LPG \(£50\.00\sless; Back-order, 5 working days\)/);
  await expect(getPriceCard(page)).toContainText(
    /£1,000\.00.*Delivery Tue 12 Jan, order by 2 pm.*Collect from Bristol or Leeds.*W 600 .*Natural gas · 11 kW.*2 years/,
  );

  await getPicker(page, 'Fuel').selectOption('lpg');
  await expect(getPriceCard(page)).toContainText(/Delivery Tue 19 Jan.*Back-order.*Delivery only/);
  await expect(page.getByTestId('sku')).toHaveText(`${sku}-GR6301`);
  await expectText(page, 'Manual GR6301');

  await expect(page.getByRole('option', { name: /^Wide/ })).toBeDisabled();
  await expectText(page, 'Wide: Not available with LPG (Fuel).');
  await pressButton(page, 'Switch to this: Wide');
  await pressButton(page, 'Make these changes');
  await expect(getPriceCard(page)).toContainText(
    /£1,800\.00.*None left for delivery.*Collect from Bristol.*W 1200/,
  );
});

test('a sold-out variant or linked product stays selectable and leads to a quote', async ({ page, shop }) => {
  const hose = await createHose(shop, { stock: 0 });
  const hob = await createHob(shop, { lpg: { stock: 0 }, hose });
  const addButton = page.getByRole('button', { name: 'Add to basket' });
  await openAsCustomer(page, await createCustomer(shop), `/p/${hob.id}`);
  await getPicker(page, 'Gas type').selectOption('lpg');
  await expect(addButton).toHaveCount(0);
  await getPicker(page, 'Gas type').selectOption('natural');
  await expect(addButton).toBeEnabled();
  await getAddon(page, /Gas hose Sold out/).check();
  await expect(addButton).toHaveCount(0);
  await pressButton(page, 'Request a quote');
  await expectText(page, `Fitting: Gas hose (${hose.sku})`);
  await expect(getScreen(page).getByText('Gas hose')).toHaveCount(1);
});

test('the route opens with the choices of a variant’s id or of its selections', async ({ page, shop }) => {
  const hob = await createHob(shop);
  const selections = JSON.stringify([{ optionId: 'gas', choiceId: 'natural' }]);
  const expectedChoiceIds = {
    [`/p/${hob.variants.find(({ sku }) => sku.endsWith('-P')).id}`]: 'lpg',
    [`/p/${hob.id}?${new URLSearchParams({ selections })}`]: 'natural',
    [`/p/${hob.id}?selections=%7B`]: '',
  };
  for (const [path, choiceId] of Object.entries(expectedChoiceIds)) {
    await page.goto(path);
    await expect(getPicker(page, 'Gas type')).toHaveValue(choiceId);
  }
});

test('a sale shows its saving and end, the lease its terms, and the date moves at the cut-off', async ({
  page,
  shop,
}) => {
  await setShopTime(page, shop);
  const sale = { priceExVatPence: 200_000, endsOn: '2027-01-31' };
  await page.goto(`/p/${(await createProduct(shop, { priceExVatPence: 250_000, sale })).id}`);
  await expect(getPriceCard(page)).toContainText(
    /Save £500\.00Was £2,500\.00 · Ends Sun 31 Jan.*Delivery Mon 11 Jan/,
  );
  await expectRunningTotal(page, '£2,000.00');
  await expect(getScreen(page).getByText('running cost')).toHaveCount(0);
  await page.clock.fastForward('05:00:00');
  await expect(getPriceCard(page)).toContainText('Delivery Tue 12 Jan, order by 2 pm Mon 11 Jan');

  await pressButton(page, /^Lease from £10\.89 a week/);
  await expect(page.getByRole('dialog')).toContainText(
    /subject to status.*24 months£99\.60 a month.*£2,390\.40 in total/,
  );
});

test('the nearest depot with stock is named once the position is known', async ({ page, shop, context }) => {
  const product = await createProduct(shop, { depotStock: { bristol: 1, glasgow: 5, leeds: 0 } });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 55.95, longitude: -3.19 });
  await page.goto(`/p/${product.id}`);
  await pressButton(page, 'Add to basket');
  await pressButton(page, 'Open basket');
  await pressButton(page, 'Collect from Bristol or Glasgow');
  await expectText(page, 'Nearest first');
  await pressButton(page, 'Back');
  await getScreen(page).getByText(product.title).click();
  await pressButton(page, /^Collect from Glasgow \(\d+ miles\) or Bristol/);
  await expect(page.getByRole('dialog')).toContainText(/Glasgow.*In stock.*Bristol.*Only 1 left/);
});
