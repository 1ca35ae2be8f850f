import { encodeCursor } from './cursors.js';
import { buildFacets } from './facets.js';

/** Converts the result of `queryList` for a request with this `limit` to the response. */
export function buildProductList({ items, counts, unknownSizeCount, facetGroups, categories }, { limit }) {
  const pageItems = items.slice(0, limit);
  const nextCursor = items.length > limit ? encodeCursor(pageItems.at(-1)) : undefined;
  for (const item of pageItems) item.sortKey = undefined;
  return {
    items: pageItems,
    nextCursor,
    ...counts,
    unknownSizeCount,
    facets: facetGroups && buildFacets(facetGroups),
    categories,
  };
}
