/** Runs expo-web-browser's own JavaScript, which differs by platform, over a mock of its native module. */
import { AppState, Linking, Platform } from 'react-native';
import { runPaymentPage } from '../../app/purchase/paymentPage.js';
import { showPrompt } from '../../app/stores/feedbackStore.js';

jest.mock('expo-web-browser', () => {
  globalThis.expo.modules.ExpoWebBrowser = { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() };
  return jest.requireActual('expo-web-browser');
});
jest.mock('expo-linking', () => ({ createURL: (path) => `hobandhatch://${path}` }));
jest.mock('../../app/stores/feedbackStore.js', () => ({ showPrompt: jest.fn() }));

const CARD_PAGE = { actionUrl: 'https://processor.example.test/challenge', method: 'card' };
const PAID_RESULT = { status: 'succeeded' };
const nativeModule = globalThis.expo.modules.ExpoWebBrowser;
const readResult = jest.fn();

const emitEvent = (emitter, event) => emitter.addEventListener.mock.lastCall[1](event);

beforeEach(() => {
  jest.clearAllMocks();
  readResult.mockResolvedValue(null);
});

function defineIosTests() {
  beforeEach(() => {
    nativeModule.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  });

  test.each([
    ['card', true],
    ['paypal', false],
  ])(
    'closing the %s page abandons it, and its session is ephemeral: %s',
    async (method, preferEphemeralSession) => {
      expect(await runPaymentPage({ ...CARD_PAGE, method }, readResult)).toBeNull();
      expect(nativeModule.openAuthSessionAsync.mock.lastCall[2]).toMatchObject({ preferEphemeralSession });
      expect(showPrompt).not.toHaveBeenCalled();
    },
  );

  test('a session that fails to start can be opened again', async () => {
    nativeModule.openAuthSessionAsync.mockRejectedValueOnce(
      new Error('authentication session failed to start'),
    );
    readResult.mockResolvedValueOnce(null).mockResolvedValueOnce(PAID_RESULT);
    showPrompt.mockResolvedValueOnce(true);
    expect(await runPaymentPage(CARD_PAGE, readResult)).toBe(PAID_RESULT);
  });
}

function defineAndroidTests() {
  /** Opens a custom tab that ends as Android reports it: any `redirectUrl`, and then the app becoming active. */
  const openTab = (redirectUrl) => async () => {
    setTimeout(() => {
      if (redirectUrl) emitEvent(Linking, { url: redirectUrl });
      emitEvent(AppState, 'active');
    });
    return { type: 'opened' };
  };
  beforeEach(() => {
    nativeModule.openBrowserAsync.mockImplementation(openTab());
  });

  test("returning from a bank's app offers the page again and does not abandon the payment", async () => {
    readResult.mockResolvedValueOnce(null).mockResolvedValueOnce(PAID_RESULT);
    showPrompt.mockResolvedValueOnce(true);
    expect(await runPaymentPage(CARD_PAGE, readResult)).toBe(PAID_RESULT);
    expect(nativeModule.openBrowserAsync).toHaveBeenCalledTimes(2);
    expect(nativeModule.openBrowserAsync.mock.lastCall[1]).toMatchObject({ createTask: false });
  });

  test('the back button abandons the page once the customer confirms that', async () => {
    showPrompt.mockResolvedValueOnce(false);
    expect(await runPaymentPage(CARD_PAGE, readResult)).toBeNull();
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  test('a dismissal after the payment has finished asks nothing', async () => {
    readResult.mockResolvedValueOnce(PAID_RESULT);
    expect(await runPaymentPage(CARD_PAGE, readResult)).toBe(PAID_RESULT);
    expect(showPrompt).not.toHaveBeenCalled();
  });

  test("the provider's own cancel link asks nothing", async () => {
    nativeModule.openBrowserAsync.mockImplementationOnce(openTab('hobandhatch://payment-return'));
    expect(await runPaymentPage(CARD_PAGE, readResult)).toBeNull();
    expect(showPrompt).not.toHaveBeenCalled();
  });
}

describe(`on ${Platform.OS}`, Platform.select({ ios: defineIosTests, android: defineAndroidTests }));
