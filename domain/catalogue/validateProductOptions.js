import { findNegativePrice } from './options/priceRange.js';
import { memoizeByRules } from './options/solver/memoizeByRules.js';
import { checkConfigurations } from './options/validation/checkConfigurations.js';
import { checkLinkedProducts } from './options/validation/checkLinkedProducts.js';
import { checkOptionSets } from './options/validation/checkOptionSets.js';
import { checkStructure } from './options/validation/checkStructure.js';
import { checkVariants } from './options/validation/checkVariants.js';
import { quoteIds } from './options/validation/quoteIds.js';
import { assemblePeriods } from './pricePeriods.js';

const hasValidRules = memoizeByRules((product) => checkConfigurations(product).next().done);

function* checkPrices(periods) {
  for (const { product, startsOn } of periods) {
    const negativePrice = findNegativePrice(product);
    if (!negativePrice) continue;
    const { choiceIds, unitExVatPence } = negativePrice;
    const choices = choiceIds.length > 0 ? `choice ${quoteIds(choiceIds)}` : 'the customisations';
    const cause = startsOn ? `${choices} from ${startsOn}` : choices;
    yield unitExVatPence === null
      ? `a negative unit price with ${cause} could not be ruled out within the step budget`
      : `a negative unit price (${unitExVatPence} pence) is possible with ${cause}`;
    return;
  }
}

/** Discontinuing a variant or a linked product must never make a family invalid, so the checks ignore it. */
function ignoreDiscontinuation(items) {
  return items?.map((item) => ({ ...item, isDiscontinued: false }));
}

/**
 * Returns a message for each reason to refuse the options, option sets, variants and links of `source`, the input
 * of `assembleProduct`. Its field types are already valid, and each linked product has its `vatRate` and `options`.
 */
export function validateProductOptions(source) {
  if (![source.options, source.optionSets, source.variants].some((list) => list?.length > 0)) return [];
  const periods = assemblePeriods({
    ...source,
    variants: ignoreDiscontinuation(source.variants),
    linkedProducts: ignoreDiscontinuation(source.linkedProducts),
  });
  const [{ product }] = periods;
  // Each stage relies on the ones before it.
  const stages = [
    () => [...checkOptionSets(source)],
    () => [...checkStructure(product), ...checkVariants(product), ...checkLinkedProducts(product)],
    () => [...(hasValidRules(product) ? [] : checkConfigurations(product)), ...checkPrices(periods)],
  ];
  for (const runStage of stages) {
    const messages = runStage();
    if (messages.length > 0) return messages;
  }
  return [];
}
