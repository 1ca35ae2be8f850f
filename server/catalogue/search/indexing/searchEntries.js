/** Decides which terms and codes find a product. */
import { listCodeKeys } from '../text/codes.js';
import { buildKindTerm, SPARE_TERM } from '../text/markerTerms.js';
import { groupPhrases, hasRole, splitSingularWords, splitSubject } from '../text/phrases.js';
import { DESCRIPTION_STOP_WORDS } from '../text/vocabulary/descriptionStopWords.js';
import { compactCode, isCode, listTokenReadings, SEPARATOR, toSingular } from '../text/words.js';
import { createCategoryDescriber } from './categoryTerms.js';
import { classifyProduct } from './classifyProduct.js';
import { memoize } from './memoize.js';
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

const listDistinct = (terms) => [...new Set(terms)];

const formatWords = (text) => ` ${splitSingularWords(text).join(' ')} `;

/**
 * Returns `listWordings(name, brand)`: the words of `name`, then those with each synonym of `synonymGroups` substituted.
 * `brand` is left out, because "Red Seal" or "Star Grill" does not identify the kind.
 */
function createWordingLookup(synonymGroups) {
  const nameGroups = synonymGroups.map((group) => group.map(formatWords));
  const formatBrand = memoize((brand) => formatWords(brand ?? ''));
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

/** Returns `listWords(text)`. Descriptions are long and repeat each other's words, so each word is parsed alone, and once. */
function createDescriptionParser() {
  const parseToken = memoize((token) =>
    splitSingularWords(token).filter((word) => word !== SEPARATOR && !DESCRIPTION_STOP_WORDS.has(word)),
  );
  return (text) => {
    const words = [];
    for (const token of text.split(' ')) for (const word of parseToken(token)) words.push(word);
    return words;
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

function listLabels(product) {
  const { brand, choiceLabels, supplies, models } = product;
  const supplyNames = supplies.map((supply) => SUPPLY_NAMES[supply]);
  return [brand]
    .concat(choiceLabels, supplyNames, listCodes(product), ...models.map(({ codes }) => codes))
    .filter(Boolean);
}

/** Returns the terms for the kind of `product`, those that describe it, and those that are only related to it. */
function groupTerms(product, { titles, category, categories, modelPhrases, labelTerms }) {
  const classifications = titles.map((title) => classifyProduct(product, { title, category, modelPhrases }));
  const [{ isAccessory }] = classifications;
  const kinds = classifications.flatMap((classification) => classification.kinds);
  // A salamander in "Fryers & grills" has nothing to do with fryers. A basket there may.
  const isIdentified =
    !isAccessory && kinds.some((kind) => hasRole(kind, 'equipment') && !kind.concept.isBroad);
  const subjectPhrases = titles.flatMap(({ subject }) => subject);
  const mentionPhrases = titles.flatMap(({ mention }) => mention);
  const kindTerms = listKindTerms(kinds);
  const mentionTerms = listTerms(mentionPhrases);
  return {
    isAccessory,
    kindTerms,
    titleTerms: listTerms(subjectPhrases).concat(
      isAccessory ? mentionTerms : [],
      listTokenReadings(product.title).map(toSingular),
      ...product.stockItems.map(listWidthTerms),
      ...labelTerms,
      ...categories.map(({ titleTerms }) => titleTerms),
    ),
    relatedTerms: mentionTerms.concat(
      product.type === 'spare' ? SPARE_TERM : [],
      kindTerms.map(buildKindTerm),
      // A shelf for a bottle cooler is a fridge shelf.
      isAccessory ? listBroaderTerms(subjectPhrases.concat(mentionPhrases, modelPhrases)) : [],
      listTerms(modelPhrases),
      listSynonymWords(subjectPhrases),
      ...categories.map(({ relatedTerms, equipmentTerms }) =>
        relatedTerms.concat(isIdentified ? [] : equipmentTerms),
      ),
    ),
  };
}

/** Returns `buildSearchEntry(product)`, for a row of `listProductTexts`. */
export function createSearchEntryBuilder({ categories, synonymGroups }) {
  const listWordings = createWordingLookup(synonymGroups);
  const describeCategory = createCategoryDescriber(categories, listWordings);
  const listDescriptionWords = createDescriptionParser();
  const getLabelTerms = memoize(listLabelTerms);

  return function buildSearchEntry(product) {
    const wordings = listWordings(product.title, product.brand);
    const productCategories = product.categoryIds.map((id) => describeCategory(id, product.brand));
    // A seller may list "Clearance" or a brand first.
    const categoryIndex = Math.max(
      productCategories.findIndex(({ nouns }) => nouns.length > 0),
      0,
    );
    const { isAccessory, kindTerms, titleTerms, relatedTerms } = groupTerms(product, {
      titles: wordings.map((words) => splitSubject(groupPhrases(words))),
      category: productCategories[categoryIndex],
      categories: productCategories,
      modelPhrases: product.models.flatMap(({ title }) => listWordings(title)).flatMap(groupPhrases),
      labelTerms: listLabels(product).map(getLabelTerms),
    });
    return {
      id: product.id,
      textHash: product.textHash,
      isDiscontinued: product.isDiscontinued,
      categoryId: product.categoryIds[categoryIndex],
      isAccessory,
      titleWordCount: wordings[0].length,
      kindTerms: listDistinct(kindTerms),
      titleTerms: listDistinct(titleTerms),
      terms: listDistinct(kindTerms.concat(titleTerms, relatedTerms)),
      descriptionTerms: listDistinct(
        listDescriptionWords(product.title)
          .filter((word) => !isCode(word))
          .concat(listDescriptionWords(product.description)),
      ),
      partialCodes: ` ${listCodes(product).map(compactCode).join(' ')} `,
      codeKeys: listCodeKeys(product),
    };
  };
}
