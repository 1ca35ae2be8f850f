/** The numbers of the ranking, which docs/search.md explains. `npm run bench -- search` measures a change to them. */

/** Multiplies a keyword's rarity. Numbers and codes are not counted, so they have the greatest rarity. */
export const IMPORTANCE = { head: 1.3, word: 1, purpose: 0.5, generic: 0.3, code: 1.5, number: 0.4 };

/** What a keyword earns in each column of search_entries. */
export const FIELD_WEIGHTS = { kind_terms: 1, title_terms: 0.75, terms: 0.55 };
export const DESCRIPTION_WEIGHT = 0.3;

/** What a loose match earns, as a share of an exact one. */
export const LOOSE_FACTORS = { unfinishedWord: 0.78, wholeWord: 0.6 };

/** What remains of the score of a product that is not of the kind asked for, by what the text asks for. */
export const OTHER_KIND_FACTORS = {
  // "zenbar"
  anything: { equipment: 0.85, accessory: 0.72 },
  // "fryer basket"
  accessory: { equipment: 0.6, accessory: 0.8 },
  // "fryer"
  equipment: { equipment: 0.85, accessory: 0.5 },
  // "gas fryer"
  qualifiedEquipment: { equipment: 0.85, accessory: 0.4 },
};

// An oven comes before a range, which only has one.
export const OWN_KIND_BONUS = 0.1;
// "Ice cube maker" finds the title with those words before its synonyms.
export const SAME_WORDING_BONUS = 0.08;
export const SAME_LENGTH_BONUS = 0.03;
export const DISCONTINUED_PENALTY = 0.25;

/** The leaders are the best-scoring products. Their text scores set the minimum for a result. */
export const LEADER_COUNT = 10;
export const MIN_SHARE_OF_LAST_LEADER = 0.8;
export const MIN_SHARE_OF_BEST = { result: 0.37, spare: 0.2, category: 0.45 };
