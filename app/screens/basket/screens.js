import { BasketScreen } from './BasketScreen.js';

export const basketScreens = {
  Basket: { component: BasketScreen, path: 'basket', isTab: true },
};
