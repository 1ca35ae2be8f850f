import { Platform } from 'react-native';
import { launchApp, quitApp } from '../support/launchApp.js';
import { setUpShopProcess } from '../support/setUpShopProcess.js';

const platform = Platform.OS;
const shop = setUpShopProcess();

test('a universal link starts the app on its configuration, with Home behind it', async () => {
  const app = await launchApp(shop, { initialUrl: `${shop.url}/c/${shop.shareCode}` });
  await app.expectText(/£1,135\.00/);
  app.triggerSystemBack();
  expect(await app.screen.findByRole('tab', { name: 'Home', selected: true })).toBeTruthy();
});

test('a tapped push starts the app on its offer, without starting Mapbox', async () => {
  const app = await launchApp(shop, { launchPushData: { offerId: shop.offer.id } });
  await app.screen.findByRole('button', { name: 'Back' });
  await app.expectText(shop.offer.body);
  expect(require('@rnmapbox/maps').setAccessToken).not.toHaveBeenCalled();
});

test('the session and wishlist survive a restart offline, and an offline sign-out is revoked later', async () => {
  const customer = await shop.callOperation('createCustomer');
  let app = await launchApp(shop, { initialUrl: `hobandhatch://p/${shop.range.id}` });
  await app.expectText(/Gas type/);
  await app.pressButton('Save to wishlist');
  await app.pressButton('Sign in');
  await app.fillField('Email', customer.email);
  await app.fillField('Password', customer.password);
  await app.pressButton('Sign in');
  await app.waitFor(() => expect(app.device.storage['hobandhatch.queries']).toContain('"addedAt"'));
  const savedState = quitApp();
  const token = savedState.keychain['hobandhatch.token'];
  expect(JSON.stringify(savedState.storage)).not.toContain(token);

  app = await launchApp(shop, { ...savedState, isConnected: false });
  await app.expectText(/You're offline/);
  await app.pressControl('tab', 'Account');
  await app.pressButton(/^Wishlist/);
  await app.expectText(shop.range.title);
  app.triggerSystemBack();
  await app.pressButton('Sign out');
  await app.expectText('Create an account');

  app = await launchApp(shop, { ...quitApp(), isConnected: false });
  expect(await shop.callOperation('getSessionStatus', token)).toBe(200);
  app.device.setConnected(true);
  await app.waitFor(() => expect(JSON.stringify(app.device.keychain)).not.toContain(token));
  expect(await shop.callOperation('getSessionStatus', token)).toBe(401);
  expect(app.screen.queryByText(/You're offline/)).toBeNull();
});

test('a fatal error is stored before the app ends, and the next launch reports it without the session', async () => {
  const endProcess = jest.fn(quitApp);
  globalThis.ErrorUtils.setGlobalHandler(endProcess);
  const crashedApp = await launchApp(shop, { session: await shop.callOperation('createCustomer') });
  await globalThis.ErrorUtils.getGlobalHandler()(new Error('no account for chef@example.test'), true);
  expect(crashedApp.device.requests.map(({ url }) => url)).not.toContain('/app-errors');

  const { device, waitFor } = await launchApp(shop, endProcess.mock.results[0].value);
  await waitFor(() => expect(device.storage['hobandhatch.errorReports']).toContain('"reports":[]'));
  const request = device.requests.find(({ url }) => url === '/app-errors');
  expect(request.headers.Authorization).toBeUndefined();
  expect(request.data).not.toContain('chef@example.test');
  expect(await shop.callOperation('listAppErrors')).toMatchObject([
    {
      report: {
        platform,
        version: '2.9.0',
        screen: 'Home',
        message: 'Error: no account for …',
        isFatal: true,
      },
    },
  ]);
});

describe('the minimum version', () => {
  const storeUrl = 'https://store.example/hob-and-hatch';
  const requireVersion = (minimumVersion) =>
    shop.callOperation('importSettings', { appVersions: { [platform]: { minimumVersion, storeUrl } } });
  afterEach(() => shop.callOperation('importSettings', { appVersions: {} }));

  test('blocks an older app until it is lowered, and every request names the installed version', async () => {
    await requireVersion('2.10.0');
    const app = await launchApp(shop);
    await app.pressButton('Update the app');
    expect(require('react-native').Linking.openURL).toHaveBeenCalledWith(storeUrl);
    expect(app.screen.queryAllByRole('tab')).toEqual([]);

    await requireVersion('2.9.0');
    app.setAppState('background');
    app.setAppState('active');
    await app.screen.findByRole('tab', { name: 'Home' });
    const versionHeaders = new Set(app.device.requests.map(({ headers }) => headers['App-Version']));
    expect([...versionHeaders]).toEqual([`${platform}/2.9.0+2090000`]);
  });
});
