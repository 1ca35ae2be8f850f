import { buildProductList } from './lists/productLists.js';
import { queryList } from './lists/queryList.js';
import { applyCodeMatches } from './ranking/applyCodeMatches.js';
import { correctSpelling } from './ranking/correctSpelling.js';
import { parseSearchText } from './ranking/parseSearchText.js';
import { createRanking } from './ranking/rankingQueries.js';
import { resolveCodeMatches } from './ranking/resolveCodeMatches.js';
import { CODE_RANKS } from './text/codes.js';
import { splitWords } from './text/words.js';

/**
 * Returns the product list for `request.q`. Most texts take one statement. It also tells when the text has a
 * misspelt word or may be a configured SKU, and then the ranking runs again with that resolved.
 */
export async function searchProducts(database, request) {
  const text = request.q;
  const typedWords = splitWords(text);
  const search = parseSearchText(typedWords);
  const rankProducts = (reading) => queryList(database, request, createRanking({ text, search, ...reading }));

  let result = await rankProducts({ configuredIds: [] });
  const matches = await resolveCodeMatches(database, text, result.lookup);
  const configuredIds = matches
    .filter(({ codeRank }) => codeRank === CODE_RANKS.configuredSku)
    .map(({ productId }) => productId);
  const correction =
    matches.length > 0
      ? undefined
      : await correctSpelling(database, { typedWords, search, entryCounts: result.lookup.entryCounts });
  if (correction || configuredIds.length > 0) result = await rankProducts({ ...correction, configuredIds });

  const list = await applyCodeMatches(database, buildProductList(result), { matches, today: request.today });
  return Object.assign(list, { correctedQuery: correction?.correctedQuery });
}
