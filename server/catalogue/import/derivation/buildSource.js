import { getInheritedValues } from '../../products/getInheritedValues.js';

/** Assembling copies each object several times, so it gets only the fields that the options engine reads. */
function pickItemFields(product) {
  return {
    id: product.id,
    sku: product.sku,
    choiceIds: product.choiceIds,
    priceExVatPence: product.priceExVatPence,
    sale: product.sale,
    vatRate: product.vatRate,
    images: product.images,
    dimensionsMm: product.dimensionsMm,
    powerType: product.powerType,
    gasType: product.gasType,
    electricalSupply: product.electricalSupply,
    backorderDays: product.backorderDays,
    isDiscontinued: product.isDiscontinued,
    isMadeToOrder: product.isMadeToOrder,
  };
}

/** A linked variant has its family's options, less those that it determines. */
function buildLinkedProduct(draft, product) {
  if (!product.familySku)
    return Object.assign(pickItemFields(product), { options: draft.listOptions(product) });
  const family = draft.getProduct(product.familySku);
  const isUndetermined = ({ choices }) => !choices.some(({ id }) => product.choiceIds.includes(id));
  return {
    ...pickItemFields({
      ...pickItemFields(product),
      ...getInheritedValues(product, family),
      vatRate: family.vatRate,
    }),
    options: draft.listOptions(family).filter(isUndetermined),
  };
}

/** Returns the input of `assembleProduct` for a product of `draft` that is not a variant. */
export function buildSource(draft, product) {
  return Object.assign(pickItemFields(product), {
    options: product.options,
    optionSets: draft.listOptionSets(product),
    variants: draft.listVariants(product).map(pickItemFields),
    linkedProducts: draft
      .listLinkedProducts(product)
      .map((linkedProduct) => buildLinkedProduct(draft, linkedProduct)),
  });
}
