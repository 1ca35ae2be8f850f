import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '../support/factories.js';
import { pressButton } from './support/app.js';
import { failNextSdkLoad, test } from './support/cardFields.js';
import { submitCardPage } from './support/checkout.js';
import { expect } from './support/fixtures.js';

test("a card is saved through PayPal's hosted fields, without a name, after mistakes and refusals", async ({
  page,
  services,
  cardSetup,
}) => {
  const { customer, setupId, actionUrl } = cardSetup;
  const consoleErrors = [];
  const requestTexts = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('request', (request) => requestTexts.push(request.url() + request.postData()));

  const headers = (await page.goto(actionUrl)).headers();
  expect(headers['cross-origin-opener-policy']).toBe('same-origin-allow-popups');
  expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  expect(headers['cache-control']).toBe('no-store');

  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await submitCardPage(page, TEST_CARDS.declined);
  await expect(page.getByRole('alert')).toContainText("We couldn't verify this card");
  await submitCardPage(page, TEST_CARDS.timeout);
  await expect(page.getByRole('alert')).toContainText("Your bank's check was cancelled");
  const confirmSetup = () => customer.post(`/cards/setup/${setupId}/confirm`);
  expect((await confirmSetup()).body.error.code).toBe('card_setup_incomplete');

  await submitCardPage(page, TEST_CARDS.visa);
  await expect(page.getByRole('heading', { name: 'Go back to the app' })).toBeVisible();
  expect((await confirmSetup()).body).toMatchObject({ brand: 'visa', last4: '4242', isSaved: true });
  expect(new Set(services.submittedSetupTokens).size).toBe(3);
  expect(requestTexts.join()).not.toContain(TEST_CARDS.visa);
  expect(consoleErrors).toEqual([]);

  await page.goto(actionUrl);
  await expect(page).toHaveURL(/\/return$/);
  expect((await page.request.post(`${actionUrl}/token`)).status()).toBe(404);
});

test('the card page keeps what was typed through an outage, and limits its submissions', async ({
  page,
  services,
  cardSetup,
}) => {
  await page.goto(cardSetup.actionUrl);
  await submitCardPage(page, TEST_CARDS.declined);
  await expect(page.getByRole('alert')).toContainText("We couldn't verify this card");
  services.paypal.addFault({ pathPattern: /setup-tokens$/, response: [503], count: 1 });
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText("We couldn't reach our payment provider");
  await expect(page.getByLabel('Card number')).toHaveValue(TEST_CARDS.declined);

  for (let submissionNumber = 3; submissionNumber <= 11; submissionNumber += 1)
    await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('tried 10 times');
});

test('the card page recovers from a failed load, can be cancelled, and expires', async ({
  page,
  cardSetup,
}) => {
  await failNextSdkLoad(page);
  await page.goto(cardSetup.actionUrl);
  await expect(page.getByRole('alert')).toContainText("The card form didn't load");
  await pressButton(page, 'Try again');
  await expect(page.getByLabel('Card number')).toBeVisible();
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page).toHaveURL(/\/return$/);

  await page.goto(cardSetup.actionUrl.replace(cardSetup.setupId, randomUUID()));
  await expect(page.getByRole('heading', { name: 'This page has expired' })).toBeVisible();
});
