/** Lists the index terms of phrases. */
import { findConcept } from '../text/concepts.js';
import { hasRole } from '../text/phrases.js';
import { STOP_WORDS } from '../text/vocabulary/modifiers.js';
import { isAlphabetic, SEPARATOR } from '../text/words.js';

const listAncestry = (concept) => (concept ? [concept, ...listAncestry(concept.parent)] : []);

/** A "Table top fryer" is no table, so a modifier of several words is found by its concept. */
function listOwnTerms(phrase, previousPhrase) {
  const { words, concept, number, quantity } = phrase;
  if (number) {
    const previousWord = previousPhrase?.words.at(-1) ?? '';
    const modelCode = isAlphabetic(previousWord) && /^\d{2,}$/.test(words.join('')) && previousWord + number;
    return [words[0], number, quantity, modelCode].filter(Boolean);
  }
  if (!concept) return STOP_WORDS.has(words[0]) || words[0] === SEPARATOR ? [] : words;
  const conceptTerms = listAncestry(concept).map(({ term }) => term);
  return hasRole(phrase, 'modifier') && words.length > 1 ? conceptTerms : [...words, ...conceptTerms];
}

/** Lists the words, quantities and concepts of `phrases`. "Opus 800" also gives "opus800". */
export function listTerms(phrases) {
  return phrases.flatMap((phrase, index) => listOwnTerms(phrase, phrases[index - 1]));
}

/** Lists the terms that name the `kinds`. A "soup kettle" is no kettle, but half-typed "sou" should find it first. */
export function listKindTerms(kinds) {
  return kinds.flatMap(({ words, concept }) => [
    ...(words.length === 1 || !findConcept([words[0]]) ? [words[0]] : []),
    ...listAncestry(concept).flatMap(({ term, names }) => [
      term,
      ...names.filter(({ length }) => length === 1).flat(),
    ]),
  ]);
}

/** Lists the words by which a half-typed or misspelt synonym finds `phrases`. Words that name something else are left out. */
export function listSynonymWords(phrases) {
  return phrases.flatMap(({ words, concept }) => {
    if (!concept) return [];
    const synonymWords = concept.names.flat().filter((word) => (findConcept([word]) ?? concept) === concept);
    return [...words, words.join(''), ...synonymWords];
  });
}
