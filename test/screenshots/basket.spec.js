import { addDefaultSelections } from '../../domain/catalogue/options/addDefaultSelections.js';
import { createChoiceSelection, listChoices } from '../../domain/catalogue/options/model/selections.js';
import { openAsCustomer, pressButton } from '../e2e/support/app.js';
import { expectText, getGroup } from '../e2e/support/checkout.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { expandChoices, findProductId, scrollToText } from '../e2e/support/options.js';
import { readSuccessBody } from '../support/apiClient.js';
import { fillBasket } from '../support/baskets.js';
import { buildRequestLine, createCustomer } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';

const SUITE_LABELS = [
  /^Against a wall/,
  /^LPG/,
  /single.phase/i,
  /^Cold feed/,
  /^Six burners/,
  /^Gas griddle/,
  /^Gas fryer/,
  /^Cupboard doors/,
];

async function buildLineByLabels(shop, sku, qty, labels) {
  const product = await readSuccessBody(shop.guest.get(`/products/${await findProductId(shop, sku)}`));
  const selections = labels
    .map((label) => listChoices(product).find(({ choice }) => label.test(choice.label)))
    .map(({ option, choice }) => createChoiceSelection(option, choice));
  return buildRequestLine(product, qty, addDefaultSelections(product, selections));
}

test('configured items in the basket and wishlist', async ({ page, shop }) => {
  const customer = await createCustomer(shop, { address: { name: 'Leeds café', gasType: 'lpg' } });
  const lines = [
    await buildLineByLabels(shop, 'ASH-S900', 1, SUITE_LABELS),
    await buildLineByLabels(shop, 'BRZ-GG', 2, [/^900/, /^Natural gas/, /hose/i]),
    await buildLineByLabels(shop, 'ISB-UR140', 1, []),
  ];
  const basket = await fillBasket(customer, lines);
  for (const line of [...lines].reverse()) await readSuccessBody(customer.post('/wishlist', line));
  await openAsCustomer(page, customer, '/basket');
  await expectText(page, 'may not work there');
  await captureScreen(page, 'basket-configured');
  await expandChoices(getGroup(page, basket.lines[0].title));
  await captureScreen(page, 'basket-expanded');
  await scrollToText(page, basket.lines[1].title);
  await captureScreen(page, 'basket-mismatch');
  await pressButton(page, /^Switch to LPG/);
  await expectText(page, 'No depot has all of this');
  await scrollToText(page, /^Delivery .*order by/);
  await captureScreen(page, 'basket-delivery');
  await pressButton(page, /^Lease from/);
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'basket-lease-costs');

  await page.goto('/wishlist');
  await expectText(page, basket.lines[0].title);
  await captureScreen(page, 'wishlist-configured');
});
