import { formatChoiceNames } from './messages.js';
import { isChoiceWithdrawn } from './model/choices.js';
import { isVariantOption, listMatchingVariants } from './model/variantMatching.js';
import { indexChoiceRequest } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { findConflict } from './solver/findConflict.js';
import { createStepBudget, isBudgetSpent } from './solver/stepBudget.js';

const DISCONTINUED_MESSAGE = 'No longer available.';

/** Adds disjoint minimal conflicts to the direct exclusions until `target` is satisfiable with what remains. */
function listBlockers(solver, { target, others, excluded }, budget) {
  const blockers = new Set(excluded);
  while (!isBudgetSpent(budget)) {
    const remaining = others.filter((index) => !blockers.has(index));
    if (solver.isSatisfiable([target, ...remaining], budget)) break;
    const conflict = findConflict(solver, [target], remaining, budget);
    if (conflict.length === 0) break;
    for (const index of conflict) blockers.add(index);
  }
  return others.filter((index) => blockers.has(index));
}

const hasRequirement = (choice) => choice.requiresAnyOf?.length > 0;
const hasRules = (choice) => hasRequirement(choice) || choice.excludes?.length > 0;
const excludesAny = (choice, others) => others.some((other) => choice.excludes?.includes(other.id));

/**
 * Returns the `constraintMessage` that describes why `blockers` rule out `target`. A message describes its
 * choice's own rules, or, on a choice without rules, the exclusions that name it.
 */
function findConstraintMessage(target, blockers, directBlockers) {
  const isDirect = directBlockers.length > 0;
  const choices = [target, ...(isDirect ? directBlockers : blockers)];
  const isRelevant = (choice) =>
    isDirect ? !hasRules(choice) || excludesAny(choice, choices) : hasRequirement(choice);
  return choices.find((choice) => choice.constraintMessage && isRelevant(choice))?.constraintMessage;
}

/** Returns the reason for a choice that no other selection can make available, if it is one. */
function describeUnsoldChoice(product, entry) {
  if (isChoiceWithdrawn(entry.choice)) return DISCONTINUED_MESSAGE;
  if (!isVariantOption(product, entry.option)) return undefined;
  const [variant] = listMatchingVariants(product, [entry]);
  if (!variant) return 'Not available for this model.';
  return variant.isDiscontinued ? DISCONTINUED_MESSAGE : undefined;
}

/**
 * Returns `explainChoice(choiceId)`, which gives the `blockingChoiceIds` among `selections` that rule out an
 * unavailable choice, and a `message` naming them. A screen can show hundreds, so all share one step budget.
 * `isUnsold` marks a choice that is discontinued or has no variant, so that no switch allows it.
 */
export function createExplainer(product, selections) {
  const solver = getSolver(product);
  const { entries } = solver.rules;
  const getChoice = (index) => entries[index].choice;
  const budget = createStepBudget();

  return function explainChoice(choiceId) {
    const request = indexChoiceRequest(solver.rules, selections, choiceId);
    const unsoldMessage = describeUnsoldChoice(product, entries[request.target]);
    if (unsoldMessage) return { blockingChoiceIds: [], message: unsoldMessage, isUnsold: true };
    const blockers = listBlockers(solver, request, budget);
    const names = formatChoiceNames(
      blockers.map((index) => entries[index]),
      'and',
    );
    const summary = `Not available with ${names || 'your other choices'}.`;
    const constraintMessage = findConstraintMessage(
      getChoice(request.target),
      blockers.map(getChoice),
      request.excluded.map(getChoice),
    );
    return {
      blockingChoiceIds: blockers.map((index) => getChoice(index).id),
      message: constraintMessage ? `${summary} ${constraintMessage}` : summary,
    };
  };
}
