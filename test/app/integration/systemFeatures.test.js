import { DENIED, GRANTED, launchApp } from '../support/launchApp.js';
import { setUpShopProcess } from '../support/setUpShopProcess.js';

const shop = setUpShopProcess();

async function launchAsCustomer(path, options) {
  const session = await shop.callOperation('createCustomer');
  return launchApp(shop, { session, initialUrl: `hobandhatch://${path}`, ...options });
}

test('system Back with unsaved input asks in a sheet that closes the keyboard and hides the screen', async () => {
  const app = await launchAsCustomer('account/profile');
  const { Keyboard, Platform } = require('react-native');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await app.fillField('Your name', 'Unsaved Chef');
  app.triggerSystemBack();
  await app.expectText('Discard what you entered?');
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(app.screen.queryByLabelText('Your name')).toBeNull();

  // On Android, a second Back closes only the sheet.
  if (Platform.OS === 'android') app.triggerSystemBack();
  else await app.pressButton('Keep editing');
  expect((await app.screen.findByLabelText('Your name')).props.value).toBe('Unsaved Chef');

  app.triggerSystemBack();
  await app.pressButton('Discard');
  await app.screen.findByRole('tab', { name: 'Home' });
});

test("the screen reader gets a form's errors as one announcement, in order", async () => {
  const app = await launchApp(shop, { initialUrl: 'hobandhatch://sign-in' });
  const { announceForAccessibility } = require('react-native').AccessibilityInfo;
  await app.pressButton('Sign in');
  await app.waitFor(() =>
    expect(announceForAccessibility.mock.calls).toEqual([[expect.stringMatching(/email.*\n.*password/i)]]),
  );
});

test('a choice from the native picker is in the link that the share sheet gets', async () => {
  const app = await launchApp(shop, { initialUrl: `${shop.url}/p/${shop.range.id}` });
  const { open: openShareSheet } = require('react-native-share');
  await app.choosePickerItem('Gas type', /^LPG/);
  await app.expectText(/£1,060\.00/);
  await app.pressButton('Share');
  await app.waitFor(() => expect(openShareSheet).toHaveBeenCalled());
  const [{ title, url }] = openShareSheet.mock.lastCall;
  expect(title).toBe(shop.range.title);

  const recipientApp = await launchApp(shop, { initialUrl: url });
  await recipientApp.expectText(/£1,060\.00/);
});

test('sign-up and Help open the privacy policy in the system browser', async () => {
  const app = await launchApp(shop, { initialUrl: 'hobandhatch://sign-in?mode=signUp' });
  await app.pressControl('link', 'Privacy policy');
  app.receiveLink('hobandhatch://help');
  await app.expectText('Contact us');
  await app.pressControl('link', 'Privacy policy');
  const openedUrls = app.device.webBrowser.openBrowserAsync.mock.calls.map(([url]) => url);
  expect(openedUrls).toEqual([`${shop.url}/privacy`, `${shop.url}/privacy`]);
});

describe('a denied permission', () => {
  test('for the camera offers Settings and typed entry', async () => {
    const app = await launchApp(shop, { initialUrl: 'hobandhatch://scan', permissions: { camera: DENIED } });
    await app.pressButton('Open settings');
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
    await app.fillField('Barcode or product code', shop.range.sku);
    await app.pressButton('Find product');
    await app.expectText(/Gas type/);
  });

  test('for location leaves the map and the directions working', async () => {
    const app = await launchApp(shop, {
      initialUrl: 'hobandhatch://depots',
      permissions: { location: DENIED },
    });
    const { Linking, Platform } = require('react-native');
    Linking.openURL.mockResolvedValue();
    await app.screen.findByLabelText('Glasgow on the map');
    await app.pressButton('Get directions');
    expect(Linking.openURL.mock.lastCall[0]).toMatch(
      Platform.select({ ios: /^https:\/\/maps\.apple\.com/, android: /^geo:/ }),
    );
  });

  test('for notifications opens Settings on request, and registers the device on return', async () => {
    const app = await launchAsCustomer('account/notifications', { permissions: { notifications: DENIED } });
    const { openSettings } = require('react-native').Linking;
    await app.pressControl('checkbox', /^Send me push notifications/);
    await app.expectText('Notifications are off on this device');
    expect(openSettings).not.toHaveBeenCalled();
    await app.pressButton('Allow notifications');
    await app.waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

    app.setAppState('background');
    app.device.permissions.notifications = GRANTED;
    app.setAppState('active');
    await app.expectText('This device will get our offers.');
  });
});
