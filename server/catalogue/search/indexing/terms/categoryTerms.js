/** Derives a product's search terms from its categories. */
import {
  getLeadingName,
  groupPhrases,
  hasRole,
  isPlainWord,
  listNouns,
  splitSingularWords,
  splitSubject,
} from '../../text/phrases.js';
import { FEATURE_ADJECTIVES } from '../../text/vocabulary/accessories.js';
import { memoizeResults } from './memoizeResults.js';
import { listSynonymWords, listTerms } from './phraseTerms.js';

/** A name such as "Slicers & blenders" lists several kinds, and does not describe each of its products. */
const ENUMERATION_PATTERN = /[&,/]|\band\b/i;

const isEquipment = (phrase) => hasRole(phrase, 'equipment');

/** Neither "Chrome plate" nor "Filter coffee" names an accessory. */
function findHead(phrases) {
  const head = listNouns(getLeadingName(splitSubject(phrases).subject)).at(-1);
  if (!hasRole(head, 'accessory')) return head;
  const [previousPhrase, nextPhrase] = [-1, 1].map((offset) => phrases[phrases.indexOf(head) + offset]);
  return FEATURE_ADJECTIVES.has(previousPhrase?.words[0]) || (nextPhrase && isPlainWord(nextPhrase))
    ? undefined
    : head;
}

/** "Fryer spares & baskets" holds only accessories. "Barbecues & barbecue accessories" does not. */
function namesAccessories(name) {
  const [firstPart] = name.split(ENUMERATION_PATTERN);
  return groupPhrases(splitSingularWords(firstPart)).some(
    (phrase) => hasRole(phrase, 'accessory') && phrase.concept.isBroad,
  );
}

/** "Ovens - Pizza" is also read as "Pizza Ovens". */
const listReadings = (name) => [
  ...new Set([
    name,
    name
      .split(/ [-–] /)
      .reverse()
      .join(' '),
  ]),
];

function parseCategory({ name }, listWordings) {
  const wordings = listReadings(name)
    .flatMap((reading) => listWordings(reading))
    .map(groupPhrases);
  const isEnumeration = ENUMERATION_PATTERN.test(name);
  return {
    // "Gas & electric fryers" does not determine a product's fuel.
    phrases: wordings.flat().filter((phrase) => !(isEnumeration && hasRole(phrase, 'modifier'))),
    heads: wordings.map(findHead).filter(Boolean),
    isEnumeration,
    isForAccessories: namesAccessories(name),
  };
}

/** In "Fryers > Chip scuttles > Countertop", the last two names describe the product, and the first is related to it. */
function describePath(path) {
  const headIndex = path.findIndex(({ heads }) => heads.length > 0);
  const describingCategories = path
    .slice(0, Math.max(headIndex, 0) + 1)
    .filter(({ isEnumeration }) => !isEnumeration);
  const describingPhrases = describingCategories.flatMap(({ phrases }) => phrases);
  const kinds = describingCategories.flatMap(({ heads }) => heads);
  const phrases = path.flatMap((category) => category.phrases);
  return {
    phrases,
    kinds,
    // The nouns of the nearest category that has any.
    nouns:
      path
        .map((category) => listNouns(category.phrases).filter(({ concept }) => concept))
        .find(({ length }) => length > 0) ?? [],
    isForAccessories: hasRole(kinds[0], 'accessory') || path.some((category) => category.isForAccessories),
    titleTerms: listTerms(describingPhrases),
    relatedTerms: [
      ...new Set([
        ...listTerms(phrases.filter((phrase) => !isEquipment(phrase))),
        ...listSynonymWords(describingPhrases),
      ]),
    ],
    equipmentTerms: listTerms(phrases.filter(isEquipment)),
  };
}

/**
 * Returns `describeCategory(id, brand)`, which gives `{ phrases, kinds, nouns, isForAccessories, titleTerms, relatedTerms,
 * equipmentTerms }` for that category and its ancestors. A category that is named after `brand` has only its parent's terms.
 */
export function createCategoryDescriber(categories, listWordings) {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const getPath = memoizeResults((id) => {
    const category = categoriesById.get(id);
    return category ? [parseCategory(category, listWordings), ...getPath(category.parentId)] : [];
  });
  const describeCategory = memoizeResults((id) => describePath(getPath(id)));
  return (id, brand) => {
    const { name, parentId } = categoriesById.get(id);
    return describeCategory(name === brand ? parentId : id);
  };
}
