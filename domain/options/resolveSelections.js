import { isOptionRequired } from './selections.js';

/**
 * Validates and prices `selections` for `product`.
 * Returns the configured item, whose selections are labelled and in catalogue order.
 * It can be ordered exactly when `problems`, a list of `{ code, optionId, message }`, is empty.
 */
export function resolveSelections(product, selections) {
  const problems = [];
  const chosen = [];
  for (const { optionId } of selections) {
    if (!product.options.some((option) => option.id === optionId)) {
      problems.push({ code: 'unknown', optionId, message: `The option "${optionId}" is no longer offered.` });
    }
  }
  for (const option of product.options) {
    const addProblem = (code, message) => problems.push({ code, optionId: option.id, message });
    const choiceIds = selections
      .filter(({ optionId }) => optionId === option.id)
      .map(({ choiceId }) => choiceId);
    const choices = (option.choices ?? []).filter((choice) => choiceIds.includes(choice.id));
    if (choiceIds.length === 0 && isOptionRequired(option)) addProblem('missing', `Choose ${option.name}.`);
    if (choices.length !== choiceIds.length || (option.kind === 'select' && choices.length > 1)) {
      addProblem('unknown', `Choose ${option.name} again.`);
    }
    chosen.push(...choices.map((choice) => ({ option, choice })));
  }
  for (const { option, choice } of chosen) {
    const conflict = chosen.find((other) => choice.excludes?.includes(other.choice.id));
    if (conflict) {
      const message = `${choice.label} can't be combined with ${conflict.choice.label}.`;
      problems.push({ code: 'incompatible', optionId: option.id, message });
    }
  }

  const choices = chosen.map(({ choice }) => choice);
  const deltaPence = choices.reduce((sum, choice) => sum + choice.priceDeltaPence, 0);
  return {
    problems,
    selections: chosen.map(({ option, choice }) => ({
      optionId: option.id,
      choiceId: choice.id,
      optionName: option.name,
      label: choice.label,
      priceDeltaPence: choice.priceDeltaPence,
    })),
    unitExVatPence: product.priceExVatPence === null ? null : product.priceExVatPence + deltaPence,
    sku: product.sku + choices.map((choice) => choice.skuSuffix ?? '').join(''),
    imageUrl: choices.findLast((choice) => choice.imageUrl)?.imageUrl ?? product.images[0] ?? null,
    leadTimeDays: Math.max(product.leadTimeDays ?? 0, ...choices.map((choice) => choice.leadTimeDays ?? 0)),
    deliveryOnlyLabels: choices.filter((choice) => choice.isDeliveryOnly).map((choice) => choice.label),
  };
}
