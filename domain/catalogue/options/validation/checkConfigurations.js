import { getSolver } from '../solver/createSolver.js';
import { findConflict } from '../solver/findConflict.js';
import { createStepBudget } from '../solver/stepBudget.js';
import { quoteIds } from './quoteIds.js';

/** A choice that only lacks a variant is allowed, since an option set can offer more than one family stocks. */
function* checkChoices(product) {
  const { rules, listUnsatisfiable } = getSolver({ ...product, variants: [] });
  for (const index of listUnsatisfiable([], createStepBudget())) {
    yield `choice "${rules.entries[index].choice.id}" can never be selected: no valid configuration holds it`;
  }
}

function* checkVariantRules({ rules, isSatisfiable }) {
  const budget = createStepBudget();
  for (const index of rules.variantIndexes) {
    if (!isSatisfiable([index], budget))
      yield `variant "${rules.entries[index].variant.sku}" can never be ordered: the rules exclude its combination`;
  }
}

function* checkDefaults(solver) {
  const { entries } = solver.rules;
  const defaults = [...entries.keys()].filter((index) => entries[index].choice.isDefault);
  const budget = createStepBudget();
  if (solver.isSatisfiable(defaults, budget)) return;
  const ids = findConflict(solver, [], defaults, budget).map((index) => entries[index].choice.id);
  // A conflict of fewer than two is a choice that can never be selected, or that has no variant.
  if (ids.length > 1)
    yield `default choices ${quoteIds(ids)} conflict: no valid configuration holds them together`;
}

/** Yields a message for each choice, variant or set of defaults that no valid configuration of `product` holds. */
export function* checkConfigurations(product) {
  yield* checkChoices(product);
  const solver = getSolver(product);
  yield* checkVariantRules(solver);
  yield* checkDefaults(solver);
}
