import { CheckoutScreen } from './CheckoutScreen.js';
import { ConfirmationScreen } from './ConfirmationScreen.js';

export const checkoutScreens = {
  Checkout: { component: CheckoutScreen, path: 'checkout', requiresSignIn: true },
  Confirmation: { component: ConfirmationScreen, path: 'orders/:orderId/confirmation', requiresSignIn: true },
};
