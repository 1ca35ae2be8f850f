import { readSuccessBody } from '../../support/apiClient.js';
import { readPdfText } from '../../support/pdf.js';
import { getScreen, pressButton } from './app.js';
import { expect } from './fixtures.js';

const FRIDAY_MORNING = '2027-01-08T10:00:00Z';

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

export function getPriceCard(page) {
  return getScreen(page).getByTestId('price-card');
}

/** Sets the clocks of the device and the server to a Friday before the order cut-off. */
export function setShopTime(page, shop) {
  shop.clock.setTime(FRIDAY_MORNING);
  return page.clock.install({ time: FRIDAY_MORNING });
}

/** Opens the fitter's sheet, and returns the text of the PDF that the app requested, as `client` reads it. */
export async function readFitterSheet(page, client) {
  const [request] = await Promise.all([
    page.waitForRequest(/\/fitter-sheet$/),
    pressButton(page, /^Fitter’s sheet/),
  ]);
  await expect(page.getByRole('button', { name: 'Share document' })).toBeVisible();
  return readPdfText(client.get(new URL(request.url()).pathname));
}
