import { listLinkedItems } from './buildItem.js';
import { listSelectedChoices } from './model/selections.js';
import { findCheapestVariant, isVariantOption, listMatchingVariants } from './model/variantMatching.js';
import { getBestVariantStatus, getShelfStatus } from './stockStatus.js';

function subtractPrices(leftPence, rightPence) {
  return leftPence == null || rightPence == null ? null : leftPence - rightPence;
}

function getLowestPrice(variants) {
  return findCheapestVariant(variants)?.priceExVatPence;
}

/** A choice that the other selections rule out is described by the variants that a switch could reach. */
function previewVariantChoice({ product, lineQty, currentPence }, entry, otherVariants) {
  const matching = otherVariants.filter(({ choiceIds }) => choiceIds.includes(entry.choice.id));
  const variants = matching.length > 0 ? matching : listMatchingVariants(product, [entry]);
  const pricePence = getLowestPrice(variants);
  return {
    priceDeltaPence: subtractPrices(pricePence, getLowestPrice(otherVariants)),
    priceDifferencePence: subtractPrices(pricePence, currentPence),
    stockStatus: getBestVariantStatus(product, variants, lineQty),
  };
}

function previewOtherChoice({ product, lineQty, chosen }, { option, choice }) {
  const getDelta = ({ linkedProduct, priceDeltaPence = 0 }) =>
    product.priceExVatPence === null || linkedProduct?.priceExVatPence === null ? null : priceDeltaPence;
  const replaced = chosen.find((entry) =>
    option.kind === 'select' ? entry.option === option : entry.choice === choice,
  );
  const linkedItem =
    choice.linkedProduct && listLinkedItems([{ choice }, ...chosen.filter((entry) => entry !== replaced)])[0];
  return {
    priceDeltaPence: getDelta(choice),
    priceDifferencePence: subtractPrices(getDelta(choice), replaced ? getDelta(replaced.choice) : 0),
    stockStatus: linkedItem ? getShelfStatus(linkedItem, lineQty) : null,
  };
}

/**
 * Returns `previewChoice(option, choice)`, which describes a choice together with the other `selections`:
 * - `priceDeltaPence`: what it adds to the price; for a variant's choice, to that of the cheapest alternative;
 * - `priceDifferencePence`: how selecting it changes the present unit price. Both are null when sold by quote;
 * - `stockStatus`: that of its variant or linked product for `lineQty` (see `getShelfStatus`), else null.
 */
export function createChoicePreviewer(product, selections, lineQty = 1) {
  const chosen = listSelectedChoices(product, selections);
  const state = {
    product,
    lineQty,
    chosen,
    currentPence: getLowestPrice(listMatchingVariants(product, chosen)),
  };
  const variantsByOption = new Map(
    product.options
      .filter((option) => isVariantOption(product, option))
      .map((option) => [
        option,
        listMatchingVariants(
          product,
          chosen.filter((entry) => entry.option !== option),
        ),
      ]),
  );
  return function previewChoice(option, choice) {
    const otherVariants = variantsByOption.get(option);
    return otherVariants
      ? previewVariantChoice(state, { option, choice }, otherVariants)
      : previewOtherChoice(state, { option, choice });
  };
}
