export const wishlistScreens = {};
