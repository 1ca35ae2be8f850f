import { buildWishlistItem } from '@hobandhatch/domain/catalogue/wishlist.js';
import { getPricingData } from '../products/pricingQueries.js';
import { listWishlistEntries } from './queries.js';

export async function listWishlistItems({ pool }, userId) {
  const entries = await listWishlistEntries(pool, userId);
  if (entries.length === 0) return [];
  const { products } = await getPricingData(pool, { lines: entries });
  const productsById = new Map(products.map((product) => [product.id, product]));
  return entries.map(({ collectionStock, ...entry }) =>
    buildWishlistItem({ ...productsById.get(entry.productId), collectionStock }, entry),
  );
}
