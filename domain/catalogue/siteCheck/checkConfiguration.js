import { resolveSelections } from '../options/resolveSelections.js';
import { calculateSpecification } from '../options/specification.js';
import { checkSite } from './listSiteMismatches.js';

/** Like `checkSite`, for an item that is being configured. A size that is not valid yet claims nothing. */
export function checkConfiguration(product, selections, site) {
  return checkSite(calculateSpecification(product, resolveSelections(product, selections).selections), site);
}
