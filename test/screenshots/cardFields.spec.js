import { randomUUID } from 'node:crypto';
import { pressButton } from '../e2e/support/app.js';
import { failNextSdkLoad, test } from '../e2e/support/cardFields.js';
import { submitCardPage } from '../e2e/support/checkout.js';
import { expect } from '../e2e/support/fixtures.js';
import { TEST_CARDS } from '../support/factories.js';
import { captureScreen } from './captureScreen.js';

test("the page for PayPal's card fields", async ({ page, cardSetup }) => {
  await failNextSdkLoad(page);
  await page.goto(cardSetup.actionUrl);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'card-fields-unavailable');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await captureScreen(page, 'card-fields');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'card-fields-errors');
  await submitCardPage(page, TEST_CARDS.declined);
  await expect(page.getByText("We couldn't verify this card")).toBeVisible();
  await captureScreen(page, 'card-fields-refused');
  await page.goto(cardSetup.actionUrl.replace(cardSetup.setupId, randomUUID()));
  await captureScreen(page, 'card-fields-expired');
});
