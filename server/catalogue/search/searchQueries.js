/** A match is `(bind) => ({ condition, buildTier? })`: SQL over product_listings, where a lower tier ranks first. */
import {
  buildBarcodeTerm,
  buildModelTerm,
  compactCode,
  listSymbols,
  listWordForms,
  quoteTerm,
} from './searchTerms.js';

const TRIGRAM_LENGTH = 3;
const MAX_DESCRIPTION_MATCHES = 1000;

const joinAlternatives = (alternativesByWord) =>
  alternativesByWord.map((alternatives) => `(${alternatives.join(' | ')})`).join(' & ') || null;

const listWholeTerms = (word) => [...listWordForms(word), ...listSymbols([word])].map(quoteTerm);

/** Weight A marks the words of the title and brand. */
const listTitleTerms = (word) => listWholeTerms(word).map((term) => `${term}:A`);

function listPrefixTerms(word, index, words) {
  // A number or a single letter is complete once another word follows it: "6 burner" is not "600 burner".
  if (index < words.length - 1 && /^(\d|.$)/u.test(word)) return listWholeTerms(word);
  const [term, ...otherTerms] = listWholeTerms(word);
  return [`${term}:*`, ...otherTerms];
}

/** Returns the tsquery that needs each of `words` whole. */
export const buildWholeWordQuery = (words) => joinAlternatives(words.map(listWholeTerms));

/** The trigram index finds three characters anywhere in a code, and two at its start. */
function buildPartialCodePattern(code) {
  const { length } = [...code];
  if (length >= TRIGRAM_LENGTH) return `%${code}%`;
  return length === TRIGRAM_LENGTH - 1 ? `% ${code}%` : buildExactCodePattern(code);
}

const buildExactCodePattern = (code) => (code ? `% ${code} %` : null);

/** An array of the products that carry `barcode`, which is NULL when none does. */
function buildBarcodeIds(barcode, bind) {
  const query = bind(quoteTerm(buildBarcodeTerm(barcode)), 'tsquery');
  return `(SELECT array_agg(product_id) FROM product_listings WHERE terms @@ ${query})::uuid[]`;
}

/** Tiers 2 to 5: a whole title, whole words of a title, whole related words, the starts of words. */
function buildWordTier(words, bind) {
  return `CASE
    WHEN NOT terms @@ ${bind(buildWholeWordQuery(words), 'tsquery')} THEN 5
    WHEN NOT terms @@ ${bind(joinAlternatives(words.map(listTitleTerms)), 'tsquery')} THEN 4
    WHEN title_word_count <> ${bind(words.length, 'integer')} THEN 3
    ELSE 2 END`;
}

/** Matches `text` as a code, and its `words`. Tier 0 is an exact code or barcode, and tier 1 part of a code. */
export function createTextMatch(text, words) {
  const code = compactCode(text);
  const termQueries = [joinAlternatives(words.map(listPrefixTerms)), quoteTerm(buildModelTerm(text))];
  return (bind) => {
    const hasTerms = `terms @@ ${bind(termQueries.filter(Boolean).join(' | '), 'tsquery')}`;
    const hasBarcode = `product_id = ANY(${buildBarcodeIds(text, bind)})`;
    const hasPartialCode = `codes LIKE ${bind(buildPartialCodePattern(code))}`;
    return {
      condition: `(${hasTerms} OR ${hasPartialCode} OR ${hasBarcode})`,
      buildTier: () => `CASE
        WHEN ${hasBarcode} THEN 0
        WHEN ${hasPartialCode} THEN (codes NOT LIKE ${bind(buildExactCodePattern(code))})::integer
        ELSE ${buildWordTier(words, bind)} END`,
    };
  };
}

/** Matches `words`. Each of `otherSpellings[index]` may replace `words[index]`, in the last tier. */
export function createWordMatch(words, otherSpellings = []) {
  const alternativesByWord = words.map((word, index) => [
    ...listPrefixTerms(word, index, words),
    ...(otherSpellings[index] ?? []).flatMap(listWholeTerms),
  ]);
  return (bind) => ({
    condition: `terms @@ ${bind(joinAlternatives(alternativesByWord), 'tsquery')}`,
    buildTier: () => buildWordTier(words, bind),
  });
}

export function buildDescriptionQuery(textExpression) {
  return `SELECT id FROM products
    WHERE to_tsvector('english', title || ' ' || description) @@ plainto_tsquery('english', ${textExpression})
    LIMIT ${MAX_DESCRIPTION_MATCHES}`;
}

export function createDescriptionMatch(text) {
  return (bind) => ({ condition: `product_id = ANY(ARRAY(${buildDescriptionQuery(bind(text))}))` });
}

export function createSparesMatch(productId) {
  return (bind) => ({
    condition: `product_id = ANY(ARRAY(SELECT id FROM products
      WHERE compatible_with && ARRAY(SELECT sku FROM products WHERE id = ${bind(productId, 'uuid')})))`,
  });
}

export function createModelsMatch(spareId) {
  return (bind) => ({
    condition: `product_id = ANY(ARRAY(SELECT id FROM products
      WHERE sku = ANY(ARRAY(SELECT unnest(compatible_with) FROM products WHERE id = ${bind(spareId, 'uuid')}))))`,
  });
}

/** Selects the products that carry `barcode`, or when there are none, the product with that SKU. */
export function buildBarcodeCondition(barcode, bind) {
  return `product_id = ANY(coalesce(
    ${buildBarcodeIds(barcode, bind)},
    (SELECT array_agg(product_id) FROM product_listings
     WHERE codes LIKE ${bind(buildExactCodePattern(compactCode(barcode)))}
       AND upper(sku) = upper(${bind(barcode.trim())} COLLATE "C"))))`;
}
