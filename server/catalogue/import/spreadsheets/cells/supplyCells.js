/** Reads a gas type or an electrical supply as the trade words it, such as "Propane (G31)" or "400 V 3-phase". */
import {
  ELECTRICAL_SUPPLY_LABELS,
  GAS_TYPE_LABELS,
} from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { createCellError, parseText } from './textCells.js';

const GAS_TERM_PATTERN =
  /(?<natural>natural|nat|ng|mains|g ?20)|(?<lpg>lpg?|l p g|propane|bottled?|g ?31)|gas|only/g;
const ELECTRICAL_TERM_PATTERN = new RegExp(
  [
    '(?<threePhase>(three|3) ?(phase|ph|n)|(380|400|415) ?v(olts?)?)',
    '(?<singlePhase>(single|1) ?(phase|ph))',
    '(?<plug>13 ?a(mps?)?|plug( ?in)?|(three|3) ?pin)',
    '(?<wired>hard ?wired?|(16|[2-9]\\d) ?a(mps?)?)',
    '2[234]0 ?v(olts?)?|50 ?hz|uk|standard|socket|supply|electric|fitted|with',
  ].join('|'),
  'g',
);

/** Returns the names of the groups of `pattern` in `text`, or none if it has another word, as "LPG regulator" does. */
function listTermNames(text, pattern) {
  const words = text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, ' ');
  if (words.replace(pattern, '').trim()) return [];
  const names = [...words.matchAll(pattern)].flatMap(({ groups }) =>
    Object.keys(groups).filter((name) => groups[name]),
  );
  return [...new Set(names)];
}

export function findGasType(text) {
  const names = listTermNames(text, GAS_TERM_PATTERN);
  return names.length === 1 ? names[0] : undefined;
}

/** A 13 A plug is single phase too. "Hard-wired" alone does not give the number of phases. */
export function findElectricalSupply(text) {
  const names = listTermNames(text, ELECTRICAL_TERM_PATTERN);
  const hasOnly = (name, otherName) =>
    names.includes(name) && names.every((term) => [name, otherName].includes(term));
  if (hasOnly('plug', 'singlePhase')) return 'plug';
  return ['singlePhase', 'threePhase'].find((supply) => hasOnly(supply, 'wired'));
}

function createSupplyType(findValue, labels) {
  return {
    parseCell(cell) {
      const value = findValue(parseText(cell));
      if (value) return value;
      throw createCellError(cell, `is not one of ${Object.values(labels).join(', ')}`);
    },
    formatValue: (value) => labels[value],
  };
}

export const GAS_TYPE = createSupplyType(findGasType, GAS_TYPE_LABELS);
export const ELECTRICAL_SUPPLY = createSupplyType(findElectricalSupply, ELECTRICAL_SUPPLY_LABELS);
