/**
 * Replaces the native side of every library that app/index.js reaches. The mocks read and write `mockDevice`, the
 * global that `launchApp` sets before it loads them, so each launch has its own.
 */
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '2.9.0', nativeBuildVersion: '2090000' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: (path) => `hobandhatch://${path}` }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => {}) }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@rnw-community/react-native-payments', () => {
  require('react-native').NativeModules.Payments = { canMakePayments: async () => true };
  return jest.requireActual('@rnw-community/react-native-payments');
});
jest.mock('expo-web-browser', () => {
  globalThis.expo.modules.ExpoWebBrowser = globalThis.mockDevice.webBrowser;
  return jest.requireActual('expo-web-browser');
});
jest.mock('expo-secure-store', () => {
  const { keychain } = globalThis.mockDevice;
  return {
    getItemAsync: async (key) => keychain[key] ?? null,
    setItemAsync: async (key, value) => void (keychain[key] = value),
    deleteItemAsync: async (key) => void delete keychain[key],
  };
});
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], stop: async () => {} }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => false },
  config: () => ({ fetch: async () => ({ info: () => ({ status: 200 }) }) }),
}));
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
}));
jest.mock('expo-camera', () => {
  const { permissions } = globalThis.mockDevice;
  return {
    ...jest.requireActual('expo-camera'),
    useCameraPermissions: () => [permissions.camera, jest.fn(), jest.fn()],
  };
});
jest.mock('expo-location', () => {
  const { permissions } = globalThis.mockDevice;
  return { useForegroundPermissions: () => [permissions.location] };
});
jest.mock('expo-notifications', () => {
  const { permissions, launchPushData: data } = globalThis.mockDevice;
  const addListener = () => ({ remove() {} });
  return {
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: async () => {},
    setNotificationHandler() {},
    getPermissionsAsync: async () => permissions.notifications,
    requestPermissionsAsync: async () => permissions.notifications,
    getDevicePushTokenAsync: async () => ({
      type: require('react-native').Platform.OS,
      data: 'ab'.repeat(32),
    }),
    unregisterForNotificationsAsync: async () => {},
    addNotificationReceivedListener: addListener,
    addNotificationResponseReceivedListener: addListener,
    getLastNotificationResponse: () => data && { notification: { request: { content: { data } } } },
    clearLastNotificationResponse() {},
  };
});
