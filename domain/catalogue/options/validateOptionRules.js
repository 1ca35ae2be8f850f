import { MAX_PRODUCT_CHOICES, MAX_PRODUCT_OPTIONS } from '../../platform/limits.js';
import { calculateAvailability } from './availability.js';
import { isCustomisation } from './customisations.js';
import { findNegativePrice } from './findNegativePrice.js';
import { getDefaultSelections, listChoices } from './model/selections.js';
import { toChoiceIndexes } from './solver/compileRules.js';
import { getSolver } from './solver/createSolver.js';
import { findConflict } from './solver/findConflict.js';
import { createStepBudget } from './solver/stepBudget.js';

// A wrong gas type or supply makes an appliance unusable, so the customer must choose these.
const OPTION_WITHOUT_DEFAULT_PATTERN = /^(gas type|electrical supply)$/i;

function quoteIds(ids) {
  return ids.map((id) => `"${id}"`).join(', ');
}

function* checkIds(noun, ids, limit) {
  if (ids.length > limit) yield `a product may have at most ${limit} ${noun}s, received ${ids.length}`;
  const seenIds = new Set();
  for (const id of ids) {
    if (seenIds.has(id)) yield `${noun} id "${id}" is used more than once`;
    seenIds.add(id);
  }
}

function* checkOption(option) {
  const { id, kind, choices = [] } = option;
  if (isCustomisation(option) !== (choices.length === 0)) {
    yield `${kind} option "${id}" must have ${isCustomisation(option) ? 'no choices' : 'at least one choice'}`;
  }
  if (kind === 'number' && option.min > option.max) {
    yield `option "${id}" has min ${option.min} above max ${option.max}`;
  }
  const defaultIds = choices.filter((choice) => choice.isDefault).map((choice) => choice.id);
  if (kind === 'select' && defaultIds.length > 1) {
    yield `default choices ${quoteIds(defaultIds)} conflict: select option "${id}" takes one choice`;
  }
  if (defaultIds.length > 0 && OPTION_WITHOUT_DEFAULT_PATTERN.test(option.name)) {
    yield `choice ${quoteIds(defaultIds)} must not be a default: the customer chooses "${option.name}"`;
  }
}

function* checkReferences(choice, choiceIds) {
  for (const field of ['excludes', 'requiresAnyOf']) {
    const unknownIds = (choice[field] ?? []).filter((id) => !choiceIds.has(id));
    if (unknownIds.length > 0)
      yield `${field} of choice "${choice.id}" names unknown choice ${quoteIds(unknownIds)}`;
  }
  if (choice.excludes?.includes(choice.id))
    yield `choice "${choice.id}" can never be selected: it excludes itself`;
}

function* checkStructure(product) {
  const choices = listChoices(product).map(({ choice }) => choice);
  const optionIds = product.options.map((option) => option.id);
  const choiceIds = choices.map((choice) => choice.id);
  yield* checkIds('option', optionIds, MAX_PRODUCT_OPTIONS);
  yield* checkIds('choice', choiceIds, MAX_PRODUCT_CHOICES);
  for (const option of product.options) yield* checkOption(option);
  const knownIds = new Set(choiceIds);
  for (const choice of choices) yield* checkReferences(choice, knownIds);
}

function* checkDefaults(product) {
  const solver = getSolver(product);
  const defaults = toChoiceIndexes(solver.rules, getDefaultSelections(product));
  const budget = createStepBudget();
  if (solver.isSatisfiable(defaults, budget)) return;
  const ids = findConflict(solver, [], defaults, budget).map(
    (index) => solver.rules.entries[index].choice.id,
  );
  // A conflict of fewer than two is a choice that can never be selected, which has its own message.
  if (ids.length > 1)
    yield `default choices ${quoteIds(ids)} conflict: no valid configuration holds them together`;
}

function* checkConfigurations(product) {
  for (const choiceId of calculateAvailability(product, []).unavailableChoiceIds) {
    yield `choice "${choiceId}" can never be selected: no valid configuration holds it`;
  }
  yield* checkDefaults(product);
  const negativePrice = findNegativePrice(product);
  if (!negativePrice) return;
  const { choiceIds, unitExVatPence } = negativePrice;
  const cause = choiceIds.length > 0 ? `choice ${quoteIds(choiceIds)}` : 'the customisations';
  yield unitExVatPence === null
    ? `a negative unit price with ${cause} could not be ruled out within the step budget`
    : `a negative unit price (${unitExVatPence} pence) is possible with ${cause}`;
}

/** Returns a message for each reason to refuse the options of `product`, whose field types are already valid. */
export function validateOptionRules(product) {
  if (product.options.length === 0) return [];
  const messages = [...checkStructure(product)];
  if (messages.length > 0) return messages;
  // The solver is cached on the options array. With a copy, an import does not retain one per product.
  return [...checkConfigurations({ ...product, options: [...product.options] })];
}
