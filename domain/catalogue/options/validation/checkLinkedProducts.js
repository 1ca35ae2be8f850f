import { isOptionRequired, listChoices } from '../model/selections.js';
import { quoteIds } from './quoteIds.js';

function findLinkProblem(product, { productSku, linkedProduct }, ownSkus) {
  if (ownSkus.has(productSku)) return 'which is this product: the link is circular';
  if (!linkedProduct) return 'which is not in the catalogue';
  const options = linkedProduct.options ?? [];
  if (listChoices({ options }).some(({ choice }) => ownSkus.has(choice.productSku))) {
    return 'which links back to this product: the link is circular';
  }
  const requiredIds = options.filter(isOptionRequired).map((option) => option.id);
  if (requiredIds.length > 0) return `which has required option ${quoteIds(requiredIds)}`;
  if (linkedProduct.vatRate !== product.vatRate) {
    return `whose vatRate ${linkedProduct.vatRate} differs from this product's ${product.vatRate}`;
  }
}

/** Yields a message for each choice whose `productSku` cannot be a component of a line of `product`. */
export function* checkLinkedProducts(product) {
  const ownSkus = new Set([product, ...product.variants].map(({ sku }) => sku));
  for (const { choice } of listChoices(product)) {
    const problem = choice.productSku && findLinkProblem(product, choice, ownSkus);
    if (problem) yield `choice "${choice.id}" links product "${choice.productSku}", ${problem}`;
  }
}
