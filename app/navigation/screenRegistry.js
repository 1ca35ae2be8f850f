import { AccountScreen } from '../screens/account/AccountScreen.js';
import { accountScreens } from '../screens/account/screens.js';
import { BasketScreen } from '../screens/basket/BasketScreen.js';
import { catalogueScreens } from '../screens/catalogue/screens.js';
import { checkoutScreens } from '../screens/checkout/screens.js';
import { DocumentScreen } from '../screens/documents/DocumentScreen.js';
import { helpScreens } from '../screens/help/screens.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { leaseScreens } from '../screens/leases/screens.js';
import { offerScreens } from '../screens/offers/screens.js';
import { orderScreens } from '../screens/orders/screens.js';
import { productScreens } from '../screens/product/screens.js';
import { quoteScreens } from '../screens/quotes/screens.js';
import { ScannerScreen } from '../screens/scanner/ScannerScreen.js';
import { SearchScreen } from '../screens/search/SearchScreen.js';
import { serviceFormScreens } from '../screens/serviceForms/screens.js';
import { wishlistScreens } from '../screens/wishlist/screens.js';

/** Both tables map a route name to `{ component, path?, requiresSignIn? }`. `path` is the screen's link. */
export const tabScreens = {
  Home: { component: HomeScreen, path: '' },
  Search: { component: SearchScreen, path: 'search' },
  Scan: { component: ScannerScreen, path: 'scan' },
  Basket: { component: BasketScreen, path: 'basket' },
  Account: { component: AccountScreen, path: 'account' },
};

export const stackScreens = {
  ...catalogueScreens,
  ...productScreens,
  ...wishlistScreens,
  ...checkoutScreens,
  ...orderScreens,
  ...quoteScreens,
  ...leaseScreens,
  ...serviceFormScreens,
  ...offerScreens,
  ...accountScreens,
  ...helpScreens,
  // It has no link, which would let anyone show their own PDF inside the app.
  Document: { component: DocumentScreen },
};
