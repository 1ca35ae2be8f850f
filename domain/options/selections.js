/** A selection is `{ optionId, choiceId }` for a select or add-on, or `{ optionId, value }` for a customisation. */

export function isOptionRequired(option) {
  return option.isRequired ?? option.kind === 'select';
}

export function getDefaultSelections(product) {
  return product.options.flatMap((option) =>
    (option.choices ?? [])
      .filter((choice) => choice.isDefault)
      .map((choice) => ({ optionId: option.id, choiceId: choice.id })),
  );
}

/** Removes the labels and prices that `resolveSelections` adds. */
export function stripSelectionLabels(selections) {
  return selections.map(({ optionId, choiceId, value }) =>
    choiceId === undefined ? { optionId, value } : { optionId, choiceId },
  );
}

/** Returns the identity of a basket line: its product and its selections, whatever their order. */
export function getLineKey({ productId, selections }) {
  const parts = selections.map(({ optionId, choiceId, value }) =>
    JSON.stringify([optionId, choiceId ?? value]),
  );
  return `${productId}${parts.sort().join('')}`;
}
