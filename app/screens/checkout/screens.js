import { CardsScreen } from '../cards/CardsScreen.js';
import { DepotPickerScreen } from '../collection/DepotPickerScreen.js';
import { DepotsScreen } from '../collection/DepotsScreen.js';
import { CheckoutScreen } from './CheckoutScreen.js';
import { ConfirmationScreen } from './ConfirmationScreen.js';

export const checkoutScreens = {
  Checkout: { component: CheckoutScreen, path: 'checkout', requiresSignIn: true },
  Confirmation: { component: ConfirmationScreen, path: 'orders/:orderId/confirmation', requiresSignIn: true },
  Cards: { component: CardsScreen, path: 'account/cards', requiresSignIn: true },
  Depots: { component: DepotsScreen, path: 'depots' },
  DepotPicker: { component: DepotPickerScreen, path: 'depots/choose' },
};
