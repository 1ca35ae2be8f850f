/**
 * A concept is one meaning with all of its names: `{ term, names, role, isBroad?, parent? }`.
 * `term` stands for it in the index, and cannot be typed.
 */
import { ACCESSORIES, ACCESSORIES_BY_PARENT, ACCESSORY_CATEGORY_NOUNS } from './vocabulary/accessories.js';
import {
  BROAD_EQUIPMENT,
  BROAD_EQUIPMENT_BY_PARENT,
  EQUIPMENT,
  EQUIPMENT_BY_PARENT,
} from './vocabulary/equipment.js';
import { GENERIC_NOUNS, MODIFIERS, MODIFIERS_BY_PARENT, OTHER_SYNONYMS } from './vocabulary/modifiers.js';
import { toSingular } from './words.js';

const conceptsByName = new Map();
const nameWords = new Set();

export const isVocabularyWord = (word) => nameWords.has(word);

/** Returns the concept that the singular `words` name, however they are spaced: "hotdog" is "hot dog". */
export function findConcept(words) {
  return conceptsByName.get(words.join(''));
}

function defineConcepts(nameLists, properties) {
  for (const nameList of nameLists) {
    const names = nameList.split(', ').map((name) => name.split(' ').map(toSingular));
    const concept = { ...properties, term: `=${names[0].join('')}`, names };
    for (const words of names) conceptsByName.set(words.join(''), concept);
    for (const word of names.flat()) nameWords.add(word);
  }
}

function defineChildConcepts(nameListsByParent, properties) {
  for (const [parentName, nameLists] of Object.entries(nameListsByParent)) {
    defineConcepts(nameLists, { ...properties, parent: findConcept(parentName.split(' ')) });
  }
}

defineConcepts(EQUIPMENT, { role: 'equipment' });
defineConcepts(BROAD_EQUIPMENT, { role: 'equipment', isBroad: true });
defineChildConcepts(EQUIPMENT_BY_PARENT, { role: 'equipment' });
defineChildConcepts(BROAD_EQUIPMENT_BY_PARENT, { role: 'equipment', isBroad: true });
defineConcepts(ACCESSORIES, { role: 'accessory' });
defineChildConcepts(ACCESSORIES_BY_PARENT, { role: 'accessory' });
defineConcepts(ACCESSORY_CATEGORY_NOUNS, { role: 'accessory', isBroad: true });
defineConcepts(MODIFIERS, { role: 'modifier' });
defineChildConcepts(MODIFIERS_BY_PARENT, { role: 'modifier' });
defineConcepts(GENERIC_NOUNS, { role: 'generic' });
defineConcepts(OTHER_SYNONYMS, { role: 'other' });
