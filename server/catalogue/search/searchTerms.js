/** Turns text into search terms. The index and the query both use this module, so they always agree. */
import { normalizeBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { STOP_WORDS, SYMBOLS_BY_WORD } from './tradeVocabulary.js';

// Letters; a number such as 600, 2.5, 1/1 or 50%; or an emoji.
const WORD_PATTERN = /\p{L}{1,60}|\d{1,30}(?:[./]\d{1,30})?%?|\p{Extended_Pictographic}/gu;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d),(?=\d{3}(?!\d))/g;
const HYPHENATED_PATTERN = /\p{L}{1,30}-\p{L}{1,30}/gu;
// PostgreSQL refuses a lexeme above 2 KB.
const MAX_MODEL_CODE_LENGTH = 100;

function foldText(text) {
  return text
    .replace(/[™®©]/g, ' ')
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('⁄', '/')
    .toLowerCase();
}

/** Omits stop words, except a last one, which may be unfinished: "the" starts "thermostat". */
export function splitWords(text) {
  const words = foldText(text).replace(THOUSANDS_SEPARATOR_PATTERN, '').match(WORD_PATTERN) ?? [];
  return words.filter((word, index) => !STOP_WORDS.has(word) || index === words.length - 1);
}

/** Returns each hyphenated pair in `text` as one word: "bain-marie" gives "bainmarie". */
export function listJoinedWords(text) {
  return text.match(HYPHENATED_PATTERN)?.map(compactCode) ?? [];
}

export function listSymbols(words) {
  return words.map((word) => SYMBOLS_BY_WORD.get(word)).filter(Boolean);
}

/** Keeps only letters and digits, so the result is also safe inside a LIKE pattern. */
export function compactCode(code) {
  return foldText(code).replace(/[^\p{L}\d]/gu, '');
}

/** The prefix keeps a barcode from matching as the start of a word. */
export function buildBarcodeTerm(barcode) {
  return `#${normalizeBarcode(barcode)}`;
}

/** The term by which a spare is found from the SKU of a model that it fits. */
export function buildModelTerm(sku) {
  return `@${compactCode(sku).slice(0, MAX_MODEL_CODE_LENGTH)}`;
}

/** Returns `word` and, when it looks plural, its possible singulars. */
export function listWordForms(word) {
  if (!/^.{2,}[^s]s$/.test(word)) return [word];
  return [
    ...new Set([word, word.slice(0, -1), word.replace(/(s|x|ch|sh)es$/, '$1'), word.replace(/ies$/, 'y')]),
  ];
}

/** Returns `listSynonyms(words)`: the words of each group in `synonymGroups` that has a phrase within `words`. */
export function createSynonymLookup(synonymGroups) {
  const phrasesByFirstWord = new Map();
  for (const group of synonymGroups) {
    const phrases = group.map(splitWords);
    for (const [firstWord, ...nextWords] of phrases) {
      const entries = phrasesByFirstWord.get(firstWord) ?? [];
      phrasesByFirstWord.set(firstWord, [...entries, { nextWords, synonyms: phrases.flat() }]);
    }
  }
  return (words) => {
    const wordForms = words.map(listWordForms);
    return wordForms.flatMap((forms, index) =>
      forms
        .flatMap((form) => phrasesByFirstWord.get(form) ?? [])
        .filter(({ nextWords }) =>
          nextWords.every((word, offset) => wordForms[index + offset + 1]?.includes(word)),
        )
        .flatMap(({ synonyms }) => synonyms),
    );
  };
}

/** Quotes `term` as one lexeme of a tsquery. */
export function quoteTerm(term) {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}
