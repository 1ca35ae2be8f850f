import { MAX_PRODUCT_CHOICES, MAX_PRODUCT_OPTIONS } from '../../../platform/limits.js';
import { isCustomisation } from '../model/customisations.js';
import { listChoices } from '../model/selections.js';
import { quoteIds } from './quoteIds.js';

const SUPPLY_OPTION_NAME_PATTERN = /^(gas type|electrical supply)$/i;

/**
 * A wrong gas type or supply makes an appliance unusable, so the customer must choose these.
 * The option's name identifies them in a file whose choices have neither field.
 */
function isSupplyChoice(option, choice) {
  const alternatives = option.kind === 'select' ? option.choices : [choice];
  return (
    alternatives.some(({ gasType, electricalSupply }) => gasType || electricalSupply) ||
    SUPPLY_OPTION_NAME_PATTERN.test(option.name)
  );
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
  const { id, kind, choices } = option;
  if (isCustomisation(option) !== (choices.length === 0)) {
    yield `${kind} option "${id}" must have ${isCustomisation(option) ? 'no choices' : 'at least one choice'}`;
  }
  if (kind === 'number' && option.min > option.max) {
    yield `option "${id}" has min ${option.min} above max ${option.max}`;
  }
  const defaults = choices.filter((choice) => choice.isDefault);
  if (kind === 'select' && defaults.length > 1) {
    const defaultIds = defaults.map((choice) => choice.id);
    yield `default choices ${quoteIds(defaultIds)} conflict: select option "${id}" takes one choice`;
  }
  for (const choice of defaults) {
    if (isSupplyChoice(option, choice))
      yield `choice "${choice.id}" must not be a default: the customer chooses "${option.name}"`;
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

/** Yields a message for each error in the ids, defaults and rule references of the options of `product`. */
export function* checkStructure(product) {
  const choices = listChoices(product).map(({ choice }) => choice);
  const optionIds = product.options.map((option) => option.id);
  const choiceIds = choices.map((choice) => choice.id);
  yield* checkIds('option', optionIds, MAX_PRODUCT_OPTIONS);
  yield* checkIds('choice', choiceIds, MAX_PRODUCT_CHOICES);
  for (const option of product.options) yield* checkOption(option);
  const knownIds = new Set(choiceIds);
  for (const choice of choices) yield* checkReferences(choice, knownIds);
}
