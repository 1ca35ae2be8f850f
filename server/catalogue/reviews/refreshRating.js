/** Derives the rating and listing of the product `sku` again. An import does too, so it waits for a running one. */
export async function refreshRating(transaction, sku) {
  // The import's modules would slow the server's start.
  const { lockImports } = await import('../import/storage/queries.js');
  const { refreshProduct } = await import('../import/refreshProducts.js');
  await lockImports(transaction);
  await refreshProduct(transaction, sku);
}
