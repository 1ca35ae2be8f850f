/** Decides which terms and codes find a product. */
import { listCodeKeys } from '../../text/codes.js';
import { buildKindTerm, SPARE_TERM } from '../../text/markerTerms.js';
import { groupPhrases, hasRole, splitSingularWords, splitSubject } from '../../text/phrases.js';
import { DESCRIPTION_STOP_WORDS } from '../../text/vocabulary/descriptionStopWords.js';
import { compactCode, isCode, listTokenReadings, SEPARATOR, toSingular } from '../../text/words.js';
import { createCategoryDescriber } from './categoryTerms.js';
import { classifyProduct } from './classifyProduct.js';
import { memoizeResults } from './memoizeResults.js';
import { listBroaderTerms, listKindTerms, listSynonymWords, listTerms } from './phraseTerms.js';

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

// A 595 mm fridge is sold as a 600 mm one.
const NOMINAL_WIDTH_STEP_MM = 50;
const NOMINAL_WIDTH_TOLERANCE_MM = 10;

const parsePhrases = (text) => groupPhrases(splitSingularWords(text));

function addTerms(termSet, terms) {
  for (let index = 0; index < terms.length; index += 1) termSet.add(terms[index]);
}

function mergeTerms(termLists) {
  const termSet = new Set();
  for (const terms of termLists) addTerms(termSet, terms);
  return [...termSet];
}

const formatWords = (text) => ` ${splitSingularWords(text).join(' ')} `;

/**
 * Returns `listWordings(name, brand)`: the words of `name`, then those with each synonym of `synonymGroups` substituted.
 * `brand` is left out, because "Red Seal" or "Star Grill" does not identify the kind.
 */
function createWordingLookup(synonymGroups) {
  const nameGroups = synonymGroups.map((group) => group.map(formatWords));
  const formatBrand = memoizeResults((brand) => formatWords(brand ?? ''));
  return (name, brand) => {
    const text = formatWords(name);
    const substitutions = nameGroups.flatMap((synonyms) => {
      const usedSynonym = synonyms.find((synonym) => text.includes(synonym));
      return usedSynonym ? synonyms.map((synonym) => text.replace(usedSynonym, synonym)) : [];
    });
    return [...new Set([text, ...substitutions])].map((wording) =>
      wording.replace(formatBrand(brand), ' ').split(' ').filter(Boolean),
    );
  };
}

/** Returns `listDescriptionTerms(product)`. Descriptions repeat each other's words, so each word is parsed alone, and once. */
function createDescriptionParser() {
  const parseToken = memoizeResults((token) =>
    splitSingularWords(token).filter((word) => word !== SEPARATOR && !DESCRIPTION_STOP_WORDS.has(word)),
  );
  return ({ title, description }) => {
    const terms = new Set();
    for (const token of title.split(' '))
      for (const word of parseToken(token)) if (!isCode(word)) terms.add(word);
    for (const token of description.split(' ')) addTerms(terms, parseToken(token));
    return [...terms];
  };
}

function listWidthTerms({ widthMm }) {
  if (!widthMm) return [];
  const nominalMm = Math.round(widthMm / NOMINAL_WIDTH_STEP_MM) * NOMINAL_WIDTH_STEP_MM;
  const terms = [`${widthMm}`, `${widthMm}mm`];
  if (Math.abs(nominalMm - widthMm) <= NOMINAL_WIDTH_TOLERANCE_MM)
    terms.push(`${nominalMm}`, `${nominalMm}mm`);
  return terms;
}

/** Lists the terms of a brand, a code or a choice's label. */
const listLabelTerms = (label) => [...listTerms(parsePhrases(label)), ...listTokenReadings(label)];

function listCodes({ stockItems }) {
  return [].concat(...stockItems.map(({ sku, partNumber }) => (partNumber ? [sku, partNumber] : [sku])));
}

/** Unlike codes, these recur in many products. */
function listLabels({ brand, choiceLabels, supplies }) {
  const supplyNames = supplies.map((supply) => SUPPLY_NAMES[supply]);
  return [brand].concat(choiceLabels, supplyNames).filter(Boolean);
}

/** Returns the terms for the kind of `product`, those that describe it, and all of those with the related ones. */
function groupTerms(product, { titles, category, categories, modelPhrases, labelTerms }) {
  const classifications = titles.map((title) => classifyProduct(product, { title, category, modelPhrases }));
  const [{ isAccessory }] = classifications;
  const kinds = classifications.flatMap((classification) => classification.kinds);
  // A salamander in "Fryers & grills" has nothing to do with fryers. A basket there may.
  const isIdentified =
    !isAccessory && kinds.some((kind) => hasRole(kind, 'equipment') && !kind.concept.isBroad);
  const subjectPhrases = titles.flatMap(({ subject }) => subject);
  const mentionPhrases = titles.flatMap(({ mention }) => mention);
  const kindTerms = mergeTerms([listKindTerms(kinds)]);
  const mentionTerms = listTerms(mentionPhrases);
  const titleTerms = mergeTerms([
    listTerms(subjectPhrases),
    isAccessory ? mentionTerms : [],
    listTokenReadings(product.title).map(toSingular),
    ...product.stockItems.map(listWidthTerms),
    ...labelTerms,
    ...categories.map((item) => item.titleTerms),
  ]);
  return {
    isAccessory,
    kindTerms,
    titleTerms,
    terms: mergeTerms([
      kindTerms,
      titleTerms,
      mentionTerms,
      product.type === 'spare' ? [SPARE_TERM] : [],
      kindTerms.map(buildKindTerm),
      // A shelf for a bottle cooler is a fridge shelf.
      isAccessory ? listBroaderTerms(subjectPhrases.concat(mentionPhrases, modelPhrases)) : [],
      listTerms(modelPhrases),
      listSynonymWords(subjectPhrases),
      ...categories.map(({ relatedTerms }) => relatedTerms),
      ...(isIdentified ? [] : categories.map(({ equipmentTerms }) => equipmentTerms)),
    ]),
  };
}

/** Returns `buildSearchEntry(product)`, for the texts of `buildSearchTexts` with the fields that the indexer adds. */
export function createSearchEntryBuilder({ categories, synonymGroups }) {
  const listWordings = createWordingLookup(synonymGroups);
  const describeCategory = createCategoryDescriber(categories, listWordings);
  const listDescriptionTerms = createDescriptionParser();
  const getLabelTerms = memoizeResults(listLabelTerms);

  return function buildSearchEntry(product) {
    const wordings = listWordings(product.title, product.brand);
    const codes = listCodes(product);
    const modelCodes = product.models.flatMap((model) => model.codes).filter(Boolean);
    const productCategories = product.categoryIds.map((id) => describeCategory(id, product.brand));
    // A seller may list "Clearance" or a brand first.
    const categoryIndex = Math.max(
      productCategories.findIndex(({ nouns }) => nouns.length > 0),
      0,
    );
    const { isAccessory, kindTerms, titleTerms, terms } = groupTerms(product, {
      titles: wordings.map((words) => splitSubject(groupPhrases(words))),
      category: productCategories[categoryIndex],
      categories: productCategories,
      modelPhrases: product.models.flatMap(({ title }) => listWordings(title)).flatMap(groupPhrases),
      labelTerms: listLabels(product).map(getLabelTerms).concat(codes.concat(modelCodes).map(listLabelTerms)),
    });
    return {
      id: product.id,
      textHash: product.textHash,
      sku: product.sku,
      categorySetId: product.categorySetId,
      defaultRank: product.defaultRank,
      isDiscontinued: product.isDiscontinued,
      isSpare: product.type === 'spare',
      categoryId: product.categoryIds[categoryIndex],
      isAccessory,
      titleWordCount: wordings[0].length,
      kindTerms,
      titleTerms,
      terms,
      descriptionTerms: listDescriptionTerms(product),
      partialCodes: ` ${codes.map(compactCode).join(' ')} `,
      codeKeys: listCodeKeys(product),
    };
  };
}
