/** Decides which terms find a product. */
import {
  buildBarcodeTerm,
  buildModelTerm,
  compactCode,
  createSynonymLookup,
  listJoinedWords,
  listSymbols,
  listWordForms,
  quoteTerm,
  splitWords,
} from './searchTerms.js';

const POWER_TYPE_WORDS = { electric: ['electric'], gas: ['gas'], dualFuel: ['dual', 'fuel', 'gas'] };

/** A name such as "Slicers & blenders" lists several kinds, and does not describe each of its products. */
const ENUMERATION_PATTERN = /[&,/]|\band\b/i;

/** Lists the words in the names of `category` and its ancestors. */
function listCategoryWords(category, categoriesById) {
  if (!category) return [];
  const words = ENUMERATION_PATTERN.test(category.name) ? [] : splitWords(category.name);
  return [...words, ...listCategoryWords(categoriesById.get(category.parentId), categoriesById)];
}

/** Formats a tsvector in which `titleTerms` have weight A. */
function formatTermVector(titleTerms, relatedTerms) {
  const titleLexemes = titleTerms.map((term) => `${quoteTerm(term)}:1A`);
  const relatedLexemes = [...new Set(relatedTerms)]
    .filter((term) => !titleTerms.includes(term))
    .map((term) => `${quoteTerm(term)}:1`);
  return [...titleLexemes, ...relatedLexemes].join(' ');
}

/** Returns `buildSearchEntry(product)`, for a row of `listProductTexts`. */
export function createSearchEntryBuilder({ categories, synonymGroups }) {
  const listSynonyms = createSynonymLookup(synonymGroups);
  const expandWords = (words) => [...words, ...listSymbols(words), ...listSynonyms(words)];
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const termsByCategoryId = new Map(
    categories.map((category) => [
      category.id,
      expandWords(listCategoryWords(category, categoriesById)).flatMap(listWordForms),
    ]),
  );

  return function buildSearchEntry(product) {
    const titleWords = splitWords(product.title);
    const titleTerms = [
      ...titleWords,
      ...listSymbols(titleWords),
      ...listJoinedWords(product.title),
      ...splitWords(product.brand ?? ''),
    ];
    const relatedTerms = [
      ...listSynonyms(titleWords),
      ...termsByCategoryId.get(product.categoryId),
      ...(POWER_TYPE_WORDS[product.powerType] ?? []),
      ...product.variantLabels.flatMap(splitWords),
      ...product.modelTitles.map(splitWords).flatMap(expandWords),
      ...product.modelSkus.map(buildModelTerm),
      ...product.barcodes.map(buildBarcodeTerm),
    ];
    return {
      id: product.id,
      titleWordCount: titleWords.length,
      codes: ` ${[product.sku, product.partNumber].filter(Boolean).map(compactCode).join(' ')} `,
      terms: formatTermVector(titleTerms, relatedTerms),
    };
  };
}
