import { NotificationsScreen } from './NotificationsScreen.js';
import { OfferScreen } from './OfferScreen.js';
import { OffersScreen } from './OffersScreen.js';

export const offerScreens = {
  Offers: { component: OffersScreen, path: 'offers' },
  Offer: { component: OfferScreen, path: 'offers/:offerId' },
  Notifications: { component: NotificationsScreen, path: 'account/notifications', requiresSignIn: true },
};
