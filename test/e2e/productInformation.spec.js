import { readSuccessBody } from '../support/apiClient.js';
import { createProduct } from '../support/factories.js';
import { getScreen, pressButton } from './support/app.js';
import { getHeading, getProductCards } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';

const FILE_ORIGIN = 'https://files.example.test';
const IMAGE = {
  contentType: 'image/svg+xml',
  body: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
};

test.beforeEach(({ context }) => context.route(`${FILE_ORIGIN}/*`, (route) => route.fulfill(IMAGE)));

test('the product page has reviews, questions, a manual and spares @tablet', async ({ page, shop }) => {
  const model = await createProduct(shop, {
    documents: [{ kind: 'manual', title: 'Operating guide', url: `${FILE_ORIGIN}/guide.pdf` }],
    faqItems: [{ question: 'Does it have a plug?', answer: 'Yes, a 13 amp plug.' }],
    reviews: [5, 4, 4, 3].map((rating, index) => ({
      authorDisplay: 'Test Chef',
      rating,
      body: `Opinion ${index + 1}`,
    })),
  });
  const spare = await createProduct(shop, { type: 'spare', compatibleWith: [model.sku] });
  const screen = getScreen(page);
  await page.goto(`/p/${model.id}`);

  await expect(screen.getByText(/^Opinion/)).toHaveCount(3);
  await pressButton(page, 'Show more reviews');
  await expect(screen.getByText('Opinion 4')).toBeVisible();
  await pressButton(page, 'Does it have a plug?');
  await expect(screen.getByText('Yes, a 13 amp plug.')).toBeVisible();

  await pressButton(page, /Operating guide/);
  await expect(getHeading(page, 'Operating guide')).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByRole('link', { name: '1 spare' }).click();
  await expect(page.getByRole('heading', { name: 'Spares for this model', level: 1 })).toBeVisible();
  await getProductCards(page).filter({ hasText: spare.title }).click();
  await expect(getHeading(page, 'Fits these models')).toBeVisible();
  await expect(getProductCards(page)).toContainText([model.title]);
});

test('the gallery keeps its image through a rotation and when enlarged', async ({ page, shop }) => {
  const product = await createProduct(shop, {
    images: [1, 2, 3].map((number) => `${FILE_ORIGIN}/${number}.svg`),
  });
  async function expectSecondImage(scope) {
    const image = scope.getByRole('img', { name: 'picture 2 of 3' });
    await expect(image).toBeVisible();
    await expect(image).toBeInViewport({ ratio: 0.95 });
  }
  await page.goto(`/p/${product.id}`);
  await pressButton(page, 'Show picture 2');
  await expectSecondImage(page);
  await page.setViewportSize({ width: 700, height: 844 });
  await expectSecondImage(page);
  await pressButton(page, 'Enlarge picture');
  await expectSecondImage(page.getByRole('dialog'));
  await pressButton(page, 'Close pictures');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the gallery falls back to the card image, and retries when the connection returns', async ({
  page,
  context,
  shop,
}) => {
  const { items } = await readSuccessBody(shop.guest.get('/products', { q: 'ASH-R6G' }));
  const image = page.getByRole('img', { name: 'picture 1 of' }).last();
  await page.route(/size=full/, (route) => route.abort());
  await page.goto(`/p/${items[0].id}`);
  await expect(image).toHaveAttribute('src', /size=card/);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  await page.unroute(/size=full/);
  await context.setOffline(true);
  await expect(getScreen(page).getByRole('alert')).toContainText("You're offline");
  await context.setOffline(false);
  await expect(image).toHaveAttribute('src', /size=full/);
});

test("Help shows the shop's questions, hours and policies, and dials and emails", async ({ page, shop }) => {
  const { contact, faqItems, policies } = await readSuccessBody(shop.guest.get('/shop'));
  const { topic, question, answer } = faqItems.at(-1);
  const screen = getScreen(page);
  await page.goto('/');
  await pressButton(page, /Help and contact/);
  await expect(screen.getByText(contact.openingHours[0])).toBeVisible();
  await screen.locator('[aria-pressed]').getByText(topic, { exact: true }).click();
  await pressButton(page, question);
  await expect(screen.getByText(answer)).toBeVisible();
  await screen.getByRole('button', { name: policies[0].title, exact: true, expanded: false }).click();
  await expect(screen.getByText(policies[0].body)).toBeVisible();

  await page.evaluate(() => {
    const openedUrls = (globalThis.openedUrls = []);
    window.open = (url) => void openedUrls.push(url);
    navigation.addEventListener('navigate', (event) => {
      openedUrls.push(event.destination.url);
      event.preventDefault();
    });
  });
  await pressButton(page, /^Call us/);
  await pressButton(page, /^Email us/);
  await expect
    .poll(() => page.evaluate(() => globalThis.openedUrls))
    .toEqual([`tel:${contact.phone.replaceAll(' ', '')}`, `mailto:${contact.email}`]);
});
