import { accountScreens } from '../screens/account/screens.js';
import { basketScreens } from '../screens/basket/screens.js';
import { cardScreens } from '../screens/cards/screens.js';
import { catalogueScreens } from '../screens/catalogue/screens.js';
import { checkoutScreens } from '../screens/checkout/screens.js';
import { collectionScreens } from '../screens/collection/screens.js';
import { compareScreens } from '../screens/compare/screens.js';
import { documentScreens } from '../screens/documents/screens.js';
import { helpScreens } from '../screens/help/screens.js';
import { homeScreens } from '../screens/home/screens.js';
import { leaseScreens } from '../screens/leases/screens.js';
import { offerScreens } from '../screens/offers/screens.js';
import { orderScreens } from '../screens/orders/screens.js';
import { productScreens } from '../screens/product/screens.js';
import { quoteScreens } from '../screens/quotes/screens.js';
import { reviewScreens } from '../screens/reviews/screens.js';
import { scannerScreens } from '../screens/scanner/screens.js';
import { searchScreens } from '../screens/search/screens.js';
import { serviceFormScreens } from '../screens/serviceForms/screens.js';
import { voiceScreens } from '../screens/voice/screens.js';
import { wishlistScreens } from '../screens/wishlist/screens.js';

/**
 * Maps a route name to `{ getComponent, path?, requiresSignIn?, isTab? }`. `path` is the screen's link.
 * A screen's module is evaluated when `getComponent` is first called. The tab bar shows the tabs in this order.
 */
const screens = {
  ...homeScreens,
  ...searchScreens,
  ...scannerScreens,
  ...basketScreens,
  ...accountScreens,
  ...cardScreens,
  ...catalogueScreens,
  ...checkoutScreens,
  ...collectionScreens,
  ...compareScreens,
  ...documentScreens,
  ...helpScreens,
  ...leaseScreens,
  ...offerScreens,
  ...orderScreens,
  ...productScreens,
  ...quoteScreens,
  ...reviewScreens,
  ...serviceFormScreens,
  ...voiceScreens,
  ...wishlistScreens,
};

const filterScreens = (predicate) =>
  Object.fromEntries(Object.entries(screens).filter(([, screen]) => predicate(screen)));

export const tabScreens = filterScreens(({ isTab }) => isTab);
export const stackScreens = filterScreens(({ isTab }) => !isTab);
