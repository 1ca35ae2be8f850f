import { formatCustomValue, stepNumber } from '../options/model/customisations.js';
import {
  isOptionRequired,
  listChoices,
  listSelectedChoices,
  removeSelection,
  setCustomValue,
} from '../options/model/selections.js';
import { getSupplyRank } from '../options/model/supplies.js';
import { isVariantOption } from '../options/model/variantMatching.js';
import { calculatePriceDifference, planSwitch } from '../options/planSwitch.js';
import { resolveSelections } from '../options/resolveSelections.js';
import { calculateSpecification } from '../options/specification.js';
import { checkConfiguration } from './checkConfiguration.js';

const MAX_PLANNED_SWITCHES = 40;

/** The choice field, and the made-to-measure axes, that decide each kind of mismatch. */
const CAUSES = {
  gasType: { field: 'gasType', axes: [] },
  electricalSupply: { field: 'electricalSupply', axes: [] },
  doorWidth: { field: 'widthDeltaMm', axes: ['w', 'd'], limitField: 'doorWidthMm' },
  wallLength: { field: 'widthDeltaMm', axes: ['w'], limitField: 'wallLengthMm' },
};

function planEdit({ product, selections }, nextSelections, { label, ...requestedChange }) {
  const priceDifferencePence = calculatePriceDifference(product, selections, nextSelections);
  return { label, selections: nextSelections, requestedChange, changes: [], priceDifferencePence };
}

function listSwitches({ product, selections, chosen, cause }) {
  const isRelevant = ({ option, choice }) =>
    isVariantOption(product, option) ||
    (option.kind === 'select' ? option.choices : [choice]).some((candidate) => candidate[cause.field]);
  return listChoices(product)
    .filter((entry) => !chosen.includes(entry) && isRelevant(entry))
    .slice(0, MAX_PLANNED_SWITCHES)
    .flatMap(({ option, choice }) => {
      const plan = planSwitch(product, selections, choice.id);
      const verb = option.kind === 'select' ? 'Switch to' : 'Add';
      return plan ? { label: `${verb} ${choice.label}`, ...plan } : [];
    });
}

function listRemovals(request) {
  return request.chosen
    .filter(
      ({ option, choice }) =>
        choice[request.cause.field] && !(option.kind === 'select' && isOptionRequired(option)),
    )
    .map(({ option, choice }) => {
      const remaining = removeSelection(request.selections, { optionId: option.id, choiceId: choice.id });
      return planEdit(request, remaining, {
        label: `Remove ${choice.label}`,
        option,
        from: choice,
        to: null,
      });
    });
}

/** Reduces each made-to-measure size to the largest that is within the limit. */
function listReductions(request) {
  const { product, selections, site, cause } = request;
  const { dimensionsMm } = calculateSpecification(product, selections);
  return selections.flatMap(({ optionId, value }) => {
    const option = product.options.find(({ id }) => id === optionId);
    if (!cause.axes.includes(option?.dimension)) return [];
    const limit = value - (dimensionsMm[option.dimension] - site[cause.limitField]);
    const reducedValue = stepNumber(option, limit - option.step, 1);
    const [from, to] = [value, reducedValue].map((number) => ({ label: formatCustomValue(option, number) }));
    const label = `Change ${option.name.toLowerCase()} to ${to.label}`;
    return planEdit(request, setCustomValue(selections, option, reducedValue), { label, option, from, to });
  });
}

function listFailedKinds({ product, site }, selections) {
  return checkConfiguration(product, selections, site).flatMap(({ kind, isMet }) => (isMet ? [] : kind));
}

/** A plan that empties an option may only have made the check's result unknown. */
function isKnownToSuit({ product, site }, { selections }, kind) {
  return checkConfiguration(product, selections, site).some((result) => result.kind === kind);
}

function comparePlans(left, right) {
  const getRank = ({ requestedChange }) => getSupplyRank(requestedChange.to?.electricalSupply);
  return (
    left.problemCount - right.problemCount ||
    left.changes.length - right.changes.length ||
    getRank(right) - getRank(left) ||
    Math.abs(left.priceDifferencePence) - Math.abs(right.priceDifferencePence)
  );
}

/**
 * Plans the one switch, removal or smaller size that ends the mismatch of `kind` with `site` and starts no other.
 * It prefers the least left to decide, then the fewest changes, the best supply and the nearest price.
 * Returns the result of `planSwitch` with a `label` for its button and `isComplete`, which is false while the item
 * has choices left to make; or null.
 */
export function planSiteFix(product, selections, site, kind) {
  const chosen = listSelectedChoices(product, selections);
  const request = { product, selections, site, chosen, cause: CAUSES[kind] };
  const toleratedKinds = listFailedKinds(request, selections).filter((other) => other !== kind);
  const [best] = [...listSwitches(request), ...listRemovals(request), ...listReductions(request)]
    .filter((plan) =>
      listFailedKinds(request, plan.selections).every((other) => toleratedKinds.includes(other)),
    )
    .map((plan) => ({ ...plan, problemCount: resolveSelections(product, plan.selections).problems.length }))
    .filter((plan) => plan.problemCount === 0 || isKnownToSuit(request, plan, kind))
    .sort(comparePlans);
  if (!best) return null;
  const { problemCount, ...plan } = best;
  return { ...plan, isComplete: problemCount === 0 };
}
