import { refreshSearchIndex } from '../search/searchIndex.js';

/**
 * Runs `operation`, which changes the published reviews of the product `sku`, and then derives its rating and listing
 * again. An import derives them too, so `operation` waits for one that is running.
 */
export async function changePublishedReviews(transaction, sku, operation) {
  // The import's modules would slow the server's start.
  const { lockImports } = await import('../import/storage/queries.js');
  const { deriveProducts } = await import('../import/deriveProducts.js');
  await lockImports(transaction);
  await operation();
  await deriveProducts(transaction, [sku]);
  await refreshSearchIndex(transaction, [sku]);
}
