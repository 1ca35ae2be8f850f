// Few appliances cost less, so the price decides what an ambiguous title names.
const MIN_APPLIANCE_PRICE_PENCE = 15_000;

/** Lists the choices of each select without a default, such as the gas type. */
function listChoiceLabels(options) {
  return options
    .filter(({ kind, choices }) => kind === 'select' && !choices.some(({ isDefault }) => isDefault))
    .flatMap(({ choices }) => choices.map(({ label }) => label));
}

function describeStockItem({ sku, partNumber, barcodes, dimensionsMm }) {
  return { sku, partNumber: partNumber ?? null, barcodes, widthMm: dimensionsMm?.w ?? null };
}

function describeModel(draft, { sku, title, partNumber, familySku }) {
  return { title: title ?? draft.getProduct(familySku).title, codes: [sku, partNumber, familySku] };
}

/**
 * Returns what the search entry of `product` is built from, apart from its description, the synonyms and the names
 * of its categories. `item` is the assembled product.
 */
export function buildSearchTexts(draft, product, { item, summary, powerTypes }) {
  const models = product.compatibleWith.map(draft.getProduct).filter(Boolean);
  return {
    sku: product.sku,
    type: product.type,
    title: product.title,
    brand: summary.brand,
    isDiscontinued: summary.isDiscontinued,
    isLowPriced: item.priceExVatPence != null && item.priceExVatPence < MIN_APPLIANCE_PRICE_PENCE,
    supplies: [...powerTypes, ...summary.gasTypes, ...summary.electricalSupplies],
    choiceLabels: product.configurable ? [] : listChoiceLabels(item.options),
    hasSkuSuffixes: item.options.some(({ choices }) => choices.some(({ skuSuffix }) => skuSuffix)),
    stockItems: [product, ...draft.listVariants(product)].map(describeStockItem),
    models: models.map((model) => describeModel(draft, model)),
  };
}
