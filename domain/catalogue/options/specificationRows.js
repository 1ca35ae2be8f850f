import { formatList, pluralizeNoun } from '../../platform/wording.js';
import { ELECTRICAL_SUPPLY_LABELS, GAS_TYPE_LABELS } from './model/supplies.js';
import { formatDimensions } from './specification.js';

/** Formats a warranty as "2 years" or "18 months". Returns null without one. */
export function formatWarranty(warrantyMonths) {
  if (!warrantyMonths) return null;
  const [count, unit] = warrantyMonths % 12 === 0 ? [warrantyMonths / 12, 'year'] : [warrantyMonths, 'month'];
  return `${count} ${pluralizeNoun(unit, count)}`;
}

const SHORT_SUPPLY_LABELS = {
  ...GAS_TYPE_LABELS,
  plug: '13 A plug',
  singlePhase: '1-phase',
  threePhase: '3-phase',
};

/** Formats the supplies that are still to be chosen from as "13 A plug, 1-phase or 3-phase". */
function formatAlternatives(supplies) {
  const labels = supplies.map((supply) => SHORT_SUPPLY_LABELS[supply]);
  return formatList(labels, 'or');
}

function formatLoad(supplyLabel, loadKw) {
  return [supplyLabel, loadKw && `${loadKw} kW`].filter(Boolean).join(' · ');
}

/**
 * Returns `{ name, value }` for the size, gas, electricity and warranty of a specification, where known.
 * `gasTypes` and `electricalSupplies` are the alternatives for a supply that is not chosen yet.
 */
export function listSpecificationRows({
  dimensionsMm,
  gasType,
  gasTypes = [],
  gasKw,
  electricalSupply,
  electricalSupplies = [],
  powerKw,
  warrantyMonths,
}) {
  return [
    { name: 'Size', value: formatDimensions(dimensionsMm) },
    { name: 'Gas', value: formatLoad(GAS_TYPE_LABELS[gasType] ?? formatAlternatives(gasTypes), gasKw) },
    {
      name: 'Electricity',
      value: formatLoad(
        ELECTRICAL_SUPPLY_LABELS[electricalSupply] ?? formatAlternatives(electricalSupplies),
        powerKw,
      ),
    },
    { name: 'Warranty', value: formatWarranty(warrantyMonths) },
  ].filter(({ value }) => value);
}
