import { findCheapestVariant, preferCurrentVariants } from './options/model/variantMatching.js';
import { INHERITED_FIELDS } from './options/model/variants.js';

function isSaleActive({ sale, priceExVatPence }, date) {
  if (!sale || !(sale.priceExVatPence < priceExVatPence)) return false;
  return (sale.startsOn ?? date) <= date && date <= (sale.endsOn ?? date);
}

/**
 * Returns `item` without its `sale`, priced on the UK `date` (YYYY-MM-DD). During the sale, `priceExVatPence` is
 * the sale price, beside `regularPriceExVatPence` and `saleEndsOn`.
 */
export function applySale(item, date) {
  const { sale, ...pricedItem } = item;
  if (!isSaleActive(item, date)) return pricedItem;
  return {
    ...pricedItem,
    priceExVatPence: sale.priceExVatPence,
    regularPriceExVatPence: item.priceExVatPence,
    saleEndsOn: sale.endsOn ?? null,
  };
}

function assembleVariant(family, variant, date) {
  const inheritedPrice = variant.priceExVatPence === undefined && {
    priceExVatPence: family.priceExVatPence ?? null,
    sale: variant.sale ?? family.sale,
  };
  const assembled = applySale({ ...variant, ...inheritedPrice }, date);
  const givenEntries = Object.entries(assembled).filter(
    ([field, value]) => (value != null && value.length !== 0) || !INHERITED_FIELDS.includes(field),
  );
  return {
    ...Object.fromEntries(givenEntries),
    stock: variant.stock ?? 0,
    depotStock: variant.depotStock ?? {},
  };
}

/** Returns the fields that a family derives from its assembled `variants`. */
function summariseVariants(family, variants) {
  const currentVariants = preferCurrentVariants(variants);
  const { priceExVatPence, regularPriceExVatPence, saleEndsOn } = findCheapestVariant(currentVariants);
  const depotStock = {};
  for (const [depotId, quantity] of currentVariants.flatMap((variant) =>
    Object.entries(variant.depotStock),
  )) {
    depotStock[depotId] = (depotStock[depotId] ?? 0) + quantity;
  }
  return {
    priceExVatPence,
    regularPriceExVatPence,
    saleEndsOn,
    stock: currentVariants.reduce((sum, variant) => sum + variant.stock, 0),
    depotStock,
    collectionStock: Math.max(0, ...Object.values(depotStock)),
    isDiscontinued: Boolean(family.isDiscontinued || currentVariants[0].isDiscontinued),
  };
}

function assembleChoice(choice, { variantChoiceIds, linkedProductsBySku }) {
  const linkedProduct = linkedProductsBySku.get(choice.productSku);
  const linkedChoice = linkedProduct && {
    ...choice,
    linkedProduct,
    priceDeltaPence: (linkedProduct.priceExVatPence ?? 0) * (choice.productQty ?? 1),
  };
  // A variant's price includes its choices.
  if (variantChoiceIds.has(choice.id)) return { ...(linkedChoice ?? choice), priceDeltaPence: 0 };
  return linkedChoice ?? choice;
}

/**
 * Builds the product that the options engine takes, priced on the UK `date` (YYYY-MM-DD).
 * `optionSets` are in the product's order, and `linkedProducts` are those that any of the choices name.
 */
export function assembleProduct({ variants: ownVariants, optionSets, linkedProducts, ...family }, date) {
  const variants = (ownVariants ?? []).map((variant) => assembleVariant(family, variant, date));
  const references = {
    variantChoiceIds: new Set(variants.flatMap((variant) => variant.choiceIds)),
    linkedProductsBySku: new Map(linkedProducts?.map((linked) => [linked.sku, applySale(linked, date)])),
  };
  const options = [family, ...(optionSets ?? [])]
    .flatMap((owner) => owner.options ?? [])
    .map((option) => ({
      ...option,
      choices: (option.choices ?? []).map((choice) => assembleChoice(choice, references)),
    }));
  return {
    ...applySale(family, date),
    ...(variants.length > 0 && summariseVariants(family, variants)),
    options,
    variants,
  };
}
