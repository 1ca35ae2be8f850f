import { WishlistScreen } from './WishlistScreen.js';

export const wishlistScreens = {
  Wishlist: { component: WishlistScreen, path: 'wishlist', requiresSignIn: true },
};
