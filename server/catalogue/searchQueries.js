/** A match is `(bind) => ({ condition, buildTier? })`: SQL over product_listings, where a lower tier ranks first. */
import { queryRow } from '../database/query.js';
import { buildBarcodeTerm, compactCode, listWordForms, quoteTerm } from './searchTerms.js';

const TRIGRAM_LENGTH = 3;
const MAX_DESCRIPTION_MATCHES = 1000;

const joinAlternatives = (alternativesByWord) =>
  alternativesByWord.map((alternatives) => `(${alternatives.join(' | ')})`).join(' & ') || null;

const listWholeTerms = (word) => listWordForms(word).map(quoteTerm);

function listPrefixTerms(word, index, words) {
  // A number or a single letter is complete once another word follows it: "6 burner" is not "600 burner".
  if (index < words.length - 1 && /^(\d|.$)/u.test(word)) return listWholeTerms(word);
  const [term, ...singularTerms] = listWholeTerms(word);
  return [`${term}:*`, ...singularTerms];
}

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

/** Tiers: an exact code or barcode, part of a code, a whole title, whole words, the starts of words. */
export function createTextMatch(text, words) {
  const code = compactCode(text);
  return (bind) => {
    const hasBarcode = `product_id = ANY(${buildBarcodeIds(text, bind)})`;
    const hasPartialCode = `codes LIKE ${bind(buildPartialCodePattern(code))}`;
    return {
      condition: `(terms @@ ${bind(joinAlternatives(words.map(listPrefixTerms)), 'tsquery')}
        OR ${hasPartialCode} OR ${hasBarcode})`,
      buildTier: () => `CASE
        WHEN ${hasBarcode} THEN 0
        WHEN ${hasPartialCode} THEN (codes NOT LIKE ${bind(buildExactCodePattern(code))})::integer
        WHEN terms @@ ${bind(joinAlternatives(words.map(listWholeTerms)), 'tsquery')}
          THEN 2 + (title_word_count <> ${bind(words.length, 'integer')})::integer
        ELSE 4 END`,
    };
  };
}

/** `corrections[index]` lists the replacements for `words[index]`, likeliest first, and is empty to keep that word. */
export function createCorrectedMatch(words, corrections) {
  const buildQuery = (maxReplacementCount) =>
    joinAlternatives(
      corrections.map((replacements, index) =>
        replacements.length > 0
          ? replacements.slice(0, maxReplacementCount).flatMap(listWholeTerms)
          : listPrefixTerms(words[index], index, words),
      ),
    );
  return (bind) => ({
    condition: `terms @@ ${bind(buildQuery(Infinity), 'tsquery')}`,
    buildTier: () => `(NOT terms @@ ${bind(buildQuery(1), 'tsquery')})::integer`,
  });
}

function buildDescriptionQuery(textExpression) {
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

/**
 * For a search without results, returns `{ isInDescriptions, corrections }`. A word that starts no known word is
 * replaced by the known words one edit away (longest first, since an omitted letter is the commonest typo),
 * or failing that by the most similar one. Numbers are never corrected.
 */
export function findSearchFallbacks(database, text, words) {
  return queryRow(
    database,
    `SELECT ARRAY(${buildDescriptionQuery('(SELECT $1::text)')}) <> '{}' AS "isInDescriptions",
       json_agg(CASE
         WHEN length(typed) < ${TRIGRAM_LENGTH} OR typed ~ '^[0-9]'
           OR (SELECT min(word) FROM search_words WHERE word >= typed) ^@ typed THEN '{}'
         ELSE coalesce(
           (SELECT array_agg(word ORDER BY length(word) DESC, word <-> typed, word) FROM search_words
            WHERE variants && (SELECT list_spelling_variants(typed))),
           ARRAY(SELECT word FROM search_words WHERE word % typed ORDER BY word <-> typed, word LIMIT 1))
       END ORDER BY word_index) AS corrections
     FROM unnest((SELECT $2::text[])) WITH ORDINALITY AS query (typed, word_index)`,
    [text, words],
  );
}
