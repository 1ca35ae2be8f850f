import { buildRequestLine, createCustomer, createPaidOrder } from '../support/factories.js';
import { getScreen, pressButton } from './support/app.js';
import {
  chooseDepot,
  expectOneCharge,
  expectText,
  getGroup,
  openCheckout,
  pressPay,
  waitForConfirmation,
} from './support/checkout.js';
import { expect, test } from './support/fixtures.js';

const getDepotNames = (page) => getScreen(page).getByRole('heading', { level: 2 });

test('acceptance 10: with location denied, depots are alphabetical and directions open the maps app', async ({
  page,
  shop,
  context,
}) => {
  await context.grantPermissions([]);
  await openCheckout(page, shop);
  await pressButton(page, 'Click and collect');
  await pressButton(page, 'Near me');
  await expectText(page, 'your location is off');
  await expect(getDepotNames(page)).toHaveText(['Bristol', 'Glasgow', 'Leeds', 'London Park Royal']);

  await page.evaluate(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await pressButton(getGroup(page, 'Leeds'), 'Get directions');
  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toBe('https://maps.apple.com/?daddr=53.7811,-1.5312&dirflg=d');
});

test('with location granted, a guest sees depots by distance, and a marker shows its depot', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5074, longitude: -0.1278 });
  await page.goto('/depots');
  await expect(getDepotNames(page)).toHaveText(['London Park Royal', 'Bristol', 'Leeds', 'Glasgow']);
  await expect(getGroup(page, 'London Park Royal')).toContainText('6.4 miles');

  await expect(getGroup(page, 'Glasgow')).not.toBeInViewport();
  await pressButton(page, /Glasgow/);
  await expect(getGroup(page, 'Glasgow')).toBeInViewport();
});

test('a depot that sells out is refused with the line marked, and another is offered', async ({
  page,
  shop,
}) => {
  const { customer, product } = await openCheckout(page, shop, {
    qty: 2,
    product: { depotStock: { leeds: 2, bristol: 5 } },
  });
  await chooseDepot(page, 'Leeds');
  await expect(page.getByRole('button', { name: 'Pay £2,400.00' })).toBeEnabled();
  await createPaidOrder(await createCustomer(shop), [buildRequestLine(product, 2)], {
    fulfilment: 'collect',
    depotId: 'leeds',
  });

  await pressPay(page);
  await expect(getGroup(page, product.title)).toContainText('out of stock at this depot');
  await pressButton(page, 'Choose another depot');
  await expect(getGroup(page, 'Leeds')).toContainText('out of stock');
  await expect(getGroup(page, 'Leeds').getByRole('button', { name: 'Collect here' })).toBeDisabled();
  await pressButton(getGroup(page, 'Bristol'), 'Collect here');
  await pressButton(page, 'Checkout');
  await pressPay(page);
  await waitForConfirmation(page);
  await expectText(page, 'Bristol depot');
  await expectOneCharge(shop, customer, 240_000);
});
