/** Decides what kind of thing a product is, from the phrases of its title and of its categories' names. */
import { getLeadingName, hasRole, isPlainWord, listNouns } from '../text/phrases.js';
import { isCode } from '../text/words.js';

const isAccessoryNoun = (phrase) => hasRole(phrase, 'accessory');
const isEquipmentNoun = (phrase) => hasRole(phrase, 'equipment');

/** "Side screen for Zenbar fryers", but not "Oven for 4 pizzas" or "Range with oven". */
function isForAppliance({ mention }) {
  const namesAppliance = (phrase) => isEquipmentNoun(phrase) || isCode(phrase.words[0]);
  return ['for', 'fit', 'suit'].includes(mention[0]?.words[0]) && mention.some(namesAppliance);
}

/**
 * Whether `name` ends in an accessory. The words after an appliance's name are ambiguous: "Pizza oven stone base" is an
 * oven and "Fryer flue deflector" is no fryer. The price and the category decide.
 */
function namesAccessory(name, { isLowPriced, categoryPhrases }) {
  const nouns = listNouns(name);
  const appliance = nouns.findLast(isEquipmentNoun);
  if (!appliance) return isAccessoryNoun(nouns.at(-1));
  if (appliance === nouns.at(-1))
    return isLowPriced && isPlainWord(name.at(-1)) && /^(?!.*ed$).{4}/.test(name.at(-1).words[0]);
  const isFiledAsAppliance = categoryPhrases.some(({ concept }) => concept === appliance.concept);
  return isLowPriced || !isFiledAsAppliance || name.indexOf(nouns.at(-1)) === name.indexOf(appliance) + 1;
}

function isAccessoryCategory({ phrases }) {
  return listNouns(phrases).some((noun) => isAccessoryNoun(noun) && noun.concept.isBroad);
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
  return [noun, !isAppliance && lastWord].filter(Boolean);
}

/** A "Bain marie hot cupboard" is both. A "Grill" in the category "Salamanders" is a salamander. */
function listEquipmentKinds(nouns, categoryKinds) {
  const specificNouns = nouns.filter((noun) => isEquipmentNoun(noun) && !noun.concept.isBroad);
  return [...nouns.slice(-1), ...(specificNouns.length > 0 ? specificNouns : categoryKinds)];
}

/**
 * Returns `{ isAccessory, kinds }` for `title`, a result of `splitSubject`. `kinds` are phrases.
 * `categoryPath` is the product's category and its ancestors, and `modelPhrases` the titles of the models that it fits.
 */
export function classifyProduct(title, { isSpare, isLowPriced, categoryPath, modelPhrases }) {
  const name = getLeadingName(title.subject);
  const nouns = listNouns(name);
  const categoryPhrases = categoryPath.flatMap(({ phrases }) => phrases);
  const categoryKinds = categoryPath.find(({ hasNoun }) => hasNoun)?.kinds ?? [];
  const isAccessory =
    isSpare ||
    isAccessoryNoun(categoryKinds[0]) ||
    namesAccessory(name, { isLowPriced, categoryPhrases }) ||
    isForAppliance(title) ||
    categoryPath.some(isAccessoryCategory);
  if (!isAccessory) return { isAccessory, kinds: listEquipmentKinds(nouns, categoryKinds) };

  const kinds = listAccessoryKinds(title, [...categoryPhrases, ...modelPhrases]);
  return { isAccessory, kinds: [...kinds, ...categoryKinds.filter(isAccessoryNoun)] };
}
