/** Decides what kind of thing a product is, from the phrases of its title and of its categories' names. */
import { getLeadingName, hasRole, isPlainWord, listNouns, listSplitNames } from '../../text/phrases.js';
import { COMPONENT_NOUNS } from '../../text/vocabulary/accessories.js';
import { isAlphabetic, isCode } from '../../text/words.js';

const isAccessoryNoun = (phrase) => hasRole(phrase, 'accessory');
const isEquipmentNoun = (phrase) => hasRole(phrase, 'equipment');

const isEquipmentCategory = ({ nouns }) => nouns.length > 0 && nouns.every(isEquipmentNoun);

// A "dishwasher table" is no dishwasher.
const FURNITURE_TERMS = ['=table', '=trolley'];

/** "Deflector" may be a noun. "XL" and "polished" are not. */
function isUnlistedNoun(phrase) {
  const [word] = phrase.words;
  return isPlainWord(phrase) && word.length > 3 && !word.endsWith('ed');
}

/** "Side screen for Zenbar fryers" or "Hood for ZB6", but not "Oven for 4 pizzas - ZB4" or "Range with oven". */
function isForAppliance({ mention }) {
  if (!['for', 'fit', 'suit'].includes(mention[0]?.words[0])) return false;
  const firstDetail = mention.find(({ words }) => !isAlphabetic(words[0]));
  return mention.some(isEquipmentNoun) || isCode(firstDetail?.words[0] ?? '');
}

/**
 * Whether `name` ends in an accessory. The words after an appliance's name are ambiguous: "Pizza oven stone base" is an
 * oven and "Fryer flue deflector" is no fryer. So is "Tube fired, gas". The price and the category decide.
 */
function namesAccessory(name, { isLowPriced, category }) {
  const nouns = listNouns(name);
  if (nouns.length === 0) return Boolean(isLowPriced) && category.kinds.length === 0;
  if (!isLowPriced && isEquipmentCategory(category) && COMPONENT_NOUNS.has(nouns.at(-1).words.at(-1)))
    return false;
  const appliance = nouns.findLast(isEquipmentNoun);
  if (!appliance) return isAccessoryNoun(nouns.at(-1));
  if (appliance === nouns.at(-1))
    return (
      isLowPriced && isUnlistedNoun(name.at(-1)) && name.slice(name.indexOf(appliance) + 1).every(isPlainWord)
    );
  const isFiledAsAppliance = category.phrases.some(
    ({ concept }) => concept && [appliance.concept, appliance.concept.parent].includes(concept),
  );
  return isLowPriced || !isFiledAsAppliance || name.indexOf(nouns.at(-1)) === name.indexOf(appliance) + 1;
}

/** An accessory is never of the kind that it is for, which its `contextPhrases` name. */
function listAccessoryKinds({ subject }, contextPhrases) {
  const name = getLeadingName(subject);
  const noun = listNouns(name).findLast(isAccessoryNoun) ?? subject.findLast(isAccessoryNoun);
  const lastWord = name.findLast(
    (phrase) => isPlainWord(phrase) || (noun ? phrase === noun : isEquipmentNoun(phrase)),
  );
  const isAppliance =
    isEquipmentNoun(lastWord) && contextPhrases.some(({ concept }) => concept === lastWord.concept);
  return [noun, !isAppliance && lastWord, ...listSplitNames(name).filter(isAccessoryNoun)].filter(Boolean);
}

const getRoot = (concept) => (concept.parent ? getRoot(concept.parent) : concept);

/** A "Bain marie hot cupboard" is both, and a "Freezer cabinet" a freezer. A "Combi toaster" is no combi. */
function isAlsoKind({ concept }, { concept: headConcept }) {
  if (!headConcept || headConcept.isBroad) return !FURNITURE_TERMS.includes(headConcept?.term);
  return concept.parent === headConcept.parent || getRoot(concept) === getRoot(headConcept);
}

/** The category completes a vague title: a "Grill" in "Salamanders", an "Oven" in "Pizza equipment", or only a model's name. */
function listEquipmentKinds({ subject }, category) {
  const leadingName = getLeadingName(subject);
  const name = leadingName.some(isEquipmentNoun) ? leadingName : subject;
  const nouns = listNouns(name).filter((noun) => !isAccessoryNoun(noun));
  const head = nouns.at(-1);
  if (!head) return category.kinds.length > 0 ? category.kinds : category.nouns.filter(isEquipmentNoun);
  const specificNouns = nouns.filter((noun) => isEquipmentNoun(noun) && !noun.concept.isBroad);
  if (specificNouns.length > 0) return [head, ...specificNouns.filter((noun) => isAlsoKind(noun, head))];
  const narrowerKinds = category.nouns.filter(
    ({ concept }) => head.concept && concept.parent === head.concept,
  );
  return [head, ...narrowerKinds, ...listSplitNames([...category.phrases, ...name]), ...category.kinds];
}

/**
 * Returns `{ isAccessory, kinds }`, where `kinds` are phrases. `title` is a result of `splitSubject`, `category` one of
 * `describeCategory`, and `modelPhrases` are the titles of the models that the product fits.
 */
export function classifyProduct({ type, isLowPriced }, { title, category, modelPhrases }) {
  const name = getLeadingName(title.subject);
  const isAccessory =
    type === 'spare' ||
    category.isForAccessories ||
    namesAccessory(name, { isLowPriced, category }) ||
    isForAppliance(title);
  if (!isAccessory) return { isAccessory, kinds: listEquipmentKinds(title, category) };

  const kinds = listAccessoryKinds(title, [...category.phrases, ...modelPhrases]);
  return { isAccessory, kinds: [...kinds, ...category.kinds.filter(isAccessoryNoun)] };
}
