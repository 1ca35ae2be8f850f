import { buildProductList } from './lists/buildProductList.js';
import { queryList } from './lists/queryList.js';
import { findCodeMatches } from './ranking/codeQueries.js';
import { addMatchedSelections, resolveCodeMatches } from './ranking/resolveCodeMatches.js';
import { searchProducts } from './searchProducts.js';

/** A scanner opens what it finds, so only the best kind of match counts. */
async function findScannedProducts(database, code) {
  const matches = await resolveCodeMatches(database, code, await findCodeMatches(database, code));
  const bestRank = Math.min(...matches.map(({ codeRank }) => codeRank));
  return matches.filter(({ codeRank }) => codeRank === bestRank);
}

/** Returns the response for `request`, a parsed product list query with `today`, within the optional `buildSource`. */
export async function listProducts(database, { barcode, ...request }, buildSource) {
  const matches = barcode && (await findScannedProducts(database, barcode));
  const scopedRequest = { ...request, productIds: matches?.map(({ productId }) => productId) };
  const list = request.q
    ? await searchProducts(database, scopedRequest)
    : buildProductList(await queryList(database, scopedRequest, buildSource), request);
  return matches ? addMatchedSelections(list, matches) : list;
}
