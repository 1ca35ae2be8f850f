import { OFFER_CHANNEL_ID } from '@hobandhatch/domain/catalogue/offers.js';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function readOfferId(notification) {
  return notification.request.content.data?.offerId;
}

async function obtainPermission({ shouldPrompt, shouldOpenSettings }) {
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !shouldPrompt) return permission;
  if (permission.canAskAgain) return Notifications.requestPermissionsAsync();
  if (shouldOpenSettings) await Linking.openSettings();
  return permission;
}

export const pushService = {
  /**
   * Resolves to `{ token, platform }`, or to null without permission. It asks only with `options.shouldPrompt`.
   * Where the system no longer shows its prompt, `options.shouldOpenSettings` opens the app's settings instead.
   */
  async register(options) {
    // Every push names the channel, and Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(OFFER_CHANNEL_ID, {
        name: 'Sales and offers',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    if (!(await obtainPermission(options)).granted) return null;
    const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
    return { token, platform };
  },

  /** Calls `listener({ offerId, isOpened })` when a push arrives or is tapped. Returns the unsubscribe function. */
  onReceive(listener) {
    const handleResponse = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      listener({ offerId: readOfferId(notification), isOpened: true });
    };
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener({ offerId: readOfferId(notification), isOpened: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    // The tap that launched the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),
};
