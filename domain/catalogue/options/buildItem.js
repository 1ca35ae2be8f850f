import { findCheapestVariant, isVariantOption } from './model/variantMatching.js';
import { inheritFields } from './model/variants.js';

/** Returns the variant that `chosen` determines, once every variant option has its choice. */
function findSelectedVariant(product, chosen, [variant]) {
  const isChosen = (choiceId) => chosen.some(({ choice }) => choice.id === choiceId);
  return variant?.choiceIds.every(isChosen) ? inheritFields(product, variant) : null;
}

/** Returns `{ product, qty }` for each product that the `chosen` entries link, with the quantity for one unit. */
export function listLinkedItems(chosen) {
  const linkedItems = [];
  for (const { choice } of chosen) {
    if (!choice.linkedProduct) continue;
    const qty = choice.productQty ?? 1;
    const sameItem = linkedItems.find(({ product }) => product.sku === choice.linkedProduct.sku);
    if (sameItem) sameItem.qty += qty;
    else linkedItems.push({ product: choice.linkedProduct, qty });
  }
  return linkedItems;
}

/** `pricedItems` are the `{ product, qty }` whose prices make up the unit price: the main item, then linked ones. */
function priceItem(pricedItems, selections) {
  if (pricedItems.some(({ product }) => product.priceExVatPence == null)) return { unitExVatPence: null };
  const unitExVatPence = selections.reduce(
    (sum, selection) => sum + selection.priceDeltaPence,
    pricedItems[0].product.priceExVatPence,
  );
  const saleItems = pricedItems.filter(({ product }) => product.regularPriceExVatPence);
  if (saleItems.length === 0) return { unitExVatPence };
  const endDates = saleItems.flatMap(({ product }) => product.saleEndsOn ?? []);
  return {
    unitExVatPence,
    regularUnitExVatPence: saleItems.reduce(
      (sum, { product, qty }) => sum + (product.regularPriceExVatPence - product.priceExVatPence) * qty,
      unitExVatPence,
    ),
    saleEndsOn: endDates.sort()[0] ?? null,
  };
}

function findImageUrl(item, chosen) {
  return chosen.findLast(({ choice }) => choice.imageUrl)?.choice.imageUrl ?? item.images?.[0] ?? null;
}

/** The weight is unknown when that of the main item is. */
function sumWeights(stockItems) {
  if (stockItems[0].product.weightKg == null) return null;
  const weightKg = stockItems.reduce((sum, { product, qty }) => sum + (product.weightKg ?? 0) * qty, 0);
  return Math.round(weightKg * 1e6) / 1e6;
}

/**
 * Derives the configured item from its labelled `selections`, their `chosen` `{ option, choice }` entries and the
 * `variants` that match them. Until these determine one variant, the price is that of the cheapest.
 */
export function buildItem(product, { selections, chosen, variants }) {
  const variant = findSelectedVariant(product, chosen, variants);
  const mainItem = variant ?? product;
  const chosenBesideVariant = chosen.filter(({ option }) => !isVariantOption(product, option));
  const linkedItems = listLinkedItems(chosen);
  const stockItems = [{ product: mainItem, qty: 1 }, ...linkedItems];
  const pricedItems = [
    { product: findCheapestVariant(variants) ?? product, qty: 1 },
    ...listLinkedItems(chosenBesideVariant),
  ];
  const choices = chosen.map(({ choice }) => choice);
  const suffixes = (variant ? chosenBesideVariant : chosen).map(({ choice }) => choice.skuSuffix ?? '');
  const hasVariantImages = variant && variant.images !== product.images;
  const leadTimeSources = [...stockItems.map((item) => item.product), ...choices];
  return {
    selections,
    variant,
    title: mainItem.title,
    sku: mainItem.sku + suffixes.join(''),
    ...priceItem(pricedItems, selections),
    imageUrl: findImageUrl(mainItem, hasVariantImages ? chosenBesideVariant : chosen),
    documents: mainItem.documents ?? [],
    weightKg: sumWeights(stockItems),
    leadTimeDays: Math.max(...leadTimeSources.map(({ leadTimeDays }) => leadTimeDays ?? 0)),
    isMadeToOrder: Boolean(mainItem.isMadeToOrder),
    isDiscontinued: Boolean(product.isDiscontinued || mainItem.isDiscontinued),
    deliveryOnlyLabels: choices.filter((choice) => choice.isDeliveryOnly).map((choice) => choice.label),
    components: linkedItems.map(({ product: { id, sku, title }, qty }) => ({
      productId: id,
      sku,
      title,
      qty,
    })),
    stockItems,
  };
}
