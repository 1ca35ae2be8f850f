import { getCollectionStock } from './options/model/getCollectionStock.js';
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
  // V8 allocates a hidden class for each property that is added to a spread copy, and callers add several.
  const pricedItem = Object.assign({}, item, { sale: undefined });
  if (!isSaleActive(item, date)) return pricedItem;
  return Object.assign(pricedItem, {
    priceExVatPence: item.sale.priceExVatPence,
    regularPriceExVatPence: item.priceExVatPence,
    saleEndsOn: item.sale.endsOn ?? null,
  });
}

function assembleVariant(family, variant, date) {
  const inheritedPrice = variant.priceExVatPence === undefined && {
    priceExVatPence: family.priceExVatPence ?? null,
    sale: variant.sale ?? family.sale,
  };
  const priced = applySale(inheritedPrice ? { ...variant, ...inheritedPrice } : variant, date);
  const assembled = { stock: 0, depotStock: {} };
  for (const field in priced) {
    const value = priced[field];
    const isInherited = (value === null || value?.length === 0) && INHERITED_FIELDS.includes(field);
    if (value !== undefined && !isInherited) assembled[field] = value;
  }
  return assembled;
}

/** Returns the fields that a family derives from its assembled `variants`. */
function summarizeVariants(family, variants) {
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
    collectionStock: getCollectionStock(depotStock),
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

function assembleOptions({ options: ownOptions, optionSets, linkedProducts }, variants, date) {
  const options = (ownOptions ?? []).concat(...(optionSets ?? []).map((set) => set.options));
  if (options.length === 0) return options;
  const references = {
    variantChoiceIds: new Set(variants.flatMap((variant) => variant.choiceIds)),
    linkedProductsBySku: new Map(linkedProducts?.map((linked) => [linked.sku, applySale(linked, date)])),
  };
  return options.map((option) => ({
    ...option,
    choices: (option.choices ?? []).map((choice) => assembleChoice(choice, references)),
  }));
}

/**
 * Builds the product that the options engine takes, priced on the UK `date` (YYYY-MM-DD).
 * `optionSets` are in the product's order, and `linkedProducts` are those that any of the choices name.
 */
export function assembleProduct(source, date) {
  const variants = (source.variants ?? []).map((variant) => assembleVariant(source, variant, date));
  return Object.assign(applySale(source, date), variants.length > 0 && summarizeVariants(source, variants), {
    options: assembleOptions(source, variants, date),
    variants,
    optionSets: undefined,
    linkedProducts: undefined,
  });
}
