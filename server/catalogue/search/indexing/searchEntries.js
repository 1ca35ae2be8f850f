/** Decides which terms and codes find a product. */
import { listCodeKeys } from '../text/codes.js';
import {
  getLeadingName,
  groupPhrases,
  listNouns,
  splitSingularWords,
  splitSubject,
} from '../text/phrases.js';
import { compactCode, listTokenReadings, quoteTerm, toSingular } from '../text/words.js';
import { classifyProduct } from './classifyProduct.js';
import { listKindTerms, listSynonymWords, listTerms } from './phraseTerms.js';

const SUPPLY_NAMES = {
  electric: 'electric',
  gas: 'gas',
  dualFuel: 'dual fuel, gas',
  natural: 'natural gas',
  lpg: 'lpg',
  plug: 'plug, 13 amp',
  singlePhase: 'single phase',
  threePhase: 'three phase',
};

/** A name such as "Slicers & blenders" lists several kinds, and does not describe each of its products. */
const ENUMERATION_PATTERN = /[&,/]|\band\b/i;

// A 595 mm fridge is sold as a 600 mm one.
const NOMINAL_WIDTH_STEP_MM = 50;
const NOMINAL_WIDTH_TOLERANCE_MM = 10;

const parsePhrases = (text) => groupPhrases(splitSingularWords(text));

const formatTerms = (terms) => [...new Set(terms)].map(quoteTerm).join(' ');

/** Returns `getCategoryPath(id)`: the parsed names of that category and its ancestors, nearest first. */
function createCategoryPathLookup(categories) {
  const parsedCategories = new Map(
    categories.map(({ id, name, parentId }) => {
      const phrases = parsePhrases(name);
      const nouns = listNouns(getLeadingName(splitSubject(phrases).subject));
      const isEnumeration = ENUMERATION_PATTERN.test(name);
      const kinds = isEnumeration ? [] : nouns.slice(-1);
      return [id, { name, parentId, phrases, isEnumeration, hasNoun: nouns.length > 0, kinds }];
    }),
  );
  return function getCategoryPath(id) {
    const category = parsedCategories.get(id);
    return category ? [category, ...getCategoryPath(category.parentId)] : [];
  };
}

/** In "Fryers > Chip scuttles > Countertop", the last two names describe the product. */
function listDescribingPhrases(categoryPath) {
  const nounIndex = categoryPath.findIndex(({ hasNoun }) => hasNoun);
  return categoryPath
    .slice(0, Math.max(nounIndex, 0) + 1)
    .flatMap(({ phrases, isEnumeration }) => (isEnumeration ? [] : phrases));
}

/**
 * Returns `listWordings(product)`: the words of its title, then those with each synonym of `synonymGroups` substituted.
 * The brand is left out, because "Red Seal" or "Star Grill" says nothing about the kind.
 */
function createWordingLookup(synonymGroups) {
  const formatWords = (text) => ` ${splitSingularWords(text).join(' ')} `;
  const nameGroups = synonymGroups.map((group) => group.map(formatWords));
  return ({ title, brand }) => {
    const text = formatWords(title);
    const brandText = formatWords(brand ?? '');
    const substitutions = nameGroups.flatMap((names) => {
      const usedName = names.find((name) => text.includes(name));
      return usedName ? names.map((name) => text.replace(usedName, name)) : [];
    });
    return [...new Set([text, ...substitutions])].map((wording) =>
      wording.replace(brandText, ' ').split(' ').filter(Boolean),
    );
  };
}

/** Descriptions are long and repeat each other's words, so each word is parsed alone, and once. */
function createDescriptionFormatter() {
  const termsByWord = new Map();
  function formatWordTerms(word) {
    if (!termsByWord.has(word)) termsByWord.set(word, formatTerms(listTerms(parsePhrases(word))));
    return termsByWord.get(word);
  }
  return (text) => Array.from(new Set(text.split(/\s+/)), formatWordTerms).join(' ');
}

function listWidthTerms({ shelfItems }) {
  return shelfItems.flatMap(({ widthMm }) => {
    if (!widthMm) return [];
    const nominalMm = Math.round(widthMm / NOMINAL_WIDTH_STEP_MM) * NOMINAL_WIDTH_STEP_MM;
    const isNominal = Math.abs(nominalMm - widthMm) <= NOMINAL_WIDTH_TOLERANCE_MM;
    return (isNominal ? [widthMm, nominalMm] : [widthMm]).flatMap((value) => [`${value}`, `${value}mm`]);
  });
}

/** Lists the terms of brands, codes and labels, in which word order means nothing. */
function listLabelTerms(labels) {
  const text = labels.filter(Boolean).join(', ');
  return [...listTerms(parsePhrases(text)), ...listTokenReadings(text)];
}

function listCodes({ shelfItems }) {
  return shelfItems.flatMap(({ sku, partNumber }) => (partNumber ? [sku, partNumber] : [sku]));
}

/** Returns the terms that say what `product` is, those that describe it, and those that are only related to it. */
function groupTerms(product, titles, categoryPaths) {
  const modelPhrases = product.models.flatMap(({ title }) => parsePhrases(title));
  const context = {
    isSpare: product.type === 'spare',
    isLowPriced: product.isLowPriced,
    categoryPath: categoryPaths[0],
    modelPhrases,
  };
  const classifications = titles.map((title) => classifyProduct(title, context));
  const supplyPhrases = parsePhrases(product.supplies.map((supply) => SUPPLY_NAMES[supply]).join(', '));
  const subjectPhrases = [...titles.flatMap(({ subject }) => subject), ...supplyPhrases];
  const categoryPhrases = categoryPaths.flat().flatMap(({ phrases }) => phrases);
  const describingPhrases = categoryPaths.flatMap(listDescribingPhrases);
  const mentionPhrases = titles.flatMap(({ mention }) => mention);
  const [{ isAccessory }] = classifications;
  return {
    isAccessory,
    kindTerms: listKindTerms(classifications.flatMap(({ kinds }) => kinds)),
    titleTerms: [
      ...listTerms([...subjectPhrases, ...describingPhrases, ...(isAccessory ? mentionPhrases : [])]),
      ...listTokenReadings(product.title).map(toSingular),
      ...listLabelTerms([
        product.brand,
        ...product.choiceLabels,
        ...listCodes(product),
        ...product.models.flatMap(({ codes }) => codes),
      ]),
      ...listWidthTerms(product),
    ],
    relatedTerms: [
      ...listTerms([...mentionPhrases, ...categoryPhrases, ...modelPhrases]),
      ...listSynonymWords([...subjectPhrases, ...describingPhrases]),
    ],
  };
}

/** Returns `buildSearchEntry(product)`, for a row of `listProductTexts`. */
export function createSearchEntryBuilder({ categories, synonymGroups }) {
  const getCategoryPath = createCategoryPathLookup(categories);
  const listWordings = createWordingLookup(synonymGroups);
  const formatDescriptionTerms = createDescriptionFormatter();

  return function buildSearchEntry(product) {
    const wordings = listWordings(product);
    const titles = wordings.map((words) => splitSubject(groupPhrases(words)));
    const categoryPaths = product.categoryIds.map((id) =>
      getCategoryPath(id).filter(({ name }) => name !== product.brand),
    );
    const { isAccessory, kindTerms, titleTerms, relatedTerms } = groupTerms(product, titles, categoryPaths);
    return {
      id: product.id,
      textHash: product.textHash,
      isDiscontinued: product.isDiscontinued,
      categoryId: product.categoryIds[0],
      isAccessory,
      titleWordCount: wordings[0].length,
      kindTerms: formatTerms(kindTerms),
      titleTerms: formatTerms(titleTerms),
      terms: formatTerms([...kindTerms, ...titleTerms, ...relatedTerms]),
      descriptionTerms: formatDescriptionTerms(`${product.title} ${product.description}`),
      partialCodes: ` ${listCodes(product).map(compactCode).join(' ')} `,
      codeKeys: listCodeKeys(product),
    };
  };
}
