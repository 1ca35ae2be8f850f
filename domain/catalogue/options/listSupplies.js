import { ELECTRICAL_SUPPLIES, GAS_TYPES } from './model/supplies.js';
import { isVariantOption } from './model/variantMatching.js';
import { toSelections } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { memoizeByRules } from './solver/memoizeByRules.js';
import { minimizeCost } from './solver/minimizeCost.js';
import { createStepBudget } from './solver/stepBudget.js';
import { calculateSpecification } from './specification.js';

const VALUES_BY_FIELD = { gasType: GAS_TYPES, electricalSupply: ELECTRICAL_SUPPLIES };

/**
 * Returns the sets of choices that could lead to `value`: none, one that gives it, or an add-on that gives it with
 * a select's choice that replaces the product's own value.
 */
export function listCandidateSets({ entries }, givenValues, value) {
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

/** Returns the `field` of each choice, by index. A variant's own value replaces those of the choices that determine it. */
export function listGivenValues(product, field, variantIndex) {
  const { entries } = getSolver(product).rules;
  const hasOwnValue = Boolean(entries[variantIndex]?.variant[field]);
  return entries.map(({ option, choice }) =>
    hasOwnValue && isVariantOption(product, option) ? undefined : choice[field],
  );
}

/** Searches the configurations of one variant, or of a product without any, avoiding choices that override `value`. */
function canBeOrderedWith({ product, field, value, budget }, variantIndex) {
  const solver = getSolver(product);
  const { rules } = solver;
  const variantValue = rules.entries[variantIndex]?.variant[field];
  const givenValues = listGivenValues(product, field, variantIndex);
  if ((variantValue ?? product[field]) !== value && !givenValues.includes(value)) return false;

  // Avoiding one more demanding supply outweighs avoiding any number of less demanding ones.
  const costs = givenValues.map((given) =>
    given && given !== value ? givenValues.length ** VALUES_BY_FIELD[field].indexOf(given) : 0,
  );
  return listCandidateSets(rules, givenValues, value).some((candidates) => {
    const fixed = candidates.concat(variantIndex ?? []);
    const choices = minimizeCost(solver, { costs, fixed }, budget)?.choices;
    return choices && calculateSpecification(product, toSelections(rules, choices))[field] === value;
  });
}

/** Returns whether a choice or a variant of `product` gives the supply `field`. */
export function hasSupplyChoices(product, field) {
  return (
    product.options.some(({ choices }) => choices?.some((choice) => choice[field])) ||
    Boolean(product.variants?.some((variant) => variant[field]))
  );
}

const listOrderableValues = memoizeByRules((product, field) => {
  const { variantIndexes } = getSolver(product).rules;
  return VALUES_BY_FIELD[field].filter((value) => {
    const search = { product, field, value, budget: createStepBudget() };
    if (variantIndexes.length === 0) return canBeOrderedWith(search);
    return variantIndexes.some((variantIndex) => canBeOrderedWith(search, variantIndex));
  });
});

function listValues(product, field) {
  if (hasSupplyChoices(product, field)) return listOrderableValues(product, field);
  return VALUES_BY_FIELD[field].filter((value) => product[field] === value);
}

/** Returns the `gasTypes` and `electricalSupplies` that `product` can be ordered for. */
export function listSupplies(product) {
  return {
    gasTypes: listValues(product, 'gasType'),
    electricalSupplies: listValues(product, 'electricalSupply'),
  };
}
