import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushService } from '../../../app/device/pushService.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const buildNotification = (offerId) => ({ request: { content: { data: { offerId } } } });

beforeEach(() => jest.clearAllMocks());

test('without shouldPrompt it creates the Android channel, and neither asks nor fetches a token', async () => {
  expect(await pushService.register({ shouldPrompt: false })).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('with permission it returns the native token, after creating the Android channel', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'token-1' });
  expect(await pushService.register({ shouldPrompt: true })).toEqual({
    token: 'token-1',
    platform: Platform.OS,
  });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('it reports the tap that launched the app, later arrivals and later taps', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification('launch'),
  });
  const unsubscribe = pushService.onReceive(listener);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification('arrival'));
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: buildNotification('tap'),
  });
  unsubscribe();

  expect(listener.mock.calls.flat()).toEqual([
    { offerId: 'launch', isOpened: true },
    { offerId: 'arrival', isOpened: false },
    { offerId: 'tap', isOpened: true },
  ]);
  expect(Notifications.addNotificationReceivedListener.mock.results[0].value.remove).toHaveBeenCalled();
});
