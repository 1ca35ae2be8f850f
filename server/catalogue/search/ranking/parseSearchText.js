/** Turns what a customer typed into the keywords that the ranking scores. */
import { buildKindTerm } from '../text/markerTerms.js';
import {
  getLeadingName,
  groupPhrases,
  hasRole,
  isPlainWord,
  listNouns,
  listSplitNames,
  splitSubject,
} from '../text/phrases.js';
import { NOISE_WORDS, NUMBERS_BY_WORD, STOP_WORDS, UNITS_BY_WORD } from '../text/vocabulary/modifiers.js';
import { isAlphabetic, isCode, SEPARATOR, toSingular } from '../text/words.js';
import { IMPORTANCE, LOOSE_FACTORS } from './weights.js';

const MAX_KEYWORD_COUNT = 10;
// A shorter number is a size or a count.
const MIN_NUMERIC_CODE_LENGTH = 5;
// A shorter name may start another word: "pan" and "panini".
const MIN_FINISHED_NAME_LENGTH = 5;

/** A number matches exactly with its unit or noun ("6 burner"), and loosely alone. */
function buildNumberKeyword({ words, number, quantity }, { isLast }) {
  return {
    quantity,
    isCount: Boolean(quantity) && words.length === 1,
    exactTerms: [quantity || number],
    looseTerms: quantity ? [number] : [],
    prefix: isLast && !quantity ? words[0] : undefined,
    importance: number.length >= MIN_NUMERIC_CODE_LENGTH ? IMPORTANCE.code : IMPORTANCE.number,
  };
}

/** Each word of a name matches the name's concept too, so "panini press" finds a contact grill. */
function buildNameKeyword(phrase, { word, isLast, role }) {
  const [ownPhrase] = groupPhrases([word]);
  const isGeneric = hasRole(ownPhrase, 'generic');
  return {
    exactTerms: [
      ...new Set([
        word,
        phrase.concept.term,
        ...(hasRole(ownPhrase, 'other') ? [ownPhrase.concept.term] : []),
      ]),
    ],
    prefix: isLast && word.length < MIN_FINISHED_NAME_LENGTH ? word : undefined,
    importance: IMPORTANCE[isGeneric ? 'generic' : role] / Math.sqrt(phrase.words.length),
    isOptional: isGeneric,
    isDescriptive: !isGeneric && !hasRole(phrase, 'modifier'),
  };
}

/** A rating plate or an invoice adds letters to a model's code: "ASH-R6G-N" loosely matches "ASH-R6G". */
function buildCodeKeyword({ word }) {
  const [suffix] = /\p{L}{0,4}$/u.exec(word);
  const looseTerms = [...suffix].map((_, index) => [...word].slice(0, -1 - index).join('')).filter(isCode);
  return { exactTerms: [word], looseTerms, prefix: word, importance: IMPORTANCE.code, isDescriptive: true };
}

function buildPlainKeyword({ word, typedWord, isLast, role }) {
  return {
    exactTerms: [word],
    prefix: isLast || word.length > 2 ? typedWord : undefined,
    looseFactor: LOOSE_FACTORS.unfinishedWord,
    importance: IMPORTANCE[role],
    // A last stop word may be unfinished: "the" starts "thermostat".
    isOptional: STOP_WORDS.has(word),
    isDescriptive: word.length > 2 && !STOP_WORDS.has(word) && !UNITS_BY_WORD.has(word),
  };
}

function buildKeyword(phrase, position) {
  const { word, wordIndex, role } = position;
  const keyword = {
    word,
    wordIndex,
    isHead: role === 'head',
    looseTerms: [],
    looseFactor: LOOSE_FACTORS.wholeWord,
  };
  if (phrase.number) return Object.assign(keyword, buildNumberKeyword(phrase, position));
  if (isCode(word)) return Object.assign(keyword, buildCodeKeyword(position));
  keyword.isCounted = isAlphabetic(word);
  if (phrase.concept) return Object.assign(keyword, buildNameKeyword(phrase, position));
  return Object.assign(keyword, { isPlain: isPlainWord(phrase) }, buildPlainKeyword(position));
}

function listKeywords(typedWords, phrases, getRole) {
  let startIndex = 0;
  return phrases.flatMap((phrase) => {
    const wordIndexes = phrase.words.map(() => startIndex++);
    return (phrase.number ? wordIndexes.slice(0, 1) : wordIndexes).map((wordIndex, offset) =>
      buildKeyword(phrase, {
        word: phrase.words[offset],
        typedWord: typedWords[wordIndex],
        wordIndex,
        isLast: wordIndex === typedWords.length - 1,
        role: getRole(phrase),
      }),
    );
  });
}

function isMeaningful({ word, prefix, wordIndex }, index, keywords) {
  if (STOP_WORDS.has(word)) return index === keywords.length - 1 && prefix !== undefined;
  return (
    word !== SEPARATOR && !(NOISE_WORDS.has(word) && keywords.some((other) => other.wordIndex !== wordIndex))
  );
}

/** Lets neighbours match as one term: "vee ray" finds "Veeray", "df 33" finds "DF33", and "4 slice" finds "4 slot". */
function addJoinedTerms(keyword, index, keywords) {
  const joinedTerms = [keywords.slice(Math.max(index - 1, 0), index + 1), keywords.slice(index, index + 2)]
    .filter((pair) => pair.length === 2 && (pair[0].isCount || pair.some(({ isPlain }) => isPlain)))
    .map(([first, second]) => (first.isCount ? first.quantity : first.word + second.word));
  return { ...keyword, exactTerms: [...keyword.exactTerms, ...joinedTerms] };
}

/** A count of the head leaves out what is counted: a "double fryer" is a "twin tank fryer". */
function addCountWords(keyword, index, keywords) {
  if (!keyword.isCount || !keywords[index + 1]?.isHead) return keyword;
  const words = [...NUMBERS_BY_WORD.keys()].filter(
    (word) => isAlphabetic(word) && keyword.looseTerms.includes(NUMBERS_BY_WORD.get(word)),
  );
  return { ...keyword, exactTerms: [...keyword.exactTerms, ...words] };
}

/** Drops repeats, then all but the head and the first of the rest. */
function limitKeywords(keywords) {
  const distinctKeywords = [
    ...new Map(keywords.map((keyword) => [`${keyword.exactTerms}`, keyword])).values(),
  ];
  const keptKeywords = distinctKeywords
    .toSorted((left, right) => right.isHead - left.isHead)
    .slice(0, MAX_KEYWORD_COUNT);
  return distinctKeywords.filter((keyword) => keptKeywords.includes(keyword));
}

/** Gives "heated" and "trolley" in "heated food trolley" the concept that they name together. */
function joinSplitName(phrases) {
  const splitName = listSplitNames(splitSubject(phrases).subject).at(-1);
  return phrases.map((phrase) =>
    splitName?.parts.includes(phrase) ? { ...phrase, concept: splitName.concept } : phrase,
  );
}

/** Returns a key of OTHER_KIND_FACTORS. */
function findIntent(subject, head) {
  if (!head) return 'anything';
  if (hasRole(head, 'accessory')) return 'accessory';
  return subject.some((phrase) => hasRole(phrase, 'modifier')) ? 'qualifiedEquipment' : 'equipment';
}

/**
 * Returns `{ keywords, headTerm?, intent, kindTerm?, wordCount }` for `typedWords`, a result of `splitWords`. The head is the
 * kind of thing that is asked for. A keyword matches by its `exactTerms`, or loosely by its `looseTerms` and `prefix`.
 * - `isDescriptive`: it can find products alone, unlike "gas" or "600".
 * - `isOptional`: a product that lacks it still matches in full.
 * - `isCounted`: search_words holds its frequency.
 * - `isPlain`: the trade vocabulary does not have it, so it may be misspelt, or name a kind.
 */
export function parseSearchText(typedWords) {
  const phrases = joinSplitName(groupPhrases(typedWords.map(toSingular)));
  const { subject, mention } = splitSubject(phrases);
  const head = listNouns(getLeadingName(subject)).at(-1);
  const isForEquipment = Boolean(head) && !hasRole(head, 'accessory');
  // The last words of "fryer for a chip shop" matter less than those of "basket for a chip fryer".
  const getOtherRole = (phrase) => (isForEquipment && mention.includes(phrase) ? 'purpose' : 'word');
  const keywords = listKeywords(typedWords, phrases, (phrase) =>
    phrase === head ? 'head' : getOtherRole(phrase),
  );
  return {
    keywords: limitKeywords(keywords.filter(isMeaningful)).map(addJoinedTerms).map(addCountWords),
    headTerm: head && (head.concept?.term ?? head.words[0]),
    intent: findIntent(subject, head),
    kindTerm: hasRole(head, 'equipment') ? buildKindTerm(head.concept.term) : undefined,
    wordCount: typedWords.length,
  };
}
