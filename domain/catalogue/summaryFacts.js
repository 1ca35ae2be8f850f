/** The labels for the facts of a product summary. */
import { ELECTRICAL_SUPPLY_LABELS, GAS_TYPE_LABELS } from './options/model/supplies.js';
import { formatSizeRanges } from './options/sizeRanges.js';
import { POWER_TYPE_LABELS } from './powerTypes.js';

const SHORT_SUPPLY_LABELS = { ...ELECTRICAL_SUPPLY_LABELS, singlePhase: 'Single phase' };

/** Joins `labels` in sentence case, as in "Single phase or three phase". An acronym keeps its capitals. */
function joinAlternatives([firstLabel, ...labels]) {
  const otherLabels = labels.map((label) => label.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase()));
  return [firstLabel, ...otherLabels].join(' or ');
}

/** Returns what the product connects to, such as `['Natural gas or LPG', '13 A plug']`, as exactly as it is known. */
export function listSupplyLabels(
  { powerType, gasTypes, electricalSupplies },
  electricalLabels = ELECTRICAL_SUPPLY_LABELS,
) {
  const describeSource = (source, values, labels) =>
    joinAlternatives(values.map((value) => labels[value])) ||
    ([source, 'dualFuel'].includes(powerType) && POWER_TYPE_LABELS[source]);
  return [
    describeSource('gas', gasTypes, GAS_TYPE_LABELS),
    describeSource('electric', electricalSupplies, electricalLabels),
  ].filter(Boolean);
}

/**
 * Returns a line with the width and supply, and one with the first two specifications, where they are known.
 * A spare, or a product without any of them, starts with its SKU.
 */
export function formatKeyFacts(summary) {
  const { w: width } = formatSizeRanges(summary.sizeRanges);
  const lines = [
    [
      summary.type === 'spare' && summary.sku,
      width && `${width} mm wide`,
      ...listSupplyLabels(summary, SHORT_SUPPLY_LABELS),
    ],
    summary.specifications.slice(0, 2).map(({ name, value }) => `${name}: ${value}`),
  ].map((facts) => facts.filter(Boolean).join(' · '));
  return lines.filter(Boolean).join('\n') || summary.sku;
}

export function formatShortWarranty(warrantyMonths) {
  return `${warrantyMonths % 12 === 0 ? `${warrantyMonths / 12}-yr` : `${warrantyMonths}-month`} warranty`;
}
