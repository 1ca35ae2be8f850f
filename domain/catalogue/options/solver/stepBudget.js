/** A step is one inspection of a choice, so the budget is deterministic and proportional to time. */
const OPERATION_STEPS = 1_000_000;
const MAX_CALL_STEPS = 200_000;
// Every call keeps enough steps to solve an easy instance after a hard one has spent the budget.
const MIN_CALL_STEPS = 500;

/** Bounds `operationCount` operations, such as availability passes, and each solver call within them. */
export function createStepBudget(operationCount = 1) {
  return { remainingSteps: operationCount * OPERATION_STEPS, exhaustedCallCount: 0 };
}

export function getCallStepLimit(budget) {
  return Math.max(MIN_CALL_STEPS, Math.min(MAX_CALL_STEPS, budget.remainingSteps));
}

export function isBudgetSpent(budget) {
  return budget.remainingSteps <= 0;
}
