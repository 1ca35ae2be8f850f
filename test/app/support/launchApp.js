/** Runs the production entry, with its real device adapters, in a new module registry for each launch. */
import './mockDevice.js';
import { createControls } from './createControls.js';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };

let runningApp = null;

/** Records each request in `device.requests`, and fails it while the device is not connected. */
function connectNetwork(device) {
  const axios = require('axios');
  const sendRequest = axios.getAdapter('http');
  axios.defaults.adapter = async (config) => {
    if (!device.isConnected) throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
    device.requests.push(config);
    return sendRequest(config);
  };
  require('@react-native-community/netinfo').addEventListener.mockImplementation((listener) => {
    device.setConnected = (isConnected) => listener(Object.assign(device, { isConnected }));
    listener(device);
    return () => {};
  });
}

function createDevice({ storage, keychain, permissions, session, ...options }) {
  const sessionText = session && JSON.stringify({ state: { user: session.user }, version: 1 });
  return {
    isConnected: true,
    ...options,
    storage: { ...storage, ...(session && { 'hobandhatch.session': sessionText }) },
    keychain: { ...keychain, ...(session && { 'hobandhatch.token': session.token }) },
    permissions: { camera: GRANTED, location: DENIED, notifications: GRANTED, ...permissions },
    webBrowser: {
      openAuthSessionAsync: jest.fn(),
      openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
    },
    requests: [],
  };
}

/** Ends the running app. Returns the `{ storage, keychain }` that a later `launchApp` may start from. */
export function quitApp() {
  if (!runningApp) return undefined;
  const { screen, device } = runningApp;
  runningApp = null;
  const savedState = { storage: { ...device.storage }, keychain: { ...device.keychain } };
  screen.unmount();
  device.setConnected(false);
  require('../../../app/api/queryClient.js').queryClient.clear();
  return savedState;
}

/**
 * Cold-starts the app against `shop`, and resolves to its controls and its `device`. A library that a test then
 * requires is the app's instance. `options` are `session`, `initialUrl`, `launchPushData`, `isConnected`,
 * `permissions`, and the result of `quitApp`.
 */
export async function launchApp(shop, options = {}) {
  quitApp();
  jest.resetModules();
  const device = (globalThis.mockDevice = createDevice(options));
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: shop.url, EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example' });
  require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ = device.storage;
  require('react-native').Linking.getInitialURL.mockResolvedValue(device.initialUrl);
  connectNetwork(device);
  require('../../../app/index.js');

  const testingLibrary = require('@testing-library/react-native/pure');
  // A real server's responses arrive at any time, so their updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  testingLibrary.configure({ asyncUtilTimeout: 20_000 });
  const [Root] = require('expo').registerRootComponent.mock.lastCall;
  testingLibrary.render(require('react').createElement(Root));
  runningApp = { ...createControls(testingLibrary), device };
  await runningApp.screen.findAllByRole('heading');
  return runningApp;
}
