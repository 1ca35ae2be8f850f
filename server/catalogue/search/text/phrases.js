/** Finds the structure of a title, a category name or a search text. */
import { findConcept, findLongestName } from './concepts.js';
import { FEATURE_ADJECTIVES } from './vocabulary/accessories.js';
import {
  CONNECTORS,
  COUNTED_NOUNS_BY_WORD,
  NUMBERS_BY_WORD,
  STOP_WORDS,
  UNITS_BY_WORD,
} from './vocabulary/modifiers.js';
import { isAlphabetic, isNumber, SEPARATOR, splitWords, toSingular } from './words.js';

// A larger number before a noun is a size or a model: "600 stand".
const MAX_FEATURE_COUNT = 40;
const MILLIMETRES_BY_UNIT = { mm: 1, cm: 10, m: 1000 };

export const hasRole = (phrase, role) => phrase?.concept?.role === role;

const isNoun = (phrase) => hasRole(phrase, 'equipment') || hasRole(phrase, 'accessory');

/** A word that the vocabulary does not have: a brand, a food, or an unlisted noun. */
export const isPlainWord = ({ words: [word], concept, number }) =>
  !concept && !number && isAlphabetic(word) && !STOP_WORDS.has(word);

/** `quantity` joins the number to its unit, or to what it counts: "18l", "600mm", "6burner". */
function readNumber([word, nextWord = ''], number) {
  const unit = UNITS_BY_WORD.get(nextWord);
  if (!unit) {
    const quantity =
      /^\d\d?(\/\d)?$/.test(number) &&
      isAlphabetic(nextWord) &&
      number + (COUNTED_NOUNS_BY_WORD.get(nextWord) ?? nextWord);
    return { words: [word], number, quantity };
  }
  const lengthMm = Math.round(number * MILLIMETRES_BY_UNIT[unit]);
  const words = [word, nextWord];
  return lengthMm
    ? { words, number: `${lengthMm}`, quantity: `${lengthMm}mm` }
    : { words, number, quantity: number + unit };
}

/** Reads the longest phrase at `index` of `words`. */
function readPhrase(words, index) {
  const word = words[index];
  const number = isNumber(word) ? word : NUMBERS_BY_WORD.get(word);
  if (number) return readNumber([word, words[index + 1]], number);
  return findLongestName(words, index) ?? { words: [word] };
}

export function splitSingularWords(text) {
  return splitWords(text).map(toSingular);
}

/** Groups the singular `words` into phrases: `{ words, concept?, number?, quantity? }`. */
export function groupPhrases(words) {
  const phrases = [];
  for (let index = 0; index < words.length; index += phrases.at(-1).words.length) {
    phrases.push(readPhrase(words, index));
  }
  return phrases;
}

/** In "Marco on demand grinder" and "Bolt on shelf" the subject is still to come. */
function isConnector({ words: [word] }, index, phrases) {
  return index > 0 && CONNECTORS.has(word) && (word !== 'on' || phrases.slice(0, index).some(isNoun));
}

/** Splits `phrases` at the first connector, into the `subject` and the `mention` of something else. */
export function splitSubject(phrases) {
  const connectorIndex = phrases.findIndex(isConnector);
  if (connectorIndex === -1) return { subject: phrases, mention: [] };
  return { subject: phrases.slice(0, connectorIndex), mention: phrases.slice(connectorIndex) };
}

/** "Twin basket fryer", "Slicer 300mm blade" and "Fridge glass door" name a feature. "Fryer basket" and "Set of 4 castors" do not. */
function isFeature(phrases, index) {
  if (index === 0 || !hasRole(phrases[index], 'accessory')) return false;
  const { words, number } = phrases[index - 1];
  if (number && words.length === 1)
    return number <= MAX_FEATURE_COUNT && phrases[index - 2]?.words[0] !== 'of';
  const followsAppliance = phrases.slice(0, index).some((phrase) => hasRole(phrase, 'equipment'));
  return followsAppliance && (Boolean(number) || FEATURE_ADJECTIVES.has(words[0]));
}

/** Lists the phrases that name a kind of product. In "churro machine" that is "churro". */
export function listNouns(phrases) {
  return phrases.filter((phrase, index) => {
    if (isNoun(phrase)) return !isFeature(phrases, index);
    return hasRole(phrases[index + 1], 'generic') && (isPlainWord(phrase) || hasRole(phrase, 'other'));
  });
}

/** Returns `subject` up to the first separator after a noun. The last noun of this name is its head: what the thing is. */
export function getLeadingName(subject) {
  const nounIndex = subject.indexOf(listNouns(subject)[0]);
  const endIndex = subject.findIndex(({ words }, index) => index > nounIndex && words[0] === SEPARATOR);
  return endIndex === -1 ? subject : subject.slice(0, endIndex);
}

/**
 * Lists the kinds whose names have other words inside them in `name`: "pizza conveyor oven", "heated food trolley".
 * Each is a phrase with the two `parts` that it joins.
 */
export function listSplitNames(name) {
  const nouns = listNouns(name);
  const lastIndex = name.findLastIndex((phrase) => nouns.includes(phrase) || hasRole(phrase, 'generic'));
  const lastPart = name[lastIndex];
  if (!lastPart || (hasRole(lastPart, 'equipment') && !lastPart.concept.isBroad)) return [];
  return name
    .slice(0, lastIndex)
    .map((firstPart) => {
      const words = [...firstPart.words, ...lastPart.words];
      return { words, concept: findConcept(words), parts: [firstPart, lastPart] };
    })
    .filter((phrase) => hasRole(phrase, hasRole(lastPart, 'accessory') ? 'accessory' : 'equipment'));
}
