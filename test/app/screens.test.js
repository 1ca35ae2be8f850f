import { launchApp } from './support/launchApp.js';
import { setUpShopProcess } from './support/setUpShopProcess.js';

/** Maps each screen to text that shows once it has loaded, and to a function from the fixture ids to its params. */
const SCREEN_CASES = {
  Home: [/Refrigeration/],
  Search: [/fryer/i, () => ({ q: 'fryer' })],
  Scan: [/barcode/i],
  Basket: ['Test fryer'],
  Account: ['Saved cards'],
  AllCategories: [/Refrigeration/],
  Sale: [/Save £/],
  CompatibleProducts: [/ex\sVAT/, (ids) => ({ productId: ids.gasRange })],
  Category: [/ex\sVAT/, () => ({ categoryId: 'fryers' })],
  Compare: [/compare/i],
  Product: [/Gas type/, (ids) => ({ productId: ids.gasRange })],
  Configurator: [/Step 1 of/i, (ids) => ({ productId: ids.suite })],
  EditOptions: [/Gas type/, (ids) => ({ productId: ids.gasRange })],
  SharedConfiguration: ['Test range', ({ shareCode }) => ({ shareCode })],
  Document: ['Invoice', (ids) => ({ title: 'Invoice', url: `/invoices/${ids.invoice}/pdf` })],
  Wishlist: ['Test fryer'],
  Checkout: [/Pay £1,200.00/],
  Confirmation: [/HH-\d+/, (ids) => ({ orderId: ids.completedOrder })],
  Cards: [/4242/],
  Depots: ['Glasgow'],
  DepotPicker: ['Glasgow'],
  Orders: [/HH-\d+/],
  Order: ['Test fryer', (ids) => ({ orderId: ids.completedOrder })],
  Reorder: ['Test fryer', (ids) => ({ orderId: ids.completedOrder })],
  Review: ['Reviews come from buyers', (ids) => ({ productId: ids.gasRange })],
  Quotes: [/Test fryer/],
  QuoteRequest: [/quote/i],
  Quote: ['Test fryer', (ids) => ({ quoteId: ids.quote })],
  Leases: [/36 months/],
  LeaseRequest: [/Years trading/i],
  Lease: [/36 months/, (ids) => ({ leaseId: ids.lease })],
  ServiceForms: [/Test fryer/],
  ServiceFormNew: [/Test fryer/, (ids) => ({ orderId: ids.completedOrder, kind: 'warranty' })],
  ServiceForm: [/Oil drips/, (ids) => ({ formId: ids.form })],
  Offers: [/Until/],
  Offer: [/Until/, (ids) => ({ offerId: ids.offer })],
  Notifications: ['Offers inbox'],
  Kitchen: ['We can’t find that site'],
  KwhPrice: [/kWh/],
  VoiceSettings: [/speed/i],
  Help: [/0113 496 0000/],
  SignIn: ['Welcome back'],
  PasswordReset: ['Email me a link'],
  PasswordChange: ['Save password'],
  Profile: ['Save profile'],
  Addresses: [/1 Test Street/],
  AddressForm: ['Save address'],
  PublicSector: ['Send request'],
  DeleteAccount: ['Delete my account'],
};

const SCREEN_NAMES = Object.keys(SCREEN_CASES);

/** Lists the strings under `node` that no Text element encloses. The web draws them, and a phone crashes. */
function listUnenclosedStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listUnenclosedStrings);
}

const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method));
const shop = setUpShopProcess(require.resolve('./support/serveDemoShop.js'));
let app;

beforeAll(async () => {
  app = {
    ...(await launchApp(shop, { session: shop.session })),
    ...require('../../app/api/queryClient.js'),
    ...require('../../app/navigation/screenRegistry.js'),
    ...require('../../app/services/rootNavigation.js'),
  };
});

afterEach(() => consoleSpies.forEach((spy) => spy.mockClear()));

function openScreen(name) {
  const params = SCREEN_CASES[name][1]?.(shop.ids);
  app.act(() => app.navigateToTab(name in app.tabScreens ? name : 'Account', params));
  if (name in app.stackScreens) app.act(() => app.navigationRef.navigate(name, params));
}

function expectCleanRender(name) {
  expect(app.navigationRef.getCurrentRoute().name).toBe(name);
  expect(app.screen.queryByText(/Something went wrong/)).toBeNull();
  expect(listUnenclosedStrings(app.screen.UNSAFE_root)).toEqual([]);
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
}

test('every registered screen has a case', () => {
  expect(new Set(SCREEN_NAMES)).toEqual(new Set(Object.keys({ ...app.tabScreens, ...app.stackScreens })));
});

test.each(SCREEN_NAMES)('%s renders with data from the server', async (name) => {
  openScreen(name);

  await app.expectText(SCREEN_CASES[name][0]);
  await app.waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  expect(app.screen.queryByText(/That didn't load/)).toBeNull();
  expectCleanRender(name);
});

describe('when every read fails', () => {
  beforeAll(async () => {
    const { api, RequestError } = require('../../app/api/client.js');
    jest
      .spyOn(api, 'get')
      .mockRejectedValue(new RequestError({ message: 'The server is unavailable.' }, 503));
    await app.queryClient.resetQueries();
  });

  test.each(SCREEN_NAMES)('%s still renders', async (name) => {
    openScreen(name);
    await app.waitFor(() => expect(app.queryClient.isFetching()).toBe(0));

    expect(app.screen.getAllByRole('heading')).not.toHaveLength(0);
    expectCleanRender(name);
  });
});
