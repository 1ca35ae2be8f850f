import { getInheritedValues } from '../../products/getInheritedValues.js';
import { listLinkedSkus } from './createDraft.js';

/** A linked variant has its family's options, less those that it determines. */
function buildLinkedProduct(draft, product) {
  if (!product.familySku) return { ...product, options: draft.listOptions(product) };
  const family = draft.getProduct(product.familySku);
  const isUndetermined = ({ choices }) => !choices.some(({ id }) => product.choiceIds.includes(id));
  return {
    ...product,
    ...getInheritedValues(product, family),
    vatRate: family.vatRate,
    options: draft.listOptions(family).filter(isUndetermined),
  };
}

/** Returns the input of `assembleProduct` for a product of `draft` that is not a variant. */
export function buildSource(draft, product) {
  return {
    ...product,
    variants: draft.listVariants(product),
    optionSets: draft.listOptionSets(product),
    linkedProducts: listLinkedSkus(draft.listOptions(product))
      .flatMap((sku) => draft.getProduct(sku) ?? [])
      .map((linkedProduct) => buildLinkedProduct(draft, linkedProduct)),
  };
}
