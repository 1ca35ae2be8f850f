import { encodeCursor } from './cursors.js';
import { queryListing } from './listingQueries.js';
import {
  createCorrectedMatch,
  createDescriptionMatch,
  createTextMatch,
  findSearchFallbacks,
} from './searchQueries.js';
import { splitWords } from './searchTerms.js';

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

const hasMatches = ({ typeCounts }) => countProducts(typeCounts) > 0;

/** Searches codes, titles and brands. Only without a match there does it try descriptions, or else other spellings. */
export async function searchProducts(database, query) {
  const request = { ...query, counts: true };
  const words = splitWords(request.q);
  const list = await listProducts(database, request, createTextMatch(request.q, words));
  if (hasMatches(list) || words.length === 0) return list;

  const { isInDescriptions, corrections } = await findSearchFallbacks(database, request.q, words);
  if (isInDescriptions) return listProducts(database, request, createDescriptionMatch(request.q));
  if (corrections.flat().length === 0) return list;

  const correctedList = await listProducts(database, request, createCorrectedMatch(words, corrections));
  if (!hasMatches(correctedList)) return list;
  return {
    ...correctedList,
    correctedQuery: words.map((word, index) => corrections[index][0] ?? word).join(' '),
  };
}
