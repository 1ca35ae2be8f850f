import { getDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { buildWishlistItem, MAX_WISHLIST_ITEMS } from '@hobandhatch/domain/catalogue/wishlist.js';
import { lockUser } from '../../accounts/users/queries.js';
import { findProduct } from '../products/queries.js';
import { saveConfiguration } from '../configurations/saveConfiguration.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { countWishlistEntries, upsertWishlistEntry } from './queries.js';

/** An empty list is a configuration too when the customer has cleared the product's defaults. */
function isConfigured(product, selections) {
  return selections !== undefined && selections.length + getDefaultSelections(product).length > 0;
}

export async function addWishlistItem(context, userId, { productId, selections }) {
  const product = requireFound(await findProduct(context.pool, productId), { productId });
  return runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    const configuration = isConfigured(product, selections)
      ? await saveConfiguration(context, transaction, { userId, product, selections })
      : null;
    const entry = await upsertWishlistEntry(transaction, {
      userId,
      productId,
      configurationId: configuration?.id,
      addedAt: context.clock.now(),
    });
    if ((await countWishlistEntries(transaction, userId)) > MAX_WISHLIST_ITEMS) {
      throw new ApiError('wishlist_full', { limit: MAX_WISHLIST_ITEMS });
    }
    return buildWishlistItem(product, { ...entry, selections: configuration?.selections });
  });
}
