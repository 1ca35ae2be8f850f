import { buildWishlistItem } from '@hobandhatch/domain/wishlist.js';
import { listPricingProducts } from '../pricing/queries.js';
import { WAREHOUSE_ID } from '../stock/queries.js';
import { listWishlistEntries } from './queries.js';

export async function listWishlistItems({ pool }, userId) {
  const entries = await listWishlistEntries(pool, userId);
  if (entries.length === 0) return [];
  const products = await listPricingProducts(pool, {
    productIds: entries.map((entry) => entry.productId),
    locationId: WAREHOUSE_ID,
  });
  const productsById = new Map(products.map((product) => [product.id, product]));
  return entries.map((entry) => buildWishlistItem(productsById.get(entry.productId), entry));
}
