import { isChoiceWithdrawn } from '../model/choices.js';

const MAX_ENTRY_COUNT = 500;

const listChoiceRules = (choice) => [
  choice.id,
  choice.isDefault,
  choice.excludes,
  choice.requiresAnyOf,
  choice.gasType,
  choice.electricalSupply,
  isChoiceWithdrawn(choice),
];

function serializeRules({ options, variants, gasType, electricalSupply }, argument) {
  return JSON.stringify([
    argument,
    gasType,
    electricalSupply,
    options.map(({ id, kind, isRequired, choices }) => [id, kind, isRequired, choices?.map(listChoiceRules)]),
    variants?.map((variant) => [
      variant.choiceIds,
      variant.gasType,
      variant.electricalSupply,
      variant.isDiscontinued,
    ]),
  ]);
}

/**
 * Shares the result of `compute(product, argument?)` among the assembled products that allow the same configurations
 * with the same supplies. A price, size, label or SKU may reach the result only through `argument`, a JSON value.
 */
export function memoizeByRules(compute) {
  const resultsByRules = new Map();
  return (product, argument) => {
    const rules = serializeRules(product, argument);
    if (!resultsByRules.has(rules)) {
      if (resultsByRules.size === MAX_ENTRY_COUNT) resultsByRules.clear();
      resultsByRules.set(rules, compute(product, argument));
    }
    return resultsByRules.get(rules);
  };
}
