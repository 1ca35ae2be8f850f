const hasOptions = ({ options, optionSetIds }) => options.length + optionSetIds.length > 0;

/**
 * Returns the products of one cycle of links that `products` reach, or undefined when there is none.
 * The depth-first search keeps its own stack, because a chain of links can be as long as the catalogue.
 */
export function findLinkCycle(draft, products) {
  const listTargets = (product) =>
    draft.listLinkedProducts(product).map(({ sku }) => draft.getListedProduct(sku));
  const visitedProducts = new Set();
  const finishedProducts = new Set();
  const stack = [{ targets: [...products].filter(hasOptions) }];
  while (stack.length > 0) {
    const product = stack.at(-1).targets.pop();
    if (!product) {
      finishedProducts.add(stack.pop().product);
    } else if (!visitedProducts.has(product)) {
      visitedProducts.add(product);
      stack.push({ product, targets: listTargets(product) });
    } else if (!finishedProducts.has(product)) {
      const path = stack.map((frame) => frame.product);
      return path.slice(path.indexOf(product));
    }
  }
}
