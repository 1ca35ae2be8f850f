import { getDefaultSelections } from './model/selections.js';
import { selectVariant } from './model/variants.js';
import { toChoiceIndexes } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { createStepBudget } from './solver/stepBudget.js';

/** Completes `selections`, such as those of a scanned SKU, with each default of another option that they allow. */
export function addDefaultSelections(product, selections) {
  const defaults = getDefaultSelections(product);
  if (selections.length === 0) return defaults;
  const { rules, isSatisfiable } = getSolver(product);
  const budget = createStepBudget();
  return defaults
    .filter(({ optionId }) => !selections.some((selection) => selection.optionId === optionId))
    .reduce((result, selection) => {
      const extended = [...result, selection];
      return isSatisfiable(toChoiceIndexes(rules, extended), budget) ? extended : result;
    }, selections);
}

/** Returns the selections that `productId`, the id of `product` or of one of its variants, opens with. */
export function getInitialSelections(product, productId) {
  return addDefaultSelections(product, selectVariant(product, productId));
}
