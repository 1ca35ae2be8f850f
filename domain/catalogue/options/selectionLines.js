export const MAX_SUMMARY_LABELS = 3;

/**
 * Returns `{ key, optionName, label, priceDeltaPence, productSku?, isFirstOfOption }` for each labelled selection.
 * A label can hold commas, so each is shown on a line of its own.
 */
export function listSelectionLines(selections) {
  return selections.map(
    ({ optionId, optionName, choiceId, value, label, priceDeltaPence, productSku }, index) => ({
      key: `${index}:${optionId}`,
      optionName: optionName ?? optionId,
      label: String(label ?? choiceId ?? value),
      priceDeltaPence: priceDeltaPence ?? 0,
      productSku,
      isFirstOfOption: selections[index - 1]?.optionId !== optionId,
    }),
  );
}

/** Summarises a line: "3 modules · 2060 mm wide · 12 choices" for a suite, else "LPG · Castors · 4 more". */
export function summarizeSelections({ selections, drawing }) {
  const labels = listSelectionLines(selections).map(({ label }) => label);
  if (labels.length <= MAX_SUMMARY_LABELS) return labels.join(' · ');
  if (drawing?.modules.length > 1) {
    return `${drawing.modules.length} modules · ${drawing.widthMm} mm wide · ${labels.length} choices`;
  }
  const shownLabels = labels.slice(0, MAX_SUMMARY_LABELS - 1);
  return [...shownLabels, `${labels.length - shownLabels.length} more`].join(' · ');
}

/** Returns the part of a unit price that belongs to no selection: that of the product or its variant. */
export function calculateBaseUnitPrice({ unitExVatPence, selections }) {
  if (unitExVatPence == null) return null;
  return selections.reduce((rest, { priceDeltaPence }) => rest - (priceDeltaPence ?? 0), unitExVatPence);
}
