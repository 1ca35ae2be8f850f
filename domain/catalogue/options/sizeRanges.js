import { getLargestNumber } from './model/customisations.js';
import { listChoices } from './model/selections.js';
import { toSelections } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { minimizeCost } from './solver/minimizeCost.js';
import { createStepBudget } from './solver/stepBudget.js';
import { AXES, calculateSpecification, mapAxes } from './specification.js';

const VARIANTS_PER_OPERATION = 50;

function getRange(values) {
  return values.length === 0 ? null : { min: Math.min(...values), max: Math.max(...values) };
}

/** Returns the lists of selections that put each made-to-measure size at its limits, or leave it out. */
function listMeasurementExtremes(product) {
  const options = product.options.filter((option) => option.dimension);
  if (options.length === 0) return [[]];
  const selectValues = (list, getValue) =>
    list.map((option) => ({ optionId: option.id, value: getValue(option) }));
  return [
    selectValues(options, (option) => option.min),
    selectValues(options, getLargestNumber),
    selectValues(
      options.filter((option) => option.isRequired),
      getLargestNumber,
    ),
  ];
}

export function hasSizeChoices(product) {
  return (
    listChoices(product).some(({ choice }) => choice.widthDeltaMm) ||
    product.variants?.some((variant) => variant.dimensionsMm)
  );
}

/** Returns the step budget for searching each variant of `product`. */
export function createVariantBudget({ variants }) {
  return createStepBudget(Math.ceil((variants?.length || 1) / VARIANTS_PER_OPERATION));
}

/** Returns the selections of the narrowest and the widest configuration of each variant, or of the product. */
function listWidthExtremes(product) {
  if (!hasSizeChoices(product)) return [[[]]];
  const solver = getSolver(product);
  const { rules } = solver;
  const widths = rules.entries.map(({ choice }) => choice.widthDeltaMm ?? 0);
  const costLists = widths.some(Boolean) ? [widths, widths.map((widthMm) => -widthMm)] : [widths];
  const fixedLists = rules.variantIndexes.length > 0 ? rules.variantIndexes.map((index) => [index]) : [[]];
  const budget = createVariantBudget(product);
  const extremes = fixedLists
    .map((fixed) => costLists.flatMap((costs) => minimizeCost(solver, { costs, fixed }, budget) ?? []))
    .filter((results) => results.length > 0)
    .map((results) => results.map(({ choices }) => toSelections(rules, choices)));
  return extremes.length > 0 ? extremes : [[[]]];
}

/** Within one variant the axes vary independently, so a range per axis describes all its sizes. */
function calculateRanges(product, selectionLists) {
  const sizes = selectionLists.flatMap((selections) =>
    listMeasurementExtremes(product).map(
      (measurements) => calculateSpecification(product, [...selections, ...measurements]).dimensionsMm,
    ),
  );
  return mapAxes((axis) => {
    const values = sizes.map((size) => size[axis]);
    return values.includes(null) ? null : getRange(values);
  });
}

const getSmallestSize = (ranges) => mapAxes((axis) => ranges[axis]?.min ?? null);

/** Takes configurations of one variant, without their measurements. */
export function calculateSmallestSize(product, selectionLists) {
  return getSmallestSize(calculateRanges(product, selectionLists));
}

function findSmallestSizes(variantRanges) {
  const fitsWithin = (inner, outer) =>
    AXES.every((axis) => (inner[axis] ?? Infinity) <= (outer[axis] ?? Infinity));
  return variantRanges
    .map(getSmallestSize)
    .filter((size) => AXES.some((axis) => size[axis] !== null))
    .reduce(
      (smallest, size) =>
        smallest.some((other) => fitsWithin(other, size))
          ? smallest
          : [...smallest.filter((other) => !fitsWithin(size, other)), size],
      [],
    );
}

function describeFixedSize(dimensionsMm) {
  const size = mapAxes((axis) => dimensionsMm?.[axis] ?? null);
  return {
    sizeRanges: mapAxes((axis) => (size[axis] === null ? null : { min: size[axis], max: size[axis] })),
    smallestSizes: AXES.some((axis) => size[axis] !== null) ? [size] : [],
  };
}

/**
 * Describes the sizes, in mm, of all configurations that can be ordered. An unknown dimension is null.
 * - `sizeRanges`: `{ w, d, h }`, each a `{ min, max }`.
 * - `smallestSizes`: the `{ w, d, h }` that no other undercuts on every axis, so some configuration fits a space
 *   exactly when one of these does.
 */
export function calculateSizes(product) {
  if (!hasSizeChoices(product) && !product.options.some(({ dimension }) => dimension))
    return describeFixedSize(product.dimensionsMm);
  const variantRanges = listWidthExtremes(product).map((lists) => calculateRanges(product, lists));
  return {
    sizeRanges: mapAxes((axis) =>
      getRange(variantRanges.flatMap((ranges) => Object.values(ranges[axis] ?? {}))),
    ),
    smallestSizes: findSmallestSizes(variantRanges),
  };
}

/** Returns `sizeRanges` as the input of `formatDimensions`: 600, or "600–2400". */
export function formatSizeRanges(ranges) {
  return mapAxes((axis) => {
    const { min = null, max = null } = ranges[axis] ?? {};
    return min === max ? min : `${min}–${max}`;
  });
}
