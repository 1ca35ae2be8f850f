import { formatChoiceName, joinNames } from './messages.js';
import { toChoiceIndexes } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { findConflict } from './solver/findConflict.js';
import { createStepBudget, isBudgetSpent } from './solver/stepBudget.js';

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

/** Returns the index of `choiceId` as `target`, and as `others` the selected choices that it would not replace. */
export function indexChoiceRequest(rules, selections, choiceId) {
  const target = rules.indexById.get(choiceId);
  const others = toChoiceIndexes(rules, selections).filter(
    (index) => rules.variableOf[index] !== rules.variableOf[target],
  );
  return { target, others };
}

/** Collects disjoint minimal conflicts until `target` is satisfiable with what remains of `others`. */
function listBlockers(solver, target, others) {
  const budget = createStepBudget();
  const blockers = others.filter((index) => solver.rules.exclusions[target].includes(index));
  while (!isBudgetSpent(budget)) {
    const remaining = others.filter((index) => !blockers.includes(index));
    if (solver.isSatisfiable([target, ...remaining], budget)) break;
    const conflict = findConflict(solver, [target], remaining, budget);
    if (conflict.length === 0) break;
    blockers.push(...conflict);
  }
  return blockers.sort((left, right) => left - right);
}

/** A `constraintMessage` describes its own choice's rules, so it is used only when one of those is involved. */
function findConstraintMessage(target, blockers) {
  const listsExclusion = (choice, other) => choice.excludes?.includes(other.id);
  const hasRequirement = (choice) => choice.requiresAnyOf?.length > 0;
  const hasOwnRules = (choice) => hasRequirement(choice) || choice.excludes?.length > 0;
  const excluded = blockers.filter((other) => listsExclusion(target, other) || listsExclusion(other, target));
  const sources =
    excluded.length === 0
      ? [target, ...blockers].filter(hasRequirement)
      : [target, ...excluded].filter(
          (choice) =>
            !hasOwnRules(choice) || [target, ...excluded].some((other) => listsExclusion(choice, other)),
        );
  return sources.find((choice) => choice.constraintMessage)?.constraintMessage;
}

/** Returns the ids of the selected choices that rule out the unavailable `choiceId`, and a message naming them. */
export function explainUnavailability(product, selections, choiceId) {
  const solver = getSolver(product);
  const { entries } = solver.rules;
  const { target, others } = indexChoiceRequest(solver.rules, selections, choiceId);
  const blockers = listBlockers(solver, target, others).map((index) => entries[index]);
  const blockingChoices = blockers.map(({ choice }) => choice);
  const names = joinNames(blockers.map(formatChoiceName), 'and') || 'your other choices';
  const constraintMessage = findConstraintMessage(entries[target].choice, blockingChoices);
  return {
    blockingChoiceIds: blockingChoices.map((choice) => choice.id),
    message: [`Not available with ${names}.`, constraintMessage].filter(Boolean).join(' '),
  };
}
