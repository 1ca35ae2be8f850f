import { buildWishlistItem } from '@hobandhatch/domain/catalogue/wishlist.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { getPricingData } from '../products/pricingQueries.js';
import { findWishlistEntry, listWishlistEntries } from './queries.js';

async function priceEntries({ pool, clock }, entries) {
  if (entries.length === 0) return [];
  const { products } = await getPricingData(pool, { lines: entries, now: clock.now() });
  const productsById = new Map(
    products.flatMap((product) => [product, ...product.variants].map(({ id }) => [id, product])),
  );
  return entries.map((entry) => buildWishlistItem(productsById.get(entry.productId), entry));
}

export async function listWishlistItems(context, userId) {
  return priceEntries(context, await listWishlistEntries(context.pool, userId));
}

export async function getWishlistItem(context, userId, id) {
  const entry = requireFound(await findWishlistEntry(context.pool, userId, id), { id });
  const [item] = await priceEntries(context, [entry]);
  return item;
}
