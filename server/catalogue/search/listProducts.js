import { buildProductList, serializeProductList } from './lists/productLists.js';
import { queryList } from './lists/queryList.js';
import { applyCodeMatches } from './ranking/applyCodeMatches.js';
import { findCodeMatches } from './ranking/codeQueries.js';
import { resolveCodeMatches } from './ranking/resolveCodeMatches.js';
import { searchProducts } from './searchProducts.js';

/** A scanner opens what it finds, so only the best kind of match counts. */
async function findScannedProducts(database, code) {
  const matches = await resolveCodeMatches(database, code, await findCodeMatches(database, code));
  const bestRank = Math.min(...matches.map(({ codeRank }) => codeRank));
  return matches.filter(({ codeRank }) => codeRank === bestRank);
}

/**
 * Returns the product list for `request`: a parsed product list query with `today`, and optionally the `modelId`
 * whose spares to list or the `spareId` whose models to list.
 */
export async function findProductList(database, request) {
  const matches = request.barcode && (await findScannedProducts(database, request.barcode));
  const scopedRequest = matches
    ? { ...request, productIds: matches.map(({ productId }) => productId) }
    : request;
  const list = request.q
    ? await searchProducts(database, scopedRequest)
    : buildProductList(await queryList(database, scopedRequest));
  return matches ? applyCodeMatches(database, list, { matches, today: request.today }) : list;
}

/** Returns the parsed response of `GET /products` for `request`. */
export async function listProducts(database, request) {
  return JSON.parse(serializeProductList(await findProductList(database, request)));
}
