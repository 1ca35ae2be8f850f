import { listSelectedChoices } from './model/selections.js';

/** Returns `base` plus the `field` of each choice, or null when none of them has a figure. */
function addDeltas(base, chosen, field) {
  const figures = [base, ...chosen.map(({ choice }) => choice[field])].filter((figure) => figure != null);
  if (figures.length === 0) return null;
  // Rounding removes binary noise: 0.1 + 0.2 kW is 0.3 kW.
  return Math.max(0, Number(figures.reduce((sum, figure) => sum + figure).toFixed(6)));
}

/**
 * Returns `{ dimensionsMm: { w, d, h }, powerKw, gasKw }` for the `selections` of a configured item.
 * A figure that the catalogue does not give is null.
 */
export function calculateSpecification(product, selections) {
  const chosen = listSelectedChoices(product, selections);
  const dimensionsMm = { w: null, d: null, h: null, ...product.dimensionsMm };
  for (const { id, dimension } of product.options) {
    const selection = dimension && selections.find(({ optionId }) => optionId === id);
    if (selection) dimensionsMm[dimension] = selection.value;
  }
  return {
    dimensionsMm: { ...dimensionsMm, w: addDeltas(dimensionsMm.w, chosen, 'widthDeltaMm') },
    powerKw: addDeltas(product.powerKw, chosen, 'powerKwDelta'),
    gasKw: addDeltas(product.gasKw, chosen, 'gasKwDelta'),
  };
}

/** Returns the range, such as `{ w: "600–2400" }`, of each dimension that the customer has still to give. */
export function getPendingDimensions(product, selections) {
  const pendingOptions = product.options.filter(
    ({ id, dimension, isRequired }) =>
      dimension && isRequired && !selections.some(({ optionId }) => optionId === id),
  );
  return Object.fromEntries(pendingOptions.map(({ dimension, min, max }) => [dimension, `${min}–${max}`]));
}

/** Formats the known dimensions as "W 900 × D 800 × H 914 mm". Returns null when there are none. */
export function formatDimensions(dimensionsMm) {
  const parts = ['w', 'd', 'h']
    .filter((axis) => dimensionsMm?.[axis])
    .map((axis) => `${axis.toUpperCase()} ${dimensionsMm[axis]}`);
  return parts.length === 0 ? null : `${parts.join(' × ')} mm`;
}
