import { randomUUID } from 'node:crypto';
import { getDefaultSelections, getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { buildWishlistItem, MAX_WISHLIST_ITEMS } from '@hobandhatch/domain/catalogue/wishlist.js';
import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { deleteUnusedConfigurations } from '../configurations/queries.js';
import { saveConfiguration } from '../configurations/saveConfiguration.js';
import { findProduct } from '../products/queries.js';
import {
  deleteWishlistEntries,
  findWishlistEntry,
  insertWishlistEntry,
  listWishlistEntries,
} from './queries.js';

/** Runs `applyChange(transaction)` as the only change to this wishlist, and leaves no unused configuration. */
function changeWishlist({ pool }, userId, applyChange) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    const result = await applyChange(transaction);
    await deleteUnusedConfigurations(transaction, userId);
    return result;
  });
}

/** An empty list is a configuration too when the customer has cleared the product's defaults. */
async function buildEntry(context, transaction, { userId, product, productId, selections }) {
  if (!selections || selections.length + getDefaultSelections(product).length === 0) return { productId };
  const configuration = await saveConfiguration(context, transaction, {
    userId,
    product,
    selections: selectVariant(product, productId, selections),
    isShared: false,
  });
  return { productId: product.id, configurationId: configuration.id, selections: configuration.selections };
}

/** Two entries can be one item under different ids, since an entry may name a variant or its family. */
function listSameEntries(product, entries, entry) {
  const productIds = [product, ...product.variants].map(({ id }) => id);
  const getItemKey = (candidate) => getLineKey(buildWishlistItem(product, candidate).line);
  const itemKey = getItemKey(entry);
  return entries.filter((other) => productIds.includes(other.productId) && getItemKey(other) === itemKey);
}

/** Stores an item in place of the entry `id`, if given, and of any entry for the same item. */
async function storeItem(context, transaction, { id, addedAt, ...request }) {
  const { userId, productId } = request;
  const product = requireFound(await findProduct(transaction, productId, context.clock.now()), { productId });
  const entry = await buildEntry(context, transaction, { ...request, product });
  const entries = await listWishlistEntries(transaction, userId);
  const replacedIds = [id, ...listSameEntries(product, entries, entry).map((same) => same.id)].filter(
    Boolean,
  );
  if (replacedIds.length > 0) await deleteWishlistEntries(transaction, userId, replacedIds);
  else if (entries.length >= MAX_WISHLIST_ITEMS)
    throw new ApiError('wishlist_full', { limit: MAX_WISHLIST_ITEMS });
  const stored = await insertWishlistEntry(transaction, {
    ...entry,
    id: replacedIds[0] ?? randomUUID(),
    userId,
    addedAt,
  });
  return buildWishlistItem(product, { ...entry, ...stored });
}

/** Adding an item again keeps its id and moves it to the top. */
export function addWishlistItem(context, userId, { productId, selections }) {
  return changeWishlist(context, userId, (transaction) =>
    storeItem(context, transaction, { userId, productId, selections, addedAt: context.clock.now() }),
  );
}

/** Replaces the selections of an item, which keeps its id and its position. */
export function updateWishlistItem(context, userId, { id, selections }) {
  return changeWishlist(context, userId, async (transaction) => {
    const entry = requireFound(await findWishlistEntry(transaction, userId, id), { id });
    // The new selections may name another variant than the entry does.
    const family = await findProduct(transaction, entry.productId, context.clock.now());
    return storeItem(context, transaction, {
      id,
      userId,
      productId: family.id,
      selections,
      addedAt: entry.addedAt,
    });
  });
}

export function removeWishlistItem(context, userId, id) {
  return changeWishlist(context, userId, async (transaction) => {
    const [deleted] = await deleteWishlistEntries(transaction, userId, [id]);
    requireFound(deleted, { id });
  });
}
