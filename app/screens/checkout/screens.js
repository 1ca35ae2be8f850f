import { CheckoutScreen } from './CheckoutScreen.js';
import { ConfirmationScreen } from './ConfirmationScreen.js';

export const checkoutScreens = {
  Checkout: { getComponent: () => CheckoutScreen, path: 'checkout', requiresSignIn: true },
  Confirmation: {
    getComponent: () => ConfirmationScreen,
    path: 'orders/:orderId/confirmation',
    requiresSignIn: true,
  },
};
