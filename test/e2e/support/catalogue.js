import { randomInt } from 'node:crypto';
import { getScreen, pressButton } from './app.js';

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

/** Stores `products` as the compare tray, in the format that has held since release 1.0.0. Open a screen afterwards. */
export async function fillCompareTray(page, products) {
  const items = products.map(({ id, title, imageUrl }) => ({ id, title, imageUrl }));
  await page.goto('/metadata.json');
  await page.evaluate(
    (text) => localStorage.setItem('hobandhatch.compare', text),
    JSON.stringify({ state: { items }, version: 1 }),
  );
}

/** Opens the category `name` from Home. */
export async function openCategory(page, name) {
  await pressButton(page, 'All categories');
  await page.getByRole('searchbox', { name: 'Find a category' }).fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}

/** Returns a random GTIN of `length` digits with a valid check digit. */
export function generateGtin(length) {
  const digits = Array.from({ length: length - 1 }, () => randomInt(1, 10));
  const sum = digits
    .toReversed()
    .reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 3 : 1), 0);
  return [...digits, (10 - (sum % 10)) % 10].join('');
}
