import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';
import { ReorderScreen } from './ReorderScreen.js';

export const orderScreens = {
  Orders: { component: OrdersScreen, path: 'orders', requiresSignIn: true },
  Order: { component: OrderScreen, path: 'orders/:orderId', requiresSignIn: true },
  Reorder: { component: ReorderScreen, path: 'orders/:orderId/reorder', requiresSignIn: true },
};
