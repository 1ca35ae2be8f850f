/** Lists the index terms of phrases. */
import { findConcept } from '../../text/concepts.js';
import { hasRole } from '../../text/phrases.js';
import { STOP_WORDS } from '../../text/vocabulary/modifiers.js';
import { isAlphabetic, SEPARATOR } from '../../text/words.js';
import { memoizeResults } from './memoizeResults.js';

// An import makes millions of these calls, and flatMap is several times slower.
const concatLists = (lists) => [].concat(...lists);

const listAncestry = (concept) => (concept ? [concept, ...listAncestry(concept.parent)] : []);

const listConceptTerms = memoizeResults((concept) => listAncestry(concept).map(({ term }) => term));

const listSingleWordNames = memoizeResults((concept) =>
  listAncestry(concept).flatMap(({ names }) => names.filter(({ length }) => length === 1).flat()),
);

/** Leaves out the words that name something else, such as the "grill" of "flat top grill". */
const listNameWords = memoizeResults((concept) =>
  [...new Set(concept.names.flat())].filter((word) => (findConcept([word]) ?? concept) === concept),
);

/** A "Table top fryer" is no table, so a modifier of several words is found by its concept. */
function listOwnTerms(phrase, index, phrases) {
  const { words, concept, number, quantity } = phrase;
  // A single phase fryer is not a single fryer.
  if (number && words[1] === 'phase') return [quantity, 'phase'];
  if (number) {
    const previousWord = phrases[index - 1]?.words.at(-1) ?? '';
    const modelCode = isAlphabetic(previousWord) && /^\d{2,}$/.test(words.join('')) && previousWord + number;
    // Half of all titles have a unit symbol such as "mm", so it is not a term.
    return [
      ...words.filter(({ length }, wordIndex) => wordIndex === 0 || length > 2),
      number,
      quantity,
      modelCode,
    ].filter(Boolean);
  }
  if (!concept) return STOP_WORDS.has(words[0]) || words[0] === SEPARATOR ? [] : words;
  if (!hasRole(phrase, 'modifier')) return [concept.term, ...words];
  return listConceptTerms(concept).concat(words.length > 1 ? [] : words);
}

/** Lists the words, quantities and concepts of `phrases`. "Opus 800" also gives "opus800". */
export function listTerms(phrases) {
  return concatLists(phrases.map(listOwnTerms));
}

/** Lists the terms that name the `kinds`. A "soup kettle" is no kettle, but half-typed "sou" should find it first. */
export function listKindTerms(kinds) {
  const listNames = ({ words, concept }) => [
    ...(words.length === 1 || !findConcept([words[0]]) ? [words[0]] : []),
    ...listConceptTerms(concept),
    ...listSingleWordNames(concept),
  ];
  return concatLists(kinds.map(listNames));
}

/** Lists the concepts of `phrases`, broader ones included. */
export function listBroaderTerms(phrases) {
  return concatLists(phrases.map(({ concept }) => listConceptTerms(concept)));
}

/** Lists the words by which a half-typed or misspelt synonym finds `phrases`. */
export function listSynonymWords(phrases) {
  return concatLists(
    phrases.map(({ words, concept }) =>
      concept ? words.concat(words.join(''), listNameWords(concept)) : [],
    ),
  );
}
