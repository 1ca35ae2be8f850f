import { BasketScreen } from './BasketScreen.js';

export const basketScreens = {
  Basket: { getComponent: () => BasketScreen, path: 'basket', isTab: true },
};
