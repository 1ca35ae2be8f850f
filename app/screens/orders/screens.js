import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';
import { ReorderScreen } from './ReorderScreen.js';

export const orderScreens = {
  Orders: { getComponent: () => OrdersScreen, path: 'orders', requiresSignIn: true },
  Order: { getComponent: () => OrderScreen, path: 'orders/:orderId', requiresSignIn: true },
  Reorder: { getComponent: () => ReorderScreen, path: 'orders/:orderId/reorder', requiresSignIn: true },
};
