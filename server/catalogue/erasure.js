import { deleteUserConfigurations } from './configurations/queries.js';
import { deleteUserWishlist } from './wishlist/queries.js';

export const catalogueErasure = {
  async eraseAccount(context, transaction, userId) {
    await deleteUserWishlist(transaction, userId);
    await deleteUserConfigurations(transaction, userId);
  },
};
