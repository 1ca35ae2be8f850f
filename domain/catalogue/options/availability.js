import { toChoiceIndexes } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { createStepBudget } from './solver/stepBudget.js';

/**
 * Returns `unavailableChoiceIds`: the unselected choices that no valid, complete configuration holds together
 * with the other selections. `exhaustedCallCount` is the number of solver calls that reached the step budget.
 */
export function calculateAvailability(product, selections) {
  const { rules, listUnsatisfiable } = getSolver(product);
  const budget = createStepBudget();
  const unavailable = listUnsatisfiable(toChoiceIndexes(rules, selections), budget);
  return {
    unavailableChoiceIds: new Set(unavailable.map((index) => rules.entries[index].choice.id)),
    exhaustedCallCount: budget.exhaustedCallCount,
  };
}
