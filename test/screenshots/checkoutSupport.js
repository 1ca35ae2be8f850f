import { getDefaultSelections } from '../../domain/catalogue/options/model/selections.js';
import { expectText } from '../e2e/support/checkout.js';
import { expect } from '../e2e/support/fixtures.js';
import { readSuccessBody } from '../support/apiClient.js';
import { buildRequestLine } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';

export async function buildDemoLine(shop, sku, selections = [], qty = 1) {
  const { items } = await readSuccessBody(shop.guest.get('/products', { q: sku }));
  const product = await readSuccessBody(shop.guest.get(`/products/${items[0].id}`));
  return buildRequestLine(product, qty, [...getDefaultSelections(product), ...selections]);
}

export async function captureText(page, text, name) {
  await expectText(page, text);
  await captureScreen(page, name);
}

export async function captureSheet(page, name) {
  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
  await captureScreen(page, name);
}
