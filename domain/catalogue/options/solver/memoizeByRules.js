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

function serializeRules({ options, variants, gasType, electricalSupply }) {
  return JSON.stringify([
    gasType,
    electricalSupply,
    options.map(({ id, kind, isRequired, choices }) => [id, kind, isRequired, choices.map(listChoiceRules)]),
    variants.map((variant) => [
      variant.choiceIds,
      variant.gasType,
      variant.electricalSupply,
      variant.isDiscontinued,
    ]),
  ]);
}

/**
 * Shares the result of `compute(product)` among the assembled products that allow the same configurations with the
 * same supplies. The result must not depend on a price, size, label or SKU.
 */
export function memoizeByRules(compute) {
  const resultsByRules = new Map();
  return (product) => {
    const rules = serializeRules(product);
    if (!resultsByRules.has(rules)) {
      if (resultsByRules.size === MAX_ENTRY_COUNT) resultsByRules.clear();
      resultsByRules.set(rules, compute(product));
    }
    return resultsByRules.get(rules);
  };
}
