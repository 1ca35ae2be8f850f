import { fillFields, pressButton } from '../e2e/support/app.js';
import { chooseRadio, expectText } from '../e2e/support/checkout.js';
import { test } from '../e2e/support/fixtures.js';
import { findProductId, getAddon, openStep, scrollToText, shareItem } from '../e2e/support/options.js';
import { captureScreen } from './captureScreen.js';

test('cooking suite', async ({ page, shop }) => {
  await page.goto(`/p/${await findProductId(shop, 'ASH-S900')}`);
  await expectText(page, 'Build it step by step');
  await captureScreen(page, 'configurator-product');
  await pressButton(page, 'Configure');
  await chooseRadio(page, 'Against a wall');
  await captureScreen(page, 'configurator-start');
  for (const labels of [['LPG'], [/single.phase/i, 'Cold feed'], ['Six burners'], ['Gas griddle']]) {
    await pressButton(page, 'Next');
    for (const label of labels) await chooseRadio(page, label);
  }
  await captureScreen(page, 'configurator-modules');
  await pressButton(page, 'Next');
  await chooseRadio(page, /^Gas fryer/);
  await pressButton(page, 'Next');
  await getAddon(page, 'Bain-marie').click();
  await pressButton(page, 'Next');
  await chooseRadio(page, 'Cupboard doors');
  await pressButton(page, 'Next');
  for (const label of ['Wall splashback', 'Salamander']) await getAddon(page, label).click();
  await captureScreen(page, 'configurator-fittings');
  await pressButton(page, /^Add Overhead pot rack/);
  await openStep(page, 'Review');
  await captureScreen(page, 'configurator-review');
  await pressButton(page, 'Add your wall length');
  await fillFields(page, { 'Wall length (mm)': '2600' });
  await pressButton(page, 'Save wall length');
  const link = await shareItem(page);
  await scrollToText(page, 'Will it work in my kitchen?');
  await captureScreen(page, 'configurator-review-actions');
  await pressButton(page, 'Back');
  await scrollToText(page, /^SKU/);
  await captureScreen(page, 'configurator-draft');
  await page.goto(link.href);
  await captureScreen(page, 'configurator-shared-page');
  await page.goto(link.pathname);
  await expectText(page, 'These choices were shared with you.');
  await captureScreen(page, 'configurator-shared');
});

test('other configurable products', async ({ page, shop }) => {
  await page.goto(`/configure/${await findProductId(shop, 'VOL-S700')}`);
  await openStep(page, 'Hob');
  await chooseRadio(page, 'Four zones on a fan oven');
  await openStep(page, 'Finish');
  await chooseRadio(page, 'Claret');
  await captureScreen(page, 'configurator-unfinished');

  await page.goto(`/configure/${await findProductId(shop, 'CAL-C61E')}`);
  await pressButton(page, 'Next');
  await captureScreen(page, 'configurator-missing-choice');

  await page.goto(`/configure/${await findProductId(shop, 'STM-MTM')}`);
  await page.getByRole('textbox', { name: /^Width/ }).fill('1800');
  await captureScreen(page, 'configurator-table');
});
