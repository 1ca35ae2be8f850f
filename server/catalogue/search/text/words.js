/** Turns text into words. The index and the query both use this module, so they always agree. */
import { UNITS_BY_WORD } from './vocabulary/modifiers.js';

/** The word that stands for any punctuation between the parts of a title. */
export const SEPARATOR = ',';

// Letters and digits with their inner punctuation; an emoji; or a separator.
const TOKEN_PATTERN =
  /[\p{L}\d]+(?:[-./+_][\p{L}\d]+)*(?:(?<=\d)["%])?|\p{Extended_Pictographic}|[,;:()|–—]|\s-\s/gu;
// Letters; a number such as 600, 2.5, 1/1 or 50%; an inch mark; or an emoji.
const WORD_PATTERN = /\p{L}+|\d+(?:[./]\d+)*%?|"|\p{Extended_Pictographic}/gu;
const INNER_PUNCTUATION_PATTERN = /[-./+_](?! )/;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d),(?=\d{3}(?!\d))/g;
// PostgreSQL refuses a lexeme above 2 KB.
const MAX_WORD_LENGTH = 100;

const IRREGULAR_SINGULARS = new Map([
  ['shelves', 'shelf'],
  ['knives', 'knife'],
  ['potatoes', 'potato'],
  ['tomatoes', 'tomato'],
  ['series', 'series'],
  ...[
    'brownie',
    'cookie',
    'marie',
    'bainmarie',
    'patisserie',
    'rotisserie',
    'slushie',
    'smoothie',
    'toastie',
  ].map((singular) => [`${singular}s`, singular]),
]);

export const isNumber = (word) => /^\d[\d./%]*$/.test(word);

export const isAlphabetic = (word) => /^\p{L}+$/u.test(word);

const hasLetter = (word) => /\p{L}/u.test(word);

/** A model code, such as "r6g", has letters and digits. */
export const isCode = (word) => /\d/.test(word) && hasLetter(word);

function foldText(text) {
  if (/^[ -&(-~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[™®©]/g, ' ')
    .replace(/[”″]/g, '"')
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('⁄', '/')
    .toLowerCase();
}

/** Keeps only letters and digits, so the result is also safe inside a LIKE pattern. */
export function compactCode(code) {
  return foldText(code).replace(/[^\p{L}\d]/gu, '');
}

export function toSingular(word) {
  if (!word.endsWith('s') || !/^\p{L}{2,}[^su\d]s$/u.test(word)) return word;
  return (
    IRREGULAR_SINGULARS.get(word) ?? word.replace(/(?<=..)ies$/, 'ys').replace(/(?<=ss|x|ch|sh)es$|s$/, '')
  );
}

/** "6-burner", "2x8ltr" and "gn1/1" are quantities. "df33" and "6gx" are codes. */
function isQuantity(token) {
  const isQuantityWord = (word) =>
    word.length > 3 || UNITS_BY_WORD.has(word) || /^(x|gn|pan|pot)$/.test(word);
  return /^(gn)?\d/.test(token) && token.match(/\p{L}+/gu).every(isQuantityWord);
}

function expandShorthand(text) {
  if (!/[,&+/]/.test(text)) return text;
  return text
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(/&|\s\+\s/g, ' and ')
    .replace(/\s(c\/w|w\/)\s/g, ' with ');
}

function listTokens(text) {
  const tokens = expandShorthand(foldText(text)).match(TOKEN_PATTERN);
  return tokens?.filter((token) => token.length <= MAX_WORD_LENGTH) ?? [];
}

/** Lists the words, numbers, codes and separators of `text`, in lower case and without accents. */
export function splitWords(text) {
  const words = [];
  for (const token of listTokens(text)) {
    if (/^([a-z]+|\d+)$/.test(token)) words.push(token);
    else if (isCode(token) && !isQuantity(token)) words.push(compactCode(token));
    else words.push(...(token.match(WORD_PATTERN) ?? [SEPARATOR]));
  }
  return words;
}

/** Lists the other readings of the punctuated tokens in `text`: "ASH-R6G" gives "ash" and "r6g", and "Vee-Ray" "veeray". */
export function listTokenReadings(text) {
  const readings = [];
  if (!INNER_PUNCTUATION_PATTERN.test(text)) return readings;
  for (const token of listTokens(text)) {
    if (INNER_PUNCTUATION_PATTERN.test(token) && hasLetter(token))
      readings.push(compactCode(token), ...token.split(INNER_PUNCTUATION_PATTERN).filter(hasLetter));
  }
  return readings;
}

/** Quotes `term` as one lexeme of a tsquery. No term holds a quote or a backslash. */
export function quoteTerm(term) {
  return `'${term}'`;
}
