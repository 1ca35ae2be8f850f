import { listChoices } from './model/selections.js';
import { ELECTRICAL_SUPPLIES, GAS_TYPES } from './model/supplies.js';
import { isVariantOption } from './model/variantMatching.js';
import { toSelections } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { minimizeCost } from './solver/minimizeCost.js';
import { createStepBudget } from './solver/stepBudget.js';
import { calculateSpecification } from './specification.js';

/**
 * Returns the sets of choices that could lead to `value`: none, one that gives it, or an add-on that gives it with
 * a select's choice that replaces the product's own value.
 */
function listCandidateSets({ entries }, givenValues, value) {
  const givers = [...givenValues.keys()].filter((index) => givenValues[index]);
  const selectGivers = givers.filter((index) => entries[index].option.kind === 'select');
  const sets = givers
    .filter((index) => givenValues[index] === value)
    .flatMap((index) => [
      [index],
      ...(selectGivers.includes(index) ? [] : selectGivers.map((other) => [index, other])),
    ]);
  return [[], ...sets];
}

/** Searches the configurations of one variant, or of a product without any, avoiding choices that override `value`. */
function canBeOrderedWith({ product, field, allValues, value, budget }, variantIndex) {
  const solver = getSolver(product);
  const { rules } = solver;
  const variantValue = rules.entries[variantIndex]?.variant[field];
  const givenValues = rules.entries.map(({ option, choice }) =>
    variantValue && isVariantOption(product, option) ? undefined : choice[field],
  );
  if ((variantValue ?? product[field]) !== value && !givenValues.includes(value)) return false;

  // Avoiding one more demanding supply outweighs avoiding any number of less demanding ones.
  const costs = givenValues.map((given) =>
    given && given !== value ? givenValues.length ** allValues.indexOf(given) : 0,
  );
  return listCandidateSets(rules, givenValues, value).some((candidates) => {
    const fixed = candidates.concat(variantIndex ?? []);
    const choices = minimizeCost(solver, { costs, fixed }, budget)?.choices;
    return choices && calculateSpecification(product, toSelections(rules, choices))[field] === value;
  });
}

function listValues(product, field, allValues) {
  const isFixed =
    !listChoices(product).some(({ choice }) => choice[field]) &&
    !product.variants?.some((variant) => variant[field]);
  if (isFixed) return allValues.filter((value) => product[field] === value);
  const { variantIndexes } = getSolver(product).rules;
  return allValues.filter((value) => {
    const search = { product, field, allValues, value, budget: createStepBudget() };
    if (variantIndexes.length === 0) return canBeOrderedWith(search);
    return variantIndexes.some((variantIndex) => canBeOrderedWith(search, variantIndex));
  });
}

/** Returns the `gasTypes` and `electricalSupplies` that `product` can be ordered for. */
export function listSupplies(product) {
  return {
    gasTypes: listValues(product, 'gasType', GAS_TYPES),
    electricalSupplies: listValues(product, 'electricalSupply', ELECTRICAL_SUPPLIES),
  };
}
