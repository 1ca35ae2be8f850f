import { readSuccessBody } from '../../support/apiClient.js';
import { getScreen, pressButton } from './app.js';
import { expect } from './fixtures.js';

export function getPicker(page, optionName) {
  return page.getByRole('combobox', { name: optionName });
}

export function getAddon(page, label) {
  return page.getByRole('checkbox', { name: label });
}

/** Makes the choices that bring the DISHWASHER fixture to £2,270.00 ex VAT. */
export async function chooseThreePhaseWithPump(page) {
  await getPicker(page, 'Electrical supply').selectOption('three-phase');
  await getAddon(page, 'Drain pump').check();
}

export function expectRunningTotal(page, text) {
  return expect(getScreen(page).getByTestId('running-total')).toContainText(text);
}

/** Presses Share, and returns the link that the share sheet received. */
export async function shareItem(page) {
  await pressButton(page, 'Share');
  const dialog = page.getByRole('dialog', { name: /^Share / });
  const url = await dialog.getByRole('paragraph').textContent();
  await pressButton(dialog, 'Close');
  return new URL(url);
}

export async function findProductId(shop, q) {
  const { items } = await readSuccessBody(shop.guest.get('/products', { q, type: 'product' }));
  return items[0].id;
}

export function scrollToText(page, text) {
  return getScreen(page)
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export function openStep(page, title) {
  return pressButton(page, new RegExp(`^Step \\d+, ${title},`));
}

export function expandChoices(scope) {
  return pressButton(scope, /^Choices: /);
}
