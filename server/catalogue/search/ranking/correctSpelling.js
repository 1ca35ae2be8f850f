import { isVocabularyWord } from '../text/concepts.js';
import { groupPhrases } from '../text/phrases.js';
import { SEPARATOR, toSingular } from '../text/words.js';
import { parseSearchText } from './parseSearchText.js';
import { listSpellings, MIN_CORRECTED_LENGTH } from './spellingQueries.js';
import { LOOSE_FACTORS } from './weights.js';

// The seller misspells words too. A word that fewer products have is suspect when a neighbour is far commoner.
const MIN_TRUSTED_COUNT = 3;
const MIN_FREQUENCY_RATIO = 10;

function listSuspectKeywords({ keywords }, entryCounts) {
  return keywords
    .map((keyword, index) => ({ ...keyword, entryCount: entryCounts[index] }))
    .filter(({ word, entryCount, isCounted, isOptional, isPlain }) => {
      const isCorrectable = isPlain && word.length >= MIN_CORRECTED_LENGTH;
      return isCounted && !isOptional && entryCount < (isCorrectable ? MIN_TRUSTED_COUNT : 1);
    });
}

/** Returns `{ word, wordIndex, isKnown, texts }`, where `texts` are the likelier spellings, best first. */
function buildCorrection(
  { word, wordIndex, entryCount, isPlain },
  { descriptionCount, spellings },
  typedWords,
) {
  // A spelling that completes a name comes first: "bane marie" is not "base marie".
  const countPhrases = (text) => groupPhrases(typedWords.with(wordIndex, text).map(toSingular)).length;
  const usageCount = Math.max(entryCount, descriptionCount);
  const isLikelier = (spelling) =>
    isPlain &&
    !isVocabularyWord(word) &&
    usageCount < MIN_TRUSTED_COUNT &&
    spelling.entryCount >= usageCount * MIN_FREQUENCY_RATIO;
  // A word of the vocabulary is not misspelt, but may be unfinished: "hinge" starts "hinged".
  const isCompletion = ({ text }) => usageCount === 0 && text.startsWith(word);
  return {
    word,
    wordIndex,
    isKnown: usageCount > 0,
    texts: spellings
      .filter((spelling) => isLikelier(spelling) || isCompletion(spelling))
      .map(({ text }) => text)
      .sort((left, right) => countPhrases(left) - countPhrases(right)),
  };
}

/** Lets each keyword match its other spellings loosely. */
function addOtherSpellings(search, corrections) {
  const keywords = search.keywords.map((keyword) => {
    const correction = corrections.find(
      ({ word, isKnown, texts }) => keyword.word === (isKnown ? word : texts[0]),
    );
    return correction
      ? {
          ...keyword,
          looseTerms: correction.texts.filter((text) => text !== keyword.word),
          looseFactor: LOOSE_FACTORS.wholeWord,
        }
      : keyword;
  });
  return { ...search, keywords };
}

/**
 * Replaces each of `typedWords` that no product has with its likeliest spelling, or drops it. `search` is their
 * parsed form, and `entryCounts` has the number of entries with each of its keywords.
 * Returns `{ search, correctedQuery? }`, or undefined when there is nothing better to search for.
 */
export async function correctSpelling(database, { typedWords, search, entryCounts }) {
  const suspects = listSuspectKeywords(search, entryCounts);
  if (suspects.length === 0) return undefined;

  const rows = await listSpellings(database, {
    words: suspects.map(({ word }) => word),
    typedWords: suspects.map(({ wordIndex }) => typedWords[wordIndex]),
    unknownWords: suspects.filter(({ entryCount }) => entryCount === 0).map(({ word }) => word),
  });
  const corrections = suspects
    .map((keyword, index) => buildCorrection(keyword, rows[index], typedWords))
    .filter(({ isKnown, texts }) => !isKnown || texts.length > 0);
  const replacements = new Map(
    corrections
      .filter(({ isKnown }) => !isKnown)
      .map(({ wordIndex, texts }) => [wordIndex, texts[0]?.split(' ') ?? []]),
  );
  const words = typedWords.flatMap((word, index) => replacements.get(index) ?? word);
  const correctedSearch = addOtherSpellings(parseSearchText(words), corrections);
  // Without its unknown word, "xylophone 600" has no descriptive keyword.
  const isSearchable = ({ texts }) =>
    texts.length > 0 || correctedSearch.keywords.some(({ isDescriptive }) => isDescriptive);
  if (!corrections.some(isSearchable)) return undefined;

  const correctedQuery =
    replacements.size > 0 ? words.filter((word) => word !== SEPARATOR).join(' ') : undefined;
  return { search: correctedSearch, correctedQuery };
}
