/** Builds the tsquery and LIKE values for a result of `parseSearchText`. A null value matches nothing. */
import { compactCode, isAlphabetic, quoteTerm } from '../text/words.js';

const TRIGRAM_LENGTH = 3;

const joinQueries = (queries, operator) =>
  queries
    .filter(Boolean)
    .map((query) => `(${query})`)
    .join(operator) || null;

export const buildExactQuery = ({ exactTerms }) => exactTerms.map(quoteTerm).join('|');

export function buildLooseQuery({ looseTerms, prefix }) {
  return [...looseTerms.map(quoteTerm), ...(prefix ? [`${quoteTerm(prefix)}:*`] : [])].join('|') || null;
}

export function buildKeywordQuery({ exactTerms, looseTerms, prefix }) {
  const terms = [...exactTerms, ...looseTerms].filter((term) => !prefix || !term.startsWith(prefix));
  return buildLooseQuery({ looseTerms: terms, prefix });
}

export function buildAllKeywordsQuery({ keywords }) {
  const requiredKeywords = keywords.filter(({ isOptional }) => !isOptional);
  return joinQueries((requiredKeywords.length > 0 ? requiredKeywords : keywords).map(buildKeywordQuery), '&');
}

/** The kinds that are asked for: the head, and any word that may be a noun that the vocabulary lacks. */
export function buildKindQuery({ keywords, headTerm }) {
  const otherKeywords = keywords.filter(({ isPlain }) => isPlain || keywords.length === 1);
  return joinQueries([headTerm && quoteTerm(headTerm), ...otherKeywords.map(buildKeywordQuery)], '|');
}

/** The head, or else the last keyword, in the customer's own words. */
export function buildWordingQuery({ keywords, headTerm }) {
  if (!headTerm) return joinQueries(keywords.slice(-1).map(buildLooseQuery));
  return joinQueries(
    keywords.map(({ word, isHead }) => isHead && quoteTerm(word)),
    '&',
  );
}

/** "4471", "fry-lp" and "df33" are typed as codes. "hob", "20l" and "6 burner" are not. */
export function isTypedAsCode(text, { keywords }) {
  const isQuantity = keywords.some(({ quantity }) => quantity);
  return !/\s/.test(text) && !isAlphabetic(text) && !isQuantity;
}

/** The trigram index finds three characters anywhere in a code, and two at its start. */
export function buildPartialCodePattern(text) {
  const code = compactCode(text);
  const { length } = [...code];
  if (length >= TRIGRAM_LENGTH) return `%${code}%`;
  return length === TRIGRAM_LENGTH - 1 ? `% ${code}%` : null;
}
