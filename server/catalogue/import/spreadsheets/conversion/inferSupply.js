import { ELECTRICAL_SUPPLY_KEYWORDS, GAS_TYPE_KEYWORDS } from '../cells/cellTypes.js';
import { normalizeKeyword } from '../cells/textCells.js';

const SUPPLIES = [
  { field: 'gasType', questionPattern: /gas|fuel/i, entries: GAS_TYPE_KEYWORDS },
  {
    field: 'electricalSupply',
    questionPattern: /supply|phase|electric|power/i,
    entries: ELECTRICAL_SUPPLY_KEYWORDS,
  },
];

/** Returns the `gasType` or `electricalSupply` that a choice states, such as LPG for "Gas type: Propane". */
export function inferSupply(question, label = '') {
  const isLabel = (keyword) => normalizeKeyword(keyword) === normalizeKeyword(label);
  const values = SUPPLIES.filter(({ questionPattern }) => questionPattern.test(question)).map(
    ({ field, entries }) => [field, entries.find(([, ...keywords]) => keywords.some(isLabel))?.[0]],
  );
  return Object.fromEntries(values.filter(([, value]) => value));
}
