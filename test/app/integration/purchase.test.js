import { launchApp } from '../support/launchApp.js';
import { setUpShopProcess } from '../support/setUpShopProcess.js';

const DECLINED_CARD = '4000000000000002';
const VALID_CARD = '4242424242424242';

const shop = setUpShopProcess();

/**
 * Has the next payment browser submit `cardNumber`. iOS returns the redirect from its authentication session.
 * Android opens a custom tab, and later delivers the redirect as a link.
 */
function enterCardInBrowser(app, cardNumber) {
  const submitPage = (actionUrl) => shop.callOperation('submitCardPage', { actionUrl, cardNumber });
  const { openAuthSessionAsync, openBrowserAsync } = app.device.webBrowser;
  openAuthSessionAsync.mockImplementation(async (url) => ({ type: 'success', url: await submitPage(url) }));
  openBrowserAsync.mockImplementation(async (url) => {
    app.setAppState('background');
    submitPage(url).then((returnUrl) => {
      app.receiveLink(returnUrl);
      app.setAppState('active');
    });
    return { type: 'opened' };
  });
}

test('a configured range is bought through the payment browser, after a decline that is announced', async () => {
  const session = await shop.callOperation('createCustomer');
  const app = await launchApp(shop, { session, initialUrl: `${shop.url}/p/${shop.range.id}` });
  const { announceForAccessibility } = require('react-native').AccessibilityInfo;
  await app.choosePickerItem('Gas type', /^LPG/);
  await app.pressControl('checkbox', /^Castors/);
  await app.pressButton('Add to basket');
  await app.pressButton('Open basket');
  await app.pressButton('Checkout');

  enterCardInBrowser(app, DECLINED_CARD);
  await app.pressButton(/^Pay £1,362\.00/);
  await app.waitFor(() =>
    expect(announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/declined/)),
  );
  expect(await shop.callOperation('listOrders', session.token)).toMatchObject([
    { status: 'pending', charges: [] },
  ]);

  enterCardInBrowser(app, VALID_CARD);
  await app.pressButton(/^Pay £1,362\.00/);
  await app.screen.findByRole('heading', { name: 'Thank you' });
  expect(await shop.callOperation('listOrders', session.token)).toMatchObject([
    { status: 'paid', charges: [{ amountPence: 136_200 }] },
  ]);
});
