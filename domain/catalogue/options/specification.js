import { isModule } from './model/choices.js';
import { isOptionRequired, listSelectedChoices } from './model/selections.js';
import { getSupplyRank } from './model/supplies.js';
import { isVariantOption, listMatchingVariants } from './model/variantMatching.js';

export const AXES = ['w', 'd', 'h'];

export function mapAxes(getValue) {
  return { w: getValue('w'), d: getValue('d'), h: getValue('h') };
}

/** Returns `base` plus the `field` of each choice, or null when none of them has a figure. */
function addDeltas(base, chosen, field) {
  let sum = base ?? null;
  for (const { choice } of chosen) if (choice[field] != null) sum += choice[field];
  // Rounding removes binary noise: 0.1 + 0.2 kW is 0.3 kW.
  return sum === null ? null : Math.max(0, Math.round(sum * 1e6) / 1e6);
}

/** Returns the highest `field` of the choices. A select's choice replaces `base`; an add-on can only raise it. */
function findHighest(base, chosen, field, getRank = Number) {
  const entries = chosen.filter(({ choice }) => choice[field] != null);
  const values = entries.map(({ choice }) => choice[field]);
  if (base != null && !entries.some(({ option }) => option.kind === 'select')) values.push(base);
  return values.sort((left, right) => getRank(right) - getRank(left))[0];
}

function describeConfiguration(product, selections) {
  const chosen = listSelectedChoices(product, selections);
  return {
    product,
    selections,
    chosen,
    chosenBesideVariant: chosen.filter(({ option }) => !isVariantOption(product, option)),
    variants: listMatchingVariants(product, chosen),
  };
}

/**
 * Returns the distinct results of `applyChoices(base, chosen)` over the variants that are still possible.
 * A variant's own figure, which `getBase` reads, already includes the choices that determine the variant.
 */
function listPossibleValues({ product, chosen, chosenBesideVariant, variants }, getBase, applyChoices) {
  const applyToFamily = () => applyChoices(getBase(product), chosen) ?? null;
  if (variants.length === 0) return [applyToFamily()];
  const values = [...new Set(variants.map(getBase))].map((base) =>
    base == null ? applyToFamily() : applyChoices(base, chosenBesideVariant),
  );
  return [...new Set(values)];
}

function findPendingMeasurement({ product, selections }, axis) {
  return product.options.find(
    ({ id, dimension, isRequired }) =>
      dimension === axis && isRequired && !selections.some(({ optionId }) => optionId === id),
  );
}

function listPossibleDimensions(configuration, axis) {
  const { product, selections } = configuration;
  if (findPendingMeasurement(configuration, axis)) return [];
  const measurementMm = product.options
    .filter(({ dimension }) => dimension === axis)
    .map(({ id }) => selections.find(({ optionId }) => optionId === id)?.value)
    .findLast((value) => typeof value === 'number');
  return listPossibleValues(
    configuration,
    (item) => item.dimensionsMm?.[axis],
    (base, chosen) => addDeltas(measurementMm ?? base, axis === 'w' ? chosen : [], 'widthDeltaMm'),
  );
}

function getOnlyValue(values) {
  return values.length === 1 ? values[0] : null;
}

function isAwaitingChoice({ product, chosen }, field) {
  return product.options.some(
    (option) =>
      isOptionRequired(option) &&
      !chosen.some((entry) => entry.option === option) &&
      option.choices?.some((choice) => choice[field]),
  );
}

/** A suite arrives as its modules, and the rest of its width as one more piece. */
function describeModules({ product, chosen }, widthMm) {
  const widths = chosen.filter(({ choice }) => isModule(choice)).map(({ choice }) => choice.widthDeltaMm);
  if (!product.configurable || widths.length === 0) return undefined;
  return {
    moduleWidthMm: Math.max(
      ...widths,
      widths.reduce((rest, width) => rest - width, widthMm),
    ),
  };
}

/**
 * Returns `{ dimensionsMm: { w, d, h }, powerKw, gasKw, gasType, electricalSupply, warrantyMonths }` for the
 * `selections` of a configured item, and for a suite the `moduleWidthMm` of its widest module.
 * A value is null when the catalogue does not give it, or when it depends on a variant, supply or measurement yet to be given.
 */
export function calculateSpecification(product, selections) {
  const configuration = describeConfiguration(product, selections);
  const getValue = (field, applyChoices) =>
    getOnlyValue(listPossibleValues(configuration, (item) => item[field], applyChoices));
  const getSupply = (field, applyChoices) =>
    isAwaitingChoice(configuration, field) ? null : getValue(field, applyChoices);
  const dimensionsMm = mapAxes((axis) => getOnlyValue(listPossibleDimensions(configuration, axis)));
  return {
    dimensionsMm,
    ...describeModules(configuration, dimensionsMm.w),
    powerKw: getValue('powerKw', (base, chosen) => addDeltas(base, chosen, 'powerKwDelta')),
    gasKw: getValue('gasKw', (base, chosen) => addDeltas(base, chosen, 'gasKwDelta')),
    gasType: getSupply(
      'gasType',
      (base, chosen) => chosen.findLast(({ choice }) => choice.gasType)?.choice.gasType ?? base,
    ),
    electricalSupply: getSupply('electricalSupply', (base, chosen) =>
      findHighest(base, chosen, 'electricalSupply', getSupplyRank),
    ),
    warrantyMonths: getValue('warrantyMonths', (base, chosen) => findHighest(base, chosen, 'warrantyMonths')),
  };
}

/** Returns the range, such as `{ w: "600–2400" }`, of each dimension that awaits a measurement or a variant. */
export function getPendingDimensions(product, selections) {
  const configuration = describeConfiguration(product, selections);
  const ranges = {};
  for (const axis of AXES) {
    const values = listPossibleDimensions(configuration, axis).filter((value) => value !== null);
    const measurement = findPendingMeasurement(configuration, axis);
    if (measurement) values.push(measurement.min, measurement.max);
    if (values.length > 1) ranges[axis] = `${Math.min(...values)}–${Math.max(...values)}`;
  }
  return ranges;
}

/** Formats the known dimensions as "W 900 × D 800 × H 914 mm". Returns null when there are none. */
export function formatDimensions(dimensionsMm) {
  const parts = AXES.filter((axis) => dimensionsMm?.[axis]).map(
    (axis) => `${axis.toUpperCase()} ${dimensionsMm[axis]}`,
  );
  return parts.length === 0 ? null : `${parts.join(' × ')} mm`;
}
