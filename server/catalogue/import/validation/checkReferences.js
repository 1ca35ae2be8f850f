import { quoteValue } from '../../../platform/dataFiles/problems.js';

const NEW_PRODUCT_FIELDS = ['title', 'categoryId'];

/** Checks that each of `products` names known categories and depots, and that a new one is complete. */
export function checkReferences(products, { storedProducts, categoriesById, depots }, problems) {
  const depotIds = depots.map(({ id }) => id);
  products.forEach((product, index) => {
    const { sku, categoryId, depotStock = {} } = product;
    for (const field of storedProducts.has(sku) ? [] : NEW_PRODUCT_FIELDS) {
      if (product[field] !== undefined) continue;
      problems.addProblem(
        ['products', index, field],
        `is required, because SKU ${quoteValue(sku)} is not in the catalogue yet`,
      );
    }
    if (categoryId && !categoriesById.has(categoryId)) {
      problems.addProblem(['products', index, 'categoryId'], `unknown category ${quoteValue(categoryId)}`);
    }
    for (const depotId of Object.keys(depotStock).filter((id) => !depotIds.includes(id))) {
      problems.addProblem(
        ['products', index, 'depotStock'],
        `unknown depot ${quoteValue(depotId)}; the shop settings have ${depotIds.join(', ') || 'no depots'}`,
      );
    }
  });
}
