/** Queries on the flat list of GET /categories. A list that release 1.0.0 cached has no `productCount`. */

/** Returns the children of `parentId` that hold products. The departments have the parent null. */
export function listSubcategories(categories, parentId) {
  return categories.filter((category) => category.parentId === parentId && category.productCount !== 0);
}

/** Returns the `maxCount` of `categories` that hold the most products, in their original order. */
export function listLargestCategories(categories, maxCount) {
  const largest = [...categories]
    .sort((left, right) => (right.productCount ?? 0) - (left.productCount ?? 0))
    .slice(0, maxCount);
  return categories.filter((category) => largest.includes(category));
}

/** Returns `categoryId` and the ids of all its descendants. */
export function listSubtreeIds(categories, categoryId) {
  const children = listSubcategories(categories, categoryId);
  return [categoryId, ...children.flatMap(({ id }) => listSubtreeIds(categories, id))];
}

export function findCategory(categories, categoryId) {
  return categories.find(({ id }) => id === categoryId);
}
