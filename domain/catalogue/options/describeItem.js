import { listSupplies } from './listSupplies.js';
import { isModule } from './model/choices.js';
import { memoizeByProduct } from './model/memoizeByProduct.js';
import { listChoices, listSelectedChoices } from './model/selections.js';
import { calculateSizes, formatSizeRanges } from './sizeRanges.js';
import { calculateSpecification, getPendingDimensions } from './specification.js';

const getSupplies = memoizeByProduct(listSupplies);
const getWidthRange = memoizeByProduct((product) => formatSizeRanges(calculateSizes(product).sizeRanges).w);

const hasModule = (entries) => entries.some(({ choice }) => isModule(choice));

/**
 * Returns the input of `listSpecificationRows` for `item`, a result of `resolveSelections`. While it has choices left
 * to make, an undecided size is a range, and an undecided supply is the list of those that can be ordered.
 */
export function describeItem(product, { selections, problems }) {
  const specification = calculateSpecification(product, selections);
  if (problems.length === 0) return specification;
  const chosen = listSelectedChoices(product, selections);
  // A choice such as "No gas supply" decides a supply without naming one.
  const isDecided = (field) => chosen.some(({ option }) => option.choices.some((choice) => choice[field]));
  const { gasTypes, electricalSupplies } = getSupplies(product);
  const isWidthPending = hasModule(listChoices(product)) && !hasModule(chosen);
  return {
    ...specification,
    gasTypes: isDecided('gasType') ? [] : gasTypes,
    electricalSupplies: isDecided('electricalSupply') ? [] : electricalSupplies,
    dimensionsMm: {
      ...specification.dimensionsMm,
      ...getPendingDimensions(product, selections),
      ...(isWidthPending && { w: getWidthRange(product) }),
    },
  };
}
