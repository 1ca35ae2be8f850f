import { expectText } from '../e2e/support/checkout.js';
import { test } from '../e2e/support/fixtures.js';
import { openBackOffice } from '../e2e/support/staff.js';
import { captureScreen } from './captureScreen.js';

test('the privacy policy, the update screen and the error reports', async ({ page, shop }) => {
  await page.goto(`${shop.url}/privacy`);
  await captureScreen(page, 'privacy-page');
  for (const [name, path] of Object.entries({
    'privacy-sign-up': '/sign-in?mode=signUp',
    'privacy-help': '/help',
  })) {
    await page.goto(path);
    await page.getByRole('link', { name: 'Privacy policy' }).scrollIntoViewIfNeeded();
    await captureScreen(page, name);
  }

  const { body: settings } = await shop.guest.get('/shop');
  const appVersions = { ios: { minimumVersion: '99.0.0', storeUrl: 'https://store.example/app' } };
  await page.route(`${shop.url}/shop`, (route) => route.fulfill({ json: { ...settings, appVersions } }));
  await page.goto('/');
  await expectText(page, 'Time for an update');
  await captureScreen(page, 'update-required');

  const report = { platform: 'ios', version: '2.0.0', buildNumber: '2000000', screen: 'Basket' };
  await shop.guest.post('/app-errors', { ...report, message: 'RangeError: Invalid time value' }).expect(204);
  const crash = {
    message: "TypeError: Cannot read property 'title' of null",
    stack: 'at LineItem (main.jsbundle:1:2345)',
    isFatal: true,
  };
  await shop.guest.post('/app-errors', { ...report, ...crash }).expect(204);
  const staffPage = await openBackOffice(page, shop, '/staff/app-errors');
  await staffPage.getByText('Stack trace').click();
  await captureScreen(staffPage, 'staff-app-errors');
});
