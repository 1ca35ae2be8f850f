import { refreshSearchIndex } from '../search/searchIndex.js';

/** Derives the rating and listing of the product `sku` again. An import does too, so it waits for a running one. */
export async function refreshRating(transaction, sku) {
  // The import's modules would slow the server's start.
  const { lockImports } = await import('../import/storage/queries.js');
  const { deriveProducts } = await import('../import/deriveProducts.js');
  await lockImports(transaction);
  await deriveProducts(transaction, [sku]);
  await refreshSearchIndex(transaction, [sku]);
}
