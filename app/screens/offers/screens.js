import { NotificationsScreen } from './NotificationsScreen.js';
import { OfferScreen } from './OfferScreen.js';
import { OffersScreen } from './OffersScreen.js';

export const offerScreens = {
  Offers: { getComponent: () => OffersScreen, path: 'offers' },
  Offer: { getComponent: () => OfferScreen, path: 'offers/:offerId' },
  Notifications: {
    getComponent: () => NotificationsScreen,
    path: 'account/notifications',
    requiresSignIn: true,
  },
};
