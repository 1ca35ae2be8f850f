/** Filters are held under the names of the GET /products parameters. An unset filter is undefined or empty. */
export const NO_FILTERS = { brand: [], powerType: [] };

export const DEFAULT_SORT = 'relevance';

export function countActiveFilters({
  subcategoryId,
  brand,
  powerType,
  inStock,
  minPricePence,
  maxPricePence,
}) {
  const hasPriceRange = (minPricePence ?? maxPricePence) !== undefined;
  return brand.length + powerType.length + [subcategoryId, inStock, hasPriceRange].filter(Boolean).length;
}

export function listSubcategories(categories, parentId) {
  return categories.filter((category) => category.parentId === parentId);
}

/** Sums `categoryFacet`, which counts each product in its own category, over `categoryId` and its descendants. */
export function countCategoryProducts(categories, categoryFacet, categoryId) {
  return listSubcategories(categories, categoryId).reduce(
    (sum, subcategory) => sum + countCategoryProducts(categories, categoryFacet, subcategory.id),
    getFacetCount(categoryFacet, categoryId),
  );
}

export function getFacetCount(facet, value) {
  return facet.find((entry) => entry.value === value)?.count ?? 0;
}

export function formatProductCount(count) {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? 'product' : 'products'}`;
}
