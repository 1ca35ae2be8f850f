import { findElectricalSupply, findGasType } from '../cells/supplyCells.js';

const SUPPLIES = [
  { field: 'gasType', questionPattern: /gas|fuel|supply|power/i, findValue: findGasType },
  {
    field: 'electricalSupply',
    questionPattern: /supply|phase|electric|power|voltage/i,
    findValue: findElectricalSupply,
  },
];
/** "Mains" and "Bottled" are also kinds of water supply. */
const VAGUE_LABEL_PATTERN = /^(mains|bottled?)$/i;

/** Returns the `gasType` or `electricalSupply` that a choice states, such as LPG for "Gas type: Propane". */
export function inferSupply(question, label = '') {
  if (VAGUE_LABEL_PATTERN.test(label) && !/gas/i.test(question)) return {};
  const values = SUPPLIES.filter(({ questionPattern }) => questionPattern.test(question)).map(
    ({ field, findValue }) => [field, findValue(label)],
  );
  return Object.fromEntries(values.filter(([, value]) => value));
}
