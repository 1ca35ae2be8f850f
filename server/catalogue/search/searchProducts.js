import { listProducts } from './listProducts.js';
import { findMatchingWordList, findSearchFallbacks } from './searchFallbackQueries.js';
import { createDescriptionMatch, createTextMatch, createWordMatch } from './searchQueries.js';
import { listSymbols, splitWords } from './searchTerms.js';

// Six words have 63 subsets.
const MAX_REWRITTEN_WORD_COUNT = 6;

const hasMatches = ({ typeCounts }) => typeCounts.product + typeCounts.spare > 0;

/** A number, a unit or two letters alone do not say what kind of product to find. */
const isDescriptive = (word) => /^\p{L}{3}/u.test(word) && listSymbols([word]).length === 0;

/** Lists `words` with each adjacent pair joined: "stock pot" gives "stockpot". */
function listJoinedReadings(words) {
  return words.slice(1).map((word, index) => words.toSpliced(index, 2, words[index] + word));
}

/** Lists the subsets of `words` that have a descriptive word. Later words come first: a name ends in its noun. */
function listWordSubsets(words) {
  let subsets = [[]];
  for (const word of words) subsets = [...subsets.map((subset) => [...subset, word]), ...subsets];
  return subsets.filter((subset) => subset.some(isDescriptive));
}

/** Lists other word lists to try, closest first. Among subsets of one size, those with fewer corrections win. */
function listFallbackWordLists(words, correctedWords) {
  const countCorrections = (subset) => subset.filter((word) => !words.includes(word)).length;
  const subsets = listWordSubsets(correctedWords.slice(0, MAX_REWRITTEN_WORD_COUNT)).sort(
    (left, right) => right.length - left.length || countCorrections(left) - countCorrections(right),
  );
  return [...listJoinedReadings(words.slice(0, MAX_REWRITTEN_WORD_COUNT)), ...subsets];
}

/** Yields `{ match, matchedWords? }` for each reading of `text`, from the closest to the loosest. */
async function* generateMatches(database, text) {
  const words = splitWords(text);
  yield { match: createTextMatch(text, words) };
  if (words.length === 0) return;

  const { isInDescriptions, corrections } = await findSearchFallbacks(database, text, words);
  if (isInDescriptions) yield { match: createDescriptionMatch(text) };

  const correctedWords = words.map((word, index) => corrections[index][0] ?? word);
  if (corrections.flat().length > 0) {
    const otherSpellings = corrections.map((replacements) => replacements.slice(1));
    yield { match: createWordMatch(correctedWords, otherSpellings), matchedWords: correctedWords };
  }

  // A text without a space is one word or one code, and part of an unknown code is another product.
  if (!text.includes(' ')) return;
  const matchedWords = await findMatchingWordList(database, listFallbackWordLists(words, correctedWords));
  if (matchedWords) yield { match: createWordMatch(matchedWords), matchedWords };
}

/** Returns the product list for the first reading of `query.q` that matches a product or a spare. */
export async function searchProducts(database, query) {
  let list;
  for await (const { match, matchedWords } of generateMatches(database, query.q)) {
    list = await listProducts(database, { ...query, counts: true }, match);
    if (hasMatches(list)) return { ...list, correctedQuery: matchedWords?.join(' ') };
  }
  return list;
}
