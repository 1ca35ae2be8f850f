import { WishlistScreen } from './WishlistScreen.js';

export const wishlistScreens = {
  Wishlist: { getComponent: () => WishlistScreen, path: 'wishlist', requiresSignIn: true },
};
