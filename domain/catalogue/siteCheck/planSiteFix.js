import { formatCustomValue, stepNumber } from '../options/model/customisations.js';
import {
  listChoices,
  listSelectedChoices,
  removeSelection,
  setCustomValue,
} from '../options/model/selections.js';
import { isVariantOption } from '../options/model/variantMatching.js';
import { calculatePriceDifference, planSwitch } from '../options/planSwitch.js';
import { resolveSelections } from '../options/resolveSelections.js';
import { calculateSpecification, getPendingDimensions, mapAxes } from '../options/specification.js';
import { checkSite } from './listSiteMismatches.js';

const MAX_PLANNED_SWITCHES = 40;

/** The choice field, and the made-to-measure axes, that decide each kind of mismatch. */
const CAUSES = {
  gasType: { field: 'gasType', axes: [] },
  electricalSupply: { field: 'electricalSupply', axes: [] },
  doorWidth: { field: 'widthDeltaMm', axes: ['w', 'd'], limitField: 'doorWidthMm' },
  wallLength: { field: 'widthDeltaMm', axes: ['w'], limitField: 'wallLengthMm' },
};

/** Like `checkSite`, for an item that is being configured. A size that has yet to be entered claims nothing. */
export function checkConfiguration(product, selections, site) {
  const validSelections = resolveSelections(product, selections).selections;
  const specification = calculateSpecification(product, validSelections);
  const pendingDimensions = getPendingDimensions(product, validSelections);
  const dimensionsMm = mapAxes((axis) => (pendingDimensions[axis] ? null : specification.dimensionsMm[axis]));
  return checkSite({ ...specification, dimensionsMm }, site);
}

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
    .filter(({ choice }) => choice[request.cause.field])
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

/** A fix ends the mismatch, starts no other, and leaves the customer nothing new to decide. */
function isFix({ product, selections, site, kind }, plan) {
  const listFailedKinds = (list) =>
    checkConfiguration(product, list, site).flatMap((result) => (result.isMet ? [] : result.kind));
  const listProblems = (list) => resolveSelections(product, list).problems.map(({ message }) => message);
  const [failedKinds, problems] = [listFailedKinds(selections), listProblems(selections)];
  return (
    listFailedKinds(plan.selections).every((other) => other !== kind && failedKinds.includes(other)) &&
    listProblems(plan.selections).every((message) => problems.includes(message))
  );
}

/**
 * Plans the one switch, removal or smaller size that ends the mismatch of `kind` with `site`. Returns the result of
 * `planSwitch` with a `label` for its button, or null. It prefers the fewest changes, then the nearest price.
 */
export function planSiteFix(product, selections, site, kind) {
  const chosen = listSelectedChoices(product, selections);
  const request = { product, selections, site, kind, chosen, cause: CAUSES[kind] };
  const [plan = null] = [...listSwitches(request), ...listRemovals(request), ...listReductions(request)]
    .filter((candidate) => isFix(request, candidate))
    .sort(
      (left, right) =>
        left.changes.length - right.changes.length ||
        Math.abs(left.priceDifferencePence) - Math.abs(right.priceDifferencePence),
    );
  return plan;
}
