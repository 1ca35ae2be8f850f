/**
 * A concept is one meaning with all of its names: `{ term, names, role, isBroad?, parent? }`.
 * `term` stands for it in the index, and cannot be typed.
 */
import { ACCESSORIES, ACCESSORIES_BY_PARENT, ACCESSORY_CATEGORY_NOUNS } from './vocabulary/accessories.js';
import * as cooking from './vocabulary/cookingEquipment.js';
import * as kitchen from './vocabulary/kitchenEquipment.js';
import {
  BRAND_NAMES,
  GENERIC_NOUNS,
  MODIFIERS,
  MODIFIERS_BY_PARENT,
  OTHER_SYNONYMS,
} from './vocabulary/modifiers.js';
import { toSingular } from './words.js';

const conceptsByName = new Map();
const nameWords = new Set();
const namePrefixes = new Set();

export const isVocabularyWord = (word) => nameWords.has(word);

/** Returns the concept that the singular `words` name, however they are spaced: "hotdog" is "hot dog". */
export function findConcept(words) {
  return conceptsByName.get(words.join(''));
}

/** Returns `{ words, concept }` for the longest name at `startIndex` of the singular `words`, or undefined. */
export function findLongestName(words, startIndex) {
  let [name, phrase] = [''];
  for (let index = startIndex; index < words.length; index += 1) {
    name += words[index];
    if (!namePrefixes.has(name)) break;
    const concept = conceptsByName.get(name);
    if (concept) phrase = { words: words.slice(startIndex, index + 1), concept };
  }
  return phrase;
}

function defineName(name, concept) {
  conceptsByName.set(name, concept);
  for (let length = 1; length <= name.length; length += 1) namePrefixes.add(name.slice(0, length));
}

function defineConcepts(nameLists, properties) {
  for (const nameList of nameLists) {
    const names = nameList.split(', ').map((name) => name.split(' ').map(toSingular));
    const concept = { ...properties, term: `=${names[0].join('')}`, names };
    for (const words of names) defineName(words.join(''), concept);
    for (const word of names.flat()) nameWords.add(word);
  }
}

function defineChildConcepts(nameListsByParent, properties) {
  for (const [parentName, nameLists] of Object.entries(nameListsByParent)) {
    defineConcepts(nameLists, { ...properties, parent: findConcept(parentName.split(' ')) });
  }
}

for (const { EQUIPMENT, BROAD_EQUIPMENT, EQUIPMENT_BY_PARENT } of [cooking, kitchen]) {
  defineConcepts(EQUIPMENT, { role: 'equipment' });
  defineConcepts(BROAD_EQUIPMENT, { role: 'equipment', isBroad: true });
  defineChildConcepts(EQUIPMENT_BY_PARENT, { role: 'equipment' });
}
defineChildConcepts(cooking.BROAD_EQUIPMENT_BY_PARENT, { role: 'equipment', isBroad: true });
defineConcepts(ACCESSORIES, { role: 'accessory' });
defineChildConcepts(ACCESSORIES_BY_PARENT, { role: 'accessory' });
defineConcepts(ACCESSORY_CATEGORY_NOUNS, { role: 'accessory', isBroad: true });
defineConcepts(MODIFIERS, { role: 'modifier' });
defineChildConcepts(MODIFIERS_BY_PARENT, { role: 'modifier' });
defineConcepts(GENERIC_NOUNS, { role: 'generic' });
defineConcepts([...OTHER_SYNONYMS, ...BRAND_NAMES], { role: 'other' });
