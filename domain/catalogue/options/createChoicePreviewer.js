import { listLinkedItems } from './buildItem.js';
import { listSelectedChoices } from './model/selections.js';
import { findCheapestVariant, isVariantOption, listMatchingVariants } from './model/variantMatching.js';
import { calculateStockStatus, getBestVariantStatus } from './stockStatus.js';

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

function getPriceDelta(product, { linkedProduct, priceDeltaPence = 0 }) {
  return product.priceExVatPence === null || linkedProduct?.priceExVatPence === null ? null : priceDeltaPence;
}

/** A choice replaces the current one of its select. An add-on replaces only itself. */
function getReplacementKey({ option, choice }) {
  return option.kind === 'select' ? option : choice;
}

function previewOtherChoice({ product, lineQty, chosen, chosenByKey }, entry) {
  const replaced = chosenByKey.get(getReplacementKey(entry));
  const priceDeltaPence = getPriceDelta(product, entry.choice);
  const linkedItem =
    entry.choice.linkedProduct &&
    listLinkedItems([entry, ...chosen.filter((other) => other !== replaced)])[0];
  return {
    priceDeltaPence,
    priceDifferencePence: subtractPrices(
      priceDeltaPence,
      replaced ? getPriceDelta(product, replaced.choice) : 0,
    ),
    stockStatus: linkedItem ? calculateStockStatus(linkedItem, lineQty) : null,
  };
}

/**
 * Returns `previewChoice(option, choice)`, which describes a choice together with the other `selections`:
 * - `priceDeltaPence`: what it adds to the price; for a variant's choice, to that of the cheapest alternative;
 * - `priceDifferencePence`: how selecting it changes the present unit price. Both are null when sold by quote;
 * - `stockStatus`: that of its variant or linked product for `lineQty` (see `calculateStockStatus`), else null.
 */
export function createChoicePreviewer(product, selections, lineQty = 1) {
  const chosen = listSelectedChoices(product, selections);
  const state = {
    product,
    lineQty,
    chosen,
    chosenByKey: new Map(chosen.map((entry) => [getReplacementKey(entry), entry])),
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
