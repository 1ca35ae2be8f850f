export const wishlistRoutes = [];
