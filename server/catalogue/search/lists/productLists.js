/** A product list has its items as `itemsJson`, the text that PostgreSQL wrote: parsing it costs more than the rest of a request. */
import { encodeCursor } from './cursors.js';
import { buildFacets } from './facets.js';

/** Converts the result of `queryList` to a product list. */
export function buildProductList({ itemsJson, cursor, counts, unknownSizeCount, facetGroups, categories }) {
  return {
    itemsJson,
    nextCursor: cursor ? encodeCursor(cursor) : undefined,
    totalCount: counts?.totalCount,
    typeCounts: counts?.typeCounts,
    unknownSizeCount,
    facets: facetGroups && buildFacets(facetGroups),
    categories,
  };
}

/** Returns the body of the response. */
export function serializeProductList({ itemsJson, ...fields }) {
  return Buffer.from(JSON.stringify({ items: [], ...fields }).replace('[]', () => itemsJson));
}
