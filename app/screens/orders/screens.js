import { OrdersScreen } from './OrdersScreen.js';

export const orderScreens = { Orders: { component: OrdersScreen, path: 'orders', requiresSignIn: true } };
