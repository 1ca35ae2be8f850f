import { listAppErrors } from '../../server/platform/appErrors/queries.js';
import { createCustomer } from '../support/factories.js';
import { fillFields, getScreen, openAsCustomer, pressButton, submitSignIn } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const getAddress = (page) => getScreen(page).getByText('1 Test Street');

test('a slow request shows a spinner, times out after 15 seconds and can be retried', async ({
  page,
  shop,
}) => {
  await page.route(`${shop.url}/addresses`, () => {}, { times: 1 });
  // A route that stays registered keeps interception on, so the first request is held.
  await page.route(`${shop.url}/health`, (route) => route.continue());
  await openAsCustomer(page, await createCustomer(shop), '/account/addresses');
  await expect(getScreen(page).getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('This is taking too long')).toBeVisible({ timeout: 30_000 });
  await pressButton(page, 'Try again');
  await expect(getAddress(page)).toBeVisible();
});

test('a 401 signs the customer out, and signing in returns to the screen', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await openAsCustomer(page, customer, '/account/profile');
  await fillFields(page, { 'Your name': 'Renamed Chef' });
  await page.waitForLoadState('networkidle');
  await customer.post('/auth/logout');
  await pressButton(page, 'Save profile');
  await expect(page.getByText("You've been signed out")).toBeVisible();
  await submitSignIn(page, customer);
  await expect(page.getByRole('button', { name: 'Save profile' })).toBeVisible();
});

for (const [description, response] of Object.entries({
  'an HTML page': { contentType: 'text/html', body: '<h1>Join our Wi-Fi</h1>' },
  'a gateway error': { status: 502, body: 'Bad gateway' },
})) {
  test(`a response that is ${description} offers a retry`, async ({ page, shop }) => {
    await page.route(`${shop.url}/addresses`, (route) => route.fulfill(response), { times: 1 });
    await openAsCustomer(page, await createCustomer(shop), '/account/addresses');
    await pressButton(page, 'Try again');
    await expect(getAddress(page)).toBeVisible();
  });
}

test.describe('JSON of the wrong shape', () => {
  test.use({ expectedConsolePattern: /^TypeError: Cannot (read|destructure)/ });

  test('is reported without the session, and offers a retry', async ({ page, shop }) => {
    const reportResponse = page.waitForResponse(`${shop.url}/app-errors`);
    await page.route(`${shop.url}/addresses`, (route) => route.fulfill({ json: { items: [null] } }), {
      times: 1,
    });
    await openAsCustomer(page, await createCustomer(shop), '/account/addresses');
    expect(await (await reportResponse).request().headerValue('Authorization')).toBeNull();
    expect(await listAppErrors(shop.context.pool)).toMatchObject([
      {
        report: {
          screen: 'Addresses',
          message: expect.stringMatching(/^TypeError/),
          stack: expect.stringMatching(/^at /),
        },
      },
    ]);
    await pressButton(page, 'Try again');
    await expect(getAddress(page)).toBeVisible();
  });
});

for (const storedText of [
  '{"state":',
  'null',
  '{"state":{"user":7,"lines":[null],"products":[1]},"version":1}',
]) {
  test(`the app starts when every stored value is ${storedText}`, async ({ page }) => {
    await page.addInitScript((text) => void (Storage.prototype.getItem = () => text), storedText);
    await page.goto('/basket');
    await expect(getScreen(page).getByText('Your basket is empty')).toBeVisible();
  });
}
