import { calculateLowestCustomPrice, isCustomisation } from './customisations.js';
import { isOptionRequired } from './model/selections.js';
import { NONE } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { findCheapestChoices, sumChoicePrices } from './solver/findCheapestChoices.js';
import { createStepBudget, isBudgetSpent } from './solver/stepBudget.js';

/** Returns the values of a variable, cheapest first. If no rule involves it, only the cheapest matters. */
function listCandidates(rules, choices) {
  const { option } = rules.entries[choices[0]];
  const mustBeFilled = option.kind === 'select' && isOptionRequired(option);
  const candidates = (mustBeFilled ? [...choices] : [NONE, ...choices]).sort(
    (left, right) => sumChoicePrices(rules, [left]) - sumChoicePrices(rules, [right]),
  );
  const isConstrained = (choice) =>
    rules.exclusions[choice].length > 0 ||
    rules.clauseByOwner[choice] !== null ||
    rules.clausesByMember[choice].length > (mustBeFilled ? 1 : 0);
  return choices.some(isConstrained) ? candidates : candidates.slice(0, 1);
}

function isComplete({ requiredClauses, clauseByOwner }, choices) {
  const clauses = [...requiredClauses, ...choices.flatMap((choice) => clauseByOwner[choice] ?? [])];
  const chosen = new Set(choices);
  return clauses.every(({ members }) => members.some((member) => chosen.has(member)));
}

/**
 * Searches for a valid configuration of `product` with a negative unit price. Returns null when there is none,
 * else `{ choiceIds, unitExVatPence }` with its discounted choices. `unitExVatPence` is null when the step
 * budget ended before such a price was found or ruled out.
 */
export function findNegativePrice(product) {
  if (product.priceExVatPence == null) return null;
  const solver = getSolver(product);
  const { rules } = solver;
  const getPrice = (choice) => sumChoicePrices(rules, [choice]);
  const basePence = product.options
    .filter(isCustomisation)
    .reduce((sum, option) => sum + calculateLowestCustomPrice(option), product.priceExVatPence);
  const discounts = [...rules.entries.keys()].filter((choice) => getPrice(choice) < 0);
  if (basePence + sumChoicePrices(rules, discounts) >= 0) return null;

  // With the largest discounts first, the bound ends a branch as soon as they prove incompatible.
  const candidateLists = rules.variables
    .map((choices) => listCandidates(rules, choices))
    .sort(([left], [right]) => getPrice(left) - getPrice(right));
  const budget = createStepBudget();
  const cheapest = findCheapestChoices(
    solver,
    { candidateLists, priceLimitPence: -basePence, isAccepted: (choices) => isComplete(rules, choices) },
    budget,
  );
  if (!cheapest && !isBudgetSpent(budget)) return null;
  return {
    choiceIds: discounts
      .filter((choice) => !cheapest || cheapest.choices.includes(choice))
      .map((choice) => rules.entries[choice].choice.id),
    unitExVatPence: cheapest && basePence + cheapest.pricePence,
  };
}
