/** Builds the parameters of the ranking's statement from a result of `parseSearchText`. A null query matches nothing. */
import { listLookupKeys } from '../text/codes.js';
import { buildKindTerm } from '../text/markerTerms.js';
import { DESCRIPTION_STOP_WORDS } from '../text/vocabulary/descriptionStopWords.js';
import { compactCode, isAlphabetic, quoteTerm } from '../text/words.js';
import { HEAD_INDEX, TOTAL_INDEX } from './lookupQueries.js';
import { OTHER_KIND_FACTORS } from './weights.js';

const TRIGRAM_LENGTH = 3;
const MAX_SHORT_PREFIX_LENGTH = 3;
const LAST_CHARACTER = '\u{10FFFF}';

const joinQueries = (queries, operator) =>
  queries
    .filter(Boolean)
    .map((query) => `(${query})`)
    .join(operator) || null;

/** Matches any of `terms`, or a term that starts with the optional `prefix`. */
function buildAnyQuery(terms, prefix) {
  if (!prefix) return terms.map(quoteTerm).join('|') || null;
  const otherTerms = terms.filter((term) => !term.startsWith(prefix));
  return [...otherTerms.map(quoteTerm), `${quoteTerm(prefix)}:*`].join('|');
}

const buildKeywordQuery = ({ exactTerms, looseTerms, prefix }) =>
  buildAnyQuery(exactTerms.concat(looseTerms), prefix);

/** A word may be unfinished or misspelt. Another number or code is another thing: "IM30" is not "IM300". */
const buildFullQuery = (keyword) =>
  keyword.isCounted ? buildKeywordQuery(keyword) : buildAnyQuery(keyword.exactTerms);

/** A short prefix would match nearly every description. */
function buildDescriptionQuery({ word, exactTerms, looseTerms, prefix }) {
  if (DESCRIPTION_STOP_WORDS.has(word)) return null;
  const terms = exactTerms.includes(word) ? exactTerms : [word, ...exactTerms];
  return buildAnyQuery(terms.concat(looseTerms), prefix?.length > MAX_SHORT_PREFIX_LENGTH && prefix);
}

/** The kinds that are asked for: the head, and any word that may be a noun that the vocabulary lacks. */
function buildKindQuery({ keywords, headTerm }) {
  const otherKeywords = keywords.filter(({ isPlain }) => isPlain || keywords.length === 1);
  return joinQueries([headTerm && quoteTerm(headTerm), ...otherKeywords.map(buildKeywordQuery)], '|');
}

/** The head, or else the last keyword, in the customer's own words. */
function buildWordingQuery({ keywords, headTerm }) {
  if (!headTerm) return buildAnyQuery(keywords.at(-1)?.looseTerms ?? [], keywords.at(-1)?.prefix);
  return joinQueries(
    keywords.map(({ word, isHead }) => isHead && quoteTerm(word)),
    '&',
  );
}

/** "4471", "fry-lp" and "df33" are typed as codes. "hob", "20l" and "6 burner" are not. */
function isTypedAsCode(text, { keywords }) {
  const isQuantity = keywords.some(({ quantity }) => quantity);
  return !/\s/.test(text) && !isAlphabetic(text) && !isQuantity;
}

/** The trigram index finds three characters anywhere in a code, and two at its start. */
function buildPartialCodePattern(text) {
  const code = compactCode(text);
  const { length } = [...code];
  if (length >= TRIGRAM_LENGTH) return `%${code}%`;
  return length === TRIGRAM_LENGTH - 1 ? `% ${code}%` : null;
}

/** Lists `[index, firstWord, lastWord]` for each range of search_words that counts `keyword`. */
function listWordRanges({ exactTerms, prefix, isCounted }, index) {
  if (!isCounted) return [];
  const ranges = exactTerms
    .filter((term) => !prefix || !term.startsWith(prefix))
    .map((term) => [index, term, term]);
  return prefix ? [...ranges, [index, prefix, prefix + LAST_CHARACTER]] : ranges;
}

/**
 * Returns the `range` of search_words that counts the kind asked for, and the `query` that selects it. An unfinished
 * word alone asks for the kinds that it starts, or for itself.
 */
function buildKindMarker({ keywords, headTerm, kindTerm }) {
  const [{ exactTerms, looseTerms, prefix } = {}] = keywords;
  if (headTerm || keywords.length > 1 || !prefix)
    return { range: [HEAD_INDEX, kindTerm, kindTerm], query: kindTerm && quoteTerm(kindTerm) };
  const marker = buildKindTerm(prefix);
  return {
    range: [HEAD_INDEX, marker, marker + LAST_CHARACTER],
    query: buildAnyQuery(exactTerms.concat(looseTerms), marker),
  };
}

function addKeywordParameters(parameters, keyword, index) {
  parameters[`exact${index}`] = buildAnyQuery(keyword.exactTerms);
  parameters[`loose${index}`] = buildAnyQuery(keyword.looseTerms, keyword.prefix);
  parameters[`descriptive${index}`] =
    keyword.isDescriptive && !keyword.isHead ? buildKeywordQuery(keyword) : null;
  parameters[`importance${index}`] = keyword.importance;
  parameters[`looseFactor${index}`] = keyword.looseFactor;
  return parameters;
}

export function isShortPrefix({ keywords, headTerm }) {
  const [{ isCounted, prefix } = {}] = keywords;
  return (
    keywords.length === 1 && !headTerm && Boolean(isCounted) && prefix?.length <= MAX_SHORT_PREFIX_LENGTH
  );
}

export function buildRankingParameters({ text, search, configuredIds }) {
  const { keywords, headTerm } = search;
  const kindMarker = buildKindMarker(search);
  const requiredKeywords = keywords.every(({ isOptional }) => isOptional)
    ? keywords
    : keywords.filter(({ isOptional }) => !isOptional);
  const headKeywords = keywords.filter(({ isHead, isDescriptive }) => isHead && isDescriptive);
  const ranges = [[TOTAL_INDEX, '*', '*'], kindMarker.range].concat(...keywords.map(listWordRanges));
  return keywords.reduce(addKeywordParameters, {
    allQuery: joinQueries(requiredKeywords.map(buildKeywordQuery), '&'),
    fullQuery: joinQueries(requiredKeywords.map(buildFullQuery), '&'),
    descriptionQuery: joinQueries(requiredKeywords.map(buildDescriptionQuery), '&'),
    hasOnlyWords: requiredKeywords.every(({ isCounted }) => isCounted),
    hasHead: Boolean(headTerm),
    headQuery: joinQueries(headKeywords.map(buildKeywordQuery), '|'),
    headTermQuery: headTerm && quoteTerm(headTerm),
    kindQuery: buildKindQuery(search),
    kindMarkerQuery: kindMarker.query,
    wordingQuery: buildWordingQuery(search),
    wordCount: search.wordCount,
    accessoryFactor: OTHER_KIND_FACTORS[search.intent].accessory,
    equipmentFactor: OTHER_KIND_FACTORS[search.intent].equipment,
    rangeIndexes: ranges.map(([index]) => index),
    firstWords: ranges.map(([, firstWord]) => firstWord),
    lastWords: ranges.map(([, , lastWord]) => lastWord),
    firstCompletion: ranges.at(-1)[1],
    lastCompletion: ranges.at(-1)[2],
    isCode: isTypedAsCode(text, search),
    codePattern: buildPartialCodePattern(text),
    codeKeys: listLookupKeys(text),
    configuredIds,
  });
}
