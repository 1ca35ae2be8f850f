import { resolveSelections } from '../options/resolveSelections.js';
import { calculateSpecification, getPendingDimensions, mapAxes } from '../options/specification.js';
import { checkSite } from './listSiteMismatches.js';

/** Like `checkSite`, for an item that is being configured. A size that has yet to be entered claims nothing. */
export function checkConfiguration(product, selections, site) {
  const validSelections = resolveSelections(product, selections).selections;
  const specification = calculateSpecification(product, validSelections);
  const pendingDimensions = getPendingDimensions(product, validSelections);
  const dimensionsMm = mapAxes((axis) => (pendingDimensions[axis] ? null : specification.dimensionsMm[axis]));
  return checkSite({ ...specification, dimensionsMm }, site);
}
