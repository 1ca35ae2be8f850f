import { ELECTRICAL_SUPPLY_LABELS, GAS_TYPE_LABELS } from './model/supplies.js';
import { formatDimensions } from './specification.js';

/** Formats a warranty as "2 years" or "18 months". Returns null without one. */
export function formatWarranty(warrantyMonths) {
  if (!warrantyMonths) return null;
  const [count, unit] = warrantyMonths % 12 === 0 ? [warrantyMonths / 12, 'year'] : [warrantyMonths, 'month'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function formatLoad(supplyLabel, loadKw) {
  return [supplyLabel, loadKw && `${loadKw} kW`].filter(Boolean).join(' · ');
}

/** Returns `{ name, value }` for the size, gas, electricity and warranty of a specification, where known. */
export function listSpecificationRows({
  dimensionsMm,
  gasType,
  gasKw,
  electricalSupply,
  powerKw,
  warrantyMonths,
}) {
  return [
    { name: 'Size', value: formatDimensions(dimensionsMm) },
    { name: 'Gas', value: formatLoad(GAS_TYPE_LABELS[gasType], gasKw) },
    { name: 'Electricity', value: formatLoad(ELECTRICAL_SUPPLY_LABELS[electricalSupply], powerKw) },
    { name: 'Warranty', value: formatWarranty(warrantyMonths) },
  ].filter(({ value }) => value);
}
