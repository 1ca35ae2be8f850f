import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { invalidateOffers } from '../api/offers.js';
import { usePushRegistrationQuery } from '../api/pushDevice.js';
import { useServices } from '../services/useServices.js';
import { useSessionStore } from '../stores/sessionStore.js';

/** Registers an opted-in device, unregisters it on opt-out or sign-out, and opens the offer of a tapped push. */
export function usePushNotifications() {
  const { pushService } = useServices();
  const navigation = useNavigation();
  usePushRegistrationQuery();

  useEffect(
    () =>
      pushService.onReceive(({ offerId, isOpened }) => {
        invalidateOffers();
        if (isOpened && offerId) navigation.navigate('Offer', { offerId });
      }),
    [pushService, navigation],
  );

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, previousState) => {
        // A failure is harmless: the server sends only to the live sessions of opted-in accounts.
        if (previousState.user?.pushOptIn && !user?.pushOptIn) pushService.unregister().catch(() => {});
      }),
    [pushService],
  );
}
