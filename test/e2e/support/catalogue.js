import { randomInt } from 'node:crypto';
import { getScreen, pressButton } from './app.js';
import { expect } from './fixtures.js';

export function getProductCards(page) {
  return getScreen(page).getByTestId('product-card');
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function addToCompare(page, product) {
  await page.goto(`/p/${product.id}`);
  await pressButton(page, 'Add to compare');
}

export async function fillCompareTray(page, products) {
  for (const product of products) {
    await addToCompare(page, product);
    await expect(page.getByRole('button', { name: 'Remove from compare' })).toBeVisible();
  }
}

/** Returns a random GTIN of `length` digits with a valid check digit. */
export function generateGtin(length) {
  const digits = Array.from({ length: length - 1 }, () => randomInt(1, 10));
  const sum = digits
    .toReversed()
    .reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 3 : 1), 0);
  return [...digits, (10 - (sum % 10)) % 10].join('');
}
