import { encodeCursor } from './cursors.js';
import { queryListing } from './listingQueries.js';

const countProducts = (typeCounts, type) => typeCounts[type] ?? typeCounts.product + typeCounts.spare;

/** Returns the response for `request`, a parsed product list query, within the optional `match`. */
export async function listProducts(database, request, match) {
  const { items: rows, typeCounts, ...facets } = await queryListing(database, request, match);
  const pageRows = rows.slice(0, request.limit);
  return {
    items: pageRows.map(({ sortKey, ...summary }) => summary),
    nextCursor: rows.length > request.limit ? encodeCursor(pageRows.at(-1)) : undefined,
    totalCount: typeCounts && countProducts(typeCounts, request.type),
    typeCounts,
    facets: request.facets ? facets : undefined,
  };
}
