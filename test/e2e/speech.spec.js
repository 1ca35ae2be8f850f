import { readSuccessBody } from '../support/apiClient.js';
import { createCustomer, createProduct } from '../support/factories.js';
import { openAsCustomer, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { endUtterance, installSpeechStub, listUtterances } from './support/speech.js';

test.beforeEach(({ page }) => installSpeechStub(page));

const expectUtterances = (page, expectedUtterances) =>
  expect.poll(() => listUtterances(page)).toMatchObject(expectedUtterances);

for (const exitButton of ['Back', 'Open basket']) {
  test(`9,000 characters are read in chunks, and "${exitButton}" stops all of them`, async ({
    page,
    shop,
  }) => {
    const product = await createProduct(shop, {
      description: 'This fryer recovers its heat between batches. '.repeat(196),
    });
    const text = expect.stringMatching(/^(?=.{1,3999}$)This .+ batches\.$/);
    await page.goto(`/p/${product.id}`);
    await pressButton(page, 'Listen');
    await expectUtterances(page, [{ text, rate: 1 }]);
    await endUtterance(page);
    await expectUtterances(page, [{ text }, { text, isCancelled: false }]);
    await pressButton(page, exitButton);
    await expectUtterances(page, [{ text }, { text, isCancelled: true }]);
  });
}

test("another device's voice is replaced by an English one at the saved rate, and stays saved", async ({
  page,
  shop,
}) => {
  const settings = { voiceId: 'com.apple.voice.compact.en-GB.Daniel', speechRate: 1.5 };
  const product = await createProduct(shop, { description: 'A compact fryer.' });
  const customer = await createCustomer(shop);
  const user = await readSuccessBody(customer.patch('/me', settings));
  await openAsCustomer(page, { ...customer, user }, `/p/${product.id}`);
  await pressButton(page, 'Listen');
  await expectUtterances(page, [{ text: 'A compact fryer.', voiceId: 'en-gb-local', rate: 1.5 }]);
  expect(await readSuccessBody(customer.get('/me'))).toMatchObject(settings);

  await endUtterance(page, 'synthesis-failed');
  await expect(page.getByText("We couldn't read this aloud")).toBeVisible();
});

test('voice settings can be tried, and are saved to the account', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await openAsCustomer(page, customer, '/account/voice');
  await expect(page.getByRole('radio')).toHaveText([/Device default/, /British voice/, /American voice/]);
  await page.getByRole('radio', { name: 'American voice' }).click();
  await pressButton(page, '0.75×');
  await pressButton(page, 'Listen');
  await expectUtterances(page, [{ voiceId: 'en-us-local', rate: 0.75 }]);
  await pressButton(page, 'Save');
  await expect
    .poll(() => readSuccessBody(customer.get('/me')))
    .toMatchObject({ voiceId: 'en-us-local', speechRate: 0.75 });
});
